import type { Assignment } from '@/domain/entities/assignment';
import type { Mark } from '@/domain/entities/mark';
import type { SchoolClass } from '@/domain/entities/schoolClass';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { countDaysBetween } from '@/domain/format/localDates';
import { computeAssignmentResult } from '@/domain/grading/computeAssignmentResult';
import { LIMITS } from '@/domain/limits';

import { getCurrentStatus } from './attempts';
import type { MarkAction, MarkChange } from './markAction';

/** One student's work on one assignment. */
export interface MarkCell {
  schoolClass: SchoolClass;
  assignment: Assignment;
  student: Student;
  attempts: Mark[];
}

/** Creates the action that applies `change` to `attempt`, by default the latest. */
export function createCellAction(
  { assignment, student }: Pick<MarkCell, 'assignment' | 'student'>,
  change: MarkChange,
  attempt?: number,
): MarkAction {
  return {
    classId: assignment.classId,
    label: formatStudentName(student),
    edits: [{ assignmentId: assignment.id, studentId: student.id, attempt, change }],
  };
}

/** Returns the days since the due date if the work is missing, and otherwise 0. */
export function countMissingDays({ assignment, attempts }: MarkCell, currentDate: string): number {
  if (assignment.dueDate === null || getCurrentStatus(attempts) !== 'missing') return 0;
  const dayCount = countDaysBetween(assignment.dueDate, currentDate);
  return Math.min(Math.max(dayCount, 0), LIMITS.daysLate);
}

/** Returns the percentage that one attempt with `score` would earn, `daysLate` days late. */
export function previewPercent(
  { assignment, schoolClass }: MarkCell,
  score: number,
  daysLate: number,
  currentDate: string,
): number | null {
  const attempt = { attempt: 1, rawScore: score, status: 'late' as const, daysLate };
  return computeAssignmentResult([attempt], assignment, schoolClass, currentDate).adjustedPct;
}
