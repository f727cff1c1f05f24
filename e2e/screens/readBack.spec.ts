import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const NAMES_BY_CASE = {
  long: 'Maria del Carmen Wolfeschlegelsteinhausen-Bergerdorff Okonkwo',
  wide: 'WILLOW MOMMAWWAM',
  japanese: '勅使河原 三郎太郎',
  arabic: 'عبد الرحمن بن محمد الهاشمي',
  maximum: 'Anna Maria Luisa Frederika '.repeat(7).trim(),
};

async function openOverallReadBack(app: PreviewDriver) {
  await app.press('Class actions');
  await app.press('Read back grades');
}

async function swipeLeft({ page }: PreviewDriver) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.7, height / 2);
  await page.mouse.down();
  await page.mouse.move(width * 0.3, height / 2, { steps: 8 });
  await page.mouse.up();
}

test('the sample class', async ({ app, page }) => {
  await app.openSampleClass();
  await openOverallReadBack(app);
  await app.expectText('1/28');
  await app.saveScreenshot('read-back-overall');
  await app.press('Close');

  await app.press(/^Photosynthesis quiz/);
  await app.press('Read back');
  await app.expectText('out of 20');
  await app.saveScreenshot('read-back-score');
  await swipeLeft(app);
  await app.expectText('2/28');
  await page.mouse.click(page.viewportSize().width / 2, 300);
  await app.expectText('3/28');
  await app.saveScreenshot('read-back-late');
  await app.press('Read back as');
  await app.saveScreenshot('read-back-formats');
  await app.press('Percentage', 'radio');
  await app.press('Next student');
  await app.saveScreenshot('read-back-missing');
});

test('hidden marks', async ({ app }) => {
  await app.addSampleClass();
  await app.press('Hide marks');
  await app.press(/^10B Biology/);
  await openOverallReadBack(app);
  await app.expectText('Marks are hidden');
  await app.saveScreenshot('read-back-hidden');
});

test('names that are hard to fit', async ({ app, page }) => {
  await app.press('Add a class');
  await app.fillField('Class name', '9A Science');
  await app.press('Create class');
  await openOverallReadBack(app);
  await app.expectText('one name and one mark');
  await app.saveScreenshot('read-back-empty');
  await app.press('Add students');
  await app.fillField('Names', Object.values(NAMES_BY_CASE).join('\n'));
  await app.press(/^Add 5/);
  await openOverallReadBack(app);

  for (const [caseName, name] of Object.entries(NAMES_BY_CASE)) {
    const nameText = page.getByText(name, { exact: true }).filter({ visible: true });
    await app.saveScreenshot(`read-back-name-${caseName}`);
    const overflow = await nameText.evaluate((text) => text.scrollHeight - text.clientHeight);
    expect(overflow).toBeLessThanOrEqual(1);
    await app.press(/^(Next student|Done)$/);
  }
});
