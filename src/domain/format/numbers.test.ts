import { formatCount, formatNumber, formatPercent, parseDecimal } from './numbers';

test.each([
  [7.5, '.', '7.5'],
  [7.5, ',', '7,5'],
  [1000, ',', '1000'],
])('formats %p with separator %p as %p', (value, decimalSeparator, expected) => {
  expect(formatNumber(value, decimalSeparator)).toBe(expected);
});

test.each([
  [80.3, '80,3%'],
  [0, '0%'],
  [null, '–'],
])('formats the percentage %p as %p', (value, expected) => {
  expect(formatPercent(value, ',')).toBe(expected);
});

test.each([
  ['7,5', 7.5],
  ['7.5', 7.5],
  [' 20 ', 20],
  [',5', 0.5],
  ['7.', 7],
  ['0.125', 0.125],
  ['-3', -3],
])('parses %p as %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', ' ', '.', '1,000', '1.000', '1,000.5', '7 5', '1e3', '0x10', '7/10', 'Infinity'])(
  'rejects %p',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test.each([
  [0, '0 students'],
  [1, '1 student'],
  [1000, '1,000 students'],
])('formats a count of %p as %p', (count, expected) => {
  expect(formatCount(count, 'student')).toBe(expected);
});

test('formats a count with an irregular plural', () => {
  expect(formatCount(2, 'class', 'classes')).toBe('2 classes');
});
