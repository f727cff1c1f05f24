import type { Assignment } from '@/domain/entities/assignment';
import type { MarkStatus } from '@/domain/entities/mark';
import {
  formatNumber,
  formatPercent,
  NO_VALUE_TEXT,
  type DecimalSeparator,
} from '@/domain/format/numbers';
import type { AssignmentResult } from '@/domain/grading/computeAssignmentResult';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade, getAssignmentScale } from '@/domain/grading/gradingSystems';

/** `score`, `percent` and `grade` are after late penalties; `rawScore` is before them. */
export type ReadBackFormat = 'score' | 'rawScore' | 'percent' | 'grade';

export interface ReadBackSource {
  grades: ClassGrades;
  /** `undefined` reads back the overall grades. */
  assignment: Assignment | undefined;
}

/** The text of one student's page. */
export interface ReadBackEntry {
  kind: 'result' | 'status' | 'blank';
  /** A result, a status word or a dash, according to `kind`. */
  value: string;
  caption: string;
  /** States whether `value` is before or after a late penalty; empty without a penalty. */
  penaltyNote: string;
  status: MarkStatus;
}

const STATUS_WORDS = { missing: 'Missing', excused: 'Excused', incomplete: 'Incomplete' };

const BLANK_ENTRY: ReadBackEntry = {
  kind: 'blank',
  value: NO_VALUE_TEXT,
  caption: 'No mark',
  penaltyNote: '',
  status: 'none',
};

function describeOverallGrade(
  grades: ClassGrades,
  studentId: string,
  format: ReadBackFormat,
  separator: DecimalSeparator,
): ReadBackEntry {
  const { overallPct } = grades.getStudentGrade(studentId);
  if (overallPct === null) return { ...BLANK_ENTRY, caption: 'No grade yet' };

  const percent = formatPercent(overallPct, separator);
  const grade = convertPercentToGrade(overallPct, grades.records.schoolClass, separator);
  const text =
    format === 'grade'
      ? { value: grade, caption: `${percent} overall` }
      : { value: percent, caption: 'overall' };
  return { kind: 'result', ...text, penaltyNote: '', status: 'none' };
}

function describePenalty(
  { penaltyPct, rawScore }: AssignmentResult,
  format: ReadBackFormat,
  separator: DecimalSeparator,
): string {
  if (penaltyPct === 0 || rawScore === null) return '';
  const penalty = `${formatPercent(penaltyPct, separator)} late penalty`;
  return format === 'rawScore'
    ? `Before the ${penalty}`
    : `After the ${penalty}. Scored ${formatNumber(rawScore, separator)}`;
}

/** Describes `studentId`'s result in `format`. A blank or a status still has an entry. */
export function describeEntry(
  { grades, assignment }: ReadBackSource,
  studentId: string,
  format: ReadBackFormat,
  separator: DecimalSeparator,
): ReadBackEntry {
  if (assignment === undefined) return describeOverallGrade(grades, studentId, format, separator);

  const result = grades.getAssignmentResult(studentId, assignment.id);
  const { status, rawScore, adjustedPoints, adjustedPct } = result;
  const scale = getAssignmentScale(assignment, grades.records.schoolClass);
  const points = formatNumber(adjustedPoints ?? 0, separator);
  const outOfMaximum = `out of ${formatNumber(assignment.maxPoints, separator)}`;
  const value = {
    score: points,
    rawScore: formatNumber(rawScore ?? 0, separator),
    percent: formatPercent(adjustedPct, separator),
    grade: convertPercentToGrade(adjustedPct, scale, separator),
  }[format];

  if (result.outcome === 'scored') {
    const isPoints = format === 'score' || format === 'rawScore';
    const caption = isPoints ? outOfMaximum : `${points} ${outOfMaximum}`;
    const penaltyNote = describePenalty(result, format, separator);
    return { kind: 'result', value, caption, penaltyNote, status };
  }
  if (status === 'none' || status === 'late') return { ...BLANK_ENTRY, status };
  const caption = result.isCounted ? `Counts as ${value}` : 'Not counted';
  return { kind: 'status', value: STATUS_WORDS[status], caption, penaltyNote: '', status };
}
