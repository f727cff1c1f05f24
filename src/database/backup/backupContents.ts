import { range } from 'd3-array';

import { COLLECTION_NAMES, type CollectionName, type RecordTypes } from '@/database/collections';

export type GradebookRecords = { [Name in CollectionName]: RecordTypes[Name][] };

export interface BackupContents {
  createdAt: string;
  records: GradebookRecords;
}

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ReportProgress = (ratio: number) => void;

export const BATCH_SIZE = 1000;
export const MANIFEST_ENTRY_NAME = 'manifest.json';

export function createEmptyRecords(): GradebookRecords {
  const entries = COLLECTION_NAMES.map((name) => [name, []]);
  return Object.fromEntries(entries) as GradebookRecords;
}

export function splitIntoBatches(
  records: GradebookRecords,
): { name: CollectionName; batch: { id: string }[] }[] {
  return COLLECTION_NAMES.flatMap((name) =>
    range(0, records[name].length, BATCH_SIZE).map((startIndex) => ({
      name,
      batch: records[name].slice(startIndex, startIndex + BATCH_SIZE),
    })),
  );
}

/** Runs `processItem` for each of `items`, letting the screen paint the progress in between. */
export async function processWithProgress<Item>(
  items: Item[],
  reportProgress: ReportProgress,
  processItem: (item: Item, index: number) => unknown,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    await processItem(item, index);
    reportProgress((index + 1) / items.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}
