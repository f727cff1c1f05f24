import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createHttpAiClient } from '@/ai/createHttpAiClient';
import { App } from '@/App';
import { createExpoServices } from '@/platform/createExpoServices';
import type { Services } from '@/services/types';

import { addSimulatedFailures } from './browser/addSimulatedFailures';
import { BROWSER_SERVICES } from './browser/browserServices';
import { createDevelopmentImagingServices } from './imaging/createDevelopmentImagingServices';
import { javaScriptCipher } from './javaScriptCipher';

const isBrowser = Platform.OS === 'web';
const backendHost = isBrowser ? location.hostname : process.env.EXPO_PUBLIC_DEV_HOST;

const baseServices: Services = {
  ...createExpoServices(),
  ...createDevelopmentImagingServices(),
  ...(isBrowser && BROWSER_SERVICES),
  cipher: javaScriptCipher,
  aiClient: createHttpAiClient({
    baseUrl: `http://${backendHost}:${process.env.EXPO_PUBLIC_DEV_BACKEND_PORT}`,
    accessKey: process.env.EXPO_PUBLIC_DEV_ACCESS_KEY ?? '',
  }),
};

const services = isBrowser ? addSimulatedFailures(baseServices) : baseServices;

registerRootComponent(() => <App services={services} />);
