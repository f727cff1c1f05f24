import { distance } from 'fastest-levenshtein';

import { hasUnspacedScript, splitWords } from '@/domain/privacy/splitWords';

interface StudentCandidate {
  studentId: string;
  /** From 0 to 1: 1 − edit distance ÷ the longer length. */
  similarity: number;
}

export interface StudentMatch {
  /** Set when exactly one student reaches the automatic match threshold. */
  matchedStudentId: string | null;
  /** At most three, best first. Students with nothing in common with the header are omitted. */
  candidates: StudentCandidate[];
}

const AUTO_MATCH_SIMILARITY = 0.85;
const CANDIDATE_COUNT = 3;

/** Field labels that would otherwise be compared as a given or family name. */
const LABEL_KEYS = new Set(['name', 'nom', 'nombre', 'date', 'datum', 'fecha', 'class', 'klasse']);

/** Consecutive header words, in written and in alphabetical order. */
interface WordWindow {
  text: string;
  sortedText: string;
}

function isNoise(key: string): boolean {
  return LABEL_KEYS.has(key) || /^\d/.test(key);
}

function joinKeys(keys: string[]): string {
  return keys.join(keys.every(hasUnspacedScript) ? '' : ' ');
}

function createWindow(keys: string[]): WordWindow {
  return { text: joinKeys(keys), sortedText: joinKeys([...keys].sort()) };
}

function listWindows(keys: string[], maxWordCount: number): WordWindow[] {
  return keys.flatMap((_, start) => {
    const longestWindow = keys.slice(start, start + maxWordCount);
    return longestWindow.map((_, index) => createWindow(longestWindow.slice(0, index + 1)));
  });
}

function computeSimilarity(first: string, second: string): number {
  const longerLength = Math.max(first.length, second.length);
  return (longerLength - distance(first, second)) / longerLength;
}

function computeBestSimilarity(nameKeys: string[], windows: WordWindow[]): number {
  const { sortedText } = createWindow(nameKeys);
  // A misread first letter changes the alphabetical order, so rotations are compared as well.
  const rotations = nameKeys.map((_, index) =>
    joinKeys([...nameKeys.slice(index), ...nameKeys.slice(0, index)]),
  );
  return windows.reduce(
    (bestSimilarity, wordWindow) =>
      Math.max(
        bestSimilarity,
        computeSimilarity(sortedText, wordWindow.sortedText),
        ...rotations.map((rotation) => computeSimilarity(rotation, wordWindow.text)),
      ),
    0,
  );
}

/** Matches the recognized text of a page header to `students`, ignoring case, accents and order. */
export function matchStudentName(
  headerText: string,
  students: { id: string; displayName: string }[],
): StudentMatch {
  const headerKeys = splitWords(headerText).map((word) => word.key);
  const windowCache = new Map<string, WordWindow[]>();

  function getWindows(nameKeys: string[]): WordWindow[] {
    // The extra word admits a name that recognition split in two.
    const maxWordCount = nameKeys.length + 1;
    // A name such as "Student 12" needs the header's numbers.
    const keepsNoise = nameKeys.some(isNoise);
    const cacheKey = `${maxWordCount}:${keepsNoise}`;
    const windows =
      windowCache.get(cacheKey) ??
      listWindows(
        keepsNoise ? headerKeys : headerKeys.filter((key) => !isNoise(key)),
        maxWordCount,
      );
    windowCache.set(cacheKey, windows);
    return windows;
  }

  const candidates = students
    .map(({ id, displayName }) => {
      const nameKeys = splitWords(displayName).map((word) => word.key);
      return { studentId: id, similarity: computeBestSimilarity(nameKeys, getWindows(nameKeys)) };
    })
    .filter((candidate) => candidate.similarity > 0)
    .sort((first, second) => second.similarity - first.similarity);

  const [match, competingMatch] = candidates.filter(
    (candidate) => candidate.similarity >= AUTO_MATCH_SIMILARITY,
  );
  return {
    matchedStudentId: match && !competingMatch ? match.studentId : null,
    candidates: candidates.slice(0, CANDIDATE_COUNT),
  };
}
