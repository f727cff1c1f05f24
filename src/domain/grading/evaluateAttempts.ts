import type { GradingRules } from '@/domain/entities/schoolClass';

import { BASIS_POINTS_PER_UNIT, createFraction, type Fraction, toBasisPoints } from './fraction';
import { computeLatePenaltyPct } from './latePenalty';
import type { AssignmentTerms, AttemptInput } from './types';

/**
 * Why an assignment does or does not count for a student. `scored` and `overdue` (missing, and
 * worth 0) count. `notYetDue` is missing work whose due date has not passed.
 */
export type AssignmentOutcome =
  'scored' | 'overdue' | 'notYetDue' | 'excused' | 'incomplete' | 'unmarked';

export type ScoredAttempt = AttemptInput & { rawScore: number };

export interface AttemptsEvaluation {
  outcome: AssignmentOutcome;
  /** Empty unless `outcome` is `scored`. */
  countedAttempts: ScoredAttempt[];
  /** The score after penalties ÷ `maxPoints`; `null` when the assignment is not counted. */
  ratio: Fraction | null;
}

function isScored(attempt: AttemptInput): attempt is ScoredAttempt {
  return attempt.rawScore !== null && (attempt.status === 'none' || attempt.status === 'late');
}

/** Returns the score after its penalty as an integer: half points × basis points retained. */
function computeAdjustedUnits(attempt: ScoredAttempt, rules: GradingRules): number {
  const penaltyBasisPoints =
    attempt.status === 'late' ? toBasisPoints(computeLatePenaltyPct(attempt.daysLate, rules)) : 0;
  return attempt.rawScore * 2 * (BASIS_POINTS_PER_UNIT - penaltyBasisPoints);
}

function applyRetakeRule(scoredAttempts: ScoredAttempt[], rules: GradingRules): ScoredAttempt[] {
  if (scoredAttempts.length === 1) return scoredAttempts;
  const oldestFirst = [...scoredAttempts].sort((left, right) => left.attempt - right.attempt);
  switch (rules.retakeRule) {
    case 'average':
      return oldestFirst;
    case 'latest':
      return oldestFirst.slice(-1);
    case 'highest':
      // The sort is stable, so the latest of equal scores counts.
      return oldestFirst
        .sort(
          (left, right) => computeAdjustedUnits(left, rules) - computeAdjustedUnits(right, rules),
        )
        .slice(-1);
  }
}

function getUnscoredOutcome(
  attempts: readonly AttemptInput[],
  dueDate: string | null,
  currentDate: string,
): AssignmentOutcome {
  if (attempts.some(({ status }) => status === 'missing')) {
    // YYYY-MM-DD strings compare in calendar order.
    return dueDate === null || currentDate > dueDate ? 'overdue' : 'notYetDue';
  }
  return attempts.some(({ status }) => status === 'incomplete') ? 'incomplete' : 'unmarked';
}

/** Applies statuses, late penalties and the retake rule to one student's `attempts`. */
export function evaluateAttempts(
  attempts: readonly AttemptInput[],
  assignment: AssignmentTerms,
  rules: GradingRules,
  currentDate: string,
): AttemptsEvaluation {
  if (attempts.some(({ status }) => status === 'excused')) {
    return { outcome: 'excused', countedAttempts: [], ratio: null };
  }

  const scoredAttempts = attempts.filter(isScored);
  if (scoredAttempts.length === 0) {
    const outcome = getUnscoredOutcome(attempts, assignment.dueDate, currentDate);
    const ratio = outcome === 'overdue' ? createFraction(0, 1) : null;
    return { outcome, countedAttempts: [], ratio };
  }

  const countedAttempts = applyRetakeRule(scoredAttempts, rules);
  let adjustedUnits = 0;
  for (const attempt of countedAttempts) adjustedUnits += computeAdjustedUnits(attempt, rules);
  const possibleUnits = countedAttempts.length * assignment.maxPoints * 2 * BASIS_POINTS_PER_UNIT;
  const ratio = createFraction(adjustedUnits, possibleUnits);
  return { outcome: 'scored', countedAttempts, ratio };
}
