import type { ChangeSet } from '@/database/collections';
import type { CommitChanges } from '@/database/CommandQueue';
import type { Database } from '@/database/Database';
import type { MarkRevision, RelatedChanges } from '@/database/MarkActionLog';
import { indexMarks, selectRevertibleRevisions } from '@/database/markRevisions';
import { getRecord, getRecords, requireRecord } from '@/database/readRecords';
import type { AiResult } from '@/domain/entities/aiResult';
import type { Mark } from '@/domain/entities/mark';
import { applyMarkEdits, resolveAttempts } from '@/domain/marks/applyMarkEdits';
import type { MarkAction, MarkEdit } from '@/domain/marks/markAction';
import { isValidScore } from '@/domain/marks/scoreEntry';

/**
 * Queues `action`. Mark queries include it at once; if its write fails they drop it again, and
 * `observeSaveFailures` reports it. Never rejects, and resolves to whether it was saved.
 */
export async function submitMarkAction(
  database: Database,
  { classId, label, edits }: MarkAction,
  relatedChanges?: RelatedChanges,
): Promise<boolean> {
  if (edits.length === 0) return true;
  const actionId = database.generateId();
  database.markActions.addAction({
    id: actionId,
    classId,
    label,
    edits,
    relatedChanges,
    submittedAt: database.getTimestamp(),
    state: 'pending',
    isUndoing: false,
    revisions: [],
  });
  try {
    await database.commands.run((commitChanges) => writeAction(database, actionId, commitChanges));
    return true;
  } catch {
    database.markActions.updateAction(actionId, { state: 'failed' });
    return false;
  }
}

/** Never rejects: whatever fails again stays in `observeSaveFailures`. */
export async function retryFailedWrites(database: Database): Promise<void> {
  await database.commands.replayPendingOperation().catch(() => undefined);
  // A pending action is newer than the failed ones, and may supersede them.
  while (database.markActions.hasPendingActions()) await database.commands.waitUntilIdle();
  const failedActions = database.markActions.actions$.value.filter(
    (action) => action.state === 'failed',
  );
  discardFailedMarkActions(database);
  await Promise.all(
    failedActions.map((action) => submitMarkAction(database, action, action.relatedChanges)),
  );
}

export function discardFailedMarkActions(database: Database): void {
  database.markActions.removeEdits((_edit, action) => action.state === 'failed');
}

/**
 * Reverts a pending or saved action. Mark queries omit it at once; if the write fails, this rejects
 * and the action stays undoable.
 */
export async function undoMarkAction(database: Database, actionId: string): Promise<void> {
  database.markActions.updateAction(actionId, { isUndoing: true });
  try {
    await database.commands.run((commitChanges) => revertAction(database, actionId, commitChanges));
  } catch (error) {
    database.markActions.updateAction(actionId, { isUndoing: false });
    throw error;
  }
}

async function writeAction(
  database: Database,
  actionId: string,
  commitChanges: CommitChanges,
): Promise<void> {
  const action = database.markActions.getAction(actionId);
  if (action === undefined) return;
  const { classId, relatedChanges, submittedAt } = action;
  await validateEdits(database, action.edits);

  const storedMarks = await getEditedAssignmentMarks(database, action.edits);
  const edits = resolveAttempts(action.edits, storedMarks);
  const editedMarks = applyMarkEdits(storedMarks, edits, { classId, updatedAt: submittedAt });
  const revisions = await createRevisions(database, storedMarks, editedMarks);
  const deletedResults = revisions.flatMap((revision) => revision.deletedResults);
  // Queries need these as soon as the marks are stored, if an undo is already waiting.
  database.markActions.updateAction(actionId, { revisions });
  try {
    await commitChanges({
      marks: getMarkChanges(revisions, 'after'),
      aiResults: { deletedIds: deletedResults.map(({ id }) => id) },
      ...relatedChanges?.onSave,
    });
  } catch (error) {
    // A retry must reach the same attempts, even if a retake has been added by then.
    database.markActions.updateAction(actionId, { edits, revisions: [] });
    throw error;
  }

  database.markActions.trimFailedActions(edits);
  database.markActions.updateAction(actionId, { state: 'saved' });
}

async function revertAction(
  database: Database,
  actionId: string,
  commitChanges: CommitChanges,
): Promise<void> {
  const action = database.markActions.getAction(actionId);
  if (action?.state === 'saved') {
    const storedMarks = await getEditedAssignmentMarks(database, action.edits);
    const revisions = selectRevertibleRevisions(storedMarks, action.revisions);
    await commitChanges({
      marks: getMarkChanges(revisions, 'before'),
      aiResults: { upserts: revisions.flatMap((revision) => revision.deletedResults) },
      ...action.relatedChanges?.onUndo,
    });
  }
  database.markActions.removeAction(actionId);
}

async function validateEdits(database: Database, edits: MarkEdit[]): Promise<void> {
  for (const { assignmentId, studentId, change } of edits) {
    const { maxPoints, classId } = await requireRecord(database, 'assignments', assignmentId);
    const student = await getRecord(database, 'students', studentId);
    if (student?.classId !== classId) {
      throw new Error(
        `studentId ${studentId} is not in the class of assignmentId ${assignmentId}.`,
      );
    }
    if (change.type === 'setScore' && !isValidScore(change.score, maxPoints)) {
      throw new Error(`score ${change.score} is not a half point from 0 to ${maxPoints}.`);
    }
  }
}

async function getEditedAssignmentMarks(database: Database, edits: MarkEdit[]): Promise<Mark[]> {
  const assignmentIds = [...new Set(edits.map((edit) => edit.assignmentId))];
  const markLists = await Promise.all(
    assignmentIds.map((assignmentId) => getRecords(database, 'marks', { assignmentId })),
  );
  return markLists.flat();
}

async function getAiResults(database: Database, mark: Mark): Promise<AiResult[]> {
  const { assignmentId, studentId } = mark;
  const cellResults = await getRecords(database, 'aiResults', { assignmentId, studentId });
  return cellResults.filter((result) => result.markId === mark.id);
}

async function createRevisions(
  database: Database,
  marksBefore: Mark[],
  marksAfter: Mark[],
): Promise<MarkRevision[]> {
  const beforeById = indexMarks(marksBefore);
  const afterById = indexMarks(marksAfter);
  const revisions: MarkRevision[] = [];
  for (const markId of new Set([...beforeById.keys(), ...afterById.keys()])) {
    const before = beforeById.get(markId);
    const after = afterById.get(markId);
    if (before === after) continue;
    const deletedResults = before && !after ? await getAiResults(database, before) : [];
    revisions.push({ markId, before, after, deletedResults });
  }
  return revisions;
}

function getMarkChanges(revisions: MarkRevision[], side: 'before' | 'after'): ChangeSet['marks'] {
  return {
    upserts: revisions.flatMap((revision) => revision[side] ?? []),
    deletedIds: revisions.filter((revision) => !revision[side]).map(({ markId }) => markId),
  };
}
