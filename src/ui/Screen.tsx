import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useReanimatedKeyboardAnimation,
} from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, SIZES, SPACING } from './theme';
import { useToastClearance } from './ToastProvider';
import { useIsScreenActive } from './useIsScreenActive';

/** The content padding of a list that fills a `Screen`. */
export const LIST_PADDING = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl };

/** The same, with room to scroll the last row clear of a `FloatingAction`. */
export const LIST_PADDING_WITH_ACTION = {
  ...LIST_PADDING,
  paddingBottom: SIZES.button + SPACING.xxl,
};

/** Below the caret of a focused field: the rest of its box, and its hint or error. */
const FIELD_CLEARANCE = SPACING.xxl + SPACING.sm;

interface ScreenProps {
  header?: ReactNode;
  /** The primary action. It stays within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls `children`; `fill` is for a list or a custom layout. */
  layout?: 'scroll' | 'fill';
  /** Lifts the limit that keeps lines readable on a tablet. */
  isFullWidth?: boolean;
  children?: ReactNode;
}

/** The root of every screen: background, safe area, scrolling and keyboard avoidance. */
export function Screen(props: ScreenProps): ReactElement {
  const { header, footer, layout = 'scroll', isFullWidth = false, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const footerView = footer ? (
    <Footer>{footer}</Footer>
  ) : (
    <View style={{ height: insets.bottom }} />
  );

  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>
        {header}
        {layout === 'scroll' ? (
          <ScrollLayout footer={footerView}>{children}</ScrollLayout>
        ) : (
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.column}>
            <View style={styles.column}>{children}</View>
            {footerView}
          </KeyboardAvoidingView>
        )}
      </View>
    </View>
  );
}

/** Lifts `footer` onto the keyboard, and scrolls a focused field clear of both. */
function ScrollLayout(props: { footer: ReactNode; children: ReactNode }): ReactElement {
  const containerRef = useRef<View>(null);
  const [bottomEdge, setBottomEdge] = useState<number>();
  const [footerHeight, setFooterHeight] = useState(0);
  const windowHeight = useSafeAreaFrame().height;
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  // The keyboard may cover a tab bar, and the footer's padding for the home bar.
  const tabBarHeight = Math.max(windowHeight - (bottomEdge ?? windowHeight), 0);
  const homeBarPadding = Math.max(useSafeAreaInsets().bottom - SPACING.md, 0);
  // `KeyboardStickyView` would push the footer down for a hardware keyboard's low toolbar.
  const stickyStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.min(keyboardOffset.get() + tabBarHeight + homeBarPadding, 0) }],
  }));

  function measureBottomEdge(): void {
    containerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setBottomEdge(pageY + height),
    );
  }

  return (
    <View ref={containerRef} onLayout={measureBottomEdge} style={useStyles().column}>
      <ScrollContent footerHeight={footerHeight - homeBarPadding}>{props.children}</ScrollContent>
      <Animated.View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={stickyStyle}
      >
        {props.footer}
      </Animated.View>
    </View>
  );
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const [height, setHeight] = useState(0);
  useToastClearance(useIsScreenActive() ? height - paddingBottom : 0);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[useStyles().footer, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

interface ScrollContentProps {
  hasFloatingAction?: boolean;
  /** The height that a footer covers above the open keyboard. */
  footerHeight?: number;
  children: ReactNode;
}

/** The padded, scrolling body of a screen. */
export function ScrollContent(props: ScrollContentProps): ReactElement {
  const { hasFloatingAction, footerHeight = 0, children } = props;
  const padding = hasFloatingAction ? LIST_PADDING_WITH_ACTION : LIST_PADDING;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().scrollContent, padding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Positions a floating button at the bottom right of a `fill` screen. */
export function FloatingAction({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().floatingAction}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%' },
  limitedColumn: { maxWidth: SIZES.content },
  scrollContent: { flexGrow: 1, gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
  floatingAction: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg },
}));
