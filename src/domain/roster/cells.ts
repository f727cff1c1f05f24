const EXCERPT_LENGTH = 40;

/** Removes invisible characters, collapses whitespace and unwraps Excel's `="00417"` text form. */
export function cleanCell(text: string): string {
  return text
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^="([^"]*)"$/, '$1')
    .normalize('NFC');
}

/** Cleans every cell and drops the empty rows. */
export function cleanRows(rows: string[][]): string[][] {
  return rows
    .filter((row) => row.some(Boolean))
    .map((row) => row.map(cleanCell))
    .filter((row) => row.some(Boolean));
}

/** Pads each row with empty cells to the length of the longest. */
export function padRows(rows: string[][]): string[][] {
  const columnCount = rows.reduce((maximum, row) => Math.max(maximum, row.length), 0);
  return rows.map((row) => [...row, ...new Array<string>(columnCount - row.length).fill('')]);
}

export function isEmailAddress(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text);
}

/** Returns whether `predicate` holds for more than half of `items`. */
export function isTrueForMajority<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): boolean {
  return items.filter(predicate).length * 2 > items.length;
}

/** Quotes the start of `text` for a message. */
export function quoteExcerpt(text: string): string {
  return text.length > EXCERPT_LENGTH ? `“${text.slice(0, EXCERPT_LENGTH)}…”` : `“${text}”`;
}

/** Returns the column's cells that are not empty. */
export function getColumnValues(rows: string[][], columnIndex: number): string[] {
  return rows.map((row) => row[columnIndex] ?? '').filter(Boolean);
}
