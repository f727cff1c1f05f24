import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';

interface AiAvailability {
  status: 'checking' | 'available' | 'disabled' | 'notConfigured' | 'offline';
  checkAgain: () => void;
}

/** Says whether a request could be sent. It checks the connection again on return to the app. */
export function useAiAvailability(): AiAvailability {
  const { aiClient, connectivity } = useServices();
  const { isAiEnabled } = useSettings();
  const [isConnected, setIsConnected] = useState<boolean>();
  const [checkCount, setCheckCount] = useState(0);
  const checkAgain = (): void => setCheckCount((count) => count + 1);

  useEffect(() => {
    // If the check itself fails, the request reports the real state.
    connectivity.isConnected().then(setIsConnected, () => setIsConnected(true));
  }, [connectivity, checkCount]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', checkAgain);
    return () => subscription.remove();
  }, []);

  if (!isAiEnabled) return { status: 'disabled', checkAgain };
  if (aiClient === null) return { status: 'notConfigured', checkAgain };
  if (isConnected === undefined) return { status: 'checking', checkAgain };
  return { status: isConnected ? 'available' : 'offline', checkAgain };
}
