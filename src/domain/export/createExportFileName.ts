/** Matches everything but letters, digits and punctuation that is safe in a path and a file URI. */
const UNSAFE_CHARACTERS_PATTERN = /[^\p{L}\p{M}\p{N}_.,()&'-]+/gu;

/** A leading dot hides a file, and Windows removes a trailing dot or space. */
const EDGE_PUNCTUATION_PATTERN = /^[ .-]+|[ .-]+$/g;

/** File systems allow 255 bytes, and a code point takes at most 4. */
const MAX_CODE_POINT_COUNT = 60;

const DEFAULT_BASE_NAME = 'Gradebook';

/** Joins the teacher's `nameParts` into a safe file name: "10B Biology - Cells test.csv". */
export function createExportFileName(nameParts: readonly string[], extension: string): string {
  const joinedName = nameParts
    .map((part) => part.normalize('NFC').replace(UNSAFE_CHARACTERS_PATTERN, ' ').trim())
    .filter((part) => part !== '')
    .join(' - ');
  const baseName = Array.from(joinedName)
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(EDGE_PUNCTUATION_PATTERN, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
