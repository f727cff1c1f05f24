import { getChangedDocumentsSince, type RxCollection } from 'rxdb/plugins/core';

import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/database/collections';
import type { Database } from '@/database/Database';
import { getFormatVersion, MIGRATIONS } from '@/database/migrations';
import type { Cipher } from '@/services/types';

import { ArchiveWriter } from './backupArchive';
import {
  BATCH_SIZE,
  createEmptyRecords,
  MANIFEST_ENTRY_NAME,
  processWithProgress,
  splitIntoBatches,
  type GradebookRecords,
  type ReportProgress,
} from './backupContents';
import { encryptEnvelope } from './backupEnvelope';
import { validateReferences } from './validateReferences';

/** Returns an encrypted file of every record. It applies the same checks and limits as a restore. */
export async function createBackup(
  database: Database,
  cipher: Cipher,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<Uint8Array> {
  const records = await database.commands.run(() => readAllRecords(database));
  validateReferences(records);

  const writer = new ArchiveWriter();
  writer.addEntry(MANIFEST_ENTRY_NAME, { createdAt: database.getTimestamp() });
  await processWithProgress(splitIntoBatches(records), reportProgress, ({ name, batch }, index) =>
    writer.addEntry(`${name}/${index}.json`, batch),
  );
  const formatVersion = getFormatVersion(MIGRATIONS);
  return encryptEnvelope(cipher, passphrase, { body: writer.finishArchive(), formatVersion });
}

/** Reads the storage in batches, because an RxDB query would cache a document for every record. */
async function readAllRecords(database: Database): Promise<GradebookRecords> {
  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    const { storageInstance } = database.collections[name] as RxCollection;
    const parsedRecords: unknown[] = records[name];
    let page = await getChangedDocumentsSince(storageInstance, BATCH_SIZE);
    while (page.documents.length > 0) {
      for (const document of page.documents) {
        if (!document._deleted) parsedRecords.push(RECORD_SCHEMAS[name].parse(document));
      }
      page = await getChangedDocumentsSince(storageInstance, BATCH_SIZE, page.checkpoint);
    }
  }
  return records;
}
