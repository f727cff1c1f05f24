import { buildMark } from '@test/recordBuilders';

import { applyMarkEdits } from './applyMarkEdits';
import { isUnmarked } from './attempts';
import type { MarkChange } from './markAction';

function applyChange(marks, change: MarkChange, attempt?: number) {
  const edit = { assignmentId: 'assignment1', studentId: 'student1', attempt, change };
  return applyMarkEdits(marks, [edit], {
    classId: 'class1',
    updatedAt: '2027-03-11T09:00:00.000Z',
  });
}

const SET_15: MarkChange = { type: 'setScore', score: 15 };

test.each(['missing', 'incomplete', 'excused'] as const)('a new score clears %s', (status) => {
  expect(applyChange([buildMark({ status })], SET_15)).toMatchObject([{ status: 'none' }]);
});

test('a new score keeps late and its days', () => {
  const marks = applyChange([buildMark({ status: 'late', daysLate: 3 })], SET_15);

  expect(marks).toMatchObject([{ status: 'late', daysLate: 3 }]);
});

test('a new score targets the latest attempt', () => {
  const marks = applyChange([buildMark({ attempt: 2 }), buildMark({ rawScore: 8 })], SET_15);

  expect(marks).toMatchObject([
    { attempt: 1, rawScore: 8 },
    { attempt: 2, rawScore: 15 },
  ]);
});

test('a new score clears excused on an earlier attempt', () => {
  const marks = applyChange([buildMark({ status: 'excused' }), buildMark({ attempt: 2 })], SET_15);

  expect(marks.map((mark) => mark.status)).toEqual(['none', 'none']);
});

test.each([
  [15, { c1: 15 }],
  [12, {}],
])(
  'scoring 15 over a rubric total of %d leaves criterion scores %j',
  (rawScore, expectedScores) => {
    const [mark] = applyChange(
      [buildMark({ rawScore, criterionScores: { c1: rawScore } })],
      SET_15,
    );

    expect(mark.criterionScores).toEqual(expectedScores);
  },
);

test.each(['missing', 'none'] as const)('setting the status %s keeps the score', (status) => {
  const marks = applyChange([buildMark({ rawScore: 9, status: 'late' })], {
    type: 'setStatus',
    status,
  });

  expect(marks).toMatchObject([{ rawScore: 9, status }]);
});

test('a late paper without a score is unmarked', () => {
  expect(isUnmarked(applyChange([], { type: 'setLate', daysLate: 1 }))).toBe(true);
});

test('removing the only score leaves no mark', () => {
  expect(applyChange([buildMark({ rawScore: 9 })], { type: 'removeScore' })).toEqual([]);
});

test('adding the same attempt twice adds it once', () => {
  const marks = applyChange([buildMark({ rawScore: 9 })], SET_15, 2);

  expect(applyChange(marks, SET_15, 2)).toHaveLength(2);
});

test('a later edit of a cell builds on the earlier one', () => {
  const cell = { assignmentId: 'assignment1', studentId: 'student1' };
  const edits = [
    { ...cell, change: SET_15 },
    { ...cell, change: { type: 'setLate', daysLate: 2 } },
  ];

  const marks = applyMarkEdits([], edits, { classId: 'class1', updatedAt: '' });

  expect(marks).toMatchObject([{ rawScore: 15, status: 'late' }]);
});
