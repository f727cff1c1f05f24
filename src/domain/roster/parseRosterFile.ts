import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

import { UserFacingError } from '@/domain/UserFacingError';

import { quoteExcerpt } from './cells';
import { isNameHeader } from './headerRoles';
import { findHeaderRow } from './mapHeadedTable';
import { parseRosterRows } from './parseRosterRows';
import { parseRosterText } from './parseRosterText';
import { readWorkbook } from './readWorkbook';
import { assertRosterSize } from './rosterLimits';
import type { ParsedRoster } from './rosterTypes';

const ENCODING_SAMPLE_LENGTH = 32 * 1024;
const SIGNATURE_LENGTH = 12;
const ZIP_SIGNATURE = 'PK\x03\x04';

const UNSUPPORTED_FORMATS = [
  {
    signatures: ['%PDF'],
    message:
      'This is a PDF, which can’t be imported. Copy the names from it and paste them instead.',
  },
  {
    signatures: ['\x89PNG', '\xff\xd8\xff', 'GIF8', 'WEBP', 'ftyp'],
    message: 'This is an image, not a roster. Choose a CSV, text or Excel (.xlsx) file.',
  },
  {
    signatures: ['\xd0\xcf\x11\xe0'],
    message:
      'This is an old (.xls, .doc) or password-protected Office file. Save it as .xlsx or CSV, without a password.',
  },
];

async function parseWorkbook(bytes: Uint8Array): Promise<ParsedRoster> {
  const sheets = await readWorkbook(bytes);
  const sheet =
    sheets.find(({ rows }) => findHeaderRow(rows) ?? rows[0]?.some(isNameHeader)) ?? sheets[0];
  if (!sheet) throw new UserFacingError('This spreadsheet is empty.');
  const roster = parseRosterRows(sheet.rows, 'givenFirst');
  if (sheets.length > 1)
    roster.warnings.push(`Only the sheet ${quoteExcerpt(sheet.name)} was read.`);
  return roster;
}

/** Returns the bytes around the first that is not ASCII. Detection on 5 MB would take a minute. */
function getEncodingSample(bytes: Uint8Array): Uint8Array {
  const startIndex = Math.max(
    0,
    bytes.findIndex((byte) => byte > 0x7f) - ENCODING_SAMPLE_LENGTH / 2,
  );
  return bytes.subarray(startIndex, startIndex + ENCODING_SAMPLE_LENGTH);
}

function decodeText(bytes: Uint8Array): string {
  try {
    return legacyHookDecode(bytes, detect(getEncodingSample(bytes)) ?? undefined);
  } catch (error) {
    throw new UserFacingError('This file’s text encoding can’t be read. Save it as “CSV UTF-8”.', {
      cause: error,
    });
  }
}

/**
 * Parses a CSV, TSV, text or xlsx file, recognized by its content.
 * Rejects with a UserFacingError if the file is empty, is not a roster or exceeds a limit.
 */
export async function parseRosterFile(bytes: Uint8Array): Promise<ParsedRoster> {
  assertRosterSize(bytes.length);
  if (bytes.length === 0) throw new UserFacingError('This file is empty.');

  const leadingBytes = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  if (leadingBytes.startsWith(ZIP_SIGNATURE)) return parseWorkbook(bytes);
  const unsupportedFormat = UNSUPPORTED_FORMATS.find(({ signatures }) =>
    signatures.some((signature) => leadingBytes.includes(signature)),
  );
  if (unsupportedFormat) throw new UserFacingError(unsupportedFormat.message);
  return parseRosterText(decodeText(bytes));
}
