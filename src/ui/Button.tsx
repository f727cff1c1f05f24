import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SHADOWS, SIZES, SPACING, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surface', foreground: 'textPrimary' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
  tinted: { background: 'accentMuted', foreground: 'accent' },
  destructive: { background: 'dangerMuted', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface CommonButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  isDisabled?: boolean;
}

export interface ButtonProps extends CommonButtonProps {
  icon?: LucideIcon;
  shape?: 'regular' | 'compact' | 'floating';
  isBusy?: boolean;
  /** A second, smaller line. Include it in `accessibleName`. */
  caption?: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  shape = 'regular',
  isDisabled = false,
  isBusy = false,
  caption,
  accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[shape], { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} size={20} />}
      <View style={styles.labels}>
        <Text
          variant={shape === 'compact' ? 'label' : 'headline'}
          color={foreground}
          align="center"
        >
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={foreground} align="center">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function IconButton({
  label,
  onPress,
  icon,
  variant = 'secondary',
  isDisabled,
  isRepeatable,
}: CommonButtonProps & { icon: LucideIcon; isRepeatable?: boolean }): ReactElement {
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.iconButton, { backgroundColor: useColors()[background] }]}
    >
      <Icon icon={icon} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  regular: { minHeight: SIZES.button, borderRadius: RADII.button },
  compact: { minHeight: SIZES.touchTarget, borderRadius: RADII.button },
  floating: {
    minHeight: SIZES.button,
    paddingRight: SPACING.xl,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.card,
  },
  labels: { flexShrink: 1 },
  iconButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
