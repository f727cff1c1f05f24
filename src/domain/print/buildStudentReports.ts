import type { ReportComment } from '@/domain/entities/reportComment';
import { formatStudentName, type Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatShortDate } from '@/domain/format/localDates';
import { type DecimalSeparator, formatPercent } from '@/domain/format/numbers';
import type { ClassAssignmentResult, ClassGrades } from '@/domain/grading/gradeClassRecords';
import { getAssignmentScale, type GradeScale } from '@/domain/grading/gradingSystems';

import {
  CELL_INSET_WIDTH_PT,
  type PagedTable,
  paginateRows,
  type Paragraph,
  renderTablePages,
  type TableColumn,
} from './pagedTable';
import {
  createPrintDocument,
  formatClassTitle,
  formatPrintDate,
  type PrintContext,
  type PrintDocument,
} from './printDocument';
import { formatPercentAndGrade, formatResultCells, RESULT_COLUMNS } from './resultCells';
import { truncateToLines } from './textMetrics';

const DETAILED_COLUMNS: TableColumn[] = [
  { label: 'Assignment', widthPt: 190 },
  { label: 'Due', widthPt: 50 },
  ...RESULT_COLUMNS,
];

const COMPACT_TITLE_WIDTH_PT = 145;
const COMPACT_COLUMNS: TableColumn[] = [
  { label: 'Assignment', widthPt: COMPACT_TITLE_WIDTH_PT },
  { label: 'Result (* dropped)', widthPt: 100 },
];

interface StudentReportsInput {
  grades: ClassGrades;
  /** Each starts a new page. */
  students: Student[];
  /** Only approved comments are printed. */
  comments: ReportComment[];
}

function summarizeGrades(
  grades: ClassGrades,
  studentId: string,
  decimalSeparator: DecimalSeparator,
): Paragraph[] {
  const { overallPct } = grades.getStudentGrade(studentId);
  const overallText = formatPercentAndGrade(
    overallPct,
    grades.records.schoolClass,
    decimalSeparator,
  );
  const overall = { text: `Overall: ${overallText}`, isStrong: true };
  if (grades.records.categories.length === 1) return [overall];

  const categoryTexts = grades.getCategoryResults(studentId).map((result) => {
    const text = `${result.category.name}: ${formatPercent(result.percent, decimalSeparator)}`;
    const weightText = formatPercent(result.effectiveWeightPct, decimalSeparator);
    return result.percent === null ? text : `${text} (${weightText} of the grade)`;
  });
  return [overall, { text: categoryTexts.join('\n') }];
}

function formatCompactResult(
  { adjustedPct, status, isDropped }: ClassAssignmentResult,
  scale: GradeScale,
  decimalSeparator: DecimalSeparator,
): string {
  const text = joinDetails(
    (adjustedPct !== null || status === 'none') &&
      formatPercentAndGrade(adjustedPct, scale, decimalSeparator),
    status !== 'none' && status,
  );
  return isDropped ? `${text} *` : text;
}

/** Puts the second half of `rows` beside the first half. */
function arrangeSideBySide(rows: string[][]): string[][] {
  const leftCount = Math.ceil(rows.length / 2);
  return rows.slice(0, leftCount).map((row, index) => [...row, ...(rows[leftCount + index] ?? [])]);
}

/**
 * Builds a report for each student, with no rank and no other student's name. Marks that would
 * overflow one page are abbreviated and set in two columns.
 */
export function buildStudentReports(
  { grades, students, comments }: StudentReportsInput,
  context: PrintContext,
): PrintDocument {
  const { decimalSeparator, languageTag } = context;
  const { schoolClass } = grades.records;
  const subtitle = joinDetails(formatClassTitle(schoolClass), formatPrintDate(context));
  const commentTextsByStudentId = new Map(
    comments.filter(({ approved }) => approved).map(({ studentId, text }) => [studentId, text]),
  );
  const entries = grades.records.assignments.map((assignment) => ({
    assignment,
    dueText: assignment.dueDate === null ? '' : formatShortDate(assignment.dueDate, languageTag),
    shortTitle: truncateToLines(assignment.title, COMPACT_TITLE_WIDTH_PT - CELL_INSET_WIDTH_PT, 1),
  }));

  function buildReport(student: Student): PagedTable {
    const commentText = commentTextsByStudentId.get(student.id);
    const introduction = summarizeGrades(grades, student.id, decimalSeparator);
    if (commentText !== undefined) introduction.push({ text: commentText });
    const heading = { title: formatStudentName(student), subtitle, introduction };
    const results = entries.map((entry) => ({
      ...entry,
      result: grades.getAssignmentResult(student.id, entry.assignment.id),
    }));

    const detailedRows = results.map(({ assignment, dueText, result }) => [
      assignment.title,
      dueText,
      ...formatResultCells(result, assignment, schoolClass, decimalSeparator),
    ]);
    const detailedReport = { ...heading, columns: DETAILED_COLUMNS, rows: detailedRows };
    if (paginateRows(detailedReport).length === 1) return detailedReport;

    const compactRows = results.map(({ assignment, shortTitle, result }) => [
      shortTitle,
      formatCompactResult(result, getAssignmentScale(assignment, schoolClass), decimalSeparator),
    ]);
    const columns = [...COMPACT_COLUMNS, ...COMPACT_COLUMNS];
    return { ...heading, columns, rows: arrangeSideBySide(compactRows) };
  }

  const [firstStudent] = students;
  const namePart =
    firstStudent && students.length === 1 ? formatStudentName(firstStudent) : 'Student reports';
  const pages = students.flatMap((student) => renderTablePages(buildReport(student)));
  return createPrintDocument([namePart, schoolClass.name], pages);
}
