import { groups } from 'd3-array';

import type { Student } from '@/domain/entities/student';
import { normalizeName } from '@/domain/roster/normalizeName';
import { sortStudentsByName } from '@/domain/roster/sortStudentsByName';

import type { QueuePaper } from './queuePapers';

const MAXIMUM_RANGE_COUNT = 4;

export interface LetterRange {
  /** "A–E", or "M" for a single letter. */
  label: string;
  students: Student[];
}

function getInitial({ displayName }: Student): string {
  const [initial = ''] = normalizeName(displayName);
  return initial.toUpperCase();
}

/** Splits `students` by the first letter of their name into ranges of similar size, in any script. */
export function splitIntoLetterRanges(students: Student[]): LetterRange[] {
  const letters = groups(sortStudentsByName(students, 'givenName'), getInitial);
  let precedingCount = 0;
  const ranges = groups(letters, ([, letterStudents]) => {
    const midpoint = precedingCount + letterStudents.length / 2;
    precedingCount += letterStudents.length;
    return Math.floor((midpoint / students.length) * MAXIMUM_RANGE_COUNT);
  });
  return ranges.map(([, rangeLetters]) => {
    const [firstInitial = '', ...otherInitials] = rangeLetters.map(([initial]) => initial);
    return {
      label: [firstInitial, ...otherInitials.slice(-1)].join('–'),
      students: rangeLetters.flatMap(([, letterStudents]) => letterStudents),
    };
  });
}

/** Lists the unmarked students of each range. Ranges cover all `papers`, so marking keeps them. */
export function listUnmarkedRanges(papers: QueuePaper[]): LetterRange[] {
  const unmarkedIds = new Set(
    papers.flatMap((paper) => (paper.isUnmarked ? paper.student.id : [])),
  );
  return splitIntoLetterRanges(papers.map((paper) => paper.student)).map(({ label, students }) => ({
    label,
    students: students.filter((student) => unmarkedIds.has(student.id)),
  }));
}
