import type { CriterionScores } from '@/domain/entities/fields';
import type { Mark } from '@/domain/entities/mark';

/** Applying a change twice gives the same result as applying it once. */
export type MarkChange =
  | {
      type: 'setScore';
      score: number;
      criterionScores?: CriterionScores;
      source?: Mark['source'];
      /** Also sets the status to `late`. */
      daysLate?: number;
    }
  | { type: 'setStatus'; status: 'missing' | 'excused' | 'incomplete' | 'none' }
  | { type: 'setLate'; daysLate: number }
  | { type: 'removeScore' }
  | { type: 'setFeedback'; feedback: string }
  | { type: 'removeAttempt' };

export interface MarkEdit {
  assignmentId: string;
  studentId: string;
  /** Defaults to the latest attempt. A new number adds a retake. `removeAttempt` must specify it. */
  attempt?: number;
  change: MarkChange;
}

/** One undoable step. */
export interface MarkAction {
  classId: string;
  /** Names the action on the Undo button and in a failure: a student's name, or "Score all". */
  label: string;
  edits: MarkEdit[];
}

export function isSameCell(
  left: Pick<MarkEdit, 'assignmentId' | 'studentId'>,
  right: Pick<MarkEdit, 'assignmentId' | 'studentId'>,
): boolean {
  return left.assignmentId === right.assignmentId && left.studentId === right.studentId;
}

/** Returns a map key that is equal for the marks and edits of one cell. */
export function createCellKey(cell: Pick<MarkEdit, 'assignmentId' | 'studentId'>): string {
  return `${cell.assignmentId}:${cell.studentId}`;
}
