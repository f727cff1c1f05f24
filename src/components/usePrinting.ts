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
  /** Returns "Print" and "Share as PDF" for a `MenuSheet`. */
  createMenuItems: (buildDocument: DocumentBuilder) => MenuItem[];
  isPrinting: boolean;
}

/** Prints or shares a document. Cancelling is silent, and a failure offers Retry. */
export function usePrinting(): PrintingControls {
  const { printing, locale } = useServices();
  const context = { ...locale, currentDate: useCurrentDate() };
  const { runTask, isRunning } = useTask();

  function createMenuItems(buildDocument: DocumentBuilder): MenuItem[] {
    const printDocument = async (): Promise<void> =>
      printing.printDocument(await buildDocument(context));
    const sharePdf = async (): Promise<void> => printing.sharePdf(await buildDocument(context));
    return [
      {
        label: 'Print',
        icon: Printer,
        onPress: () => runTask(printDocument, 'That was not printed.'),
      },
      {
        label: 'Share as PDF',
        icon: FileDown,
        onPress: () => runTask(sharePdf, 'The PDF was not shared.'),
      },
    ];
  }

  return { createMenuItems, isPrinting: isRunning };
}
