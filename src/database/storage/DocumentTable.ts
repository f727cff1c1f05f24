import type { RxDocumentData, RxStorageDefaultCheckpoint } from 'rxdb/plugins/core';

import type { SqlConnection, SqlParameter } from '@/services/types';

interface TableDefinition {
  tableName: string;
  primaryPath: string;
  indexedFields: string[];
}

/**
 * The SQL for one table of JSON documents. Table and field names come from the collection
 * schemas; every stored or queried value is a bound parameter.
 */
export class DocumentTable<Doc> {
  constructor(
    private readonly connection: SqlConnection,
    private readonly definition: TableDefinition,
  ) {}

  async create(): Promise<void> {
    const { tableName, indexedFields } = this.definition;
    await this.connection.runStatement(
      `CREATE TABLE IF NOT EXISTS "${tableName}"
       (id TEXT PRIMARY KEY, deleted INTEGER NOT NULL, lwt REAL NOT NULL, data TEXT NOT NULL)`,
    );
    await this.connection.runStatement(
      `CREATE INDEX IF NOT EXISTS "${tableName}-lwt" ON "${tableName}" (lwt, id)`,
    );
    await this.connection.runStatement(
      `CREATE INDEX IF NOT EXISTS "${tableName}-deleted" ON "${tableName}" (lwt) WHERE deleted`,
    );
    for (const field of indexedFields) {
      await this.connection.runStatement(
        `CREATE INDEX IF NOT EXISTS "${tableName}-${field}" ON "${tableName}" (data ->> '${field}')`,
      );
    }
  }

  drop(): Promise<void> {
    return this.connection.runStatement(`DROP TABLE IF EXISTS "${this.definition.tableName}"`);
  }

  /** Writes all of `documents` or none, because it is a single statement. */
  replaceAll(documents: RxDocumentData<Doc>[]): Promise<void> {
    const { tableName, primaryPath } = this.definition;
    return this.connection.runStatement(
      `INSERT OR REPLACE INTO "${tableName}" (id, deleted, lwt, data)
       SELECT value ->> '${primaryPath}', value ->> '_deleted', value ->> '$._meta.lwt', value
       FROM json_each(?)`,
      [JSON.stringify(documents)],
    );
  }

  deleteTombstones(maximumLwt: number): Promise<void> {
    return this.connection.runStatement(
      `DELETE FROM "${this.definition.tableName}" WHERE deleted AND lwt <= ?`,
      [maximumLwt],
    );
  }

  selectByIds(ids: string[]): Promise<RxDocumentData<Doc>[]> {
    return this.select('WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  }

  /** Returns a superset of the matches of `selector`, narrowed by one indexed string equality. */
  selectCandidates(selector: Record<string, unknown>): Promise<RxDocumentData<Doc>[]> {
    for (const field of this.definition.indexedFields) {
      const value = (selector[field] as { $eq?: unknown } | undefined)?.$eq;
      if (typeof value === 'string') return this.select(`WHERE data ->> '${field}' = ?`, [value]);
    }
    return this.select('', []);
  }

  selectChangedSince(
    { lwt, id }: RxStorageDefaultCheckpoint,
    limit: number,
  ): Promise<RxDocumentData<Doc>[]> {
    return this.select('WHERE (lwt, id) > (?, ?) ORDER BY lwt, id LIMIT ?', [lwt, id, limit]);
  }

  private async select(clause: string, parameters: SqlParameter[]): Promise<RxDocumentData<Doc>[]> {
    const rows = await this.connection.getRows<{ data: string }>(
      `SELECT data FROM "${this.definition.tableName}" ${clause}`,
      parameters,
    );
    return rows.map((row) => JSON.parse(row.data) as RxDocumentData<Doc>);
  }
}
