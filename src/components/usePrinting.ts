import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';

import type { PrintContext, PrintDocument } from '@/domain/print/printDocument';
import { useServices } from '@/services/ServicesContext';
import type { MenuItem } from '@/ui/MenuSheet';

import { useCurrentDate } from './CurrentDateProvider';
import { useTask } from './useTask';

/** Runs only when the teacher chooses an action, and again on Retry. */
export type DocumentBuilder = (context: PrintContext) => PrintDocument | Promise<PrintDocument>;

interface PrintingControls {
  printDocument: (buildDocument: DocumentBuilder) => void;
  sharePdf: (buildDocument: DocumentBuilder) => void;
  /** Returns "Print" and "Share as PDF" for a `MenuSheet`. */
  createMenuItems: (buildDocument: DocumentBuilder) => MenuItem[];
  isPrinting: boolean;
}

/** Prints or shares a document. Cancelling is silent, and a failure offers Retry. */
export function usePrinting(): PrintingControls {
  const { printing, locale } = useServices();
  const context = { ...locale, currentDate: useCurrentDate() };
  const { runTask, isRunning } = useTask();

  function printDocument(buildDocument: DocumentBuilder): void {
    runTask(
      async () => printing.printDocument(await buildDocument(context)),
      'That was not printed.',
    );
  }

  function sharePdf(buildDocument: DocumentBuilder): void {
    runTask(async () => printing.sharePdf(await buildDocument(context)), 'The PDF was not shared.');
  }

  function createMenuItems(buildDocument: DocumentBuilder): MenuItem[] {
    return [
      { label: 'Print', icon: Printer, onPress: () => printDocument(buildDocument) },
      { label: 'Share as PDF', icon: FileDown, onPress: () => sharePdf(buildDocument) },
    ];
  }

  return { printDocument, sharePdf, createMenuItems, isPrinting: isRunning };
}
