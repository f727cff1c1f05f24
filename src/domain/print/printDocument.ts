import type { SchoolClass } from '@/domain/entities/schoolClass';
import { createExportFileName } from '@/domain/export/createExportFileName';
import { joinDetails } from '@/domain/format/descriptions';
import { parseLocalDate } from '@/domain/format/localDates';
import type { DecimalSeparator } from '@/domain/format/numbers';

import { buildHtml, type Html } from './html';

export const PAGE_MARGIN_PT = 36;

/**
 * The height of an answer sheet's name. It ends within the top 15% of a Letter page even if a
 * renderer applies `PAGE_MARGIN_PT` twice and enlarges the content by 7%.
 */
export const NAME_HEADER_HEIGHT_PT = 42;

export interface PrintContext {
  /** The local date, as YYYY-MM-DD. */
  currentDate: string;
  languageTag: string;
  decimalSeparator: DecimalSeparator;
}

export interface PrintDocument {
  /** The name of the PDF, with its extension. */
  fileName: string;
  html: string;
}

// The heights in pagedTable.ts and textMetrics.ts follow from these sizes. iOS takes its margins
// from expo-print's options, so `@page` excludes it: only iOS supports `-webkit-touch-callout`.
const STYLES = buildHtml`
@supports not (-webkit-touch-callout: none) { @page { margin: ${PAGE_MARGIN_PT}pt; } }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { color: #000; background: #fff; font: 10pt/12pt Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
section + section { page-break-before: always; }
header { padding-bottom: 8pt; white-space: pre-line; }
h1 { font-size: 15pt; line-height: 18pt; padding-bottom: 2pt; }
.paragraph { padding-bottom: 8pt; white-space: pre-line; }
.strong { font-weight: bold; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { padding: 1pt 3pt; border: 0.75pt solid #000; text-align: left; white-space: pre-line; }
th { vertical-align: bottom; border-bottom-width: 1.5pt; }
td { vertical-align: top; }
.center { text-align: center; }
.vertical { display: inline-block; writing-mode: vertical-rl; transform: rotate(180deg); text-align: left; vertical-align: bottom; font-weight: normal; }
.name-header { height: ${NAME_HEADER_HEIGHT_PT}pt; margin-bottom: 48pt; overflow: hidden; border-bottom: 1.5pt solid #000; font-weight: bold; line-height: 1.2; }
.answer-line { height: 24pt; border-bottom: 0.75pt solid #000; }
`;

/** Wraps `pages`, each of which starts a new sheet. `nameParts` form the file name. */
export function createPrintDocument(nameParts: string[], pages: Html[]): PrintDocument {
  const { markup } = buildHtml`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${joinDetails(...nameParts)}</title>
<style>${STYLES}</style>
</head>
<body>${pages.map((page) => buildHtml`<section>${page}</section>`)}</body>
</html>`;
  return { fileName: createExportFileName(nameParts, 'pdf'), html: markup };
}

/** Formats the current date with its year: "11 March 2027". */
export function formatPrintDate({ currentDate, languageTag }: PrintContext): string {
  return parseLocalDate(currentDate).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

export function formatClassTitle({ name, term, section }: SchoolClass): string {
  return joinDetails(name, term, section);
}
