import { expect, type Page } from '@playwright/test';

import { test } from '../previewDriver';

const PASSPHRASE = 'correct horse';

/** Records each request and socket, except those for the preview's own code and assets. */
function recordRequests(page: Page) {
  const previewHost = new URL(page.url()).host;
  const urls: string[] = [];
  function recordUrl(url: string) {
    const { protocol, host } = new URL(url);
    if (/^(http|ws)s?:$/.test(protocol) && host !== previewHost) urls.push(url);
  }
  page.context().on('request', (request) => recordUrl(request.url()));
  page.on('websocket', (socket) => recordUrl(socket.url()));
  return urls;
}

test('a full flow without AI makes no network request', async ({ app, page }) => {
  const requestedUrls = recordRequests(page);

  await test.step('launch and add a class', async () => {
    await page.reload();
    await app.openSampleClass();
  });

  await test.step('mark a paper and export the assignment', async () => {
    await app.press(/^Photosynthesis quiz/);
    await app.press(/^(Start|Continue) marking/);
    await app.enterScore(17);
    await app.press('Close');
    await app.press('Export');
    const downloadStarted = page.waitForEvent('download');
    await app.press(/^Standard CSV/);
    await downloadStarted;
    await app.press('Back');
    await app.press('Back');
  });

  await test.step('approve a typed report comment and open the grid', async () => {
    await app.press('Class actions');
    await app.press('Report comments');
    await app.press('Write');
    await app.fillField('Comment', 'A steady term.');
    await app.press('Approve');
    await app.expectText(/^2\/\d+/);
    await app.press('Back');
    await app.press('Back');
    await app.press('Grid');
    await app.expectText('Overall');
    await app.press('Back');
  });

  await test.step('read the insights', async () => {
    await app.press('Insights', 'tab');
    await app.expectText('Median');
  });

  await test.step('back up, delete all and restore', async () => {
    await app.press('Settings', 'tab');
    await app.press(/^Back up/);
    await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
    await page.getByLabel('Repeat the passphrase').fill(PASSPHRASE);
    const downloadStarted = page.waitForEvent('download');
    await app.press('Create backup');
    const backupPath = await (await downloadStarted).path();
    await app.press('Yes, it is saved');
    await app.press('Back');

    await app.press(/^Delete all data/);
    await app.fillField('Type DELETE to confirm', 'DELETE');
    await app.press('Delete everything');

    await app.press('Restore a backup');
    const chooserOpened = page.waitForEvent('filechooser');
    await app.press('Choose a backup file');
    await (await chooserOpened).setFiles(backupPath);
    await page.getByLabel('Passphrase').fill(PASSPHRASE);
    await app.press('Open backup');
    await app.press('Restore this backup');
    await app.expectText(/to mark/);
  });

  expect(requestedUrls).toEqual([]);
});

test('an AI request is recorded, so the flow above can fail', async ({ app, page }) => {
  const requestedUrls = recordRequests(page);
  await app.openSampleClass();
  await app.press(/^Enzyme lab report/);
  await app.press(/^(Start|Continue) marking/);
  await app.press('Scan this paper');
  await app.press('Continue');
  await app.press('Take photo');

  await app.press('Read this page');

  await expect
    .poll(() => requestedUrls)
    .toContainEqual(expect.stringContaining('/v1/ai/read-page'));
});
