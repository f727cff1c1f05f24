import Lock from 'lucide-react-native/icons/lock';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { useSettings } from '@/components/SettingsProvider';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

import { useAppLock } from './useAppLock';

/** Covers `children` while locked. They stay mounted, so that unsaved text is kept. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const { deviceSecurity } = useServices();
  const { isAppLockEnabled } = useSettings();
  const showToast = useToast();
  const { isLocked, unlockApp } = useAppLock();

  useEffect(() => {
    if (!isAppLockEnabled) return;
    deviceSecurity.setAppSwitcherCovered(true).catch(() => {
      showToast({ message: 'Could not cover the app switcher. Restart the app.', isError: true });
    });
    return () => void deviceSecurity.setAppSwitcherCovered(false).catch(() => undefined);
  }, [deviceSecurity, isAppLockEnabled, showToast]);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // A toast is drawn above the lock screen and can contain a name.
    showToast(null);
  }, [isLocked, showToast]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return;
    // Otherwise the back button would close the covered screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={{ flex: 1, opacity: isLocked ? 0 : 1 }}
      >
        {children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <Screen footer={<Button label="Unlock" onPress={unlockApp} />}>
            <EmptyState
              icon={Lock}
              title="Gradebook is locked"
              message="Unlock it the way you unlock this device."
            />
          </Screen>
        </View>
      )}
    </>
  );
}
