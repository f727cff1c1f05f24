// `PRAGMA max_page_count` makes SQLite itself fail with SQLITE_FULL, with its real rollback rules.
import { range } from 'd3-array';

import { buildFullGradebook, readStoredGradebook } from '@test/buildFullGradebook';
import { closeTestDatabase, openTestDatabase, reopenTestDatabase } from '@test/openTestDatabase';
import { buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';

import { restoreBackup } from './backup/restoreBackup';
import { deleteStudent } from './commands/deleteCommands';
import { retryFailedWrites, submitMarkAction } from './commands/markCommands';
import { getRecords } from './readRecords';

const STUDENTS = buildStudents(range(30).map((index) => `Student ${index}`));
const FEEDBACK = 'Explain each step. '.repeat(40);
const FREE_PAGE_COUNT = 3;

async function limitFileGrowth(connection) {
  const [{ page_count: pageCount }] = await connection.getRows('PRAGMA page_count');
  await connection.getRows(`PRAGMA max_page_count = ${pageCount + FREE_PAGE_COUNT}`);
}

/** Writes feedback for every student on a nearly full disk, and returns whose was reported saved. */
async function writeUntilFull() {
  const opened = await openTestDatabase(buildClassRecords({ students: STUDENTS }));
  await opened.database.runSql(limitFileGrowth);
  const savedStudentIds = [];
  for (const { id: studentId, displayName: label } of STUDENTS) {
    const change = { type: 'setFeedback', feedback: FEEDBACK } as const;
    const edits = [{ assignmentId: 'assignment1', studentId, change }];
    const isSaved = await submitMarkAction(opened.database, { classId: 'class1', label, edits });
    if (isSaved) savedStudentIds.push(studentId);
  }
  expect(savedStudentIds.length).toBeGreaterThan(0);
  expect(savedStudentIds.length).toBeLessThan(STUDENTS.length);
  return { ...opened, savedStudentIds: savedStudentIds.sort() };
}

async function getMarkedStudentIds(database) {
  return (await getRecords(database, 'marks')).map((mark) => mark.studentId).sort();
}

test('a restart finds exactly the marks that were reported as saved', async () => {
  const { savedStudentIds } = await writeUntilFull();

  const database = await reopenTestDatabase();

  expect(await getMarkedStudentIds(database)).toEqual(savedStudentIds);
});

test('Retry saves the other marks once there is space', async () => {
  const { database } = await writeUntilFull();
  await database.runSql((connection) => connection.getRows('PRAGMA max_page_count = 100000'));

  await retryFailedWrites(database);

  expect(await getMarkedStudentIds(database)).toHaveLength(STUDENTS.length);
});

test('a student can be deleted while the disk is full', async () => {
  const { database, sqlDriver } = await writeUntilFull();

  await deleteStudent(database, 'student1');

  expect(sqlDriver.readStoredRecords('students')).toHaveLength(STUDENTS.length - 1);
});

test('a restore that fills the disk leaves the current data', async () => {
  const { services, sqlDriver } = await openTestDatabase(
    buildClassRecords({ marks: [buildMark({ rawScore: 15 })] }),
  );
  await closeTestDatabase();
  const recordsBefore = readStoredGradebook(sqlDriver);
  const openConnection = sqlDriver.openConnection.bind(sqlDriver);
  jest.spyOn(sqlDriver, 'openConnection').mockImplementationOnce(async (fileName) => {
    const connection = await openConnection(fileName);
    await limitFileGrowth(connection);
    return connection;
  });
  const marks = range(1, 200).map((attempt) => buildMark({ attempt, feedback: FEEDBACK }));
  const records = { ...buildFullGradebook(), marks };

  const restoring = restoreBackup(services, { createdAt: marks[0].updatedAt, records }, () => {});

  await expect(restoring).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(readStoredGradebook(sqlDriver)).toEqual(recordsBefore);
});
