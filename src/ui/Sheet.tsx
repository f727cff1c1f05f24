import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import Animated, { FadeIn, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RegisterSheetContext } from './SheetHost';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { joinNumbersToWords } from './textMetrics';
import { createStylesHook, RADII, SIZES, SPACING } from './theme';
import { WholeWordText } from './WholeWordText';

const MAXIMUM_WIDTH = 520;
const ANIMATION_DURATION_MS = 180;
/** The sheet's animated index runs from -1 (closed) to 0 (open). */
const OPEN_INDEX_THRESHOLD = -0.05;

interface SheetProps {
  title: string;
  subtitle?: string;
  titleTrailing?: ReactNode;
  /** The horizontal position in a window that is wider than the sheet. */
  alignment?: 'left' | 'center' | 'right';
  /** Called for the backdrop, a downward swipe and the Android back button. Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet, open for as long as it is mounted. It has no exit animation, which would intercept
 * the next tap. Text input belongs on a screen instead.
 */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, titleTrailing, alignment = 'center', onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  const sheetId = useId();
  const animatedIndex = useSharedValue(0);
  const spareWidth = Math.max(useWindowDimensions().width - MAXIMUM_WIDTH, 0);
  const marginLeft = { left: 0, center: spareWidth / 2, right: spareWidth }[alignment];

  useEffect(() => {
    Keyboard.dismiss();
    return registerSheet();
  }, [registerSheet]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  /** Ignores the second tap of a double tap on the control that opened the sheet. */
  function handleBackdropPress(): void {
    if (animatedIndex.get() > OPEN_INDEX_THRESHOLD) onClose();
  }

  return (
    <Portal>
      {/* The portal host sets no keys, so a sheet would inherit the size of the one it replaces. */}
      <NavigationContext key={sheetId} value={navigation}>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS / 2)}
          aria-modal
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={handleBackdropPress}
            style={styles.backdrop}
          />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            enablePanDownToClose
            onClose={onClose}
            topInset={insets.top + SIZES.touchTarget}
            animationConfigs={{ duration: ANIMATION_DURATION_MS }}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginLeft, marginRight: spareWidth - marginLeft }}
          >
            <BottomSheetScrollView>
              <SheetContent>
                <Row gap="md" style={styles.titleRow}>
                  <Column isFlexible gap="xs">
                    <WholeWordText role="heading" variant="title" numberOfLines={3}>
                      {title}
                    </WholeWordText>
                    {subtitle ? (
                      <Text color="textSecondary">{joinNumbersToWords(subtitle)}</Text>
                    ) : null}
                  </Column>
                  {titleTrailing}
                </Row>
                {children}
              </SheetContent>
            </BottomSheetScrollView>
          </BottomSheet>
        </Animated.View>
      </NavigationContext>
    </Portal>
  );
}

/** Reads the insets inside the portal, because a screen above the tab bar has a bottom inset of 0. */
function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return <View style={[useStyles().content, { paddingBottom }]}>{children}</View>;
}

// The library's own background and handle are unlabelled stops for a screen reader.

function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: SPACING.sm,
    marginBottom: SPACING.lg,
    borderRadius: RADII.pill,
    opacity: 0.35,
    backgroundColor: colors.textSecondary,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  titleRow: { paddingHorizontal: SPACING.xs },
}));
