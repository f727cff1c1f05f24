import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { RowSurface } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const DRAG_DELAY_MS = 200;

interface RosterOrderRowProps {
  student: Student;
  index: number;
  isLast: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export const RosterOrderRow = memo(function RosterOrderRow({
  student,
  index,
  isLast,
  onMove,
}: RosterOrderRowProps): ReactElement {
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const name = formatStudentName(student);

  function handleLongPress(): void {
    haptics.playFeedback('key');
    startDrag();
  }

  return (
    <RowSurface isFirst={index === 0} isLast={isLast}>
      <Row style={styles.row}>
        <Touchable
          aria-label={`${name}, position ${index + 1}`}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={handleLongPress}
          style={styles.dragArea}
        >
          <Icon icon={GripVertical} color="textSecondary" size={20} />
          <Text variant="label" color="textSecondary" isTabular style={styles.position}>
            {index + 1}
          </Text>
          <Text variant="bodyMedium" numberOfLines={3} style={styles.name}>
            {name}
          </Text>
        </Touchable>
        <IconButton
          icon={ChevronUp}
          label={`Move ${name} up`}
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move ${name} down`}
          isDisabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    </RowSurface>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.sm },
  dragArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.row,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  position: { minWidth: 20 },
  name: { flex: 1, minWidth: 0 },
});
