import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { UserFacingError } from '@/domain/UserFacingError';

import { cleanRows } from './cells';
import { assertTableSize, MAX_UNZIPPED_BYTES } from './rosterLimits';

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;

/** Checks the declared sizes before anything is inflated. fflate allocates no more than those. */
function unzipWorkbook(bytes: Uint8Array): Unzipped {
  let unzippedByteCount = 0;
  unzipSync(bytes, {
    filter: ({ originalSize, size }) => {
      unzippedByteCount += Math.max(originalSize, size);
      return false;
    },
  });
  if (unzippedByteCount > MAX_UNZIPPED_BYTES) {
    throw new UserFacingError('This spreadsheet is too large. The limit is 50 MB when unzipped.');
  }
  const files = unzipSync(bytes, { filter: ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name) });
  if (!files['xl/workbook.xml']) {
    throw new UserFacingError(
      'This is a Word, Numbers, OpenDocument or zip file, not an Excel workbook. Save the roster as .xlsx or CSV, or paste the names.',
    );
  }
  return files;
}

/** The reader fills the whole rectangle up to the last value, so one distant cell is costly. */
function assertSheetSize(sheetXml: string): void {
  let rowCount = 0;
  let columnCount = 0;
  const filledCellPattern = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
  for (const [, letters = '', rowNumber] of sheetXml.matchAll(filledCellPattern)) {
    const columnNumber = [...letters].reduce(
      (total, letter) => total * 26 + parseInt(letter, 36) - 9,
      0,
    );
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, columnNumber);
    assertTableSize(rowCount, columnCount);
  }
}

function getAttribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** Returns, by style index, the digit count of a number format such as `00000`; otherwise 0. */
function readPaddedDigitCounts(stylesXml: string): number[] {
  const digitCountsByFormatId = new Map(
    (stylesXml.match(/<numFmt\s[^<>]*formatCode="0{2,30}"[^<>]*>/g) ?? []).map((tag) => [
      getAttribute(tag, 'numFmtId'),
      getAttribute(tag, 'formatCode').length,
    ]),
  );
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  return (cellStylesXml.match(/<xf\b[^<>]*>/g) ?? []).map(
    (tag) => digitCountsByFormatId.get(getAttribute(tag, 'numFmtId')) ?? 0,
  );
}

/** Writes out the leading zeros that a number format displays, since the reader ignores formats. */
function padFormattedNumbers(sheetXml: string, digitCounts: number[]): string {
  if (!digitCounts.some(Boolean)) return sheetXml;
  return sheetXml.replace(
    /(<c\s[^<>]*>)<v>(\d+)(?:\.0)?<\/v>/g,
    (cellXml, tag: string, digits: string) => {
      const isNumber = ['', 'n'].includes(getAttribute(tag, 't'));
      const digitCount = digitCounts[Number(getAttribute(tag, 's'))] ?? 0;
      return isNumber ? `${tag}<v>${digits.padStart(digitCount, '0')}</v>` : cellXml;
    },
  );
}

/**
 * Returns the workbook as an uncompressed archive. The reader inflates an entry of 512 KB or more
 * in a Worker, which Hermes lacks, but reads an uncompressed entry directly.
 */
function repackWorkbook(bytes: Uint8Array): ArrayBuffer {
  const files = unzipWorkbook(bytes);
  const digitCounts = readPaddedDigitCounts(strFromU8(files['xl/styles.xml'] ?? new Uint8Array()));
  for (const [path, content] of Object.entries(files)) {
    if (!WORKSHEET_PATH_PATTERN.test(path)) continue;
    const sheetXml = strFromU8(content);
    assertSheetSize(sheetXml);
    files[path] = strToU8(padFormattedNumbers(sheetXml, digitCounts));
  }
  return zipSync(files, { level: 0 }).buffer;
}

function formatCell(value: unknown): string {
  return value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
}

/** Returns the cleaned rows of each sheet that is not empty, in workbook order. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ name: string; rows: string[][] }[]> {
  try {
    // Numbers stay text, so that a long id keeps all its digits.
    const sheets = await readXlsxFile(repackWorkbook(bytes), {
      parseNumber: (text) => text.replace(/\.0$/, ''),
    });
    return sheets
      .map(({ sheet, data }) => ({
        name: sheet,
        rows: cleanRows(data.map((row) => row.map(formatCell))),
      }))
      .filter(({ rows }) => rows.length > 0);
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    throw new UserFacingError(
      'This spreadsheet is damaged and can’t be read. Export it again, or save it as CSV.',
      { cause: error },
    );
  }
}
