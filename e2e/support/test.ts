import { test as base } from '@playwright/test';
import { migrateOnce } from '@/tests/support/diary';

export { expect } from '@playwright/test';

const DOUBLE_TAP_MS = 470;
const DOUBLE_TAP_DISTANCE = 42;

const lastTaps = new WeakMap();

/** A test taps faster than a person, and the app would take two taps in one place for a double tap. */
function pausing(tap) {
  return async function (options) {
    const page = this.page();
    await this.scrollIntoViewIfNeeded({ timeout: options?.timeout });
    const box = await this.boundingBox();
    const at = options?.position ?? { x: box.width / 2, y: box.height / 2 };
    const [x, y] = [box.x + at.x, box.y + at.y];
    const last = lastTaps.get(page);
    if (last && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE)
      await new Promise((resolve) => setTimeout(resolve, last.atMs + DOUBLE_TAP_MS - Date.now()));
    await tap.call(this, options);
    lastTaps.set(page, { x, y, atMs: Date.now() });
  };
}

/** For a real double tap, use `page.touchscreen`. */
export const test = base.extend({
  pauseBetweenTaps: [
    async ({ browser }, run) => {
      const page = await browser.newPage();
      const locators = Object.getPrototypeOf(page.locator('body'));
      await page.close();
      for (const name of ['click', 'tap']) locators[name] = pausing(locators[name]);
      await migrateOnce();
      await run();
    },
    { scope: 'worker', auto: true },
  ],
});
