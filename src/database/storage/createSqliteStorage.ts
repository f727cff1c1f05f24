import type { LimitFunction } from 'p-limit';
import {
  ensureRxStorageInstanceParamsAreCorrect,
  getPrimaryFieldOfPrimaryKey,
  RXDB_VERSION,
  type RxStorage,
  type RxStorageInstanceCreationParams,
} from 'rxdb/plugins/core';

import type { SqlConnection } from '@/services/types';

import { DocumentTable } from './DocumentTable';
import { SqliteStorageInstance } from './SqliteStorageInstance';

export function getTableName(collectionName: string, schemaVersion: number): string {
  return `${collectionName}-${schemaVersion}`;
}

/**
 * An RxDB storage with one table per collection and schema version. `enqueue` must have a
 * concurrency of 1, so that a write's conflict check and its statement are not interleaved.
 */
export function createSqliteStorage(
  connection: SqlConnection,
  enqueue: LimitFunction,
): RxStorage<object, object> {
  return {
    name: 'gradebook-sqlite',
    rxdbVersion: RXDB_VERSION,
    async createStorageInstance<Doc>(params: RxStorageInstanceCreationParams<Doc, object>) {
      ensureRxStorageInstanceParamsAreCorrect(params);
      const { collectionName, schema } = params;
      const primaryPath = getPrimaryFieldOfPrimaryKey(schema.primaryKey);
      // RxDB pads each index with the primary key, `_deleted` and `_meta.lwt`, which are columns.
      const indexedFields = (schema.indexes ?? [])
        .flat()
        .filter((field) => field !== primaryPath && !field.startsWith('_'));
      const table = new DocumentTable<Doc>(connection, {
        tableName: getTableName(collectionName, schema.version),
        primaryPath,
        indexedFields,
      });
      await enqueue(() => table.create());
      return new SqliteStorageInstance(params, table, enqueue);
    },
  };
}
