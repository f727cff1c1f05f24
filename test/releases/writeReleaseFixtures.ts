// Writes the fixtures of the current format version. Run it once, when a version is introduced:
// npx tsx test/releases/writeReleaseFixtures.ts
import nodeCrypto from 'node:crypto';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';

import { createBackup } from '@/database/backup/createBackup';
import { getFormatVersion, MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { createCipher } from '@/platform/createCipher';

import { buildFullGradebook, convertToChanges, readStoredGradebook } from '../buildFullGradebook';
import { createDatabaseServices } from '../databaseServices';
import { FIXTURE_PASSPHRASE, getFixturePaths } from './fixturePaths';

async function writeReleaseFixtures() {
  const paths = getFixturePaths(getFormatVersion(MIGRATIONS));
  // Throws if the directory exists: released fixtures are never rewritten.
  mkdirSync(paths.directory);

  const services = createDatabaseServices();
  const database = await openDatabase(services);
  const { marks, reportComments, ...others } = convertToChanges(buildFullGradebook());
  await database.commands.run((commitChanges) => commitChanges(others));
  // This operation stalls, so that the fixture also holds a pending operation.
  const restoreWrites = services.sqlDriver.failWrites('reportComments');
  await database.commands.run((commitChanges) => commitChanges({ marks, reportComments }));
  await database.close();
  copyFileSync(services.sqlDriver.databasePath, paths.database);
  restoreWrites();

  const repairedDatabase = await openDatabase(services);
  writeFileSync(
    paths.backup,
    await createBackup(repairedDatabase, createCipher(nodeCrypto), FIXTURE_PASSPHRASE, () => {}),
  );
  writeFileSync(
    paths.records,
    `${JSON.stringify(readStoredGradebook(services.sqlDriver), null, 2)}\n`,
  );
  await repairedDatabase.close();
  services.sqlDriver.deleteDirectory();
}

void writeReleaseFixtures();
