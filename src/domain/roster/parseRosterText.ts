import Papa from 'papaparse';

import { UserFacingError } from '@/domain/UserFacingError';

import { cleanCell, cleanRows, isTrueForMajority, quoteExcerpt } from './cells';
import { getHeaderRole } from './headerRoles';
import { findHeaderRow, HEADER_SEARCH_ROW_COUNT } from './mapHeadedTable';
import { removeListMarker } from './mapNameList';
import { parseRosterRows } from './parseRosterRows';
import { assertLineLength, assertRosterSize, assertTableSize } from './rosterLimits';
import type { ParsedRoster } from './rosterTypes';

/** In order of preference. The comma is last because names contain commas. */
const DELIMITERS = ['\t', ';', '|', ','];

const MARKUP_PATTERN = /^\s*(<[?!]|<(html|table|svg)\b|\{\s*["\\]|\[\s*["{]|BEGIN:V)/i;
const CONTROL_CHARACTER_PATTERN = /[^\P{Cc}\t\n\v\f\r\u001a\u0080-\u009f]/u;

/** Returns the lines with content, without Excel's `sep=;` hint and Markdown's fences and rules. */
function splitLines(text: string): string[] {
  return text
    .replace(/^\ufeff?"?sep=.*/i, '')
    .split(/[\n\v\f\r\u001a\u2028\u2029]+/)
    .filter((line) => /[^\s,;|:-]/.test(line) && !line.startsWith('```'));
}

function parseDelimitedLines(lines: string[], delimiter: string): Papa.ParseResult<string[]> {
  // Papa Parse reads a quote as text unless it directly follows the delimiter.
  const text = lines.join('\n').replaceAll(`${delimiter} "`, `${delimiter}"`);
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

/** Returns the delimiter that splits a header row into the most known headers. */
function findHeaderDelimiter(lines: string[]): string | undefined {
  const leadingLines = lines.slice(0, HEADER_SEARCH_ROW_COUNT);
  const knownHeaderCounts = DELIMITERS.map((delimiter) => {
    const rows = cleanRows(parseDelimitedLines(leadingLines, delimiter).data);
    return findHeaderRow(rows)?.knownHeaderCount ?? 0;
  });
  const bestCount = Math.max(...knownHeaderCounts);
  return bestCount === 0 ? undefined : DELIMITERS[knownHeaderCounts.indexOf(bestCount)];
}

/** Distinguishes comma-separated cells from lines of "Family, Given". */
function isCommaTable(lines: string[]): boolean {
  const dataLines = lines.filter((line) => line.includes(',') && /[\d@]|","/.test(line));
  const firstCells = lines[0]?.split(',') ?? [];
  return (
    dataLines.length * 2 >= lines.length ||
    firstCells.some((cell) => getHeaderRole(cell) === 'unrelated')
  );
}

/** Returns the delimiter that is on most lines. */
function findHeaderlessDelimiter(lines: string[]): string | undefined {
  return DELIMITERS.find(
    (delimiter) =>
      isTrueForMajority(lines, (line) => line.trim().includes(delimiter)) &&
      (delimiter !== ',' || isCommaTable(lines)),
  );
}

/** Puts a tab between the name and the id in "00417 Sam Lee" and "Sam Lee <sam@example.org>". */
function separateInlineId(line: string): string {
  return line
    .replace(/^(\d{3,}) +(?=\p{L})/u, '$1\t')
    .replace(/ <([^\s<>@]+@[^\s<>@]+)>[,; ]*$/, '\t$1');
}

/** Rejects an unquoted comma inside a cell, which would shift the later cells of its row. */
function assertRowsFitHeader(rows: string[][]): void {
  const headerRow = findHeaderRow(rows);
  if (!headerRow) return;
  const [headers = [], ...bodyRows] = rows.slice(headerRow.rowIndex);
  const longRow = bodyRows.find((row) => row.slice(headers.length).some(Boolean));
  if (longRow) {
    throw new UserFacingError(
      `The row ${quoteExcerpt(longRow.join(','))} has more cells than the header. Put quotation marks around any cell that contains a comma.`,
    );
  }
}

function readDelimitedRows(lines: string[], delimiter: string): string[][] {
  const { data, errors } = parseDelimitedLines(lines, delimiter);
  const [error] = errors;
  if (error) {
    const excerpt = quoteExcerpt(cleanCell(data[error.row ?? 0]?.join(' ') ?? ''));
    throw new UserFacingError(
      `The row ${excerpt} has a misplaced quotation mark. Remove it and try again.`,
    );
  }
  assertTableSize(data.length, Math.max(...data.map((row) => row.length)));
  const rows = cleanRows(data);
  if (delimiter === ',') assertRowsFitHeader(rows);
  return rows;
}

/** Removes the quotes that a spreadsheet writes around a lone cell with a comma. */
function unquoteLine(line: string): string {
  return line.replace(/^"(.*)"[\s,;]*$/, (_, content: string) => content.replaceAll('""', '"'));
}

/**
 * Parses typed names, pasted cells or the text of a file.
 * @throws UserFacingError if `text` is empty, is not a roster or exceeds a limit.
 */
export function parseRosterText(text: string): ParsedRoster {
  assertRosterSize(text.length);
  if (MARKUP_PATTERN.test(text) || CONTROL_CHARACTER_PATTERN.test(text)) {
    throw new UserFacingError(
      'This isn’t a roster: it holds no list of names or table. Use a CSV, text or Excel (.xlsx) file.',
    );
  }
  const lines = splitLines(text);
  if (lines.length === 0)
    throw new UserFacingError('This roster is empty. Add one name on each line.');
  assertTableSize(lines.length, 1);
  lines.forEach(assertLineLength);

  const headerDelimiter = findHeaderDelimiter(lines);
  const contentLines = headerDelimiter ? lines : lines.map(removeListMarker).map(separateInlineId);
  const delimiter = headerDelimiter ?? findHeaderlessDelimiter(contentLines);
  const rows = delimiter
    ? readDelimitedRows(contentLines, delimiter)
    : cleanRows(lines.map((line) => [unquoteLine(line)]));
  // Tabs separate the words of a name in reading order; punctuation follows the family name.
  return parseRosterRows(rows, delimiter === '\t' ? 'givenFirst' : 'familyFirst');
}
