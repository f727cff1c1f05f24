import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { observeHasPendingMarks } from '@/database/queries/markQueries';
import { Text } from '@/ui/Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from '@/ui/theme';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { useQuery } from './useQuery';

/** A normal write ends within this delay, so no notice appears. */
const NOTICE_DELAY_MS = 500;
const HEADER_BUTTON_CLEARANCE = SPACING.lg + SIZES.touchTarget + SPACING.sm;

/** Overlays the header while marks that are on screen are slow to be written. */
export function SavingIndicator(): ReactElement | null {
  return useQuery(observeHasPendingMarks).data ? <DelayedNotice /> : null;
}

function DelayedNotice(): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const [isVisible, setIsVisible] = useState(false);
  useAnnouncement(isVisible ? 'Still saving. Keep the app open.' : undefined);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View testID="saving-indicator" style={[styles.container, { top }]}>
      {isVisible && (
        // It intercepts touches, which could otherwise reach an Undo button that it covers.
        <Animated.View accessible entering={FadeIn} style={styles.pill}>
          <Text variant="label" color="warning" align="center" maxFontSizeMultiplier={1.2}>
            Still saving
          </Text>
          <Text variant="caption" color="warning" align="center" maxFontSizeMultiplier={1.2}>
            Keep the app open
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: HEADER_BUTTON_CLEARANCE,
    right: HEADER_BUTTON_CLEARANCE,
    alignItems: 'center',
    pointerEvents: 'box-none',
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
