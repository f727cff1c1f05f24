import type { Formatters } from '@/components/useFormatters';
import type { Assignment } from '@/domain/entities/assignment';
import type { MarkStatus } from '@/domain/entities/mark';
import { formatStudentName, type Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { getAssignmentScale } from '@/domain/grading/gradingSystems';

export interface GridData {
  grades: ClassGrades;
  formatters: Formatters;
  areMarksHidden: boolean;
}

/** Primitives only, so that a memoized cell renders only when its own content changes. */
export interface ScoreCellContent {
  /** Empty when no score counts. */
  scoreText: string;
  /** The grade in the assignment's own system; empty when it inherits the class's. */
  gradeText: string;
  status: MarkStatus;
  isDropped: boolean;
  isBelowThreshold: boolean;
  accessibleName: string;
}

export function describeScoreCell(
  { grades, formatters, areMarksHidden }: GridData,
  student: Student,
  assignment: Assignment,
): ScoreCellContent {
  const { schoolClass } = grades.records;
  const result = grades.getAssignmentResult(student.id, assignment.id);
  const { rawScore, adjustedPct, status } = result;
  const scoreText = rawScore === null ? '' : formatters.formatScore(rawScore);
  const gradeText =
    rawScore !== null && assignment.gradingSystem !== null
      ? formatters.formatGrade(adjustedPct, getAssignmentScale(assignment, schoolClass))
      : '';
  const isDropped = result.isDropped && !areMarksHidden;

  const spokenScore = areMarksHidden
    ? 'score hidden'
    : `${scoreText} out of ${formatters.formatNumber(assignment.maxPoints)}`;
  const spokenParts = [
    rawScore !== null && spokenScore,
    gradeText,
    status !== 'none' && status,
    result.outcome === 'unmarked' && 'not marked',
    isDropped && 'dropped',
  ].filter(Boolean);

  return {
    scoreText,
    gradeText,
    status,
    isDropped,
    isBelowThreshold:
      !areMarksHidden && adjustedPct !== null && adjustedPct < schoolClass.thresholdPct,
    accessibleName: `${formatStudentName(student)}, ${assignment.title}: ${spokenParts.join(', ')}`,
  };
}
