import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const NAMES = ['Amara Okafor', 'Ben Carter', 'Chloé Lefèvre'];
const COMMENT = 'Careful lab work all term.';
const PASSPHRASE = 'correct horse';

/** Each overall percentage is the mean of the four assignments, which share a category. */
const EXPECTED_GRADE_ROWS = [
  'Amara Okafor,90,100,100,70,90,90,A,1',
  'Ben Carter,72,60,75,70,69.3,69.3,D,3',
  'Chloé Lefèvre,95,70,50,70,71.3,71.3,C,2',
];

async function createClass(app: PreviewDriver, name: string) {
  await app.press('Add a class');
  await app.fillField('Class name', name);
  await app.fillField('Term', 'Autumn');
  await app.press('Create class');
}

/** Omits the due date, so that no result depends on the current date. */
async function createAssignment(app: PreviewDriver, title: string, maxPoints: number) {
  await app.press('Assignments', 'tab');
  await app.press('Add an assignment');
  await app.fillField('Title', title);
  await app.fillField('Maximum points', String(maxPoints));
  await app.press('Remove due date');
  await app.press('Create assignment');
}

async function chooseClassAction(app: PreviewDriver, name: string) {
  await app.press('Class actions');
  await app.press(name);
}

async function expectPaper(app: PreviewDriver, name: string) {
  await expect(app.page.getByTestId('paper-card')).toContainText(name);
}

/** Presses the button `name` and returns the path of the file that it shares. */
async function downloadFile(app: PreviewDriver, name: string | RegExp) {
  const downloadStarted = app.page.waitForEvent('download');
  await app.press(name);
  return (await downloadStarted).path();
}

async function chooseFile(app: PreviewDriver, buttonName: string, path: string) {
  const chooserOpened = app.page.waitForEvent('filechooser');
  await app.press(buttonName);
  await (await chooserOpened).setFiles(path);
}

/** Returns the CSV rows after the header. */
async function downloadCsvRows(app: PreviewDriver, name: RegExp) {
  const csv = await readFile(await downloadFile(app, name), 'utf8');
  return csv.trimEnd().split('\r\n').slice(1);
}

function getPrintout({ page }: PreviewDriver) {
  return page.frameLocator('#print-frame').locator('body');
}

test('a term of work keeps its grades through backup, deletion and restore', async ({
  app,
  page,
}) => {
  await test.step('import a class from a file', async () => {
    await createClass(app, 'Science club');
    await app.press('Add students');
    await chooseFile(app, 'Choose a file', 'test/fixtures/rosters/canvas.csv');
    await app.press('Add 3 students');
    await expect(app.getControl('José Núñez')).toBeVisible();
    await app.press('Back');
  });

  await test.step('type a second class with one linked student and a late penalty', async () => {
    await createClass(app, '10B Biology');
    await app.press('Add students');
    await app.fillField('Names', NAMES.join('\n'));
    await app.press('Add 3 students');
    await app.press('Link and add');
    await app.press('Class settings');
    await app.fillField('Penalty a day', '10');
    await app.press('Save');
  });

  await test.step('mark with the keypad, with one paper a day late', async () => {
    await createAssignment(app, 'Cells quiz', 20);
    await app.press('Start marking');
    await app.enterScore(18);
    await expectPaper(app, 'Ben Carter');
    await app.press('1');
    await app.press('6');
    await app.press('Status');
    await app.press(/^Late/);
    await expectPaper(app, 'Chloé Lefèvre');
    await app.enterScore(8);
    await app.press('Done');
  });

  await test.step('add a retake', async () => {
    await app.press(/^Chloé Lefèvre,/);
    await app.press('Details');
    await app.press('Add a retake');
    await app.enterScore(19);
    await app.expectText('95%');
    await app.press('Back');
    await app.press('Back');
  });

  await test.step('mark with one-tap scores, with one paper missing', async () => {
    await createAssignment(app, 'Exit ticket', 10);
    await app.press('Start marking');
    await app.press('Marking options');
    await app.press(/^Use one-tap scores/);
    await app.press('10');
    await expectPaper(app, 'Ben Carter');
    await app.press('Status');
    await app.press(/^Missing/);
    await expectPaper(app, 'Chloé Lefèvre');
    await app.press('7');
    await app.press('Done');
    await app.press('Back');
  });

  await test.step('mark with a rubric', async () => {
    await createAssignment(app, 'Enzyme lab', 4);
    await app.press('Assignment actions');
    await app.press('Add rubric');
    await app.fillField('Criterion 1 name', 'Method');
    await app.press('Save rubric');
    await app.press('Start marking');
    for (const [index, level] of ['Excellent, 4', 'Secure, 3', 'Developing, 2'].entries()) {
      await expectPaper(app, NAMES[index]);
      await app.press(`Method: ${level}`, 'radio');
      await app.press('Enter');
    }
    await app.press('Done');
    await app.press('Back');
  });

  await test.step('scan a stack and approve each suggested score', async () => {
    await createAssignment(app, 'Photosynthesis test', 20);
    await app.press('Scan stack');
    await app.press('Continue');
    for (let pageNumber = 1; pageNumber <= NAMES.length; pageNumber++) {
      await app.press('Take photo');
      await app.expectText(`${pageNumber} of 40 pages`);
    }
    await app.press('Done');
    await app.expectText('3 of 3 matched');
    await app.press('Check 3 pages');
    await app.press('Read 3 pages');
    for (let paperNumber = 1; paperNumber <= NAMES.length; paperNumber++) {
      await app.expectText(`Paper ${paperNumber} of 3`);
      await app.press('Approve 14');
    }
    await app.expectText('3 papers reviewed');
    await app.press('Done');
    await app.press('Back');
  });

  await test.step('print the chase list and score the missing work', async () => {
    await app.press('Insights', 'tab');
    await app.press(/^10B Biology/, 'radio');
    await app.press(/^See all/);
    await app.press('Print the list');
    await expect(getPrintout(app)).toContainText(/Ben Carter.*Exit ticket/s);
    await app.press('Score Ben Carter, Exit ticket');
    await app.enterScore(6);
    await app.expectText('Nothing owed');
    await app.press('Back');
    await app.press('Classes', 'tab');
  });

  await test.step('type one comment and approve two AI drafts, one of them edited', async () => {
    await chooseClassAction(app, 'Report comments');
    await app.press('Write');
    await app.fillField('Comment', COMMENT);
    await app.press('Approve');
    await app.expectText(/^2\/3/);
    await app.press('Back');
    await app.press('Draft with AI');
    await app.press('Draft 2 comments');
    await app.press('Approve, Ben Carter');
    await app.press('Edit, Chloé Lefèvre');
    await app.fillField('Comment', 'A strong retake.');
    await app.press('Approve');
    await app.press('Done');
    await app.expectText('3 of 3 approved');
    await app.press('Back');
  });

  await test.step('print the reports and export the grades', async () => {
    await chooseClassAction(app, 'Export and print');
    await app.press(/^Student reports/);
    await app.press('Print');
    await expect(getPrintout(app)).toContainText(COMMENT);
    await expect(getPrintout(app)).toContainText('A strong retake.');
    expect(await downloadCsvRows(app, /^Class CSV/)).toEqual(EXPECTED_GRADE_ROWS);
    await app.press('Back');
  });

  await test.step('start the next term', async () => {
    await chooseClassAction(app, 'Start next term');
    await app.fillField('New term', 'Spring');
    await app.press('Start term');
    await app.expectText(/^Spring ·.*3 students/);
    await app.press('Back');
  });

  const backupPath = await test.step('back up', async () => {
    await app.press('Settings', 'tab');
    await app.press(/^Back up/);
    await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
    await page.getByLabel('Repeat the passphrase').fill(PASSPHRASE);
    const path = await downloadFile(app, 'Create backup');
    await app.press('Yes, it is saved');
    await app.press('Back');
    return path;
  });

  await test.step('delete all data', async () => {
    await app.press(/^Delete all data/);
    await app.fillField('Type DELETE to confirm', 'DELETE');
    await app.press('Delete everything');
    await app.expectText('Add your first class');
  });

  await test.step('restore', async () => {
    await app.press('Restore a backup');
    await chooseFile(app, 'Choose a backup file', backupPath);
    await page.getByLabel('Passphrase').fill(PASSPHRASE);
    await app.press('Open backup');
    await app.press('Restore this backup');
    await expect(app.getControl(/^Science club/)).toBeVisible();
  });

  await test.step('find the same grades and comments in the archived class', async () => {
    await app.press('Show 1 archived class');
    await app.press(/^10B Biology.*Autumn/);
    await chooseClassAction(app, 'Export and print');
    expect(await downloadCsvRows(app, /^Class CSV/)).toEqual(EXPECTED_GRADE_ROWS);
    await app.press('Back');
    await chooseClassAction(app, 'Report comments');
    await app.expectText('3 of 3 approved');
    await app.expectText(COMMENT);
  });
});
