import { evaluateStudents, type StudentEvaluation } from './evaluateStudents';
import { roundToPercent } from './fraction';
import type { GradingInput } from './types';

export interface StudentGrade {
  studentId: string;
  /** To one decimal; `null` when no counted category has a weight. */
  overallPct: number | null;
  /** Ties share a rank: 1, 2, 2, 4. `null` for an archived student or a `null` percentage. */
  rank: number | null;
  /** Whether an active student's `overallPct` is below the class threshold. */
  isFlagged: boolean;
}

function mapPercentagesToRanks(percentages: readonly number[]): Map<number, number> {
  const rankByPercent = new Map<number, number>();
  [...percentages]
    .sort((left, right) => right - left)
    .forEach((percent, index) => {
      if (!rankByPercent.has(percent)) rankByPercent.set(percent, index + 1);
    });
  return rankByPercent;
}

/** Rounds each overall ratio, then ranks and flags the students by that displayed value. */
export function rankStudents(
  evaluations: readonly StudentEvaluation[],
  thresholdPct: number,
): StudentGrade[] {
  const totals = evaluations.map(({ student, overallRatio }) => ({
    student,
    overallPct: overallRatio && roundToPercent(overallRatio),
  }));
  const rankByPercent = mapPercentagesToRanks(
    totals.filter(({ student }) => !student.archived).flatMap(({ overallPct }) => overallPct ?? []),
  );
  return totals.map(({ student, overallPct }) => {
    const isRanked = !student.archived && overallPct !== null;
    return {
      studentId: student.id,
      overallPct,
      rank: isRanked ? (rankByPercent.get(overallPct) ?? null) : null,
      isFlagged: isRanked && overallPct < thresholdPct,
    };
  });
}

/** Computes the overall grade of each of `input.students`, in order. */
export function computeClassGrades(input: GradingInput): StudentGrade[] {
  return rankStudents(evaluateStudents(input), input.rules.thresholdPct);
}
