import type { Database } from '@/database/Database';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { Rubric } from '@/domain/entities/rubric';
import { LIMITS } from '@/domain/limits';
import { planRubricRevision, type RubricRevision } from '@/domain/rubrics/planRubricRevision';

const COPY_SUFFIX = ' (copy)';

/** Creates or replaces a reusable rubric. No assignment changes. */
export function saveRubric(database: Database, rubric: Rubric): Promise<void> {
  return database.commands.run((commitChanges) =>
    commitChanges({ rubrics: { upserts: [rubric] } }),
  );
}

export function duplicateRubric(database: Database, rubric: Rubric): Promise<void> {
  const title = rubric.title.slice(0, LIMITS.nameLength - COPY_SUFFIX.length) + COPY_SUFFIX;
  return saveRubric(database, { ...rubric, id: database.generateId(), title });
}

export function deleteRubric(database: Database, rubricId: string): Promise<void> {
  return database.commands.run((commitChanges) =>
    commitChanges({ rubrics: { deletedIds: [rubricId] } }),
  );
}

/**
 * Replaces an assignment's own rubric and rewrites its marks as `planRubricRevision` specifies.
 * With `isReusable`, it also stores a copy as a new reusable rubric.
 */
export function reviseAssignmentRubric(
  database: Database,
  assignmentId: string,
  revision: RubricRevision,
  { isReusable = false } = {},
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const assignment = await requireRecord(database, 'assignments', assignmentId);
    const marks = await getRecords(database, 'marks', { assignmentId });
    const plan = planRubricRevision(assignment, revision, marks);
    const updatedAt = database.getTimestamp();
    const changedMarks = [...plan.recalculatedMarks, ...plan.partialMarks];
    await commitChanges({
      assignments: { upserts: [{ ...assignment, rubric: revision }] },
      marks: { upserts: changedMarks.map((mark) => ({ ...mark, updatedAt })) },
      rubrics: { upserts: isReusable ? [{ ...revision, id: database.generateId() }] : [] },
    });
    if (plan.isScoringChanged) removeOutdatedEdits(database, assignmentId);
  });
}

/** An undo, or a retry of a rubric score, would restore the previous rubric's points. */
function removeOutdatedEdits(database: Database, assignmentId: string): void {
  database.markActions.removeEdits((edit, action) => {
    const isRubricScore = edit.change.type === 'setScore' && !!edit.change.criterionScores;
    return edit.assignmentId === assignmentId && (action.state === 'saved' || isRubricScore);
  });
}
