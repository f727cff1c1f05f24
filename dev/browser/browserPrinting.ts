import type { PrintDocument } from '@/domain/print/printDocument';
import type { Printing } from '@/services/types';

const FRAME_ID = 'print-frame';

/** Prints from a hidden frame, which stays in the page until the next printout. */
async function printDocument({ html }: PrintDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser creates a PDF only through its print dialog. */
export const browserPrinting: Printing = { printDocument, sharePdf: printDocument };
