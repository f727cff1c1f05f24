import { useRef, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useDoubleTapGuard, type TapPosition } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn'> {
  /** Accepts taps in quick succession, as a digit key or a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled styles, and a double-tap guard. */
export function Touchable(props: TouchableProps): ReactElement {
  const { isRepeatable = false, style, disabled, onPress, ...pressableProps } = props;
  const blockSecondTap = useDoubleTapGuard();
  // Null if a screen reader activates the control without a touch.
  const tapPositionRef = useRef<TapPosition | null>(null);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => {
        tapPositionRef.current = { pageX, pageY };
      }}
      onPress={(event) => {
        if (!isRepeatable && tapPositionRef.current) blockSecondTap(tapPositionRef.current);
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...pressableProps}
    />
  );
}
