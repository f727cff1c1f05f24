import { readFileSync } from 'node:fs';

import { screen, waitFor } from '@testing-library/react-native';

import { buildClassRecords, buildMark } from '@test/recordBuilders';
import { getFixturePaths } from '@test/releases/fixturePaths';
import { renderApp } from '@test/renderApp';
import { fillField, press } from '@test/userActions';

const PASSPHRASE = 'correct horse';
const MARKED_CLASS = buildClassRecords({ marks: [buildMark({ rawScore: 15 })] });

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

/** Backs up, then picks that file in Restore and submits `passphrase`. */
async function openOwnBackup(passphrase) {
  const services = await submitBackupForm();
  await press('Yes, it is saved');
  mockPickedFile(services, services.sharing.shareFile.mock.calls[0][0].contents);
  await press('Back');
  await press('Restore a backup');
  await press('Choose a backup file');
  await fillField('Passphrase', passphrase);
  await press('Open backup');
  return services;
}

describe('Back up', () => {
  test('refuses a mistyped passphrase', async () => {
    await submitBackupForm('correct house');

    expect(await screen.findByText('The two passphrases are different.')).toBeOnTheScreen();
  });

  test('shows the date of a saved backup', async () => {
    await submitBackupForm();

    await press('Yes, it is saved');

    expect(await screen.findByText('Last backup 11 Mar 2027')).toBeOnTheScreen();
  });

  test('does not count a backup that was not saved', async () => {
    await submitBackupForm();

    await press('Not yet');

    await screen.findByRole('button', { name: 'Create backup', disabled: false });
    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('names the fault in a file that is not a backup', async () => {
    mockPickedFile(await renderApp(), new Uint8Array(200));
    await press('Restore a backup');

    await press('Choose a backup file');

    expect(await screen.findByText(/not a gradebook backup/)).toBeOnTheScreen();
  });

  test('opens the picker again in one tap', async () => {
    const services = await renderApp();
    mockPickedFile(services, readFileSync(getFixturePaths(1).backup));
    await press('Restore a backup');
    await press('Choose a backup file');
    mockPickedFile(services, new Uint8Array(200));

    await press(/^a\.gradebook/);

    expect(await screen.findByText(/not a gradebook backup/)).toBeOnTheScreen();
  });

  test('reports a wrong passphrase beside the field', async () => {
    await openOwnBackup('wrong horse');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not the passphrase/);
  });

  test('shows what the backup holds', async () => {
    await openOwnBackup(PASSPHRASE);

    expect(await screen.findByLabelText('Students: 3')).toBeOnTheScreen();
  });

  test('returns to the restored classes', async () => {
    await openOwnBackup(PASSPHRASE);

    await press('Restore this backup');
    await press('Replace and restore');

    await screen.findByText('Your backup has been restored.');
    expect(await screen.findByText('75%')).toBeOnTheScreen();
  });

  test('reopens the current data if the disk is full', async () => {
    const { sqlDriver } = await openOwnBackup(PASSPHRASE);
    await press('Restore this backup');
    sqlDriver.failWrites('marks');

    await press('Replace and restore');

    await screen.findByText(/Could not restore the backup/);
    expect(await screen.findByText('75%')).toBeOnTheScreen();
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
