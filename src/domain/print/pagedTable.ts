import { max, sum } from 'd3-array';

import { joinDetails } from '@/domain/format/descriptions';

import { buildHtml, type Html } from './html';
import { BODY_FONT_SIZE_PT, estimateLineCount, truncateToLines } from './textMetrics';

// WebKit, which prints on iOS, does not repeat a table's header on later pages. So the rows are
// split here, by their estimated heights, into one complete table per page.

/** A4's width and Letter's height inside the margins, less the 7% by which WebKit enlarges text. */
export const CONTENT_WIDTH_PT = 490;
const CONTENT_HEIGHT_PT = 675;

const LINE_HEIGHT_PT = 12;
const TITLE_FONT_SIZE_PT = 15;
const TITLE_LINE_HEIGHT_PT = 18;
const BLOCK_SPACING_PT = 10;
const BOLD_WIDTH_RATIO = 1.08;
/** The padding and border of a cell. */
export const CELL_INSET_WIDTH_PT = 7;
const CELL_INSET_HEIGHT_PT = 3;
const VERTICAL_LABEL_LENGTH_PT = 84;

export interface TableColumn {
  label: string;
  /** The widths of a table's columns add up to at most `CONTENT_WIDTH_PT`. */
  widthPt: number;
  isCentered?: boolean;
  /** Rotates the label, and shortens it to fit. */
  isLabelVertical?: boolean;
}

export interface Paragraph {
  text: string;
  isStrong?: boolean;
}

export interface PagedTable {
  /** Repeated on every page, like `subtitle` and the column labels. */
  title: string;
  subtitle: string;
  /** Printed once, above the table. */
  introduction?: Paragraph[];
  columns: TableColumn[];
  rows: string[][];
}

function estimateRowHeightPt(cells: string[], columns: TableColumn[], fontSizePt: number): number {
  const lineCount = max(columns, ({ widthPt }, index) =>
    estimateLineCount(cells[index] ?? '', widthPt - CELL_INSET_WIDTH_PT, fontSizePt),
  );
  return (lineCount ?? 1) * LINE_HEIGHT_PT + CELL_INSET_HEIGHT_PT;
}

function estimateHeaderHeightPt({ title, subtitle, columns }: PagedTable): number {
  const titleSizePt = TITLE_FONT_SIZE_PT * BOLD_WIDTH_RATIO;
  const labels = columns.map(({ label }) => label);
  const labelHeightPt = columns.some(({ isLabelVertical }) => isLabelVertical)
    ? VERTICAL_LABEL_LENGTH_PT + CELL_INSET_HEIGHT_PT
    : estimateRowHeightPt(labels, columns, BODY_FONT_SIZE_PT * BOLD_WIDTH_RATIO);
  return (
    estimateLineCount(title, CONTENT_WIDTH_PT, titleSizePt) * TITLE_LINE_HEIGHT_PT +
    estimateLineCount(formatPageSubtitle(subtitle, 98, 99), CONTENT_WIDTH_PT) * LINE_HEIGHT_PT +
    BLOCK_SPACING_PT +
    labelHeightPt
  );
}

function estimateParagraphHeightPt({ text }: Paragraph): number {
  return estimateLineCount(text, CONTENT_WIDTH_PT) * LINE_HEIGHT_PT + BLOCK_SPACING_PT;
}

/** Returns the rows of each page. The first page has none if the introduction fills it. */
export function paginateRows(table: PagedTable): string[][][] {
  const availableHeightPt = CONTENT_HEIGHT_PT - estimateHeaderHeightPt(table);
  let usedHeightPt = sum(table.introduction ?? [], estimateParagraphHeightPt);
  let pageRows: string[][] = [];
  const pages = [pageRows];
  for (const row of table.rows) {
    const rowHeightPt = estimateRowHeightPt(row, table.columns, BODY_FONT_SIZE_PT);
    if (usedHeightPt > 0 && usedHeightPt + rowHeightPt > availableHeightPt) {
      pageRows = [];
      pages.push(pageRows);
      usedHeightPt = 0;
    }
    pageRows.push(row);
    usedHeightPt += rowHeightPt;
  }
  return pages;
}

function formatPageSubtitle(subtitle: string, pageIndex: number, pageCount: number): string {
  return joinDetails(subtitle, pageCount > 1 && `Page ${pageIndex + 1} of ${pageCount}`);
}

function renderLabel({ label, widthPt, isLabelVertical }: TableColumn): Html {
  if (!isLabelVertical) return buildHtml`${label}`;
  const lineCount = Math.floor((widthPt - CELL_INSET_WIDTH_PT) / LINE_HEIGHT_PT);
  const text = truncateToLines(label, VERTICAL_LABEL_LENGTH_PT, lineCount);
  return buildHtml`<span class="vertical" style="height: ${VERTICAL_LABEL_LENGTH_PT}pt">${text}</span>`;
}

function renderTableHead(columns: TableColumn[]): Html {
  const totalWidthPt = sum(columns, ({ widthPt }) => widthPt);
  const cells = columns.map((column) => {
    const widthPct = ((column.widthPt / totalWidthPt) * 100).toFixed(2);
    return buildHtml`<th class="${column.isCentered ? 'center' : null}" style="width: ${widthPct}%">${renderLabel(column)}</th>`;
  });
  return buildHtml`<thead><tr>${cells}</tr></thead>`;
}

function renderRow(row: string[], columns: TableColumn[]): Html {
  const cells = columns.map(({ isCentered }, index) =>
    isCentered
      ? buildHtml`<td class="center">${row[index] ?? null}</td>`
      : buildHtml`<td>${row[index] ?? null}</td>`,
  );
  return buildHtml`<tr>${cells}</tr>`;
}

function renderParagraph({ text, isStrong }: Paragraph): Html {
  return buildHtml`<p class="paragraph ${isStrong ? 'strong' : null}">${text}</p>`;
}

/** Renders `table` as pages for `createPrintDocument`. */
export function renderTablePages(table: PagedTable): Html[] {
  const { title, subtitle, introduction = [], columns } = table;
  const tableHead = renderTableHead(columns);
  return paginateRows(table).map((rows, pageIndex, pages) => {
    const body = rows.map((row) => renderRow(row, columns));
    return buildHtml`
<header><h1>${title}</h1><p>${formatPageSubtitle(subtitle, pageIndex, pages.length)}</p></header>
${pageIndex === 0 ? introduction.map(renderParagraph) : null}
${rows.length > 0 ? buildHtml`<table>${tableHead}<tbody>${body}</tbody></table>` : null}`;
  });
}
