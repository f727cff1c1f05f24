import { buildReadPageRequest } from './requestBuilders';
import { startTestBackend } from './startTestBackend';

test('serves and records a request under the native presets', async () => {
  const backend = await startTestBackend();
  const request = buildReadPageRequest();

  const outcome = await backend.aiClient.readPage(request, new AbortController().signal);
  await backend.close();

  expect(outcome).toMatchObject({ ok: true, value: { suggestedScore: 14 } });
  expect(backend.requests).toEqual([{ path: '/v1/ai/read-page', body: request }]);
});
