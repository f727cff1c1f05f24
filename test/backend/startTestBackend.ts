import { runInThisContext } from 'node:vm';

import { Hono } from 'hono';

import { createHttpAiClient } from '@/ai/createHttpAiClient';

import { createFakeModel } from '../../dev/backend/createFakeModel';
import { DEFAULT_LIMITS } from '../../server/configuration';
import { createApp } from '../../server/createApp';
import { startServer } from '../../server/startServer';

const ACCESS_KEY = 'test-key';

/** The native Jest presets replace the global `fetch` with a stub; Node's main context has it. */
const nodeFetch = runInThisContext('fetch');

/**
 * Starts the real server on loopback with the fake model. `requests` records each path and JSON
 * body as it arrived. `model` replaces methods of the fake; `limits` replaces defaults.
 */
export async function startTestBackend({ model = {}, limits = {} } = {}) {
  const requests = [];
  const backend = createApp({
    model: { ...createFakeModel(0), ...model },
    accessKeys: [ACCESS_KEY],
    limits: { ...DEFAULT_LIMITS, ...limits },
    logRequest: () => {},
  });
  const app = new Hono()
    .use(async (context, next) => {
      requests.push({ path: context.req.path, body: await context.req.raw.clone().json() });
      await next();
    })
    .route('/', backend);
  const { port, close } = await startServer(app, { port: 0, host: '127.0.0.1' });
  const baseUrl = `http://127.0.0.1:${port}`;
  const aiClient = createHttpAiClient({
    baseUrl,
    accessKey: ACCESS_KEY,
    retryDelayMs: 0,
    fetch: nodeFetch,
  });
  return { aiClient, requests, close };
}

/** Returns every string in a recorded `body`, apart from image data. */
export function collectTextFields(body) {
  if (typeof body === 'string') return [body];
  if (typeof body !== 'object' || body === null || 'mime_type' in body) return [];
  return Object.values(body).flatMap(collectTextFields);
}
