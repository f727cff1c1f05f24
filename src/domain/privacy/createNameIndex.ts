import { hasUnspacedScript, splitWords, type Word } from './splitWords';

/** UTF-16 offsets: `start` is inclusive and `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface NameIndex {
  /** Returns the keys of the one-word names and name parts that have `length` characters. */
  getKeysOfLength(length: number): ReadonlySet<string>;
  /** Returns the ranges of `text` that hold a name or a part of one, in order, without overlap. */
  findNames(text: string): TextRange[];
}

/** What may separate the words of one name: spaces, a full stop, a hyphen or an apostrophe. */
const NAME_GAP_PATTERN = /^[ \u00a0\u3000.·・'‘’`´\u02b9-\u02bf\u2010-\u2013-]{0,2}$/;

const TRANSLITERATIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function transliterateName(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => TRANSLITERATIONS[letter] ?? letter);
}

function getWordKeys(text: string): string[] {
  return splitWords(text).map((word) => word.key);
}

/** An initial or a number identifies nobody, and replacing it would corrupt "a", "I" and scores. */
function isIdentifying(keys: string[]): boolean {
  const text = keys.join('');
  return hasUnspacedScript(text) || (text.length > 1 && /\p{L}/u.test(text));
}

/** False for text that is empty, one letter or a number. */
export function canIdentifyStudent(text: string): boolean {
  return isIdentifying(getWordKeys(text));
}

/** Splits a name written without a space, such as 王小明 or 山田太郎, before its last two characters. */
function splitUnspacedName(keys: string[]): string[][] {
  const isUnspacedName =
    (keys.length === 3 || keys.length === 4) &&
    keys.every((key) => /^[\u3400-\u9fff\uac00-\ud7af]$/.test(key));
  return isUnspacedName
    ? [keys.slice(0, -2), keys.slice(-2)].filter((part) => part.length > 1)
    : [];
}

/** Lists the word sequences that refer to `name`: itself, "Anne-Marie", "AnneMarie" and "Anne". */
function listPhrases(name: string): string[][] {
  const nameKeys = getWordKeys(name);
  const compounds = name.split(/[\s,]+/).map(getWordKeys);
  const parts = name.split(/[^\p{L}\p{M}]+/u).map(getWordKeys);
  const spacedWords = nameKeys.filter((key) => !hasUnspacedScript(key)).map((key) => [key]);
  const concatenations = [nameKeys, ...compounds].map((keys) => [keys.join('')]);
  return [
    nameKeys,
    ...splitUnspacedName(nameKeys),
    ...[...compounds, ...parts, ...spacedWords, ...concatenations].filter(isIdentifying),
  ];
}

/** Indexes `names` so that the cost of a search depends on the text, not on the number of names. */
export function createNameIndex(names: string[]): NameIndex {
  const phrases = new Set<string>();
  const phrasePrefixes = new Set<string>();
  const spellings = new Set(names.flatMap((name) => [name.toLowerCase(), transliterateName(name)]));
  for (const keys of Array.from(spellings).flatMap(listPhrases)) {
    phrases.add(keys.join(' '));
    keys.forEach((_, index) => phrasePrefixes.add(keys.slice(0, index + 1).join(' ')));
  }

  const keysByLength = new Map<number, Set<string>>();
  for (const phrase of phrases) {
    if (phrase.includes(' ')) continue;
    keysByLength.set(
      phrase.length,
      (keysByLength.get(phrase.length) ?? new Set<string>()).add(phrase),
    );
  }

  /** Returns the end offset of the longest phrase that starts at `words[firstIndex]`. */
  function findPhraseEnd(text: string, words: Word[], firstIndex: number): number | null {
    let phraseEnd: number | null = null;
    let phrase = '';
    let previousWord: Word | undefined;
    for (let index = firstIndex; ; index += 1) {
      const word = words[index];
      if (!word) return phraseEnd;
      const gap = previousWord ? text.slice(previousWord.end, word.start) : '';
      phrase = previousWord ? `${phrase} ${word.key}` : word.key;
      if (!phrasePrefixes.has(phrase) || !NAME_GAP_PATTERN.test(gap)) return phraseEnd;
      if (phrases.has(phrase)) phraseEnd = word.end;
      previousWord = word;
    }
  }

  /** Returns the end offset of the name in a possessive without an apostrophe: "Mayas Heft". */
  function findPossessiveStemEnd(text: string, word: Word): number | null {
    const isCapitalizedWithSuffix = /^\p{Lu}.{2,}s$/u.test(text.slice(word.start, word.end));
    return isCapitalizedWithSuffix && phrases.has(word.key.slice(0, -1)) ? word.end - 1 : null;
  }

  function findNames(text: string): TextRange[] {
    const words = splitWords(text);
    const ranges: TextRange[] = [];
    words.forEach((word, index) => {
      if (word.start < (ranges.at(-1)?.end ?? 0)) return;
      const end = findPhraseEnd(text, words, index) ?? findPossessiveStemEnd(text, word);
      if (end !== null) ranges.push({ start: word.start, end });
    });
    return ranges;
  }

  return { getKeysOfLength: (length) => keysByLength.get(length) ?? new Set(), findNames };
}
