import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { test } from '../previewDriver';

const PASSPHRASE = 'correct horse';

test('backup, delete all and restore', async ({ app, page }) => {
  async function chooseFile(file) {
    const chooserOpened = page.waitForEvent('filechooser');
    await app.press('Choose a backup file');
    await (await chooserOpened).setFiles(file);
  }

  await app.addSampleClass();
  await app.press('Settings', 'tab');
  await app.saveScreenshot('data-settings');
  await app.press(/^AI assistance/);
  await app.saveScreenshot('data-ai-settings');
  await app.leaveDetail();

  await app.press(/^Privacy/);
  await app.saveScreenshot('data-privacy');
  await app.leaveDetail();

  await page.clock.setSystemTime(addDays(new Date(), 15));
  await page.reload();
  await app.expectText('Time for a backup');
  await app.saveScreenshot('data-reminder');
  await app.press(/^Time for a backup/);
  await app.press('Create backup');
  await app.saveScreenshot('data-backup-error');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Repeat the passphrase').fill(PASSPHRASE);
  const downloadStarted = page.waitForEvent('download');
  await app.press('Create backup');
  const download = await downloadStarted;
  const backupFile = {
    name: download.suggestedFilename(),
    mimeType: 'application/octet-stream',
    buffer: await readFile(await download.path()),
  };
  await app.saveScreenshot('data-backup-confirm');
  await app.press('Yes, it is saved');
  await app.expectText(/^Last backup/);
  await app.saveScreenshot('data-backup-saved');
  await app.leaveDetail();

  await app.press('Settings', 'tab');
  await app.press(/^Delete all data/);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.saveScreenshot('data-delete-all');
  await app.press('Delete everything');
  await app.expectText('Add your first class');
  await app.saveScreenshot('data-deleted');
  await app.press('Dismiss message');

  await app.press('Restore a backup');
  await app.saveScreenshot('data-restore');
  await chooseFile({ name: 'marks.csv', mimeType: 'text/csv', buffer: Buffer.from('student,raw') });
  await app.expectText('Nothing was changed');
  await app.saveScreenshot('data-restore-error');
  await chooseFile(backupFile);
  await page.getByLabel('Passphrase').fill('wrong horse');
  await app.press('Open backup');
  await app.expectText('not the passphrase');
  await app.saveScreenshot('data-restore-passphrase');
  await page.getByLabel('Passphrase').fill(PASSPHRASE);
  await app.press('Open backup');
  await app.expectText(/Backup from/);
  await app.saveScreenshot('data-restore-summary');
  await app.press('Restore this backup');
  await app.expectText(/to mark/);
  await app.saveScreenshot('data-restored');

  await app.press('Dismiss message');
  await app.press('Settings', 'tab');
  await app.press(/^Restore a backup/);
  await chooseFile(backupFile);
  await page.getByLabel('Passphrase').fill(PASSPHRASE);
  await app.press('Open backup');
  await app.press('Restore this backup');
  await app.expectText('Replace what is on this device?');
  await app.saveScreenshot('data-restore-confirm');
});

test('app lock', async ({ app, page }) => {
  await app.press('Settings', 'tab');
  await app.press(/^Lock and hide/);
  page.once('dialog', (dialog) => dialog.accept());
  await app.press('App lock', 'switch');
  await expect(app.getControl('App lock', 'switch')).toBeChecked();
  await app.saveScreenshot('data-lock-settings');
  await page.reload();
  await app.expectText('Gradebook is locked');
  await app.saveScreenshot('data-locked');
});
