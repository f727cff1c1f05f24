import { z } from 'zod';

import type { AiClient } from './AiClient';
import { createHttpAiClient } from './createHttpAiClient';

const buildConfigurationSchema = z.object({
  baseUrl: z.url({ protocol: /^https$/ }),
  accessKey: z.string().trim().min(1),
});

/** Returns `null` unless `baseUrl` is an HTTPS URL and `accessKey` is present. */
export function createConfiguredAiClient(buildConfiguration: {
  baseUrl: string | undefined;
  accessKey: string | undefined;
}): AiClient | null {
  const options = buildConfigurationSchema.safeParse(buildConfiguration);
  return options.success ? createHttpAiClient(options.data) : null;
}
