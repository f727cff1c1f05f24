import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { imageFileNameSchema } from '@/domain/entities/fields';
import type { PageImageStore } from '@/services/imaging';

const DIRECTORY_NAME = 'page-images';

function isValidFileName(fileName: string): boolean {
  return imageFileNameSchema.safeParse(fileName).success;
}

export function createPageImageStore(): PageImageStore {
  const directory = new Directory(Paths.document, DIRECTORY_NAME);
  directory.create({ idempotent: true });

  function getFile(fileName: string): File {
    if (!isValidFileName(fileName)) {
      throw new Error(`Invalid page image fileName: ${JSON.stringify(fileName)}.`);
    }
    return new File(directory, fileName);
  }

  return {
    createFileName: () => `${randomUUID()}.jpg`,
    getImageUri: (fileName) => getFile(fileName).uri,
    readImage: async (fileName) => getFile(fileName).bytes(),
    writeImage: async (fileName, jpeg) => getFile(fileName).write(jpeg),
    listFileNames: async () => directory.list().map((entry) => entry.name),
    async deleteImages(fileNames) {
      const files = fileNames.filter(isValidFileName).map(getFile);
      for (const file of files) if (file.exists) file.delete();
    },
    async deleteAllImages() {
      for (const entry of directory.list()) entry.delete();
    },
  };
}
