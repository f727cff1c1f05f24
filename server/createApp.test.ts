import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { MAX_REQUEST_BYTES } from '@/ai/contract';
import { buildImage, buildReadPageRequest, PAGE_READING } from '@test/backend/requestBuilders';
import { respondWithCompletion, respondWithStalledBody } from '@test/backend/startMockServer';
import { startProductionServer } from '@test/backend/startProductionServer';

const respondWithReading = respondWithCompletion({ isReadable: true, ...PAGE_READING });

let server;
afterEach(() => server.close());

describe('with the default configuration', () => {
  beforeEach(async () => {
    server = await startProductionServer(respondWithReading);
  });

  test('answers /health without a key', async () => {
    const response = await fetch(`${server.baseUrl}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  test('forbids caching of a reply', async () => {
    expect((await server.postRequest({})).headers.get('Cache-Control')).toBe('no-store');
  });

  test('accepts any of the access keys', async () => {
    const headers = { Authorization: 'Bearer second-key' };

    expect((await server.postRequest({ headers })).status).toBe(200);
  });

  test.each(['', 'Bearer wrong-key', 'Bearer wrong key!', 'first-key'])(
    'gives 401 for the Authorization header "%s"',
    async (authorization) => {
      const { status } = await server.postRequest({ headers: { Authorization: authorization } });

      expect(status).toBe(401);
      expect(server.modelServer.requests).toEqual([]);
    },
  );

  test('keeps the connection open while a rejected upload is in progress', async () => {
    const upload = request(`${server.baseUrl}/v1/ai/read-page`, { method: 'POST' });
    upload.write('{');
    const [response] = await once(upload, 'response');

    await waitForDelay(800);

    expect(response.statusCode).toBe(401);
    expect(upload.socket.destroyed).toBe(false);
    upload.destroy();
  });

  test('gives 400 for a body that is not JSON', async () => {
    expect((await server.postRequest({ body: '{"prompt":' })).status).toBe(400);
  });

  test.each([
    ['maxPoints', { maxPoints: 0 }],
    ['image', { image: undefined }],
    ['image.mime_type', { image: { ...buildImage(), mime_type: 'image/png' } }],
    ['image.data', { image: { ...buildImage(), data: '/9j/ not base64' } }],
    ['additionalImages', { additionalImages: Array(4).fill(buildImage()) }],
  ])('gives 400 and names an invalid %s', async (fieldName, overrides) => {
    const { status, body } = await server.postRequest({ json: buildReadPageRequest(overrides) });

    expect(status).toBe(400);
    expect(body.error).toBe(`invalid request: ${fieldName}`);
  });

  test('accepts a body just under the size limit', async () => {
    const json = buildReadPageRequest({ image: buildImage(MAX_REQUEST_BYTES - 1024) });

    expect((await server.postRequest({ json })).status).toBe(200);
  });

  test('gives 413 and names the limit for an oversized body', async () => {
    const json = buildReadPageRequest({ image: buildImage(MAX_REQUEST_BYTES) });

    const { status, body } = await server.postRequest({ json });

    expect(status).toBe(413);
    expect(body.error).toBe('body exceeds 8388608 bytes');
  });

  test.each([
    [200, 64],
    [413, MAX_REQUEST_BYTES],
  ])('gives %d for a chunked body with an image of %d bytes', async (expectedStatus, length) => {
    const json = buildReadPageRequest({ image: buildImage(length) });
    const body = new Blob([JSON.stringify(json)]).stream();

    expect((await server.postRequest({ body, duplex: 'half' })).status).toBe(expectedStatus);
  });

  test('logs only the route, status and duration', async () => {
    await server.postRequest();

    expect(server.logEntries).toEqual([
      { route: '/v1/ai/read-page', status: 200, durationMs: expect.any(Number) },
    ]);
  });

  test('serves 8 teachers at one address who each scan 40 pages, 4 at a time', async () => {
    async function postPagesInSequence() {
      const statuses = [];
      while (statuses.length < 10) statuses.push((await server.postRequest()).status);
      return statuses;
    }

    const statuses = await Promise.all(Array.from({ length: 8 * 4 }, postPagesInSequence));

    expect(statuses.flat()).toEqual(Array(320).fill(200));
  });
});

describe('limits', () => {
  test.each([
    ['REQUESTS_PER_MINUTE_PER_ADDRESS', 'requests per minute per address'],
    ['REQUESTS_PER_DAY_PER_ADDRESS', 'requests per day per address'],
    ['REQUESTS_PER_DAY_PER_KEY', 'requests per day per access key'],
  ])('gives 429 and names the limit past %s', async (variableName, unitName) => {
    const environment = { [variableName]: '1' };
    server = await startProductionServer(respondWithReading, { environment });
    await server.postRequest();

    const { status, headers, body } = await server.postRequest();

    expect(status).toBe(429);
    expect(body.error).toBe(`limit of 1 ${unitName} exceeded`);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('counts each access key separately', async () => {
    const environment = { REQUESTS_PER_DAY_PER_KEY: '1' };
    server = await startProductionServer(respondWithReading, { environment });
    await server.postRequest();

    const response = await server.postRequest({ headers: { Authorization: 'Bearer second-key' } });

    expect(response.status).toBe(200);
  });

  test('gives 429 past MAX_CONCURRENT_REQUESTS', async () => {
    const environment = { MAX_CONCURRENT_REQUESTS: '1' };
    server = await startProductionServer(respondWithStalledBody, { environment });
    void server.postRequest().catch(() => {});
    await server.modelServer.waitForRequest();

    expect((await server.postRequest()).status).toBe(429);
  });

  test('admits another request after one has timed out', async () => {
    const environment = { MAX_CONCURRENT_REQUESTS: '1' };
    server = await startProductionServer(respondWithStalledBody, { environment, timeoutMs: 200 });
    await server.postRequest();

    expect((await server.postRequest()).status).toBe(504);
  });

  test.each([
    ['ignores X-Forwarded-For without a trusted proxy', '0', 'first', 'second', 429],
    ['counts the address that a trusted proxy reports', '1', 'first', 'second', 200],
    ['ignores addresses that the client prepends', '1', 'first, same', 'second, same', 429],
  ])('%s', async (_title, proxyCount, firstHeader, secondHeader, expectedStatus) => {
    const environment = { REQUESTS_PER_MINUTE_PER_ADDRESS: '1', TRUSTED_PROXY_COUNT: proxyCount };
    server = await startProductionServer(respondWithReading, { environment });
    await server.postRequest({ headers: { 'X-Forwarded-For': firstHeader } });

    const response = await server.postRequest({ headers: { 'X-Forwarded-For': secondHeader } });

    expect(response.status).toBe(expectedStatus);
  });
});
