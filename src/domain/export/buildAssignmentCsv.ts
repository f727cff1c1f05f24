import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName } from '@/domain/entities/student';
import type { DecimalSeparator } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade, getAssignmentScale } from '@/domain/grading/gradingSystems';

import { type CsvCell, serializeCsv } from './serializeCsv';

const HEADER_ROW = ['student', 'raw', 'adjusted', 'mark', 'status', 'standing'];

/** Builds the standard CSV of `assignment`: one row per active student, in roster order. */
export function buildAssignmentCsv(
  grades: ClassGrades,
  assignment: Assignment,
  decimalSeparator: DecimalSeparator,
): string {
  const { schoolClass, students } = grades.records;
  const scale = getAssignmentScale(assignment, schoolClass);
  const rows = students
    .filter(({ archived }) => !archived)
    .map((student): CsvCell[] => {
      const { rawScore, adjustedPct, status } = grades.getAssignmentResult(
        student.id,
        assignment.id,
      );
      return [
        formatStudentName(student),
        rawScore,
        adjustedPct,
        adjustedPct === null ? null : convertPercentToGrade(adjustedPct, scale, decimalSeparator),
        status === 'none' ? null : status,
        grades.getStudentGrade(student.id).rank,
      ];
    });
  return serializeCsv([HEADER_ROW, ...rows], decimalSeparator);
}
