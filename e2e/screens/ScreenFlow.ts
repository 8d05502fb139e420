import type { Locator, Page } from '@playwright/test';

import type { LaunchOptions } from '../../dev/launchOptions';
import type { Language } from '../../src/shared/i18n/languages';
import { AppDriver } from '../support/AppDriver';
import { createPreview, type Preview } from '../support/createPreview';

/** A `list` is paged, so it has no end to scroll to. */
export type StateKind = 'screen' | 'list' | 'sheet' | 'toast';

interface FlowContext extends Omit<Preview, 'open'> {
  app: AppDriver;
  t: AppDriver['t'];
  /** Reports that the app has reached a state. `kind` defaults to `screen`. */
  capture: (stateName: string, kind?: StateKind) => Promise<void>;
}

/** A sequence of states that share one device, since loading the preview is the slow part. */
export interface ScreenFlow {
  name: string;
  launchOptions?: LaunchOptions;
  run: (context: FlowContext) => Promise<void>;
}

export interface Variant {
  language: Language;
  launchOptions: LaunchOptions;
}

const START_TIME = '2027-01-08T12:42:00-05:00';
const SETTLE_DELAY_MS = 200;

/** Waits for the layout passes that follow a render, and for the fonts that it uses. */
export async function waitForLayout(page: Page): Promise<void> {
  await page.evaluate(async delayMs => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await document.fonts.ready;
    await new Promise(resolve => requestIdleCallback(resolve, { timeout: 10 * delayMs }));
  }, SETTLE_DELAY_MS);
}

function getToast(page: Page): Locator {
  return page.getByTestId('toastAnimatedContainer').locator('[role=status], [role=alert]');
}

/** Runs `flow` on a new device, and calls `inspectState` in each of its states. */
export async function runFlow(
  page: Page,
  flow: ScreenFlow,
  variant: Variant,
  inspectState: (stateName: string, kind: StateKind) => Promise<void>,
): Promise<void> {
  const preview = createPreview(page);
  const app = new AppDriver(page, variant.language);

  async function capture(stateName: string, kind: StateKind = 'screen'): Promise<void> {
    await getToast(page).waitFor({ state: kind === 'toast' ? 'visible' : 'hidden' });
    if (kind === 'sheet') {
      await page.getByRole('dialog').last().getByRole('heading').first().hover({ trial: true });
    }
    await waitForLayout(page);
    await inspectState(stateName, kind);
  }

  await page.emulateMedia({ reducedMotion: 'reduce' });
  // Notification banners belong to the simulated system, and would cover the app's header.
  page.on('load', () => void page.addStyleTag({ content: '#system-ui { display: none }' }));
  await preview.open({ now: START_TIME, ...variant.launchOptions, ...flow.launchOptions });
  await flow.run({ ...preview, app, t: app.t, capture });
}
