import { expect, type Locator } from '@playwright/test';

import { test, type PreviewDriver } from '../previewDriver';

const AI_URL = '**/v1/ai/*';

const FAILURE_REPLIES = [
  { name: 'timeout', status: 504, title: 'That took too long' },
  { name: 'rate-limited', status: 429, title: 'AI is busy' },
  { name: 'server-error', status: 502, title: 'AI had a problem' },
  // Last, because it offers no Retry.
  { name: 'unauthorized', status: 401, title: 'AI access was refused' },
];

interface Point {
  x: number;
  y: number;
}

async function openAssignment(app: PreviewDriver, title: string) {
  await app.openSampleClass();
  await app.press(new RegExp(`^${title}`));
}

/** Answers each later request in the browser, instead of the dev backend. */
async function stubReply(app: PreviewDriver, status: number, json: object) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(AI_URL, (route) => route.fulfill({ status, json, headers }));
}

/** Selects a failure of dev/browser/addSimulatedFailures.tsx, or none. */
async function simulateFailure(app: PreviewDriver, failure = '') {
  await app.page.evaluate((hash) => location.replace(`#${hash}`), failure);
}

async function openQueue(app: PreviewDriver) {
  await openAssignment(app, 'Enzyme lab report');
  await app.press('Start marking');
}

async function dragPointer({ page }: PreviewDriver, start: Point, offset: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps: 8 });
  await page.mouse.up();
}

/** Phones are locked to portrait. */
async function rotateTablet({ page }: PreviewDriver) {
  const { width, height } = page.viewportSize();
  if (width >= 768) await page.setViewportSize({ width: height, height: width });
}

async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('the wrong paper', async ({ app }) => {
  await openQueue(app);
  await app.press('Skip');
  await app.press(/^Scan this paper/);
  await app.press('Continue');
  await app.press('Take photo');
  await app.expectText(/^The name on this paper is/);
  await app.saveScreenshot('scanning-wrong-student');
  await app.press(/^Switch to/);
  await expect(app.getControl(/^Switch to/)).toBeHidden();
});

test('one paper', async ({ app, context, page }) => {
  await openQueue(app);
  await context.setOffline(true);
  await app.press(/^Scan this paper/);
  await app.expectText('AI uses the internet');
  await app.saveScreenshot('scanning-offline');
  await context.setOffline(false);
  await app.saveScreenshot('scanning-permission');
  await app.press('Continue');
  await app.saveScreenshot('scanning-camera');
  await app.press('Take photo');
  await app.expectText('Header removed, 1 name covered');
  await app.saveScreenshot('scanning-check');
  await context.setOffline(true);
  await app.saveScreenshot('scanning-check-offline');
  await context.setOffline(false);

  const headerLine = page.getByTestId('headerLine');
  const lineCenter = await getCenter(headerLine);
  await dragPointer(app, lineCenter, { x: 0, y: 16 });
  await expect.poll(async () => (await getCenter(headerLine)).y).toBeGreaterThan(lineCenter.y + 10);
  await dragPointer(app, await getCenter(app.getControl(/^The page/, 'img')), { x: 60, y: 0 });
  await app.expectText('Header removed, 2 names covered');
  await app.saveScreenshot('scanning-check-dragged');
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
  await app.press('Show the photo');
  await app.saveScreenshot('scanning-photo');
  await app.dismissSheet();
  await page.unroute(AI_URL);
  await app.press('Retry');
  await app.saveScreenshot('scanning-reading');
  await app.expectText('Suggested score');
  await app.saveScreenshot('scanning-review');
  await app.fillField('Score', '25');
  await app.saveScreenshot('scanning-review-invalid');
  await app.fillField('Score', '16');
  await rotateTablet(app);
  await app.saveScreenshot('scanning-review-edited');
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
  await app.dismissSheet();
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
  await page.unroute(AI_URL);
  await app.press(/6 failed/);
  await app.press('Retry failed');
  await app.saveScreenshot('scanning-stack-progress');
  await app.dismissSheet();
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

test('a stack marked without AI', async ({ app, context }) => {
  await openAssignment(app, 'Enzyme lab report');
  await app.press('Scan stack');
  await app.press('Continue');
  for (let pageNumber = 1; pageNumber <= 2; pageNumber += 1) {
    await app.press('Take photo');
    await app.expectText(`${pageNumber} of 40 pages`);
  }
  await app.press('Page 2');
  await context.setOffline(true);
  await app.press('Done');
  await app.saveScreenshot('scanning-manual-offline');
  await app.press('Continue with 2 pages');
  await app.expectText('2 of 2 matched');
  await app.saveScreenshot('scanning-manual-matches');
  await app.press('Mark them myself');
  await app.saveScreenshot('scanning-manual-paper');
  await app.press('Enter score');
  await app.saveScreenshot('scanning-manual-keypad');
  await app.press('Status');
  await app.press(/^Late/);
  await app.saveScreenshot('scanning-manual-late');
  await app.press('Enter score');
  await app.enterScore(12);
  await app.expectText('Paper 2 of 2');
  await app.saveScreenshot('scanning-manual-next');
  await app.press('Close');
  await app.press('Back');
  await app.saveScreenshot('scanning-unfinished');
  await app.press(/^Unfinished stack/);
  await app.press('Delete all pages');
  await app.press('Delete pages');
  await app.expectText('No pages');
  await app.saveScreenshot('scanning-manual-empty');
});

test('failures', async ({ app }) => {
  await openQueue(app);
  await simulateFailure(app, 'cameraDenied');
  await app.press('Scan this paper');
  await app.expectText('The camera is not allowed');
  await app.saveScreenshot('scan-failure-camera-denied');
  await app.press('Enter the score myself');

  await simulateFailure(app, 'cameraStopped');
  await app.press('Scan this paper');
  await app.press('Continue');
  await app.expectText('The camera stopped');
  await app.saveScreenshot('scan-failure-camera-stopped');

  await simulateFailure(app, 'recognitionFailed');
  await app.press('Retry');
  await app.press('Take photo');
  await app.expectText('Could not check for names');
  await app.saveScreenshot('scan-failure-recognition');

  await simulateFailure(app, 'redactionFailed');
  await app.press('Retry');
  await app.press('Read this page');
  await app.expectText('Could not cover the names');
  await app.saveScreenshot('scan-failure-redaction');

  await simulateFailure(app);
  for (const { name, status, title } of FAILURE_REPLIES) {
    await stubReply(app, status, {});
    await app.press('Retry');
    await app.expectText(title);
    await app.saveScreenshot(`scan-failure-${name}`);
  }
});

test('AI not set up, then switched off', async ({ app, page }) => {
  await simulateFailure(app, 'notConfigured');
  await page.reload();
  await openAssignment(app, 'Enzyme lab report');
  await app.press('Scan stack');
  await app.expectText('AI is not set up');
  await app.saveScreenshot('scan-failure-not-configured');

  await page.reload();
  await app.press('Settings', 'tab');
  await app.press(/^AI assistance/);
  await app.saveScreenshot('scan-failure-settings');
  await app.press(/^Use AI/, 'switch');
  await app.leaveDetail();
  await app.press('Classes', 'tab');
  await app.press(/^10B Biology/);
  await app.press(/^Enzyme lab report/);
  await app.expectText('Score all');
  await expect(app.getControl('Scan stack')).toHaveCount(0);
  await app.saveScreenshot('scan-switched-off');
});

test('a feedback draft', async ({ app, page }) => {
  await openAssignment(app, 'Photosynthesis quiz');
  await app.press(/^Amara Okafor/);
  await app.press('Details');
  await app.press('Draft with AI');
  await app.saveScreenshot('feedback-form');
  await app.fillField('Tone sample', 'Lovely diagrams, Ben! Next time, label both axes.');
  await stubReply(app, 200, { refused: true });
  await app.press('Write a draft');
  await app.expectText('Could not write a draft');
  await app.saveScreenshot('feedback-failed');
  await page.unroute(AI_URL);
  await app.press('Retry');
  await app.expectText('Not saved yet');
  await app.saveScreenshot('feedback-draft');
  await app.press('Approve');
  await app.press('Draft with AI');
  await app.press('Write a draft');
  await app.expectText('Approving replaces this feedback');
  await app.saveScreenshot('feedback-replacing');
});
