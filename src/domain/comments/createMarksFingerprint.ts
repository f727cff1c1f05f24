import type { Assignment } from '@/domain/entities/assignment';
import type { ClassAssignmentResult, ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade } from '@/domain/grading/gradingSystems';

interface RecordedResult {
  assignment: Assignment;
  result: ClassAssignmentResult;
}

/** Lists the assignments in which a student has a counted mark or a status, oldest first. */
export function listRecordedResults(grades: ClassGrades, studentId: string): RecordedResult[] {
  return grades.records.assignments
    .map((assignment) => ({
      assignment,
      result: grades.getAssignmentResult(studentId, assignment.id),
    }))
    .filter(({ result }) => result.isCounted || result.status !== 'none');
}

/**
 * Summarizes the results that a comment may describe. It ignores titles, order, unmarked
 * assignments and other students, and returns to its old value when a change is undone.
 */
export function createMarksFingerprint(grades: ClassGrades, studentId: string): string {
  const { overallPct } = grades.getStudentGrade(studentId);
  const grade = convertPercentToGrade(overallPct, grades.records.schoolClass, '.');
  const results = listRecordedResults(grades, studentId).map(
    ({ assignment, result }) => `${assignment.id}:${result.status}:${result.adjustedPct}`,
  );
  return JSON.stringify([overallPct, grade, ...results.sort()]);
}
