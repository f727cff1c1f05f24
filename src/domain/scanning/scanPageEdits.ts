// Pure edits of a list of scanned pages. An edit whose page no longer exists changes nothing.
import { max, sort } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import type { ScanPage } from '@/domain/entities/scanPage';
import type { Student } from '@/domain/entities/student';
import { LIMITS } from '@/domain/limits';
import { matchStudentName, type StudentMatch } from '@/domain/roster/matchStudentName';
import { UserFacingError } from '@/domain/UserFacingError';

import { getHeaderText } from './pageHeader';
import { rotateRegion } from './regions';
import type { AnalyzedPage } from './types';

export type PageListEdit = (pages: ScanPage[]) => ScanPage[];

type Capture = Pick<ScanPage, 'id' | 'classId' | 'assignmentId' | 'imageFileName' | 'createdAt'>;

export function sortByPageIndex(pages: ScanPage[]): ScanPage[] {
  return sort(pages, (page) => page.pageIndex);
}

export function getAnalyzedPage({ imageFileName, analysis }: ScanPage): AnalyzedPage | null {
  return analysis && { fileName: imageFileName, ...analysis };
}

export function getHeaderHeightRatio(page: ScanPage, assignment: Assignment): number {
  return page.headerHeightRatio ?? assignment.headerHeightRatio;
}

/** Stops every page but `pageId` from following later changes to the assignment's header ratio. */
export function freezeOtherHeaderRatios(
  pages: ScanPage[],
  pageId: string,
  assignment: Assignment,
): ScanPage[] {
  return pages.map((page) =>
    page.id === pageId
      ? page
      : { ...page, headerHeightRatio: getHeaderHeightRatio(page, assignment) },
  );
}

export function isContinuationPage(page: ScanPage, pages: ScanPage[]): boolean {
  return pages.some(
    (other) =>
      other.paperId === page.paperId &&
      other.studentId === page.studentId &&
      other.pageIndex < page.pageIndex,
  );
}

/** With `paperStudentId`, the page continues that student's only paper; otherwise it starts one. */
export function appendPage(
  pages: ScanPage[],
  capture: Capture,
  paperStudentId: string | null,
): ScanPage[] {
  if (paperStudentId !== null) assertPaperLength(pages.length + 1);
  if (pages.length >= LIMITS.pagesPerBatch) {
    throw new UserFacingError(`A stack can have ${LIMITS.pagesPerBatch} pages at most.`);
  }
  const page: ScanPage = {
    ...capture,
    studentId: paperStudentId,
    matchSimilarity: null,
    paperId: paperStudentId ?? capture.id,
    pageIndex: (max(pages, ({ pageIndex }) => pageIndex) ?? -1) + 1,
    analysis: null,
    manualRegions: [],
    headerHeightRatio: null,
  };
  return [...pages, page];
}

export function updatePage(
  pages: ScanPage[],
  pageId: string,
  getFields: (page: ScanPage) => Partial<ScanPage>,
): ScanPage[] {
  return pages.map((page) => (page.id === pageId ? { ...page, ...getFields(page) } : page));
}

export function removePages(pages: ScanPage[], removedPages: ScanPage[]): ScanPage[] {
  return pages.filter((page) => !removedPages.some(({ id }) => id === page.id));
}

/** Keeps a student whom the teacher chose, and clears an automatic match. */
export function replaceImage(pages: ScanPage[], pageId: string, imageFileName: string): ScanPage[] {
  return updatePage(pages, pageId, ({ studentId, matchSimilarity }) => ({
    imageFileName,
    analysis: null,
    manualRegions: [],
    studentId: matchSimilarity === null ? studentId : null,
    matchSimilarity: null,
  }));
}

/** Stores the analysis of `sourceFileName`, unless a rescan has replaced that image. */
export function applyAnalysis(
  pages: ScanPage[],
  sourceFileName: string,
  { fileName, ...analysis }: AnalyzedPage,
  isRotated: boolean,
): ScanPage[] {
  return pages.map((page) => {
    if (page.imageFileName !== sourceFileName) return page;
    const manualRegions = isRotated ? page.manualRegions.map(rotateRegion) : page.manualRegions;
    return { ...page, imageFileName: fileName, analysis, manualRegions };
  });
}

export function matchPageHeader(
  page: ScanPage,
  assignment: Assignment,
  students: Student[],
): StudentMatch {
  const analyzedPage = getAnalyzedPage(page);
  return matchStudentName(
    analyzedPage ? getHeaderText(analyzedPage, getHeaderHeightRatio(page, assignment)) : '',
    students.filter((student) => !student.archived),
  );
}

/** Returns `page` with its automatic match, if it has no student yet and its header has one. */
export function applyAutomaticMatch(
  page: ScanPage,
  assignment: Assignment,
  students: Student[],
): ScanPage {
  if (page.studentId !== null) return page;
  const { matchedStudentId, candidates } = matchPageHeader(page, assignment, students);
  if (matchedStudentId === null) return page;
  return {
    ...page,
    studentId: matchedStudentId,
    matchSimilarity: candidates[0]?.similarity ?? null,
  };
}

/** Makes `paperPages` one paper of `studentId`, apart from any other paper of that student. */
export function assignPaper(
  pages: ScanPage[],
  paperPages: ScanPage[],
  { studentId, paperId }: { studentId: string; paperId: string },
): ScanPage[] {
  assertPaperLength(paperPages.length);
  return pages.map((page) =>
    paperPages.some(({ id }) => id === page.id)
      ? { ...page, studentId, paperId, matchSimilarity: null }
      : page,
  );
}

function assertPaperLength(pageCount: number): void {
  if (pageCount > LIMITS.pagesPerPaper) {
    throw new UserFacingError(`One paper can have ${LIMITS.pagesPerPaper} pages at most.`);
  }
}
