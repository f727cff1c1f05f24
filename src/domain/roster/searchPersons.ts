import { sort } from 'd3-array';

import { filterStudents } from './filterStudents';
import type { Enrollment } from './studentDirectory';
import { getNameKey } from './studentIdentity';

export interface PersonMatch {
  /** The person's first enrollment that matches the query. */
  enrollment: Enrollment;
  otherEnrollments: Enrollment[];
}

/** Returns one match per person with a student that matches `query`, ordered by name. */
export function searchPersons(
  enrollmentLists: readonly Enrollment[][],
  query: string,
): PersonMatch[] {
  const students = enrollmentLists.flat().map(({ student }) => student);
  const matchedStudents = new Set(filterStudents(students, query));
  const matches = enrollmentLists.flatMap((enrollments) => {
    const enrollment = enrollments.find(({ student }) => matchedStudents.has(student));
    if (enrollment === undefined) return [];
    return [{ enrollment, otherEnrollments: enrollments.filter((other) => other !== enrollment) }];
  });
  return sort(matches, ({ enrollment }) => getNameKey(enrollment.student));
}
