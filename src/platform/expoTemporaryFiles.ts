import { Directory, Paths } from 'expo-file-system';

import type { TemporaryFiles } from '@/services/types';

/** The rest of the cache directory holds the app's fonts and the system's own files. */
const USER_DATA_DIRECTORIES = ['DocumentPicker', 'ImageManipulator'];

export const expoTemporaryFiles: TemporaryFiles = {
  deleteTemporaryFiles() {
    for (const name of USER_DATA_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
