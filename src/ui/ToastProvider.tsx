import X from 'lucide-react-native/icons/x';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook, RADII, SHADOWS, SIZES, SPACING } from './theme';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 6000;
/** Clears a floating button, or a footer with one button. */
const MINIMUM_CLEARANCE = SIZES.button + SPACING.lg;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** An error stays until it is dismissed or replaced. */
  isError?: boolean;
}

const ToastContext = createContext<Dispatch<SetStateAction<Toast | null>>>(() => {
  throw new Error('useToast requires a ToastProvider ancestor.');
});

const ToastClearanceContext = createContext<Dispatch<SetStateAction<number>>>(() => {
  throw new Error('useToastClearance requires a ToastProvider ancestor.');
});

/** Keeps toasts above a footer of `height` while the calling component is mounted. */
export function useToastClearance(height: number): void {
  const setClearance = use(ToastClearanceContext);
  useEffect(() => {
    if (height <= MINIMUM_CLEARANCE) return;
    setClearance(height);
    return () =>
      setClearance((clearance) => (clearance === height ? MINIMUM_CLEARANCE : clearance));
  }, [height, setClearance]);
}

/** Returns a function that replaces the current toast; `null` dismisses it. */
export function useToast(): (toast: Toast | null) => void {
  return use(ToastContext);
}

/**
 * Like `useToast`, for a toast whose action needs the calling component. Unmounting dismisses that
 * toast, and one that is shown afterwards has no action.
 */
export function useScopedToast(): (toast: Toast | null) => void {
  const setToast = use(ToastContext);
  const ownToastRef = useRef<Toast | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      const ownToast = ownToastRef.current;
      setToast((currentToast) => (currentToast === ownToast ? null : currentToast));
    };
  }, [setToast]);

  return function showToast(toast) {
    ownToastRef.current = toast;
    setToast(toast && !isMountedRef.current ? { ...toast, action: undefined } : toast);
  };
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearance, setClearance] = useState(MINIMUM_CLEARANCE);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.isError) return;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <View collapsable={false} style={{ flex: 1 }}>
        <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      </View>
      {toast && <ToastView toast={toast} clearance={clearance} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

interface ToastViewProps {
  toast: Toast;
  /** The height to leave free above the tab bar. */
  clearance: number;
  onDismiss: () => void;
}

function ToastView({ toast, clearance, onDismiss }: ToastViewProps): ReactElement {
  const { message, action, isError } = toast;
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + SIZES.row + clearance + SPACING.md;
  return (
    <KeyboardStickyView style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeInDown} style={[styles.toast, isError && styles.errorToast]}>
        <Text role={isError ? 'alert' : undefined} color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.button}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          >
            <Text variant="headline" color="background">
              {action.label}
            </Text>
          </Touchable>
        )}
        <Touchable aria-label="Dismiss message" style={styles.button} onPress={onDismiss}>
          <Icon icon={X} color="background" size={18} />
        </Touchable>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 480,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.textPrimary,
    boxShadow: SHADOWS.card,
  },
  errorToast: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: SPACING.md, fontSize: 14, lineHeight: 20 },
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
