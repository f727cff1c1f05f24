import type { ImagingServices } from '@/services/imaging';

import { createCamera } from './createCamera';
import { createImageProcessor } from './createImageProcessor';
import { createPageImageStore } from './createPageImageStore';
import { createTextRecognizer } from './createTextRecognizer';

/** Imports native modules that Expo Go lacks, so only the production entry point may use it. */
export function createImagingServices(): ImagingServices {
  const pageImageStore = createPageImageStore();
  return {
    pageImageStore,
    camera: createCamera(pageImageStore),
    imageProcessor: createImageProcessor(pageImageStore),
    textRecognizer: createTextRecognizer(pageImageStore),
  };
}
