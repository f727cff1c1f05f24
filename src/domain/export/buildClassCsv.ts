import { formatStudentName } from '@/domain/entities/student';
import type { DecimalSeparator } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade } from '@/domain/grading/gradingSystems';

import { type CsvCell, serializeCsv } from './serializeCsv';

/**
 * Builds one row per active student: the adjusted percentage of each assignment (or the status of
 * one that is not counted), each category's percentage, and the overall result.
 */
export function buildClassCsv(grades: ClassGrades, decimalSeparator: DecimalSeparator): string {
  const { schoolClass, students, assignments, categories } = grades.records;
  const headerRow = [
    'student',
    ...assignments.map(({ title }) => `${title} (%)`),
    ...categories.map(({ name }) => `${name} (category %)`),
    'overall (%)',
    'mark',
    'standing',
  ];
  const rows = students
    .filter(({ archived }) => !archived)
    .map((student): CsvCell[] => {
      const { overallPct, rank } = grades.getStudentGrade(student.id);
      const assignmentCells = assignments.map(({ id }) => {
        const { adjustedPct, status } = grades.getAssignmentResult(student.id, id);
        return adjustedPct ?? (status === 'none' ? null : status);
      });
      return [
        formatStudentName(student),
        ...assignmentCells,
        ...grades.getCategoryResults(student.id).map(({ percent }) => percent),
        overallPct,
        overallPct === null
          ? null
          : convertPercentToGrade(overallPct, schoolClass, decimalSeparator),
        rank,
      ];
    });
  return serializeCsv([headerRow, ...rows], decimalSeparator);
}
