import { buildMark } from '@test/recordBuilders';
import { buildRevisedCriterion, buildRubric } from '@test/rubricBuilders';

import { planRubricRevision } from './planRubricRevision';

const rubricMark = buildMark({ rawScore: 16, criterionScores: { Method: 5, Results: 3 } });
const method = buildRevisedCriterion('Method');
const results = buildRevisedCriterion('Results');
const NO_CHANGES = { recalculatedMarks: [], keptScoreMarks: [] };

function planRevision(criteria, mark = rubricMark) {
  const rubric = buildRubric();
  return planRubricRevision({ rubric, maxPoints: 20 }, { ...rubric, criteria }, [mark]);
}

test('renaming and reordering criteria changes nothing', () => {
  const plan = planRevision([results, { ...method, name: 'Procedure' }]);

  expect(plan).toEqual({ ...NO_CHANGES, isScoringChanged: false });
});

test('a chosen level takes its new points', () => {
  const plan = planRevision([
    method,
    buildRevisedCriterion('Results', [
      [5, 5],
      [3, 4],
      [0, 3],
    ]),
  ]);

  expect(plan.recalculatedMarks).toMatchObject([
    { rawScore: 18, criterionScores: { Method: 5, Results: 4 } },
  ]);
});

test('changing a level that was not chosen changes no mark', () => {
  const plan = planRevision([
    method,
    buildRevisedCriterion('Results', [
      [5, 5],
      [3, 3],
      [0, 1],
    ]),
  ]);

  expect(plan).toMatchObject(NO_CHANGES);
});

test('a new maximum rescales the score', () => {
  const plan = planRevision([
    method,
    buildRevisedCriterion('Results', [
      [5, 10],
      [3, 3],
      [0, 0],
    ]),
  ]);

  expect(plan.recalculatedMarks).toMatchObject([{ rawScore: 10.5 }]);
});

test('removing a criterion recalculates the score from the others', () => {
  const plan = planRevision([results]);

  expect(plan.recalculatedMarks).toEqual([
    { ...rubricMark, rawScore: 12, criterionScores: { Results: 3 } },
  ]);
});

test('adding a criterion keeps the score and the chosen levels', () => {
  const plan = planRevision([method, results, buildRevisedCriterion('Analysis', [[null, 5]])]);

  expect(plan).toMatchObject({ recalculatedMarks: [], keptScoreMarks: [rubricMark] });
});

test('removing the chosen level keeps the score and clears that criterion', () => {
  const plan = planRevision([
    method,
    buildRevisedCriterion('Results', [
      [5, 5],
      [0, 0],
    ]),
  ]);

  expect(plan.keptScoreMarks).toEqual([{ ...rubricMark, criterionScores: { Method: 5 } }]);
});

test('points between levels are cleared, not clamped, when the maximum falls below them', () => {
  const mark = buildMark({ rawScore: 18, criterionScores: { Method: 5, Results: 4 } });

  const plan = planRevision(
    [
      method,
      buildRevisedCriterion('Results', [
        [3, 3],
        [0, 0],
      ]),
    ],
    mark,
  );

  expect(plan.keptScoreMarks).toEqual([{ ...mark, criterionScores: { Method: 5 } }]);
});

test('a keypad score never changes', () => {
  expect(planRevision([results], buildMark({ rawScore: 7 }))).toMatchObject(NO_CHANGES);
});

test('a score that differs from the total of its levels is kept', () => {
  const mark = { ...rubricMark, rawScore: 19 };

  const plan = planRevision([results], mark);

  expect(plan.keptScoreMarks).toEqual([{ ...mark, criterionScores: { Results: 3 } }]);
});
