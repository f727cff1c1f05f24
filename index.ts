import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createConfiguredAiClient } from '@/ai/createConfiguredAiClient';
import { App } from '@/App';
import { createExpoServices } from '@/platform/createExpoServices';
import { createImagingServices } from '@/platform/imaging/createImagingServices';
import type { Services } from '@/services/types';

const services: Services = {
  ...createExpoServices(),
  ...createImagingServices(),
  aiClient: createConfiguredAiClient({
    baseUrl: process.env.EXPO_PUBLIC_AI_BASE_URL,
    accessKey: process.env.EXPO_PUBLIC_AI_ACCESS_KEY,
  }),
};

registerRootComponent(() => createElement(App, { services }));
