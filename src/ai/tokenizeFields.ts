import type { NameTokenizer } from '@/domain/privacy/createNameTokenizer';

/** ISO 639 codes of the languages whose English name is also a person's name. */
const LANGUAGE_CODES = new Map([
  ['english', 'en'],
  ['french', 'fr'],
  ['german', 'deu'],
  ['dutch', 'nl'],
  ['welsh', 'cy'],
  ['irish', 'ga'],
  ['danish', 'da'],
  ['thai', 'th'],
  ['malay', 'ms'],
]);

/** Falls back to the language's code, so that a student named French does not hide "French". */
export function tokenizeLanguage(tokenizer: NameTokenizer, language: string): string {
  const tokenizedLanguage = tokenizer.tokenizeText(language);
  const code = LANGUAGE_CODES.get(language.trim().toLowerCase());
  return tokenizedLanguage !== language && code ? tokenizer.tokenizeText(code) : tokenizedLanguage;
}

/** Returns the token for the given name, or for all of `displayName` if it starts with an initial. */
export function tokenizeGivenName(tokenizer: NameTokenizer, displayName: string): string {
  const [givenName = ''] = displayName.split(/\s+/);
  const token = tokenizer.tokenizeText(givenName);
  return token === givenName ? tokenizer.tokenizeText(displayName) : token;
}
