import { trimSupersededEdit } from './trimSupersededEdit';

const SCORE = { type: 'setScore', score: 15 };
const LATE_SCORE = { ...SCORE, daysLate: 3 };
const LATE = { type: 'setLate', daysLate: 3 };
const MISSING = { type: 'setStatus', status: 'missing' };
const EXCUSED = { type: 'setStatus', status: 'excused' };
const NO_STATUS = { type: 'setStatus', status: 'none' };
const FEEDBACK = { type: 'setFeedback', feedback: 'Good.' };
const REMOVE_SCORE = { type: 'removeScore' };
const REMOVE_ATTEMPT = { type: 'removeAttempt' };

function buildEdit(change, fields = {}) {
  return { assignmentId: 'assignment1', studentId: 'student1', attempt: 1, change, ...fields };
}

test.each([
  ['a score', 'a score', SCORE, SCORE],
  ['a score', 'missing', SCORE, MISSING],
  ['missing', 'a score', MISSING, SCORE],
  ['late', 'a late score', LATE, LATE_SCORE],
  ['feedback', 'feedback', FEEDBACK, FEEDBACK],
  ['feedback', 'the removal of its attempt', FEEDBACK, REMOVE_ATTEMPT],
  ['the removal of an attempt', 'feedback', REMOVE_ATTEMPT, FEEDBACK],
])('%s is superseded by %s', (_failedName, _savedName, failed, saved) => {
  expect(trimSupersededEdit(buildEdit(failed), buildEdit(saved))).toBeNull();
});

test.each([
  ['a score', 'a cleared status', SCORE, NO_STATUS],
  ['a score', 'late', SCORE, LATE],
  ['a score', 'feedback', SCORE, FEEDBACK],
  ['late', 'a score', LATE, SCORE],
  ['a cleared status', 'a score', NO_STATUS, SCORE],
  ['missing', 'the removal of the score', MISSING, REMOVE_SCORE],
  ['the removal of the score', 'missing', REMOVE_SCORE, MISSING],
])('%s is kept after %s', (_failedName, _savedName, failed, saved) => {
  expect(trimSupersededEdit(buildEdit(failed), buildEdit(saved))).toEqual(buildEdit(failed));
});

test('a late score keeps its days after a newer score', () => {
  expect(trimSupersededEdit(buildEdit(LATE_SCORE), buildEdit(SCORE))).toEqual(buildEdit(LATE));
});

test('a late score keeps its score after newer days', () => {
  expect(trimSupersededEdit(buildEdit(LATE_SCORE), buildEdit(LATE))).toEqual(buildEdit(SCORE));
});

test.each([{ studentId: 'student2' }, { attempt: 2 }])(
  'a score for %j is independent',
  (fields) => {
    const failedEdit = buildEdit(SCORE);

    expect(trimSupersededEdit(failedEdit, buildEdit(SCORE, fields))).toBe(failedEdit);
  },
);

test('excusing any attempt supersedes a score', () => {
  expect(trimSupersededEdit(buildEdit(SCORE), buildEdit(EXCUSED, { attempt: 2 }))).toBeNull();
});
