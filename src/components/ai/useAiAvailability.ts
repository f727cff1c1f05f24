import { useSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';

import { useConnectionState } from './useConnectionState';

type UnavailableStatus = 'disabled' | 'notConfigured' | 'offline';

export interface AiAvailability {
  status: 'checking' | 'available' | UnavailableStatus;
  checkAgain: () => void;
}

export function isAiUnavailable(status: AiAvailability['status']): status is UnavailableStatus {
  return status !== 'checking' && status !== 'available';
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
