import { COLLECTION_NAMES, type CollectionName } from '@/database/collections';

import type { GradebookRecords } from './backupContents';

const REFERENCED_COLLECTIONS: Record<string, CollectionName> = {
  classId: 'classes',
  personId: 'persons',
  studentId: 'students',
  categoryId: 'categories',
  assignmentId: 'assignments',
};

/** Throws if `records` contain a duplicate id, or a reference to a record that they lack. */
export function validateReferences(records: GradebookRecords): void {
  const idsByCollection = new Map<CollectionName, Set<unknown>>();
  for (const name of COLLECTION_NAMES) {
    const ids = new Set(records[name].map((record) => record.id));
    if (ids.size !== records[name].length) throw new Error(`${name} contains a duplicate id.`);
    idsByCollection.set(name, ids);
  }

  for (const [field, referencedName] of Object.entries(REFERENCED_COLLECTIONS)) {
    const referencedIds = idsByCollection.get(referencedName);
    for (const name of COLLECTION_NAMES) {
      for (const record of records[name] as Record<string, unknown>[]) {
        const id = record[field];
        if (typeof id === 'string' && !referencedIds?.has(id)) {
          throw new Error(`A record of ${name} has ${field} ${id}, which ${referencedName} lacks.`);
        }
      }
    }
  }
}
