import nodeCrypto from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';

import { range } from 'd3-array';

import { readBackup } from '@/database/backup/readBackup';
import { COLLECTION_NAMES, RECORD_SCHEMAS } from '@/database/collections';
import { getFormatVersion, migrateRecord, MIGRATIONS } from '@/database/migrations';
import { openDatabase } from '@/database/openDatabase';
import { createCipher } from '@/platform/createCipher';
import { readStoredGradebook } from '@test/buildFullGradebook';
import { createDatabaseServices } from '@test/databaseServices';

import { FIXTURE_PASSPHRASE, getFixturePaths } from './fixturePaths';

function sortById(records) {
  const entries = COLLECTION_NAMES.map((name) => [
    name,
    [...records[name]].sort((left, right) => (left.id < right.id ? -1 : 1)),
  ]);
  return Object.fromEntries(entries);
}

describe.each(range(1, getFormatVersion(MIGRATIONS) + 1))('format version %d', (formatVersion) => {
  const paths = getFixturePaths(formatVersion);
  const releasedRecords = JSON.parse(readFileSync(paths.records, 'utf8'));
  const expectedRecords = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      (releasedRecords[name] ?? []).map((record) =>
        migrateRecord(record, name, formatVersion, MIGRATIONS),
      ),
    ]),
  );

  test.each(Object.keys(releasedRecords))("its %s match today's schema", (name) => {
    const parsedRecords = RECORD_SCHEMAS[name].array().nonempty().parse(expectedRecords[name]);

    expect(parsedRecords).toEqual(expectedRecords[name]);
  });

  test('its database opens whole', async () => {
    const services = createDatabaseServices();
    copyFileSync(paths.database, services.sqlDriver.databasePath);

    await (await openDatabase(services)).close();

    expect(readStoredGradebook(services.sqlDriver)).toEqual(expectedRecords);
    services.sqlDriver.deleteDirectory();
  });

  test('its backup opens whole', async () => {
    const file = new Uint8Array(readFileSync(paths.backup));

    const backup = await readBackup(file, createCipher(nodeCrypto), FIXTURE_PASSPHRASE, () => {});

    expect(sortById(backup.records)).toEqual(expectedRecords);
  });
});
