import { Platform } from 'react-native';

import { createPageImageStore } from '@/platform/imaging/createPageImageStore';
import type { ImagingServices } from '@/services/imaging';

import { createDataUriImageStore } from './createDataUriImageStore';
import { createSampleImagingServices } from './createSampleImagingServices';

/** Pages survive a restart: in the real directory in Expo Go, and in `localStorage` in a browser. */
export function createDevelopmentImagingServices(): ImagingServices {
  return createSampleImagingServices(
    Platform.OS === 'web' ? createDataUriImageStore(localStorage) : createPageImageStore(),
  );
}
