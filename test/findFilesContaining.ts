import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the names of the files under `directory` whose bytes contain `text`. */
export function findFilesContaining(directory: string, text: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .filter((entry) => readFileSync(path.join(entry.parentPath, entry.name)).includes(text))
    .map((entry) => entry.name);
}
