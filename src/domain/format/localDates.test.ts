import { countDaysBetween, formatShortDate, parseLocalDate, toLocalDate } from './localDates';

test.each([0, 23])('an instant at local hour %p belongs to its local day', (hour) => {
  expect(toLocalDate(new Date(2027, 2, 4, hour, 30))).toBe('2027-03-04');
});

test('parses a local date as local midnight', () => {
  expect(parseLocalDate('2027-03-04')).toEqual(new Date(2027, 2, 4));
});

test.each([
  ['en-GB', '14 Oct'],
  ['en-US', 'Oct 14'],
])('formats a short date for %s', (languageTag, expected) => {
  expect(formatShortDate('2027-10-14', languageTag)).toBe(expected);
});

test.each([
  ['2027-03-10', '2027-03-10', 0],
  ['2027-03-10', '2027-04-10', 31],
  ['2027-01-01', '2026-12-30', -2],
])('counts the days from %s to %s', (startDate, endDate, expected) => {
  expect(countDaysBetween(startDate, endDate)).toBe(expected);
});
