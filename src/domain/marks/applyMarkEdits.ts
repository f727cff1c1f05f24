import { createMarkId, type Mark } from '@/domain/entities/mark';
import { groupByKey } from '@/domain/groupByKey';

import { getLatestAttempt } from './attempts';
import { createCellKey, type MarkChange, type MarkEdit } from './markAction';

interface EditContext {
  classId: string;
  updatedAt: string;
}

/** Returns `marks` after `edits`, in no particular order. Unedited marks keep their identity. */
export function applyMarkEdits(marks: Mark[], edits: MarkEdit[], context: EditContext): Mark[] {
  const attemptsByCell = groupByKey(marks, createCellKey);
  for (const edit of edits) {
    const cellKey = createCellKey(edit);
    attemptsByCell.set(cellKey, editAttempts(attemptsByCell.get(cellKey) ?? [], edit, context));
  }
  return [...attemptsByCell.values()].flat();
}

/** Returns `edits`, each with the number of the attempt that it changes among `marks`. */
export function resolveAttempts(edits: MarkEdit[], marks: Mark[]): MarkEdit[] {
  const attemptsByCell = groupByKey(marks, createCellKey);
  return edits.map((edit) => ({
    ...edit,
    attempt: getTargetAttempt(edit, attemptsByCell.get(createCellKey(edit)) ?? []),
  }));
}

/** Returns the number of the attempt that `edit` changes among its cell's `attempts`. */
function getTargetAttempt(edit: MarkEdit, attempts: Mark[]): number {
  return edit.attempt ?? getLatestAttempt(attempts)?.attempt ?? 1;
}

function editAttempts(attempts: Mark[], edit: MarkEdit, context: EditContext): Mark[] {
  const { change } = edit;
  const { updatedAt } = context;
  const attempt = getTargetAttempt(edit, attempts);
  const otherAttempts = attempts.filter((mark) => mark.attempt !== attempt);
  if (change.type === 'removeAttempt') return otherAttempts;

  const target =
    attempts.find((mark) => mark.attempt === attempt) ?? createBlankMark(edit, attempt, context);
  const edited = { ...target, ...getChangedFields(target, change), updatedAt };
  if (otherAttempts.length === 0 && isBlank(edited)) return [];

  // One excused attempt excuses the whole assignment, which would mask the new score or status.
  const clearsExcused = ['setScore', 'setStatus', 'setLate'].includes(change.type);
  const keptAttempts = otherAttempts.map((mark): Mark =>
    clearsExcused && mark.status === 'excused' ? { ...mark, status: 'none', updatedAt } : mark,
  );
  return [...keptAttempts, edited];
}

function getChangedFields(mark: Mark, change: MarkChange): Partial<Mark> {
  switch (change.type) {
    case 'setScore': {
      const isLate = mark.status === 'late' || change.daysLate !== undefined;
      const keptCriterionScores = change.score === mark.rawScore ? mark.criterionScores : {};
      return {
        rawScore: change.score,
        status: isLate ? 'late' : 'none',
        daysLate: change.daysLate ?? mark.daysLate,
        criterionScores: change.criterionScores ?? keptCriterionScores,
        source: change.source ?? 'manual',
      };
    }
    case 'setStatus':
      return { status: change.status, daysLate: 0 };
    case 'setLate':
      return { status: 'late', daysLate: change.daysLate };
    case 'removeScore':
      return { rawScore: null, criterionScores: {}, source: 'manual' };
    case 'setFeedback':
      return { feedback: change.feedback };
    case 'removeAttempt':
      return {};
  }
}

function createBlankMark(edit: MarkEdit, attempt: number, context: EditContext): Mark {
  return {
    id: createMarkId(edit.assignmentId, edit.studentId, attempt),
    classId: context.classId,
    assignmentId: edit.assignmentId,
    studentId: edit.studentId,
    attempt,
    rawScore: null,
    status: 'none',
    daysLate: 0,
    criterionScores: {},
    feedback: '',
    source: 'manual',
    updatedAt: context.updatedAt,
  };
}

function isBlank(mark: Mark): boolean {
  return mark.rawScore === null && mark.status === 'none' && mark.feedback === '';
}
