import { range } from 'd3-array';
import { createActor } from 'xstate';

import { listUnmarkedRanges } from '@/domain/queue/letterRanges';
import { listQueuePapers } from '@/domain/queue/queuePapers';
import { buildAssignment, buildClass, buildMark, buildStudents } from '@test/recordBuilders';

import { queueMachine } from './queueMachine';

function buildPapers({
  markedIds = [],
  students = buildStudents(),
  assignment = buildAssignment(),
} = {}) {
  const marks = markedIds.map((studentId) => buildMark({ studentId, rawScore: 10 }));
  return listQueuePapers({ schoolClass: buildClass(), assignment, students, marks });
}

/** The papers are not updated after a save, as if every write were still blocked. */
function startQueue(papers = buildPapers()) {
  const edits = [];
  const feedbackKinds = [];
  const machine = queueMachine.provide({
    actions: {
      submitAction: (_, action) => edits.push(...action.edits),
      playFeedback: (_, kind) => feedbackKinds.push(kind),
    },
  });
  const actor = createActor(machine, { input: { papers } }).start();
  return {
    edits,
    feedbackKinds,
    send: actor.send,
    getState: () => actor.getSnapshot().value,
    getStudentId: () => actor.getSnapshot().context.studentId,
    pressKeys(...keys) {
      for (const key of keys) {
        actor.send(key === 'enter' ? { type: 'pressEnter' } : { type: 'pressEntryKey', key });
      }
    },
  };
}

describe('entering a score', () => {
  test('each Enter saves to the student whose card was showing', () => {
    const queue = startQueue();

    queue.pressKeys(1, 5, 'enter', 7, 'half', 'enter');

    expect(queue.edits).toMatchObject([
      { studentId: 'student1', change: { type: 'setScore', score: 15 } },
      { studentId: 'student2', change: { type: 'setScore', score: 7.5 } },
    ]);
  });

  test('a second Enter does not skip a student', () => {
    const queue = startQueue();

    queue.pressKeys(9, 'enter', 'enter');

    expect(queue.getStudentId()).toBe('student2');
  });

  test.each([[[2, 5]], [[2, 5, 5]]])('%j and Enter saves nothing out of 20', (digits) => {
    const queue = startQueue();

    queue.pressKeys(...digits, 'enter');

    expect(queue.edits).toEqual([]);
    expect(queue.getStudentId()).toBe('student1');
  });

  test('Enter clears a rejected entry whole', () => {
    const queue = startQueue();

    queue.pressKeys(2, 5, 'enter', 8, 'enter');

    expect(queue.edits).toMatchObject([{ studentId: 'student1', change: { score: 8 } }]);
  });

  test('a key, a rejection and a save each have their own haptic', () => {
    const queue = startQueue();

    queue.pressKeys(2, 5, 'enter', 8, 'enter');

    expect(queue.feedbackKinds).toEqual(['key', 'error', 'key', 'success']);
  });

  test('an accepted late offer is saved with this score only', () => {
    const queue = startQueue();

    queue.send({ type: 'setDaysLate', daysLate: 4 });
    queue.pressKeys(9, 'enter', 9, 'enter');

    expect(queue.edits.map(({ change }) => change.daysLate)).toEqual([4, undefined]);
  });

  test('a half point applies to the next one-tap score only', () => {
    const queue = startQueue();

    queue.send({ type: 'toggleHalfPoint' });
    queue.send({ type: 'pressScoreKey', wholeScore: 7 });
    queue.send({ type: 'pressScoreKey', wholeScore: 7 });

    expect(queue.edits.map(({ change }) => change.score)).toEqual([7.5, 7]);
  });

  test('a half point cannot take a one-tap score above the maximum', () => {
    const queue = startQueue();

    queue.send({ type: 'toggleHalfPoint' });
    queue.send({ type: 'pressScoreKey', wholeScore: 20 });

    expect(queue.edits).toEqual([]);
  });

  test('Clear status stays on the card', () => {
    const queue = startQueue();

    queue.send({ type: 'openStatusSheet' });
    queue.send({
      type: 'saveChange',
      studentId: 'student1',
      change: { type: 'setStatus', status: 'none' },
    });

    expect(queue.getState()).toEqual({ marking: 'card' });
    expect(queue.getStudentId()).toBe('student1');
  });

  test('a repeated tap on a status does not reach the next student', () => {
    const queue = startQueue();
    const change = { type: 'setStatus', status: 'missing' };
    queue.send({ type: 'openStatusSheet' });

    queue.send({ type: 'saveChange', studentId: 'student1', change });
    queue.send({ type: 'saveChange', studentId: 'student1', change });

    expect(queue.edits).toMatchObject([{ studentId: 'student1' }]);
  });
});

describe('moving between cards', () => {
  test('skipping discards unsaved digits', () => {
    const queue = startQueue();

    queue.pressKeys(1);
    queue.send({ type: 'skipPaper' });
    queue.pressKeys(5, 'enter');

    expect(queue.edits).toMatchObject([{ studentId: 'student2', change: { score: 5 } }]);
  });

  test('going back from the first card stays on it', () => {
    const queue = startQueue();

    queue.send({ type: 'goBack' });

    expect(queue.getStudentId()).toBe('student1');
  });

  test('a first mark passes over the papers that are already marked', () => {
    const queue = startQueue(buildPapers({ markedIds: ['student2'] }));

    queue.pressKeys(9, 'enter');

    expect(queue.getStudentId()).toBe('student3');
  });

  test('a correction leads to the adjacent card', () => {
    const queue = startQueue(buildPapers({ markedIds: ['student1', 'student2', 'student3'] }));

    queue.pressKeys(9, 'enter');

    expect(queue.getStudentId()).toBe('student2');
  });

  test('the last card leads to the summary', () => {
    const queue = startQueue();

    queue.pressKeys(1, 'enter', 2, 'enter', 3, 'enter');

    expect(queue.getState()).toBe('summary');
  });

  test('after the summary, Skip visits only unmarked papers', () => {
    const queue = startQueue(buildPapers({ markedIds: ['student2'] }));
    queue.send({ type: 'openSummary' });

    queue.send({ type: 'goToUnmarked' });
    queue.send({ type: 'skipPaper' });

    expect(queue.getStudentId()).toBe('student3');
  });

  test('a change of order keeps the current student and their digits', () => {
    const queue = startQueue();
    queue.pressKeys(1);

    queue.send({ type: 'updatePapers', papers: buildPapers().reverse() });
    queue.pressKeys(5, 'enter');

    expect(queue.edits).toMatchObject([{ studentId: 'student1', change: { score: 15 } }]);
  });

  test('the digits of a removed student do not reach the next one', () => {
    const queue = startQueue();
    queue.pressKeys(1);

    queue.send({ type: 'updatePapers', papers: buildPapers().slice(1) });
    queue.pressKeys(5, 'enter');

    expect(queue.edits).toMatchObject([{ studentId: 'student2', change: { score: 5 } }]);
  });

  test('a paper that another screen completes advances the queue once', () => {
    const queue = startQueue();

    queue.send({ type: 'completePaper', studentId: 'student1' });
    queue.send({ type: 'completePaper', studentId: 'student1' });

    expect(queue.getStudentId()).toBe('student2');
  });
});

describe('any order', () => {
  function pickStudent(queue, studentId) {
    queue.send({ type: 'openStudentPicker' });
    queue.send({ type: 'goToStudent', studentId });
  }

  test('the picker reopens after a save, even of the last card', () => {
    const queue = startQueue();
    pickStudent(queue, 'student3');

    queue.pressKeys(9, 'enter');

    expect(queue.getState()).toEqual({ marking: 'studentPicker' });
  });

  test('a key that arrives while the picker opens saves nothing', () => {
    const queue = startQueue();
    pickStudent(queue, 'student3');

    queue.send({ type: 'pressScoreKey', wholeScore: 7 });
    queue.send({ type: 'pressScoreKey', wholeScore: 7 });

    expect(queue.edits).toHaveLength(1);
  });

  test('the last unmarked paper leads to the summary', () => {
    const queue = startQueue(buildPapers({ markedIds: ['student1', 'student3'] }));
    pickStudent(queue, 'student2');

    queue.pressKeys(9, 'enter');

    expect(queue.getState()).toBe('summary');
  });

  test('30 papers take at most 90 taps without scrolling the picker', () => {
    const visibleTileCount = 10;
    const students = buildStudents(
      range(30).map((index) => `${'ABCDEFGHIJ'[index % 10]}da ${index}`),
    );
    const markingOrder = range(30).map((step) => students[(step * 7 + 9) % 30]);
    const queue = startQueue(buildPapers({ students }));
    const isVisible = (student, tiles) => tiles.slice(0, visibleTileCount).includes(student);

    queue.send({ type: 'openStudentPicker' });
    let tapCount = 1;
    for (const student of markingOrder) {
      const papers = buildPapers({
        students,
        markedIds: queue.edits.map((edit) => edit.studentId),
      });
      queue.send({ type: 'updatePapers', papers });
      const tilesByRange = listUnmarkedRanges(papers).map((letterRange) => letterRange.students);
      expect(queue.getState()).toEqual({ marking: 'studentPicker' });
      expect(tilesByRange.some((tiles) => isVisible(student, tiles))).toBe(true);
      const rangeTapCount = isVisible(student, tilesByRange.flat()) ? 0 : 1;
      queue.send({ type: 'goToStudent', studentId: student.id });
      queue.send({ type: 'pressScoreKey', wholeScore: 15 });
      tapCount += rangeTapCount + 2;
    }

    expect(queue.edits.map((edit) => edit.studentId)).toEqual(markingOrder.map(({ id }) => id));
    expect(tapCount).toBeLessThanOrEqual(90);
  });

  test('dismissing the picker returns to marking in order', () => {
    const queue = startQueue();
    queue.send({ type: 'openStudentPicker' });

    queue.send({ type: 'closeSheet' });
    queue.pressKeys(9, 'enter');

    expect(queue.getState()).toEqual({ marking: 'card' });
  });
});
