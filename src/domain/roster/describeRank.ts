import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

// Hermes has no Intl.PluralRules.
function formatOrdinal(value: number): string {
  const isTensDigitOne = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTensDigitOne ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** Formats "4th of 28" or "joint 2nd of 28", counting ranked students only; `null` if unranked. */
export function describeRank(grades: ClassGrades, studentId: string): string | null {
  const { rank } = grades.getStudentGrade(studentId);
  if (rank === null) return null;
  const ranks = grades.records.students.flatMap(({ id }) => grades.getStudentGrade(id).rank ?? []);
  const isTied = ranks.filter((otherRank) => otherRank === rank).length > 1;
  return `${isTied ? 'joint ' : ''}${formatOrdinal(rank)} of ${ranks.length}`;
}
