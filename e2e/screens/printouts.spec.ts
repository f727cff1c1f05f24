import { expect, test } from '@playwright/test';

import { createMarksFingerprint } from '@/domain/comments/createMarksFingerprint';
import { gradeClassRecords } from '@/domain/grading/gradeClassRecords';
import { buildAnswerSheets } from '@/domain/print/buildAnswerSheets';
import { buildAssignmentSheet } from '@/domain/print/buildAssignmentSheet';
import { buildClassGrid } from '@/domain/print/buildClassGrid';
import { buildCommentList } from '@/domain/print/buildCommentList';
import { buildOutstandingWorkList } from '@/domain/print/buildOutstandingWorkList';
import { buildStudentReports } from '@/domain/print/buildStudentReports';
import { listOutstandingWork } from '@/domain/statistics/outstandingWork';
import { buildReportComment } from '@test/recordBuilders';

import { BENCHMARK_DATE, generateClassRecords } from '../../benchmarks/generateClassRecords';

const CONTEXT = {
  currentDate: BENCHMARK_DATE,
  languageTag: 'en-GB',
  decimalSeparator: '.',
} as const;

const NAMES = [
  'Amara Okafor',
  'María de los Ángeles Fernández-Villaverde y Rodríguez-Ocaña',
  'Ben "BC" O’Carter, Jr.',
  'Chloé Lefèvre',
  'Wolfeschlegelsteinhausenbergerdorff Maximilian',
  '<script>alert(1)</script>',
  'Oluwadamilola Adeyemi-Williams',
];
const TITLES = [
  'Osmosis quiz',
  'Required practical: the effect of light intensity on photosynthesis, part',
  'Cells & tissues test',
  'Enzyme lab report',
];
const COMMENT =
  'A thoughtful term. Practical work is careful and well recorded, and test results have risen steadily since the autumn. The next step is to plan longer answers before writing them, and to use the key terms precisely. Handing in every piece of homework on time would lift the overall grade further. Revising little and often will help with the summer exam.';

function gradeLongNamedClass(assignmentCount: number) {
  const records = generateClassRecords({ studentCount: 35, assignmentCount });
  records.students.forEach((student, index) => (student.displayName = NAMES[index % NAMES.length]));
  records.assignments.forEach(
    (assignment, index) => (assignment.title = `${TITLES[index % TITLES.length]} ${index + 1}`),
  );
  return gradeClassRecords(records, BENCHMARK_DATE);
}

function buildPrintouts() {
  const grades = gradeLongNamedClass(60);
  const { records } = grades;
  const { students } = records;
  const assignment = records.assignments[1];
  const comments = students.map(({ id }) =>
    buildReportComment({
      studentId: id,
      text: COMMENT,
      marksFingerprint: createMarksFingerprint(grades, id),
    }),
  );
  return {
    'assignment-sheet': buildAssignmentSheet(grades, assignment, CONTEXT),
    'class-grid': buildClassGrid(grades, CONTEXT),
    'student-reports': buildStudentReports({ grades, students, comments }, CONTEXT),
    'student-reports-short': buildStudentReports(
      { grades: gradeLongNamedClass(14), students, comments },
      CONTEXT,
    ),
    'chase-list': buildOutstandingWorkList(listOutstandingWork(records, BENCHMARK_DATE), CONTEXT),
    'answer-sheets': buildAnswerSheets({ ...records, assignment }, CONTEXT),
    'report-comments': buildCommentList(grades, comments, CONTEXT),
  };
}

function countPdfPages(pdf: Buffer) {
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test.beforeEach(() => {
  const { project } = test.info();
  test.skip(project.name !== 'screenshots-phone', 'A printout does not depend on the device.');
});

for (const format of ['A4', 'Letter']) {
  test(`no page overflows its sheet on ${format}`, async ({ page }) => {
    for (const [name, { html }] of Object.entries(buildPrintouts())) {
      await page.setContent(html);
      const pageCount = await page.locator('section').count();

      const pdf = await page.pdf({ format, path: `screenshots/printouts/${name}-${format}.pdf` });
      // WebKit prints a CSS point 7% larger than Chromium does.
      const enlargedPdf = await page.pdf({ format, scale: 1.067 });

      expect.soft(countPdfPages(pdf), name).toBe(pageCount);
      expect.soft(countPdfPages(enlargedPdf), `${name}, enlarged`).toBe(pageCount);
    }
  });
}

test('a report with 60 assignments and a comment takes one page', async ({ page }) => {
  await page.setContent(buildPrintouts()['student-reports'].html);

  expect(countPdfPages(await page.pdf({ format: 'Letter' }))).toBe(35);
});

test('every name on an answer sheet fits its header', async ({ page }) => {
  const a4ContentWidthPx = 650;
  await page.setViewportSize({ width: a4ContentWidthPx, height: 900 });
  await page.setContent(buildPrintouts()['answer-sheets'].html);

  const clippedNames = await page
    .locator('.name-header')
    .evaluateAll((headers) =>
      headers
        .filter((header) => header.scrollHeight > header.clientHeight)
        .map((header) => header.textContent),
    );

  expect(clippedNames).toEqual([]);
});
