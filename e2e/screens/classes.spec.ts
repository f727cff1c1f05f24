import { test } from '../previewDriver';

test('a new class', async ({ app }) => {
  await app.expectText('Add your first class');
  await app.saveScreenshot('classes-empty');
  await app.press('Add a class');
  await app.press('Create class');
  await app.saveScreenshot('classes-form-error');
  await app.fillField('Class name', 'Year 11 Combined Science and Environmental Studies, Higher');
  await app.press('Close');
  await app.saveScreenshot('classes-form-discard');
  await app.press('Keep editing');
  await app.press('Create class');
  await app.expectText('0 students');
  await app.saveScreenshot('classes-detail-empty');
});

test('the sample class', async ({ app }) => {
  await app.addSampleClass();
  await app.saveScreenshot('classes-list');
  await app.press(/^10B Biology/);
  await app.press('Class actions');
  await app.saveScreenshot('classes-actions');
  await app.press('Delete class');
  await app.saveScreenshot('classes-delete');
});
