import { Buffer } from 'buffer';

import { decode, encode } from 'jpeg-js';

import { readJpegSize } from '@/domain/scanning/jpegSegments';
import type { RawImage } from '@/domain/scanning/types';
import type { ImageProcessor, PageImageStore } from '@/services/imaging';

// The jpeg-js encoder returns its result through the global Buffer, which only Node defines.
globalThis.Buffer ??= Buffer;

const JPEG_QUALITY = 70;

/** The JPEG comment that is appended for each quarter turn, for the sample recognizer to count. */
export const QUARTER_TURN_COMMENT = 'quarter-turn';

/** Builds an image by copying, for each output pixel, the source pixel at `getSourceIndex`. */
function mapPixels(
  image: RawImage,
  width: number,
  height: number,
  getSourceIndex: (x: number, y: number) => number,
): RawImage {
  const source = new Uint32Array(image.data.buffer);
  const output = new Uint32Array(width * height).map(
    (_, index) => source[getSourceIndex(index % width, Math.floor(index / width))] ?? 0,
  );
  return { ...image, width, height, data: new Uint8Array(output.buffer) };
}

function rotateClockwise(image: RawImage): RawImage {
  const { width, height } = image;
  return mapPixels(image, height, width, (x, y) => (height - 1 - x) * width + y);
}

function scaleImage(image: RawImage, scale: number): RawImage {
  return mapPixels(
    image,
    Math.round(image.width * scale),
    Math.round(image.height * scale),
    (x, y) => Math.floor(y / scale) * image.width + Math.floor(x / scale),
  );
}

function decodeJpeg(jpeg: Uint8Array): { image: RawImage; comments: string[] } {
  const { width, height, data, comments = [] } = decode(jpeg, { useTArray: true });
  return { image: { width, height, data, pixelFormat: 'RGBA' }, comments };
}

/** A JavaScript codec for the preview and for tests. It does not read the EXIF orientation. */
export function createJpegImageProcessor(store: PageImageStore): ImageProcessor {
  return {
    async createUprightJpeg(fileName, { quarterTurns, maxDimension }) {
      const jpeg = await store.readImage(fileName);
      const { width, height } = readJpegSize(jpeg);
      const scale = maxDimension / Math.max(width, height);
      if (quarterTurns === 0 && scale >= 1) return jpeg;

      const { image, comments } = decodeJpeg(jpeg);
      let output = scale < 1 ? scaleImage(image, scale) : image;
      for (let turnIndex = 0; turnIndex < quarterTurns; turnIndex += 1) {
        output = rotateClockwise(output);
        comments.push(QUARTER_TURN_COMMENT);
      }
      return encode({ ...output, comments }, JPEG_QUALITY).data;
    },
    decodeImage: async (fileName) => decodeJpeg(await store.readImage(fileName)).image,
    encodeJpeg: async (image) => encode(image, JPEG_QUALITY).data,
  };
}
