import {
  computeNormalizedWeightPct,
  computeTotalWeightPct,
  suggestWeightPct,
} from './categoryWeights';

function buildWeights(...weights: number[]) {
  return weights.map((weightPct) => ({ weightPct }));
}

test('the total of decimal weights is exact', () => {
  expect(computeTotalWeightPct(buildWeights(33.3, 33.3, 33.3, 0.1))).toBe(100);
});

test('a weight is normalized by the total', () => {
  expect(computeNormalizedWeightPct({ weightPct: 50 }, buildWeights(50, 25))).toBe(66.7);
});

test('a normalized weight is 0 when the total is 0', () => {
  expect(computeNormalizedWeightPct({ weightPct: 0 }, buildWeights(0, 0))).toBe(0);
});

test('the suggested weight completes 100', () => {
  expect(suggestWeightPct(buildWeights(33.33, 33.33))).toBe(33.34);
});

test('the suggested weight is the mean once the total reaches 100', () => {
  expect(suggestWeightPct(buildWeights(60, 40))).toBe(50);
});
