import { buildAssignment, buildClass, buildMark } from '@test/recordBuilders';

import { computeAssignmentResult } from './computeAssignmentResult';

/** Computes a result out of 20 at 10% a day, numbering `attempts` from 1. */
function computeResult(attempts, { currentDate = '2027-03-11', ...ruleOverrides } = {}) {
  return computeAssignmentResult(
    attempts.map((fields, index) => buildMark({ attempt: index + 1, ...fields })),
    buildAssignment({ maxPoints: 20, dueDate: '2027-03-10' }),
    buildClass({ latePenaltyPctPerDay: 10, ...ruleOverrides }),
    currentDate,
  );
}

const LATE_ATTEMPT = { rawScore: 16, status: 'late', daysLate: 3 };

test('a late score has its raw score, penalty and adjusted values', () => {
  expect(computeResult([LATE_ATTEMPT])).toEqual({
    outcome: 'scored',
    isCounted: true,
    status: 'late',
    countedAttemptNumbers: [1],
    rawScore: 16,
    penaltyPct: 30,
    adjustedPct: 56,
    adjustedPoints: 11.2,
  });
});

test('a penalty with two decimals is exact', () => {
  const result = computeResult([LATE_ATTEMPT], { latePenaltyPctPerDay: 4.35 });

  expect(result).toMatchObject({ penaltyPct: 13.05, adjustedPct: 69.6, adjustedPoints: 13.91 });
});

test('daysLate has no effect unless the status is late', () => {
  expect(computeResult([{ ...LATE_ATTEMPT, status: 'none' }]).adjustedPct).toBe(80);
});

test('a late score of 0 has no penalty', () => {
  expect(computeResult([{ ...LATE_ATTEMPT, rawScore: 0 }]).penaltyPct).toBe(0);
});

test('overdue missing work is worth 0, whatever score it retains', () => {
  expect(computeResult([{ rawScore: 15, status: 'missing' }])).toMatchObject({
    outcome: 'overdue',
    isCounted: true,
    rawScore: null,
    adjustedPct: 0,
    adjustedPoints: 0,
  });
});

test.each([
  ['unmarked', []],
  ['unmarked', [{ status: 'late', daysLate: 1 }]],
  ['notYetDue', [{ status: 'missing' }]],
  ['incomplete', [{ rawScore: 4, status: 'incomplete' }]],
  ['excused', [{ status: 'excused' }, { rawScore: 18 }]],
])('the outcome is %s, and not counted, for %j', (outcome, attempts) => {
  expect(computeResult(attempts, { currentDate: '2027-03-10' })).toMatchObject({
    outcome,
    isCounted: false,
    rawScore: null,
    adjustedPct: null,
    adjustedPoints: null,
  });
});

test.each([
  ['highest', [2], 14],
  ['latest', [3], 11],
  ['average', [1, 2, 3], 13.67],
])('the %s retake rule counts attempts %j', (retakeRule, countedAttemptNumbers, rawScore) => {
  const result = computeResult([LATE_ATTEMPT, { rawScore: 14 }, { rawScore: 11 }], { retakeRule });

  expect(result).toMatchObject({ countedAttemptNumbers, rawScore });
});

test('the latest of equal highest attempts counts', () => {
  expect(computeResult([{ rawScore: 14 }, { rawScore: 14 }]).countedAttemptNumbers).toEqual([2]);
});

test('the penalty of averaged attempts is the share of their mean that was removed', () => {
  const result = computeResult([LATE_ATTEMPT, { rawScore: 16 }], { retakeRule: 'average' });

  expect(result.penaltyPct).toBe(15);
});

test.each([
  ['excused', 'any attempt is excused', [{ status: 'excused' }, { status: 'missing' }]],
  ['missing', 'the retake is missing', [{ rawScore: 10 }, { status: 'missing' }]],
  ['missing', 'a blank retake follows missing work', [{ status: 'missing' }, {}]],
  ['incomplete', 'a blank retake follows incomplete work', [{ status: 'incomplete' }, {}]],
  ['late', 'an earlier late attempt counts', [LATE_ATTEMPT, { rawScore: 5 }]],
  ['none', 'a retake replaces a late attempt', [LATE_ATTEMPT, { rawScore: 18 }]],
  ['none', 'a retake replaces missing work', [{ status: 'missing' }, { rawScore: 18 }]],
])('the displayed status is %s when %s', (expected, _condition, attempts) => {
  expect(computeResult(attempts).status).toBe(expected);
});
