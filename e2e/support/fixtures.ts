import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { createPreview, type Preview } from './createPreview';

export { expect };

/** Fails a test on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend<{ app: AppDriver; preview: Preview }>({
  async page({ page, baseURL }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(`Uncaught ${error.stack}`));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(`console.error: ${message.text()}`);
      }
    });
    page.on('request', request => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) {
        errors.push(`Request to another origin: ${request.url()}`);
      }
    });

    await runTest(page);

    expect(errors).toEqual([]);
  },

  async app({ page }, runTest) {
    await runTest(new AppDriver(page, 'en'));
  },
  async preview({ page }, runTest) {
    await runTest(createPreview(page));
  },
});
