import { buildScanPage } from '@test/imaging/scanBuilders';
import { buildAssignment, buildStudent, buildStudents } from '@test/recordBuilders';

import {
  appendPage,
  applyAnalysis,
  applyAutomaticMatch,
  assignPaper,
  replaceImage,
} from './scanPageEdits';

const ANALYZED_PAGE = { fileName: 'upright.jpg', width: 80, height: 60, words: [] };

function buildPages(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => buildScanPage(index));
}

test('a new page follows the last one, also after a deletion', () => {
  const pages = appendPage([buildScanPage(7)], buildScanPage(0), null);

  expect(pages.map((page) => page.pageIndex)).toEqual([7, 8]);
});

test('a batch refuses page 41', () => {
  expect(() => appendPage(buildPages(40), buildScanPage(40), null)).toThrow('40 pages at most');
});

test('a single paper refuses page 5', () => {
  expect(() => appendPage(buildPages(4), buildScanPage(4), 'student1')).toThrow('4 pages at most');
});

test('five pages cannot be merged into one paper', () => {
  const pages = buildPages(5);

  expect(() => assignPaper(pages, pages, { studentId: 'student1', paperId: 'paper1' })).toThrow(
    '4 pages at most',
  );
});

test.each([
  ['keeps a chosen student', null, 'student1'],
  ['clears an automatic match', 0.9, null],
])('a rescan %s', (_title, matchSimilarity, expectedStudentId) => {
  const page = buildScanPage(0, { studentId: 'student1', matchSimilarity });

  const [rescannedPage] = replaceImage([page], page.id, 'new.jpg');

  expect(rescannedPage).toMatchObject({ studentId: expectedStudentId, analysis: null });
});

test('the analysis of a replaced image is ignored', () => {
  const pages = [buildScanPage(0, { analysis: null })];

  expect(applyAnalysis(pages, 'replaced.jpg', ANALYZED_PAGE, false)).toEqual(pages);
});

test('manual regions turn with the page', () => {
  const page = buildScanPage(0, { manualRegions: [{ x: 0, y: 0, width: 0.5, height: 0.25 }] });

  const [rotatedPage] = applyAnalysis([page], page.imageFileName, ANALYZED_PAGE, true);

  expect(rotatedPage.manualRegions).toEqual([{ x: 0.75, y: 0, width: 0.25, height: 0.5 }]);
});

describe('applyAutomaticMatch', () => {
  const assignment = buildAssignment();

  test('stores the student and the similarity', () => {
    const page = buildScanPage(0, { header: 'Ben Carper' });

    expect(applyAutomaticMatch(page, assignment, buildStudents())).toMatchObject({
      studentId: 'student2',
      matchSimilarity: 0.9,
    });
  });

  test('never overrides a chosen student', () => {
    const page = buildScanPage(0, { header: 'Ben Carter', studentId: 'student1' });

    expect(applyAutomaticMatch(page, assignment, buildStudents())).toBe(page);
  });

  test('ignores archived students', () => {
    const page = buildScanPage(0, { header: 'Amara Okafor' });

    expect(applyAutomaticMatch(page, assignment, [buildStudent({ archived: true })])).toBe(page);
  });
});
