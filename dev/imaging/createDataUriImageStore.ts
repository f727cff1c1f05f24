import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

import type { PageImageStore } from '@/services/imaging';

export const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';
const STORAGE_KEY_PREFIX = 'page-image:';

/** Keeps images in memory. With `storage`, such as `localStorage`, they also survive a reload. */
export function createDataUriImageStore(storage?: Storage): PageImageStore {
  const base64ByFileName = new Map<string, string>();
  for (const [key, base64] of Object.entries<string>(storage ?? {})) {
    if (key.startsWith(STORAGE_KEY_PREFIX)) {
      base64ByFileName.set(key.slice(STORAGE_KEY_PREFIX.length), base64);
    }
  }
  let fileCount = 0;

  async function deleteImages(fileNames: string[]): Promise<void> {
    for (const fileName of fileNames) {
      base64ByFileName.delete(fileName);
      storage?.removeItem(STORAGE_KEY_PREFIX + fileName);
    }
  }

  return {
    createFileName() {
      fileCount += 1;
      return `${Date.now()}-${fileCount}.jpg`;
    },
    // Like the URI of a missing file, the result for an unknown name fails only when it is loaded.
    getImageUri: (fileName) => JPEG_URI_PREFIX + (base64ByFileName.get(fileName) ?? ''),
    async readImage(fileName) {
      const base64 = base64ByFileName.get(fileName);
      if (base64 === undefined) throw new Error(`Page image "${fileName}" does not exist.`);
      return fromBase64(base64);
    },
    async writeImage(fileName, jpeg) {
      const base64 = toBase64(jpeg);
      storage?.setItem(STORAGE_KEY_PREFIX + fileName, base64);
      base64ByFileName.set(fileName, base64);
    },
    listFileNames: async () => Array.from(base64ByFileName.keys()),
    deleteImages,
    deleteAllImages: () => deleteImages(Array.from(base64ByFileName.keys())),
  };
}
