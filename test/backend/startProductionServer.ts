import { buildReadPageRequest } from './requestBuilders';
import { startMockServer } from './startMockServer';
import { readServerConfiguration } from '../../server/configuration';
import { createApp } from '../../server/createApp';
import { createOpenAiModel } from '../../server/createOpenAiModel';
import { startServer } from '../../server/startServer';

/** Starts the production server and a mock model server that answers with `responder`. */
export async function startProductionServer(responder, { environment = {}, timeoutMs } = {}) {
  const modelServer = await startMockServer(responder);
  const { model, accessKeys, limits } = readServerConfiguration({
    MODEL_BASE_URL: `${modelServer.baseUrl}/v1`,
    MODEL_NAME: 'vision-model',
    ACCESS_KEYS: 'first-key,second-key',
    ...environment,
  });
  const logEntries = [];
  const app = createApp({
    model: createOpenAiModel(model),
    accessKeys,
    limits: { ...limits, timeoutMs: timeoutMs ?? limits.timeoutMs },
    logRequest: (entry) => logEntries.push(entry),
  });
  const server = await startServer(app, { port: 0, host: '127.0.0.1' });
  const baseUrl = `http://127.0.0.1:${server.port}`;

  /** Posts `json`, by default a valid read-page request. Other options are passed to `fetch`. */
  async function postRequest(options = {}) {
    const { route = 'read-page', json = buildReadPageRequest(), headers, ...init } = options;
    const response = await fetch(`${baseUrl}/v1/ai/${route}`, {
      method: 'POST',
      headers: { Authorization: 'Bearer first-key', ...headers },
      body: JSON.stringify(json),
      ...init,
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }

  async function close() {
    await modelServer.close();
    await server.close();
  }

  return { baseUrl, modelServer, logEntries, postRequest, close };
}
