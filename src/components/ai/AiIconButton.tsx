import type { LucideIcon } from 'lucide-react-native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SIZES, SPACING } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { CAPTION_MINIMUM_WINDOW_WIDTH, useOfflineCaption } from './useOfflineCaption';

interface AiIconButtonProps {
  icon: LucideIcon;
  label: string;
  variant?: 'secondary' | 'tinted';
  isDisabled?: boolean;
  onPress: () => void;
}

/** An `IconButton` that starts an AI task. While offline it widens to say "Needs a connection". */
export function AiIconButton(props: AiIconButtonProps): ReactElement {
  const styles = useStyles();
  const { caption, accessibleName } = useOfflineCaption(props.label);
  const isNarrow = useWindowDimensions().width < CAPTION_MINIMUM_WINDOW_WIDTH;
  if (caption === undefined) return <IconButton {...props} />;
  if (isNarrow)
    return <IconButton {...props} icon={WifiOff} label={accessibleName} variant="muted" />;
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={styles.pill}
    >
      <Icon icon={props.icon} color="textSecondary" size={18} />
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.caption}>
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: SIZES.touchTarget,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { width: 64, fontSize: 11, lineHeight: 13 },
}));
