import type { ReactElement } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useDoubleTapGuard } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Accepts taps in quick succession, as a digit key or a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, pressed and disabled styles, and a double-tap guard. */
export function Touchable(props: TouchableProps): ReactElement {
  const { isRepeatable = false, style, disabled, onPress, ...pressableProps } = props;
  const blockSecondTap = useDoubleTapGuard();

  function handlePress(event?: GestureResponderEvent): void {
    // A press from a screen reader has no position.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!isRepeatable && pageX && pageY) blockSecondTap({ pageX, pageY });
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.4 }]}
      {...pressableProps}
    />
  );
}
