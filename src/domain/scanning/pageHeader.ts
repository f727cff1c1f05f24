import type { AnalyzedPage } from './types';

/** Returns the words whose centre is above the header line, as input for `matchStudentName`. */
export function getHeaderText(page: AnalyzedPage, headerHeightRatio: number): string {
  return page.words
    .filter(({ region }) => region.y + region.height / 2 < headerHeightRatio)
    .map((word) => word.text)
    .join(' ');
}
