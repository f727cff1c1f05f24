import { UserFacingError } from '@/domain/UserFacingError';

import { isEmailAddress, quoteExcerpt } from './cells';
import { isNameHeader } from './headerRoles';
import { hasSeveralWords, isNameSuffix, isParticle, splitAtCommas } from './personNames';
import type { MappedTable } from './rosterTypes';

/** Matches "1.", "(2)", "3 -", a bare number under 100, a dash or a bullet. */
const LIST_MARKER_PATTERN =
  /^\s*(?:[(#]?\d{1,4}(?:[.):、]|\s[-–])\s*|\d{1,2} +|[-–—*+]\s+|[•◦▪‣·●○☐]\s*|-(?=\p{L}))(?=\D)/u;
const TITLE_PATTERN =
  /:$|^#|\b(class|classlist|roster|register|report|period|homeroom|students|pupils|exported|generated|klasse|klassenliste|kursliste)\b/i;
const MAX_TITLE_LINE_COUNT = 5;

export function removeListMarker(line: string): string {
  return line.replace(LIST_MARKER_PATTERN, '');
}

function isSentence(line: string): boolean {
  const words = line.split(' ');
  const lowerCaseWordCount = words.filter(
    (word) => /^\p{Ll}/u.test(word) && !isParticle(word),
  ).length;
  if (/[.!?]$/.test(line) && lowerCaseWordCount >= 3) return true;
  // Names typed in lower case are short between their commas.
  return (
    line.includes('。') ||
    (lowerCaseWordCount >= 6 && line.split(/[,;]/).some((part) => part.split(' ').length > 6))
  );
}

function assertIsName(text: string): void {
  if (!/\p{L}/u.test(text) || isEmailAddress(text) || isSentence(text)) {
    throw new UserFacingError(
      `This doesn’t look like a roster: ${quoteExcerpt(text)} isn’t a name. Put one name on each line.`,
    );
  }
}

/** Counts the leading lines with a header, a title word, or a digit when the last line has none. */
export function countTitleLines(lines: string[]): number {
  const hasNumberedNames = /\d/.test(lines.at(-1) ?? '');
  const isTitle = (line: string, index: number): boolean =>
    isNameHeader(line) ||
    TITLE_PATTERN.test(line) ||
    (!hasNumberedNames && /\d/.test(line)) ||
    (index === 0 && isNameHeader(lines[1] ?? ''));
  const firstNameIndex = lines.findIndex((line, index) => !isTitle(line, index));
  if (firstNameIndex === -1) return lines.some(isNameHeader) ? lines.length : 0;
  return firstNameIndex > MAX_TITLE_LINE_COUNT ? 0 : firstNameIndex;
}

/** Returns a warning for each title line that is left out, apart from a plain column header. */
export function describeTitleLines(lines: string[]): string[] {
  return lines
    .filter((line) => !isNameHeader(line))
    .map((line) => `Left out the heading ${quoteExcerpt(line)}.`);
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

  const titleLineCount = countTitleLines(lines);
  const nameLines = lines.slice(titleLineCount);
  if (nameLines.length === 0)
    throw new UserFacingError('No students found. Put one name on each line.');

  const names = nameLines.flatMap((line) => {
    // A sentence contains commas too, so it is rejected before the line is split.
    assertIsName(line);
    return splitLine(line, nameLines.length === 1);
  });
  return {
    table: { headers: null, rows: names.map((name) => [name]) },
    mapping: { nameColumns: { kind: 'full', columnIndex: 0 }, idColumnIndexes: [] },
    warnings: describeTitleLines(lines.slice(0, titleLineCount)),
  };
}
