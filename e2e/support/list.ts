import { expect } from '@playwright/test';
import { button } from './app';

/** The visible list. A day opened from another screen has a list of its own. */
const diaryList = (page) => page.getByTestId('diary-list').last();

export const entryRow = (page, name) => page.getByTestId('entry').and(page.getByRole('button', { name }));

/** Drags a finger across a row: to the left for a negative distance. */
export async function swipe(page, row, distance) {
  await row.waitFor();
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touchAt = (type, share) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: x + width / 2 + distance * (share - 0.5), y: y + height / 2 }],
    });
  await touchAt('touchStart', 0);
  for (let step = 1; step <= 10; step++) await touchAt('touchMove', step / 10);
  await touchAt('touchEnd', 1);
  await session.detach();
}

/** Picks a date such as "25 Dec 2023" from the calendar, which must open on a month no earlier. */
export async function goToDate(page, date) {
  await button(page, 'Go to a date').click();
  const calendar = page.getByRole('dialog');
  const day = calendar.getByRole('button', { name: new RegExp(` ${date}`) });
  await expect(button(calendar, 'Previous month')).toBeVisible();
  while (!(await day.isVisible())) await button(calendar, 'Previous month').click();
  await day.click();
}

/** The headers and rows in view, top to bottom. A recycling list keeps them in the page in any order. */
export function rowsInView(page) {
  return diaryList(page).evaluate((list) => {
    const frame = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=day], [data-testid=entry], [data-testid=sensor-day]')]
      .map((row) => ({
        text: (row.dataset.testid === 'day' ? row.firstChild.textContent : row.ariaLabel).replaceAll(
          '\u00a0',
          ' ',
        ),
        top: Math.round(row.getBoundingClientRect().top - frame.top),
      }))
      .filter(({ top }) => top > -2 && top < frame.height)
      .sort((a, b) => a.top - b.top);
  });
}

export const textsInView = async (page) => (await rowsInView(page)).map(({ text }) => text);

/** Scrolls on until a header or row with this text is in view. The steps overlap, since rows near the edge are drawn late. */
export async function scrollTo(page, text, direction = 1) {
  const list = diaryList(page);
  await expect(async () => {
    await list.evaluate((element, pixels) => (element.scrollTop += pixels), direction * 400);
    await page.evaluate(() => new Promise((painted) => requestAnimationFrame(() => setTimeout(painted))));
    expect((await textsInView(page)).join('\n')).toContain(text);
  }).toPass({ intervals: [20], timeout: 100_000 });
}
