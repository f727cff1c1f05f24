import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';
import type { z } from 'zod';

import { aiResultSchema } from '@/domain/entities/aiResult';
import { assignmentSchema } from '@/domain/entities/assignment';
import { categorySchema } from '@/domain/entities/category';
import { markSchema } from '@/domain/entities/mark';
import { reportCommentSchema } from '@/domain/entities/reportComment';
import { rubricSchema } from '@/domain/entities/rubric';
import { scanPageSchema } from '@/domain/entities/scanPage';
import { schoolClassSchema } from '@/domain/entities/schoolClass';
import { settingsSchema } from '@/domain/entities/settings';
import { personSchema, studentSchema } from '@/domain/entities/student';

/** The schema of each collection of user data. Parents precede the records that refer to them. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  rubrics: rubricSchema,
  persons: personSchema,
  classes: schoolClassSchema,
  students: studentSchema,
  categories: categorySchema,
  assignments: assignmentSchema,
  marks: markSchema,
  aiResults: aiResultSchema,
  reportComments: reportCommentSchema,
  scanPages: scanPageSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export type RecordTypes = { [Name in CollectionName]: z.infer<(typeof RECORD_SCHEMAS)[Name]> };

/** Records to insert or replace, and ids to delete, by collection. */
export type ChangeSet = {
  [Name in CollectionName]?: { upserts?: RecordTypes[Name][]; deletedIds?: string[] };
};

/** A change to several collections, stored until all of it has been applied. */
export interface PendingOperation {
  id: string;
  /** The format of the records in `changes`, which a later release migrates before replay. */
  formatVersion: number;
  changes: ChangeSet;
}

export type Collections = { [Name in CollectionName]: RxCollection<RecordTypes[Name]> } & {
  pendingOperations: RxCollection<PendingOperation>;
};

/** The fields that a query may filter on, most selective first. */
export const INDEXED_FIELDS = {
  settings: [],
  rubrics: [],
  persons: [],
  classes: [],
  students: ['personId', 'classId'],
  categories: ['classId'],
  assignments: ['classId'],
  marks: ['assignmentId', 'studentId', 'classId'],
  aiResults: ['assignmentId', 'studentId', 'classId'],
  reportComments: ['studentId', 'classId'],
  scanPages: ['assignmentId', 'classId'],
  pendingOperations: [],
} as const;

/**
 * Declares only the keys that RxDB indexes; `RECORD_SCHEMAS` validates whole records. RxDB refuses
 * a collection whose declaration changed without a new `version`.
 */
export function createRxSchema(
  name: keyof Collections,
  version: number,
): RxJsonSchema<Record<string, unknown>> {
  const keyFields = ['id', ...INDEXED_FIELDS[name]];
  return {
    version,
    primaryKey: 'id',
    type: 'object',
    properties: Object.fromEntries(
      keyFields.map((field) => [field, { type: 'string', maxLength: 200 }]),
    ),
    required: keyFields,
    indexes: INDEXED_FIELDS[name],
  };
}
