import { expect } from '@playwright/test';

import { test } from '../previewDriver';

test('an empty grid', async ({ app }) => {
  await app.press('Add a class');
  await app.fillField('Class name', '9A Science');
  await app.press('Create class');
  await app.press('Grid');
  await app.expectText('Each student gets a row here');
  await app.saveScreenshot('grid-empty');
});

test('the grid of the sample class', async ({ app, page }) => {
  await app.openSampleClass();
  await app.press('Grid');
  await app.expectText('Overall');
  await app.saveScreenshot('grid-start');

  await app.press(/^Ben Carter, Lab safety quiz/);
  await app.saveScreenshot('grid-editor');
  await app.enterScore(3);
  await app.saveScreenshot('grid-edited');

  await app.press(/^Ben Carter, Lab safety quiz/);
  await app.press('Details');
  await app.press('Increase days late');
  await app.saveScreenshot('grid-mark-late');
  await app.press('Decrease days late');
  await app.expectText('0 days');
  await app.press('Decrease days late');
  await app.expectText('On time');
  await app.press('Back');

  await page.getByTestId('grid-columns').evaluate((view) => (view.scrollLeft = 400));
  await page.getByTestId('grid-rows').evaluate((view) => (view.scrollTop = 150));
  await app.saveScreenshot('grid-scrolled');
  const headerBox = await app.getControl(/^Osmosis quiz, out of/).boundingBox();
  const cellBox = await app.getControl(/^Ben Carter, Osmosis quiz/).boundingBox();
  expect(headerBox.x).toBeCloseTo(cellBox.x);

  await app.press('Hide marks');
  await app.saveScreenshot('grid-hidden');
});
