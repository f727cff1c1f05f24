import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildMark } from '@test/recordBuilders';

import { deleteClass } from './commands/deleteCommands';
import { updateSettings } from './commands/settingsCommands';

const MARKED_CLASS = buildClassRecords({ marks: [buildMark({ rawScore: 15 })] });

async function stallClassDeletion() {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);
  const restoreWrites = sqlDriver.failWrites('marks');
  await deleteClass(database, 'class1');
  restoreWrites();
  return { database, sqlDriver };
}

test('an invalid record prevents the whole change', async () => {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);
  const changes = {
    students: { deletedIds: ['student3'] },
    marks: { upserts: [buildMark({ rawScore: 7.3 })] },
  };

  await expect(database.commands.run((commitChanges) => commitChanges(changes))).rejects.toThrow();

  expect(sqlDriver.readStoredRecords('students')).toHaveLength(3);
});

test('an operation that cannot be stored changes nothing', async () => {
  const { database, sqlDriver } = await openTestDatabase(MARKED_CLASS);
  sqlDriver.failWrites('pendingOperations');

  await expect(deleteClass(database, 'class1')).rejects.toThrow('disk is full');

  expect(sqlDriver.readStoredRecords('classes')).toHaveLength(1);
});

test('a partly applied operation is reported as stalled', async () => {
  const { database } = await stallClassDeletion();

  expect(database.commands.hasStalledOperation$.value).toBe(true);
});

test('a stalled operation is completed at startup', async () => {
  const { sqlDriver } = await stallClassDeletion();

  await reopenTestDatabase();

  expect(sqlDriver.readStoredRecords('marks')).toEqual([]);
});

test('a stalled operation is completed before the next command', async () => {
  const { database, sqlDriver } = await stallClassDeletion();

  await updateSettings(database, { keypadHand: 'left' });

  expect(sqlDriver.readStoredRecords('marks')).toEqual([]);
});
