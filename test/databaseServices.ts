import { randomUUID } from 'node:crypto';

import { insertClassRecords } from '@/database/commands/classCommands';
import type { Database } from '@/database/Database';
import type { ClassRecords } from '@/domain/entities/classRecords';

import { TestSqlDriver } from './TestSqlDriver';
import { createDataUriImageStore } from '../dev/imaging/createDataUriImageStore';

/** Creates what `openDatabase` needs. The clock starts on 11 March 2027, local time, and runs. */
export function createDatabaseServices(sqlDriver = new TestSqlDriver()) {
  const clockOffsetMs = new Date(2027, 2, 11, 9).getTime() - Date.now();
  return {
    sqlDriver,
    clock: { getCurrentTime: () => new Date(Date.now() + clockOffsetMs) },
    pageImageStore: createDataUriImageStore(),
    sharing: { shareFile: async () => {}, deleteSharedFiles: () => {} },
    idGenerator: { generateId: () => randomUUID() },
  };
}

/** Stores `records`, with a person for each student. */
export function seedClass(database: Database, records: ClassRecords) {
  const persons = records.students.map(({ personId, displayName }) => ({
    id: personId,
    displayName,
  }));
  return insertClassRecords(database, { ...records, persons });
}
