import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import { UserFacingError } from '@/domain/UserFacingError';
import { buildSheetXml, buildWorkbook } from '@test/fixtures/rosters/buildWorkbook';
import expectedByFileName from '@test/fixtures/rosters/expected.json';

import { parseRosterFile } from './parseRosterFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures/rosters');
const MEGABYTE = 1024 * 1024;

const readFixture = (fileName) => readFileSync(path.join(FIXTURE_DIRECTORY, fileName));
const encodeCsv = (rows, options = {}) => Buffer.from(Papa.unparse(rows, options));
const encodeXlsx = (rows) => buildWorkbook(buildSheetXml(rows));

function readFixtureText(fileName) {
  return readFixture(fileName)
    .toString(fileName === 'german-excel.csv' ? 'latin1' : 'utf8')
    .replace('\ufeff', '');
}

async function parseStudents(bytes) {
  const { students } = await parseRosterFile(bytes);
  return students.map(({ displayName, externalId }) => ({ displayName, externalId }));
}

describe.each(Object.entries(expectedByFileName))('%s', (fileName, expected) => {
  const text = readFixtureText(fileName);
  const lines = text.split(/\r?\n/);
  const isTable = fileName.endsWith('.csv');
  const delimiter = text.includes(';') ? ';' : ',';
  const rows = isTable
    ? Papa.parse(lines.join('\n'), { delimiter }).data
    : lines.map((line) => [line]);
  const headerIndex = rows.findIndex((row) => row.some((cell) => /name$|^Student$/i.test(cell)));

  const variants = {
    'as saved': () => readFixture(fileName),
    'with CRLF line ends': () => Buffer.from(lines.join('\r\n')),
    'with CR line ends': () => Buffer.from(lines.join('\r')),
    'with empty rows': () => Buffer.from(`\n${lines.join('\n\n')}`),
    'with a title row': () => Buffer.from(`Biology 10B, autumn term\n${text}`),
    'as UTF-16': () => Buffer.from(`\ufeff${text}`, 'utf16le'),
    'as xlsx': () => encodeXlsx(rows),
  };
  const tableVariants = {
    'with commas': () => encodeCsv(rows),
    'with semicolons': () => encodeCsv(rows, { delimiter: ';' }),
    'with tabs': () => encodeCsv(rows, { delimiter: '\t' }),
    'with pipes': () => encodeCsv(rows, { delimiter: '|' }),
    'with every cell quoted': () => encodeCsv(rows, { quotes: true }),
    'with reversed columns': () => encodeCsv(rows.map((row) => row.toReversed())),
    'with upper-case headers': () =>
      encodeCsv(
        rows.with(
          headerIndex,
          rows[headerIndex].map((cell) => cell.toUpperCase()),
        ),
      ),
  };

  test.each(Object.entries({ ...variants, ...(isTable ? tableVariants : {}) }))(
    'gives the expected students %s',
    async (_, encodeVariant) => {
      expect(await parseStudents(encodeVariant())).toEqual(expected);
    },
  );
});

test.each(['utf8', 'latin1'])(
  'decodes %s whose first accent comes late in the file',
  async (encoding) => {
    const text = `Name,Notes\n${`Sam Lee,${'some notes '.repeat(10)}\n`.repeat(900)}Jörg Müller,`;

    expect((await parseStudents(Buffer.from(text, encoding))).at(-1).displayName).toBe(
      'Jörg Müller',
    );
  },
);

describe('xlsx', () => {
  test('keeps the leading zeros that a number format displays', async () => {
    const bytes = encodeXlsx([
      ['Name', 'Student ID'],
      ['Amara Okafor', 417],
    ]);

    expect(await parseStudents(bytes)).toEqual([
      { displayName: 'Amara Okafor', externalId: '00417' },
    ]);
  });

  test('reads the first sheet with a name header and names it', async () => {
    const bytes = buildWorkbook(buildSheetXml([['Notes']]), buildSheetXml([['Name'], ['Sam Lee']]));

    expect(await parseRosterFile(bytes)).toMatchObject({
      students: [{ displayName: 'Sam Lee' }],
      warnings: ['Only the sheet “Sheet2” was read.'],
    });
  });

  test('reads a sheet over 512 KB without starting a worker', async () => {
    const workerSpy = jest.spyOn(jest.requireActual('node:worker_threads'), 'Worker');
    const rows = Array.from({ length: 1000 }, () => ['Sam Lee', 'x'.repeat(600)]);

    await parseRosterFile(encodeXlsx([['Name', 'Notes'], ...rows]));

    expect(workerSpy).not.toHaveBeenCalled();
  });
});

test.each([
  ['an empty file', () => new Uint8Array(), /empty/],
  ['an empty workbook', () => encodeXlsx([]), /empty/],
  ['a PDF', () => Buffer.from('%PDF-1.7\n1 0 obj'), /PDF/],
  ['a PNG', () => Buffer.from('89504e470d0a1a0a0000', 'hex'), /image/],
  ['a JPEG', () => Buffer.from('ffd8ffe000104a464946', 'hex'), /image/],
  ['an xls file', () => Buffer.from('d0cf11e0a1b11ae10000', 'hex'), /\.xls/],
  ['a docx file', () => zipSync({ 'word/document.xml': strToU8('<document/>') }), /Word/],
  ['other binary data', () => Buffer.from('7f454c460201014142434445', 'hex'), /isn’t a roster/],
  ['a truncated workbook', () => encodeXlsx([['Sam Lee']]).slice(0, 200), /damaged/],
  ['a file over 5 MB', () => new Uint8Array(5 * MEGABYTE + 1), /5 MB/],
  ['a workbook over 50 MB unzipped', () => buildWorkbook(' '.repeat(50 * MEGABYTE)), /50 MB/],
  [
    'a sheet with a distant cell',
    () => buildWorkbook(buildSheetXml([['Sam']]).replace('A1', 'XFD9000')),
    /2 million cells/,
  ],
])('rejects %s and names the cause', async (_, createBytes, expectedMessage) => {
  const error = await parseRosterFile(createBytes()).catch((reason) => reason);

  expect(error).toBeInstanceOf(UserFacingError);
  expect(error.message).toMatch(expectedMessage);
});
