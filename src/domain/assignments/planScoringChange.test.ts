import fc from 'fast-check';

import { isValidScore } from '@/domain/marks/scoreEntry';
import { buildMark } from '@test/recordBuilders';

import { planScoringChange, rescaleScore } from './planScoringChange';

const rubric = {
  id: 'rubric1',
  title: 'Lab report',
  criteria: [
    {
      id: 'method',
      name: 'Method',
      levels: [
        { label: 'Secure', points: 3 },
        { label: 'Emerging', points: 1 },
      ],
    },
  ],
};

describe('rescaleScore', () => {
  test.each([
    [15, 20, 10, 7.5],
    [14.5, 20, 10, 7.5],
    [1, 3, 10, 3.5],
    [0, 20, 5, 0],
  ])(
    'converts %d out of %d to a maximum of %d as %d',
    (score, oldMaximum, newMaximum, expected) => {
      expect(rescaleScore(score, oldMaximum, newMaximum)).toBe(expected);
    },
  );

  test('always returns a valid score for the new maximum', () => {
    const halfPoints = fc.integer({ min: 1, max: 2000 }).map((count) => count / 2);
    fc.assert(
      fc.property(halfPoints, halfPoints, halfPoints, (first, second, newMaximum) => {
        const score = rescaleScore(Math.min(first, second), Math.max(first, second), newMaximum);
        return isValidScore(score, newMaximum);
      }),
    );
  });
});

describe('planScoringChange', () => {
  const outOf20 = { maxPoints: 20, rubric: null };
  const outOf10 = { maxPoints: 10, rubric: null };

  test('counts the scores above the new maximum, including one that a status ignores', () => {
    const marks = [
      buildMark({ rawScore: 10 }),
      buildMark({ studentId: 'student2', rawScore: 10.5 }),
      buildMark({ studentId: 'student3', rawScore: 18, status: 'excused' }),
    ];

    expect(planScoringChange(marks, outOf20, outOf10, false).exceedingCount).toBe(2);
  });

  test('leaves typed scores unchanged without a rescale', () => {
    const marks = [buildMark({ rawScore: 8 })];

    expect(planScoringChange(marks, outOf10, outOf20, false).changedMarks).toEqual([]);
  });

  test('leaves a blank score blank in a rescale', () => {
    const marks = [buildMark({ status: 'missing' })];

    expect(planScoringChange(marks, outOf20, outOf10, true).changedMarks).toEqual([]);
  });

  test.each([false, true])(
    'computes a rubric score from its levels when shouldRescale is %s',
    (shouldRescale) => {
      // One third is 3.5 out of 10; scaling that rounded score would give 35 out of 100.
      const marks = [buildMark({ rawScore: 3.5, criterionScores: { method: 1 } })];

      const plan = planScoringChange(
        marks,
        { maxPoints: 10, rubric },
        { maxPoints: 100, rubric },
        shouldRescale,
      );

      expect(plan.changedMarks).toMatchObject([{ rawScore: 33.5, criterionScores: { method: 1 } }]);
    },
  );

  test('keeps a score that differs from the total of its levels', () => {
    const marks = [buildMark({ rawScore: 2, criterionScores: { method: 1 } })];

    const plan = planScoringChange(
      marks,
      { maxPoints: 3, rubric },
      { maxPoints: 6, rubric },
      false,
    );

    expect(plan.changedMarks).toEqual([]);
  });

  test('clears the levels and keeps the score when the rubric is removed', () => {
    const marks = [buildMark({ rawScore: 10, criterionScores: { method: 3 } })];

    const plan = planScoringChange(marks, { maxPoints: 10, rubric }, outOf10, false);

    expect(plan.changedMarks).toEqual([buildMark({ rawScore: 10, criterionScores: {} })]);
  });
});
