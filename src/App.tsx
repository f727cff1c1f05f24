import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CurrentDateProvider } from '@/components/CurrentDateProvider';
import { SaveFailureLayout } from '@/components/SaveFailureLayout';
import { SettingsProvider } from '@/components/SettingsProvider';
import { AppLock } from '@/features/security/AppLock';
import { DatabaseProvider } from '@/features/startup/DatabaseProvider';
import { ErrorBoundary } from '@/features/startup/ErrorBoundary';
import { AppNavigator } from '@/navigation/AppNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { DoubleTapGuard } from '@/ui/DoubleTapGuard';
import { useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/ToastProvider';
import { FONT_FILES } from '@/ui/typography';

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <StatusBar style="auto" />
      {(areFontsLoaded || fontError) && (
        <ServicesContext value={services}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <DoubleTapGuard>
                <ToastProvider>
                  <DatabaseProvider>
                    <Gradebook />
                  </DatabaseProvider>
                </ToastProvider>
              </DoubleTapGuard>
            </KeyboardProvider>
          </SafeAreaProvider>
        </ServicesContext>
      )}
    </GestureHandlerRootView>
  );
}

/** The error boundary is inside the open database, so a crash keeps queued writes and Undo. */
function Gradebook(): ReactElement {
  return (
    <ErrorBoundary>
      <SettingsProvider>
        <CurrentDateProvider>
          <AppLock>
            <SaveFailureLayout>
              <AppNavigator />
            </SaveFailureLayout>
          </AppLock>
        </CurrentDateProvider>
      </SettingsProvider>
    </ErrorBoundary>
  );
}
