import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';

import type { UprightOptions } from '@/domain/scanning/ports';
import type { RawImage } from '@/domain/scanning/types';
import type { ImageProcessor, PageImageStore } from '@/services/imaging';

/** From 0 to 1, as expo-image-manipulator expects. */
const STORED_JPEG_QUALITY = 0.9;
/** From 0 to 100, as nitro-image expects. */
const OUTBOUND_JPEG_QUALITY = 80;

async function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

async function createUprightJpeg(uri: string, options: UprightOptions): Promise<Uint8Array> {
  // The manipulator applies the EXIF orientation on load.
  const context = ImageManipulator.manipulate(uri);
  // Released explicitly, because the garbage collector lags behind a batch of full-size bitmaps.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const scale = options.maxDimension / Math.max(source.width, source.height);
    if (scale < 1) {
      context.resize({
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      });
    }
    if (options.quarterTurns > 0) context.rotate(options.quarterTurns * 90);

    const output = await context.renderAsync();
    nativeObjects.push(output);
    const result = await output.saveAsync({
      format: SaveFormat.JPEG,
      compress: STORED_JPEG_QUALITY,
    });
    return await readAndDeleteFile(result.uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

async function decodeImage(uri: string): Promise<RawImage> {
  const image = await Images.loadFromFileAsync(uri);
  try {
    // Both platforms return a copy with unpadded rows; the byte order varies.
    const { buffer, width, height, pixelFormat } = await image.toRawPixelDataAsync(false);
    if (pixelFormat === 'unknown' || pixelFormat === 'RGB' || pixelFormat === 'BGR') {
      throw new Error(`Expected four bytes per pixel, received pixelFormat "${pixelFormat}".`);
    }
    return { data: new Uint8Array(buffer), width, height, pixelFormat };
  } finally {
    image.dispose();
  }
}

async function encodeJpeg({ data, width, height, pixelFormat }: RawImage): Promise<Uint8Array> {
  // `data` can be a view, whose underlying buffer still starts with the cropped header.
  const { buffer } = data.slice();
  const image = await Images.loadFromRawPixelDataAsync({ buffer, width, height, pixelFormat });
  try {
    const encoded = await image.toEncodedImageDataAsync('jpg', OUTBOUND_JPEG_QUALITY);
    return new Uint8Array(encoded.buffer);
  } finally {
    image.dispose();
  }
}

export function createImageProcessor(store: PageImageStore): ImageProcessor {
  return {
    createUprightJpeg: async (fileName, options) =>
      createUprightJpeg(store.getImageUri(fileName), options),
    decodeImage: async (fileName) => decodeImage(store.getImageUri(fileName)),
    encodeJpeg,
  };
}
