import { range } from 'd3-array';

import { ASSIGNMENT_DEFAULTS } from '@/domain/entities/assignment';
import { listOutstandingWork } from '@/domain/statistics/outstandingWork';
import { gradeMixedClass, PRINT_CONTEXT } from '@test/outputFixtures';
import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildMark,
  buildReportComment,
  buildStudent,
  buildStudents,
} from '@test/recordBuilders';

import { buildAnswerSheets } from './buildAnswerSheets';
import { buildAssignmentSheet } from './buildAssignmentSheet';
import { buildClassGrid } from './buildClassGrid';
import { buildCommentList } from './buildCommentList';
import { buildOutstandingWorkList } from './buildOutstandingWorkList';
import { buildStudentReports } from './buildStudentReports';
import { getPaperSize } from './getPaperSize';
import { NAME_HEADER_HEIGHT_PT, PAGE_MARGIN_PT } from './printDocument';
import { truncateToLines } from './textMetrics';

function splitPages({ html }) {
  return html.split('<section>').slice(1);
}

/** Returns each body row as its cells joined by "|". */
function extractRows(markup) {
  return [...markup.matchAll(/<tr><td>(.*?)<\/td><\/tr>/gs)].map(([, cells]) =>
    cells.replace(/<\/td><td[^>]*>/g, '|'),
  );
}

function buildAssignments(count) {
  return range(count).map((index) =>
    buildAssignment({ id: `assignment${index + 1}`, title: `Quiz ${index + 1}` }),
  );
}

function buildReports(grades, comments = []) {
  const students = grades.records.students.slice(0, 2);
  return splitPages(buildStudentReports({ grades, students, comments }, PRINT_CONTEXT));
}

function listWork({ records }) {
  return listOutstandingWork(records, PRINT_CONTEXT.currentDate);
}

describe('assignment sheet', () => {
  test('lists each kind of mark for the active students', () => {
    const grades = gradeMixedClass();

    const { html } = buildAssignmentSheet(grades, grades.records.assignments[0], PRINT_CONTEXT);

    expect(extractRows(html)).toEqual([
      'Amara|14.5/20|72.5%|C|',
      'Ben|16/20|56%|F|late · 30% off',
      'Chloé||0%|F|missing',
      'Daniel||–|–|excused',
      'Elif||–|–|incomplete',
      'Finn||–|–|',
    ]);
  });

  test('splits 100 students into pages that each have the column labels', () => {
    const names = range(100).map((index) => `Student ${index}`);
    const grades = gradeMixedClass({ students: buildStudents(names) });

    const pages = splitPages(
      buildAssignmentSheet(grades, grades.records.assignments[0], PRINT_CONTEXT),
    );

    expect(pages.map((page) => page.includes('<thead>'))).toEqual([true, true, true]);
    expect(pages.flatMap(extractRows).map((row) => row.split('|')[0])).toEqual(names);
  });
});

describe('class grid', () => {
  test('has the overall grade, then each score with its status code', () => {
    expect(extractRows(buildClassGrid(gradeMixedClass(), PRINT_CONTEXT).html)).toEqual([
      'Amara|72.5%|C|14.5',
      'Ben|56%|F|16 L',
      'Chloé|0%|F|M',
      'Daniel|–|–|EX',
      'Elif|–|–|INC',
      'Finn|–|–|',
    ]);
  });

  test('repeats the names beside each group of assignments', () => {
    const pages = splitPages(
      buildClassGrid(gradeMixedClass({ assignments: buildAssignments(20) }), PRINT_CONTEXT),
    );

    expect(pages.map((page) => extractRows(page)[5].split('|')[0])).toEqual([
      'Finn',
      'Finn',
      'Finn',
    ]);
    expect(pages.join('').match(/Quiz \d+/g)).toEqual(
      range(1, 21).map((number) => `Quiz ${number}`),
    );
  });
});

describe('student reports', () => {
  test('a page shows no other student and no rank', () => {
    const [page] = buildReports(gradeMixedClass());

    expect(page).toContain('Overall: 72.5% · C');
    expect(page).not.toMatch(/Ben|Chloé|Daniel|Elif|Finn|rank|standing/i);
  });

  test('only an approved comment is printed', () => {
    const comments = [
      buildReportComment(),
      buildReportComment({ studentId: 'student2', approved: false }),
    ];

    const pages = buildReports(gradeMixedClass(), comments);

    expect(pages.map((page) => page.includes('A careful term.'))).toEqual([true, false]);
  });

  test('61 assignments fit one page in two columns', () => {
    const pages = buildReports(gradeMixedClass({ assignments: buildAssignments(61) }));

    expect(pages).toHaveLength(2);
    expect(pages[1].match(/Quiz \d+/g)).toHaveLength(61);
    expect(extractRows(pages[1])[0]).toBe('Quiz 1|56% · F · late|Quiz 32|–');
  });

  test('a report that needs a second page repeats the name on it', () => {
    const pages = buildReports(gradeMixedClass({ assignments: buildAssignments(120) }));

    expect(pages.map((page) => page.match(/<h1>(.*)<\/h1>/)[1])).toEqual([
      'Amara',
      'Amara',
      'Ben',
      'Ben',
    ]);
  });
});

describe('chase list', () => {
  test('says who owes what, and for how long', () => {
    expect(
      extractRows(buildOutstandingWorkList(listWork(gradeMixedClass()), PRINT_CONTEXT).html),
    ).toEqual([
      'Chloé|Photosynthesis quiz|missing|10 Mar|3 days|',
      'Elif|Photosynthesis quiz|incomplete|10 Mar|3 days|',
    ]);
  });

  test('starts a page for each class', () => {
    const otherClass = gradeMixedClass({ schoolClass: buildClass({ id: 'class2', name: '9A' }) });
    const items = [gradeMixedClass(), otherClass].flatMap(listWork);

    expect(splitPages(buildOutstandingWorkList(items, PRINT_CONTEXT))).toEqual([
      expect.stringContaining('10B Biology'),
      expect.stringContaining('9A'),
    ]);
  });

  test('is not a blank page when nothing is owed', () => {
    expect(buildOutstandingWorkList([], PRINT_CONTEXT).html).toContain('Nobody owes any work.');
  });
});

test("an answer sheet has an active student's name in its header and nowhere else", () => {
  const { records } = gradeMixedClass();

  const pages = splitPages(
    buildAnswerSheets({ ...records, assignment: records.assignments[0] }, PRINT_CONTEXT),
  );

  expect(pages).toHaveLength(6);
  expect(pages[0]).toMatch(/^<div class="name-header"[^>]*>Amara<\/div>/);
  expect(pages[0].match(/Amara/g)).toHaveLength(1);
});

test("an answer sheet's name stays in the default scan header if the margin is applied twice", () => {
  const webKitScale = 1.067;

  const nameBottomPt = 2 * PAGE_MARGIN_PT + NAME_HEADER_HEIGHT_PT * webKitScale;

  expect(nameBottomPt).toBeLessThan(
    getPaperSize('US').height * ASSIGNMENT_DEFAULTS.headerHeightRatio,
  );
});

describe('user text stays text', () => {
  const text = '=<script>"a/b",\n&';
  const grades = gradeMixedClass({
    schoolClass: buildClass({ name: text, term: text, section: text }),
    students: [buildStudent({ displayName: text, label: text })],
    categories: [buildCategory({ name: text }), buildCategory({ id: 'category2' })],
    assignments: [buildAssignment({ title: text })],
    marks: [buildMark({ status: 'missing' })],
  });
  const {
    students,
    assignments: [assignment],
  } = grades.records;
  const comments = [buildReportComment({ text })];

  describe.each([
    ['assignment sheet', buildAssignmentSheet(grades, assignment, PRINT_CONTEXT)],
    ['class grid', buildClassGrid(grades, PRINT_CONTEXT)],
    ['student report', buildStudentReports({ grades, students, comments }, PRINT_CONTEXT)],
    ['chase list', buildOutstandingWorkList(listWork(grades), PRINT_CONTEXT)],
    ['answer sheet', buildAnswerSheets({ ...grades.records, assignment }, PRINT_CONTEXT)],
    ['comment list', buildCommentList(grades, comments, PRINT_CONTEXT)],
  ])('%s', (_name, { html, fileName }) => {
    test('in the HTML', () => {
      expect(html).toContain('=&lt;script&gt;&quot;a/b&quot;,\n&amp;');
      expect(html).not.toContain('<script');
    });

    test('in the file name', () => {
      expect(fileName).toMatch(/^[^=<>"/\n]+\.pdf$/);
    });
  });
});

test('a shortened title keeps its start and its final number', () => {
  expect(truncateToLines('Required practical on light intensity, part 12', 120, 1)).toMatch(
    /^Required .*….* 12$/,
  );
});

test.each([
  ['US', 612],
  ['GB', 595],
  [null, 595],
])('paper in region %p is %d pt wide', (regionCode, expected) => {
  expect(getPaperSize(regionCode).width).toBe(expected);
});
