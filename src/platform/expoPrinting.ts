import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';

import { getPaperSize } from '@/domain/print/getPaperSize';
import { PAGE_MARGIN_PT } from '@/domain/print/printDocument';
import type { Printing } from '@/services/types';

import { expoSharing } from './expoSharing';

/** iOS rejects with this code when the print dialog is cancelled; Android resolves. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Without a size, expo-print uses Letter. Only iOS reads `margins`; Android reads the CSS. */
function createPrintOptions(html: string): FilePrintOptions {
  const [{ regionCode }] = getLocales();
  const margin = PAGE_MARGIN_PT;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return { html, margins, ...getPaperSize(regionCode) };
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === CANCELLATION_ERROR_CODE;
}

export const expoPrinting: Printing = {
  async printDocument({ html }) {
    try {
      await printAsync(createPrintOptions(html));
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },

  // expo-print's file has a random name. `shareFile` deletes it and shares a named copy.
  async sharePdf({ fileName, html }) {
    const { uri } = await printToFileAsync(createPrintOptions(html));
    const contents = await new File(uri).bytes();
    await expoSharing.shareFile({ fileName, mimeType: 'application/pdf', contents });
  },
};
