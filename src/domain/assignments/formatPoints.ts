/** Formats "1 point" or "7,5 points", with `formatNumber` for the locale's decimal separator. */
export function formatPoints(points: number, formatNumber: (value: number) => string): string {
  return `${formatNumber(points)} ${points === 1 ? 'point' : 'points'}`;
}
