import type { Page } from '@playwright/test';
import mapValues from 'lodash/mapValues';

import type { LaunchOptions } from '../../dev/launchOptions';
import { createRemoteDevice, type RemoteDevice } from './createRemoteDevice';

export interface Preview {
  /** Starts a new device. Defaults to first launch in New York at 07:00 on 2027-02-01. */
  open: (options?: LaunchOptions) => Promise<void>;
  /** Reloads the page, which is a cold start. */
  restart: () => Promise<void>;
  /** Replaces the database file, which includes a cold start. */
  loadDatabase: (file: Buffer) => Promise<void>;
  device: RemoteDevice;
}

const DEFAULT_OPTIONS: LaunchOptions = {
  scenario: 'empty',
  now: '2027-02-01T07:00:00-05:00',
  timeZone: 'America/New_York',
  locale: 'en-US',
  colorScheme: 'light',
};

const START_TIMEOUT_MS = 90_000;

export function createPreview(page: Page): Preview {
  async function waitForStart(): Promise<void> {
    await page.waitForFunction(() => 'previewDevice' in window, null, {
      timeout: START_TIMEOUT_MS,
    });
  }

  async function waitForTouchGuard(): Promise<void> {
    await page.waitForFunction(() => !window.previewDevice?.isTouchGuardActive());
  }

  return {
    async open(options) {
      const query = new URLSearchParams(mapValues({ ...DEFAULT_OPTIONS, ...options }, String));
      await page.goto(`/?${query.toString()}`);
      await waitForStart();
      // `body` is always visible, so the handler runs before each locator action and assertion.
      await page.addLocatorHandler(page.locator('body'), waitForTouchGuard, { noWaitAfter: true });
    },
    async restart() {
      await page.reload();
      await waitForStart();
    },
    async loadDatabase(file) {
      const loadPromise = page.waitForEvent('load');
      await page.evaluate(
        base64 => void window.previewDevice.loadDatabase(base64),
        file.toString('base64'),
      );
      await loadPromise;
      await waitForStart();
    },
    device: createRemoteDevice(page),
  };
}
