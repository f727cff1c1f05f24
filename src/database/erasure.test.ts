import {
  buildApproval,
  buildFullGradebook,
  convertToChanges,
  PAGE_IMAGE_NAMES,
} from '@test/buildFullGradebook';
import { findFilesContaining } from '@test/findFilesContaining';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';

import { deleteAssignment, deleteClass, deleteStudent } from './commands/deleteCommands';
import { submitMarkAction, undoMarkAction } from './commands/markCommands';
import { approveReading } from './commands/scanCommands';
import { cleanUpAfterLaunch } from './erasure';
import { getRecords } from './readRecords';

async function openFullGradebook(imageNames = PAGE_IMAGE_NAMES) {
  const opened = await openTestDatabase();
  await opened.database.commands.run((commitChanges) =>
    commitChanges(convertToChanges(buildFullGradebook())),
  );
  for (const name of imageNames)
    await opened.services.pageImageStore.writeImage(name, new Uint8Array(1));
  return opened;
}

test('deleting an assignment deletes its page images', async () => {
  const { database, services } = await openFullGradebook();

  await deleteAssignment(database, 'assignment1');

  expect(await services.pageImageStore.listFileNames()).toEqual([]);
});

test("deleting a student keeps another student's page images", async () => {
  const { database, services } = await openFullGradebook();

  await deleteStudent(database, 'student2');

  expect(await services.pageImageStore.listFileNames()).toEqual(PAGE_IMAGE_NAMES);
});

describe('the image of a result that an approval replaced', () => {
  async function replaceResult() {
    const opened = await openFullGradebook();
    await approveReading(opened.database, buildApproval());
    return opened;
  }

  test('is kept for Undo when another student is deleted', async () => {
    const { database, services } = await replaceResult();

    await deleteStudent(database, 'student2');

    expect(await services.pageImageStore.listFileNames()).toEqual(PAGE_IMAGE_NAMES);
  });

  test('is deleted with its own student', async () => {
    const { database, services } = await replaceResult();

    await deleteStudent(database, 'student1');

    expect(await services.pageImageStore.listFileNames()).toEqual([]);
  });
});

test("a removed attempt's image is kept for Undo when another student is deleted", async () => {
  const { database, services } = await openFullGradebook();
  const change = { type: 'removeAttempt' } as const;
  const edits = [{ assignmentId: 'assignment1', studentId: 'student1', attempt: 1, change }];
  await submitMarkAction(database, { classId: 'class1', label: 'Amara', edits });

  await deleteStudent(database, 'student2');

  expect(await services.pageImageStore.listFileNames()).toEqual(PAGE_IMAGE_NAMES);
});

test('a mark can be saved again after its deleted record was erased', async () => {
  const { database } = await openFullGradebook();
  const submitScore = (score) =>
    submitMarkAction(database, {
      classId: 'class1',
      label: 'Chloé',
      edits: [
        { assignmentId: 'assignment1', studentId: 'student3', change: { type: 'setScore', score } },
      ],
    });
  await submitScore(5);
  await undoMarkAction(database, database.markActions.actions$.value[0].id);
  await deleteStudent(database, 'student2');

  await submitScore(9);

  expect(await getRecords(database, 'marks', { studentId: 'student3' })).toMatchObject([
    { rawScore: 9 },
  ]);
});

describe('cleanUpAfterLaunch', () => {
  test('erases a deletion that was interrupted', async () => {
    const { database, sqlDriver } = await openFullGradebook();
    const restoreWrites = sqlDriver.failWrites('marks');
    await deleteClass(database, 'class1');
    restoreWrites();

    await cleanUpAfterLaunch(await reopenTestDatabase());

    expect(findFilesContaining(sqlDriver.directory, 'Okafor')).toEqual([]);
  });

  test('erases a deletion that was interrupted after its rows were purged', async () => {
    const { database, sqlDriver } = await openFullGradebook();
    jest.spyOn(database, 'runSql').mockRejectedValueOnce(new Error('Interrupted before VACUUM.'));
    await deleteClass(database, 'class1');

    // The database stays open, because a clean close would itself empty the log.
    await cleanUpAfterLaunch(database);

    expect(findFilesContaining(sqlDriver.directory, 'Okafor')).toEqual([]);
  });

  test("erases a removed attempt's transcript", async () => {
    const { database, sqlDriver } = await openFullGradebook();
    const change = { type: 'removeAttempt' } as const;
    const edits = [{ assignmentId: 'assignment1', studentId: 'student1', attempt: 1, change }];
    await submitMarkAction(database, { classId: 'class1', label: 'Amara', edits });

    await cleanUpAfterLaunch(await reopenTestDatabase());

    expect(findFilesContaining(sqlDriver.directory, 'wrote about light')).toEqual([]);
  });

  test('deletes only the images that no record refers to', async () => {
    const { database, services } = await openFullGradebook([...PAGE_IMAGE_NAMES, 'abandoned.jpg']);

    await cleanUpAfterLaunch(database);

    expect(await services.pageImageStore.listFileNames()).toEqual(PAGE_IMAGE_NAMES);
  });

  test('deletes an unfinished scan whose image is absent', async () => {
    const { database, sqlDriver } = await openFullGradebook([]);

    await cleanUpAfterLaunch(database);

    expect(sqlDriver.readStoredRecords('scanPages')).toEqual([]);
  });
});
