import { useState } from 'react';

import { useAiAvailability, type AiAvailability } from './useAiAvailability';

/**
 * Like `useAiAvailability`, for a screen that an unavailable status replaces. Once available, it
 * ignores a lost connection, which would otherwise unmount a form or the camera while in use.
 */
export function useAiEntryStatus(): AiAvailability {
  const { status, checkAgain } = useAiAvailability();
  const [wasAvailable, setWasAvailable] = useState(false);
  if (status === 'available' && !wasAvailable) setWasAvailable(true);
  return { status: status === 'offline' && wasAvailable ? 'available' : status, checkAgain };
}
