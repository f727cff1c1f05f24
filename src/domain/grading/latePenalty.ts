import Big from 'big.js';

import type { GradingRules } from '@/domain/entities/schoolClass';

/** Returns the percentage of a score that `daysLate` removes, at most `latePenaltyCapPct`. */
export function computeLatePenaltyPct(
  daysLate: number,
  rules: Pick<GradingRules, 'latePenaltyPctPerDay' | 'latePenaltyCapPct'>,
): number {
  const uncappedPct = new Big(rules.latePenaltyPctPerDay).times(daysLate).toNumber();
  return Math.min(uncappedPct, rules.latePenaltyCapPct);
}
