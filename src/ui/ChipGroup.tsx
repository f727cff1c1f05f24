import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { createStylesHook, RADII, SIZES, SPACING } from './theme';
import { Touchable } from './Touchable';

/** A single choice, as one horizontally scrolling row that extends into the screen margins. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.groupContent}
    >
      {options.map((option) => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isChecked && styles.checkedChip]}
          >
            <Text
              variant="label"
              color={isChecked ? 'background' : 'textPrimary'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  groupContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: {
    minHeight: SIZES.touchTarget,
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  checkedChip: { backgroundColor: colors.textPrimary },
}));
