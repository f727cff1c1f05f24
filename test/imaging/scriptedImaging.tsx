import { decode, encode } from 'jpeg-js';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import { createOcrImagingPorts, saveCapture } from './ocrImaging';

const PAGE_SIZE = { width: 60, height: 80 };

/** A permitted camera whose photos are `jpegs`, in order. */
export function createScriptedCamera(pageImageStore, jpegs) {
  const remainingJpegs = [...jpegs];

  function CameraView({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: () => saveCapture(pageImageStore, remainingJpegs.shift()),
    }));
    const notifyReady = useEffectEvent(onReady);
    useEffect(() => notifyReady(), []);
    return null;
  }

  return {
    getPermissionStatus: jest.fn(() => 'granted'),
    requestPermission: jest.fn(),
    View: CameraView,
  };
}

/** Encodes the photo whose header is the entry at `headerIndex` of `createScriptedImaging`. */
export function encodeScriptedPage(headerIndex) {
  const data = new Uint8Array(PAGE_SIZE.width * PAGE_SIZE.height * 4).fill(255);
  return encode({ ...PAGE_SIZE, data, comments: [String(headerIndex)] }).data;
}

/**
 * Fast imaging for long flows. Each photo is a small white page. Recognition finds the matching
 * entry of `headers` in its header, and the word "glucose" at its centre.
 */
export function createScriptedImaging(headers) {
  const { pageImageStore, imageProcessor } = createOcrImagingPorts();
  const jpegs = headers.map((_, index) => encodeScriptedPage(index));

  async function recognizeWords(fileName) {
    const [headerIndex] = decode(await pageImageStore.readImage(fileName)).comments;
    return [
      { text: headers[headerIndex], box: { x: 4, y: 2, width: 40, height: 6 } },
      { text: 'glucose', box: { x: 20, y: 35, width: 20, height: 10 } },
    ];
  }

  return {
    pageImageStore,
    imageProcessor,
    textRecognizer: { recognizeWords: jest.fn(recognizeWords) },
    camera: createScriptedCamera(pageImageStore, jpegs),
  };
}
