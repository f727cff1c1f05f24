import { screen, waitFor } from '@testing-library/react-native';

import { openPageScan, pressLabel, takePhotos } from '@test/imaging/scanActions';
import { createScriptedImaging, encodeScriptedPage } from '@test/imaging/scriptedImaging';
import { buildClassRecords } from '@test/recordBuilders';
import { renderApp } from '@test/renderApp';

const READING = { transcript: 'Plants.', suggestedScore: 14, reasoning: 'Fair.', criteria: {} };

export async function renderScanApp({
  headers = ['Amara Okafor'],
  reading = {},
  records = {},
  storedPages = [],
  settings,
} = {}) {
  const imaging = createScriptedImaging(headers);
  for (const { imageFileName } of storedPages) {
    await imaging.pageImageStore.writeImage(imageFileName, encodeScriptedPage(0));
  }
  const readPage = jest.fn().mockResolvedValue({ ok: true, value: { ...READING, ...reading } });
  const services = await renderApp({
    classes: [buildClassRecords(records)],
    services: { ...imaging, aiClient: { readPage } },
    changes: { scanPages: { upserts: storedPages } },
    settings,
  });
  return { ...services, readPage };
}

export async function capturePage() {
  await openPageScan();
  await takePhotos();
  await screen.findByText('Header removed');
}

export async function sendPage() {
  await capturePage();
  await pressLabel('Read this page');
}

export async function sendTwoPages() {
  await capturePage();
  await pressLabel('Add a page');
  await takePhotos();
  await pressLabel('Read 2 pages');
}

export function expectImageCount(pageImageStore, expectedCount) {
  return waitFor(async () =>
    expect(await pageImageStore.listFileNames()).toHaveLength(expectedCount),
  );
}
