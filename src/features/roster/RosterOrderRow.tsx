import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { formatStudentName, type Student } from '@/domain/entities/student';
import { useServices } from '@/services/ServicesContext';
import { IconButton } from '@/ui/Button';
import { RowSurface } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';
import { WholeWordText } from '@/ui/WholeWordText';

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
  const styles = useStyles();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const name = formatStudentName(student);

  function handleLongPress(): void {
    haptics.playFeedback('key');
    startDrag();
  }

  return (
    <RowSurface isFirst={index === 0} isLast={isLast}>
      <Row style={[styles.row, isDragged && styles.draggedRow]}>
        {/* A Touchable would stay dimmed for the whole drag. */}
        <Pressable
          role="button"
          aria-label={`${name}, position ${index + 1}`}
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={handleLongPress}
          style={({ pressed }) => [styles.dragArea, pressed && !isDragged && styles.pressed]}
        >
          <Icon icon={GripVertical} color="textSecondary" size={20} />
          <Text variant="label" color="textSecondary" isTabular style={styles.position}>
            {index + 1}
          </Text>
          <WholeWordText variant="bodyMedium" align="left" numberOfLines={3} style={styles.name}>
            {name}
          </WholeWordText>
        </Pressable>
        <IconButton
          icon={ChevronUp}
          label={`Move ${name} up`}
          isDisabled={index === 0}
          isRepeatable
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon={ChevronDown}
          label={`Move ${name} down`}
          isDisabled={isLast}
          isRepeatable
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    </RowSurface>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingRight: SPACING.sm },
  draggedRow: {
    borderRadius: RADII.card,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    boxShadow: SHADOWS.card,
  },
  pressed: { opacity: 0.6 },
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
}));
