import { createNameIndex } from './createNameIndex';

export interface NameTokenizer {
  /** Replaces each name and name part with a token: S1, S2 and so on, one per distinct spelling. */
  tokenizeText(text: string): string;
  /** Replaces the tokens that this tokenizer issued, and leaves all other text unchanged. */
  restoreText(text: string): string;
}

/** The lookbehind excludes terms such as "KS3". */
const TOKEN_PATTERN = /(?<![A-Za-z])S\d+/g;
const RESTORABLE_PATTERN = new RegExp(`\\[S\\d+\\]|${TOKEN_PATTERN.source}`, 'g');

/** Creates the tokenizer for one request: tokenize its text fields, then restore its reply. */
export function createNameTokenizer(names: string[]): NameTokenizer {
  const nameIndex = createNameIndex(names);
  const plainTokens = new Map<string, string>();
  const bracketedTokens = new Map<string, string>();
  const spellingsByToken = new Map<string, string>();
  const reservedTokens = new Set<string>();
  let tokenNumber = 0;

  function reserveTokens(text: string): void {
    for (const literal of text.match(/S\d+/gi) ?? []) reservedTokens.add(literal.toUpperCase());
  }

  function getToken(spelling: string, isBracketed: boolean): string {
    const tokens = isBracketed ? bracketedTokens : plainTokens;
    const existingToken = tokens.get(spelling);
    if (existingToken !== undefined) return existingToken;

    do tokenNumber += 1;
    while (reservedTokens.has(`S${tokenNumber}`));
    const plainToken = `S${tokenNumber}`;
    const token = isBracketed ? `[${plainToken}]` : plainToken;
    tokens.set(spelling, token);
    // A model may drop the brackets, so both forms are restored.
    spellingsByToken.set(token, spelling).set(plainToken, spelling);
    return token;
  }

  /** A literal "S1" gets a token of its own if an earlier call already issued S1 for a name. */
  function escapeIssuedTokens(text: string): string {
    return text.replace(TOKEN_PATTERN, (literal) =>
      spellingsByToken.has(literal) ? getToken(literal, false) : literal,
    );
  }

  function tokenizeText(text: string): string {
    reserveTokens(text);
    let tokenizedText = '';
    let offset = 0;
    for (const { start, end } of nameIndex.findNames(text)) {
      // Brackets delimit a token that would merge with its neighbour: "王伟3" is not "S13".
      const isBracketed = /[A-Za-z]/.test(text.charAt(start - 1)) || /\d/.test(text.charAt(end));
      tokenizedText += escapeIssuedTokens(text.slice(offset, start));
      tokenizedText += getToken(text.slice(start, end), isBracketed);
      offset = end;
    }
    return tokenizedText + escapeIssuedTokens(text.slice(offset));
  }

  function restoreText(text: string): string {
    return text.replace(
      RESTORABLE_PATTERN,
      (match) =>
        spellingsByToken.get(match) ??
        match.replace(TOKEN_PATTERN, (token) => spellingsByToken.get(token) ?? token),
    );
  }

  names.forEach(reserveTokens);
  return { tokenizeText, restoreText };
}
