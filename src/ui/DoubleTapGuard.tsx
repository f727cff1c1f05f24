import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 250;
const OVERLAY_SIZE = 48;

interface TapPosition {
  pageX: number;
  pageY: number;
}

const DoubleTapContext = createContext<(position: TapPosition) => void>(() => {
  throw new Error('useDoubleTapGuard requires a DoubleTapGuard ancestor.');
});

/** Returns a function that blocks touches around `position` for `DOUBLE_TAP_INTERVAL_MS`. */
export function useDoubleTapGuard(): (position: TapPosition) => void {
  return use(DoubleTapContext);
}

/**
 * Intercepts the second tap of a double tap, which would reach whatever the first one revealed: the
 * next student's card, the next row, or the control beneath a sheet. Touches elsewhere pass.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [position, setPosition] = useState<TapPosition | null>(null);

  useEffect(() => {
    if (position === null) return;
    const timeoutId = setTimeout(() => setPosition(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  return (
    <DoubleTapContext value={setPosition}>
      {children}
      {position && (
        <View
          collapsable={false}
          style={[styles.overlay, { left: position.pageX, top: position.pageY }]}
        />
      )}
    </DoubleTapContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    margin: -OVERLAY_SIZE / 2,
  },
});
