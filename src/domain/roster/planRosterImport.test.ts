import fc from 'fast-check';

import { buildStudent } from '@test/recordBuilders';

import { planRosterImport } from './planRosterImport';

function buildRow(displayName, externalId = null, externalIdType = externalId && 'studentNumber') {
  return { displayName, externalId, externalIdType };
}

test.each([
  ['the same id and another name', buildRow('Samuel Li', '007'), buildRow('Sam Lee', '007')],
  ['an id without its leading zeros', buildRow('Sam Lee', '7'), buildRow('Sam Lee', '007')],
  ['another spelling of the name', buildRow('JOSE NUNEZ'), buildRow('José Núñez')],
  ['the same name and a first id', buildRow('Sam Lee', '007'), buildRow('Sam Lee')],
  [
    'the same name and another id type',
    buildRow('Sam Lee', 's@example.org', 'email'),
    buildRow('Sam Lee', '007'),
  ],
  [
    'the name of an archived student',
    buildRow('Sam Lee'),
    { ...buildRow('Sam Lee'), archived: true },
  ],
])('a row with %s is already in the class', (_, row, studentFields) => {
  const student = buildStudent(studentFields);

  expect(planRosterImport([row], [student]).existingRows).toMatchObject([{ rowIndex: 0, student }]);
});

test.each([
  ['the same name and another id', buildRow('Sam Lee', '008'), buildRow('Sam Lee', '007')],
  [
    'the same system id and an unrelated name',
    buildRow('Ben Carter', '1', 'systemId'),
    buildRow('Sam Lee', '1', 'systemId'),
  ],
])('a row with %s is new', (_, row, studentFields) => {
  expect(planRosterImport([row], [buildStudent(studentFields)]).newRows).toHaveLength(1);
});

test('a second row with an existing name is new and needs a label', () => {
  const rows = [buildRow('Sam Lee'), buildRow('Sam Lee'), buildRow('Ben Carter')];

  expect(planRosterImport(rows, [buildStudent(buildRow('Sam Lee'))]).newRows).toMatchObject([
    { rowIndex: 1, needsLabel: true },
    { rowIndex: 2, needsLabel: false },
  ]);
});

test('a row that repeats an id and a name is not added twice', () => {
  const row = buildRow('Sam Lee', '007');

  expect(planRosterImport([row, row], [])).toMatchObject({
    newRows: [{ rowIndex: 0 }],
    repeatedRows: [{ rowIndex: 1 }],
  });
});

test('refuses rows that take the class over 1,000 students', () => {
  const students = Array.from({ length: 1000 }, () => buildStudent());

  expect(() => planRosterImport([buildRow('Sam Lee')], students)).toThrow(/1,000 students/);
});

test('importing the same rows again adds nobody', () => {
  const rowLists = fc.array(
    fc
      .tuple(
        fc.constantFrom('Sam Lee', 'sam lee', 'Ben Carter', 'Ben Lee'),
        fc.constantFrom(null, '1', '2', '3'),
      )
      .map(([name, id]) => buildRow(name, id)),
  );
  const importRows = (rows, students) => [
    ...students,
    ...planRosterImport(rows, students).newRows.map((row) => buildStudent(row)),
  ];
  fc.assert(
    fc.property(rowLists, rowLists, (earlierRows, rows) => {
      const students = importRows(rows, importRows(earlierRows, []));

      expect(planRosterImport(rows, students).newRows).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});
