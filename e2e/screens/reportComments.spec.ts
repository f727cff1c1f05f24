import { type PreviewDriver, test } from '../previewDriver';

const COMMENT =
  'Amara has had an excellent term. Her lab reports are precise, and she should now practise longer exam answers.';

async function openReportComments(app: PreviewDriver) {
  await app.press('Class actions');
  await app.press('Report comments');
}

test('typed comments', async ({ app }) => {
  await app.openSampleClass();
  await openReportComments(app);
  await app.expectText(/^0 of \d+ approved/);
  await app.saveScreenshot('comments-list-new');
  await app.press('Write');
  await app.fillField('Comment', COMMENT);
  await app.saveScreenshot('comments-editor');
  await app.press('Approve');
  await app.expectText(/^2\/\d+/);
  await app.fillField('Comment', 'A steady term, with careful work in every lab.');
  await app.press('Approve');
  await app.expectText(/^3\/\d+/);
  await app.fillField('Comment', 'Works well in a group, and');
  await app.press('Back');
  await app.press('Back');

  await app.press(/^Photosynthesis quiz/);
  await app.press(/^Amara Okafor/);
  await app.enterScore(9);
  await app.press('Back');
  await openReportComments(app);
  await app.expectText('marks changed');
  await app.saveScreenshot('comments-list');
  await app.press('Export comments');
  await app.saveScreenshot('comments-export');
  await app.press('Print');
  await app.press('Continue');
  await app.expectText('Marks changed after approval');
  await app.saveScreenshot('comments-editor-outdated');

  await app.press('Full history');
  await app.press('Hide marks');
  await app.press('Back');
  await app.getControl('Show marks').last().scrollIntoViewIfNeeded();
  await app.saveScreenshot('comments-editor-hidden');
});

test('AI drafts', async ({ app }) => {
  await app.openSampleClass();
  await openReportComments(app);
  await app.press('Draft with AI');
  await app.expectText('Tone');
  await app.saveScreenshot('comments-ai-style');

  // The first request is refused, the next two are answered, and the rest stay in flight.
  let requestCount = 0;
  await app.page.route('**/v1/ai/write-comments', async (route) => {
    requestCount += 1;
    const headers = { 'access-control-allow-origin': '*' };
    if (requestCount === 1) await route.fulfill({ headers, json: { refused: true } });
    else if (requestCount <= 3) await route.continue();
  });
  await app.press(/^Draft \d+ comments/);
  await app.expectText(/^2 of \d+ drafted/);
  await app.saveScreenshot('comments-ai-drafts');
  await app.press('Stop');
  await app.press(/^Edit, /);
  await app.expectText(/characters · Saved when you approve it/);
  await app.saveScreenshot('comments-ai-edit');
  await app.press('Approve');
  await app.expectText('Resume');
  await app.saveScreenshot('comments-ai-stopped');
  await app.press(/^Approve, /);
  await app.expectText('0 to review');
  await app.saveScreenshot('comments-ai-approved');
  await app.press('Close');

  await app.page.context().setOffline(true);
  await app.saveScreenshot('comments-list-offline');
  await app.press('Draft with AI, Needs a connection');
  await app.expectText('AI uses the internet');
  await app.saveScreenshot('comments-ai-offline');
});

test('a class with no students', async ({ app }) => {
  await app.press('Add a class');
  await app.fillField('Class name', '7C Science');
  await app.press('Create class');
  await openReportComments(app);
  await app.expectText('No students yet');
  await app.saveScreenshot('comments-empty');
});
