import { max, sum } from 'd3-array';

export interface Size {
  width: number;
  height: number;
}

const MINIMUM_FONT_SIZE = 12;
/** A word is split between lines only if keeping it whole needs a smaller font than this. */
const WORD_SPLIT_FONT_SIZE = 22;

const IDEOGRAPH_RANGES = '\\u2e80-\\ud7af\\uf900-\\ufaff\\uff00-\\uffef\\u{20000}-\\u{3ffff}';

/** Matches the runs that line breaking keeps whole. A line can end at any ideograph or hyphen. */
const WORD_PATTERN = new RegExp(`[${IDEOGRAPH_RANGES}]|[^\\s${IDEOGRAPH_RANGES}-]+-?|-`, 'gu');

/** Matches a character outside the Latin, Greek and Cyrillic blocks that Inter covers. */
const FALLBACK_FONT_PATTERN = /[^\u0020-\u052f\u1e00-\u206f]/u;

/** Upper estimates of bold advance widths, in em. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/\p{Mn}/u, 0],
  [/[ijlI.,'’]/u, 0.34],
  [/[frt()-]/u, 0.47],
  [/[mwMWæœÆŒжмфшщыюЖМФШЩЫЮ%@]/u, 1.06],
  [/\p{Lu}/u, 0.79],
  [/[\u0020-\u052f\u1e00-\u206f]/u, 0.68],
  [/[\u0590-\u06ff]/u, 0.75],
];
const DEFAULT_CHARACTER_WIDTH = 1.1;
const SPACE_WIDTH = 0.3;

interface Word {
  /** In em. */
  width: number;
  /** The width of the space before the word, unless it starts a line. */
  gapWidth: number;
}

function estimateCharacterWidth(character: string): number {
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
}

function splitWords(text: string): Word[] {
  return [...text.matchAll(WORD_PATTERN)].map((match) => ({
    width: sum([...match[0]], estimateCharacterWidth),
    gapWidth: text[match.index - 1] === ' ' ? SPACE_WIDTH : 0,
  }));
}

function countLines(words: Word[], lineWidth: number): number {
  let lineCount = 0;
  let remainingWidth = 0;
  for (const { width, gapWidth } of words) {
    if (gapWidth + width <= remainingWidth) {
      remainingWidth -= gapWidth + width;
    } else {
      const wordLineCount = Math.ceil(width / lineWidth);
      lineCount += wordLineCount;
      remainingWidth = wordLineCount * lineWidth - width;
    }
  }
  return lineCount;
}

/**
 * Returns the largest font size, up to `maximumFontSize`, at which bold `text` is estimated to fit
 * in `box`. The platform's own shrinking is not enough, because it splits words that would fit
 * whole at a smaller size.
 */
export function fitFontSize(text: string, box: Size, maximumFontSize: number): number {
  const words = splitWords(text);
  const lineHeight = FALLBACK_FONT_PATTERN.test(text) ? 1.6 : 1.25;
  const wholeWordFontSize = box.width / (max(words, ({ width }) => width) ?? 1);

  let fontSize = Math.floor(
    Math.min(maximumFontSize, Math.max(wholeWordFontSize, WORD_SPLIT_FONT_SIZE)),
  );
  while (
    fontSize > MINIMUM_FONT_SIZE &&
    countLines(words, box.width / fontSize) * lineHeight * fontSize > box.height
  ) {
    fontSize -= 1;
  }
  return Math.max(fontSize, MINIMUM_FONT_SIZE);
}
