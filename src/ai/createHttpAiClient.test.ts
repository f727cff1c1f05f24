import { buildImage, buildReadPageRequest, PAGE_READING } from '@test/backend/requestBuilders';
import {
  respondWithJson,
  respondWithStalledBody,
  respondWithText,
  startMockServer,
} from '@test/backend/startMockServer';

import { MAX_REQUEST_BYTES } from './contract';
import { createHttpAiClient } from './createHttpAiClient';

function readPage(
  options,
  signal = new AbortController().signal,
  request = buildReadPageRequest(),
) {
  return createHttpAiClient({ accessKey: 'key', ...options }).readPage(request, signal);
}

describe('over HTTP', () => {
  let server;
  afterEach(() => server.close());

  test('posts the request with the access key', async () => {
    server = await startMockServer(respondWithJson(PAGE_READING));

    await readPage({ baseUrl: `${server.baseUrl}/gradebook/` });

    expect(server.requests[0]).toMatchObject({
      path: '/gradebook/v1/ai/read-page',
      headers: { authorization: 'Bearer key' },
      body: buildReadPageRequest(),
    });
  });

  test.each([429, 500, 502])('returns the reply of a retry after status %d', async (status) => {
    server = await startMockServer(respondWithJson({}, status), respondWithJson(PAGE_READING));

    const outcome = await readPage({ baseUrl: server.baseUrl, retryDelayMs: 0 });

    expect(outcome).toEqual({ ok: true, value: PAGE_READING });
  });

  test.each([
    [400, 'serverError', 1],
    [401, 'unauthorized', 1],
    [413, 'tooLarge', 1],
    [429, 'rateLimited', 2],
    [502, 'serverError', 2],
    [504, 'timeout', 2],
  ])('reports status %d as %s after %d request(s)', async (status, failure, requestCount) => {
    server = await startMockServer(respondWithJson({}, status));

    const outcome = await readPage({ baseUrl: server.baseUrl, retryDelayMs: 0 });

    expect(outcome).toEqual({ ok: false, failure });
    expect(server.requests).toHaveLength(requestCount);
  });

  test.each([
    ['a refusal', 'refused', respondWithJson({ ...PAGE_READING, refused: true })],
    ['invalid JSON', 'refused', respondWithText('{"transcript":')],
    ['a reply with missing fields', 'refused', respondWithJson({ transcript: '' })],
    ['a closed connection', 'offline', (response) => response.destroy()],
  ])('reports %s as %s', async (_description, failure, responder) => {
    server = await startMockServer(responder);

    expect(await readPage({ baseUrl: server.baseUrl })).toEqual({ ok: false, failure });
  });

  test('reports a stalled body as timeout', async () => {
    server = await startMockServer(respondWithStalledBody);

    const outcome = await readPage({ baseUrl: server.baseUrl, timeoutMs: 300 });

    expect(outcome).toEqual({ ok: false, failure: 'timeout' });
  });

  test('closes the connection on cancellation', async () => {
    server = await startMockServer(respondWithStalledBody);
    const controller = new AbortController();
    const pendingOutcome = readPage({ baseUrl: server.baseUrl }, controller.signal);
    await server.waitForRequest();

    controller.abort();
    await server.requests[0].closed;

    expect(await pendingOutcome).toEqual({ ok: false, failure: 'cancelled' });
  });

  test('does not send an oversized request', async () => {
    server = await startMockServer(respondWithJson(PAGE_READING));
    const request = buildReadPageRequest({ image: buildImage(MAX_REQUEST_BYTES) });

    const outcome = await readPage({ baseUrl: server.baseUrl }, undefined, request);

    expect(outcome).toEqual({ ok: false, failure: 'tooLarge' });
    expect(server.requests).toEqual([]);
  });
});

describe('timing', () => {
  const baseUrl = 'https://ai.example';

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Creates a `fetch` that ignores its signal and responds after `delayMs`. */
  function createDelayedFetch(delayMs, status = 200) {
    const response = { status, text: async () => JSON.stringify(PAGE_READING) };
    return jest.fn(() => new Promise((resolve) => setTimeout(resolve, delayMs, response)));
  }

  test.each([
    [29_999, { ok: true, value: PAGE_READING }],
    [30_001, { ok: false, failure: 'timeout' }],
  ])('applies the 30 s timeout to a reply after %d ms', async (delayMs, expectedOutcome) => {
    const pendingOutcome = readPage({ baseUrl, fetch: createDelayedFetch(delayMs) });

    await jest.runAllTimersAsync();

    expect(await pendingOutcome).toEqual(expectedOutcome);
  });

  test.each([
    [1_999, 1],
    [2_000, 2],
  ])('at %d ms after a 429, has sent %d request(s)', async (elapsedMs, requestCount) => {
    const fetch = createDelayedFetch(0, 429);
    void readPage({ baseUrl, fetch });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(fetch).toHaveBeenCalledTimes(requestCount);
  });

  test.each([
    ['before the first response', 50],
    ['during the retry delay', 1_000],
  ])('does not retry after a cancellation %s', async (_description, elapsedMs) => {
    const fetch = createDelayedFetch(100, 500);
    const controller = new AbortController();
    void readPage({ baseUrl, fetch }, controller.signal);
    await jest.advanceTimersByTimeAsync(elapsedMs);

    controller.abort();
    await jest.runAllTimersAsync();

    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
