import type { SchoolClass } from '@/domain/entities/schoolClass';
import type { StudentRecords } from '@/domain/history/buildGradeBreakdown';

import {
  buildAssignment,
  buildCategory,
  buildClass,
  buildMark,
  buildStudent,
} from './recordBuilders';

/** Builds another class of student1's person, with one assignment out of 100 for each score. */
export function buildTermRecords(
  overrides: Partial<SchoolClass> & { id: string },
  scores: number[],
): StudentRecords {
  const classId = overrides.id;
  const student = buildStudent({ id: `${classId}-student`, classId, personId: 'person-student1' });
  const category = buildCategory({ id: `${classId}-category`, classId });
  const assignments = scores.map((_, index) =>
    buildAssignment({
      id: `${classId}-assignment${index + 1}`,
      classId,
      categoryId: category.id,
      maxPoints: 100,
    }),
  );
  return {
    schoolClass: buildClass(overrides),
    students: [student],
    categories: [category],
    assignments,
    marks: assignments.map(({ id }, index) =>
      buildMark({ classId, assignmentId: id, studentId: student.id, rawScore: scores[index] }),
    ),
  };
}
