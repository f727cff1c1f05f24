const LISTED_NAME_COUNT = 3;
const NON_ASCII_PATTERN = /[^ -~]/;

/**
 * Formats "José Núñez, Amara Okafor, Ben Carter and 25 more". Names with characters outside ASCII
 * come first, because only they reveal a file that was decoded wrongly.
 */
export function summarizeNames(names: readonly string[]): string {
  const listedNames = [
    ...names.filter((name) => NON_ASCII_PATTERN.test(name)),
    ...names.filter((name) => !NON_ASCII_PATTERN.test(name)),
  ].slice(0, LISTED_NAME_COUNT);
  const omittedCount = names.length - listedNames.length;
  return listedNames.join(', ') + (omittedCount > 0 ? ` and ${omittedCount} more` : '');
}
