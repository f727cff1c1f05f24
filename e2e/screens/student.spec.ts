import { test, type PreviewDriver } from '../previewDriver';

async function scrollDown({ page }: PreviewDriver, distance: number) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.7, height * 0.7);
  await page.mouse.wheel(0, distance);
}

test('one term', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Grid');
  await app.press(/^Daniel Kim, overall/);
  await app.saveScreenshot('student-breakdown');
  await scrollDown(app, 450);
  await app.saveScreenshot('student-breakdown-marks');
  await scrollDown(app, 2000);
  await app.saveScreenshot('student-breakdown-rules');
  await app.press('Back');

  await app.press('Finn Murphy');
  await app.expectText('How this grade adds up');
  await scrollDown(app, 2000);
  await app.saveScreenshot('student-history-feedback');
  await app.press('Back');

  await app.press('Daniel Kim');
  await app.expectText('the overall grade went from');
  await app.saveScreenshot('student-history');
  await scrollDown(app, 560);
  await app.saveScreenshot('student-history-owed');
  await app.press('Print or share');
  await app.saveScreenshot('student-history-print');
});

test('two terms', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Class actions');
  await app.press('Start next term');
  await app.fillField('New term', 'Summer');
  await app.press('Start term');
  await app.press('Grid');
  await app.expectText('Each assignment gets a column here');
  await app.saveScreenshot('grid-no-assignments');
  await app.press('Add an assignment');
  await app.fillField('Title', 'Genetics test');
  await app.fillField('Maximum points', '20');
  await app.press('Create assignment');
  await app.expectText('Start marking');
  await app.press('Back');

  await app.press('Ben Carter');
  await app.expectText('No grade yet');
  await app.expectText('Before this term');
  await app.saveScreenshot('student-history-no-grade');
  await app.press('Back');
  await app.press(/^Ben Carter, overall/);
  await app.saveScreenshot('student-breakdown-no-grade');
  await app.press('Back');

  await app.press(/^Ben Carter, Genetics test/);
  await app.enterScore(16);
  await app.press('Ben Carter');
  await app.expectText(/since Sample term/);
  await app.saveScreenshot('student-history-terms');
  await app.press('Hide marks');
  await app.saveScreenshot('student-history-hidden');
});
