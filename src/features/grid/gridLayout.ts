/** Cells have fixed sizes, so their text grows no further than this. */
export const MAXIMUM_FONT_SCALE = 1.4;

const COMPACT_MAXIMUM_WIDTH = 640;
const COMPACT_SIZES = { name: 116, overall: 64, column: 80, titleCharacter: 7.2 };
const REGULAR_SIZES = { name: 208, overall: 112, column: 104, titleCharacter: 7.4 };
const NAME_MAXIMUM_WIDTH_RATIO = 0.3;
const ROW_HEIGHT = 52;
const HEADER_HEIGHT = 64;

export interface GridLayout {
  /** Omits avatars and stacks the overall grade, to leave room for scores. */
  isCompact: boolean;
  nameWidth: number;
  overallWidth: number;
  columnWidth: number;
  /** The visible width of the assignment columns. */
  scrollingWidth: number;
  /** About how many characters of a title fit on one line of a column's header. */
  titleLineLength: number;
  rowHeight: number;
  headerHeight: number;
}

/** Sizes the cells of a grid `width` points wide. A few columns stretch to fill that width. */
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
  const columnWidth = Math.floor(Math.max(sizes.column * scale, scrollingWidth / columnCount));
  return {
    isCompact,
    nameWidth,
    overallWidth,
    columnWidth,
    titleLineLength: Math.floor(columnWidth / (sizes.titleCharacter * scale)),
    scrollingWidth,
    rowHeight: Math.round(ROW_HEIGHT * scale),
    headerHeight: Math.round(HEADER_HEIGHT * scale),
  };
}

/** Truncates each word longer than `lineLength`, which would otherwise break across two lines. */
export function truncateLongWords(title: string, lineLength: number): string {
  return title.replace(/\S+/gu, (word) => {
    const characters = [...word];
    return characters.length > lineLength
      ? `${characters.slice(0, lineLength - 2).join('')}…`
      : word;
  });
}
