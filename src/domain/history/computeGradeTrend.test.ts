import fc from 'fast-check';

import { buildTermRecords } from '@test/buildTermRecords';

import { buildGradeBreakdown } from './buildGradeBreakdown';
import { computeGradeTrend } from './computeGradeTrend';

const CURRENT_DATE = '2027-03-11';

function computePercentages(records) {
  return computeGradeTrend(records, CURRENT_DATE).map(({ overallPct }) => overallPct);
}

describe('computeGradeTrend', () => {
  it('gives the running grade after each mark', () => {
    expect(computePercentages(buildTermRecords({ id: 'spring' }, [50, 70, 90]))).toEqual([
      50, 60, 70,
    ]);
  });

  it('has no point for an unmarked assignment', () => {
    expect(computePercentages(buildTermRecords({ id: 'spring' }, [50, null, 90]))).toEqual([
      50, 70,
    ]);
  });

  it('has at most 12 points', () => {
    const records = buildTermRecords({ id: 'spring' }, Array(100).fill(50));

    expect(computePercentages(records)).toHaveLength(12);
  });

  it('ends at the current grade', () => {
    const scoresArbitrary = fc.array(fc.option(fc.nat(100)), { maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(scoresArbitrary, fc.nat(3), (scores, dropLowest) => {
        const records = buildTermRecords({ id: 'spring' }, scores);
        records.categories[0].dropLowest = dropLowest;

        expect(computePercentages(records).at(-1) ?? null).toBe(
          buildGradeBreakdown(records, CURRENT_DATE).overallPct,
        );
      }),
    );
  });
});
