import { getApprovedText, listCommentEntries } from '@/domain/comments/commentEntries';
import type { ReportComment } from '@/domain/entities/reportComment';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';

import { renderTablePages, type TableColumn } from './pagedTable';
import {
  createPrintDocument,
  formatClassTitle,
  formatPrintDate,
  type PrintContext,
  type PrintDocument,
} from './printDocument';
import { formatPercentAndGrade } from './resultCells';

const TITLE = 'Report comments';

const COLUMNS: TableColumn[] = [
  { label: 'Student', widthPt: 115 },
  { label: 'Overall', widthPt: 65 },
  { label: 'Comment', widthPt: 310 },
];

/** Builds one row per active student. A comment that is not approved is an empty cell. */
export function buildCommentList(
  grades: ClassGrades,
  comments: ReportComment[],
  context: PrintContext,
): PrintDocument {
  const { schoolClass } = grades.records;
  const rows = listCommentEntries(grades, comments).map((entry) => {
    const { overallPct } = grades.getStudentGrade(entry.student.id);
    return [
      formatStudentName(entry.student),
      formatPercentAndGrade(overallPct, schoolClass, context.decimalSeparator),
      getApprovedText(entry) ?? '',
    ];
  });
  const subtitle = joinDetails(formatClassTitle(schoolClass), formatPrintDate(context));
  const pages = renderTablePages({ title: TITLE, subtitle, columns: COLUMNS, rows });
  return createPrintDocument([TITLE, schoolClass.name], pages);
}
