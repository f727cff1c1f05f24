import { z } from 'zod';

import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/database/collections';
import {
  getFormatVersion,
  migrateRecord,
  MIGRATIONS,
  type Migration,
  type StoredRecord,
} from '@/database/migrations';
import { timestampSchema } from '@/domain/entities/fields';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Cipher } from '@/services/types';

import { listEntryNames, readEntry } from './backupArchive';
import {
  createEmptyRecords,
  MANIFEST_ENTRY_NAME,
  processWithProgress,
  type BackupContents,
  type ReportProgress,
} from './backupContents';
import { decryptEnvelope, readEnvelopeVersion } from './backupEnvelope';
import { createBackupError } from './backupErrors';
import { validateReferences } from './validateReferences';

const manifestSchema = z.object({ createdAt: timestampSchema });
const collectionNameSchema = z.enum(COLLECTION_NAMES);

/** Throws a `UserFacingError` if `file` is unusable with any passphrase. */
export function checkBackupFile(file: Uint8Array): void {
  readEnvelopeVersion(file, getFormatVersion(MIGRATIONS));
}

/** Decrypts, migrates and validates a whole backup. A `UserFacingError` names any fault in it. */
export async function readBackup(
  file: Uint8Array,
  cipher: Cipher,
  passphrase: string,
  reportProgress: ReportProgress,
  migrations: Migration[] = MIGRATIONS,
): Promise<BackupContents> {
  const formatVersion = readEnvelopeVersion(file, getFormatVersion(migrations));
  const archive = await decryptEnvelope(cipher, passphrase, file);
  try {
    const entryNames = listEntryNames(archive).filter((name) => name !== MANIFEST_ENTRY_NAME);
    const { createdAt } = manifestSchema.parse(readEntry(archive, MANIFEST_ENTRY_NAME));
    const records = createEmptyRecords();
    await processWithProgress(entryNames, reportProgress, (entryName) => {
      const name = collectionNameSchema.parse(entryName.split('/')[0]);
      const parsedRecords: unknown[] = records[name];
      for (const record of readEntry(archive, entryName) as StoredRecord[]) {
        const migratedRecord = migrateRecord(record, name, formatVersion, migrations);
        parsedRecords.push(RECORD_SCHEMAS[name].parse(migratedRecord));
      }
    });
    validateReferences(records);
    return { createdAt, records };
  } catch (error) {
    throw error instanceof UserFacingError ? error : createBackupError('damaged');
  }
}
