import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from '@/services/types';

const MAXIMUM_BLUR_INTENSITY = 1;

export const expoDeviceSecurity: DeviceSecurity = {
  async authenticate() {
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage: 'Unlock your gradebook' });
    return success ? 'success' : 'failure';
  },

  // Android blanks the app switcher only with the flag that also blocks screenshots.
  setAppSwitcherCovered(isCovered) {
    if (Platform.OS === 'android') {
      return isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isCovered
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
