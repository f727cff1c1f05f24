import { max } from 'd3-array';

import type { Database } from '@/database/Database';
import { getRecords, requireRecord } from '@/database/readRecords';
import type { Category } from '@/domain/entities/category';
import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

export type CategoryDetails = Pick<Category, 'name' | 'weightPct' | 'dropLowest'>;

/** Appends a category to the class. */
export function createCategory(
  database: Database,
  classId: string,
  details: CategoryDetails,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    await requireRecord(database, 'classes', classId);
    const categories = await getRecords(database, 'categories', { classId });
    if (categories.length >= LIMITS.categoriesPerClass) {
      throw new UserFacingError(`A class can have up to ${LIMITS.categoriesPerClass} categories.`);
    }
    const sortIndex = (max(categories, (category) => category.sortIndex) ?? -1) + 1;
    const category = { ...details, id: database.generateId(), classId, sortIndex };
    await commitChanges({ categories: { upserts: [category] } });
  });
}

export function updateCategory(
  database: Database,
  categoryId: string,
  details: CategoryDetails,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const category = await requireRecord(database, 'categories', categoryId);
    await commitChanges({ categories: { upserts: [{ ...category, ...details }] } });
  });
}

/**
 * Deletes a category and moves its assignments to `targetCategoryId`, another category of the same
 * class. The last category has no valid target, and so cannot be deleted.
 */
export function deleteCategory(
  database: Database,
  categoryId: string,
  targetCategoryId: string,
): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    const { classId } = await requireRecord(database, 'categories', categoryId);
    const target = await requireRecord(database, 'categories', targetCategoryId);
    if (target.id === categoryId || target.classId !== classId) {
      throw new Error(`targetCategoryId ${target.id} is not another category of class ${classId}.`);
    }
    const movedAssignments = (await getRecords(database, 'assignments', { classId }))
      .filter((assignment) => assignment.categoryId === categoryId)
      .map((assignment) => ({ ...assignment, categoryId: targetCategoryId }));
    await commitChanges({
      assignments: { upserts: movedAssignments },
      categories: { deletedIds: [categoryId] },
    });
  });
}
