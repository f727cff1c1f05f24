import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteSharedFiles(): void {
  // expo-print writes its PDFs to "Print" and never deletes them.
  for (const directory of [getExportDirectory(), new Directory(Paths.cache, 'Print')]) {
    if (directory.exists) directory.delete();
  }
}

export const expoSharing: Sharing = {
  // On Android the receiving app may read the file after the sheet closes, so the file stays until
  // the next share or launch.
  async shareFile({ fileName, mimeType, contents }) {
    deleteSharedFiles();
    const directory = getExportDirectory();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
  deleteSharedFiles,
};
