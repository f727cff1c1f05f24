import { getColumnValues, isEmailAddress, isTrueForMajority, padRows } from './cells';
import { readDisplayName } from './deriveStudents';
import { findColumnIndexes, getHeaderRole, normalizeHeader } from './headerRoles';
import type { ColumnMapping, MappedTable, NameColumns } from './rosterTypes';

/** The header is among this many leading rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Google Classroom writes its date, points and average rows directly under the header. */
export const CLASSROOM_SUMMARY_ROW_COUNT = 3;

const SUMMARY_LABEL_PATTERN =
  /^(points( possible)?|date|(class |overall )?average|mean|(grand |sub)?totals?|sum|summe|gesamt|anzahl|durchschnitt)( students| pupils)?[\s:\d]*( students| pupils)?$/i;
const CONTACT_HEADER_PATTERN = /parent|guardian|carer|mother|father|contact|teacher|eltern|lehr/i;
const STUDENT_ROLE_PATTERN = /student|pupil|learner|schüler|teilnehmer/i;

interface HeaderRow {
  rowIndex: number;
  nameColumns: NameColumns;
  knownHeaderCount: number;
}

function findNameColumns(headers: string[]): NameColumns | null {
  const [givenIndex] = findColumnIndexes(headers, 'givenName');
  const [familyIndex] = findColumnIndexes(headers, 'familyName');
  const [fullIndex] = findColumnIndexes(headers, 'fullName');
  const [nameIndex] = findColumnIndexes(headers, 'name');

  const givenColumnIndex = givenIndex ?? nameIndex;
  const familyColumnIndex = familyIndex ?? nameIndex;
  if (
    givenColumnIndex !== undefined &&
    familyColumnIndex !== undefined &&
    givenColumnIndex !== familyColumnIndex
  ) {
    return { kind: 'split', givenColumnIndex, familyColumnIndex };
  }
  const columnIndex = fullIndex ?? nameIndex ?? givenIndex ?? familyIndex;
  return columnIndex === undefined ? null : { kind: 'full', columnIndex };
}

/** Returns the first row with a name header and the most known headers. A lone cell is a title. */
export function findHeaderRow(rows: string[][]): HeaderRow | null {
  let bestRow: HeaderRow | null = null;
  for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const roles = row.map(getHeaderRole).filter(Boolean);
    // A row with an email address is a record, even if a cell reads "Student".
    if (roles.length <= (bestRow?.knownHeaderCount ?? 0) || row.some(isEmailAddress)) continue;
    const nameColumns = row.filter(Boolean).length > 1 ? findNameColumns(row) : null;
    const isUnrelated =
      roles.includes('unrelated') &&
      roles.every((role) => role === 'unrelated' || role === 'name' || role === 'systemId');
    if (nameColumns && !isUnrelated)
      bestRow = { rowIndex, nameColumns, knownHeaderCount: roles.length };
  }
  return bestRow;
}

function findIdColumnIndexes(headers: string[], rows: string[][]): number[] {
  const idColumnIndexes = (['studentNumber', 'systemId', 'email'] as const)
    .flatMap((role) => findColumnIndexes(headers, role))
    .filter((index) => rows.some((row) => row[index]));
  if (idColumnIndexes.length > 0) return idColumnIndexes;

  // The email header may be in a language that is not listed.
  const emailColumnIndex = headers.findIndex(
    (header, index) =>
      !CONTACT_HEADER_PATTERN.test(header) &&
      isTrueForMajority(getColumnValues(rows, index), isEmailAddress),
  );
  return emailColumnIndex === -1 ? [] : [emailColumnIndex];
}

/** Drops staff and deleted accounts, which OneRoster and Moodle list beside the students. */
function filterStudentAccounts(headers: string[], rows: string[][]): string[][] {
  const [roleIndex = -1] = findColumnIndexes(headers, 'userRole');
  const [statusIndex = -1] = findColumnIndexes(headers, 'status');
  const hasStudentRole = (row: string[]): boolean =>
    STUDENT_ROLE_PATTERN.test(row[roleIndex] ?? '');
  const isOneRoster = headers.map(normalizeHeader).includes('sourcedid');
  const hasAccountRoles = isOneRoster || rows.some(hasStudentRole);
  return rows
    .filter((row) => !hasAccountRoles || !row[roleIndex] || hasStudentRole(row))
    .filter((row) => row[statusIndex]?.toLowerCase() !== 'tobedeleted');
}

/** Drops repeated headers, totals, Canvas's test account and Classroom's date and points rows. */
function filterSummaryRows(
  headers: string[],
  rows: string[][],
  mapping: ColumnMapping,
): string[][] {
  const { nameColumns, idColumnIndexes } = mapping;
  const headerName = readDisplayName(headers, nameColumns);
  const isCanvas = headers.some((header) => /^(sis|section$)/.test(normalizeHeader(header)));
  const hasEmailIds = rows.some((row) => isEmailAddress(row[idColumnIndexes[0] ?? -1] ?? ''));

  return rows.filter((row, rowIndex) => {
    const name = readDisplayName(row, nameColumns);
    if (name === headerName || (isCanvas && name === 'Test Student')) return false;
    if (SUMMARY_LABEL_PATTERN.test(name)) return false;
    // Classroom translates the labels, so recognize its rows by shape: one name cell and no email.
    const hasOneNameCell =
      nameColumns.kind === 'split' &&
      !(row[nameColumns.givenColumnIndex] && row[nameColumns.familyColumnIndex]);
    const hasId = idColumnIndexes.some((index) => row[index]);
    return !(hasEmailIds && rowIndex < CLASSROOM_SUMMARY_ROW_COUNT && hasOneNameCell && !hasId);
  });
}

/** Maps the columns by their headers. Returns `null` if no row has a known name header. */
export function mapHeadedTable(allRows: string[][]): MappedTable | null {
  const headerRow = findHeaderRow(allRows);
  if (!headerRow) return null;

  const { rowIndex, nameColumns } = headerRow;
  const [headers = [], ...bodyRows] = padRows(allRows.slice(rowIndex));
  const mapping = { nameColumns, idColumnIndexes: findIdColumnIndexes(headers, bodyRows) };
  const rows = filterSummaryRows(headers, filterStudentAccounts(headers, bodyRows), mapping);

  const unnamedRowCount = rows.filter(
    (row) =>
      mapping.idColumnIndexes.some((index) => row[index]) && !readDisplayName(row, nameColumns),
  ).length;
  const warnings =
    unnamedRowCount > 0
      ? [`Rows left out because they have an ID but no name: ${unnamedRowCount}.`]
      : [];
  return { table: { headers, rows }, mapping, warnings };
}
