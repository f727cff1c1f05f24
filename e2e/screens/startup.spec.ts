import { test } from '../previewDriver';

test('a rendering error', async ({ app, page }) => {
  await app.addSampleClass();
  await page.evaluate(() => {
    Intl.DateTimeFormat = undefined;
  });
  await app.press('Mark', 'tab');
  await app.expectText('Something went wrong');
  // The development build draws its own error report above the app.
  await page.addStyleTag({ content: 'body > :not(#root) { display: none !important; }' });
  await app.saveScreenshot('startup-error');
});

test('a deletion in progress', async ({ app, page }) => {
  await app.press('Settings', 'tab');
  await app.press(/^Delete all data/);
  await app.fillField('Type DELETE to confirm', 'DELETE');
  // SQLite's worker receives no further message, so the deletion never finishes.
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {};
  });
  await app.press('Delete everything');
  await app.expectText('Deleting everything');
  await app.saveScreenshot('startup-progress');
});
