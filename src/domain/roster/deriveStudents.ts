import { LIMITS } from '@/domain/limits';
import { UserFacingError } from '@/domain/UserFacingError';

import { isEmailAddress, quoteExcerpt } from './cells';
import { findColumnIndexes, getHeaderRole } from './headerRoles';
import { formatFullName } from './personNames';
import type {
  ColumnMapping,
  ExternalIdType,
  NameColumns,
  RosterStudent,
  RosterTable,
} from './rosterTypes';

/** Returns the row's "Given Family" name, or an empty string. */
export function readDisplayName(
  row: string[],
  nameColumns: NameColumns,
  prefixColumnIndex = -1,
): string {
  if (nameColumns.kind === 'full') return formatFullName(row[nameColumns.columnIndex] ?? '');
  const { givenColumnIndex, familyColumnIndex } = nameColumns;
  const columnIndexes = new Set([givenColumnIndex, prefixColumnIndex, familyColumnIndex]);
  return [...columnIndexes]
    .map((index) => row[index])
    .filter(Boolean)
    .join(' ');
}

/** Detects a long number that a spreadsheet saved as 1.23E+11, which many students then share. */
export function isRoundedId(text = ''): boolean {
  return /^\d([.,]\d+)?E\+\d+$/i.test(text);
}

/** Excludes the placeholders for a missing id, which would match unrelated students. */
function isUsableId(text = ''): boolean {
  return !/^([-–—?]*|#?n\/?a|nan|null|none)$/i.test(text) && !isRoundedId(text);
}

function getExternalIdType(externalId: string, header = ''): ExternalIdType {
  if (isEmailAddress(externalId)) return 'email';
  return getHeaderRole(header) === 'systemId' ? 'systemId' : 'studentNumber';
}

function assertLength(description: string, text: string): void {
  if (text.length > LIMITS.nameLength) {
    throw new UserFacingError(
      `The ${description} ${quoteExcerpt(text)} is too long. The limit is ${LIMITS.nameLength} characters.`,
    );
  }
}

/**
 * Reads one student from each row of `table` that has a name under `mapping`.
 * @throws UserFacingError if no row has a name, or a limit is exceeded.
 */
export function deriveStudents(table: RosterTable, mapping: ColumnMapping): RosterStudent[] {
  const [prefixColumnIndex] = findColumnIndexes(table.headers ?? [], 'familyNamePrefix');
  const students: RosterStudent[] = [];
  for (const row of table.rows) {
    const displayName = readDisplayName(row, mapping.nameColumns, prefixColumnIndex);
    if (displayName === '') continue;
    if (students.length === LIMITS.studentsPerClass) {
      throw new UserFacingError('This list has more than 1,000 students, the limit for a class.');
    }
    const idColumnIndex = mapping.idColumnIndexes.find((index) => isUsableId(row[index])) ?? -1;
    const externalId = row[idColumnIndex] ?? null;
    assertLength('name', displayName);
    assertLength('ID', externalId ?? '');
    const externalIdType =
      externalId === null ? null : getExternalIdType(externalId, table.headers?.[idColumnIndex]);
    students.push({ displayName, externalId, externalIdType });
  }
  if (students.length === 0) {
    throw new UserFacingError('No students found: the name column has no student names.');
  }
  return students;
}
