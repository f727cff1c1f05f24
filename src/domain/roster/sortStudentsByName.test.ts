import { sortStudentsByName } from './sortStudentsByName';

test.each([
  [
    'accented letters with their base letter',
    'givenName',
    'en',
    ['Amara Z', 'Émile Y', 'eva X', 'Zoë A'],
  ],
  ['letters in the order of the locale', 'givenName', 'sv', ['Zara Berg', 'Åsa Berg']],
  ['equal family names by given name', 'familyName', 'en', ['Zoë Adams', 'Ann Lee', 'Sam Lee']],
  ['without a lower-case particle', 'familyName', 'de', ['Lena Marie von Schäfer', 'Tom Thiel']],
  ['with a capitalized particle', 'familyName', 'en', ['Gia De Luca', 'Ann Evans']],
  ['without a suffix', 'familyName', 'en', ['Ann Kahn', 'Martin Luther King, Jr.']],
  ['a single name as a family name', 'familyName', 'en', ['Zoë Adams', 'Cher', 'Ann Lee']],
])('sorts %s', (_, sortKey, locale, expectedNames) => {
  const students = expectedNames.map((displayName) => ({ displayName }));

  expect(sortStudentsByName(students.toReversed(), sortKey, locale)).toEqual(students);
});
