import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { DEFAULT_LIMITS, readServerConfiguration } from './configuration';

const ENVIRONMENT = {
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_NAME: 'vision-model',
  ACCESS_KEYS: 'first-key, second-key',
};

test('applies the defaults to a minimal environment', () => {
  expect(readServerConfiguration(ENVIRONMENT)).toEqual({
    port: 8787,
    accessKeys: ['first-key', 'second-key'],
    model: { baseUrl: 'https://model.example/v1', modelName: 'vision-model', apiKey: null },
    limits: DEFAULT_LIMITS,
  });
});

test.each(Object.keys(ENVIRONMENT))('rejects a blank %s', (variableName) => {
  expect(() => readServerConfiguration({ ...ENVIRONMENT, [variableName]: ' ' })).toThrow(
    `${variableName}: is required`,
  );
});

test.each([
  ['MODEL_BASE_URL', 'model.example:8080'],
  ['ACCESS_KEYS', ','],
  ['ACCESS_KEYS', 'key with spaces'],
  ['PORT', 'eighty'],
  ['MAX_CONCURRENT_REQUESTS', '0'],
])('rejects %s=%s', (variableName, value) => {
  expect(() => readServerConfiguration({ ...ENVIRONMENT, [variableName]: value })).toThrow(
    variableName,
  );
});

test('the entry point exits with code 1 and names a missing variable', () => {
  const { status, stderr } = spawnSync(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
    cwd: path.join(__dirname, '..'),
    env: { ...ENVIRONMENT, ACCESS_KEYS: '' },
    encoding: 'utf8',
    timeout: 50_000,
  });

  expect(status).toBe(1);
  expect(stderr).toContain('ACCESS_KEYS: is required');
});
