import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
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
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RegisterSheetContext } from './SheetHost';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, RADII, SIZES, SPACING } from './theme';

const MAXIMUM_WIDTH = 520;
const ANIMATION_DURATION_MS = 180;

interface SheetProps {
  title: string;
  subtitle?: string;
  titleTrailing?: ReactNode;
  /** Called for the backdrop, a downward swipe and the Android back button. Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. Text input belongs on a screen instead. */
export function Sheet(props: SheetProps): ReactElement {
  const { title, subtitle, titleTrailing, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const registerSheet = use(RegisterSheetContext);
  const marginHorizontal = Math.max((useWindowDimensions().width - MAXIMUM_WIDTH) / 2, 0);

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

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS / 2)}
          exiting={FadeOut.duration(ANIMATION_DURATION_MS / 2)}
          aria-modal
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.backdrop} />
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            onClose={onClose}
            topInset={insets.top + SIZES.touchTarget}
            animationConfigs={{ duration: ANIMATION_DURATION_MS }}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            style={{ marginHorizontal }}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
                <Row gap="md" style={styles.titleRow}>
                  <Column isFlexible gap="xs">
                    <Text role="heading" variant="title" numberOfLines={3}>
                      {title}
                    </Text>
                    {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
                  </Column>
                  {titleTrailing}
                </Row>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </Animated.View>
      </NavigationContext>
    </Portal>
  );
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
