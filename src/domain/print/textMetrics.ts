import { sum } from 'd3-array';

export const BODY_FONT_SIZE_PT = 10;

const NARROW_CHARACTERS = new Set(" .,:;'!|()[]/-·fijlrtI");
const WIDE_CHARACTERS = new Set('mwMW%@');
/** Scripts from here on, such as Chinese, have square characters. */
const FIRST_FULL_WIDTH_CODE_POINT = 0x1100;
const ELLIPSIS = '…';

/** Approximates Helvetica, rounding up. */
function estimateCharacterWidthEm(character: string): number {
  if (NARROW_CHARACTERS.has(character)) return 0.32;
  if (WIDE_CHARACTERS.has(character)) return 0.95;
  if (character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE_POINT) return 1;
  return character === character.toLowerCase() ? 0.56 : 0.74;
}

function estimateWidthPt(text: string, fontSizePt = BODY_FONT_SIZE_PT): number {
  return sum(text, estimateCharacterWidthEm) * fontSizePt;
}

function estimateParagraphLineCount(text: string, widthPt: number, fontSizePt: number): number {
  const spaceWidthPt = estimateWidthPt(' ', fontSizePt);
  let lineCount = 1;
  let offsetPt = 0;
  for (const word of text.split(' ')) {
    const wordWidthPt = estimateWidthPt(word, fontSizePt);
    if (offsetPt > 0 && offsetPt + wordWidthPt > widthPt) {
      lineCount += 1;
      offsetPt = 0;
    }
    // A word that is wider than a line breaks within itself.
    lineCount += Math.floor(wordWidthPt / widthPt);
    offsetPt += (wordWidthPt % widthPt) + spaceWidthPt;
  }
  return lineCount;
}

/** Estimates the number of lines that `text` occupies when it wraps at `widthPt`. */
export function estimateLineCount(
  text: string,
  widthPt: number,
  fontSizePt = BODY_FONT_SIZE_PT,
): number {
  return sum(text.split('\n'), (line) => estimateParagraphLineCount(line, widthPt, fontSizePt));
}

/**
 * Shortens `text` to `maximumLineCount` lines of `widthPt`. It removes the middle, because titles
 * often differ only in a final number.
 */
export function truncateToLines(text: string, widthPt: number, maximumLineCount: number): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  let result = characters.join('');
  for (let keptCount = characters.length - 1; keptCount > 2; keptCount -= 1) {
    if (estimateLineCount(result, widthPt) <= maximumLineCount) break;
    const suffixLength = Math.ceil(keptCount / 3);
    const prefix = characters.slice(0, keptCount - suffixLength).join('');
    result = prefix.trimEnd() + ELLIPSIS + characters.slice(-suffixLength).join('').trimStart();
  }
  return result;
}
