import type { CollectionName } from './collections';

export type StoredRecord = Record<string, unknown>;

/** Converts one record of `collectionName` from the previous format version. */
export interface Migration {
  collectionName: CollectionName;
  migrateRecord: (record: StoredRecord) => StoredRecord;
}

/**
 * Every change to a released record schema or index appends an entry. Entries are never edited or
 * removed: the entry at index N converts format version N + 1 to N + 2.
 */
export const MIGRATIONS: Migration[] = [];

export function getFormatVersion(migrations: Migration[]): number {
  return migrations.length + 1;
}

/** Converts `record`, written in `formatVersion`, to the newest format of `migrations`. */
export function migrateRecord(
  record: StoredRecord,
  collectionName: CollectionName,
  formatVersion: number,
  migrations: Migration[],
): StoredRecord {
  return migrations
    .slice(formatVersion - 1)
    .filter((migration) => migration.collectionName === collectionName)
    .reduce((current, migration) => migration.migrateRecord(current), record);
}
