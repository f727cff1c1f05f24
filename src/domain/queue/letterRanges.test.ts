import { buildStudents } from '@test/recordBuilders';

import { splitIntoLetterRanges } from './letterRanges';

function getRangeSizes(names) {
  return splitIntoLetterRanges(buildStudents(names)).map(({ label, students }) => [
    label,
    students.length,
  ]);
}

test('a class splits into four ranges of similar size', () => {
  const names = ['Zoe', 'Ada', 'Ben', 'Cy', 'Dev', 'Eli', 'Mia', 'Noa'];

  expect(getRangeSizes(names)).toEqual([
    ['A–B', 2],
    ['C–D', 2],
    ['E–M', 2],
    ['N–Z', 2],
  ]);
});

test('names with the same initial stay together, whatever its accent or case', () => {
  expect(getRangeSizes(['Émile', 'eva', 'Eli', 'Zoe'])).toEqual([
    ['E', 3],
    ['Z', 1],
  ]);
});

test('ranges follow the script of the names', () => {
  expect(getRangeSizes(['Борис', 'Анна'])).toEqual([
    ['А', 1],
    ['Б', 1],
  ]);
});
