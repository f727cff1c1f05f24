import { group, range } from 'd3-array';
import { scaleThreshold } from 'd3-scale';

import { computeMedian } from './averages';
import type { StudentPercentage } from './studentPercentages';

export interface HistogramBin {
  /** Inclusive. */
  minimumPct: number;
  /** Inclusive: 0.1 below the next bin's minimum, and 100 for the top bin. */
  maximumPct: number;
  members: StudentPercentage[];
}

// Six bins is the most that leaves each bar a full touch target on a small phone.
const DEFAULT_BOUNDARIES = [50, 60, 70, 80, 90];
/** Used when the median is below 50, where the default would put most students in one bin. */
const LOW_MEDIAN_BOUNDARIES = [20, 30, 40, 50, 70];

/** Distributes one-decimal `percentages` over six bins from 0 to 100, keeping their order. */
export function computeHistogram(percentages: readonly StudentPercentage[]): HistogramBin[] {
  const median = computeMedian(percentages.map(({ percent }) => percent));
  const boundaries = median !== null && median < 50 ? LOW_MEDIAN_BOUNDARIES : DEFAULT_BOUNDARIES;
  const getBinIndex = scaleThreshold(boundaries, range(boundaries.length + 1));
  const membersByBinIndex = group(percentages, ({ percent }) => getBinIndex(percent));

  return [0, ...boundaries].map((minimumPct, binIndex) => {
    const nextMinimumPct = boundaries[binIndex];
    return {
      minimumPct,
      maximumPct: nextMinimumPct === undefined ? 100 : (nextMinimumPct * 10 - 1) / 10,
      members: membersByBinIndex.get(binIndex) ?? [],
    };
  });
}
