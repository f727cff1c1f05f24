/** Cells have fixed sizes, so their text grows no further than this. */
export const MAXIMUM_FONT_SCALE = 1.4;

const COMPACT_MAXIMUM_WIDTH = 640;
const COMPACT_SIZES = { name: 112, overall: 62, minimumColumn: 72, titleFont: 11 };
const REGULAR_SIZES = { name: 176, overall: 92, minimumColumn: 78, titleFont: 12 };
const NAME_MAXIMUM_WIDTH_RATIO = 0.3;
const ROW_HEIGHT = 48;
const HEADER_HEIGHT = 64;

export interface GridLayout {
  /** Omits avatars and stacks the overall grade, to leave room for scores. */
  isCompact: boolean;
  nameWidth: number;
  overallWidth: number;
  columnWidth: number;
  /** The visible width of the assignment columns. */
  scrollingWidth: number;
  /** The system's text scale, within the limits of a cell. */
  textScale: number;
  /** Before `textScale` is applied. */
  titleFontSize: number;
  rowHeight: number;
  headerHeight: number;
}

/** Sizes the cells of a grid `width` points wide. A whole number of columns fills that width. */
export function computeGridLayout(
  width: number,
  fontScale: number,
  columnCount: number,
): GridLayout {
  const scale = Math.min(Math.max(fontScale, 1), MAXIMUM_FONT_SCALE);
  const isCompact = width < COMPACT_MAXIMUM_WIDTH * scale;
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;
  const nameWidth = Math.round(Math.min(sizes.name * scale, width * NAME_MAXIMUM_WIDTH_RATIO));
  const overallWidth = Math.round(sizes.overall * scale);
  const scrollingWidth = width - nameWidth - overallWidth;
  const fittingCount = Math.max(Math.floor(scrollingWidth / (sizes.minimumColumn * scale)), 1);
  const columnWidth = Math.floor(scrollingWidth / Math.min(fittingCount, columnCount));
  return {
    isCompact,
    nameWidth,
    overallWidth,
    columnWidth,
    scrollingWidth,
    textScale: scale,
    titleFontSize: sizes.titleFont,
    rowHeight: Math.round(ROW_HEIGHT * scale),
    headerHeight: Math.round(HEADER_HEIGHT * scale),
  };
}
