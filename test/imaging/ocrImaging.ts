import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import pLimit from 'p-limit';

import { createDataUriImageStore } from '../../dev/imaging/createDataUriImageStore';
import { createJpegImageProcessor } from '../../dev/imaging/createJpegImageProcessor';

/** The fixture has "Maya Patel" in its header and "Ben Carter" in its body. */
export function readFixturePage() {
  return readFileSync(path.join(__dirname, 'fixturePage.jpg'));
}

const runExclusively = pLimit(1);
let ocrProcess;

afterAll(() => ocrProcess?.kill());

/**
 * Tesseract runs in a child process, where the native presets' module resolution does not apply.
 * The tests of one file share it, because starting it is slower than recognizing a page.
 */
function recognizeJpegWords(jpeg) {
  ocrProcess ??= fork(path.join(__dirname, 'runTesseract.js'), {
    execArgv: [],
    serialization: 'advanced',
  });
  return runExclusively(async () => {
    ocrProcess.send(jpeg);
    const [words] = await once(ocrProcess, 'message');
    return words;
  });
}

export async function recognizeJpegText(jpeg) {
  const words = await recognizeJpegWords(jpeg);
  return words.map((word) => word.text).join(' ');
}

/** Real recognition and a JPEG codec over an in-memory store, for the shipped pipeline to use. */
export function createOcrImagingPorts(pageImageStore = createDataUriImageStore()) {
  return {
    pageImageStore,
    imageProcessor: createJpegImageProcessor(pageImageStore),
    textRecognizer: {
      recognizeWords: async (fileName) =>
        recognizeJpegWords(await pageImageStore.readImage(fileName)),
    },
  };
}

/** Stores `jpeg` as a camera would, and returns its file name. */
export async function saveCapture(pageImageStore, jpeg = readFixturePage()) {
  const fileName = pageImageStore.createFileName();
  await pageImageStore.writeImage(fileName, jpeg);
  return fileName;
}
