import type { ExpoConfig } from 'expo/config';
// Lets Expo load the TypeScript config plugins.
import 'tsx/cjs';

const APPLICATION_ID = 'app.teachergradebook';

/** Declared by Expo's template or by a library, and used by no feature. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** The reasons that React Native's and Expo's own manifests give for these APIs. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

const config: ExpoConfig = {
  name: 'Gradebook',
  slug: 'teacher-gradebook',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // For phones. iPads, and Android tablets from version 16, ignore this and rotate.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'The camera photographs pages so that they can be read and marked.',
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#3446D9',
    },
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true }, android: { usesCleartextTraffic: false } },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your gradebook.' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F4F5F8',
        dark: { backgroundColor: '#0D0F17' },
      },
    ],
    'react-native-quick-crypto',
    './plugins/withoutSystemBackup.ts',
    './plugins/withoutUrlCache.ts',
    './plugins/withTextRecognition.ts',
  ],
};

export default config;
