import { test } from '../previewDriver';

test('a class and an assignment', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Class actions');
  await app.press('Export and print');
  await app.expectText('Class CSV');
  await app.saveScreenshot('export-class');
  await app.press(/^Student reports/);
  await app.saveScreenshot('export-print-sheet');
  await app.press('Print');
  await app.press(/^Canvas/);
  await app.expectText(/blank score/);
  await app.saveScreenshot('export-canvas');
  await app.press('Back');
  await app.press(/^Moodle/);
  await app.press('Select none');
  await app.saveScreenshot('export-moodle');
  await app.press('Back');
  await app.press('Back');

  await app.press(/^Photosynthesis quiz/);
  await app.press('Export');
  await app.expectText('Standard CSV');
  await app.saveScreenshot('export-assignment');
  await app.press(/^Copy column/);
  await app.saveScreenshot('export-copy-column');
});

test('a class with no marks', async ({ app }) => {
  await app.press('Add a class');
  await app.fillField('Class name', 'Year 11 Combined Science and Environmental Studies, Higher');
  await app.press('Create class');
  await app.press('Class actions');
  await app.press('Export and print');
  await app.expectText('No marks yet');
  await app.saveScreenshot('export-empty');
});
