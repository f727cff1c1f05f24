import { compactFile } from '@/database/erasure';
import { openDatabase, type DatabaseServices } from '@/database/openDatabase';
import { getTableName } from '@/database/storage/createSqliteStorage';
import { writeCollection } from '@/database/writeChanges';
import { DEFAULT_SETTINGS } from '@/domain/entities/settings';

import {
  processWithProgress,
  splitIntoBatches,
  type BackupContents,
  type ReportProgress,
} from './backupContents';

/**
 * Replaces every record with those of `backup`, in one SQLite transaction: a crash or a failed
 * write leaves the current data. The app's own database must be closed, so that no other statement
 * joins the transaction and no query caches an uncommitted record.
 */
export async function restoreBackup(
  services: DatabaseServices,
  backup: BackupContents,
  reportProgress: ReportProgress,
): Promise<void> {
  const settings = {
    ...(backup.records.settings[0] ?? DEFAULT_SETTINGS),
    lastBackupAt: backup.createdAt,
    backupReminderStartedAt: null,
  };
  const batches = splitIntoBatches({ ...backup.records, settings: [settings] });

  const database = await openDatabase(services);
  try {
    await database.runSql(async (connection) => {
      await connection.runStatement('BEGIN IMMEDIATE');
      for (const { name, schema } of Object.values(database.collections)) {
        await connection.runStatement(`DELETE FROM "${getTableName(name, schema.version)}"`);
      }
    });
    await processWithProgress(batches, reportProgress, ({ name, batch }) =>
      writeCollection(database.collections[name], { upserts: batch }),
    );
    await database.runSql((connection) => connection.runStatement('COMMIT'));
    // The restore is complete even if there is no space to compact the file.
    await compactFile(database).catch(() => undefined);
  } finally {
    // Closing rolls back a transaction that was not committed.
    await database.close();
  }
}
