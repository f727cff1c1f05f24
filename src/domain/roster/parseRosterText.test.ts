import fc from 'fast-check';
import Papa from 'papaparse';

import { studentSchema } from '@/domain/entities/student';
import { UserFacingError } from '@/domain/UserFacingError';

import { deriveStudents } from './deriveStudents';
import { parseRosterText } from './parseRosterText';

const parseNames = (text) => parseRosterText(text).students.map(({ displayName }) => displayName);
const parseRecords = (text) =>
  parseRosterText(text).students.map((student) => Object.values(student));

describe('typed names', () => {
  test.each([
    [
      'bullets',
      '• Amara Okafor\n- Sam Lee\n*\tBen Carter',
      ['Amara Okafor', 'Sam Lee', 'Ben Carter'],
    ],
    ['numbers and tabs', '1.\tAmara Okafor\n2.\tSam Lee', ['Amara Okafor', 'Sam Lee']],
    ['both name orders', 'Amara Okafor\nLee, Sam', ['Amara Okafor', 'Sam Lee']],
    ['a suffix', 'Martin Luther King, Jr.', ['Martin Luther King, Jr.']],
    ['a suffix after "Family, Given"', 'King, Martin Luther, Jr.', ['Martin Luther King, Jr.']],
    ['a suffix after the family name', 'King, Jr., Martin', ['Martin King, Jr.']],
    [
      'compound names',
      'García López, María José\nLee, Sam',
      ['María José García López', 'Sam Lee'],
    ],
    [
      'commas on one line',
      'Amara Okafor, Sam Lee, and Ben Carter',
      ['Amara Okafor', 'Sam Lee', 'Ben Carter'],
    ],
    ['given names on one line', 'Amara, Sam, Ben', ['Amara', 'Sam', 'Ben']],
    ['semicolons on one line', 'Okafor, Amara; Lee, Sam', ['Amara Okafor', 'Sam Lee']],
    ['trailing commas', 'Amara Okafor,\nSam Lee,', ['Amara Okafor', 'Sam Lee']],
    ['a header', 'Name\nOkafor, Amara', ['Amara Okafor']],
    ['a header and numbers', 'Students:\n1. Amara Okafor\n2. Sam Lee', ['Amara Okafor', 'Sam Lee']],
    ['a quoted nickname', '"Bud" Smith\nSam Lee', ['"Bud" Smith', 'Sam Lee']],
    ['numbered placeholders', 'Student 1\nStudent 2', ['Student 1', 'Student 2']],
    ['a name that is a header word', 'Amara\nSam\nNaam\nBen', ['Amara', 'Sam', 'Naam', 'Ben']],
    [
      'a tab in one name',
      'Amara\tOkafor\nSam\tLee\nBen Carter',
      ['Amara Okafor', 'Sam Lee', 'Ben Carter'],
    ],
  ])('reads a list with %s', (_, text, expected) => {
    expect(parseNames(text)).toEqual(expected);
  });

  test('reports a heading that it leaves out', () => {
    expect(parseRosterText('Period 3\nSam Lee').warnings).toEqual([
      'Left out the heading “Period 3”.',
    ]);
  });
});

describe('cells without a header', () => {
  test.each(['', 'Period 3\n'])('keeps leading students who have no id, after %j', (title) => {
    const { students } = parseRosterText(
      `${title}Amara Okafor\nSam Lee\t1001\nAda King\t1002\nJo Fox\t1003`,
    );

    expect(students.map((student) => student.externalId)).toEqual([null, '1001', '1002', '1003']);
  });

  test.each([
    ['a title over two name columns', 'Students:\nAmara\tOkafor\nSam\tLee', null],
    [
      'a Markdown table',
      '```\n| Name | UPN |\n|---|---|\n| Amara Okafor | 007 |\n| Sam Lee | 008 |\n```',
      '007',
    ],
    ['two name columns', 'Amara\tOkafor\nSam\tLee', null],
    ['an id and a name', '00417\tAmara Okafor\n00982\tSam Lee', '00417'],
    ['an id and "Family, Given"', '00417,"Okafor, Amara"\n00982,"Lee, Sam"', '00417'],
    ['an id, a space and a name', '00417 Amara Okafor\n00982 Sam Lee', '00417'],
    ['row numbers and scores', '1\tAmara Okafor\t18\n2\tSam Lee\t100', null],
    [
      'an email address',
      'Amara Okafor, amara@example.org\nSam Lee, sam@example.org',
      'amara@example.org',
    ],
    [
      'a mail recipient list',
      'Amara Okafor <amara@example.org>\nSam Lee <sam@example.org>',
      'amara@example.org',
    ],
    ['a birth date', 'Okafor;Amara;03.04.2012\nLee;Sam;12.11.2011', null],
    ['a gender column', 'Amara Okafor\tFemale\nSam Lee\tMale', null],
  ])('reads %s', (_, text, expectedId) => {
    expect(parseRosterText(text).students).toMatchObject([
      { displayName: 'Amara Okafor', externalId: expectedId },
      { displayName: 'Sam Lee' },
    ]);
  });

  test('warns that the order of two name columns is assumed', () => {
    expect(parseRosterText('Amara\tOkafor').warnings).toEqual([
      expect.stringMatching(/right way round/),
    ]);
  });
});

describe('school systems', () => {
  test.each([
    [
      'WebUntis',
      'name\tlongName\tforeName\tid\texternKey\nMülJö\tMüller\tJörg\t7\t0042',
      ['Jörg Müller', '0042', 'studentNumber'],
    ],
    ['a German Name column', 'Name|Vorname\nMüller|Jörg', ['Jörg Müller', null, null]],
    [
      'a UK system',
      'UPN,Surname,Forename\nA123456789012,Lee,Sam',
      ['Sam Lee', 'A123456789012', 'studentNumber'],
    ],
    [
      'Canvas with two name columns',
      'LastName,FirstName,ID,SIS User ID\nPoints Possible,,,\nLee,Sam,11,\nStudent,Test,99,',
      ['Sam Lee', '11', 'systemId'],
    ],
    [
      'Classroom in German',
      'Nachname,Vorname,E-Mail-Adresse,Test\nDatum,,,1.2.\nPunkte,,,20\nLee,Sam,s@example.org,3',
      ['Sam Lee', 's@example.org', 'email'],
    ],
    [
      'Classroom in Spanish',
      'Apellidos,Nombre,Dirección de correo electrónico\nFecha,,\nPuntos,,\nLee,Sam,s@example.org',
      ['Sam Lee', 's@example.org', 'email'],
    ],
    [
      'Classroom in Japanese',
      '姓,名,メールアドレス\n日付,,\n点数,,\n山田,花子,h@example.org',
      ['花子 山田', 'h@example.org', 'email'],
    ],
    [
      'Classroom in an unlisted language',
      'Pavardė,Vardas,El. paštas,Testas\nData,,,1.2.\nTaškai,,,20\nLee,Sam,s@example.org,3',
      ['Sam Lee', 's@example.org', 'email'],
    ],
    [
      'a Dutch system',
      'Roepnaam;Tussenvoegsel;Achternaam\nSanne;de;Vries',
      ['Sanne de Vries', null, null],
    ],
    ["a parent's address", 'Name,Parent email\nSam Lee,p@example.org', ['Sam Lee', null, null]],
  ])('reads %s', (_, text, expected) => {
    expect(parseRecords(text)).toEqual([expected]);
  });

  test('uses the email address of a student who has no number', () => {
    expect(
      parseRecords('Name,ID number,Email\nAmara,007,a@example.org\nSam,,s@example.org'),
    ).toEqual([
      ['Amara', '007', 'studentNumber'],
      ['Sam', 's@example.org', 'email'],
    ]);
  });

  test('leaves out an id in scientific notation and reports it', () => {
    expect(parseRosterText('Name,ID\nSam Lee,1.23E+11')).toMatchObject({
      students: [{ externalId: null }],
      warnings: [expect.stringMatching(/shortened/)],
    });
  });

  test.each(['n/a', '-', 'NULL'])('reads the placeholder %s as no id', (placeholder) => {
    expect(parseRecords(`Name,ID\nSam Lee,${placeholder}`)).toEqual([['Sam Lee', null, null]]);
  });

  test('reports a row that has an id but no name', () => {
    expect(parseRosterText('Name,ID\nSam Lee,1\n,2').warnings).toEqual([
      expect.stringMatching(/no name: 1/),
    ]);
  });
});

test('derives the students again from a changed mapping', () => {
  const { table } = parseRosterText('Okafor\tAmara\t7');
  const nameColumns = { kind: 'split', givenColumnIndex: 1, familyColumnIndex: 0 };

  expect(deriveStudents(table, { nameColumns, idColumnIndexes: [2] })).toEqual([
    { displayName: 'Amara Okafor', externalId: '7', externalIdType: 'studentNumber' },
  ]);
});

test('accepts 1,000 students with names of 200 characters', () => {
  expect(parseNames(`${'A'.repeat(200)}\n`.repeat(1000))).toHaveLength(1000);
});

test.each([
  ['blank text', ' \n\t\n', /empty/],
  ['a header alone', 'First name,Last name', /No students/],
  ['numbers', '12\n15', /isn’t a name/],
  ['prose', 'Dear parents,\nThe trip leaves at nine on Monday.', /isn’t a name/],
  ['prose with commas', 'Well, we met, talked, and then went home.', /isn’t a name/],
  ['an unrelated table', 'Month,Rainfall\nMay,40\nJune,35', /no name column/],
  ['a price list', 'Name,Price\nApple,1.20', /no name column/],
  ['JSON', '{"name": "Sam Lee"}', /isn’t a roster/],
  ['one name or two', 'Amara Okafor, Sam Lee', /one student or several/],
  ['an unclosed quote', 'Name,ID\n"Sam Lee,1\nBen Carter,2', /quotation mark/],
  ['an unquoted comma', 'Name,ID\nLee, Sam,1', /more cells than the header/],
  ['a table of words', 'Country,Capital\nFrance,Paris', /no name column/],
  ['a line over 100,000 characters', 'A'.repeat(100_001), /100,000 characters/],
  ['1,001 students', 'Sam Lee\n'.repeat(1001), /1,000 students/],
  ['a name of 201 characters', 'A'.repeat(201), /200 characters/],
])('rejects %s and names the cause', (_, text, expectedMessage) => {
  expect(() => parseRosterText(text)).toThrow(expectedMessage);
});

describe('properties', () => {
  const namePart = fc.stringMatching(/^[A-ZÉØ][a-zéñß]{1,6}['-][A-Z][a-z]{1,6}$/);
  const records = fc.array(fc.tuple(namePart, namePart, fc.stringMatching(/^[0-9]{3,8}$/)), {
    minLength: 1,
  });

  test('the separator and the column order never change the students', () => {
    const columnOrders = fc.shuffledSubarray([0, 1, 2], { minLength: 3 });
    fc.assert(
      fc.property(
        records,
        fc.constantFrom(',', ';', '\t', '|'),
        columnOrders,
        (rows, delimiter, columnOrder) => {
          const table = [['First name', 'Surname', 'UPN'], ...rows].map((row) =>
            columnOrder.map((index) => row[index]),
          );

          expect(parseRecords(Papa.unparse(table, { delimiter }))).toEqual(
            rows.map(([given, family, id]) => [`${given} ${family}`, id, 'studentNumber']),
          );
        },
      ),
    );
  });

  test('any text gives storable students or a UserFacingError', () => {
    const storedFields = studentSchema.pick({
      displayName: true,
      externalId: true,
      externalIdType: true,
    });
    const unit = fc.constantFrom(
      ...',;|\t\n" -1@é王',
      'Name',
      'Vorname',
      'ID',
      'Sam',
      'Jr.',
      '00417',
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 30 }), (text) => {
        try {
          return parseRosterText(text).students.every(
            (student) => storedFields.safeParse(student).success,
          );
        } catch (error) {
          return error instanceof UserFacingError;
        }
      }),
      { numRuns: 3000 },
    );
  });
});
