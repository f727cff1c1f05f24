import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { readBackup } from '@/database/backup/readBackup';
import { buildClass, buildClassRecords, buildMark } from '@test/recordBuilders';
import { FIXTURE_PASSPHRASE, getFixturePaths } from '@test/releases/fixturePaths';
import { renderApp, waitUntilLaunched } from '@test/renderApp';
import { fillField, press } from '@test/userActions';

const PASSPHRASE = 'correct horse';
const MARKED_CLASS = buildClassRecords({ marks: [buildMark({ rawScore: 15 })] });
const BACKUP_FILE = new Uint8Array(readFileSync(getFixturePaths(1).backup));

async function submitBackupForm(repeatedPassphrase = PASSPHRASE) {
  const services = await renderApp({ classes: [MARKED_CLASS] });
  await press('Settings', 'tab');
  await press('Back up');
  await fillField('Passphrase', PASSPHRASE);
  await fillField('Repeat the passphrase', repeatedPassphrase);
  await press('Create backup');
  return services;
}

function mockPickedFile({ documentPicker }, bytes) {
  documentPicker.pickDocument.mockResolvedValue({
    status: 'picked',
    fileName: 'a.gradebook',
    bytes,
  });
}

/** Picks `bytes` in Restore, on a device that holds the class "9A Science". */
async function pickBackupFile(bytes = BACKUP_FILE) {
  const schoolClass = buildClass({ name: '9A Science' });
  const services = await renderApp({ classes: [buildClassRecords({ schoolClass })] });
  mockPickedFile(services, bytes);
  await press('Settings', 'tab');
  await press('Restore a backup');
  await press('Choose a backup file');
  return services;
}

async function openBackup(passphrase = FIXTURE_PASSPHRASE) {
  const services = await pickBackupFile();
  await fillField('Passphrase', passphrase);
  await press('Open backup');
  return services;
}

async function confirmRestore(expectedMessage) {
  await press('Restore this backup');
  await press('Replace and restore');
  await screen.findByText(expectedMessage);
  await waitUntilLaunched();
}

describe('Back up', () => {
  test('refuses a mistyped passphrase', async () => {
    await submitBackupForm('correct house');

    expect(await screen.findByText('The two passphrases are different.')).toBeOnTheScreen();
  });

  test('shares a file that the passphrase opens', async () => {
    const { sharing, cipher } = await submitBackupForm();

    await screen.findByText('Did you save the file?');

    const [{ contents }] = sharing.shareFile.mock.lastCall;
    const { records } = await readBackup(contents as Uint8Array, cipher, PASSPHRASE, () => {});
    expect(records.marks).toEqual(MARKED_CLASS.marks);
  });

  test('shows the date of a saved backup', async () => {
    await submitBackupForm();

    await press('Yes, it is saved');

    expect(await screen.findByText('Last backup 11 Mar 2027')).toBeOnTheScreen();
  });

  test('does not count a backup that was not saved', async () => {
    await submitBackupForm();

    await press('Not yet');

    await screen.findByText('Create backup');
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('names the fault in a file that is not a backup', async () => {
    await pickBackupFile(new Uint8Array(200));

    expect(await screen.findByText(/not a gradebook backup/)).toBeOnTheScreen();
  });

  test('opens the picker again in one tap', async () => {
    mockPickedFile(await pickBackupFile(), new Uint8Array(200));

    await press('Choose another file');

    expect(await screen.findByText(/not a gradebook backup/)).toBeOnTheScreen();
  });

  test('reports a wrong passphrase beside the field', async () => {
    await openBackup('wrong horse');

    expect(await screen.findByText(/not the passphrase/)).toHaveProp('role', 'alert');
  });

  test('shows what the backup holds', async () => {
    await openBackup();

    expect(await screen.findByLabelText('Students: 3')).toBeOnTheScreen();
  });

  test('returns to the restored classes', async () => {
    await openBackup();

    await confirmRestore('Your backup has been restored.');

    expect(await screen.findByText('10B Biology')).toBeOnTheScreen();
  });

  test('does not ask before restoring into an empty app', async () => {
    mockPickedFile(await renderApp(), BACKUP_FILE);
    await press('Restore a backup');
    await press('Choose a backup file');
    await fillField('Passphrase', FIXTURE_PASSPHRASE);
    await press('Open backup');

    await press('Restore this backup');

    expect(await screen.findByText('Your backup has been restored.')).toBeOnTheScreen();
    await waitUntilLaunched();
  });

  test('Back returns to the choice of file', async () => {
    await pickBackupFile();
    await screen.findByLabelText('Passphrase');

    await press('Back');

    expect(await screen.findByText('Choose a backup file')).toBeOnTheScreen();
  });

  test('reopens the current data if the disk is full', async () => {
    const { sqlDriver } = await openBackup();
    sqlDriver.failWrites('marks');

    await confirmRestore(/Could not restore the backup/);

    expect(await screen.findByText('9A Science')).toBeOnTheScreen();
  });
});

describe('the backup reminder', () => {
  function renderWithChangeOn(dayOfFebruary) {
    const backupReminderStartedAt = new Date(2027, 1, dayOfFebruary, 12).toISOString();
    return renderApp({ classes: [MARKED_CLASS], settings: { backupReminderStartedAt } });
  }

  test('counts from the first change', async () => {
    const { sqlDriver } = await renderApp();

    await press('Try a sample class');

    await waitFor(() =>
      expect(sqlDriver.readStoredRecords('settings')).toMatchObject([
        { backupReminderStartedAt: expect.any(String) },
      ]),
    );
  });

  test('is absent after 13 days', async () => {
    await renderWithChangeOn(26);

    await screen.findByText('10B Biology');
    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('can be dismissed after 14 days', async () => {
    await renderWithChangeOn(25);

    await press('Remind me later');

    await waitFor(() => expect(screen.queryByText('Time for a backup')).toBeNull());
  });
});
