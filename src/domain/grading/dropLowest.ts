import {
  compareFractions,
  computeWeightedMean,
  type Fraction,
  type WeightedValue,
} from './fraction';

export interface DropResult<Item> {
  droppedItems: Item[];
  /** The weighted mean of the remaining items. */
  mean: Fraction;
}

/** Sorts `items` by weight × (value − `mean`), ascending: the first lowers `mean` the most. */
function sortByContribution<Item extends WeightedValue>(
  items: readonly Item[],
  mean: Fraction,
): Item[] {
  return items
    .map((item) => {
      const { value, weight } = item;
      const difference = value.numerator * mean.denominator - mean.numerator * value.denominator;
      // The common factor `mean.denominator` is omitted, because it does not affect the order.
      const contribution = { numerator: weight * difference, denominator: value.denominator };
      return { item, contribution };
    })
    .sort((left, right) => compareFractions(left.contribution, right.contribution))
    .map(({ item }) => item);
}

function dropFirst<Item extends WeightedValue>(items: Item[], dropCount: number): DropResult<Item> {
  return {
    droppedItems: items.slice(0, dropCount),
    mean: computeWeightedMean(items.slice(dropCount)),
  };
}

/**
 * Drops the `dropLimit` items whose removal gives the highest weighted mean, and always keeps
 * one. `items` must not be empty, and every weight must be positive.
 */
export function dropLowest<Item extends WeightedValue>(
  items: readonly Item[],
  dropLimit: number,
): DropResult<Item> {
  const dropCount = Math.min(dropLimit, items.length - 1);
  if (dropCount === 0) return { droppedItems: [], mean: computeWeightedMean(items) };

  const lowestFirst = [...items].sort((left, right) => compareFractions(left.value, right.value));
  let best = dropFirst(lowestFirst, dropCount);
  if (items.every(({ weight }) => weight === items[0]?.weight)) return best;

  // With unequal weights the lowest values are not always the best to drop: 0/1 matters less than
  // 50/100. This is Dinkelbach's method, which takes a polynomial number of iterations. Each one
  // raises the mean, and a mean that cannot be raised is the maximum.
  while (true) {
    const candidate = dropFirst(sortByContribution(lowestFirst, best.mean), dropCount);
    if (compareFractions(candidate.mean, best.mean) <= 0) return best;
    best = candidate;
  }
}
