import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Fuente';
const RIGHT_TO_LEFT_NAMES = ['عبد الرحمن بن محمد الهاشمي', 'נועה בן־דוד'];
const CJK_NAMES = ['王伟', '佐々木 さくら', '김민준'];

/** The scores are below the class threshold, so that Insights lists each marked student. */
const HIGHEST_SCORE = 11;

async function createAssignedClass(app: PreviewDriver, names: string[]) {
  await app.press('Add a class');
  await app.fillField('Class name', 'Year 9 Languages');
  await app.press('Create class');
  await app.press('Add students');
  await app.fillField('Names', names.join('\n'));
  await app.press(new RegExp(`^Add ${names.length} students?$`));
  await app.press('Assignments', 'tab');
  await app.press('Add an assignment');
  await app.fillField('Title', 'Vocabulary quiz');
  await app.fillField('Maximum points', '20');
  await app.press('Create assignment');
}

/** Starts on the assignment. */
async function saveClassScreenshots(app: PreviewDriver, prefix: string) {
  await expect(app.getControl('Assignment actions')).toBeVisible();
  await app.saveScreenshot(`${prefix}-assignment`);
  await app.press('Back');
  await app.press('Roster', 'tab');
  await app.saveScreenshot(`${prefix}-roster`);
  await app.press('Grid');
  await app.expectText('Vocabulary quiz');
  await app.saveScreenshot(`${prefix}-grid`);
  await app.press('Back');
  await app.press('Insights', 'tab');
  await app.expectText('Median');
  await app.saveScreenshot(`${prefix}-insights`);
  await app.page.getByText('Chase list').first().scrollIntoViewIfNeeded();
  await app.saveScreenshot(`${prefix}-insights-flagged`);
}

test('a class of one', async ({ app }) => {
  await createAssignedClass(app, [LONG_NAME]);
  await app.press('Start marking');
  await app.saveScreenshot('names-one-queue');
  await app.enterScore(20);
  await app.saveScreenshot('names-one-summary');
  await app.press('Done');
  await saveClassScreenshots(app, 'names-one');
});

test('a class of 200 with long, right-to-left and CJK names', async ({ app }) => {
  const markedNames = [...RIGHT_TO_LEFT_NAMES, LONG_NAME, ...CJK_NAMES];
  const otherNames = Array(200 - markedNames.length).fill('Ada Lovelace');
  await createAssignedClass(app, [...markedNames, ...otherNames]);
  await app.press('Start marking');
  for (const [index, name] of markedNames.entries()) {
    await expect(app.page.getByTestId('paper-card')).toContainText(name);
    await app.saveScreenshot(`names-many-queue-${index + 1}`);
    await app.enterScore(HIGHEST_SCORE - index);
  }
  await app.press('Close');
  await saveClassScreenshots(app, 'names-many');
});
