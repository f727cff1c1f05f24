import type { ChangeSet } from '@/database/collections';
import type { CommitChanges } from '@/database/CommandQueue';
import type { Database } from '@/database/Database';
import type { Assignment } from '@/domain/entities/assignment';
import type { Mark } from '@/domain/entities/mark';
import { UserFacingError } from '@/domain/UserFacingError';

interface ScoringChange {
  /** The assignment with its new maximum or rubric. */
  assignment: Assignment;
  changedMarks: Mark[];
  /** Changes to other collections, committed together with these. */
  otherChanges: ChangeSet;
}

/**
 * Stores a new maximum or rubric with the marks that it changes, from inside a command. It ends the
 * assignment's undo history, whose entries hold scores under the previous terms.
 */
export async function commitScoringChange(
  database: Database,
  commitChanges: CommitChanges,
  { assignment, changedMarks, otherChanges }: ScoringChange,
): Promise<void> {
  checkMarksAreSaved(database, assignment.id);
  const updatedAt = database.getTimestamp();
  await commitChanges({
    assignments: { upserts: [assignment] },
    marks: { upserts: changedMarks.map((mark) => ({ ...mark, updatedAt })) },
    ...otherChanges,
  });
  database.markActions.removeEdits(
    (edit, action) => action.state === 'saved' && edit.assignmentId === assignment.id,
  );
}

/** An unsaved score refers to the old terms: a retry would misread it, and removal would lose it. */
function checkMarksAreSaved(database: Database, assignmentId: string): void {
  const hasUnsavedMarks = database.markActions.actions$.value.some(
    ({ state, edits }) =>
      state !== 'saved' && edits.some((edit) => edit.assignmentId === assignmentId),
  );
  if (hasUnsavedMarks) {
    throw new UserFacingError(
      'Some marks for this assignment are not saved yet. Retry or discard them, then save again.',
    );
  }
}
