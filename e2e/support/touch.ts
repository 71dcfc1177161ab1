import { expect } from '@playwright/test';

export async function centreOf(control) {
  // Scrolling waits for the control to stop moving, as it must in a sheet that is sliding in.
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

/** Types with two thumbs: each key goes down before the one before it lifts. */
export async function rollOver(page, points) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  let down = [];
  for (const [index, point] of points.entries()) {
    const touch = { ...point, id: index % 2 };
    await send('touchStart', [...down, touch]);
    if (down.length > 0) await send('touchEnd', down);
    down = [touch];
  }
  await send('touchEnd', []);
}

/** Taps exactly `gapMs` apart by the page's clock, however slow the machine is. Needs `page.clock` installed. */
export async function tapInTurn(page, points, gapMs) {
  await page.clock.pauseAt((await page.evaluate('Date.now()')) + 1000);
  for (const { x, y } of points) {
    await page.touchscreen.tap(x, y);
    await page.clock.runFor(gapMs);
  }
  await page.clock.runFor(500);
  await page.clock.resume();
}
