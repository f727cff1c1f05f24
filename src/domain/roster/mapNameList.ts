import { isEmailAddress, quoteExcerpt } from './cells';
import { hasSeveralWords, isNameSuffix, isParticle, splitAtCommas } from './personNames';
import type { MappedTable } from './rosterTypes';

import { UserFacingError } from '@/domain/UserFacingError';

const LIST_MARKER_PATTERN =
  /^\s*(?:[(#]?\d{1,4}(?:[.):、]|\s[-–])\s*|\d{1,2} +|[-–—*+]\s+|[•◦▪‣·●○☐]\s*|-(?=\p{L}))(?=\D)/u;
const TITLE_PATTERN =
  /:$|^#|\b(class|classlist|roster|register|period|homeroom|students|pupils|exported|generated|klasse|klassenliste|kursliste)\b/i;
const MAX_TITLE_LINE_COUNT = 5;

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}

function isSentence(line: string): boolean {
  const words = line.split(' ');
  const lowerCaseWordCount = words.filter(
    (word) => /^\p{Ll}/u.test(word) && !isParticle(word),
  ).length;
  const hasSentenceEnd = /[.!?]$/.test(line);
  return line.includes('。') || lowerCaseWordCount >= (hasSentenceEnd ? 3 : 6);
}

function assertIsName(text: string): void {
  if (!/\p{L}/u.test(text) || isEmailAddress(text) || isSentence(text)) {
    throw new UserFacingError(
      `This doesn’t look like a roster: ${quoteExcerpt(text)} isn’t a name. Put one name on each line.`,
    );
  }
}

/** Counts the leading lines with a title word, or with a digit when the last line has none. */
function countTitleLines(lines: string[]): number {
  const hasNumberedNames = /\d/.test(lines.at(-1) ?? '');
  const isTitle = (line: string): boolean =>
    TITLE_PATTERN.test(line) || (!hasNumberedNames && /\d/.test(line));
  const titleLineCount = lines.findIndex((line) => !isTitle(line));
  return titleLineCount > MAX_TITLE_LINE_COUNT ? 0 : Math.max(0, titleLineCount);
}

/** Splits at commas, keeping a suffix such as "Jr." with the part before it. */
function splitNameParts(line: string): string[] {
  const parts: string[] = [];
  for (const part of splitAtCommas(line)) {
    parts.push(isNameSuffix(part) && parts.length > 0 ? `${parts.pop()}, ${part}` : part);
  }
  return parts;
}

/** Returns the names on a line. One comma means "Family, Given"; more separate several names. */
function splitLine(line: string, isOnlyLine: boolean): string[] {
  if (line.includes(';'))
    return line
      .split(';')
      .map((name) => name.trim())
      .filter(Boolean);

  const parts = splitNameParts(line);
  const [firstWord = ''] = line.split(' ');
  const areFullNames = parts.every(hasSeveralWords);
  const isAmbiguousPair =
    parts.length === 2 && isOnlyLine && areFullNames && !isParticle(firstWord);
  if (parts.length <= 2 && !isAmbiguousPair) return [line];
  if (parts.length > 2 && (isOnlyLine || areFullNames)) {
    return parts.flatMap((part) => part.split(/(?:^| )(?:and|&) /)).filter(Boolean);
  }
  throw new UserFacingError(
    `${quoteExcerpt(line)} could be one student or several. Put each student on their own line, given name first.`,
  );
}

/** Builds a one-column table from cleaned lines that hold only names. */
export function mapNameList(allLines: string[]): MappedTable {
  const lines = allLines
    .map(removeListMarker)
    .filter((line) => /[\p{L}\p{N}]/u.test(line) && !/^\d+[.)]$/.test(line));
  if (lines.length === 0) throw new UserFacingError('No names found. Put one name on each line.');

  const titleLineCount = countTitleLines(lines);
  const nameLines = lines.slice(titleLineCount);
  const names = nameLines.flatMap((line) => {
    // Sentences contain commas too, so they are rejected before the line is split.
    splitAtCommas(line).forEach(assertIsName);
    return splitLine(line, nameLines.length === 1);
  });
  return {
    table: { headers: null, rows: names.map((name) => [name]) },
    mapping: { nameColumns: { kind: 'full', columnIndex: 0 }, idColumnIndexes: [] },
    warnings: lines
      .slice(0, titleLineCount)
      .map((line) => `Left out the heading ${quoteExcerpt(line)}.`),
  };
}
