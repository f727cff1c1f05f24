import type { ExpoConfig } from 'expo/config';
// Lets Expo load the TypeScript config plugins.
import 'tsx/cjs';

const APPLICATION_ID = 'app.teachergradebook';

const config: ExpoConfig = {
  name: 'Gradebook',
  slug: 'teacher-gradebook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // iPads and Android 16 tablets ignore this and rotate freely.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'The camera photographs pages so that they can be read and marked.',
    },
  },
  android: { package: APPLICATION_ID, allowBackup: false, permissions: ['CAMERA'] },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withTextRecognition.ts',
  ],
};

export default config;
