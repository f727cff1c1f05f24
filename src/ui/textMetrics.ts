import { max, sum } from 'd3-array';

export interface Size {
  width: number;
  height: number;
}

interface TextConstraints {
  lineWidth: number;
  lineCount?: number;
  fontSize: number;
}

const MINIMUM_FONT_SIZE = 12;
/** A word that fits its line only below this size is split instead, at `SPLIT_WORD_FONT_SIZE`. */
const WHOLE_WORD_MINIMUM_FONT_SIZE = 14;
const SPLIT_WORD_FONT_SIZE = 22;
const MINIMUM_SHRINK_RATIO = 0.75;

const IDEOGRAPH_RANGES = '\\u2e80-\\ud7af\\uf900-\\ufaff\\uff00-\\uffef\\u{20000}-\\u{3ffff}';

/** Matches the runs that line breaking keeps whole. A line can end at any ideograph or hyphen. */
const WORD_PATTERN = new RegExp(`[${IDEOGRAPH_RANGES}]|[^\\s${IDEOGRAPH_RANGES}-]+-?|-`, 'gu');

/** Matches a character outside the Latin, Greek and Cyrillic blocks that Inter covers. */
const FALLBACK_FONT_PATTERN = /[^\u0020-\u052f\u1e00-\u206f]/u;

/** Upper estimates of bold advance widths, in em. The first matching pattern applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/\p{Mn}/u, 0],
  [/[ijlI]/u, 0.28],
  [/[frt.,'’()]/u, 0.41],
  [/-/u, 0.47],
  [/[acesvxyzkoEFJL]/u, 0.61],
  [/[bdghnpqu]/u, 0.63],
  [/[mwMжмфшщыю]/u, 0.93],
  [/[WæœÆŒЖМФШЩЫЮ%@…]/u, 1.06],
  [/\p{Lu}/u, 0.79],
  [/[\u0020-\u052f\u1e00-\u206f]/u, 0.68],
  [/[\u0590-\u06ff]/u, 0.75],
];
const DEFAULT_CHARACTER_WIDTH = 1.1;
const SPACE_WIDTH = 0.3;

interface Word {
  text: string;
  startIndex: number;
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
    text: match[0],
    startIndex: match.index,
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

export function needsFallbackFont(text: string): boolean {
  return FALLBACK_FONT_PATTERN.test(text);
}

/** Returns the line height of `text` as a multiple of its font size. */
export function getLineHeightRatio(text: string): number {
  return needsFallbackFont(text) ? 1.6 : 1.25;
}

/** Returns the width, in em, of the widest run in `text` that line breaking keeps whole. */
export function estimateLongestWordWidth(text: string): number {
  return max(splitWords(text), ({ width }) => width) ?? 0;
}

/**
 * Returns the largest font size, up to `maximumFontSize`, at which bold `text` is estimated to fit
 * in `box`. The platform's own shrinking is not enough, because it splits words that would fit
 * whole at a smaller size.
 */
export function fitFontSize(text: string, box: Size, maximumFontSize: number): number {
  const words = splitWords(text);
  const lineHeight = getLineHeightRatio(text);
  const wholeWordFontSize = box.width / estimateLongestWordWidth(text);
  const widthFontSize =
    wholeWordFontSize >= WHOLE_WORD_MINIMUM_FONT_SIZE ? wholeWordFontSize : SPLIT_WORD_FONT_SIZE;

  let fontSize = Math.floor(Math.min(maximumFontSize, widthFontSize));
  while (
    fontSize > MINIMUM_FONT_SIZE &&
    countLines(words, box.width / fontSize) * lineHeight * fontSize > box.height
  ) {
    fontSize -= 1;
  }
  return Math.max(fontSize, MINIMUM_FONT_SIZE);
}

/** `lineWidth` is in em. */
function truncateWord(word: string, lineWidth: number): string {
  const characters = [...word];
  let remainingWidth = lineWidth - estimateCharacterWidth('…');
  const endIndex = characters.findIndex((character) => {
    remainingWidth -= estimateCharacterWidth(character);
    return remainingWidth < 0;
  });
  return `${characters.slice(0, endIndex).join('')}…`;
}

/** Ends `text` at a truncated word on its last line, where the platform would add a second ellipsis. */
function truncateWideWords(text: string, lineWidth: number, lineCount: number): string {
  const words = splitWords(text);
  const wordIndex = words.findIndex(({ width }) => width > lineWidth);
  const word = words[wordIndex];
  if (word === undefined) return text;
  const head = text.slice(0, word.startIndex) + truncateWord(word.text, lineWidth);
  const tail = text.slice(word.startIndex + word.text.length).trimStart();
  const remainingLineCount = lineCount - countLines(words.slice(0, wordIndex), lineWidth) - 1;
  if (tail === '' || remainingLineCount <= 0) return head;
  return `${head} ${truncateWideWords(tail, lineWidth, remainingLineCount)}`;
}

/**
 * Makes every word of `text` fit `lineWidth`: first with a font size slightly below `fontSize`,
 * then by truncating the words that are still too wide.
 */
export function fitWholeWords(
  text: string,
  { lineWidth, lineCount = Infinity, fontSize }: TextConstraints,
): { text: string; fontSize: number } {
  const wholeWordFontSize = Math.floor(lineWidth / estimateLongestWordWidth(text));
  const minimumFontSize = Math.max(fontSize * MINIMUM_SHRINK_RATIO, MINIMUM_FONT_SIZE);
  const fittedFontSize = Math.min(Math.max(wholeWordFontSize, minimumFontSize), fontSize);
  return {
    text: truncateWideWords(text, lineWidth / fittedFontSize, lineCount),
    fontSize: fittedFontSize,
  };
}

/**
 * Returns the words that fit one line of `lineWidth` em, then any remainder as a second line. The
 * first line has at least one word.
 */
export function splitIntoTwoLines(text: string, lineWidth: number): string[] {
  const words = splitWords(text);
  let usedWidth = 0;
  const overflowingWord = words.find(({ width, gapWidth }, index) => {
    usedWidth += gapWidth + width;
    return index > 0 && usedWidth > lineWidth;
  });
  if (overflowingWord === undefined) return [text];
  const { startIndex } = overflowingWord;
  return [text.slice(0, startIndex).trimEnd(), text.slice(startIndex)];
}

/** Replaces the space after a number with a no-break space, as in "28 students" and "8 Jan". */
export function joinNumbersToWords(text: string): string {
  return text.replace(/(\d) (?=\p{L})/gu, '$1\u00a0');
}
