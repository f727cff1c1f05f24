import { sum } from 'd3-array';

import type { Category } from '@/domain/entities/category';
import { createFraction, roundToPercent, toBasisPoints } from '@/domain/grading/fraction';

type Weighted = Pick<Category, 'weightPct'>;

const BASIS_POINTS_PER_PERCENT = 100;

function sumBasisPoints(categories: Weighted[]): number {
  return sum(categories, (category) => toBasisPoints(category.weightPct));
}

export function computeTotalWeightPct(categories: Weighted[]): number {
  return sumBasisPoints(categories) / BASIS_POINTS_PER_PERCENT;
}

/** Returns the normalized weight of `category`, one of `categories`, to one decimal. */
export function computeNormalizedWeightPct(category: Weighted, categories: Weighted[]): number {
  const total = sumBasisPoints(categories);
  if (total === 0) return 0;
  return roundToPercent(createFraction(toBasisPoints(category.weightPct), total));
}

/** Returns what `categories` leave of 100 or, if that is nothing, their mean weight. */
export function suggestWeightPct(categories: Weighted[]): number {
  const remainder = toBasisPoints(100) - sumBasisPoints(categories);
  if (remainder > 0) return remainder / BASIS_POINTS_PER_PERCENT;
  return Math.round(computeTotalWeightPct(categories) / categories.length);
}
