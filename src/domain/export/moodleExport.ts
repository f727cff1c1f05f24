import type { Assignment } from '@/domain/entities/assignment';
import type { Student } from '@/domain/entities/student';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { serializeCsv } from './serializeCsv';

/** Any other text in a score column aborts Moodle's import. */
const NO_GRADE_TEXT = '-';

export interface MoodleRoster {
  idHeader: 'ID number' | 'Email address';
  includedStudents: Student[];
  /** Moodle never matches on name, so these have no row. */
  omittedStudents: Student[];
}

/** A file has one id column. This chooses the kind of id that more active students have. */
export function planMoodleRoster(students: Student[]): MoodleRoster {
  const activeStudents = students.filter(({ archived }) => !archived);
  const identifiedStudents = activeStudents.filter(({ externalId }) => externalId !== null);
  const withEmail = identifiedStudents.filter(({ externalIdType }) => externalIdType === 'email');
  const withNumber = identifiedStudents.filter(({ externalIdType }) => externalIdType !== 'email');
  const isEmailUsed = withEmail.length > withNumber.length;
  const includedStudents = new Set(isEmailUsed ? withEmail : withNumber);
  return {
    idHeader: isEmailUsed ? 'Email address' : 'ID number',
    includedStudents: [...includedStudents],
    omittedStudents: activeStudents.filter((student) => !includedStudents.has(student)),
  };
}

/** Builds a Moodle grade import of `assignments`, in points after penalties. */
export function buildMoodleCsv(grades: ClassGrades, assignments: Assignment[]): string {
  const { idHeader, includedStudents } = planMoodleRoster(grades.records.students);
  const rows = includedStudents.map((student) => [
    student.externalId,
    ...assignments.map(
      ({ id }) => grades.getAssignmentResult(student.id, id).adjustedPoints ?? NO_GRADE_TEXT,
    ),
  ]);
  return serializeCsv([[idHeader, ...assignments.map(({ title }) => title)], ...rows], '.');
}
