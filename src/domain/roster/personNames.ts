const SUFFIX_PATTERN = /^([JS][Rr]|[js]r|[JS]nr|II|III|IV)\.?$/;

const PARTICLES = new Set(
  'af al av bin da das de degli dei del della den der des di do dos du el la las le los st. ten ter van vom von zu zum zur'.split(
    ' ',
  ),
);

export function isParticle(word: string): boolean {
  return PARTICLES.has(word.toLowerCase());
}

export function hasSeveralWords(text: string): boolean {
  return text.includes(' ');
}

export function isNameSuffix(text: string): boolean {
  return SUFFIX_PATTERN.test(text);
}

/** Splits at commas and drops the empty parts. */
export function splitAtCommas(text: string): string[] {
  return text
    .split(/[,，、]/)
    .map((part) => part.trim())
    .filter(Boolean);
}

/** Rewrites "Family, Given" as "Given Family". A suffix such as "Jr." goes last, after a comma. */
export function formatFullName(text: string): string {
  const parts = splitAtCommas(text);
  const [familyName = '', ...givenNames] = parts.filter((part) => !isNameSuffix(part));
  const name = [...givenNames, familyName].join(' ');
  return [name, ...parts.filter(isNameSuffix)].filter(Boolean).join(', ');
}

/**
 * Returns the part of a "Given Family" name that an index files it under: the last word before any
 * suffix, with its capitalized particles. "von Schäfer" files under S and "De Luca" under D.
 */
export function getFamilySortName(displayName: string): string {
  const words = displayName.split(/[\s,]+/).filter((word) => word !== '' && !isNameSuffix(word));
  const startIndex = words.findIndex(
    (word, index) => index > 0 && /^\p{Lu}/u.test(word) && words.slice(index, -1).every(isParticle),
  );
  return words.slice(startIndex).join(' ');
}
