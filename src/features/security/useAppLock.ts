import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';

/** While the setting is on, locks at launch and whenever the app goes to the background. */
export function useAppLock(): { isLocked: boolean; unlockApp: () => Promise<void> } {
  const { deviceSecurity } = useServices();
  const { isAppLockEnabled } = useSettings();
  const [isLocked, setIsLocked] = useState(isAppLockEnabled);
  const isLockedAtLaunchRef = useRef(isAppLockEnabled);
  const isAuthenticatingRef = useRef(false);

  const unlockApp = useCallback(async () => {
    if (isAuthenticatingRef.current) return;
    isAuthenticatingRef.current = true;
    const result = await deviceSecurity.authenticate().catch(() => 'failure');
    isAuthenticatingRef.current = false;
    // Without a passcode there is nothing to check, as after a restore on a new device.
    if (result !== 'failure') setIsLocked(false);
  }, [deviceSecurity]);

  useEffect(() => {
    if (isLockedAtLaunchRef.current) void unlockApp();
  }, [unlockApp]);

  useEffect(() => {
    if (!isAppLockEnabled) return;
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (appState) => {
      // Android's passcode screen itself sends the app to the background.
      if (appState === 'background' && !isAuthenticatingRef.current) {
        wasInBackground = true;
        setIsLocked(true);
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        void unlockApp();
      }
    });
    return () => subscription.remove();
  }, [isAppLockEnabled, unlockApp]);

  return { isLocked, unlockApp };
}
