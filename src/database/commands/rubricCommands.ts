import type { Database } from '@/database/Database';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { Rubric } from '@/domain/entities/rubric';
import { LIMITS } from '@/domain/limits';
import { planRubricRevision, type RubricRevision } from '@/domain/rubrics/planRubricRevision';

import { commitScoringChange } from './commitScoringChange';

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
    const revisedAssignment = { ...assignment, rubric: revision };
    const rubrics = { upserts: isReusable ? [{ ...revision, id: database.generateId() }] : [] };
    if (!plan.isScoringChanged) {
      return commitChanges({ assignments: { upserts: [revisedAssignment] }, rubrics });
    }
    await commitScoringChange(database, commitChanges, {
      assignment: revisedAssignment,
      changedMarks: [...plan.recalculatedMarks, ...plan.keptScoreMarks],
      otherChanges: { rubrics },
    });
  });
}
