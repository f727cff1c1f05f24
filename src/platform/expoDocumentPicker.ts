import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/services/types';

/** Where expo-document-picker and iOS put their copies. Any other file is the user's original. */
const COPY_URI_PATTERN = /^file:.*\/(DocumentPicker|tmp\/[^/]+-Inbox)\//;

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(maximumByteCount) {
    // iOS always copies the file into tmp/, and a second copy in the cache would hide that one's URI.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const asset = (await getDocumentAsync({ copyToCacheDirectory })).assets?.[0];
    if (asset === undefined) return { status: 'cancelled' };
    const file = new File(asset.uri);
    try {
      if (file.size > maximumByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName: asset.name, bytes: await file.bytes() };
    } finally {
      if (COPY_URI_PATTERN.test(asset.uri)) file.delete();
    }
  },
};
