import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format/numbers';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { Column } from '@/ui/Stack';

interface LinkConfirmationSheetProps {
  linkCount: number;
  onAnswer: (areLinksConfirmed: boolean) => void;
  /** Returns to the preview without adding anyone. */
  onClose: () => void;
}

export function LinkConfirmationSheet(props: LinkConfirmationSheetProps): ReactElement {
  const { linkCount, onAnswer, onClose } = props;
  return (
    <Sheet
      title={`Link ${formatCount(linkCount, 'student')}?`}
      subtitle="The same name or ID is in another of your classes. Linking keeps a student’s history together, and you can unlink later."
      onClose={onClose}
    >
      <Column gap="sm">
        <Button label="Link and add" onPress={() => onAnswer(true)} />
        <Button label="Add without linking" variant="secondary" onPress={() => onAnswer(false)} />
      </Column>
    </Sheet>
  );
}
