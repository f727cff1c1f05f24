import fc from 'fast-check';

import { computeClassGrades } from './computeClassGrades';

const PROPERTY_OPTIONS = { numRuns: 1000 };
const STUDENTS = [{ id: 'student1', archived: false }];

const percentArbitrary = fc.oneof(
  fc.constantFrom(0, 10, 50, 100),
  fc.nat(10_000).map((basisPoints) => basisPoints / 100),
);

function createAttemptArbitrary(maxPoints) {
  return fc.record({
    rawScore: fc.option(fc.nat(maxPoints * 2).map((halfPoints) => halfPoints / 2)),
    status: fc.oneof(
      { weight: 4, arbitrary: fc.constantFrom('none', 'late') },
      { weight: 1, arbitrary: fc.constantFrom('missing', 'excused', 'incomplete') },
    ),
    daysLate: fc.nat(5),
  });
}

const assignmentArbitrary = fc
  .constantFrom(0.5, 3, 7.5, 12, 20, 30, 100, 999.5)
  .chain((maxPoints) =>
    fc.record({
      maxPoints: fc.constant(maxPoints),
      categoryId: fc.constantFrom('category0', 'category1'),
      dueDate: fc.constantFrom(null, '2027-03-10', '2027-03-11'),
      attempts: fc.array(createAttemptArbitrary(maxPoints), { maxLength: 3 }),
    }),
  );

const categoryArbitrary = fc.record({ weightPct: percentArbitrary, dropLowest: fc.nat(3) });

const inputArbitrary = fc
  .record({
    rules: fc.record({
      averagingMethod: fc.constantFrom('percent', 'points'),
      retakeRule: fc.constantFrom('highest', 'latest', 'average'),
      thresholdPct: fc.constant(60),
      latePenaltyPctPerDay: percentArbitrary,
      latePenaltyCapPct: percentArbitrary,
    }),
    categories: fc.tuple(categoryArbitrary, categoryArbitrary),
    assignments: fc.array(assignmentArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
  })
  .map(({ rules, categories, assignments }) => ({
    rules,
    currentDate: '2027-03-11',
    students: STUDENTS,
    categories: categories.map((category, index) => ({ ...category, id: `category${index}` })),
    assignments: assignments.map((assignment, index) => ({ ...assignment, id: `a${index}` })),
    marks: assignments.flatMap(({ attempts }, assignmentIndex) =>
      attempts.map((fields, index) => ({
        ...fields,
        studentId: 'student1',
        assignmentId: `a${assignmentIndex}`,
        attempt: index + 1,
      })),
    ),
  }));

function computeOverallPct(input) {
  return computeClassGrades(input)[0].overallPct;
}

// The reference shares no code with the calculation. A rational is [numerator, denominator].

const toRational = (value) => [BigInt(Math.round(value * 100)), 100n];
const add = (left, right) => [left[0] * right[1] + right[0] * left[1], left[1] * right[1]];
const multiply = (left, right) => [left[0] * right[0], left[1] * right[1]];
const divide = (left, right) => multiply(left, [right[1], right[0]]);
const computeSum = (values) => values.reduce(add, [0n, 1n]);
const computeMean = (values) => divide(computeSum(values), toRational(values.length));
const findMaximum = (values) =>
  values.reduce((best, value) => (value[0] * best[1] > best[0] * value[1] ? value : best));

function computeReferencePoints({ attempts, dueDate }, { rules, currentDate }) {
  const statuses = attempts.map(({ status }) => status);
  if (statuses.includes('excused')) return null;
  const scores = attempts
    .filter(({ rawScore, status }) => rawScore !== null && ['none', 'late'].includes(status))
    .map(({ rawScore, status, daysLate }) => {
      const uncappedPct = status === 'late' ? rules.latePenaltyPctPerDay * daysLate : 0;
      const retainedPct = toRational(100 - Math.min(uncappedPct, rules.latePenaltyCapPct));
      return divide(multiply(toRational(rawScore), retainedPct), toRational(100));
    });
  if (scores.length === 0) {
    const isOverdue = dueDate === null || dueDate < currentDate;
    return statuses.includes('missing') && isOverdue ? toRational(0) : null;
  }
  const { retakeRule } = rules;
  if (retakeRule === 'average') return computeMean(scores);
  return retakeRule === 'highest' ? findMaximum(scores) : scores.at(-1);
}

function computeReferenceCategoryRatio(marks, dropCount, averagingMethod) {
  if (dropCount > 0 && marks.length > 1) {
    const subsets = marks.map((dropped) => marks.filter((mark) => mark !== dropped));
    return findMaximum(
      subsets.map((subset) =>
        computeReferenceCategoryRatio(subset, dropCount - 1, averagingMethod),
      ),
    );
  }
  if (averagingMethod === 'percent') {
    return computeMean(marks.map(({ earned, possible }) => divide(earned, possible)));
  }
  const totalEarned = computeSum(marks.map(({ earned }) => earned));
  return divide(totalEarned, computeSum(marks.map(({ possible }) => possible)));
}

function computeReferencePct(input) {
  let weightedSum = toRational(0);
  let totalWeight = toRational(0);
  for (const { id, weightPct, dropLowest } of input.categories) {
    const marks = input.assignments
      .filter(({ categoryId }) => categoryId === id)
      .map((assignment) => ({
        earned: computeReferencePoints(assignment, input),
        possible: toRational(assignment.maxPoints),
      }))
      .filter(({ earned }) => earned !== null);
    if (marks.length === 0) continue;
    const ratio = computeReferenceCategoryRatio(marks, dropLowest, input.rules.averagingMethod);
    weightedSum = add(weightedSum, multiply(ratio, toRational(weightPct)));
    totalWeight = add(totalWeight, toRational(weightPct));
  }
  if (totalWeight[0] === 0n) return null;
  const [numerator, denominator] = divide(weightedSum, totalWeight);
  return Number((2000n * numerator + denominator) / (2n * denominator)) / 10;
}

test('the total equals that of an exhaustive, exact reference', () => {
  fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(computeOverallPct(input)).toBe(computeReferencePct(input));
    }),
    PROPERTY_OPTIONS,
  );
});

test('raising a score never lowers the total', () => {
  fc.assert(
    fc.property(
      inputArbitrary,
      fc.nat(),
      fc.integer({ min: 1, max: 200 }),
      (input, index, addedHalfPoints) => {
        const scoredMarks = input.marks.filter(({ rawScore }) => rawScore !== null);
        const originalPct = computeOverallPct(input);
        fc.pre(scoredMarks.length > 0 && originalPct !== null);
        const target = scoredMarks[index % scoredMarks.length];
        const { maxPoints } = input.assignments.find(({ id }) => id === target.assignmentId);
        const rawScore = Math.min(target.rawScore + addedHalfPoints / 2, maxPoints);

        const marks = input.marks.map((mark) => (mark === target ? { ...mark, rawScore } : mark));

        expect(computeOverallPct({ ...input, marks })).toBeGreaterThanOrEqual(originalPct);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(['marks', 'assignments'])('the order of the %s never changes the total', (fieldName) => {
  const inputPairArbitrary = inputArbitrary.chain((input) =>
    fc
      .shuffledSubarray(input[fieldName], { minLength: input[fieldName].length })
      .map((shuffled) => [input, { ...input, [fieldName]: shuffled }]),
  );

  fc.assert(
    fc.property(inputPairArbitrary, ([input, shuffledInput]) => {
      expect(computeOverallPct(shuffledInput)).toBe(computeOverallPct(input));
    }),
    PROPERTY_OPTIONS,
  );
});
