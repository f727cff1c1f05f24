import { spawnSync } from 'node:child_process';
import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { openDatabase } from '@/database/openDatabase';
import {
  buildFullGradebook,
  convertToChanges,
  readStoredGradebook,
} from '@test/buildFullGradebook';
import { createDatabaseServices } from '@test/databaseServices';
import { buildCategory } from '@test/recordBuilders';

// Inside the project, so that the script resolves better-sqlite3.
const SCRIPT_PATH = path.resolve('dist/test/runOperation.cjs');
const seededServices = createDatabaseServices();

beforeAll(async () => {
  const entryPoints = [path.join(__dirname, 'runOperation.ts')];
  buildSync({
    entryPoints,
    outfile: SCRIPT_PATH,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });

  const records = buildFullGradebook();
  records.categories.push(buildCategory({ id: 'category2', name: 'Tests' }));
  const database = await openDatabase(seededServices);
  await database.commands.run((commitChanges) => commitChanges(convertToChanges(records)));
  await database.close();
});

afterAll(() => {
  seededServices.sqlDriver.deleteDirectory();
  rmSync(SCRIPT_PATH);
});

/** Runs the operation on a copy of the seeded file, then reopens that copy. */
async function runAndReopen(operationName: string, fatalWriteNumber: number) {
  const services = createDatabaseServices();
  const { sqlDriver } = services;
  copyFileSync(seededServices.sqlDriver.databasePath, sqlDriver.databasePath);
  const scriptArguments = [
    SCRIPT_PATH,
    operationName,
    sqlDriver.directory,
    String(fatalWriteNumber),
  ];
  const { status, signal, stderr } = spawnSync(process.execPath, scriptArguments);
  if (status !== 0 && signal !== 'SIGKILL') throw new Error(String(stderr));

  await (await openDatabase(services)).close();
  const records = readStoredGradebook(sqlDriver);
  sqlDriver.deleteDirectory();
  return { wasKilled: signal === 'SIGKILL', state: JSON.stringify(records) };
}

test.each([
  'bulkScore',
  'cascadeDelete',
  'rescale',
  'categoryMove',
  'aiApproval',
  'nextTerm',
  'restore',
])(
  'a process killed at each write of %s reopens in the state before or after',
  async (operationName) => {
    const stateBefore = JSON.stringify(readStoredGradebook(seededServices.sqlDriver));
    const killedStates = [];

    let run = await runAndReopen(operationName, 1);
    while (run.wasKilled) {
      killedStates.push(run.state);
      run = await runAndReopen(operationName, killedStates.length + 1);
    }

    const outcomes = killedStates.map(
      (state) => ({ [stateBefore]: 'before', [run.state]: 'after' })[state] ?? 'between',
    );
    expect(outcomes.join(' ')).toMatch(/^(before )+(after ?)+$/);
  },
  180_000,
);
