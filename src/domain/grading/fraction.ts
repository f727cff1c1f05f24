import Big from 'big.js';

/** An exact rational number. `denominator` is positive; the fraction need not be reduced. */
export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

/** Both arguments must be integers. */
export function createFraction(numerator: number, denominator: number): Fraction {
  return { numerator: BigInt(numerator), denominator: BigInt(denominator) };
}

function computeGreatestCommonDivisor(left: bigint, right: bigint): bigint {
  return right === 0n ? left : computeGreatestCommonDivisor(right, left % right);
}

export interface WeightedValue {
  value: Fraction;
  /** A non-negative integer. */
  weight: bigint;
}

/** Returns Σ(weight × value) ÷ Σ weight. The weights must not sum to 0. */
export function computeWeightedMean(items: readonly WeightedValue[]): Fraction {
  // The least common denominator keeps the integers small, however many items there are.
  let commonDenominator = 1n;
  for (const { value } of items) {
    const divisor = computeGreatestCommonDivisor(commonDenominator, value.denominator);
    commonDenominator *= value.denominator / divisor;
  }
  let weightedSum = 0n;
  let totalWeight = 0n;
  for (const { value, weight } of items) {
    weightedSum += weight * value.numerator * (commonDenominator / value.denominator);
    totalWeight += weight;
  }
  return { numerator: weightedSum, denominator: commonDenominator * totalWeight };
}

/** A comparator for ascending order. */
export function compareFractions(left: Fraction, right: Fraction): number {
  const leftProduct = left.numerator * right.denominator;
  const rightProduct = right.numerator * left.denominator;
  if (leftProduct === rightProduct) return 0;
  return leftProduct < rightProduct ? -1 : 1;
}

/** Returns a function that divides with one rounding, half up, to `decimalCount` decimals. */
function createRoundingFunction(decimalCount: number): (fraction: Fraction) => number {
  const RoundingBig = Big();
  RoundingBig.DP = decimalCount;
  RoundingBig.RM = Big.roundHalfUp;
  return ({ numerator, denominator }) =>
    new RoundingBig(numerator.toString()).div(denominator.toString()).toNumber();
}

export const roundToOneDecimal = createRoundingFunction(1);

export const roundToTwoDecimals = createRoundingFunction(2);

/** Converts a ratio to its displayed percentage: 5/6 gives 83.3. */
export function roundToPercent({ numerator, denominator }: Fraction): number {
  return roundToOneDecimal({ numerator: numerator * 100n, denominator });
}

export const BASIS_POINTS_PER_UNIT = 10_000;

/** Converts a percentage with at most two decimals to an integer: 4.35 gives 435. */
export function toBasisPoints(percent: number): number {
  return new Big(percent).times(100).toNumber();
}
