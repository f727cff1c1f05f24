// Each operation runs once to record its SQL. A child process then replays that SQL up to each
// write and is killed, which leaves the same files as killing the app without loading the app.
import { spawnSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

import { restoreBackup } from '@/database/backup/restoreBackup';
import { updateAssignment } from '@/database/commands/assignmentCommands';
import { deleteCategory } from '@/database/commands/categoryCommands';
import { copyClassToTerm } from '@/database/commands/classCommands';
import { deleteClass } from '@/database/commands/deleteCommands';
import { submitMarkAction } from '@/database/commands/markCommands';
import { approveReading } from '@/database/commands/scanCommands';
import { openDatabase } from '@/database/openDatabase';
import {
  buildApproval,
  buildFullGradebook,
  convertToChanges,
  readStoredGradebook,
} from '@test/buildFullGradebook';
import { createDatabaseServices } from '@test/databaseServices';
import { buildCategory, buildClass } from '@test/recordBuilders';
import { TestSqlDriver } from '@test/TestSqlDriver';

import { RecordingSqlDriver } from './RecordingSqlDriver';

const WRITE_PATTERN = /^(INSERT|DELETE|COMMIT|VACUUM)/;
const gradebook = buildFullGradebook();
const seededDriver = new TestSqlDriver();

function createCommandOperation(runCommand) {
  return async (services) => {
    const database = await openDatabase(services);
    await runCommand(database);
    await database.close();
  };
}

const OPERATIONS = {
  bulkScore: createCommandOperation((database) => {
    const change = { type: 'setScore', score: 18 } as const;
    const edits = gradebook.students.map(({ id }) => ({
      assignmentId: 'assignment1',
      studentId: id,
      change,
    }));
    return submitMarkAction(database, { classId: 'class1', label: 'Score all', edits });
  }),
  cascadeDelete: createCommandOperation((database) => deleteClass(database, 'class1')),
  rescale: createCommandOperation((database) => {
    const details = { ...gradebook.assignments[0], maxPoints: 10 };
    return updateAssignment(database, 'assignment1', details, { shouldRescale: true });
  }),
  categoryMove: createCommandOperation((database) =>
    deleteCategory(database, 'category1', 'category2'),
  ),
  aiApproval: createCommandOperation((database) => approveReading(database, buildApproval())),
  nextTerm: createCommandOperation((database) =>
    copyClassToTerm(database, 'class1', { name: '10B', term: 'Summer' }),
  ),
  restore(services) {
    const records = { ...gradebook, classes: [buildClass({ name: 'Restored' })], marks: [] };
    return restoreBackup(services, { createdAt: '2027-03-11T09:00:00.000Z', records }, () => {});
  },
};

beforeAll(async () => {
  const categories = [...gradebook.categories, buildCategory({ id: 'category2', name: 'Tests' })];
  const database = await openDatabase(createDatabaseServices(seededDriver));
  await database.commands.run((commitChanges) =>
    commitChanges(convertToChanges({ ...gradebook, categories })),
  );
  await database.close();
});

afterAll(() => seededDriver.deleteDirectory());

function readState(sqlDriver) {
  return JSON.stringify(readStoredGradebook(sqlDriver));
}

/** Runs `operation` to its end on a copy of the seeded file. */
async function recordOperation(operation) {
  const sqlDriver = new RecordingSqlDriver();
  copyFileSync(seededDriver.databasePath, sqlDriver.databasePath);
  await operation(createDatabaseServices(sqlDriver));
  const stateAfter = readState(sqlDriver);
  sqlDriver.deleteDirectory();
  return { statements: sqlDriver.statements, stateAfter };
}

/** Kills a process that has run `statements` on a copy of the seeded file, then reopens the copy. */
async function crashAndReopen(statements) {
  const sqlDriver = new TestSqlDriver();
  copyFileSync(seededDriver.databasePath, sqlDriver.databasePath);
  const { signal, stderr } = spawnSync(
    process.execPath,
    [require.resolve('./replayStatements.js'), sqlDriver.databasePath],
    // An inherited NODE_OPTIONS or NODE_EXTRA_CA_CERTS would slow every launch.
    { input: JSON.stringify(statements), env: {} as NodeJS.ProcessEnv },
  );
  if (signal !== 'SIGKILL') throw new Error(String(stderr));

  await (await openDatabase(createDatabaseServices(sqlDriver))).close();
  const state = readState(sqlDriver);
  sqlDriver.deleteDirectory();
  return state;
}

test.each(Object.entries(OPERATIONS))(
  'a process killed at each write of %s reopens in the state before or after',
  async (_name, operation) => {
    const { statements, stateAfter } = await recordOperation(operation);
    const outcomesByState = { [readState(seededDriver)]: 'before', [stateAfter]: 'after' };
    const writeIndexes = statements.flatMap(({ sql }, index) =>
      WRITE_PATTERN.test(sql) ? index : [],
    );

    const outcomes = [];
    for (const statementCount of [...writeIndexes, statements.length]) {
      const state = await crashAndReopen(statements.slice(0, statementCount));
      outcomes.push(outcomesByState[state] ?? 'between');
    }

    expect(outcomes.join(' ')).toMatch(/^(before )+(after ?)+$/);
  },
);
