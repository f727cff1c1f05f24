import { group, groups } from 'd3-array';

import type { ScanPage } from '@/domain/entities/scanPage';
import type { Student } from '@/domain/entities/student';

/** The pages of one student that are sent and reviewed together, in capture order. */
export interface Paper {
  id: string;
  student: Student;
  pages: ScanPage[];
}

export interface ScanPageGroups {
  /** Not recognized yet, or recognition failed. */
  unanalyzedPages: ScanPage[];
  unmatchedPages: ScanPage[];
  /** Students with several papers, none of which is sent until the teacher decides. */
  duplicates: { student: Student; papers: Paper[] }[];
  /** The papers that can be sent. */
  papers: Paper[];
  studentsWithoutPage: Student[];
}

/** `pages` are in capture order. A page of an archived student counts as unmatched. */
export function groupScanPages(pages: ScanPage[], students: Student[]): ScanPageGroups {
  const activeStudents = students.filter((student) => !student.archived);
  const studentsById = new Map(activeStudents.map((student) => [student.id, student]));
  const pagesByStudent = group(pages, (page) => studentsById.get(page.studentId ?? ''));
  const result: ScanPageGroups = {
    unanalyzedPages: pages.filter((page) => page.analysis === null),
    unmatchedPages: (pagesByStudent.get(undefined) ?? []).filter((page) => page.analysis !== null),
    duplicates: [],
    papers: [],
    studentsWithoutPage: activeStudents.filter((student) => !pagesByStudent.has(student)),
  };

  for (const [student, studentPages] of pagesByStudent) {
    if (student === undefined || studentPages.some((page) => page.analysis === null)) continue;
    const papers = groups(studentPages, (page) => page.paperId).map(([id, paperPages]) => ({
      id,
      student,
      pages: paperPages,
    }));
    if (papers.length > 1) result.duplicates.push({ student, papers });
    else result.papers.push(...papers);
  }
  return result;
}

/** Formats "Page 4" or "Pages 4, 5 and 9", numbering by position in `allPages`. */
export function formatPageNumbers(pages: ScanPage[], allPages: ScanPage[]): string {
  const numbers = allPages.flatMap((page, index) =>
    pages.some(({ id }) => id === page.id) ? [index + 1] : [],
  );
  const lastNumber = numbers.pop();
  return numbers.length === 0
    ? `Page ${lastNumber}`
    : `Pages ${numbers.join(', ')} and ${lastNumber}`;
}

/** False once an approval or a discard has removed the paper from `storedPages`. */
export function isPaperStored(paper: Paper, storedPages: ScanPage[]): boolean {
  return storedPages.some(({ id }) => id === paper.pages[0]?.id);
}
