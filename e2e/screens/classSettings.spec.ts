import { expect } from '@playwright/test';

import { test } from '../previewDriver';

test('categories and the next term', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Categories', 'tab');
  await app.saveScreenshot('categories-list');
  await app.press('Add a category');
  await app.fillField('Weight', '120');
  await app.press('Add category');
  await app.saveScreenshot('categories-form-error');
  await app.fillField(
    'Category name',
    'Homework, projects and independent reading over the holidays',
  );
  await app.fillField('Weight', '25');
  await app.press('Add category');
  await app.expectText('Weights add up to 125%');
  await app.saveScreenshot('categories-normalized');
  await app.press(/^Quizzes/);
  await app.saveScreenshot('categories-form');
  await app.press('Delete category');
  await app.saveScreenshot('categories-delete');
  await app.press('Move and delete');

  await app.press('Class actions');
  await app.press('Start next term');
  await app.saveScreenshot('classSettings-next-term');
  await app.fillField('New term', 'Summer');
  await app.press('Start term');
  await app.expectText(/^Summer ·/);
  await app.saveScreenshot('classSettings-next-term-started');
});

test('class settings and marking settings', async ({ app }) => {
  await app.openSampleClass();
  await app.press('Class settings');
  await app.saveScreenshot('classSettings-form');
  await app.press(/^Grading system/);
  await app.saveScreenshot('classSettings-systems');
  await app.press(/^GCSE/, 'radio');
  await app.fillField('Penalty a day', '110');
  await app.press('Save');
  await expect(app.page.getByText(/^Penalty a day: Enter/)).toBeInViewport({ ratio: 1 });
  await app.saveScreenshot('classSettings-form-error');
  await app.fillField('Penalty a day', '7.5');
  await app.press(/^GCSE 9–1 boundaries/);
  await app.fillField('Grade 8 from', '80.5');
  await app.press('Save boundaries');
  await expect(app.page.getByText(/^Grade 8: Must/)).toBeInViewport({ ratio: 1 });
  await app.saveScreenshot('classSettings-boundaries-error');
  await app.press('Use the defaults');
  await app.saveScreenshot('classSettings-boundaries');
  await app.press('Save boundaries');
  await app.press('Save');

  await app.press('Settings', 'tab');
  await app.press(/^Grading and keypad/);
  await app.saveScreenshot('classSettings-marking');
});
