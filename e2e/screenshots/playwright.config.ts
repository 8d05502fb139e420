import { defineConfig } from '@playwright/test';

import testConfig, { PREVIEW_PORT, PREVIEW_URL } from '../../playwright.config';

const VITE_OPTIONS = '--config dev/vite.config.mts --outDir ../dist/preview --logLevel error';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  outputDir: '../../test-results/screenshots',
  globalSetup: undefined,
  timeout: 600_000,
  // A built preview renders several times faster than the development server's.
  webServer: {
    command: `vite build ${VITE_OPTIONS} --emptyOutDir && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
    cwd: '../..',
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
