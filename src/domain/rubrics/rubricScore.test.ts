import fc from 'fast-check';

import { buildCriterion } from '@test/rubricBuilders';

import { computeRubricScore, getCriterionMaximum, getRubricMaximum } from './rubricScore';

const rubric = {
  criteria: [buildCriterion('method', [0, 4, 2]), buildCriterion('results', [4, 2.5, 0])],
};

test('the maximum of a criterion is its highest level, in any position', () => {
  expect(getCriterionMaximum(buildCriterion('method', [0, 4, 2]))).toBe(4);
});

test('the maximum of a rubric is the sum of its criterion maximums', () => {
  expect(getRubricMaximum(rubric)).toBe(8);
});

test('the score is the sum when the rubric maximum equals maxPoints', () => {
  expect(computeRubricScore(rubric, { method: 2, results: 2.5 }, 8)).toBe(4.5);
});

test('a scaled score halfway between two half points rounds up', () => {
  expect(computeRubricScore(rubric, { method: 2, results: 2.5 }, 20)).toBe(11.5);
});

test('an unscored criterion and an unknown id add nothing', () => {
  expect(computeRubricScore(rubric, { method: 4, removed: 3 }, 8)).toBe(4);
});

test('scaling agrees with integer arithmetic', () => {
  const halfPoints = fc.integer({ min: 1, max: 2000 });
  fc.assert(
    fc.property(halfPoints, halfPoints, halfPoints, (first, second, possible) => {
      const earned = Math.min(first, second);
      const total = Math.max(first, second);
      const criteria = [buildCriterion('only', [total / 2])];
      const expected = BigInt(2 * earned * possible + total) / BigInt(2 * total);

      const score = computeRubricScore({ criteria }, { only: earned / 2 }, possible / 2);

      expect(score * 2).toBe(Number(expected));
    }),
  );
});
