import { mergeRegions, padRegion } from './regions';
import type { AnalyzedPage, PageRegion, PageWord } from './types';

export const HEADER_RATIO_RANGE = { minimum: 0.02, maximum: 0.5 } as const;

const PREVIEW_PADDING_RATIO = 0.3;

/** Limits `ratio` to `HEADER_RATIO_RANGE`, in thousandths. */
export function clampHeaderRatio(ratio: number): number {
  const { minimum, maximum } = HEADER_RATIO_RANGE;
  return Math.round(Math.min(Math.max(ratio, minimum), maximum) * 1000) / 1000;
}

/** Returns the words whose centre is above the header line. */
export function getHeaderWords(page: AnalyzedPage, headerHeightRatio: number): PageWord[] {
  return page.words.filter(({ region }) => region.y + region.height / 2 < headerHeightRatio);
}

/** Returns the input for `matchStudentName`. */
export function getHeaderText(page: AnalyzedPage, headerHeightRatio: number): string {
  return getHeaderWords(page, headerHeightRatio)
    .map((word) => word.text)
    .join(' ');
}

/**
 * Returns a region of `aspectRatio` around the header's words, or the page's whole width if none
 * was recognized.
 */
export function getHeaderPreviewRegion(
  page: AnalyzedPage,
  headerHeightRatio: number,
  aspectRatio: number,
): PageRegion {
  const regions = getHeaderWords(page, headerHeightRatio).map((word) => word.region);
  const bounds =
    regions.length === 0
      ? { x: 0, y: 0, width: 1, height: headerHeightRatio }
      : padRegion(regions.reduce(mergeRegions), page, PREVIEW_PADDING_RATIO);
  const widthPerHeight = (aspectRatio * page.height) / page.width;
  const width = Math.max(bounds.width, bounds.height * widthPerHeight);
  const height = width / widthPerHeight;
  const y = Math.max(bounds.y - (height - bounds.height) / 2, 0);
  return { x: bounds.x, y, width, height };
}

/** Returns the regions that reach below the header line, including those that straddle it. */
export function getBodyRegions(regions: PageRegion[], headerHeightRatio: number): PageRegion[] {
  return regions.filter((region) => region.y + region.height > headerHeightRatio);
}
