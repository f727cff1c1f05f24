import type { Database } from '@/database/Database';
import { getRecord, getRecords, requireRecord } from '@/database/readRecords';
import { findTargetCategory } from '@/domain/assignments/findTargetCategory';
import {
  hasScoringChanged,
  planScoringChange,
  rescaleScore,
} from '@/domain/assignments/planScoringChange';
import {
  ASSIGNMENT_DEFAULTS,
  type Assignment,
  type AssignmentDetails,
} from '@/domain/entities/assignment';
import { formatCount } from '@/domain/format/numbers';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

import { commitScoringChange } from './commitScoringChange';

/** Resolves to the new id. */
export function createAssignment(
  database: Database,
  classId: string,
  details: AssignmentDetails,
): Promise<string> {
  return database.commands.run(async (commitChanges) => {
    await checkAssignmentLimit(database, classId);
    await checkCategory(database, classId, details.categoryId);
    const id = database.generateId();
    const createdAt = database.getTimestamp();
    await commitChanges({
      assignments: { upserts: [{ ...ASSIGNMENT_DEFAULTS, ...details, id, classId, createdAt }] },
    });
    return id;
  });
}

/**
 * Saves `details` and their effect on marks as one change. A maximum below a stored score is
 * refused unless `shouldRescale`. A new maximum or rubric ends the assignment's undo history.
 */
export function updateAssignment(
  database: Database,
  assignmentId: string,
  details: AssignmentDetails,
  { shouldRescale = false } = {},
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const before = await requireRecord(database, 'assignments', assignmentId);
    const after = { ...before, ...details };
    await checkCategory(database, after.classId, after.categoryId);
    if (!hasScoringChanged(before, after)) {
      return commitChanges({ assignments: { upserts: [after] } });
    }

    const marks = await getRecords(database, 'marks', { assignmentId });
    const { changedMarks, exceedingCount } = planScoringChange(marks, before, after, shouldRescale);
    if (exceedingCount > 0 && !shouldRescale) {
      throw new UserFacingError(
        `The maximum is lower than ${formatCount(exceedingCount, 'score')}. Raise it, or rescale the scores.`,
      );
    }

    const aiResults = shouldRescale
      ? await getRecords(database, 'aiResults', { assignmentId })
      : [];
    const rescaledResults = aiResults.map((result) => ({
      ...result,
      suggestedScore: rescaleScore(result.suggestedScore, before.maxPoints, after.maxPoints),
    }));
    await commitScoringChange(database, commitChanges, {
      assignment: after,
      changedMarks,
      otherChanges: { aiResults: { upserts: rescaledResults } },
    });
  });
}

/** Stores the state that the marking queue and the scanner keep for an assignment. */
export function updateMarkingState(
  database: Database,
  assignmentId: string,
  fields: Partial<Pick<Assignment, 'queueOrder' | 'queueStartStudentId' | 'headerHeightRatio'>>,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const assignment = await requireRecord(database, 'assignments', assignmentId);
    await commitChanges({ assignments: { upserts: [{ ...assignment, ...fields }] } });
  });
}

/** Copies an assignment, without its marks, to every one of `classIds` or to none. */
export function copyAssignment(
  database: Database,
  assignmentId: string,
  classIds: string[],
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const source = await requireRecord(database, 'assignments', assignmentId);
    const sourceCategory = await requireRecord(database, 'categories', source.categoryId);
    const createdAt = database.getTimestamp();
    const copies: Assignment[] = [];
    for (const classId of classIds) {
      await checkAssignmentLimit(database, classId);
      const categories = await getRecords(database, 'categories', { classId });
      const category = findTargetCategory(categories, sourceCategory.name);
      if (category === undefined) throw new Error(`classId ${classId} has no category.`);
      copies.push({
        ...source,
        id: database.generateId(),
        classId,
        categoryId: category.id,
        createdAt,
      });
    }
    await commitChanges({ assignments: { upserts: copies } });
  });
}

async function checkAssignmentLimit(database: Database, classId: string): Promise<void> {
  const { name } = await requireRecord(database, 'classes', classId);
  const assignments = await getRecords(database, 'assignments', { classId });
  if (assignments.length >= LIMITS.assignmentsPerClass) {
    const limit = formatCount(LIMITS.assignmentsPerClass, 'assignment');
    throw new UserFacingError(`${name} has reached the limit of ${limit}.`);
  }
}

async function checkCategory(
  database: Database,
  classId: string,
  categoryId: string,
): Promise<void> {
  const category = await getRecord(database, 'categories', categoryId);
  if (category?.classId !== classId) {
    throw new UserFacingError('That category is no longer in this class. Choose another.');
  }
}
