import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

// Differs from the port of `npm run dev`, so that the tests can run beside an open preview.
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5273';
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/compilePreview.ts',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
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
  webServer: { command: `npm run dev -- --port ${PREVIEW_PORT}`, url: PREVIEW_URL },
});
