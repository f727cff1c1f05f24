import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

interface ConnectionState {
  /** `initialValue` until the first check resolves. */
  isConnected: boolean | undefined;
  checkAgain: () => void;
}

/** Follows the network state. A suspended app misses events, so it checks again on return. */
export function useConnectionState(initialValue?: boolean): ConnectionState {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(initialValue);
  const [checkCount, setCheckCount] = useState(0);
  const checkAgain = (): void => setCheckCount((count) => count + 1);

  useEffect(() => {
    let isCheckStale = false;
    const unsubscribe = connectivity.subscribe((value) => {
      isCheckStale = true;
      setIsConnected(value);
    });
    void connectivity
      .isConnected()
      // If the check itself fails, the request reports the real state.
      .catch(() => true)
      .then((value) => {
        if (!isCheckStale) setIsConnected(value);
      });
    return () => {
      isCheckStale = true;
      unsubscribe();
    };
  }, [connectivity, checkCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkAgain();
    });
    return () => subscription.remove();
  }, []);

  return { isConnected, checkAgain };
}
