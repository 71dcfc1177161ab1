import { expect } from '@playwright/test';

export async function centreOf(control) {
  // Each scroll waits for the control to hold still, but a sheet also does that out of sight, before it rises.
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeInViewport();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Two touches at one place, or on two controls, as quick as a shaky finger. */
export async function doubleTap(page, first, second = first, gapMs = 120) {
  await page.touchscreen.tap(first.x, first.y);
  await new Promise((resolve) => setTimeout(resolve, gapMs));
  await page.touchscreen.tap(second.x, second.y);
}

export async function drag(page, from, { dx = 0, dy = 0 }) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', [from]);
  for (let step = 1; step <= 12; step++)
    await send('touchMove', [{ x: from.x + (dx * step) / 12, y: from.y + (dy * step) / 12 }]);
  await send('touchEnd', []);
}
