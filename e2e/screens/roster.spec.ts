import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Fuente';

async function createClass(app: PreviewDriver, name: string) {
  await app.press('Add a class');
  await app.fillField('Class name', name);
  await app.press('Create class');
}

async function chooseFile(app: PreviewDriver, path: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Choose a file');
  await (await fileChooser).setFiles(path);
}

/** Releases the row `offsetY` pixels below the centre of the row `toName`. */
async function dragRow(app: PreviewDriver, fromName: RegExp, toName: RegExp, offsetY: number) {
  const { mouse } = app.page;
  await app.getControl(fromName).hover();
  const target = await app.getControl(toName).boundingBox();
  await mouse.down();
  await app.page.waitForTimeout(600);
  await mouse.move(target.x + target.width / 2, target.y + target.height / 2 + offsetY, {
    steps: 12,
  });
  await app.saveScreenshot('roster-order-dragging');
  await mouse.up();
}

test('adding and ordering students', async ({ app }) => {
  await createClass(app, '9A Science');
  await app.expectText('No students yet');
  await app.saveScreenshot('roster-empty');
  await app.press('Add students');
  await app.saveScreenshot('roster-add-empty');
  await chooseFile(app, 'test/imaging/fixturePage.jpg');
  await app.expectText('Nothing was imported');
  await app.saveScreenshot('roster-add-bad-file');
  await chooseFile(app, 'test/fixtures/rosters/canvas.csv');
  await app.expectText('canvas.csv');
  await app.saveScreenshot('roster-add-file');
  await app.press(/^Student ID/);
  await app.saveScreenshot('roster-add-column');
  await app.press('None', 'radio');
  await app.press('Remove file');
  await app.fillField('Names', `Period 3\nSam Lee\nBen Carter\n${LONG_NAME}\nSam Lee`);
  await app.saveScreenshot('roster-add-same-name');
  await app.press('Add 4 students');
  await expect(app.getControl('Sort')).toBeVisible();
  await app.saveScreenshot('roster-no-grades');

  await app.press('Reorder');
  await app.saveScreenshot('roster-order');
  await dragRow(app, /^Sam Lee \(2\), position 4/, /^Sam Lee, position 1/, 0);
  await expect(app.getControl('Sam Lee (2), position 1')).toBeVisible();
  await dragRow(app, /^Ben Carter, position 3/, /^Sam Lee, position 2/, 5);
  await expect(app.getControl('Ben Carter, position 2')).toBeVisible();
  await app.press('Move Ben Carter up');
  await expect(app.getControl('Ben Carter, position 1')).toBeVisible();
  await app.press('Save order');
  await app.press('Sort');
  await app.saveScreenshot('roster-sort');
  await app.press('By family name');
  await app.press('Ben Carter');
  await app.press(/^Archive student/);
  await app.expectText('Archived Ben Carter.');
  await app.saveScreenshot('roster-archived');

  await app.press('Add students');
  await app.fillField('Names', 'Ben Carter\t00417');
  await app.getControl('Fill in missing IDs', 'switch').click();
  await app.saveScreenshot('roster-add-missing-ids');
});

test('a class with marks', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Roster', 'tab');
  await app.saveScreenshot('roster-list');
  await app.press('Amara Okafor');
  await app.saveScreenshot('roster-student-menu');
  await app.press('Delete student');
  await app.saveScreenshot('roster-delete');
  await app.press('Cancel');

  await app.press('Add students');
  await app.fillField('Names', 'Amara Okafor\nNia Brown');
  await app.saveScreenshot('roster-add-late');
  await app.getControl('Excuse earlier work', 'switch').click();
  await app.press('Add 1 student');
  await app.expectText(/^Excused from/);
  await app.saveScreenshot('roster-excused');
});

test('links and search', async ({ app }) => {
  await app.addSampleClass();
  await app.press('Find a student');
  await app.saveScreenshot('roster-search-empty');
  await app.fillField('Name or ID', 'zzz');
  await app.saveScreenshot('roster-search-none');
  await app.fillField('Name or ID', 'ar');
  await app.saveScreenshot('roster-search-results');
  await app.press('Close');

  await createClass(app, 'Science club');
  await app.press('Add students');
  await app.fillField('Names', 'Amara Okafor\nBen Carter\nNia Brown');
  await app.saveScreenshot('roster-add-links');
  await app.press(/^Ben Carter/);
  await app.saveScreenshot('roster-add-link-choice');
  await app.press(/^Do not link/, 'radio');
  await app.press('Add 3 students');
  await app.saveScreenshot('roster-add-link-confirm');
  await app.press('Link and add');

  await app.press('Ben Carter');
  await app.press('Edit or link');
  await app.saveScreenshot('roster-form');
  await app.press('Link to an existing record');
  await app.saveScreenshot('roster-link');
  await app.press(/^Ben Carter.*10B Biology/);
  await app.expectText('Unlink');
  await app.fillField('Name', 'Nia Brown');
  await app.press('Save');
  await app.saveScreenshot('roster-form-linked-error');
});

test('joining two histories', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Class actions');
  await app.press('Start next term');
  await app.press('Start term');
  await app.expectText('No assignments yet');
  await app.leaveDetail();
  await createClass(app, 'Science club');
  await app.press('Add students');
  await app.fillField('Names', 'Ben Carter');
  await app.press('Add 1 student');
  await app.press('Add without linking');
  await expect(app.getControl(/^Grade for Ben Carter/)).toBeVisible();
  await app.leaveDetail();

  await app.press(/^10B Biology/);
  await app.press('Roster', 'tab');
  await app.press('Ben Carter');
  await app.press('Edit or link');
  await app.press('Link to another record');
  await app.press(/^Ben Carter.*Science club/);
  await app.saveScreenshot('roster-join-confirm');
  await app.press('Join histories');
  await app.expectText('Unlink');
  await app.getControl('Unlink').scrollIntoViewIfNeeded();
  await app.saveScreenshot('roster-joined');
});

test('a roster at the limit', async ({ app }) => {
  const names = Array.from({ length: 1001 }, (_, index) => `Ada Lovelace\t${10_000 + index}`);
  await createClass(app, 'Lecture');
  await app.press('Add students');
  await app.fillField('Names', names.join('\n'));
  await app.expectText(/more than 1,000 students/);
  await app.saveScreenshot('roster-add-over-limit');
  await app.fillField('Names', names.slice(1).join('\n'));
  await app.press('Add 1,000 students');
  await expect(app.getControl('Reorder')).toBeVisible();
  expect(await app.getControl(/^Grade for/).count()).toBeLessThan(60);
  await app.press('Reorder');
  await app.saveScreenshot('roster-order-large');
  expect(await app.getControl(/, position/).count()).toBeLessThan(150);
});
