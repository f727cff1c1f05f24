import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { FONT_FAMILIES } from '@/ui/typography';

const TABLET_KEY_HEIGHT = 80;

/** Returns a key height that leaves room for the card on a short phone, and grows on a tablet. */
export function useKeyHeight(): number {
  const { height } = useWindowDimensions();
  if (height < 700) return SIZES.touchTarget;
  return height < 1000 ? SIZES.row : TABLET_KEY_HEIGHT;
}

interface KeyProps {
  label?: string;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  accessibleName?: string;
  variant?: 'number' | 'function' | 'primary';
  /** Uses smaller text, for rows of more than five keys. */
  isNarrow?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  onPress: () => void;
}

/** A keypad key that fills its cell. */
export function Key(props: KeyProps): ReactElement {
  const { label, icon, accessibleName = label, variant = 'number', onPress } = props;
  const { isNarrow = false, isSelected, isDisabled, isRepeatable } = props;
  const styles = useStyles();
  const color = variant === 'primary' ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      aria-label={accessibleName}
      aria-selected={isSelected}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      hitSlop={isNarrow ? 0 : SPACING.xs}
      onPress={() => onPress()}
      style={[styles.key, styles[variant]]}
    >
      {icon && <Icon icon={icon} color={color} size={24} />}
      {label !== undefined && (
        <Text
          variant={isNarrow ? 'badge' : 'label'}
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          isTabular
          style={variant === 'number' && [styles.numberLabel, isNarrow && styles.narrowNumberLabel]}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.button,
  },
  number: { backgroundColor: colors.surface, boxShadow: SHADOWS.key },
  function: { backgroundColor: colors.surfaceMuted },
  primary: { backgroundColor: colors.accent },
  numberLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 26, lineHeight: 32 },
  narrowNumberLabel: { fontSize: 22 },
}));
