import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useCurrentDate } from '@/components/CurrentDateProvider';
import { useFormatters } from '@/components/useFormatters';
import { parseLocalDate, toLocalDate } from '@/domain/format/localDates';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

interface DueDateFieldProps {
  dueDate: string | null;
  onChange: (dueDate: string | null) => void;
}

export function DueDateField({ dueDate, onChange }: DueDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const currentDate = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = dueDate === null ? 'None' : formatDate(dueDate);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(selectedDate: string | null): void {
    setIsPickerOpen(false);
    onChange(selectedDate);
  }

  return (
    <>
      <Row>
        <Column isFlexible>
          <ListRow
            title="Due date"
            accessibleName={`Due date, ${dateText}`}
            trailing={<Text color={isPickerOpen ? 'accent' : 'textSecondary'}>{dateText}</Text>}
            hasChevron={dueDate === null}
            onPress={togglePicker}
          />
        </Column>
        {dueDate !== null && (
          <Column style={{ marginLeft: -SPACING.lg, marginRight: SPACING.xs }}>
            <IconButton icon={X} label="Remove due date" onPress={() => selectDate(null)} />
          </Column>
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          value={parseLocalDate(dueDate ?? currentDate)}
          onSelect={(date) => selectDate(toLocalDate(date))}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
