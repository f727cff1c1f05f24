import gradingCases from '@test/fixtures/grading.json';

import { computeClassGrades } from './computeClassGrades';

test.each(gradingCases)('$name', ({ input, expected }) => {
  expect(computeClassGrades(input)).toEqual(expected);
});
