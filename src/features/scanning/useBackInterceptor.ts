import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Calls `onBack` instead of closing the screen, for the header's button and Android's, unless it
 * is `null`. The returned function closes the screen regardless, by default by going back.
 */
export function useBackInterceptor(
  onBack: (() => void) | null,
): (action?: NavigationAction) => void {
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  usePreventRemove(onBack !== null, ({ data }) => {
    if (isClosingRef.current) navigation.dispatch(data.action);
    else onBack?.();
  });

  return function closeScreen(action = CommonActions.goBack()) {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    navigation.dispatch(action);
  };
}
