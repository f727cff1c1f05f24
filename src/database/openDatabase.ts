import pLimit from 'p-limit';
import { addRxPlugin, createRxDatabase, type RxCollectionCreator } from 'rxdb/plugins/core';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { BehaviorSubject } from 'rxjs';

import type { Settings } from '@/domain/entities/settings';
import type { Services, SqlConnection } from '@/services/types';

import { COLLECTION_NAMES, createRxSchema, type Collections } from './collections';
import { CommandQueue } from './CommandQueue';
import type { Database } from './Database';
import { MarkActionLog } from './MarkActionLog';
import { getFormatVersion, MIGRATIONS, type Migration } from './migrations';
import { createSqliteStorage } from './storage/createSqliteStorage';

addRxPlugin(RxDBMigrationSchemaPlugin);

export const DATABASE_FILE_NAME = 'gradebook.db';
const MIGRATION_BATCH_SIZE = 500;

export type DatabaseServices = Pick<
  Services,
  'sqlDriver' | 'clock' | 'idGenerator' | 'pageImageStore' | 'sharing'
>;

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/** Opens, migrates and repairs the gradebook. On failure it rejects and leaves the file in place. */
export async function openDatabase(
  { sqlDriver, clock, idGenerator, pageImageStore, sharing }: DatabaseServices,
  migrations: Migration[] = MIGRATIONS,
): Promise<Database> {
  const connection = await sqlDriver.openConnection(DATABASE_FILE_NAME);
  const enqueue = pLimit(1);
  let rxDatabase: { close(): Promise<unknown> } | undefined;

  async function closeConnection(): Promise<void> {
    await rxDatabase?.close();
    await connection.close();
  }

  try {
    await prepareConnection(connection, getFormatVersion(migrations));
    const openedDatabase = await createRxDatabase<Collections>({
      name: 'gradebook',
      storage: createSqliteStorage(connection, enqueue),
      multiInstance: false,
      // RxDB only compares schema hashes for equality, and its default needs Web Crypto.
      hashFunction: (input) => Promise.resolve(String(input)),
    });
    rxDatabase = openedDatabase;
    const collections = (await openedDatabase.addCollections(
      createCollectionDefinitions(migrations),
    )) as Collections;
    for (const name of COLLECTION_NAMES) {
      if (await collections[name].migrationNeeded()) {
        await collections[name].migratePromise(MIGRATION_BATCH_SIZE);
      }
    }
    const commands = new CommandQueue(collections, migrations);
    await commands.replayPendingOperation();

    return {
      collections,
      commands,
      markActions: new MarkActionLog(),
      pendingSettings$: new BehaviorSubject<Partial<Settings>[]>([]),
      files: { pageImageStore, sharing },
      runSql: (operation) => enqueue(() => operation(connection)),
      runBackgroundRead: pLimit(1),
      generateId: () => idGenerator.generateId(),
      getTimestamp: () => clock.getCurrentTime().toISOString(),
      close: () => commands.waitUntilIdle().then(closeConnection),
    };
  } catch (error) {
    await closeConnection();
    throw error;
  }
}

async function prepareConnection(connection: SqlConnection, formatVersion: number): Promise<void> {
  const [row] = await connection.getRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > formatVersion) {
    throw new NewerDatabaseError(
      `The database has format version ${storedVersion}; this build supports ${formatVersion}.`,
    );
  }
  await connection.getRows('PRAGMA journal_mode = WAL');
  await connection.getRows('PRAGMA secure_delete = ON');
  await connection.runStatement('PRAGMA synchronous = FULL');
  // Written before migrating, so that an older build also refuses a partly migrated file.
  if (storedVersion < formatVersion) {
    await connection.runStatement(`PRAGMA user_version = ${formatVersion}`);
  }
}

function createCollectionDefinitions(
  migrations: Migration[],
): Record<keyof Collections, RxCollectionCreator> {
  const entries = [...COLLECTION_NAMES, 'pendingOperations' as const].map((name) => {
    const steps = migrations.filter((migration) => migration.collectionName === name);
    const definition: RxCollectionCreator = {
      schema: createRxSchema(name, steps.length),
      migrationStrategies: Object.fromEntries(
        steps.map((step, index) => [index + 1, step.migrateRecord]),
      ),
      autoMigrate: false,
    };
    return [name, definition];
  });
  return Object.fromEntries(entries) as Record<keyof Collections, RxCollectionCreator>;
}
