import type { Assignment } from '@/domain/entities/assignment';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatShortDate } from '@/domain/format/localDates';
import { formatNumber, formatPercent } from '@/domain/format/numbers';
import type { ClassGrades } from '@/domain/grading/gradeClassRecords';
import { computeAverage, computeMedian } from '@/domain/statistics/averages';
import { listStudentPercentages } from '@/domain/statistics/studentPercentages';

import { renderTablePages, type TableColumn } from './pagedTable';
import {
  createPrintDocument,
  formatClassTitle,
  formatPrintDate,
  type PrintContext,
  type PrintDocument,
} from './printDocument';
import { formatResultCells, RESULT_COLUMNS } from './resultCells';

const COLUMNS: TableColumn[] = [{ label: 'Student', widthPt: 240 }, ...RESULT_COLUMNS];

/** Builds the results of `assignment`: one row per active student, in roster order. */
export function buildAssignmentSheet(
  grades: ClassGrades,
  assignment: Assignment,
  context: PrintContext,
): PrintDocument {
  const { decimalSeparator, languageTag } = context;
  const { schoolClass, students } = grades.records;
  const percentages = listStudentPercentages(grades, assignment.id).map(({ percent }) => percent);
  const summary = joinDetails(
    `Out of ${formatNumber(assignment.maxPoints, decimalSeparator)}`,
    assignment.dueDate && `Due ${formatShortDate(assignment.dueDate, languageTag)}`,
    `Average ${formatPercent(computeAverage(percentages), decimalSeparator)}`,
    `Median ${formatPercent(computeMedian(percentages), decimalSeparator)}`,
  );
  const rows = students
    .filter(({ archived }) => !archived)
    .map((student) => {
      const result = grades.getAssignmentResult(student.id, assignment.id);
      const cells = formatResultCells(result, assignment, schoolClass, decimalSeparator);
      return [formatStudentName(student), ...cells];
    });

  const pages = renderTablePages({
    title: assignment.title,
    subtitle: joinDetails(formatClassTitle(schoolClass), formatPrintDate(context)),
    introduction: [{ text: summary, isStrong: true }],
    columns: COLUMNS,
    rows,
  });
  return createPrintDocument([schoolClass.name, assignment.title], pages);
}
