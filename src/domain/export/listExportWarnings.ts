import { groups } from 'd3-array';

import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { formatCount } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { getCanvasWarnings } from './canvasExport';
import { planMoodleRoster } from './moodleExport';

export type SchoolSystem = 'Canvas' | 'Moodle';

export interface ExportWarning {
  title: string;
  message: string;
}

function joinNames(students: Student[]): string {
  return students.map(formatStudentName).join(', ');
}

function listCanvasWarnings(grades: ClassGrades, assignments: Assignment[]): ExportWarning[] {
  const { blankCount, ignoredAssignments, studentsWithoutId, ambiguousStudents } =
    getCanvasWarnings(grades, assignments);
  const warnings: ExportWarning[] = [];
  if (blankCount > 0) {
    warnings.push({
      title: formatCount(blankCount, 'blank score'),
      message: 'A blank clears any score that Canvas already has for that student and assignment.',
    });
  }
  for (const { title } of ignoredAssignments) {
    warnings.push({
      title: `Canvas will ignore “${title}”`,
      message: 'It takes that title for one of its own totals. Rename the assignment first.',
    });
  }
  if (studentsWithoutId.length > 0) {
    warnings.push({
      title: `${formatCount(studentsWithoutId.length, 'student')} without a Canvas ID`,
      message: 'Canvas matches them only if the name is spelled exactly as it is there.',
    });
  }
  if (ambiguousStudents.length > 0) {
    warnings.push({
      title: 'Same name and no ID',
      message: `Canvas cannot tell which student these are: ${joinNames(ambiguousStudents)}. Add their IDs in the roster.`,
    });
  }
  return warnings;
}

function listMoodleWarnings(students: Student[]): ExportWarning[] {
  const { idHeader, includedStudents, omittedStudents } = planMoodleRoster(students);
  if (omittedStudents.length === 0) return [];
  const isAllOmitted = includedStudents.length === 0;
  const idName = idHeader === 'ID number' ? 'an ID number' : 'an email address';
  return [
    isAllOmitted
      ? {
          title: 'No student has an ID',
          message: `Moodle never matches on name. Import Moodle’s class list into the roster, or add an ID number or email address for ${joinNames(omittedStudents)}.`,
        }
      : {
          title: `${formatCount(omittedStudents.length, 'student')} left out`,
          message: `Moodle never matches on name. In the roster, add ${idName} for ${joinNames(omittedStudents)}.`,
        },
  ];
}

function listDuplicateTitleWarnings(assignments: Assignment[]): ExportWarning[] {
  return groups(assignments, ({ title }) => title)
    .filter(([, duplicates]) => duplicates.length > 1)
    .map(([title, duplicates]) => ({
      title: `${duplicates.length} assignments are called “${title}”`,
      message: 'Their columns cannot be told apart. Rename them, or export one at a time.',
    }));
}

/** Lists what the teacher must know before importing `assignments` into `system`. */
export function listExportWarnings(
  system: SchoolSystem,
  grades: ClassGrades,
  assignments: Assignment[],
): ExportWarning[] {
  const systemWarnings =
    system === 'Canvas'
      ? listCanvasWarnings(grades, assignments)
      : listMoodleWarnings(grades.records.students);
  return [...systemWarnings, ...listDuplicateTitleWarnings(assignments)];
}
