import { chromium } from '@playwright/test';
import config from '@/playwright.config';
import { launchOptions } from '@/scripts/chromium.mjs';

/** A browser whose storage is on disk in `folder`, as a phone's is. Resolves to its page. */
export async function launchOnDisk(folder, flags = []) {
  const { launchOptions: _, ...contextOptions } = config.use;
  const context = await chromium.launchPersistentContext(folder, {
    ...launchOptions,
    ...contextOptions,
    args: [...launchOptions.args, ...flags],
  });
  return context.pages()[0];
}
