import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Mark } from '@/domain/entities/mark';
import type { Student } from '@/domain/entities/student';
import { groupByKey } from '@/domain/groupByKey';

import { groupAttemptsByStudent, isUnmarked } from './attempts';

export interface MarkingProgress {
  /** Active students only. */
  studentCount: number;
  doneCount: number;
  unmarkedCount: number;
}

/** Returns the active students whose paper is unmarked. `marks` belong to one assignment. */
export function getUnmarkedStudents(students: Student[], marks: Mark[]): Student[] {
  const attemptsByStudent = groupAttemptsByStudent(marks);
  return students.filter(
    (student) => !student.archived && isUnmarked(attemptsByStudent.get(student.id) ?? []),
  );
}

/** `marks` belong to one assignment. */
export function computeMarkingProgress(students: Student[], marks: Mark[]): MarkingProgress {
  const studentCount = students.filter((student) => !student.archived).length;
  const unmarkedCount = getUnmarkedStudents(students, marks).length;
  return { studentCount, doneCount: studentCount - unmarkedCount, unmarkedCount };
}

export function computeClassProgress(
  records: ClassRecords,
): (MarkingProgress & { assignment: Assignment })[] {
  const marksByAssignment = groupByKey(records.marks, (mark) => mark.assignmentId);
  return records.assignments.map((assignment) => ({
    assignment,
    ...computeMarkingProgress(records.students, marksByAssignment.get(assignment.id) ?? []),
  }));
}

/** False for a class with no active students, where marking has yet to start. */
export function isFullyMarked({ studentCount, unmarkedCount }: MarkingProgress): boolean {
  return studentCount > 0 && unmarkedCount === 0;
}
