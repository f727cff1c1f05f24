import { defineConfig, type Project } from '@playwright/test';

import { findChromiumPath } from './scripts/findChromiumPath';

const port = Number(process.env.PORT ?? 8181);

function createScreenshotProject(
  name: string,
  width: number,
  height: number,
  colorScheme: 'light' | 'dark' = 'light',
): Project {
  const use = { viewport: { width, height }, colorScheme };
  return { name: `screenshots-${name}`, testDir: 'e2e/screens', use };
}

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows', use: { viewport: { width: 390, height: 844 } } },
    createScreenshotProject('phone', 390, 844),
    createScreenshotProject('phone-dark', 390, 844, 'dark'),
    createScreenshotProject('phone-small', 320, 568),
    createScreenshotProject('tablet-portrait', 820, 1180),
    createScreenshotProject('tablet-landscape', 1180, 820),
  ],
  webServer: {
    command: 'npm run dev',
    env: { PORT: String(port) },
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
