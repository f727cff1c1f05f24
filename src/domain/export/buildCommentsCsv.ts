import { getApprovedText, listCommentEntries } from '@/domain/comments/commentEntries';
import type { ReportComment } from '@/domain/entities/reportComment';
import { formatStudentName } from '@/domain/entities/student';
import type { DecimalSeparator } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade } from '@/domain/grading/gradingSystems';

import { serializeCsv } from './serializeCsv';

const HEADER_ROW = ['student', 'overall (%)', 'mark', 'comment'];

/** Builds one row per active student. A comment that is not approved is an empty cell. */
export function buildCommentsCsv(
  grades: ClassGrades,
  comments: ReportComment[],
  decimalSeparator: DecimalSeparator,
): string {
  const { schoolClass } = grades.records;
  const rows = listCommentEntries(grades, comments).map((entry) => {
    const { overallPct } = grades.getStudentGrade(entry.student.id);
    return [
      formatStudentName(entry.student),
      overallPct,
      overallPct === null ? null : convertPercentToGrade(overallPct, schoolClass, decimalSeparator),
      getApprovedText(entry),
    ];
  });
  return serializeCsv([HEADER_ROW, ...rows], decimalSeparator);
}
