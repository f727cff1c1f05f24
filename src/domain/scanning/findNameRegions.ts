import { distance } from 'fastest-levenshtein';

import type { NameIndex } from '@/domain/privacy/createNameIndex';
import { splitWords } from '@/domain/privacy/splitWords';

import { mergeRegions, padRegion } from './regions';
import type { AnalyzedPage, PageRegion, PageWord } from './types';

/** Recognizers draw tight boxes that can exclude accents, ascenders and descenders. */
const PADDING_RATIO = 0.25;

const CAPITALIZED_PATTERN = /^\P{L}*\p{Lu}/u;

const MISREAD_LETTERS: Record<string, string> = { 0: 'o', 1: 'l', 5: 's', '|': 'l', rn: 'm' };

function correctMisreadLetters(text: string): string {
  return text.replace(/[015|]|rn/g, (misread) => MISREAD_LETTERS[misread] ?? misread);
}

/** Stricter for lower case, which keeps "find" and "water" readable beside Finn and Walter. */
function getMaxEditDistance(nameLength: number, isCapitalized: boolean): number {
  if (!isCapitalized) return nameLength >= 7 ? 1 : 0;
  if (nameLength >= 8) return 2;
  return nameLength >= 4 ? 1 : 0;
}

function hasSimilarName(key: string, isCapitalized: boolean, nameIndex: NameIndex): boolean {
  if (nameIndex.getKeysOfLength(key.length).has(key)) return true;
  return [0, -1, 1, -2, 2].some((lengthDifference) => {
    const nameLength = key.length + lengthDifference;
    const maxDistance = getMaxEditDistance(nameLength, isCapitalized);
    if (maxDistance === 0 || Math.abs(lengthDifference) > maxDistance) return false;
    return Array.from(nameIndex.getKeysOfLength(nameLength)).some(
      // One edit leaves the first or the last letter intact, which is cheaper to compare.
      (nameKey) =>
        (maxDistance > 1 || nameKey[0] === key[0] || nameKey.at(-1) === key.at(-1)) &&
        distance(key, nameKey) <= maxDistance,
    );
  });
}

function isMisreadName(text: string, nameIndex: NameIndex): boolean {
  if (!/\p{L}/u.test(text)) return false;
  const isCapitalized = CAPITALIZED_PATTERN.test(text);
  const keys = new Set(
    [...splitWords(text), ...splitWords(correctMisreadLetters(text))].map((word) => word.key),
  );
  return Array.from(keys).some((key) => hasSimilarName(key, isCapitalized, nameIndex));
}

/** Detects a name that recognition split in two, such as "Oka for". */
function isSplitName(first: PageWord, second: PageWord, nameIndex: NameIndex): boolean {
  const [word, extraWord] = splitWords(first.text.replace(/-$/, '') + second.text);
  return (
    word !== undefined &&
    extraWord === undefined &&
    CAPITALIZED_PATTERN.test(first.text) &&
    /^\p{L}/u.test(second.text) &&
    nameIndex.getKeysOfLength(word.key.length).has(word.key)
  );
}

function findNameWords(words: PageWord[], nameIndex: NameIndex): Set<PageWord> {
  const nameRanges = nameIndex.findNames(words.map((word) => word.text).join(' '));
  const nameWords = new Set<PageWord>();
  let start = 0;
  words.forEach((word, index) => {
    const end = start + word.text.length;
    const isInNameRange = nameRanges.some((range) => range.start < end && range.end > start);
    if (isInNameRange || isMisreadName(word.text, nameIndex)) nameWords.add(word);
    const nextWord = words[index + 1];
    if (nextWord && isSplitName(word, nextWord, nameIndex)) nameWords.add(word).add(nextWord);
    start = end + 1;
  });
  return nameWords;
}

function isNextOnLine(previous: PageRegion, next: PageRegion): boolean {
  const nextCenterY = next.y + next.height / 2;
  const gap = next.x - (previous.x + previous.width);
  return (
    nextCenterY > previous.y &&
    nextCenterY < previous.y + previous.height &&
    Math.abs(gap) < previous.height
  );
}

/**
 * Returns a padded region for each roster name on the page, header included. Consecutive name
 * words on one line form one region.
 */
export function findNameRegions(page: AnalyzedPage, nameIndex: NameIndex): PageRegion[] {
  const nameWords = findNameWords(page.words, nameIndex);
  const regions: PageRegion[] = [];
  let previousRegion: PageRegion | undefined;
  for (const word of page.words) {
    if (!nameWords.has(word)) {
      previousRegion = undefined;
      continue;
    }
    let region = padRegion(word.region, page, PADDING_RATIO);
    if (previousRegion && isNextOnLine(previousRegion, region)) {
      region = mergeRegions(previousRegion, region);
      regions.pop();
    }
    regions.push(region);
    previousRegion = region;
  }
  return regions;
}
