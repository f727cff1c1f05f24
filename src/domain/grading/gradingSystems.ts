import { scaleThreshold } from 'd3-scale';

import type { Assignment } from '@/domain/entities/assignment';
import type { GradeBoundaries, GradingSystem, SchoolClass } from '@/domain/entities/schoolClass';
import {
  type DecimalSeparator,
  formatNumber,
  formatPercent,
  NO_VALUE_TEXT,
} from '@/domain/format/numbers';

import type { AssignmentResult } from './computeAssignmentResult';

export const GRADING_SYSTEM_NAMES: Record<GradingSystem, string> = {
  points: 'Points with letter grades',
  percentage: 'Percentage',
  passFail: 'Pass/fail',
  gcse: 'GCSE 9–1',
  ib: 'IB 1–7',
  german: 'German 1–6',
  fivePoint: 'Five-point scale',
  zeroToTen: 'Zero to ten',
};

export type BoundarySystem = keyof GradeBoundaries;

/** Best grade first. Label `i` has minimum `i` of the table; the last label has no minimum. */
export const BOUNDARY_GRADE_LABELS: Record<BoundarySystem, readonly string[]> = {
  gcse: ['9', '8', '7', '6', '5', '4', '3', '2', '1', 'U'],
  ib: ['7', '6', '5', '4', '3', '2', '1'],
  german: ['1', '2', '3', '4', '5', '6'],
};

export function isBoundarySystem(gradingSystem: GradingSystem): gradingSystem is BoundarySystem {
  return gradingSystem in BOUNDARY_GRADE_LABELS;
}

/** The settings that convert a percentage to a grade. A `SchoolClass` is one. */
export type GradeScale = Pick<SchoolClass, 'gradingSystem' | 'gradeBoundaries'>;

/** Returns the class's scale with the assignment's own system, if it has one. */
export function getAssignmentScale(
  assignment: Pick<Assignment, 'gradingSystem'>,
  classScale: GradeScale,
): GradeScale {
  return {
    gradingSystem: assignment.gradingSystem ?? classScale.gradingSystem,
    gradeBoundaries: classScale.gradeBoundaries,
  };
}

/** `minimums` and `labels` are best grade first; d3 requires ascending order. */
function createThresholdScale(
  minimums: readonly number[],
  labels: readonly string[],
): (percent: number) => string {
  return scaleThreshold([...minimums].reverse(), [...labels].reverse());
}

const convertToLetter = createThresholdScale([90, 80, 70, 60], ['A', 'B', 'C', 'D', 'F']);

const convertToPassFail = createThresholdScale([50], ['Pass', 'Fail']);

/** Converts a displayed (one-decimal) `percent` to its grade, or `null` to a dash. */
export function convertPercentToGrade(
  percent: number | null,
  { gradingSystem, gradeBoundaries }: GradeScale,
  decimalSeparator: DecimalSeparator,
): string {
  if (percent === null) return NO_VALUE_TEXT;
  switch (gradingSystem) {
    case 'points':
      return convertToLetter(percent);
    case 'percentage':
      return formatPercent(percent, decimalSeparator);
    case 'passFail':
      return convertToPassFail(percent);
    case 'fivePoint':
      return String(Math.round(1 + percent / 25));
    case 'zeroToTen':
      return String(Math.round(percent / 10));
    case 'gcse':
    case 'ib':
    case 'german': {
      const labels = BOUNDARY_GRADE_LABELS[gradingSystem];
      return createThresholdScale(gradeBoundaries[gradingSystem], labels)(percent);
    }
  }
}

/**
 * Formats `result`, after penalties, in the assignment's system: "15/20 · C" for points, the
 * grade alone for the other systems, and a dash when it is not counted.
 */
export function formatMark(
  result: Pick<AssignmentResult, 'adjustedPct' | 'adjustedPoints'>,
  assignment: Pick<Assignment, 'maxPoints' | 'gradingSystem'>,
  classScale: GradeScale,
  decimalSeparator: DecimalSeparator,
): string {
  const scale = getAssignmentScale(assignment, classScale);
  const grade = convertPercentToGrade(result.adjustedPct, scale, decimalSeparator);
  if (scale.gradingSystem !== 'points' || result.adjustedPoints === null) return grade;
  const points = formatNumber(result.adjustedPoints, decimalSeparator);
  return `${points}/${formatNumber(assignment.maxPoints, decimalSeparator)} · ${grade}`;
}
