import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './e2e/support/findChromiumPath';

// Differs from the port of `npm run dev`, so that the tests can run beside an open preview.
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5273';
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
const VITE_OPTIONS = '--config dev/vite.config.mts --outDir ../dist/preview --logLevel error';

// The argument replaces Playwright's own list, so all entries after the first two come from it.
const DISABLED_CHROMIUM_FEATURES = [
  // Two pages of the address bar, which load for each test and cost as much as half of the app.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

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
  // A test is idle for a third of its time, mostly while the touch guard is active.
  workers: '150%',
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
        // In a page that lives for seconds, V8's top compiler tier costs more CPU time than it saves.
        '--js-flags=--no-opt --liftoff-only',
      ],
    },
    // `vite preview` would compress the bundle again for each page load.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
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
