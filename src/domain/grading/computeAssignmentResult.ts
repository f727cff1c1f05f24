import type { MarkStatus } from '@/domain/entities/mark';
import type { GradingRules } from '@/domain/entities/schoolClass';
import { getLatestAttempt } from '@/domain/marks/attempts';

import {
  type AssignmentOutcome,
  type AttemptsEvaluation,
  evaluateAttempts,
} from './evaluateAttempts';
import { createFraction, type Fraction, roundToPercent, roundToTwoDecimals } from './fraction';
import type { AssignmentTerms, AttemptInput } from './types';

/** One student's result for one assignment, rounded for display. */
export interface AssignmentResult {
  outcome: AssignmentOutcome;
  /** Whether `outcome` is `scored` or `overdue`. Dropping the mark does not change it. */
  isCounted: boolean;
  /** The one status to display for all the attempts. */
  status: MarkStatus;
  /** Ascending; more than one only under the `average` retake rule. */
  countedAttemptNumbers: number[];
  /** The mean of the counted attempts, to two decimals; `null` unless `outcome` is `scored`. */
  rawScore: number | null;
  /** The percentage of `rawScore` that late penalties removed, to two decimals. */
  penaltyPct: number;
  /** After penalties, to one decimal; `null` when not counted. */
  adjustedPct: number | null;
  /** After penalties, to two decimals; `null` when not counted. */
  adjustedPoints: number | null;
}

function getDisplayedStatus(
  attempts: readonly AttemptInput[],
  { outcome, countedAttempts }: AttemptsEvaluation,
): MarkStatus {
  if (outcome === 'excused') return 'excused';

  // Edits target the latest attempt, so its status takes precedence.
  const latestAttempt = getLatestAttempt(attempts);
  if (latestAttempt && latestAttempt.status !== 'none') return latestAttempt.status;

  if (outcome === 'overdue' || outcome === 'notYetDue') return 'missing';
  if (outcome === 'incomplete') return 'incomplete';
  return countedAttempts.some(({ status }) => status === 'late') ? 'late' : 'none';
}

function computeRawScore({ countedAttempts }: AttemptsEvaluation): Fraction | null {
  if (countedAttempts.length === 0) return null;
  const halfPoints = countedAttempts.reduce((sum, { rawScore }) => sum + rawScore * 2, 0);
  return createFraction(halfPoints, countedAttempts.length * 2);
}

function computeAdjustedPoints(ratio: Fraction, maxPoints: number): Fraction {
  return {
    numerator: ratio.numerator * BigInt(maxPoints * 2),
    denominator: ratio.denominator * 2n,
  };
}

function computeRemovedPct(rawScore: Fraction, adjustedPoints: Fraction): number {
  const rawUnits = rawScore.numerator * adjustedPoints.denominator;
  const adjustedUnits = adjustedPoints.numerator * rawScore.denominator;
  if (adjustedUnits === rawUnits) return 0;
  return roundToTwoDecimals({
    numerator: (rawUnits - adjustedUnits) * 100n,
    denominator: rawUnits,
  });
}

/** Computes the result of one student's `attempts`, given in any order, at `assignment`. */
export function computeAssignmentResult(
  attempts: readonly AttemptInput[],
  assignment: AssignmentTerms,
  rules: GradingRules,
  currentDate: string,
): AssignmentResult {
  const evaluation = evaluateAttempts(attempts, assignment, rules, currentDate);
  const { outcome, countedAttempts, ratio } = evaluation;
  const rawScore = computeRawScore(evaluation);
  const adjustedPoints = ratio && computeAdjustedPoints(ratio, assignment.maxPoints);
  return {
    outcome,
    isCounted: ratio !== null,
    status: getDisplayedStatus(attempts, evaluation),
    countedAttemptNumbers: countedAttempts.map(({ attempt }) => attempt),
    rawScore: rawScore && roundToTwoDecimals(rawScore),
    penaltyPct: rawScore && adjustedPoints ? computeRemovedPct(rawScore, adjustedPoints) : 0,
    adjustedPct: ratio && roundToPercent(ratio),
    adjustedPoints: adjustedPoints && roundToTwoDecimals(adjustedPoints),
  };
}
