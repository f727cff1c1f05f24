import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

/** Taps the control's position twice. Timers are paused, so a slow machine cannot separate the taps. */
async function doubleTap(app: PreviewDriver, name: string | RegExp) {
  const { page } = app;
  const control = app.getControl(name).first();
  // Otherwise the trial click scrolls a sheet that is still opening.
  await expect(control).toBeInViewport({ ratio: 1 });
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.click(x + width / 2, y + height / 2);
    await page.waitForTimeout(150);
  }
  await page.clock.resume();
}

async function openQueue(app: PreviewDriver) {
  await app.page.clock.install();
  await app.openSampleClass();
  await app.press(/^Enzyme lab report/);
  await app.press('Start marking');
  await app.expectText('1/28');
}

test('a double tap on a one-tap score marks one student', async ({ app }) => {
  await openQueue(app);
  await app.press('Marking options');
  await app.press(/^Use one-tap scores/);

  await doubleTap(app, '8');

  await app.press(/^Undo /);
  await expect(app.getControl('Undo')).toBeDisabled();
});

test('a double tap on Missing does not reach Undo beneath the sheet', async ({ app }) => {
  await openQueue(app);
  await app.press('Marking options');
  await app.press(/^Use the keypad/);
  await app.press('Status');

  await doubleTap(app, /^Missing/);

  await expect(app.getControl(/^Undo /)).toBeEnabled();
});

test('a double tap on the suggested score’s stepper steps twice', async ({ app, page }) => {
  const json = { transcript: 'Plants.', suggestedScore: 14, reasoning: 'Fair.', criteria: {} };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/v1/ai/read-page', (route) => route.fulfill({ json, headers }));
  await openQueue(app);
  await app.press('Scan this paper');
  await app.press('Continue');
  await app.press('Take photo');
  await app.press('Read this page');

  await doubleTap(app, 'Increase the score');

  await expect(app.getControl('Approve 15')).toBeVisible();
});

test('a double tap on a digit types it twice', async ({ app }) => {
  await openQueue(app);
  await app.press('Marking options');
  await app.press(/^Use the keypad/);

  await doubleTap(app, '1');

  await expect(app.page.getByTestId('paper-card')).toContainText('11');
});
