import type { Assignment } from '@/domain/entities/assignment';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { joinDetails } from '@/domain/format/descriptions';
import { type DecimalSeparator, formatNumber, formatPercent } from '@/domain/format/numbers';
import type { ClassAssignmentResult } from '@/domain/grading/gradeClassRecords';
import {
  convertPercentToGrade,
  getAssignmentScale,
  type GradeScale,
} from '@/domain/grading/gradingSystems';

import type { TableColumn } from './pagedTable';

export const RESULT_COLUMNS: TableColumn[] = [
  { label: 'Score', widthPt: 62, isCentered: true },
  { label: 'Percent', widthPt: 50, isCentered: true },
  { label: 'Grade', widthPt: 44, isCentered: true },
  { label: 'Note', widthPt: 94 },
];

/** Formats the cells of `RESULT_COLUMNS`. The score is before penalties, the percentage after. */
export function formatResultCells(
  { rawScore, adjustedPct, penaltyPct, status, isDropped }: ClassAssignmentResult,
  assignment: Assignment,
  schoolClass: SchoolClass,
  decimalSeparator: DecimalSeparator,
): string[] {
  const maximumText = formatNumber(assignment.maxPoints, decimalSeparator);
  const scale = getAssignmentScale(assignment, schoolClass);
  return [
    rawScore === null ? '' : `${formatNumber(rawScore, decimalSeparator)}/${maximumText}`,
    formatPercent(adjustedPct, decimalSeparator),
    convertPercentToGrade(adjustedPct, scale, decimalSeparator),
    joinDetails(
      status !== 'none' && status,
      penaltyPct > 0 && `${formatPercent(penaltyPct, decimalSeparator)} off`,
      isDropped && 'dropped',
    ),
  ];
}

/** Formats "84.5% · B", or the percentage alone where the grade would repeat it. */
export function formatPercentAndGrade(
  percent: number | null,
  scale: GradeScale,
  decimalSeparator: DecimalSeparator,
): string {
  const percentText = formatPercent(percent, decimalSeparator);
  const gradeText = convertPercentToGrade(percent, scale, decimalSeparator);
  return joinDetails(percentText, gradeText !== percentText && gradeText);
}
