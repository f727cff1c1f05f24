import { normalizeName } from '@/domain/roster/normalizeName';

/** A comparison unit of a text, at the UTF-16 offsets `start` (inclusive) to `end` (exclusive). */
export interface Word {
  /** The word without letter case or accents. */
  key: string;
  start: number;
  end: number;
}

// Thai, Lao, Tibetan, Myanmar, Khmer, kana, Han and Hangul. Korean has spaces, but attaches
// particles to names.
const UNSPACED_CHARACTER =
  '[\\u0e00-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3005\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff' +
  '\\uac00-\\ud7af\\uf900-\\ufaff\\uff66-\\uff9d\\u{20000}-\\u{3ffff}]';
// The vowels and finals of decomposed Hangul, the voicing marks of kana, and variation selectors.
const UNSPACED_SUFFIX = '[\\u1160-\\u11ff\\u3099\\u309a\\uff9e\\uff9f\\ufe00-\\ufe0f]';
// Unicode classifies the apostrophes U+02B9 to U+02BF as letters.
const SPACED_LETTER = `(?!${UNSPACED_CHARACTER}|[\\u02b9-\\u02bf])\\p{L}`;
// Combining marks, the soft hyphen and the zero-width joiners.
const SPACED_SUFFIX = '[\\p{M}\\u00ad\\u200c\\u200d]';

const WORD_PATTERN = new RegExp(
  `${UNSPACED_CHARACTER}${UNSPACED_SUFFIX}*|(?:${SPACED_LETTER}${SPACED_SUFFIX}*)+|\\p{Nd}+`,
  'gu',
);
const UNSPACED_PATTERN = new RegExp(UNSPACED_CHARACTER, 'u');

// Hebrew and Arabic vowel points, variation selectors and invisible characters.
const IGNORED_PATTERN =
  /[\u0591-\u05c7]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u00ad|\u0640|\u200c|\u200d/g;

function createKey(word: string): string {
  // The lower case of Σ depends on its position in the word.
  return normalizeName(word).replace(IGNORED_PATTERN, '').replace(/ς/g, 'σ');
}

export function hasUnspacedScript(text: string): boolean {
  return UNSPACED_PATTERN.test(text);
}

/**
 * Splits `text` into runs of letters and runs of digits. In a script without spaces each
 * character is one word, so a sequence of words matches any substring.
 */
export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    key: createKey(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}
