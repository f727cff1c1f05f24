import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName, type Student } from '@/domain/entities/student';
import type { DecimalSeparator } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade, getAssignmentScale } from '@/domain/grading/gradingSystems';

import { type CsvCell, serializeColumn } from './serializeCsv';

/** `points` are after penalties, and exist only for an assignment. */
export type ColumnKind = 'points' | 'percent' | 'grade' | 'name';

/** Builds one line per active student, in roster order, for `assignment` or else overall. */
export function buildClipboardColumn(
  grades: ClassGrades,
  assignment: Assignment | null,
  kind: ColumnKind,
  decimalSeparator: DecimalSeparator,
): string {
  const { schoolClass, students } = grades.records;
  const scale = assignment ? getAssignmentScale(assignment, schoolClass) : schoolClass;

  function getCell(student: Student): CsvCell {
    const result = assignment && grades.getAssignmentResult(student.id, assignment.id);
    const percent = result ? result.adjustedPct : grades.getStudentGrade(student.id).overallPct;
    switch (kind) {
      case 'points':
        return result?.adjustedPoints ?? null;
      case 'percent':
        return percent;
      case 'grade':
        return percent === null ? null : convertPercentToGrade(percent, scale, decimalSeparator);
      case 'name':
        return formatStudentName(student);
    }
  }

  const activeStudents = students.filter(({ archived }) => !archived);
  return serializeColumn(activeStudents.map(getCell), decimalSeparator);
}
