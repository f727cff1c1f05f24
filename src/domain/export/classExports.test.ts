import Papa from 'papaparse';

import { gradeMixedClass } from '@test/outputFixtures';
import {
  buildAssignment,
  buildCategory,
  buildMark,
  buildReportComment,
  buildStudent,
} from '@test/recordBuilders';

import { buildClassCsv } from './buildClassCsv';
import { buildClipboardColumn } from './buildClipboardColumn';
import { buildCommentsCsv } from './buildCommentsCsv';
import { buildCanvasCsv } from './canvasExport';
import { listExportWarnings } from './listExportWarnings';
import { listMarkedAssignments } from './markedAssignments';
import { buildMoodleCsv } from './moodleExport';

function splitLines(csv) {
  return csv.slice(1).split('\r\n');
}

/** Gives the students of the mixed class the `[externalIdType, externalId]` pairs, in order. */
function gradeClassWithIds(...ids) {
  const students = gradeMixedClass().records.students.map((student, index) => {
    const [externalIdType = null, externalId = null] = ids[index] ?? [];
    return { ...student, externalIdType, externalId };
  });
  return gradeMixedClass({ students });
}

function listWarningTitles(system, grades) {
  return listExportWarnings(system, grades, grades.records.assignments).map(({ title }) => title);
}

describe('class CSV', () => {
  test('has a column per assignment and category, then the overall result', () => {
    expect(splitLines(buildClassCsv(gradeMixedClass(), '.'))).toEqual([
      'student,Photosynthesis quiz (%),General (category %),overall (%),mark,standing',
      'Amara,72.5,72.5,72.5,C,1',
      'Ben,56,56,56,F,2',
      'Chloé,0,0,0,F,3',
      'Daniel,excused,,,,',
      'Elif,incomplete,,,,',
      'Finn,,,,,',
    ]);
  });

  test('follows a decimal comma', () => {
    expect(splitLines(buildClassCsv(gradeMixedClass(), ','))[1]).toBe('Amara;72,5;72,5;72,5;C;1');
  });
});

describe('Canvas', () => {
  test('writes points after penalties, EX, and each kind of id in its own column', () => {
    const grades = gradeClassWithIds(
      ['studentNumber', '007'],
      ['systemId', '41'],
      ['email', 'c@example.org'],
    );

    expect(splitLines(buildCanvasCsv(grades, grades.records.assignments))).toEqual([
      'Student,ID,SIS User ID,Section,Photosynthesis quiz',
      'Points Possible,,,,20',
      'Amara,,007,Set 2,14.5',
      'Ben,41,,Set 2,11.2',
      'Chloé,,,Set 2,0',
      'Daniel,,,Set 2,EX',
      'Elif,,,Set 2,',
      'Finn,,,Set 2,',
    ]);
  });

  test("omits a student's label, which Canvas does not know", () => {
    const grades = gradeMixedClass({ students: [buildStudent({ label: 'twin' })] });

    expect(splitLines(buildCanvasCsv(grades, []))[2]).toBe('Amara Okafor,,,Set 2');
  });

  describe('with namesakes who have no id', () => {
    const students = [buildStudent(), buildStudent({ id: 'student2', rosterIndex: 1, label: '2' })];

    test('tells their rows apart by label', () => {
      const lines = splitLines(buildCanvasCsv(gradeMixedClass({ students }), []));

      expect(lines.slice(2, 4)).toEqual(['Amara Okafor,,,Set 2', 'Amara Okafor (2),,,Set 2']);
    });

    test('warns about them', () => {
      const grades = gradeMixedClass({ students });

      expect(listWarningTitles('Canvas', grades)).toContain('Same name and no ID');
    });
  });

  test('counts the blanks and the students who are matched by name', () => {
    const grades = gradeClassWithIds(['studentNumber', '007'], ['email', 'b@example.org']);

    expect(listWarningTitles('Canvas', grades)).toEqual([
      '2 blank scores',
      '5 students without a Canvas ID',
    ]);
  });

  test.each([
    ['Unit 1 Final Score', true],
    ['current points', true],
    ['Override Grade 2', true],
    ['Final exam', false],
  ])('warns that the title %p is ignored: %p', (title, isIgnored) => {
    const grades = gradeMixedClass({ assignments: [buildAssignment({ title })] });

    expect(listWarningTitles('Canvas', grades).includes(`Canvas will ignore “${title}”`)).toBe(
      isIgnored,
    );
  });

  test('warns about two assignments with one title', () => {
    const assignments = [buildAssignment(), buildAssignment({ id: 'assignment2' })];

    expect(listWarningTitles('Canvas', gradeMixedClass({ assignments }))).toContain(
      '2 assignments are called “Photosynthesis quiz”',
    );
  });
});

describe('Moodle', () => {
  test('writes only numbers and hyphens, for the students with an id', () => {
    const grades = gradeClassWithIds(
      ...['01', '02', '03', '04', '05'].map((id) => ['studentNumber', id]),
    );

    expect(splitLines(buildMoodleCsv(grades, grades.records.assignments))).toEqual([
      'ID number,Photosynthesis quiz',
      '01,14.5',
      '02,11.2',
      '03,0',
      '04,-',
      '05,-',
    ]);
  });

  test('uses email addresses when more students have one', () => {
    const grades = gradeClassWithIds(
      ['email', 'a@example.org'],
      ['studentNumber', '02'],
      ['email', 'c@example.org'],
    );

    expect(splitLines(buildMoodleCsv(grades, []))).toEqual([
      'Email address',
      'a@example.org',
      'c@example.org',
    ]);
  });

  test('names the active students who have no row', () => {
    const grades = gradeClassWithIds(
      ...['01', '02', '03', '04'].map((id) => ['studentNumber', id]),
    );

    expect(listExportWarnings('Moodle', grades, [])).toEqual([
      { title: '2 students left out', message: expect.stringMatching(/for Elif, Finn\.$/) },
    ]);
  });
});

describe('clipboard column', () => {
  test.each([
    ['points', '14,5\n11,2\n0\n\n\n'],
    ['percent', '72,5\n56\n0\n\n\n'],
    ['grade', 'C\nF\nF\n\n\n'],
  ])('%s has an empty line for each blank', (kind, expected) => {
    const grades = gradeMixedClass();

    expect(buildClipboardColumn(grades, grades.records.assignments[0], kind, ',')).toBe(expected);
  });

  test.each([
    ['Kim, Dan', 'Kim, Dan'],
    ['one\r\ntwo\tthree', 'one two three'],
    ['=1+1', "'=1+1"],
    ['"Ben', '\'"Ben'],
    ['<script>a/b</script>', '<script>a/b</script>'],
  ])('the name %j stays one text cell', (displayName, expected) => {
    const grades = gradeMixedClass({ students: [buildStudent({ displayName })] });

    expect(buildClipboardColumn(grades, null, 'name', '.')).toBe(expected);
  });
});

test('the comments CSV omits text that is not approved', () => {
  const comments = [
    buildReportComment(),
    buildReportComment({ studentId: 'student2', approved: false }),
  ];

  expect(splitLines(buildCommentsCsv(gradeMixedClass(), comments, '.')).slice(0, 3)).toEqual([
    'student,overall (%),mark,comment',
    'Amara,72.5,C,A careful term.',
    'Ben,56,F,',
  ]);
});

test("neither a cleared mark nor an archived student's mark makes an assignment exportable", () => {
  const marks = [buildMark(), buildMark({ studentId: 'student7', rawScore: 20 })];

  expect(listMarkedAssignments(gradeMixedClass({ marks }).records)).toEqual([]);
});

describe('user text stays text', () => {
  const text = '=SUM(A1), "x"\n<script>a/b</script>';
  const grades = gradeMixedClass({
    students: [
      buildStudent({ displayName: text, externalId: text, externalIdType: 'studentNumber' }),
    ],
    categories: [buildCategory({ name: text })],
    assignments: [buildAssignment({ title: text })],
  });
  const { assignments } = grades.records;

  test.each([
    ['class', buildClassCsv(grades, '.'), 3],
    ['Canvas', buildCanvasCsv(grades, assignments), 3],
    ['Moodle', buildMoodleCsv(grades, assignments), 2],
    ['comments', buildCommentsCsv(grades, [buildReportComment({ text })], '.'), 2],
  ])('in the %s CSV', (_name, csv, expectedCount) => {
    const cells = Papa.parse(csv, { delimiter: ',' }).data.flat();

    const escapedCells = cells.filter((cell) => cell.startsWith(`'${text}`));
    expect(escapedCells).toHaveLength(expectedCount);
    expect(cells.filter((cell) => cell.includes('SUM'))).toEqual(escapedCells);
  });
});
