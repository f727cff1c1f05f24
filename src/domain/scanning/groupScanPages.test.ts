import { buildScanPage } from '@test/imaging/scanBuilders';
import { buildStudent, buildStudents } from '@test/recordBuilders';

import { formatPageNumbers, groupScanPages } from './groupScanPages';

const students = buildStudents();

function buildStudentPages(...overrides) {
  return overrides.map((fields, index) =>
    buildScanPage(index, { studentId: 'student1', ...fields }),
  );
}

test('pages that share a paperId form one paper', () => {
  const pages = buildStudentPages({ paperId: 'paper1' }, { paperId: 'paper1' });

  expect(groupScanPages(pages, students).papers).toEqual([
    { id: 'paper1', student: students[0], pages },
  ]);
});

test('neither paper of a student matched twice can be sent', () => {
  expect(groupScanPages(buildStudentPages({}, {}), students)).toMatchObject({
    papers: [],
    duplicates: [{ student: students[0] }],
  });
});

test('a paper with an unrecognized page cannot be sent', () => {
  const pages = buildStudentPages({ paperId: 'paper1' }, { paperId: 'paper1', analysis: null });

  expect(groupScanPages(pages, students).papers).toEqual([]);
});

test('the page of an archived student is unmatched', () => {
  const pages = buildStudentPages({});

  expect(groupScanPages(pages, [buildStudent({ archived: true })]).unmatchedPages).toEqual(pages);
});

test('lists the students without a page', () => {
  expect(groupScanPages(buildStudentPages({}), students).studentsWithoutPage).toEqual(
    students.slice(1),
  );
});

test('page numbers are positions in the batch', () => {
  const pages = [3, 5, 8, 9].map((pageIndex) => buildScanPage(pageIndex));

  expect(formatPageNumbers(pages.slice(1), pages)).toBe('Pages 2, 3 and 4');
});
