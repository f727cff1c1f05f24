import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeHasPendingMarks } from '@/database/queries/markQueries';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';

import { useQuery } from './useQuery';

// A normal write ends within the delay, so nothing appears. Reduced motion would skip the delay.
const DELAYED_FADE_IN = FadeIn.delay(500).reduceMotion(ReduceMotion.Never);
const HEADER_BUTTON_CLEARANCE = SPACING.lg + SIZES.touchTarget + SPACING.sm;

/** Overlays the header while marks that are on screen are not written yet. Touches pass through. */
export function SavingIndicator(): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const hasPendingMarks = useQuery(observeHasPendingMarks).data;
  if (!hasPendingMarks) return null;
  return (
    <View style={[styles.container, { top }]}>
      <Animated.View entering={DELAYED_FADE_IN} style={styles.pill}>
        <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={1.2}>
          Still saving
        </Text>
        <Text variant="caption" color="warning" align="center" maxFontSizeMultiplier={1.2}>
          Keep the app open
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: HEADER_BUTTON_CLEARANCE,
    right: HEADER_BUTTON_CLEARANCE,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: 280,
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.pill,
    backgroundColor: colors.warningMuted,
    boxShadow: SHADOWS.card,
  },
}));
