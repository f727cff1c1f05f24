import { group } from 'd3-array';

import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatShortDate } from '@/domain/format/localDates';
import { formatCount } from '@/domain/format/numbers';
import type { OutstandingWorkItem } from '@/domain/statistics/outstandingWork';

import { renderTablePages, type TableColumn } from './pagedTable';
import {
  createPrintDocument,
  formatClassTitle,
  formatPrintDate,
  type PrintContext,
  type PrintDocument,
} from './printDocument';

const TITLE = 'Chase list';

const COLUMNS: TableColumn[] = [
  { label: 'Student', widthPt: 140 },
  { label: 'Work', widthPt: 150 },
  { label: 'Status', widthPt: 60 },
  { label: 'Due', widthPt: 50 },
  { label: 'Overdue', widthPt: 54 },
  { label: 'Done', widthPt: 36, isCentered: true },
];

/** Builds the chase list of `items`, in their order. Each class starts a new page. */
export function buildOutstandingWorkList(
  items: OutstandingWorkItem[],
  context: PrintContext,
): PrintDocument {
  const dateText = formatPrintDate(context);
  const dueDates = new Set(items.flatMap(({ assignment }) => assignment.dueDate ?? []));
  const dueTextsByDate = new Map<string | null, string>(
    Array.from(dueDates, (date) => [date, formatShortDate(date, context.languageTag)]),
  );
  const itemsByClassId = group(items, ({ schoolClass }) => schoolClass.id);
  const classes = [
    ...new Map(items.map(({ schoolClass }) => [schoolClass.id, schoolClass])).values(),
  ];

  const pages = classes.flatMap((schoolClass) => {
    const rows = (itemsByClassId.get(schoolClass.id) ?? []).map((item) => [
      formatStudentName(item.student),
      item.assignment.title,
      item.status,
      dueTextsByDate.get(item.assignment.dueDate) ?? '',
      item.daysOverdue ? formatCount(item.daysOverdue, 'day') : '',
      '',
    ]);
    const subtitle = joinDetails(formatClassTitle(schoolClass), dateText);
    return renderTablePages({ title: TITLE, subtitle, columns: COLUMNS, rows });
  });
  if (pages.length === 0) {
    const introduction = [{ text: 'Nobody owes any work.' }];
    pages.push(
      ...renderTablePages({
        title: TITLE,
        subtitle: dateText,
        introduction,
        columns: COLUMNS,
        rows: [],
      }),
    );
  }
  const classNames = classes.length === 1 ? classes.map(({ name }) => name) : [];
  return createPrintDocument([TITLE, ...classNames], pages);
}
