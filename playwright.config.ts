import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

// Differs from the port of `npm run dev`, so that the tests can run beside an open preview.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5273';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mts --outDir ../dist/preview --logLevel error';

export default defineConfig({
  projects: [
    { name: 'tests', testDir: 'e2e', timeout: 120_000 },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: 'captureScreens.ts',
      timeout: 600_000,
    },
    {
      name: 'benchmark',
      testDir: 'benchmarks/screens',
      testMatch: 'measureScreens.ts',
      timeout: 600_000,
    },
  ],
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // Differs from the simulated device's zone, so that a use of the browser's zone fails.
    timezoneId: 'Pacific/Chatham',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // A built preview loads and renders several times faster than the development server's.
  webServer: {
    command: `vite build ${VITE_OPTIONS} --emptyOutDir && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
