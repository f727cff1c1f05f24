import type { Assignment } from '@/domain/entities/assignment';
import type { CriterionScores } from '@/domain/entities/fields';
import type { Criterion } from '@/domain/entities/rubric';
import { isValidScore } from '@/domain/marks/scoreEntry';
import { computeRubricScore, getCriterionMaximum } from '@/domain/rubrics/rubricScore';

/** The scores under review. They start as the model's own values, so any may be invalid. */
export interface ReviewScores {
  /** `null` while the field holds no number. */
  score: number | null;
  criterionScores: Record<string, number>;
}

export function isCriterionInvalid(criterion: Criterion, points: number | undefined): boolean {
  return points !== undefined && !isValidScore(points, getCriterionMaximum(criterion));
}

/** Returns the score that the criteria add up to, or `null` unless each has valid points. */
export function getRubricTotal(
  { rubric, maxPoints }: Assignment,
  criterionScores: ReviewScores['criterionScores'],
): number | null {
  const isComplete = rubric?.criteria.every((criterion) => {
    const points = criterionScores[criterion.id];
    return points !== undefined && !isCriterionInvalid(criterion, points);
  });
  return rubric && isComplete ? computeRubricScore(rubric, criterionScores, maxPoints) : null;
}

/**
 * Returns what an approval writes to the mark, or `null` while a value needs correcting. Criteria
 * that do not add up to the score are omitted.
 */
export function getApprovableScores(
  assignment: Assignment,
  { score, criterionScores }: ReviewScores,
): { score: number; criterionScores: CriterionScores } | null {
  const hasInvalidCriterion = assignment.rubric?.criteria.some((criterion) =>
    isCriterionInvalid(criterion, criterionScores[criterion.id]),
  );
  if (score === null || !isValidScore(score, assignment.maxPoints) || hasInvalidCriterion) {
    return null;
  }
  const isRubricTotal = getRubricTotal(assignment, criterionScores) === score;
  return { score, criterionScores: isRubricTotal ? criterionScores : {} };
}

/** Returns the next valid score in `direction`, or `null` if there is none. */
export function getAdjacentScore(
  score: number | null,
  direction: 'up' | 'down',
  maxPoints: number,
): number | null {
  if (score === null) return direction === 'up' ? 0 : null;
  if (direction === 'up') {
    return score >= maxPoints ? null : Math.max((Math.floor(score * 2) + 1) / 2, 0);
  }
  return score <= 0 ? null : Math.min((Math.ceil(score * 2) - 1) / 2, maxPoints);
}
