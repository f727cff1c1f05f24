import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { ImagingServices } from '@/services/imaging';
import type { Services } from '@/services/types';

import { expoConnectivity } from './expoConnectivity';
import { expoDeviceSecurity } from './expoDeviceSecurity';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoHaptics } from './expoHaptics';
import { expoKeepAwake } from './expoKeepAwake';
import { expoPrinting } from './expoPrinting';
import { expoSharing } from './expoSharing';
import { expoSqlDriver } from './expoSqlDriver';
import { expoTemporaryFiles } from './expoTemporaryFiles';
import { NativeDatePicker } from './NativeDatePicker';

/** Creates the services that need only modules that Expo Go includes. */
export function createExpoServices(): Omit<
  Services,
  'aiClient' | 'cipher' | keyof ImagingServices
> {
  const [{ languageTag, decimalSeparator }] = getLocales();
  return {
    sqlDriver: expoSqlDriver,
    clock: { getCurrentTime: () => new Date() },
    idGenerator: { generateId: randomUUID },
    haptics: expoHaptics,
    keepAwake: expoKeepAwake,
    locale: { languageTag, decimalSeparator: decimalSeparator === ',' ? ',' : '.' },
    sharing: expoSharing,
    printing: expoPrinting,
    documentPicker: expoDocumentPicker,
    clipboard: {
      readText: () => getStringAsync(),
      async copyText(text) {
        if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false.');
      },
    },
    connectivity: expoConnectivity,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    temporaryFiles: expoTemporaryFiles,
    deviceSecurity: expoDeviceSecurity,
    DatePicker: NativeDatePicker,
  };
}
