import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

/** `entry` is a score out of 20 or a status; `expectedCells` follow the name in the CSV. */
const PAPERS = [
  { name: 'Amara Okafor', entry: 18, expectedCells: '18,90,A,,5' },
  { name: 'Ben Carter', entry: 14.5, expectedCells: '14.5,72.5,C,,15' },
  { name: 'Chloé Lefèvre', entry: 19, expectedCells: '19,95,A,,3' },
  { name: 'Daniel Kim', entry: 'Missing', expectedCells: ',0,F,missing,28' },
  { name: 'Elif Yılmaz', entry: 'Excused', expectedCells: ',,,excused,' },
  { name: 'Finn Murphy', entry: 13, expectedCells: '13,65,D,,18' },
  { name: 'Grace Liu', entry: 20, expectedCells: '20,100,A,,1' },
  { name: 'Hassan Ali', entry: 11, expectedCells: '11,55,F,,23' },
  { name: 'Isla MacLeod', entry: 16, expectedCells: '16,80,B,,11' },
  { name: 'Jonas Müller', entry: 9, expectedCells: '9,45,F,,25' },
  { name: "Keira O'Neill", entry: 17, expectedCells: '17,85,B,,8' },
  { name: 'Luca Rossi', entry: 15, expectedCells: '15,75,C,,13' },
  { name: 'Maya Patel', entry: 12, expectedCells: '12,60,D,,20' },
  { name: 'Noah Williams', entry: 18, expectedCells: '18,90,A,,5' },
  { name: 'Olivia Brown', entry: 7, expectedCells: '7,35,F,,27' },
  { name: 'Pedro Álvarez', entry: 14, expectedCells: '14,70,C,,16' },
  { name: 'Quinn Taylor', entry: 16.5, expectedCells: '16.5,82.5,B,,10' },
  { name: 'Rosa Nowak', entry: 10, expectedCells: '10,50,F,,24' },
  { name: 'Sami Haddad', entry: 19, expectedCells: '19,95,A,,3' },
  { name: 'Tara Singh', entry: 0, expectedCells: '0,0,F,,28' },
  { name: 'Umar Farouk', entry: 15, expectedCells: '15,75,C,,13' },
  { name: 'Vera Ivanova', entry: 13, expectedCells: '13,65,D,,18' },
  { name: 'Wei Zhang', entry: 17, expectedCells: '17,85,B,,8' },
  { name: 'Ximena Cruz', entry: 11.5, expectedCells: '11.5,57.5,F,,22' },
  { name: 'Yusuf Demir', entry: 20, expectedCells: '20,100,A,,1' },
  { name: 'Zoë Clarke', entry: 8, expectedCells: '8,40,F,,26' },
  { name: 'Arjun Mehta', entry: 16, expectedCells: '16,80,B,,11' },
  { name: 'Bianca Costa', entry: 12, expectedCells: '12,60,D,,20' },
  { name: 'Caleb Johnson', entry: 14, expectedCells: '14,70,C,,16' },
  { name: 'Dina Cohen', entry: 18, expectedCells: '18,90,A,,5' },
];
const PAPER_COUNT_BEFORE_RELOAD = 15;

async function enterMark(app: PreviewDriver, entry: number | string) {
  if (typeof entry === 'string') {
    await app.press('Status');
    await app.press(new RegExp(`^${entry}`));
    return;
  }
  for (const digit of String(Math.floor(entry))) await app.press(digit);
  if (!Number.isInteger(entry)) await app.press('Half point');
  await app.press('Enter');
}

async function markPapers(app: PreviewDriver, startIndex: number, endIndex: number) {
  for (let index = startIndex; index < endIndex; index++) {
    await expect(app.page.getByTestId('paper-card')).toContainText(PAPERS[index].name);
    await enterMark(app, PAPERS[index].entry);
  }
}

test('marks 30 papers across a reload and exports every row', async ({ app, page }) => {
  await test.step('create the class and its assignment', async () => {
    await app.press('Add a class');
    await app.fillField('Class name', '10B Biology');
    await app.press('Create class');
    await app.press('Add students');
    await app.fillField('Names', PAPERS.map(({ name }) => name).join('\n'));
    await app.press('Add 30 students');
    await app.press('Assignments', 'tab');
    await app.press('Add an assignment');
    await app.fillField('Title', 'Photosynthesis quiz');
    await app.fillField('Maximum points', '20');
    await app.press('Remove due date');
    await app.press('Create assignment');
  });

  await test.step('mark the first half', async () => {
    await app.press('Start marking');
    await markPapers(app, 0, PAPER_COUNT_BEFORE_RELOAD);
    await app.expectText('16/30');
    await app.waitUntilSaved();
  });

  await test.step('reload and mark the second half', async () => {
    await page.reload();
    await app.press(/^10B Biology/);
    await app.press(/^Photosynthesis quiz,.* 15 of 30 done$/);
    await app.press('Continue marking');
    await markPapers(app, PAPER_COUNT_BEFORE_RELOAD, PAPERS.length);
    await app.press('Done');
  });

  await app.press('Export');
  const downloadPromise = page.waitForEvent('download');
  await app.press(/^Standard CSV/);

  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv.trimEnd().split('\r\n')).toEqual([
    '\uFEFFstudent,raw,adjusted,mark,status,standing',
    ...PAPERS.map(({ name, expectedCells }) => `${name},${expectedCells}`),
  ]);
});
