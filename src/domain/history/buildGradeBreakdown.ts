import { group, sort } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import type { ClassRecords } from '@/domain/entities/classRecords';
import type { Mark } from '@/domain/entities/mark';
import type { Student } from '@/domain/entities/student';
import {
  gradeClassRecords,
  type CategoryResult,
  type ClassAssignmentResult,
} from '@/domain/grading/gradeClassRecords';

/** A class reduced to one student and their marks, so that it cannot reveal a classmate. */
export interface StudentRecords extends ClassRecords {
  students: [Student];
}

export interface MarkBreakdown {
  assignment: Assignment;
  /** Oldest first. */
  attempts: Mark[];
  result: ClassAssignmentResult;
}

export interface CategoryBreakdown extends CategoryResult {
  marks: MarkBreakdown[];
}

export interface GradeBreakdown {
  overallPct: number | null;
  categories: CategoryBreakdown[];
  /** One for each assignment, oldest first. */
  marks: MarkBreakdown[];
}

export function buildGradeBreakdown(records: StudentRecords, currentDate: string): GradeBreakdown {
  const [student] = records.students;
  const grades = gradeClassRecords(records, currentDate);
  const attemptsByAssignmentId = group(records.marks, (mark) => mark.assignmentId);
  const marks = records.assignments.map((assignment) => ({
    assignment,
    attempts: sort(attemptsByAssignmentId.get(assignment.id) ?? [], (mark) => mark.attempt),
    result: grades.getAssignmentResult(student.id, assignment.id),
  }));
  const marksByCategoryId = group(marks, ({ assignment }) => assignment.categoryId);
  return {
    overallPct: grades.getStudentGrade(student.id).overallPct,
    categories: grades.getCategoryResults(student.id).map((result) => ({
      ...result,
      marks: marksByCategoryId.get(result.category.id) ?? [],
    })),
    marks,
  };
}
