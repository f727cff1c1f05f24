import { test } from '../previewDriver';

test('a first assignment', async ({ app }) => {
  await app.press('Add a class');
  await app.fillField('Class name', '9A Science');
  await app.press('Create class');
  await app.press('Assignments', 'tab');
  await app.saveScreenshot('assignments-segment-empty');
  await app.press('Add an assignment');
  await app.saveScreenshot('assignments-form-new');
  await app.fillField('Maximum points', '7.25');
  await app.press('Create assignment');
  await app.saveScreenshot('assignments-form-errors');
  await app.fillField('Title', 'Forces, motion and energy transfers: end-of-unit assessment');
  await app.fillField('Maximum points', '40');
  await app.press(/^Grading system/);
  await app.saveScreenshot('assignments-form-grading-system');
  await app.press('GCSE 9–1', 'radio');
  await app.press('Create assignment');
  await app.expectText('Nobody to mark yet');
  await app.saveScreenshot('assignments-detail-no-students');
  await app.press('Assignment actions');
  await app.press('Copy to other classes');
  await app.saveScreenshot('assignments-copy-empty');
});

test('the sample class', async ({ app }) => {
  await app.addSampleClass();
  await app.press('Add a class');
  await app.fillField('Class name', '9A Science');
  await app.press('Create class');
  await app.expectText('0 students');
  await app.page.reload();
  await app.expectText(/^Continue marking/);
  await app.press(/^10B Biology/);
  await app.saveScreenshot('assignments-segment');
  await app.press(/^Photosynthesis quiz,/);
  await app.saveScreenshot('assignments-detail');
  await app.press('Print');
  await app.saveScreenshot('assignments-print');
  await app.press('Print');

  await app.press('Score all');
  await app.press('2');
  await app.press('5');
  await app.saveScreenshot('assignments-score-all-rejected');
  await app.press('Backspace');
  await app.enterScore(18);
  await app.expectText(/^Scored/);
  await app.saveScreenshot('assignments-detail-scored');
  await app.press('Dismiss message');

  await app.press('Assignment actions');
  await app.saveScreenshot('assignments-actions');
  await app.press('Copy to other classes');
  await app.press(/^9A Science/, 'checkbox');
  await app.saveScreenshot('assignments-copy');
  await app.press('Copy to 1 class');
  await app.press('Dismiss message');
  await app.press('Assignment actions');
  await app.press('Delete assignment');
  await app.saveScreenshot('assignments-delete');
  await app.press('Cancel');

  await app.press('Assignment actions');
  await app.press('Edit assignment');
  await app.fillField('Maximum points', '10');
  await app.saveScreenshot('assignments-form-edit');
  await app.press('Save');
  await app.saveScreenshot('assignments-form-rescale');
  await app.press('Rescale scores');
  await app.expectText(/10 points/);
});

test('a mark', async ({ app }) => {
  await app.openSampleClass();
  await app.press(/^Enzyme lab report,/);
  await app.press(/^Amara Okafor,/);
  await app.press('Details');
  await app.saveScreenshot('assignments-mark-blank');
  await app.press('Back');
  await app.press('Back');

  await app.press(/^Microscopy lab,/);
  await app.press(/^Amara Okafor,/);
  await app.saveScreenshot('assignments-mark-editor');
  await app.press('Details');
  await app.saveScreenshot('assignments-mark-rubric');
  await app.press(/^Method/);
  await app.saveScreenshot('assignments-mark-levels');
  await app.page.getByRole('radio').nth(1).click();
  await app.press('Add a retake');
  await app.enterScore(9);
  await app.press('Increase days late of attempt 2');
  await app.saveScreenshot('assignments-mark-retake');
  await app.fillField(
    'Feedback',
    'Your drawing is much clearer. Next time, add the magnification.',
  );
  await app.getControl('Draft with AI').scrollIntoViewIfNeeded();
  await app.saveScreenshot('assignments-mark-feedback');
});

test('numeric grades, then hidden marks', async ({ app }) => {
  await app.openSampleClass();
  await app.press(/^Photosynthesis quiz,/);
  await app.press('Assignment actions');
  await app.press(/^Edit assignment/);
  await app.press(/^Grading system/);
  await app.press(/^German/, 'radio');
  await app.press(/^Save/);
  await app.saveScreenshot('assignments-detail-numeric-grades');
  await app.press('Back');
  await app.leaveDetail();
  await app.press('Hide marks');
  await app.press(/^10B Biology/);
  await app.press(/^Photosynthesis quiz,/);
  await app.saveScreenshot('assignments-detail-hidden');
});

test('AI buttons while offline', async ({ app, context }) => {
  await app.openSampleClass();
  await app.press(/^Photosynthesis quiz,/);
  await context.setOffline(true);
  await app.getControl('Scan stack, Needs a connection').waitFor();
  await app.saveScreenshot('assignments-offline');
  await app.press('Assignment actions');
  await app.press('Add rubric');
  await app.saveScreenshot('assignments-offline-rubric');
  await app.press('Close');
  await app.press('Continue marking');
  await app.enterScore(17);
  await app.saveScreenshot('assignments-offline-queue');
  await app.press('Marking options');
  await app.press(/^Feedback and retakes/);
  await app.saveScreenshot('assignments-offline-feedback');
});
