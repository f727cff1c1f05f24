import { useSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';

import { useConnectionState } from './useConnectionState';

interface AiAvailability {
  status: 'checking' | 'available' | 'disabled' | 'notConfigured' | 'offline';
  checkAgain: () => void;
}

/** Says whether a request could be sent now. */
export function useAiAvailability(): AiAvailability {
  const { aiClient } = useServices();
  const { isAiEnabled } = useSettings();
  const { isConnected, checkAgain } = useConnectionState();

  if (!isAiEnabled) return { status: 'disabled', checkAgain };
  if (aiClient === null) return { status: 'notConfigured', checkAgain };
  if (isConnected === undefined) return { status: 'checking', checkAgain };
  return { status: isConnected ? 'available' : 'offline', checkAgain };
}
