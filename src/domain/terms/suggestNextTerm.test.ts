import { buildClass } from '@test/recordBuilders';

import { suggestNextTerm } from './suggestNextTerm';

const CURRENT_DATE = '2026-12-18';

test.each([
  ['Autumn', 'Spring'],
  ['Fall 2026', 'Spring 2027'],
  ['Spring term 2027', 'Summer term 2027'],
  ['Autumn 2026/27', 'Spring 2026/27'],
  ['Summer 2026–2027', 'Autumn 2027–2028'],
  ['Term 1', 'Term 2'],
  ['2026/27 T2', '2026/27 T3'],
  ['Semester 2 26/27', 'Semester 1 27/28'],
  ['Q4', 'Q1'],
  ['1. Halbjahr', '2. Halbjahr'],
  ['2. Halbjahr 2026/27', '1. Halbjahr 2027/28'],
  ['2026-27', '2027-28'],
])('%s is followed by %s', (term, expected) => {
  expect(suggestNextTerm(term, [], CURRENT_DATE)).toBe(expected);
});

test.each([
  ['2026-12-18', 'Spring 2027'],
  ['2027-01-04', 'Spring 2027'],
  ['2027-03-26', 'Summer 2027'],
  ['2027-07-20', 'Autumn 2027'],
])('an empty term on %s is followed by %s', (currentDate, expected) => {
  expect(suggestNextTerm('', [], currentDate)).toBe(expected);
});

test('the term to which another class has moved takes precedence', () => {
  const classes = [
    buildClass({ term: 'Michaelmas', archived: true, createdAt: '2026-09-01T09:00:00.000Z' }),
    buildClass({ term: 'Hilary', createdAt: '2026-12-18T09:00:00.000Z' }),
  ];

  expect(suggestNextTerm('Michaelmas', classes, CURRENT_DATE)).toBe('Hilary');
});
