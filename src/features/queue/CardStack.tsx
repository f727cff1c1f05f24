import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook, RADII, SHADOWS, SPACING } from '@/ui/theme';

const SWIPE_DISTANCE = 80;
/** A release counts as the distance that its velocity would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DEGREES_PER_POINT = 0.03;
const EXIT_DURATION_MS = 200;
const LONG_PRESS_DELAY_MS = 400;
const HEADING_HEIGHT = 32;

interface CardStackProps {
  /** Identifies the top card. When it changes, the previous card leaves. */
  cardKey: string;
  cardIndex: number;
  /** The number of cards below the top one. */
  remainingCount: number;
  /** Displayed above the top card, over the edges of the others. `null` leaves out both. */
  heading: ReactElement | null;
  /** Setting it to false cancels a swipe in progress, and the card springs back. */
  isSwipeEnabled: boolean;
  onSwipeLeft: () => void;
  /** Not called on the first card, which springs back. */
  onSwipeRight: () => void;
  onLongPress: () => void;
  children: ReactNode;
}

/**
 * A card that follows the finger. The next card's content appears at once, and a blank card plays
 * the exit over it, so the animation delays no input.
 */
export function CardStack(props: CardStackProps): ReactElement {
  const { cardKey, cardIndex, remainingCount, heading, children } = props;
  const { isSwipeEnabled, onSwipeLeft, onSwipeRight, onLongPress } = props;
  const styles = useStyles();
  const exitDistance = Math.min(useWindowDimensions().width, 480);
  const dragOffset = useSharedValue(0);
  const exitOffset = useSharedValue(0);
  const exitOpacity = useSharedValue(0);
  const previousCardRef = useRef({ cardKey, cardIndex });

  useLayoutEffect(() => {
    const previousCard = previousCardRef.current;
    previousCardRef.current = { cardKey, cardIndex };
    if (previousCard.cardKey === cardKey) return;
    const direction = cardIndex > previousCard.cardIndex ? -1 : 1;
    exitOffset.set(dragOffset.get());
    exitOffset.set(withTiming(direction * exitDistance, { duration: EXIT_DURATION_MS }));
    exitOpacity.set(1);
    exitOpacity.set(withTiming(0, { duration: EXIT_DURATION_MS }));
    dragOffset.set(0);
  }, [cardKey, cardIndex, exitDistance, dragOffset, exitOffset, exitOpacity]);

  const swipe = Gesture.Pan()
    .withTestId('card-swipe')
    .enabled(isSwipeEnabled)
    .activeOffsetX([-SPACING.md, SPACING.md])
    .onUpdate(({ translationX }) => {
      const isBlocked = cardIndex === 0 && translationX > 0;
      dragOffset.set(isBlocked ? translationX / 4 : translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = isCompleted ? translationX + velocityX * VELOCITY_PROJECTION_SECONDS : 0;
      if (distance < -SWIPE_DISTANCE && translationX < 0) {
        scheduleOnRN(onSwipeLeft);
      } else if (distance > SWIPE_DISTANCE && translationX > 0 && cardIndex > 0) {
        scheduleOnRN(onSwipeRight);
      } else {
        dragOffset.set(withSpring(0));
      }
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: dragOffset.get() },
      { rotate: `${dragOffset.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const exitStyle = useAnimatedStyle(() => ({
    opacity: exitOpacity.get(),
    transform: [
      { translateX: exitOffset.get() },
      { rotate: `${exitOffset.get() * DEGREES_PER_POINT}deg` },
    ],
  }));

  return (
    <View style={[styles.stack, heading && styles.headedStack]}>
      {heading && remainingCount > 1 && <View style={[styles.lowerCard, styles.thirdCard]} />}
      {heading && remainingCount > 0 && <View style={[styles.lowerCard, styles.secondCard]} />}
      <View style={styles.heading}>{heading}</View>
      <GestureDetector gesture={swipe}>
        <Animated.View style={[styles.card, dragStyle]}>
          <Pressable
            testID="paper-card"
            accessible={false}
            tabIndex={-1}
            delayLongPress={LONG_PRESS_DELAY_MS}
            onLongPress={() => onLongPress()}
            style={styles.content}
          >
            {children}
          </Pressable>
        </Animated.View>
      </GestureDetector>
      <Animated.View style={[styles.card, styles.exitingCard, exitStyle]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stack: { flex: 1 },
  headedStack: { marginTop: HEADING_HEIGHT },
  heading: { position: 'absolute', top: -HEADING_HEIGHT, left: 0, right: 0, alignItems: 'center' },
  lowerCard: {
    position: 'absolute',
    bottom: SPACING.lg,
    borderRadius: RADII.sheet,
    backgroundColor: colors.accent,
  },
  secondCard: { top: -9, left: SPACING.lg, right: SPACING.lg, opacity: 0.2 },
  thirdCard: { top: -18, left: SPACING.xxl, right: SPACING.xxl, opacity: 0.1 },
  card: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  exitingCard: { pointerEvents: 'none' },
  content: { flex: 1 },
}));
