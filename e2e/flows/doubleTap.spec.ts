import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

/** Taps the control's position twice, whatever is there the second time. */
async function doubleTap(app: PreviewDriver, name: string | RegExp) {
  await app.getControl(name).first().dblclick({ delay: 20 });
}

async function openQueue(app: PreviewDriver) {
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

test('a double tap on a status does not reach the key beneath its sheet', async ({ app, page }) => {
  await openQueue(app);
  await app.press('Marking options');
  await app.press(/^Use the keypad/);
  await app.press('Status');

  await doubleTap(app, /^Excused/);

  await app.press('Enter');
  await expect(page.getByText('2/28')).toBeVisible();
});

test('a double tap on a digit types it twice', async ({ app }) => {
  await openQueue(app);
  await app.press('Marking options');
  await app.press(/^Use the keypad/);

  await doubleTap(app, '1');

  await expect(app.page.getByTestId('paper-card')).toContainText('11');
});
