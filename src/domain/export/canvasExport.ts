import { sum } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import type { Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { type CsvCell, serializeCsv } from './serializeCsv';

/** Canvas takes such a column for one of its own totals. */
const IGNORED_TITLE_PATTERN = /(current|final|override)\s+(score|points|grade)/i;

export interface CanvasWarnings {
  /** Importing an empty cell clears the score in Canvas. */
  blankCount: number;
  ignoredAssignments: Assignment[];
  /** Canvas matches these by exact name. */
  studentsWithoutId: Student[];
}

function getScoreCell(grades: ClassGrades, student: Student, assignment: Assignment): CsvCell {
  const { status, adjustedPoints } = grades.getAssignmentResult(student.id, assignment.id);
  return status === 'excused' ? 'EX' : adjustedPoints;
}

/** Builds a Canvas gradebook import of `assignments`, in points after penalties. */
export function buildCanvasCsv(grades: ClassGrades, assignments: Assignment[]): string {
  const { schoolClass, students } = grades.records;
  const headerRows = [
    ['Student', 'ID', 'SIS User ID', 'Section', ...assignments.map(({ title }) => title)],
    ['Points Possible', null, null, null, ...assignments.map(({ maxPoints }) => maxPoints)],
  ];
  const rows = students
    .filter(({ archived }) => !archived)
    .map((student) => [
      // Without the label, which would defeat the match by name.
      student.displayName,
      student.externalIdType === 'systemId' ? student.externalId : null,
      student.externalIdType === 'studentNumber' ? student.externalId : null,
      schoolClass.section,
      ...assignments.map((assignment) => getScoreCell(grades, student, assignment)),
    ]);
  return serializeCsv([...headerRows, ...rows], '.');
}

export function getCanvasWarnings(grades: ClassGrades, assignments: Assignment[]): CanvasWarnings {
  const students = grades.records.students.filter(({ archived }) => !archived);
  return {
    blankCount: sum(
      assignments,
      (assignment) =>
        students.filter((student) => getScoreCell(grades, student, assignment) === null).length,
    ),
    ignoredAssignments: assignments.filter(({ title }) => IGNORED_TITLE_PATTERN.test(title)),
    studentsWithoutId: students.filter(
      ({ externalId, externalIdType }) => externalId === null || externalIdType === 'email',
    ),
  };
}
