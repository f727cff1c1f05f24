import type { AnalyzedPage, PageRegion } from './types';

/** Returns the words whose centre is above the header line, as input for `matchStudentName`. */
export function getHeaderText(page: AnalyzedPage, headerHeightRatio: number): string {
  return page.words
    .filter(({ region }) => region.y + region.height / 2 < headerHeightRatio)
    .map((word) => word.text)
    .join(' ');
}

/** Returns the regions that reach below the header line, including those that straddle it. */
export function getBodyRegions(regions: PageRegion[], headerHeightRatio: number): PageRegion[] {
  return regions.filter((region) => region.y + region.height > headerHeightRatio);
}
