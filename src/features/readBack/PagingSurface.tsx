import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const PAN_ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
const RETURN_DURATION_MS = 120;
/** A tap in this share of the width, from the left, goes back. */
const PREVIOUS_TAP_WIDTH_RATIO = 0.25;

interface PagingSurfaceProps {
  /** Receives 1 for the next page and -1 for the previous one. */
  onStep: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Turns taps and horizontal swipes into steps. `children` follow the finger. */
export function PagingSurface({ onStep, children }: PagingSurfaceProps): ReactElement {
  const previousTapWidth = useWindowDimensions().width * PREVIOUS_TAP_WIDTH_RATIO;
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('read-back-swipe')
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        offsetX.set(0);
        scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
      } else {
        offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS }));
      }
    });
  const tap = Gesture.Tap()
    .withTestId('read-back-tap')
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onEnd(({ absoluteX }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onStep, absoluteX < previousTapWidth ? -1 : 1);
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)}>
      <View collapsable={false} style={styles.surface}>
        <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
