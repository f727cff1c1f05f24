import type { Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { computeAverage } from './averages';

export interface StudentPercentage {
  student: Student;
  percent: number;
}

/**
 * Lists the active students who have a percentage, in roster order: the adjusted percentage for
 * `assignmentId` (dropped or not), or the overall percentage when it is `null`.
 */
export function listStudentPercentages(
  grades: ClassGrades,
  assignmentId: string | null = null,
): StudentPercentage[] {
  return grades.records.students
    .filter(({ archived }) => !archived)
    .flatMap((student) => {
      const percent =
        assignmentId === null
          ? grades.getStudentGrade(student.id).overallPct
          : grades.getAssignmentResult(student.id, assignmentId).adjustedPct;
      return percent === null ? [] : [{ student, percent }];
    });
}

/** Returns the mean of `listStudentPercentages`; `null` when no student has a percentage. */
export function computeClassAverage(
  grades: ClassGrades,
  assignmentId: string | null = null,
): number | null {
  return computeAverage(listStudentPercentages(grades, assignmentId).map(({ percent }) => percent));
}
