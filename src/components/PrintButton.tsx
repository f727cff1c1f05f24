import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/ui/Button';
import { MenuSheet } from '@/ui/MenuSheet';

import { usePrinting, type DocumentBuilder } from './usePrinting';

interface PrintButtonProps {
  /** Names the document in the sheet, such as "Chase list". */
  title: string;
  /** Displayed in the sheet, before the teacher chooses to print or share. */
  advice?: string;
  buildDocument: DocumentBuilder;
  isDisabled?: boolean;
}

/** An icon button, labelled "Print or share", that offers "Print" and "Share as PDF". */
export function PrintButton(props: PrintButtonProps): ReactElement {
  const { title, advice, buildDocument, isDisabled } = props;
  const [isOpen, setIsOpen] = useState(false);
  const { createMenuItems, isPrinting } = usePrinting();
  return (
    <>
      <IconButton
        icon={Printer}
        label="Print or share"
        isDisabled={isDisabled || isPrinting}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={title}
          subtitle={advice}
          items={createMenuItems(buildDocument)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
