import { sum } from 'd3-array';

import { createFraction, roundToOneDecimal } from '@/domain/grading/fraction';

/** Returns the mean of one-decimal `percentages`, rounded once, half up; `null` when empty. */
export function computeAverage(percentages: readonly number[]): number | null {
  if (percentages.length === 0) return null;
  const totalTenths = sum(percentages, (percent) => Math.round(percent * 10));
  return roundToOneDecimal(createFraction(totalTenths, percentages.length * 10));
}

/** Returns the median of one-decimal `percentages`, rounded once, half up; `null` when empty. */
export function computeMedian(percentages: readonly number[]): number | null {
  const ascending = [...percentages].sort((left, right) => left - right);
  const middleIndex = (ascending.length - 1) / 2;
  return computeAverage(ascending.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
