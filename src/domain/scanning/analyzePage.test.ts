import { encode } from 'jpeg-js';

import { createOcrImagingPorts, saveCapture } from '@test/imaging/ocrImaging';

import { analyzePage } from './analyzePage';
import { getHeaderText } from './pageHeader';

async function setUpCapture({ width = 100, height = 200, words = [] } = {}) {
  const ports = {
    ...createOcrImagingPorts(),
    textRecognizer: { recognizeWords: async () => words },
  };
  const jpeg = encode({ width, height, data: new Uint8Array(width * height * 4) }).data;
  return { ports, fileName: await saveCapture(ports.pageImageStore, jpeg) };
}

test('limits the longer side to 1600 px', async () => {
  const { ports, fileName } = await setUpCapture({ width: 100, height: 3200 });

  expect(await analyzePage(ports, fileName)).toMatchObject({ width: 50, height: 1600 });
});

test('rotates by quarter turns', async () => {
  const { ports, fileName } = await setUpCapture();

  expect(await analyzePage(ports, fileName, 3)).toMatchObject({ width: 200, height: 100 });
});

test('reuses a file that is already upright', async () => {
  const { ports, fileName } = await setUpCapture();
  const page = await analyzePage(ports, fileName);

  expect(await analyzePage(ports, page.fileName)).toEqual(page);
});

test('the header line can move without a second recognition', async () => {
  const words = [
    { text: 'Maya', box: { x: 10, y: 10, width: 30, height: 10 } },
    { text: 'Patel', box: { x: 10, y: 40, width: 30, height: 10 } },
  ];
  const { ports, fileName } = await setUpCapture({ words });

  const page = await analyzePage(ports, fileName);

  expect([getHeaderText(page, 0.15), getHeaderText(page, 0.3)]).toEqual(['Maya', 'Maya Patel']);
});

test('rejects a word without a box, which could not be redacted', async () => {
  const { ports, fileName } = await setUpCapture({ words: [{ text: 'Maya', box: {} }] });

  await expect(analyzePage(ports, fileName)).rejects.toThrow('Invalid rectangle');
});

test('keeps only the capture when recognition fails', async () => {
  const { ports, fileName } = await setUpCapture();
  ports.textRecognizer.recognizeWords = () => Promise.reject(new Error('Recognition failed'));

  await expect(analyzePage(ports, fileName)).rejects.toThrow('Recognition failed');

  expect(await ports.pageImageStore.listFileNames()).toEqual([fileName]);
});
