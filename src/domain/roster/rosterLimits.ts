import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

import { quoteExcerpt } from './cells';

const MEGABYTE = 1024 * 1024;

export const MAX_ROSTER_BYTES = 5 * MEGABYTE;
export const MAX_UNZIPPED_BYTES = 50 * MEGABYTE;

/** Leaves room for the staff and parent rows of an export with the maximum of 1,000 students. */
const MAX_ROW_COUNT = 10_000;
const MAX_LINE_LENGTH = 100_000;
const MAX_CELL_COUNT = 2_000_000;

export const ROSTER_TOO_LARGE_MESSAGE = 'This roster is too large. The limit is 5 MB.';

export function assertRosterSize(byteCount: number): void {
  if (byteCount > MAX_ROSTER_BYTES) throw new UserFacingError(ROSTER_TOO_LARGE_MESSAGE);
}

/** `studentCount` includes the archived students. */
export function assertClassSize(studentCount: number): void {
  if (studentCount > LIMITS.studentsPerClass) {
    throw new UserFacingError(
      'This would give the class more than 1,000 students, which is the limit.',
    );
  }
}

/** Bounds the memory and time that a table takes once its rows are padded to equal length. */
export function assertTableSize(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new UserFacingError(
      'This list has more than 10,000 rows. The limit for a class is 1,000 students.',
    );
  }
  if (rowCount * columnCount > MAX_CELL_COUNT) {
    throw new UserFacingError(
      'This table is too large. The limit is 2 million cells: keep only the names and IDs.',
    );
  }
}

export function assertLineLength(line: string): void {
  if (line.length > MAX_LINE_LENGTH) {
    throw new UserFacingError(
      `The line ${quoteExcerpt(line)} is too long. The limit is 100,000 characters for a line and 200 characters for a name.`,
    );
  }
}
