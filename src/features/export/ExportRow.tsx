import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePrinting, type DocumentBuilder } from '@/components/usePrinting';
import { IconAvatar } from '@/ui/Avatar';
import { ListRow } from '@/ui/ListRow';
import { MenuSheet } from '@/ui/MenuSheet';
import { useColors } from '@/ui/theme';

interface CommonRowProps {
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isDisabled: boolean;
}

interface ExportRowProps extends CommonRowProps {
  onPress: () => void;
  isBusy?: boolean;
  hasChevron?: boolean;
}

export function ExportRow({
  icon,
  isBusy = false,
  isDisabled,
  ...row
}: ExportRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      {...row}
      leading={<IconAvatar icon={icon} />}
      trailing={isBusy && <ActivityIndicator color={colors.textSecondary} />}
      isDisabled={isDisabled || isBusy}
    />
  );
}

interface PrintoutRowProps extends CommonRowProps {
  buildDocument: DocumentBuilder;
  /** Displayed in the sheet, before the teacher chooses to print or share. */
  advice?: string;
}

export function PrintoutRow({ buildDocument, advice, ...row }: PrintoutRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { createMenuItems, isPrinting } = usePrinting();
  return (
    <>
      <ExportRow {...row} isBusy={isPrinting} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <MenuSheet
          title={row.title}
          subtitle={advice}
          items={createMenuItems(buildDocument)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
