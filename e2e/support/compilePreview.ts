import { chromium, type FullConfig } from '@playwright/test';

const COMPILE_TIMEOUT_MS = 300_000;

/** Vite compiles on the first page load, which must not count against a test's timeout. */
export default async function compilePreview(config: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = config.projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage({ baseURL });
    await page.goto('/', { timeout: COMPILE_TIMEOUT_MS });
  } finally {
    await browser.close();
  }
}
