import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import type { CollectionName, RecordTypes } from '@/database/collections';
import { DATABASE_FILE_NAME } from '@/database/openDatabase';
import type { SqlConnection, SqlDriver } from '@/services/types';

/** Real SQLite files in a temporary directory, with hooks to delay or fail writes. */
export class TestSqlDriver implements SqlDriver {
  openConnectionCount = 0;

  /** Awaited before each statement that writes documents. Throw to fail the write. */
  beforeWrite: (sql: string) => unknown = () => undefined;

  /** Only a power cut could show that fsync is skipped, so `isSyncEnabled` defaults to false. */
  constructor(
    readonly directory = mkdtempSync(path.join(tmpdir(), 'gradebook-')),
    private readonly options = { isSyncEnabled: false },
  ) {}

  get databasePath() {
    return path.join(this.directory, DATABASE_FILE_NAME);
  }

  async openConnection(fileName: string): Promise<SqlConnection> {
    const database = new SqliteDatabase(path.join(this.directory, fileName));
    const { isSyncEnabled } = this.options;
    if (!isSyncEnabled) database.pragma('synchronous = OFF');
    this.openConnectionCount += 1;
    return {
      runStatement: async (sql, parameters = []) => {
        if (!isSyncEnabled && sql.startsWith('PRAGMA synchronous')) return;
        if (sql.startsWith('INSERT')) await this.beforeWrite(sql);
        database.prepare(sql).run(...parameters);
      },
      getRows: async (sql, parameters = []) => database.prepare(sql).all(...parameters) as never,
      close: async () => {
        database.close();
        this.openConnectionCount -= 1;
      },
    };
  }

  async deleteDatabase(fileName: string) {
    for (const suffix of ['', '-wal', '-shm']) {
      rmSync(path.join(this.directory, fileName + suffix), { force: true });
    }
  }

  /** Fails writes, or only those to `collectionName`, until the returned function is called. */
  failWrites(collectionName = '') {
    this.beforeWrite = (sql) => {
      if (sql.includes(`INTO "${collectionName}`)) throw new Error('database or disk is full');
    };
    return () => {
      this.beforeWrite = () => undefined;
    };
  }

  /** Blocks writes until the returned function is called. */
  blockWrites() {
    let unblockWrites = () => {};
    const unblocked = new Promise<void>((resolve) => (unblockWrites = resolve));
    this.beforeWrite = () => unblocked;
    return unblockWrites;
  }

  /** Reads what the file holds, through a separate connection and without RxDB. */
  readStoredRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    const database = new SqliteDatabase(this.databasePath, { readonly: true });
    const tableName = database
      .prepare(`SELECT max(name) FROM sqlite_schema WHERE type = 'table' AND name LIKE ?`)
      .pluck()
      .get(`${name}-%`);
    const rows = database
      .prepare(
        `SELECT json_remove(data, '$._deleted', '$._attachments', '$._rev', '$._meta')
         FROM "${tableName}" WHERE NOT deleted ORDER BY id`,
      )
      .pluck()
      .all() as string[];
    database.close();
    return rows.map((row) => JSON.parse(row));
  }

  deleteDirectory() {
    rmSync(this.directory, { recursive: true, force: true });
  }
}
