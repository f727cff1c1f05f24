import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useConfirmation } from './ConfirmationProvider';

const DEFAULT_QUESTION = {
  title: 'Discard your changes?',
  message: 'They have not been saved.',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before the screen is closed while `hasUnsavedChanges`. Call the returned function after a
 * save, before navigating away.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  question = DEFAULT_QUESTION,
): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isDisabledRef = useRef(false);
  const unmountSignalRef = useRef<AbortSignal>(undefined);

  // A save that was running when the question opened can close the screen before it is answered.
  useEffect(() => {
    const controller = new AbortController();
    unmountSignalRef.current = controller.signal;
    return () => controller.abort();
  }, []);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isDisabledRef.current ||
      (await requestConfirmation({
        ...question,
        confirmLabel: 'Discard',
        isDestructive: true,
        signal: unmountSignalRef.current,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
