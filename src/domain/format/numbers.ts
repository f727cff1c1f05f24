export type DecimalSeparator = '.' | ',';

/** Displayed instead of a score, percentage or grade that does not exist. */
export const NO_VALUE_TEXT = '–';

/** Formats an already rounded `value`, without trailing zeros or digit grouping. */
export function formatNumber(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value).replace('.', decimalSeparator);
}

export function formatPercent(value: number | null, decimalSeparator: DecimalSeparator): string {
  return value === null ? NO_VALUE_TEXT : `${formatNumber(value, decimalSeparator)}%`;
}

const DECIMAL_PATTERN = /^-?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Matches "1,000" and "1.000", which mean one in some locales and a thousand in others. */
const DIGIT_GROUP_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses a number with either decimal separator. Returns `null` for other or ambiguous `text`. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || DIGIT_GROUP_PATTERN.test(trimmedText)) return null;
  const value = Number(trimmedText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

const COUNT_FORMAT = new Intl.NumberFormat('en');

/** Formats an integer `count` with an English noun: "1 student", "1,000 students". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
