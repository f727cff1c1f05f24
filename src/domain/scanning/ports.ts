import type { QuarterTurns, RawImage, RecognizedWord } from './types';

/** The app's own directory of page images. Records keep file names, never absolute paths. */
export interface PageImageStore {
  /** Returns an unused name that ends in `.jpg`. */
  createFileName(): string;
  /** Returns a URI for an `Image` source. It may change between launches, so never store it. */
  getImageUri(fileName: string): string;
  readImage(fileName: string): Promise<Uint8Array>;
  writeImage(fileName: string, jpeg: Uint8Array): Promise<void>;
  listFileNames(): Promise<string[]>;
  /** Ignores names that do not exist. */
  deleteImages(fileNames: string[]): Promise<void>;
  deleteAllImages(): Promise<void>;
}

export interface UprightOptions {
  quarterTurns: QuarterTurns;
  /** The limit of the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
}

/** Each `fileName` is a name in the `PageImageStore`. */
export interface ImageProcessor {
  /** Applies the file's EXIF orientation to its pixels, then scales and rotates them. */
  createUprightJpeg(fileName: string, options: UprightOptions): Promise<Uint8Array>;
  /** Returns a copy of the pixels of an upright image. */
  decodeImage(fileName: string): Promise<RawImage>;
  encodeJpeg(image: RawImage): Promise<Uint8Array>;
}

/** On-device text recognition. */
export interface TextRecognizer {
  /** Returns the words, in reading order, of an upright image in the `PageImageStore`. */
  recognizeWords(fileName: string): Promise<RecognizedWord[]>;
}

export interface ImagingPorts {
  pageImageStore: PageImageStore;
  imageProcessor: ImageProcessor;
  textRecognizer: TextRecognizer;
}
