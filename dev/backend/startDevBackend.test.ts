import { createHttpAiClient } from '@/ai/createHttpAiClient';
import { buildReadPageRequest, PAGE_READING } from '@test/backend/requestBuilders';
import { respondWithCompletion, startMockServer } from '@test/backend/startMockServer';

import { startDevBackend } from './startDevBackend';

let backend;
afterEach(() => backend.close());

function readPage() {
  const baseUrl = `http://127.0.0.1:${backend.port}`;
  const aiClient = createHttpAiClient({ baseUrl, accessKey: backend.accessKey });
  return aiClient.readPage(buildReadPageRequest(), new AbortController().signal);
}

test('returns a labelled sample without MODEL_BASE_URL', async () => {
  backend = await startDevBackend({ port: 0, environment: {} });

  expect((await readPage()).value.transcript).toMatch(/^\[Sample\]/);
});

test('calls the model server at MODEL_BASE_URL', async () => {
  const modelServer = await startMockServer(
    respondWithCompletion({ isReadable: true, ...PAGE_READING }),
  );
  const environment = { MODEL_BASE_URL: modelServer.baseUrl, MODEL_NAME: 'vision-model' };
  backend = await startDevBackend({ port: 0, environment });

  const outcome = await readPage();
  await modelServer.close();

  expect(outcome).toEqual({ ok: true, value: PAGE_READING });
});

test('allows the Authorization header in a CORS preflight', async () => {
  backend = await startDevBackend({ port: 0, environment: {} });

  const { headers } = await fetch(`http://127.0.0.1:${backend.port}/v1/ai/read-page`, {
    method: 'OPTIONS',
    headers: { 'Access-Control-Request-Headers': 'authorization' },
  });

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Allow-Headers')).toBe('authorization');
});

test('allows any origin to read a reply', async () => {
  backend = await startDevBackend({ port: 0, environment: {} });

  const response = await fetch(`http://127.0.0.1:${backend.port}/v1/ai/build-rubric`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${backend.accessKey}` },
    body: JSON.stringify({ description: 'An essay' }),
  });

  expect(await response.json()).toHaveProperty('criteria');
  expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
});
