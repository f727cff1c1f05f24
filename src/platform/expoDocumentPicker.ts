import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/services/types';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(maximumByteCount) {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) return { status: 'cancelled' };
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maximumByteCount) return { status: 'tooLarge' };
      return { status: 'picked', fileName: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
