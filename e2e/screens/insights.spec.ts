import { test } from '../previewDriver';

test('without marks', async ({ app }) => {
  await app.press('Insights', 'tab');
  await app.expectText('No marks yet');
  await app.saveScreenshot('insights-no-classes');
  await app.press('Add a class');
  await app.fillField('Class name', '9A Science');
  await app.press('Create class');
  await app.expectText('0 students');
  await app.press('Insights', 'tab');
  await app.expectText('Open class');
  await app.saveScreenshot('insights-no-marks');
  await app.press('Chase list for all classes');
  await app.expectText('Nothing owed');
  await app.saveScreenshot('insights-chase-list-empty');
});

test('the sample class', async ({ app }) => {
  await app.addSampleClass();
  await app.press('Insights', 'tab');
  await app.expectText('Median');
  await app.saveScreenshot('insights-overall');
  await app.press(/^70 to 79.9%/);
  await app.saveScreenshot('insights-bin');
  await app.dismissSheet();
  await app.press(/^Analysis/);
  await app.saveScreenshot('insights-criterion');
  await app.dismissSheet();
  await app.getControl(/^See all/).scrollIntoViewIfNeeded();
  await app.saveScreenshot('insights-flagged');
  await app.press(/^Noah Schmidt, .*Grade/);
  await app.saveScreenshot('insights-student');
  if (await app.getControl(/^Show a parent/).isVisible()) {
    await app.press(/^Show a parent/);
    await app.saveScreenshot('insights-student-parent');
    await app.press('Back');
  }
  await app.leaveDetail();

  await app.press(/^Results for/);
  await app.saveScreenshot('insights-filter');
  await app.press(/^Photosynthesis quiz/, 'radio');
  await app.saveScreenshot('insights-assignment');
  await app.press('Hide marks');
  await app.saveScreenshot('insights-hidden');
  await app.press('Show marks');
  await app.expectText('Median');

  await app.press(/^See all/);
  await app.expectText('4 pieces of work');
  await app.saveScreenshot('insights-chase-list');
  await app.press('Score Daniel Kim, Microscopy lab');
  await app.saveScreenshot('insights-chase-list-score');
  await app.enterScore(14);
  await app.press('Excuse Ethan Brooks, Osmosis quiz');
  await app.press('All classes', 'radio');
  await app.expectText('2 pieces of work');
  await app.saveScreenshot('insights-chase-list-undo');
});
