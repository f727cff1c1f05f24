import type { BulkWriteRow, RxCollection } from 'rxdb/plugins/core';

import { COLLECTION_NAMES, RECORD_SCHEMAS, type ChangeSet, type Collections } from './collections';

interface Identified {
  id: string;
}

/** Returns `changes` with each record parsed by its schema and without empty collections. */
export function validateChanges(changes: ChangeSet): ChangeSet {
  const entries = COLLECTION_NAMES.flatMap((name) => {
    const { upserts = [], deletedIds = [] } = changes[name] ?? {};
    if (upserts.length + deletedIds.length === 0) return [];
    const records = upserts.map((record) => RECORD_SCHEMAS[name].parse(record));
    return [[name, { upserts: records, deletedIds }]];
  });
  return Object.fromEntries(entries) as ChangeSet;
}

/** Applies `upserts` and `deletedIds` atomically and idempotently, which `bulkUpsert` does not. */
export async function writeCollection(
  collection: RxCollection,
  { upserts = [], deletedIds = [] }: { upserts?: Identified[]; deletedIds?: string[] },
): Promise<void> {
  const ids = [...upserts.map((record) => record.id), ...deletedIds];
  if (ids.length === 0) return;
  if (new Set(ids).size !== ids.length) {
    throw new Error(`The changes to ${collection.name} contain a duplicate id.`);
  }

  const storedDocuments = await collection.storageInstance.findDocumentsById(ids, true);
  const storedById = new Map(storedDocuments.map((stored) => [stored.id as string, stored]));
  // RxDB replaces `_rev` and `_meta.lwt` on write.
  const metadata = { _deleted: false, _attachments: {}, _rev: '', _meta: { lwt: 0 } };
  const rows: BulkWriteRow<Identified>[] = upserts.map((record) => ({
    previous: storedById.get(record.id),
    document: { ...record, ...metadata },
  }));
  for (const id of deletedIds) {
    const previous = storedById.get(id);
    if (previous?._deleted === false) {
      rows.push({ previous, document: { ...previous, _deleted: true } });
    }
  }
  if (rows.length === 0) return;

  const { error } = await collection.storageInstance.bulkWrite(rows, 'gradebook-command');
  if (error.length > 0) {
    throw new Error(`${error.length} of ${rows.length} rows of ${collection.name} conflicted.`);
  }
}

/** Applies `changes` idempotently. Deletions come last, so that moved records keep a parent. */
export async function writeCollections(
  collections: Collections,
  changes: ChangeSet,
): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    await writeCollection(collections[name], { upserts: changes[name]?.upserts });
  }
  for (const name of COLLECTION_NAMES) {
    await writeCollection(collections[name], { deletedIds: changes[name]?.deletedIds });
  }
}
