import nodeCrypto from 'node:crypto';

import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { MIGRATIONS } from '@/database/migrations';
import { DEFAULT_SETTINGS } from '@/domain/entities/settings';
import { LIMITS } from '@/domain/limits';
import { createCipher } from '@/platform/createCipher';
import {
  buildFullGradebook,
  convertToChanges,
  readStoredGradebook,
} from '@test/buildFullGradebook';
import { closeTestDatabase, openTestDatabase } from '@test/openTestDatabase';
import { buildClass, buildClassRecords, buildMark, buildStudents } from '@test/recordBuilders';

import { encryptEnvelope } from './backupEnvelope';
import { BACKUP_ERROR_MESSAGES } from './backupErrors';
import { createBackup } from './createBackup';
import { readBackup } from './readBackup';
import { restoreBackup } from './restoreBackup';

const PASSPHRASE = 'correct horse café';

// scrypt takes 0.3 s a call by design. The released-format test runs it at its real cost.
const realCipher = createCipher(nodeCrypto);
const cipher = {
  ...realCipher,
  deriveKey: (passphrase, salt, options) =>
    realCipher.deriveKey(passphrase, salt, { ...options, N: 2 }),
};

const ignoreProgress = () => {};

async function createBackupFile(records = buildFullGradebook()) {
  const { database } = await openTestDatabase();
  await database.commands.run((commitChanges) => commitChanges(convertToChanges(records)));
  return createBackup(database, cipher, PASSPHRASE, ignoreProgress);
}

function readFile(file, passphrase = PASSPHRASE) {
  return readBackup(file, cipher, passphrase, ignoreProgress);
}

function encryptEntries(entries, editArchive = (archive) => archive) {
  const allEntries = { 'manifest.json': { createdAt: '2027-03-01T09:00:00.000Z' }, ...entries };
  const files = Object.entries(allEntries).map(([name, value]) => [
    name,
    strToU8(JSON.stringify(value)),
  ]);
  const body = editArchive(zipSync(Object.fromEntries(files), { level: 0 }));
  return encryptEnvelope(cipher, PASSPHRASE, { body, formatVersion: 1 });
}

async function openOtherGradebook() {
  const schoolClass = buildClass({ id: 'other', name: 'Other class' });
  const opened = await openTestDatabase({
    schoolClass,
    students: [],
    categories: [],
    assignments: [],
    marks: [],
  });
  await closeTestDatabase();
  return opened;
}

describe('backup then restore', () => {
  const nameArbitrary = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 20 })
    .map((name) => `A${name}z`);
  const markArbitrary = fc.record({
    studentId: fc.constantFrom('student1', 'student2', 'student3'),
    attempt: fc.integer({ min: 3, max: 9 }),
    rawScore: fc.option(fc.nat(40).map((halfPoints) => halfPoints / 2)),
    status: fc.constantFrom('none', 'missing', 'excused', 'incomplete', 'late'),
    daysLate: fc.nat(365),
    feedback: fc.string({ unit: 'binary' }),
  });
  const gradebookArbitrary = fc
    .tuple(
      fc.array(nameArbitrary, { minLength: 3, maxLength: 9 }),
      fc.uniqueArray(markArbitrary.map(buildMark), { selector: (mark) => mark.id }),
      fc.integer({ min: 0, max: 10_000 }),
    )
    .map(([names, marks, penaltyHundredths]) => {
      const base = buildFullGradebook();
      const students = buildStudents(names);
      return {
        ...base,
        classes: [buildClass({ name: names[0], latePenaltyPctPerDay: penaltyHundredths / 100 })],
        students,
        persons: students.map(({ personId, displayName }) => ({ id: personId, displayName })),
        marks: [...base.marks, ...marks].sort((left, right) => (left.id < right.id ? -1 : 1)),
      };
    });

  test('reproduces any gradebook', async () => {
    await fc.assert(
      fc.asyncProperty(gradebookArbitrary, async (records) => {
        const backup = await readFile(await createBackupFile(records));
        const { services, sqlDriver } = await openOtherGradebook();

        await restoreBackup(services, backup, ignoreProgress);

        const settings = [{ ...records.settings[0], lastBackupAt: backup.createdAt }];
        expect(readStoredGradebook(sqlDriver)).toEqual({ ...records, settings });
      }),
      { numRuns: 15 },
    );
  });

  test('keeps more records than one batch holds', async () => {
    const marks = Array.from({ length: 2500 }, (_, index) => buildMark({ attempt: index + 1 }));

    const backup = await readFile(await createBackupFile({ ...buildFullGradebook(), marks }));

    expect(backup.records.marks).toHaveLength(2500);
  });

  test('a failed write leaves the current data', async () => {
    const backup = await readFile(await createBackupFile());
    const { services, sqlDriver } = await openOtherGradebook();
    const recordsBefore = readStoredGradebook(sqlDriver);
    sqlDriver.failWrites('marks');

    await expect(restoreBackup(services, backup, ignoreProgress)).rejects.toThrow('disk is full');

    expect(readStoredGradebook(sqlDriver)).toEqual(recordsBefore);
  });
});

describe('createBackup', () => {
  test('writes no readable entry name', async () => {
    expect(Buffer.from(await createBackupFile()).includes('students')).toBe(false);
  });

  test('refuses records that a restore would refuse', async () => {
    const { database } = await openTestDatabase(buildClassRecords({ categories: [] }));

    await expect(createBackup(database, cipher, PASSPHRASE, ignoreProgress)).rejects.toThrow(
      'categoryId',
    );
  });
});

describe('readBackup', () => {
  function setByte(file, index, value) {
    const edited = file.slice();
    edited[index] = value;
    return edited;
  }

  test.each([
    ['an empty file', 'notBackup', () => new Uint8Array()],
    ['a CSV file', 'notBackup', () => strToU8('student,raw\r\nAmara Okafor,18')],
    ['a file cut inside its header', 'truncated', (file) => file.slice(0, 20)],
    ['a file without its last byte', 'truncated', (file) => file.slice(0, -1)],
    ['a file with an altered body', 'damaged', (file) => setByte(file, 100, file[100] ^ 1)],
    ['a file with an extra byte', 'damaged', (file) => Uint8Array.from([...file, 0])],
    ['a newer format version', 'newerVersion', (file) => setByte(file, 12, 200)],
    ['an oversized file', 'tooLarge', () => new Uint8Array(LIMITS.backupBytes + 1)],
  ])('refuses %s as %s', async (_description, reason, editFile) => {
    const file = editFile(await createBackupFile());

    await expect(readFile(file)).rejects.toThrow(BACKUP_ERROR_MESSAGES[reason]);
  });

  test('refuses a file with any one byte changed', async () => {
    const file = await createBackupFile();

    await fc.assert(
      fc.asyncProperty(fc.nat(120), fc.integer({ min: 1, max: 255 }), async (index, mask) => {
        const reading = readFile(setByte(file, index, file[index] ^ mask));
        await expect(reading).rejects.toMatchObject({ name: 'UserFacingError' });
      }),
    );
  });

  test('refuses a wrong passphrase', async () => {
    await expect(readFile(await createBackupFile(), 'wrong')).rejects.toThrow(
      BACKUP_ERROR_MESSAGES.wrongPassphrase,
    );
  });

  test('accepts the passphrase with a decomposed accent', async () => {
    const backup = await readFile(await createBackupFile(), PASSPHRASE.normalize('NFD'));

    expect(backup.records.students).toHaveLength(3);
  });

  test.each([
    ['an invalid record', { 'settings/0.json': [{ ...DEFAULT_SETTINGS, keypadHand: 'both' }] }],
    ['a mark without its student', { 'marks/0.json': [buildMark()] }],
    ['a duplicate id', { 'classes/0.json': [buildClass(), buildClass()] }],
    ['an unknown collection', { 'teachers/0.json': [] }],
  ])('refuses %s', async (_description, entries) => {
    await expect(readFile(await encryptEntries(entries))).rejects.toThrow(
      BACKUP_ERROR_MESSAGES.damaged,
    );
  });

  test('refuses an archive that declares more than the decompressed limit', async () => {
    const file = await encryptEntries({}, (archive) => {
      const bytes = Buffer.from(archive);
      const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
      bytes.writeUInt32LE(LIMITS.decompressedBackupBytes + 1, sizeOffset);
      return bytes;
    });

    await expect(readFile(file)).rejects.toThrow(BACKUP_ERROR_MESSAGES.tooLarge);
  });

  test('migrates the records of an older version', async () => {
    const migration = {
      collectionName: 'classes' as const,
      migrateRecord: (record) => ({ ...record, section: 'Migrated' }),
    };

    const backup = await readBackup(await createBackupFile(), cipher, PASSPHRASE, ignoreProgress, [
      ...MIGRATIONS,
      migration,
    ]);

    expect(backup.records.classes).toMatchObject([{ section: 'Migrated' }]);
  });
});
