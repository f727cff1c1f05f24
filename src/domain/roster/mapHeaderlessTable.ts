import { UserFacingError } from '@/domain/UserFacingError';

import { getColumnValues, isEmailAddress, isTrueForMajority, padRows } from './cells';
import { getHeaderRole } from './headerRoles';
import { CLASSROOM_SUMMARY_ROW_COUNT } from './mapHeadedTable';
import { countTitleLines, describeTitleLines } from './mapNameList';
import { hasSeveralWords } from './personNames';
import type { MappedTable, NameColumns } from './rosterTypes';

export type NameOrder = 'givenFirst' | 'familyFirst';

const NO_NAME_COLUMN_MESSAGE =
  'This table doesn’t look like a roster: no name column was found. If it is one, add a header row with “Name”, or “First name” and “Last name”.';

/** Three or more digits with optional letters, which excludes row numbers, dates and most scores. */
const STUDENT_NUMBER_PATTERN = /^[a-z]{0,4}-?\d{3,}[a-z\d]*$/i;

/** Excludes a letter grade and a gender. */
function isNameCell(cell: string): boolean {
  return (
    /^\p{L}[^\d@]*$/u.test(cell) && !/^([a-z][+-]?|male|female|männlich|weiblich)$/i.test(cell)
  );
}

function isIdColumn(values: string[], isId: (value: string) => boolean): boolean {
  return values.length > 0 && values.every(isId) && new Set(values).size * 2 > values.length;
}

function inferNameColumns(
  columns: string[][],
  rowCount: number,
  nameOrder: NameOrder,
): NameColumns | null {
  const [first, second] = columns
    .map((values, index) => ({ values, index }))
    .filter(({ values }) => values.filter(isNameCell).length * 2 > rowCount);
  if (!first) return null;

  const fullName: NameColumns = { kind: 'full', columnIndex: first.index };
  if (!second || isTrueForMajority(first.values, (value) => value.includes(','))) return fullName;
  // Beside full names, a second text column is a tutor group (it repeats) or a parent's name.
  const isSecondRepetitive = new Set(second.values).size < second.values.length;
  if (
    first.values.every(hasSeveralWords) &&
    (isSecondRepetitive || (rowCount > 1 && second.values.every(hasSeveralWords)))
  ) {
    return fullName;
  }
  const [given, family] = nameOrder === 'givenFirst' ? [first, second] : [second, first];
  return { kind: 'split', givenColumnIndex: given.index, familyColumnIndex: family.index };
}

/** Detects a header in unknown words: text above a column of numbers or email addresses. */
function hasUnknownHeader([firstRow = [], ...otherRows]: string[][]): boolean {
  const isData = (cell: string): boolean => /[\d@]/.test(cell);
  if (firstRow.some(getHeaderRole)) return true;
  if (firstRow.some(isData)) return false;
  return firstRow.some(
    (cell, index) => cell !== '' && isTrueForMajority(getColumnValues(otherRows, index), isData),
  );
}

/** Drops Classroom's date and points rows, which have no given name and no email address. */
function removeClassroomSummaryRows(rows: string[][]): string[][] {
  if (!rows.some(([, , email = '']) => isEmailAddress(email))) return rows;
  return rows.filter(
    ([, givenName, email], index) => index >= CLASSROOM_SUMMARY_ROW_COUNT || givenName || email,
  );
}

/** Counts the leading rows of one cell, except names above full names, which only lack an id. */
function countTitleRows(rows: string[][]): number {
  const firstWideIndex = Math.max(
    0,
    rows.findIndex((row) => row.filter(Boolean).length > 1),
  );
  const wideRows = rows.slice(firstWideIndex);
  const [firstCell = ''] = wideRows[0] ?? [];
  const startsWithFullName =
    isNameCell(firstCell) && hasSeveralWords(firstCell) && !hasUnknownHeader(wideRows);
  if (!startsWithFullName) return firstWideIndex;
  const lines = rows.slice(0, firstWideIndex).map((row) => row.join(''));
  return countTitleLines([...lines, firstCell]);
}

/** Maps the columns by their contents. `nameOrder` decides between two name columns. */
export function mapHeaderlessTable(allRows: string[][], nameOrder: NameOrder): MappedTable {
  const titleRowCount = countTitleRows(allRows);
  const warnings = describeTitleLines(allRows.slice(0, titleRowCount).map((row) => row.join('')));
  const tableRows = padRows(allRows.slice(titleRowCount));
  const [firstRow = []] = tableRows;
  const headers = hasUnknownHeader(tableRows) ? firstRow : null;
  const rows = headers ? removeClassroomSummaryRows(tableRows.slice(1)) : tableRows;

  const columns = firstRow.map((_, index) => getColumnValues(rows, index));
  const nameColumns = inferNameColumns(columns, rows.length, nameOrder);
  const numberColumnIndex = columns.findIndex((values) =>
    isIdColumn(values, (value) => STUDENT_NUMBER_PATTERN.test(value)),
  );
  const emailColumnIndex = columns.findIndex((values) => isIdColumn(values, isEmailAddress));

  // Under unknown headers, only email addresses or a student number show that the rows are people.
  const isUnrelated =
    headers !== null &&
    emailColumnIndex === -1 &&
    !headers.some((header) => getHeaderRole(header) === 'studentNumber');
  if (!nameColumns || isUnrelated) throw new UserFacingError(NO_NAME_COLUMN_MESSAGE);

  if (nameColumns.kind === 'split') {
    warnings.push('Check that given names and family names are the right way round.');
  }
  const idColumnIndexes = [numberColumnIndex, emailColumnIndex].filter((index) => index !== -1);
  return { table: { headers, rows }, mapping: { nameColumns, idColumnIndexes }, warnings };
}
