import { computeClassGrades } from './computeClassGrades';

import gradingCases from '@test/fixtures/grading.json';

test.each(gradingCases)('$name', ({ input, expected }) => {
  expect(computeClassGrades(input)).toEqual(expected);
});
