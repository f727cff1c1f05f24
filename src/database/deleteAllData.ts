import type { Services } from '@/services/types';

import { DATABASE_FILE_NAME } from './openDatabase';

/** Deletes the closed database, settings included, and every file that the app has written. */
export async function deleteAllData(
  services: Pick<Services, 'sqlDriver' | 'pageImageStore' | 'sharing' | 'temporaryFiles'>,
): Promise<void> {
  // The database goes last, so that an interrupted deletion never looks complete.
  services.sharing.deleteSharedFiles();
  services.temporaryFiles.deleteTemporaryFiles();
  await services.pageImageStore.deleteAllImages();
  await services.sqlDriver.deleteDatabase(DATABASE_FILE_NAME);
}
