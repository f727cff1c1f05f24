import { sort } from 'd3-array';
import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';

import { observeFeedbackSource } from '@/database/queries/feedbackQueries';
import {
  observeMarks,
  observeSaveFailures,
  observeUndoableAction,
} from '@/database/queries/markQueries';
import type { MarkChange } from '@/domain/marks/markAction';
import { buildFullGradebook, convertToChanges } from '@test/buildFullGradebook';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildAssignment, buildClassRecords, buildMark } from '@test/recordBuilders';

import { deleteStudent } from './deleteCommands';
import { retryFailedWrites, submitMarkAction, undoMarkAction } from './markCommands';

const FILTER = { assignmentId: 'assignment1' };

const changeArbitrary = fc.oneof<fc.Arbitrary<MarkChange>[]>(
  fc.integer({ min: 0, max: 40 }).map((halves) => ({ type: 'setScore', score: halves / 2 })),
  fc
    .constantFrom('missing', 'excused', 'incomplete', 'none')
    .map((status) => ({ type: 'setStatus', status })),
  fc.nat(9).map((daysLate) => ({ type: 'setLate', daysLate })),
  fc.string().map((feedback) => ({ type: 'setFeedback', feedback })),
  fc.constantFrom({ type: 'removeScore' }, { type: 'removeAttempt' }),
);
const studentIdArbitrary = fc.constantFrom('student1', 'student2', 'student3');
const stepArbitrary = fc.tuple(studentIdArbitrary, changeArbitrary);

function submitChange(database, studentId, change, assignmentId = 'assignment1') {
  const edits = [{ assignmentId, studentId, change }];
  return submitMarkAction(database, { classId: 'class1', label: studentId, edits });
}

function submitScore(database, studentId, score, assignmentId?) {
  return submitChange(database, studentId, { type: 'setScore', score }, assignmentId);
}

function getUndoableAction(database) {
  return firstValueFrom(observeUndoableAction(database, FILTER));
}

async function undoNewestAction(database) {
  await undoMarkAction(database, (await getUndoableAction(database)).id);
}

/** Keeps later commands queued until the returned function is called. */
function blockCommands(database) {
  let unblockCommands = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockCommands = resolve));
  void database.commands.run(() => unblocked);
  return unblockCommands;
}

function readScores(sqlDriver) {
  return sqlDriver.readStoredRecords('marks').map((mark) => [mark.studentId, mark.rawScore]);
}

describe('submitMarkAction', () => {
  test.each([20.5, -1, 7.3, NaN])('does not store the score %d out of 20', async (score) => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());

    await submitScore(database, 'student1', score);

    expect(readScores(sqlDriver)).toEqual([]);
  });

  test('queries include a mark before it is written', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    await firstValueFrom(observeMarks(database, FILTER));
    const unblockWrites = sqlDriver.blockWrites();

    submitScore(database, 'student1', 15);
    const marks = await firstValueFrom(observeMarks(database, FILTER));
    unblockWrites();

    expect(marks).toMatchObject([{ rawScore: 15 }]);
  });

  test('a submitted mark never disappears from a query while it is written', async () => {
    const { database } = await openTestDatabase(buildClassRecords());
    const markCounts = [];
    const subscription = observeMarks(database, { classId: 'class1' }).subscribe((marks) =>
      markCounts.push(marks.length),
    );
    await firstValueFrom(observeMarks(database, { classId: 'class1' }));

    await submitScore(database, 'student1', 15);
    await database.commands.waitUntilIdle();
    subscription.unsubscribe();

    expect(markCounts.join('')).toMatch(/^0+1+$/);
  });

  test('queued actions reach their own students', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());

    await Promise.all([1, 2, 3].map((number) => submitScore(database, `student${number}`, number)));

    expect(readScores(sqlDriver)).toEqual([
      ['student1', 1],
      ['student2', 2],
      ['student3', 3],
    ]);
  });
});

describe('after a failed write', () => {
  async function failScore() {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    const restoreWrites = sqlDriver.failWrites();
    await submitScore(database, 'student1', 15);
    restoreWrites();
    return { database, sqlDriver };
  }

  test('queries do not include the mark', async () => {
    const { database } = await failScore();

    expect(await firstValueFrom(observeMarks(database, FILTER))).toEqual([]);
  });

  test('the failure is reported by label', async () => {
    const { database } = await failScore();

    expect((await firstValueFrom(observeSaveFailures(database))).failedLabels).toEqual([
      'student1',
    ]);
  });

  test('a retry stores the mark', async () => {
    const { database, sqlDriver } = await failScore();

    await retryFailedWrites(database);

    expect(readScores(sqlDriver)).toEqual([['student1', 15]]);
  });

  test('a retry does not overwrite a newer score', async () => {
    const { database, sqlDriver } = await failScore();
    await submitScore(database, 'student1', 18);

    await retryFailedWrites(database);

    expect(readScores(sqlDriver)).toEqual([['student1', 18]]);
  });

  test('a retry does not overwrite a score that is entered while it waits', async () => {
    const { database, sqlDriver } = await failScore();

    await Promise.all([retryFailedWrites(database), submitScore(database, 'student1', 18)]);

    expect(readScores(sqlDriver)).toEqual([['student1', 18]]);
  });

  test('a retry stores the score in its own attempt after a retake is scored', async () => {
    const { database, sqlDriver } = await failScore();
    const change = { type: 'setScore', score: 18 };
    const edits = [{ ...FILTER, studentId: 'student1', attempt: 2, change }];
    await submitMarkAction(database, { classId: 'class1', label: 'student1', edits });

    await retryFailedWrites(database);

    expect(sqlDriver.readStoredRecords('marks')).toMatchObject([
      { attempt: 1, rawScore: 15 },
      { attempt: 2, rawScore: 18 },
    ]);
  });
});

describe('undoMarkAction', () => {
  test("queries omit another student's mark that the undo restores", async () => {
    const { database } = await openTestDatabase(
      buildClassRecords({ marks: [buildMark({ rawScore: 15 })] }),
    );
    const edits = ['student1', 'student2'].map((studentId) => ({
      ...FILTER,
      studentId,
      change: { type: 'removeScore' },
    }));
    await submitMarkAction(database, { classId: 'class1', label: 'Remove', edits });
    const unblockCommands = blockCommands(database);

    void undoMarkAction(database, (await getUndoableAction(database)).id);
    const marks = await firstValueFrom(observeMarks(database, { studentId: 'student2' }));
    unblockCommands();

    expect(marks).toEqual([]);
  });

  test('queries give the same marks before and after any actions and undos are written', async () => {
    const stepsArbitrary = fc.array(fc.option(stepArbitrary, { freq: 3 }), { maxLength: 8 });
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const unblockCommands = blockCommands(database);
        for (const step of steps) {
          const newestAction = await getUndoableAction(database);
          if (step) void submitChange(database, ...step);
          else if (newestAction) void undoMarkAction(database, newestAction.id);
        }
        const marks = await firstValueFrom(observeMarks(database, FILTER));
        unblockCommands();
        await database.commands.waitUntilIdle();
        expect(sort(marks, ({ id }) => id)).toEqual(sqlDriver.readStoredRecords('marks'));
      }),
    );
  });

  test('a mark that is undone before its write never returns to a query', async () => {
    const { database } = await openTestDatabase(buildClassRecords());
    const unblockCommands = blockCommands(database);
    void submitScore(database, 'student1', 15);
    const undo = undoMarkAction(database, (await getUndoableAction(database)).id);
    const emittedMarks = [];
    observeMarks(database, FILTER).subscribe((marks) => emittedMarks.push(...marks));
    await firstValueFrom(observeMarks(database, FILTER));

    unblockCommands();
    await undo;

    expect(emittedMarks).toEqual([]);
  });

  test('queries include the mark again if the undo fails', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    await submitScore(database, 'student1', 15);
    sqlDriver.failWrites();

    await expect(undoNewestAction(database)).rejects.toThrow('full');

    expect(await firstValueFrom(observeMarks(database, FILTER))).toMatchObject([{ rawScore: 15 }]);
  });

  test('reverts an action whose write is still queued', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    submitScore(database, 'student1', 15);

    await undoNewestAction(database);

    expect(readScores(sqlDriver)).toEqual([]);
  });

  test("skips another assignment's newer action", async () => {
    const assignments = [buildAssignment(), buildAssignment({ id: 'assignment2' })];
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords({ assignments }));
    await submitScore(database, 'student1', 15);
    await submitScore(database, 'student2', 9, 'assignment2');

    await undoNewestAction(database);

    expect(readScores(sqlDriver)).toEqual([['student2', 9]]);
  });

  test('keeps the newest 50 actions', async () => {
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
    for (let index = 0; index < 52; index += 1) await submitScore(database, 'student1', index % 20);

    while (await getUndoableAction(database)) await undoNewestAction(database);

    expect(readScores(sqlDriver)).toEqual([['student1', 1]]);
  });

  test('has no action for a deleted student', async () => {
    const { database } = await openTestDatabase(buildClassRecords());
    await submitScore(database, 'student1', 15);

    await deleteStudent(database, 'student1');

    expect(await getUndoableAction(database)).toBeNull();
  });

  test('undoing up to 50 actions restores the marks', async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 50, size: 'max' });
    const marks = [buildMark({ status: 'excused' }), buildMark({ attempt: 2, rawScore: 12 })];
    const { database, sqlDriver } = await openTestDatabase(buildClassRecords({ marks }));

    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        for (const [studentId, change] of steps) await submitChange(database, studentId, change);
        while (await getUndoableAction(database)) await undoNewestAction(database);
        expect(sqlDriver.readStoredRecords('marks')).toEqual(marks);
      }),
      { numRuns: 15 },
    );
  });
});

describe('removing the score of an approved attempt', () => {
  const gradebook = buildFullGradebook();

  async function removeApprovedScore(markFields = {}) {
    const opened = await openTestDatabase();
    const marks = [buildMark({ rawScore: 20, source: 'ai', ...markFields })];
    await opened.database.commands.run((commitChanges) =>
      commitChanges(convertToChanges({ ...gradebook, marks })),
    );
    await submitChange(opened.database, 'student1', { type: 'removeScore' });
    return opened;
  }

  test('leaves no transcript for the next score', async () => {
    const { database } = await removeApprovedScore();

    await submitScore(database, 'student1', 12);

    const source = await firstValueFrom(observeFeedbackSource(database, 'assignment1', 'student1'));
    expect(source.transcript).toBe('');
  });

  test('keeps the AI result while the attempt has a status', async () => {
    const { sqlDriver } = await removeApprovedScore({ status: 'late', daysLate: 1 });

    expect(sqlDriver.readStoredRecords('aiResults')).toEqual(gradebook.aiResults);
  });

  test('is undone together with the deletion of the AI result', async () => {
    const { database, sqlDriver } = await removeApprovedScore();

    await undoNewestAction(database);

    expect(sqlDriver.readStoredRecords('aiResults')).toEqual(gradebook.aiResults);
  });
});
