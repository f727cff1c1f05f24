import type { ImagingServices, PageImageStore } from '@/services/imaging';

import { createDataUriImageStore } from './createDataUriImageStore';
import { createJpegImageProcessor } from './createJpegImageProcessor';
import { createSampleCamera } from './createSampleCamera';
import { createSampleRecognizer } from './samples';

/** The sample camera, recognizer and codec. The default store is in memory. */
export function createSampleImagingServices(
  pageImageStore: PageImageStore = createDataUriImageStore(),
): ImagingServices {
  return {
    pageImageStore,
    camera: createSampleCamera(pageImageStore),
    imageProcessor: createJpegImageProcessor(pageImageStore),
    textRecognizer: createSampleRecognizer(pageImageStore),
  };
}
