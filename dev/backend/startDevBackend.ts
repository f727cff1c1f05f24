import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { cors } from 'hono/cors';

import { createFakeModel } from './createFakeModel';
import { DEFAULT_LIMITS, readModelConfiguration } from '../../server/configuration';
import { createApp } from '../../server/createApp';
import { createOpenAiModel } from '../../server/createOpenAiModel';
import { startServer, type RunningServer } from '../../server/startServer';

/** Long enough to see the progress states. */
const FAKE_MODEL_DELAY_MS = 800;

interface DevBackendOptions {
  port: number;
  environment?: Record<string, string | undefined>;
}

/**
 * Starts the backend with the fake model, or with the real one when `MODEL_BASE_URL` is set. It
 * listens on every interface, for a phone on the same network, so each run has a new access key.
 */
export async function startDevBackend({
  port,
  environment = process.env,
}: DevBackendOptions): Promise<RunningServer & { accessKey: string }> {
  const accessKey = randomUUID();
  const model = environment.MODEL_BASE_URL
    ? createOpenAiModel(readModelConfiguration(environment))
    : createFakeModel(FAKE_MODEL_DELAY_MS);
  const backend = createApp({
    model,
    accessKeys: [accessKey],
    limits: DEFAULT_LIMITS,
    logRequest: (entry) => {
      if (entry.status >= 500) console.warn(`AI backend: ${JSON.stringify(entry)}`);
    },
  });
  // The browser preview is served from another port. A phone needs no CORS.
  const app = new Hono().use(cors()).route('/', backend);
  return { ...(await startServer(app, { port })), accessKey };
}
