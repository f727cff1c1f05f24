import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker, Sharing } from '@/services/types';

/** Downloads the file instead of opening a share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ fileName, mimeType, contents }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents as BlobPart], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  deleteSharedFiles: () => undefined,
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(maximumByteCount) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (file === undefined) return { status: 'cancelled' };
    if (file.size > maximumByteCount) return { status: 'tooLarge' };
    return {
      status: 'picked',
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    };
  },
};
