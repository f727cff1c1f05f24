import type { SqlConnection } from '@/services/types';

import type { ChangeSet } from './collections';
import type { CommitChanges } from './CommandQueue';
import type { Database } from './Database';
import { getRecords } from './readRecords';
import { getTableName } from './storage/createSqliteStorage';

/**
 * Removes deleted records from the file itself, with their images and any exported copy. Call it
 * inside a command. It never rejects: the deletion is already durable, and `cleanUpAfterLaunch`
 * repeats an erasure that failed.
 */
export async function eraseDeletedData(database: Database): Promise<void> {
  // A partly applied deletion is erased at the launch after it completes.
  if (database.commands.hasStalledOperation$.value) return;
  try {
    await purgeDeletedRecords(database);
    await deleteUnusedImages(database);
    database.files.sharing.deleteSharedFiles();
  } catch {
    // Repeated at the next launch.
  }
}

/** Finishes what a crash interrupted, and deletes the previous launch's exports. */
export function cleanUpAfterLaunch(database: Database): Promise<void> {
  return database.commands.run(async (commitChanges) => {
    database.files.sharing.deleteSharedFiles();
    if (await hasDeletedRecords(database)) await purgeDeletedRecords(database);
    // A crash between a purge and its checkpoint leaves no tombstone, but old pages in both files.
    else await database.runSql(truncateWriteAheadLog);
    await deleteUnusedImages(database);
    await deletePagesWithoutImages(database, commitChanges);
  });
}

/** Rewrites the file and empties its write-ahead log, so that neither holds an old page. */
export function compactFile(database: Database): Promise<void> {
  return database.runSql(async (connection) => {
    try {
      await connection.runStatement('VACUUM');
    } finally {
      // VACUUM fails on a full disk. `secure_delete` has still zeroed the deleted rows.
      await truncateWriteAheadLog(connection);
    }
  });
}

async function truncateWriteAheadLog(connection: SqlConnection): Promise<void> {
  await connection.getRows('PRAGMA wal_checkpoint(TRUNCATE)');
}

async function purgeDeletedRecords(database: Database): Promise<void> {
  // Children first: while a deleted parent remains, `hasDeletedRecords` triggers another purge.
  const { classes, students, assignments, ...others } = database.collections;
  for (const collection of [...Object.values(others), assignments, students, classes]) {
    await collection.storageInstance.cleanup(0);
  }
  await compactFile(database);
}

function hasDeletedRecords(database: Database): Promise<boolean> {
  const { classes, students, assignments, aiResults } = database.collections;
  const selects = [classes, students, assignments, aiResults].map(
    ({ name, schema }) => `SELECT 1 FROM "${getTableName(name, schema.version)}" WHERE deleted`,
  );
  return database.runSql(async (connection) => {
    const rows = await connection.getRows(`${selects.join(' UNION ALL ')} LIMIT 1`);
    return rows.length > 0;
  });
}

function getImageFileNames({ scanPages, aiResults }: ChangeSet): string[] {
  return [
    ...(scanPages?.upserts ?? []).map((page) => page.imageFileName),
    ...(aiResults?.upserts ?? []).flatMap((result) => result.imageFileNames),
  ];
}

async function deleteUnusedImages(database: Database): Promise<void> {
  const { pageImageStore } = database.files;
  const fileNames = await pageImageStore.listFileNames();
  if (fileNames.length === 0) return;
  const storedRecords: ChangeSet = {
    scanPages: { upserts: await getRecords(database, 'scanPages') },
    aiResults: { upserts: await getRecords(database, 'aiResults') },
  };
  // Undo and Retry can still store these records.
  const loggedChanges = database.markActions.actions$.value.flatMap(
    ({ relatedChanges, revisions }) => [
      ...(relatedChanges ? [relatedChanges.onSave, relatedChanges.onUndo] : []),
      { aiResults: { upserts: revisions.flatMap((revision) => revision.deletedResults) } },
    ],
  );
  const usedNames = new Set([storedRecords, ...loggedChanges].flatMap(getImageFileNames));
  await pageImageStore.deleteImages(fileNames.filter((fileName) => !usedNames.has(fileName)));
}

/** A backup holds the records of unfinished scans, but not their images. */
async function deletePagesWithoutImages(
  database: Database,
  commitChanges: CommitChanges,
): Promise<void> {
  const fileNames = new Set(await database.files.pageImageStore.listFileNames());
  const pages = await getRecords(database, 'scanPages');
  const deletedIds = pages.filter((page) => !fileNames.has(page.imageFileName)).map(({ id }) => id);
  await commitChanges({ scanPages: { deletedIds } });
}
