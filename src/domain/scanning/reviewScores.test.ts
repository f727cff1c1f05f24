import { buildAssignment } from '@test/recordBuilders';
import { buildRubric } from '@test/rubricBuilders';

import { getAdjacentScore, getApprovableScores } from './reviewScores';

const assignment = buildAssignment({ rubric: buildRubric() });

test.each([null, -1, 20.5, 14.3])('a score of %s cannot be approved', (score) => {
  expect(getApprovableScores(assignment, { score, criterionScores: {} })).toBeNull();
});

test.each([-1, 6, 4.2])('a criterion of %s points cannot be approved', (points) => {
  expect(
    getApprovableScores(assignment, { score: 10, criterionScores: { Method: points } }),
  ).toBeNull();
});

test('criteria that add up to the score are kept', () => {
  const scores = { score: 15, criterionScores: { Method: 5, Results: 2.5 } };

  expect(getApprovableScores(assignment, scores)).toEqual(scores);
});

test('criteria that differ from the score are omitted', () => {
  const scores = { score: 16, criterionScores: { Method: 5, Results: 2.5 } };

  expect(getApprovableScores(assignment, scores)).toEqual({ score: 16, criterionScores: {} });
});

test.each([
  [14, 'up', 14.5],
  [14.3, 'down', 14],
  [25, 'down', 20],
  [-3, 'up', 0],
  [20, 'up', null],
  [0, 'down', null],
] as const)('from %s, a step %s gives %s', (score, direction, expectedScore) => {
  expect(getAdjacentScore(score, direction, 20)).toBe(expectedScore);
});
