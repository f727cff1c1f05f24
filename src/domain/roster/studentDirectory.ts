import { sort } from 'd3-array';

import type { SchoolClass } from '@/domain/entities/schoolClass';
import type { Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatCount } from '@/domain/format/numbers';
import { groupByKey } from '@/domain/groupByKey';

/** All classes and students, archived ones included. */
export interface StudentDirectory {
  classes: SchoolClass[];
  students: Student[];
}

export interface Enrollment {
  student: Student;
  schoolClass: SchoolClass;
}

export function isCurrentEnrollment({ student, schoolClass }: Enrollment): boolean {
  return !student.archived && !schoolClass.archived;
}

/** Returns each person's enrollments by `personId`: current ones first, then the newest class. */
export function groupEnrollments({
  classes,
  students,
}: StudentDirectory): Map<string, Enrollment[]> {
  const studentsByClassId = groupByKey(students, ({ classId }) => classId);
  const enrollments = sort(classes, ({ createdAt }) => createdAt)
    .reverse()
    .flatMap((schoolClass) =>
      (studentsByClassId.get(schoolClass.id) ?? []).map((student) => ({ student, schoolClass })),
    );
  const orderedEnrollments = [
    ...enrollments.filter(isCurrentEnrollment),
    ...enrollments.filter((enrollment) => !isCurrentEnrollment(enrollment)),
  ];
  return groupByKey(orderedEnrollments, ({ student }) => student.personId);
}

/** Formats "10B Biology · Autumn · 2 more classes". */
export function describeEnrollments([first, ...others]: readonly Enrollment[]): string {
  return joinDetails(
    first?.schoolClass.name,
    first?.schoolClass.term,
    others.length > 0 && formatCount(others.length, 'more class', 'more classes'),
  );
}
