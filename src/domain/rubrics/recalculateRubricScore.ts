import type { Assignment } from '@/domain/entities/assignment';
import type { CriterionScores } from '@/domain/entities/fields';
import type { Mark } from '@/domain/entities/mark';
import type { Rubric } from '@/domain/entities/rubric';

import { computeRubricScore } from './rubricScore';

/** The fields of an assignment that its stored scores depend on. */
export type ScoringTerms = Pick<Assignment, 'maxPoints' | 'rubric'>;

export function isFullyScored(rubric: Rubric, criterionScores: CriterionScores): boolean {
  return rubric.criteria.every(({ id }) => id in criterionScores);
}

function getCompleteTotal(terms: ScoringTerms, criterionScores: CriterionScores): number | null {
  const { rubric, maxPoints } = terms;
  if (rubric === null || !isFullyScored(rubric, criterionScores)) return null;
  return computeRubricScore(rubric, criterionScores, maxPoints);
}

/**
 * Returns the score of `mark` under `after`, given the `criterionScores` that it has then. Returns
 * `null` if its score does not follow the rubric: a criterion has no level, or the score already
 * differed from the total of its levels.
 */
export function recalculateRubricScore(
  mark: Mark,
  criterionScores: CriterionScores,
  before: ScoringTerms,
  after: ScoringTerms,
): number | null {
  const previousTotal = getCompleteTotal(before, mark.criterionScores);
  if (previousTotal !== null && previousTotal !== mark.rawScore) return null;
  return getCompleteTotal(after, criterionScores);
}
