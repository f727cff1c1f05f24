import Papa from 'papaparse';

import { type DecimalSeparator, formatNumber } from '@/domain/format/numbers';

/** `null` is an empty cell. */
export type CsvCell = string | number | null;

/** Excel reads a file without it in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Matches text that a spreadsheet would evaluate. The lookahead exempts a negative number and a
 * lone hyphen, which are not formulas. East Asian spreadsheets also evaluate full-width signs.
 */
const FORMULA_PATTERN = /^(?!-(\d+([.,]\d+)?)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/**
 * Serializes `rows` with a byte order mark and CRLF, and prefixes formulas with an apostrophe.
 * The delimiter is a semicolon when `decimalSeparator` is a comma, and a comma otherwise.
 */
export function serializeCsv(
  rows: readonly (readonly CsvCell[])[],
  decimalSeparator: DecimalSeparator,
): string {
  const formattedRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? formatNumber(cell, decimalSeparator) : cell)),
  );
  const csvText = Papa.unparse(formattedRows, {
    delimiter: decimalSeparator === ',' ? ';' : ',',
    newline: '\r\n',
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + csvText;
}

/**
 * Serializes `cells` for pasting into a spreadsheet column: exactly one line each, with an
 * apostrophe before a formula, and before a quote, which would join the lines that follow.
 */
export function serializeColumn(
  cells: readonly CsvCell[],
  decimalSeparator: DecimalSeparator,
): string {
  const lines = cells.map((cell) => {
    if (typeof cell === 'number') return formatNumber(cell, decimalSeparator);
    const text = (cell ?? '').replace(/\s+/g, ' ').trim();
    return FORMULA_PATTERN.test(text) || text.startsWith('"') ? `'${text}` : text;
  });
  return lines.join('\n');
}
