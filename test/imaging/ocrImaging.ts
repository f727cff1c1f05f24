import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDataUriImageStore } from '../../dev/imaging/createDataUriImageStore';
import { createJpegImageProcessor } from '../../dev/imaging/createJpegImageProcessor';

/** The fixture has "Maya Patel" in its header and "Ben Carter" in its body. */
export function readFixturePage() {
  return readFileSync(path.join(__dirname, 'fixturePage.jpg'));
}

/** Tesseract runs in a child process, where the native presets' module resolution does not apply. */
function recognizeJpegWords(jpeg) {
  const scriptPath = path.join(__dirname, 'runTesseract.js');
  const options = { input: jpeg, encoding: 'utf8', stdio: 'pipe', timeout: 50_000 };
  return JSON.parse(execFileSync(process.execPath, [scriptPath], options));
}

export function recognizeJpegText(jpeg) {
  return recognizeJpegWords(jpeg)
    .map((word) => word.text)
    .join(' ');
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
