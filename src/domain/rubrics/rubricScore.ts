import { max, sum } from 'd3-array';

import type { CriterionScores } from '@/domain/entities/fields';
import type { Criterion, Rubric } from '@/domain/entities/rubric';

export function getCriterionMaximum(criterion: Pick<Criterion, 'levels'>): number {
  return max(criterion.levels, (level) => level.points) ?? 0;
}

export function getRubricMaximum(rubric: { criteria: Pick<Criterion, 'levels'>[] }): number {
  return sum(rubric.criteria, getCriterionMaximum);
}

/**
 * Sums `criterionScores` and scales the sum from the rubric's maximum to `maxPoints`, rounded half
 * up to a multiple of 0.5. An unscored criterion adds 0, and ids outside `rubric` are ignored.
 */
export function computeRubricScore(
  rubric: Pick<Rubric, 'criteria'>,
  criterionScores: CriterionScores,
  maxPoints: number,
): number {
  const rubricMaximum = getRubricMaximum(rubric);
  if (rubricMaximum === 0) return 0;
  const earnedPoints = sum(rubric.criteria, (criterion) => criterionScores[criterion.id]);
  // A product of half points is exact in binary, so dividing last keeps every tie a tie.
  const halfPoints = (earnedPoints * maxPoints * 2) / rubricMaximum;
  return Math.round(halfPoints) / 2;
}
