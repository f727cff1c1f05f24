import type { SchoolClass } from '@/domain/entities/schoolClass';
import type { Student } from '@/domain/entities/student';

import { formatCount } from './numbers';

/** Joins the non-empty `parts` of a subtitle. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Formats "Autumn · Set 2 · 28 students", counting active students only. */
export function describeClass({ term, section }: SchoolClass, students: Student[]): string {
  const studentCount = students.filter((student) => !student.archived).length;
  return joinDetails(term, section, formatCount(studentCount, 'student'));
}
