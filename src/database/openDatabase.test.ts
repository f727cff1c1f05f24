import { range } from 'd3-array';

import { createDatabaseServices } from '@test/databaseServices';
import { openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildMark } from '@test/recordBuilders';
import { TestSqlDriver } from '@test/TestSqlDriver';

import { deleteClass } from './commands/deleteCommands';
import { MIGRATIONS, type Migration } from './migrations';
import { NewerDatabaseError, openDatabase } from './openDatabase';
import { getRecords } from './readRecords';

function appendMarkMigration(migrateRecord: Migration['migrateRecord']): Migration[] {
  return [...MIGRATIONS, { collectionName: 'marks', migrateRecord }];
}

const NEXT_MIGRATIONS = appendMarkMigration((mark) => ({ ...mark, feedback: `${mark.feedback}!` }));
const MANY_MARKS = range(1, 1201).map((attempt) => buildMark({ attempt, rawScore: 15 }));

test('records survive a restart', async () => {
  const marks = [
    buildMark({ rawScore: 14.5, feedback: `"Très bien" 王 😀\n'); DROP TABLE x; --` }),
  ];
  await openTestDatabase(buildClassRecords({ marks }));

  const database = await reopenTestDatabase();

  expect(await getRecords(database, 'marks', { classId: 'class1' })).toEqual(marks);
});

test('the connection syncs every commit to disk', async () => {
  const synchronousFull = 2;
  const sqlDriver = new TestSqlDriver(undefined, { isSyncEnabled: true });
  const database = await openDatabase(createDatabaseServices(sqlDriver));

  const rows = await database.runSql((connection) => connection.getRows('PRAGMA synchronous'));
  await database.close();
  sqlDriver.deleteDirectory();

  expect(rows).toEqual([{ synchronous: synchronousFull }]);
});

test('a migration converts every record once, across batches', async () => {
  await openTestDatabase(buildClassRecords({ marks: MANY_MARKS }));

  await reopenTestDatabase(NEXT_MIGRATIONS);
  const database = await reopenTestDatabase(NEXT_MIGRATIONS);

  const marks = await getRecords(database, 'marks');
  expect(marks.map((mark) => mark.feedback)).toEqual(MANY_MARKS.map(() => '!'));
});

test('a migration does not revive deleted records', async () => {
  const { database } = await openTestDatabase(buildClassRecords({ marks: [buildMark()] }));
  await deleteClass(database, 'class1');

  expect(await getRecords(await reopenTestDatabase(NEXT_MIGRATIONS), 'marks')).toEqual([]);
});

test('a migration that fails partway loses no record', async () => {
  await openTestDatabase(buildClassRecords({ marks: MANY_MARKS }));
  const failingMigrations = appendMarkMigration((mark) => {
    if (mark.attempt === 900) throw new Error('Simulated failure.');
    return mark;
  });
  await expect(reopenTestDatabase(failingMigrations)).rejects.toThrow();

  const database = await reopenTestDatabase(appendMarkMigration((mark) => mark));

  expect(await getRecords(database, 'marks')).toHaveLength(MANY_MARKS.length);
});

test('a migration whose writes fail rejects and loses no record', async () => {
  const { sqlDriver } = await openTestDatabase(buildClassRecords({ marks: MANY_MARKS }));
  const restoreWrites = sqlDriver.failWrites('marks');
  await expect(reopenTestDatabase(NEXT_MIGRATIONS)).rejects.toThrow();
  restoreWrites();

  const database = await reopenTestDatabase(NEXT_MIGRATIONS);

  expect(await getRecords(database, 'marks')).toHaveLength(MANY_MARKS.length);
});

test('an operation left pending by the previous version is migrated before replay', async () => {
  const { database, sqlDriver } = await openTestDatabase(buildClassRecords());
  const restoreWrites = sqlDriver.failWrites('marks');
  await database.commands.run((commitChanges) =>
    commitChanges({ marks: { upserts: [buildMark()] }, students: { deletedIds: ['student3'] } }),
  );
  restoreWrites();

  const marks = await getRecords(await reopenTestDatabase(NEXT_MIGRATIONS), 'marks');

  expect(marks).toMatchObject([{ feedback: '!' }]);
});

test('refuses a database from a newer version', async () => {
  await openTestDatabase(buildClassRecords());
  await reopenTestDatabase(NEXT_MIGRATIONS);

  await expect(reopenTestDatabase()).rejects.toThrow(NewerDatabaseError);
});
