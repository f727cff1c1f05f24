import { filterStudents } from './filterStudents';

const JOSE = { displayName: 'José Núñez', label: '', externalId: '00982' };
const ZOE = { displayName: 'Zoë O’Neil', label: 'twin', externalId: 'zo@example.org' };

test.each([
  ['NUNEZ', [JOSE]],
  ['nun, jo', [JOSE]],
  ['oneil', [ZOE]],
  ['twin', [ZOE]],
  ['982', [JOSE]],
  ['zo@example', [ZOE]],
  ['example', []],
  [' ', [JOSE, ZOE]],
])('filters by "%s"', (query, expected) => {
  expect(filterStudents([JOSE, ZOE], query)).toEqual(expected);
});
