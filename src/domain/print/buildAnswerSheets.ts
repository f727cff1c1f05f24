import type { AssignmentRecords } from '@/domain/entities/classRecords';
import { formatStudentName } from '@/domain/entities/student';
import { joinDetails } from '@/domain/format/descriptions';
import { formatNumber } from '@/domain/format/numbers';

import { buildHtml } from './html';
import { CONTENT_WIDTH_PT } from './pagedTable';
import {
  createPrintDocument,
  NAME_HEADER_HEIGHT_PT,
  type PrintContext,
  type PrintDocument,
} from './printDocument';
import { BODY_FONT_SIZE_PT, estimateLineCount, truncateToLines } from './textMetrics';

const ANSWER_LINE_COUNT = 21;
const NAME_FONT_SIZES_PT = [24, 16];
const NAME_LINE_HEIGHT_EM = 1.2;
/** Bold text is wider than `estimateLineCount` assumes. */
const NAME_WIDTH_PT = CONTENT_WIDTH_PT * 0.9;
const TITLE_WIDTH_PT = 290;

function chooseNameFontSizePt(name: string): number {
  const fontSizePt = NAME_FONT_SIZES_PT.find((sizePt) => {
    const lineCount = estimateLineCount(name, NAME_WIDTH_PT, sizePt);
    return lineCount * sizePt * NAME_LINE_HEIGHT_EM <= NAME_HEADER_HEIGHT_PT;
  });
  return fontSizePt ?? BODY_FONT_SIZE_PT;
}

/**
 * Builds one ruled page per active student. The name is the only text in the top 15% of the page,
 * which a scan reads on the device and never sends, and it appears nowhere else.
 */
export function buildAnswerSheets(
  records: Pick<AssignmentRecords, 'schoolClass' | 'students' | 'assignment'>,
  { decimalSeparator }: PrintContext,
): PrintDocument {
  const { schoolClass, students, assignment } = records;
  const subtitle = joinDetails(
    truncateToLines(schoolClass.name, TITLE_WIDTH_PT, 1),
    `Out of ${formatNumber(assignment.maxPoints, decimalSeparator)}`,
    'Keep the top of the page clear.',
  );
  const body = buildHtml`
<header><h1>${truncateToLines(assignment.title, TITLE_WIDTH_PT, 2)}</h1><p>${subtitle}</p></header>
${Array.from({ length: ANSWER_LINE_COUNT }, () => buildHtml`<div class="answer-line"></div>`)}`;

  const pages = students
    .filter(({ archived }) => !archived)
    .map(formatStudentName)
    .map(
      (name) =>
        buildHtml`<div class="name-header" style="font-size: ${chooseNameFontSizePt(name)}pt">${name}</div>${body}`,
    );
  return createPrintDocument(['Answer sheets', assignment.title], pages);
}
