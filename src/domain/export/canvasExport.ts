import { groups, sum } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName, type Student } from '@/domain/entities/student';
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
  /** Canvas can match these neither by id nor by name. */
  ambiguousStudents: Student[];
}

function hasCanvasId({ externalId, externalIdType }: Student): boolean {
  return externalId !== null && externalIdType !== 'email';
}

/** Lists the students without an id who share their name with another of `students`. */
function listAmbiguousStudents(students: Student[]): Student[] {
  return groups(students, ({ displayName }) => displayName)
    .flatMap(([, namesakes]) => (namesakes.length > 1 ? namesakes : []))
    .filter((student) => !hasCanvasId(student));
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
  const activeStudents = students.filter(({ archived }) => !archived);
  const ambiguousStudents = new Set(listAmbiguousStudents(activeStudents));
  const rows = activeStudents.map((student) => [
    // A label defeats the match by name, so it appears only where that match could be wrong.
    ambiguousStudents.has(student) ? formatStudentName(student) : student.displayName,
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
    studentsWithoutId: students.filter((student) => !hasCanvasId(student)),
    ambiguousStudents: listAmbiguousStudents(students),
  };
}
