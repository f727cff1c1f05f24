import { expect } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const READ_PAGE_URL = '**/v1/ai/read-page';

async function openAssignment(app: PreviewDriver, title: string) {
  await app.openSampleClass();
  await app.press(new RegExp(`^${title}`));
}

/** Answers each later request in the browser, instead of the dev backend. */
async function stubReply(app: PreviewDriver, status: number, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(READ_PAGE_URL, (route) => route.fulfill({ status, json, headers }));
}

async function dismissSheet(app: PreviewDriver) {
  await app.getControl('Dismiss').click({ position: { x: 8, y: 8 } });
}

test('one paper', async ({ app, context, page }) => {
  await openAssignment(app, 'Enzyme lab report');
  await app.press(/^(Start|Continue) marking/);
  await context.setOffline(true);
  await app.press('Scan this paper');
  await app.expectText('Needs a connection');
  await app.saveScreenshot('scanning-offline');
  await context.setOffline(false);
  await app.press('Retry');
  await app.saveScreenshot('scanning-permission');
  await app.press('Continue');
  await app.saveScreenshot('scanning-camera');
  await app.press('Take photo');
  await app.expectText('Header removed, 1 name covered');
  await app.saveScreenshot('scanning-check');

  const canvas = await app.getControl(/^The page/, 'img').boundingBox();
  const center = { x: canvas.x + canvas.width / 2, y: canvas.y + canvas.height / 2 };
  await page.mouse.move(center.x - 40, center.y);
  await page.mouse.down();
  await page.mouse.move(center.x + 40, center.y, { steps: 8 });
  await page.mouse.up();
  await app.expectText('Header removed, 2 names covered');
  await app.press('Cover a word');
  await app.saveScreenshot('scanning-cover-word');
  await app.press('glucose');
  await app.press('Add a page');
  await app.press('Take photo');
  await app.press('Rotate');
  await expect(app.getControl('Read 2 pages')).toBeEnabled();
  await app.saveScreenshot('scanning-check-rotated');
  await app.press('Page 1');
  await app.saveScreenshot('scanning-check-pages');

  await stubReply(app, 200, { refused: true });
  await app.press('Read 2 pages');
  await app.expectText('Could not read this page');
  await app.saveScreenshot('scanning-refused');
  await page.unroute(READ_PAGE_URL);
  await app.press('Retry');
  await app.saveScreenshot('scanning-reading');
  await app.expectText('Suggested score');
  await app.saveScreenshot('scanning-review');
  await app.press('Show the photo');
  await app.saveScreenshot('scanning-review-photo');
  await dismissSheet(app);
  await app.fillField('Score', '25');
  await app.saveScreenshot('scanning-review-invalid');
  await app.fillField('Score', '16');
  await app.press('Approve 16');
  await expect(app.getControl('Scan this paper')).toBeVisible();
});

test('a stack', async ({ app, page }) => {
  await openAssignment(app, 'Photosynthesis quiz');
  await app.press('Scan stack');
  await app.press('Continue');
  await app.saveScreenshot('scanning-stack-empty');
  for (let pageNumber = 1; pageNumber <= 7; pageNumber += 1) {
    await app.press('Take photo');
    await app.expectText(`${pageNumber} of 40 pages`);
  }
  await app.saveScreenshot('scanning-stack-camera');
  await app.press('Done');
  await app.expectText('4 of 7 matched');
  await app.saveScreenshot('scanning-stack-matches');
  await app.press('Reassign');
  await app.saveScreenshot('scanning-stack-reassign');
  await app.press('Page 6');
  await app.saveScreenshot('scanning-stack-student');
  await dismissSheet(app);
  await app.press('Same paper');
  await app.press('Maya Patel');
  await app.expectText('7 of 7 matched');
  await app.saveScreenshot('scanning-stack-matched');
  await app.press('Check 7 pages');
  await app.saveScreenshot('scanning-stack-outbound');

  await stubReply(app, 200, { refused: true });
  await app.press('Read 7 pages');
  await app.expectText('6 failed');
  await app.saveScreenshot('scanning-stack-failed');
  await page.unroute(READ_PAGE_URL);
  await app.press(/6 failed/);
  await app.press('Retry failed');
  await app.saveScreenshot('scanning-stack-progress');
  await dismissSheet(app);
  for (let paperNumber = 1; paperNumber <= 6; paperNumber += 1) {
    await app.expectText(`Paper ${paperNumber} of 6`);
    await app.expectText('Suggested score');
    if (paperNumber === 2) await app.saveScreenshot('scanning-stack-review');
    await app.press('Approve 14');
  }
  await app.expectText('6 papers reviewed');
  await app.saveScreenshot('scanning-stack-done');

  await app.press('Done');
  await app.press(/^Amara Okafor/);
  await app.press('Details');
  await app.press(/^AI reading/);
  await app.expectText('Transcript');
  await app.saveScreenshot('scanning-result');
});
