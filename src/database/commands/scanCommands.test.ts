import { getRecords } from '@/database/readRecords';
import { createCellAction } from '@/domain/marks/markCell';
import { buildScanPage } from '@test/imaging/scanBuilders';
import { openTestDatabase } from '@test/openTestDatabase';
import { buildAssignment, buildClassRecords, buildMark, buildStudent } from '@test/recordBuilders';

import { undoMarkAction } from './markCommands';
import { approveReading, editScanPages, submitPaperMark } from './scanCommands';

const page = buildScanPage(0, { studentId: 'student1' });
const approval = {
  assignment: buildAssignment(),
  paper: { id: page.paperId, student: buildStudent(), pages: [page] },
  reading: { transcript: 'Plants use light.', suggestedScore: 25, reasoning: 'Complete.' },
  score: 18,
  criterionScores: {},
};

async function openDatabaseWithPage(marks = []) {
  const { database } = await openTestDatabase(buildClassRecords({ marks }));
  await editScanPages(database, 'assignment1', () => [page]);
  return database;
}

async function getScanState(database) {
  return {
    marks: await getRecords(database, 'marks'),
    aiResults: await getRecords(database, 'aiResults'),
    scanPages: await getRecords(database, 'scanPages'),
  };
}

function undoLastAction(database) {
  return undoMarkAction(database, database.markActions.actions$.value.at(-1).id);
}

test('an approval writes the mark and its result, and removes the page from the batch', async () => {
  const database = await openDatabaseWithPage();

  await approveReading(database, approval);

  expect(await getScanState(database)).toMatchObject({
    marks: [{ rawScore: 18, source: 'ai' }],
    aiResults: [{ markId: buildMark().id, suggestedScore: 25, imageFileNames: ['page0.jpg'] }],
    scanPages: [],
  });
});

test('one undo reverses a whole approval', async () => {
  const database = await openDatabaseWithPage([buildMark({ rawScore: 9 })]);
  const stateBefore = await getScanState(database);
  await approveReading(database, approval);

  await undoLastAction(database);

  expect(await getScanState(database)).toEqual(stateBefore);
});

test('an approval belongs to the latest attempt', async () => {
  const retake = buildMark({ attempt: 2 });
  const database = await openDatabaseWithPage([buildMark({ rawScore: 9 }), retake]);

  await approveReading(database, approval);

  expect(await getRecords(database, 'aiResults')).toMatchObject([{ markId: retake.id }]);
});

describe('a manual mark', () => {
  function submitChange(database, change) {
    const { assignment, paper } = approval;
    const action = createCellAction({ assignment, student: paper.student }, change);
    return submitPaperMark(database, paper, action);
  }

  test.each([
    { type: 'setScore', score: 11 },
    { type: 'setStatus', status: 'excused' },
  ])('removes the page from the batch with $type', async (change) => {
    const database = await openDatabaseWithPage();

    await submitChange(database, change);

    expect(await getScanState(database)).toMatchObject({ marks: [{}], scanPages: [] });
  });

  test.each([
    { type: 'setLate', daysLate: 2 },
    { type: 'setStatus', status: 'none' },
  ])('keeps the page when $type leaves it without a score', async (change) => {
    const database = await openDatabaseWithPage([buildMark({ status: 'missing' })]);

    await submitChange(database, change);

    expect(await getRecords(database, 'scanPages')).toEqual([page]);
  });

  test('is reversed with its page by one undo', async () => {
    const database = await openDatabaseWithPage();
    const stateBefore = await getScanState(database);
    await submitChange(database, { type: 'setScore', score: 11 });

    await undoLastAction(database);

    expect(await getScanState(database)).toEqual(stateBefore);
  });
});

describe('a second approval', () => {
  async function approveTwice() {
    const database = await openDatabaseWithPage();
    await approveReading(database, approval);
    const reading = { ...approval.reading, suggestedScore: 12 };
    await approveReading(database, { ...approval, reading });
    return database;
  }

  test('replaces the first result', async () => {
    const database = await approveTwice();

    expect(await getRecords(database, 'aiResults')).toMatchObject([{ suggestedScore: 12 }]);
  });

  test('restores the first result when it is undone', async () => {
    const database = await approveTwice();

    await undoLastAction(database);

    expect(await getRecords(database, 'aiResults')).toMatchObject([{ suggestedScore: 25 }]);
  });
});
