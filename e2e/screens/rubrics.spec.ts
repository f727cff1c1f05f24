import { test } from '../previewDriver';

test('reusable rubrics and the builder', async ({ app, context }) => {
  await app.press('Settings', 'tab');
  await app.press(/^Rubrics/);
  await app.saveScreenshot('rubrics-empty');
  await app.press('New rubric');
  await app.saveScreenshot('rubrics-new');
  await app.fillField('Criterion 1, level 2 points', '4');
  await app.press('Save rubric');
  await app.saveScreenshot('rubrics-errors');
  await app.fillField('Rubric title', 'Extended response on inheritance, variation and evolution');
  await app.fillField('Criterion 1 name', 'Scientific accuracy');
  await app.fillField('Criterion 1, level 1 points', '5.5');
  await app.press('Add a criterion');
  await app.fillField('Criterion 2 name', 'Use of evidence');
  await app.saveScreenshot('rubrics-editor');
  await app.press('Criterion 2 actions');
  await app.saveScreenshot('rubrics-criterion-actions');
  await app.press('Move up');
  await app.press('Save rubric');
  await app.expectText(/^Choose a rubric when/);

  await app.press('Draft with AI');
  await app.saveScreenshot('rubrics-builder');
  await app.press(/^Lab report/);
  await context.route('**/v1/ai/build-rubric', (route) => route.abort(), { times: 1 });
  await app.press('Draft rubric');
  await app.expectText('Needs a connection');
  await app.saveScreenshot('rubrics-builder-failure');
  await app.press('Retry');
  await app.expectText('Review the draft');
  await app.saveScreenshot('rubrics-draft');
  await app.press('Approve and save');
  await app.expectText('Rubrics');
  await app.saveScreenshot('rubrics-list');
  await app.press(/^Actions for Extended/);
  await app.press('Delete');
  await app.saveScreenshot('rubrics-delete');
});

test("an assignment's rubric", async ({ app }) => {
  await app.openSampleClass();
  await app.press(/^Microscopy lab/);
  await app.press('Assignment actions');
  await app.press('Edit rubric');
  await app.saveScreenshot('rubrics-assignment');
  await app.press(/^Method/);
  await app.fillField('Criterion 1, level 2 points', '4.5');
  await app.press('Remove criterion 1, level 3');
  await app.press('Save rubric');
  await app.expectText(/^Change \d+ marks/);
  await app.saveScreenshot('rubrics-changed-marks');
});
