import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import QuickCrypto from 'react-native-quick-crypto';

import { createConfiguredAiClient } from '@/ai/createConfiguredAiClient';
import { App } from '@/App';
import { createCipher, type CryptoModule } from '@/platform/createCipher';
import { createExpoServices } from '@/platform/createExpoServices';
import { createImagingServices } from '@/platform/imaging/createImagingServices';
import type { Services } from '@/services/types';

const services: Services = {
  ...createExpoServices(),
  ...createImagingServices(),
  // quick-crypto implements the node:crypto API natively, under its own type declarations.
  cipher: createCipher(QuickCrypto as unknown as CryptoModule),
  aiClient: createConfiguredAiClient({
    baseUrl: process.env.EXPO_PUBLIC_AI_BASE_URL,
    accessKey: process.env.EXPO_PUBLIC_AI_ACCESS_KEY,
  }),
};

registerRootComponent(() => createElement(App, { services }));
