import { createConfiguredAiClient } from './createConfiguredAiClient';

test('creates a client for an HTTPS URL and an access key', () => {
  expect(
    createConfiguredAiClient({ baseUrl: 'https://ai.example', accessKey: 'key' }),
  ).not.toBeNull();
});

test.each([
  ['an HTTP URL', { baseUrl: 'http://ai.example', accessKey: 'key' }],
  ['a URL without a scheme', { baseUrl: 'ai.example', accessKey: 'key' }],
  ['a missing URL', { baseUrl: undefined, accessKey: 'key' }],
  ['a missing access key', { baseUrl: 'https://ai.example', accessKey: undefined }],
  ['a blank access key', { baseUrl: 'https://ai.example', accessKey: ' ' }],
])('returns null for %s', (_description, buildConfiguration) => {
  expect(createConfiguredAiClient(buildConfiguration)).toBeNull();
});
