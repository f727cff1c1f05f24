import { expect } from '@playwright/test';

import { test } from '../previewDriver';

const TABS = [
  {
    label: 'Classes',
    noSelectionTitle: 'No class open',
    rowName: /^10B Biology/,
    detailText: 'Enzyme lab report',
  },
  {
    label: 'Mark',
    noSelectionTitle: 'Choose an assignment',
    rowName: /^Photosynthesis quiz/,
    detailText: 'Score all',
  },
  {
    label: 'Insights',
    noSelectionTitle: 'Choose a student',
    rowName: /^Noah Schmidt, .*Grade/,
    detailText: 'How this grade adds up',
  },
  {
    label: 'Settings',
    noSelectionTitle: 'Choose a setting',
    rowName: /^Privacy/,
    detailText: 'Stored on this device',
  },
];

/** The smallest iPad has one pane in portrait. */
const ONE_PANE_SIZE = { width: 744, height: 1133 };

test.skip(({ viewport }) => viewport.width < 768, 'A phone has one pane.');

test('each tab keeps its selection on rotation', async ({ app, page }) => {
  const initialSize = page.viewportSize();
  const rotatedSize = { width: initialSize.height, height: initialSize.width };
  await app.addSampleClass();

  for (const { label, noSelectionTitle, rowName, detailText } of TABS) {
    await app.press(label, 'tab');
    await app.expectText(noSelectionTitle);
    await app.saveScreenshot(`panes-${label.toLowerCase()}-no-selection`);
    await app.press(rowName);

    for (const size of [rotatedSize, ONE_PANE_SIZE, initialSize]) {
      await page.setViewportSize(size);
      await expect(app.getControl('Back')).toHaveCount(size === ONE_PANE_SIZE ? 1 : 0);
      await app.expectText(detailText);
    }
    await expect(app.getControl(rowName).first()).toHaveAttribute('aria-selected', 'true');
    await app.saveScreenshot(`panes-${label.toLowerCase()}-selected`);
  }
});
