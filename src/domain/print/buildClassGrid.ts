import { range } from 'd3-array';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { type DecimalSeparator, formatNumber, formatPercent } from '@/domain/format/numbers';
import type { ClassAssignmentResult, ClassGrades } from '@/domain/grading/gradeClassRecords';
import { convertPercentToGrade } from '@/domain/grading/gradingSystems';

import { CONTENT_WIDTH_PT, renderTablePages, type TableColumn } from './pagedTable';
import {
  createPrintDocument,
  formatClassTitle,
  formatPrintDate,
  type PrintContext,
  type PrintDocument,
} from './printDocument';

const VALUE_COLUMN_WIDTH_PT = 43;
const MAXIMUM_VALUE_COLUMN_COUNT = 8;

const STATUS_CODES = { none: '', missing: 'M', excused: 'EX', incomplete: 'INC', late: 'L' };
const LEGEND = 'Scores before penalties. L late, M missing, EX excused, INC incomplete, * dropped.';

interface GridColumn {
  label: string;
  formatCell: (student: Student) => string;
}

function formatScoreCell(result: ClassAssignmentResult, separator: DecimalSeparator): string {
  const scoreText = result.rawScore === null ? '' : formatNumber(result.rawScore, separator);
  return `${scoreText} ${STATUS_CODES[result.status]}`.trim() + (result.isDropped ? '*' : '');
}

function listGridColumns(grades: ClassGrades, separator: DecimalSeparator): GridColumn[] {
  const { schoolClass, assignments, categories } = grades.records;
  const getOverallPct = ({ id }: Student): number | null => grades.getStudentGrade(id).overallPct;
  const assignmentColumns = assignments.map((assignment): GridColumn => ({
    label: `${assignment.title} /${formatNumber(assignment.maxPoints, separator)}`,
    formatCell: ({ id }) =>
      formatScoreCell(grades.getAssignmentResult(id, assignment.id), separator),
  }));
  const categoryColumns = categories.map(({ name }, index): GridColumn => ({
    label: name,
    formatCell: ({ id }) =>
      formatPercent(grades.getCategoryResults(id)[index]?.percent ?? null, separator),
  }));
  return [
    { label: 'Overall', formatCell: (student) => formatPercent(getOverallPct(student), separator) },
    {
      label: 'Grade',
      formatCell: (student) =>
        convertPercentToGrade(getOverallPct(student), schoolClass, separator),
    },
    ...(categories.length > 1 ? categoryColumns : []),
    ...assignmentColumns,
  ];
}

/** Splits `columns` into the fewest groups that fit a page, as evenly as possible. */
function splitColumns(columns: GridColumn[]): GridColumn[][] {
  const groupCount = Math.ceil(columns.length / MAXIMUM_VALUE_COLUMN_COUNT);
  const getStartIndex = (groupIndex: number): number =>
    Math.ceil((groupIndex * columns.length) / groupCount);
  return range(groupCount).map((groupIndex) =>
    columns.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1)),
  );
}

/** Builds every active student's totals and scores, with the names repeated on each page. */
export function buildClassGrid(grades: ClassGrades, context: PrintContext): PrintDocument {
  const { schoolClass, students } = grades.records;
  const activeStudents = students.filter(({ archived }) => !archived);
  const dateText = formatPrintDate(context);
  const columnGroups = splitColumns(listGridColumns(grades, context.decimalSeparator));

  const pages = columnGroups.flatMap((gridColumns, groupIndex) => {
    const nameWidthPt = CONTENT_WIDTH_PT - gridColumns.length * VALUE_COLUMN_WIDTH_PT;
    const valueColumns = gridColumns.map(({ label }): TableColumn => ({
      label,
      widthPt: VALUE_COLUMN_WIDTH_PT,
      isCentered: true,
      isLabelVertical: true,
    }));
    const partText = columnGroups.length > 1 && `Part ${groupIndex + 1} of ${columnGroups.length}`;
    return renderTablePages({
      title: formatClassTitle(schoolClass),
      subtitle: `${LEGEND}\n${joinDetails(dateText, partText)}`,
      columns: [{ label: 'Student', widthPt: nameWidthPt }, ...valueColumns],
      rows: activeStudents.map((student) => [
        formatStudentName(student),
        ...gridColumns.map(({ formatCell }) => formatCell(student)),
      ]),
    });
  });
  return createPrintDocument([schoolClass.name, 'Class grid'], pages);
}
