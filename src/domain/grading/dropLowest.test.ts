import fc from 'fast-check';

import { dropLowest } from './dropLowest';
import { compareFractions, createFraction } from './fraction';

function createItem(earned, possible) {
  return { earned, possible, value: createFraction(earned, possible), weight: BigInt(possible) };
}

function computePooledRatio(items) {
  return createFraction(
    items.reduce((sum, { earned }) => sum + earned, 0),
    items.reduce((sum, { possible }) => sum + possible, 0),
  );
}

function listSubsets(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listSubsets(items.slice(index + 1), size - 1).map((subset) => [item, ...subset]),
  );
}

const itemsArbitrary = fc.array(
  fc
    .oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 2000 }))
    .chain((possible) => fc.nat(possible).map((earned) => createItem(earned, possible))),
  { minLength: 1, maxLength: 9 },
);

test('drops a large mediocre mark before a small zero', () => {
  const items = [createItem(0, 1), createItem(50, 100), createItem(100, 100)];

  const { droppedItems } = dropLowest(items, 1);

  expect(droppedItems.map(({ earned }) => earned)).toEqual([50]);
});

test('the mean equals the best that an exhaustive search finds', () => {
  fc.assert(
    fc.property(itemsArbitrary, fc.nat(5), (items, dropLimit) => {
      const subsets = listSubsets(items, Math.max(items.length - dropLimit, 1));
      const expected = subsets.map(computePooledRatio).sort(compareFractions).at(-1);

      expect(compareFractions(dropLowest(items, dropLimit).mean, expected)).toBe(0);
    }),
    { numRuns: 2000 },
  );
});

test('the mean belongs to the items that are not reported as dropped', () => {
  fc.assert(
    fc.property(itemsArbitrary, fc.nat(5), (items, dropLimit) => {
      const { droppedItems, mean } = dropLowest(items, dropLimit);

      const keptItems = items.filter((item) => !droppedItems.includes(item));
      expect(compareFractions(mean, computePooledRatio(keptItems))).toBe(0);
    }),
  );
});
