// The body of a backup: a zip archive of small JSON entries, which are processed one at a time so
// that memory stays low and the screen can show progress.
import { sum } from 'd3-array';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, type UnzipFileInfo } from 'fflate';

import { concatenateBytes } from '@/domain/concatenateBytes';
import { LIMITS } from '@/domain/limits';

import { createBackupError } from './backupErrors';

export class ArchiveWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });
  private decompressedByteCount = 0;

  addEntry(name: string, value: unknown): void {
    const bytes = strToU8(JSON.stringify(value));
    this.decompressedByteCount += bytes.length;
    if (this.decompressedByteCount > LIMITS.decompressedBackupBytes) {
      throw createBackupError('tooLarge');
    }
    const entry = new ZipDeflate(name, { level: 1 });
    this.zip.add(entry);
    entry.push(bytes, true);
  }

  finishArchive(): Uint8Array {
    this.zip.end();
    return concatenateBytes(this.chunks);
  }
}

/** Reads only the directory. fflate allocates no more than an entry's declared size. */
export function listEntryNames(archive: Uint8Array): string[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  if (sum(entries, (entry) => entry.originalSize) > LIMITS.decompressedBackupBytes) {
    throw createBackupError('tooLarge');
  }
  return entries.map((entry) => entry.name);
}

export function readEntry(archive: Uint8Array, name: string): unknown {
  const bytes = unzipSync(archive, { filter: (entry) => entry.name === name })[name];
  if (bytes === undefined) throw new Error(`The archive has no entry named ${name}.`);
  return JSON.parse(strFromU8(bytes));
}
