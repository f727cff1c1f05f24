import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const GIVEN_NAMES = 'Ada Cara Eli Hugo Ines Lena Noor Sami Theo Yara'.split(' ');
const FAMILY_NAMES =
  'Abe Bell Cruz Diaz Eze Fox Gill Hall Ito Jain Khan Lee Moss Ng Ortiz Park Reid Shah Tan Wu'.split(
    ' ',
  );
const LONG_NAME = 'Maximiliana Alexandrina Featherstonehaugh-Cholmondeley Smith';

async function openQueue(app: PreviewDriver, title: string) {
  await app.press('Mark', 'tab');
  await app.press(new RegExp(`^(Start|Continue) marking ${title}`));
  await expect(app.getControl('Marking options')).toBeVisible();
}

async function chooseOption(app: PreviewDriver, name: RegExp) {
  await app.press('Marking options');
  await app.press(name);
}

/** Presses the mouse on the card's upper half, and drags it by `distance` without releasing it. */
async function pressAndDragCard({ page }: PreviewDriver, distance = 0) {
  const box = await page.getByTestId('paper-card').boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 3];
  await page.mouse.move(x, y);
  await page.mouse.down();
  if (distance !== 0) await page.mouse.move(x + distance, y, { steps: 6 });
}

test('the keypad, gestures and summary', async ({ app, page }) => {
  await app.press('Mark', 'tab');
  await app.saveScreenshot('queue-list-empty');
  await app.press('Go to Classes');
  await app.addSampleClass();
  await app.press('Mark', 'tab');
  await app.expectText('50 papers to mark');
  await app.saveScreenshot('queue-list');

  await openQueue(app, 'Photosynthesis quiz');
  await app.expectText('7/28');
  await app.enterScore(17);
  await app.press('2');
  await app.press('5');
  await app.saveScreenshot('queue-rejected');
  await app.press('Backspace');
  await app.press('1');
  await app.press('5');
  await app.saveScreenshot('queue-keypad');

  await pressAndDragCard(app);
  await app.expectText('Left out of the average');
  await page.mouse.up();
  await app.saveScreenshot('queue-status');
  await app.press(/^Late/);
  await app.expectText('9/28');

  await pressAndDragCard(app, -120);
  await app.saveScreenshot('queue-swipe');
  await page.mouse.up();
  await app.expectText('10/28');
  await pressAndDragCard(app, 120);
  await page.mouse.up();
  await app.expectText('9/28');
  for (let count = 0; count < 5; count++) await app.press('Previous paper');
  await app.saveScreenshot('queue-missing');

  await app.press('Marking options');
  await app.saveScreenshot('queue-options');
  await app.press(/^Use one-tap scores/);
  await app.press('Mark in any order');
  await app.press(/^[A-Z]–Z$/, 'radio');
  await app.press(/^Priya/);
  await app.press('Add a half point');
  await app.saveScreenshot('queue-one-tap');
  await app.press('12');
  await app.saveScreenshot('queue-picker');
  await app.dismissSheet();

  await chooseOption(app, /^Finish marking/);
  await app.saveScreenshot('queue-summary');
  await app.press('Mark the rest missing');
  await app.saveScreenshot('queue-complete');
  await app.press('Done');

  await openQueue(app, 'Enzyme lab report');
  for (const group of (await page.getByRole('radiogroup').all()).slice(0, 3)) {
    await group.getByRole('radio').nth(2).click();
  }
  await app.saveScreenshot('queue-rubric');
});

test('200 students with a long name', async ({ app }) => {
  await app.press('Add a class');
  await app.fillField('Class name', 'Year 9 Lecture');
  await app.press('Create class');
  await app.press('Assignments', 'tab');
  await app.press('Add an assignment');
  await app.fillField('Title', 'Exit ticket');
  await app.fillField('Maximum points', '10');
  await app.press('Create assignment');
  await app.press('Add students');
  const names = FAMILY_NAMES.flatMap((family) => GIVEN_NAMES.map((given) => `${given} ${family}`));
  await app.fillField('Names', [LONG_NAME, ...names.slice(1)].join('\n'));
  await app.press('Add 200 students');
  await app.press('Start marking');
  await app.expectText('1/200');
  await chooseOption(app, /^Use one-tap scores/);
  await app.saveScreenshot('queue-long-name');
  await chooseOption(app, /^Use my left hand/);
  await chooseOption(app, /^Use the keypad/);
  for (let count = 0; count < 14; count++) await app.enterScore(8);
  await app.saveScreenshot('queue-left-hand');
});

test('a slow write', async ({ app }) => {
  await app.addSampleClass();
  await openQueue(app, 'Photosynthesis quiz');
  await app.blockStatements('INSERT OR REPLACE INTO "marks');
  await app.enterScore(17);
  await app.expectText('Still saving');
  await app.saveScreenshot('queue-saving');
});

test('failed writes and a database that cannot open', async ({ app, page }) => {
  await app.addSampleClass();
  await openQueue(app, 'Photosynthesis quiz');
  await app.failStatements('INSERT OR REPLACE INTO "marks');
  await app.enterScore(17);
  await app.expectText('Not saved: Maya Patel');
  await app.saveScreenshot('queue-save-failure');
  for (let count = 0; count < 7; count++) await app.enterScore(8);
  await app.press('9');
  await app.saveScreenshot('queue-save-failures');
  await app.press(/^Not saved/);
  await app.saveScreenshot('queue-save-failure-details');

  await app.failStatements('PRAGMA user_version');
  await page.reload();
  await app.expectText('Could not open your gradebook');
  await app.saveScreenshot('queue-recovery');
});

test('an assignment beside the Mark list', async ({ app, page }) => {
  test.skip(page.viewportSize().width < 768, 'A phone has no detail pane.');
  await app.addSampleClass();
  await app.press('Mark', 'tab');
  await app.press(/^Photosynthesis quiz 10B/);
  await app.press(/^Chloé Lefèvre,/);
  await app.enterScore(17);
  await app.saveScreenshot('queue-list-detail');
});
