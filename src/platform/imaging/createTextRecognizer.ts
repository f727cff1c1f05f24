import { recognizeText } from 'expo-mlkit-ocr';

import type { PageImageStore, TextRecognizer } from '@/services/imaging';

/** Uses Apple Vision on iOS and ML Kit on Android. Both read Latin script only. */
export function createTextRecognizer(store: PageImageStore): TextRecognizer {
  return {
    async recognizeWords(fileName) {
      // The module requires a file:// URI, and reports pixels from the top left on both platforms.
      const { blocks } = await recognizeText(store.getImageUri(fileName));
      return blocks
        .flatMap((block) => block.lines)
        .flatMap((line) => line.elements)
        .map(({ text, boundingBox }) => ({ text, box: boundingBox }));
    },
  };
}
