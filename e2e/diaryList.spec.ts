import { addEntries, valuesAt } from '@/tests/support/diary';
import { importPublicDiary } from '@/tests/support/csv';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData } from '@/tests/support/publicData';
import { button, field, openApp, tab } from './support/app';
import { entryRow, goToDate, rowsInView, scrollTo, swipe, textsInView } from './support/list';
import { expect, test } from './support/test';

const A_YEAR = { fill: (diary) => fillDiary(diary, { count: 1500 }) };
const topText = async (page) => (await textsInView(page))[0];
const countNodes = (page) => page.evaluate(() => document.querySelectorAll('*').length);
const listHeight = (page) => page.getByTestId('diary-list').evaluate((list) => list.scrollHeight);

/** After a jump to a date, resolves once the newer days above it have loaded. */
const settled = (page) =>
  expect.poll(() => page.getByTestId('diary-list').evaluate((list) => list.scrollTop)).toBeGreaterThan(0);

test('goes to a date, scrolls both ways from there, and returns to today in one tap', async ({ page }) => {
  await openApp(page, A_YEAR);
  await goToDate(page, '15 Oct 2026');
  await settled(page);
  await expect.poll(() => topText(page)).toBe('Thu 15 Oct 2026');

  await scrollTo(page, 'Sun 15 Nov 2026', -1);
  await scrollTo(page, 'Thu 1 Oct 2026');
  await expect(page.getByTestId('stuck-day')).toContainText(/Oct 2026Average \d+ · \d+\sg · [\d.]+\sunits/);
  await button(page, 'Today').click();
  await expect(page.getByTestId('hero')).toBeInViewport();
  await expect(button(page, 'Today')).toBeHidden();
});

test('scrolls up from a date to the hero, and a second tap on the tab goes there too', async ({ page }) => {
  await openApp(page, A_YEAR);
  await goToDate(page, '28 Dec 2026');
  await scrollTo(page, 'Today', -1);
  await page.getByTestId('diary-list').evaluate((list) => (list.scrollTop = 0));
  await expect(page.getByTestId('hero')).toBeInViewport();

  await goToDate(page, '1 Dec 2026');
  await expect.poll(() => topText(page)).toBe('Tue 1 Dec 2026');
  await tab(page, 'Diary').click();
  await expect(page.getByTestId('hero')).toBeInViewport();
});

test('keeps its place through a delete, an undo and an edit', async ({ page }) => {
  await openApp(page, A_YEAR);
  await goToDate(page, '15 Oct 2026');
  await settled(page);
  await expect.poll(() => topText(page)).toBe('Thu 15 Oct 2026');
  const before = await rowsInView(page);
  // FlashList ignores a change of one pixel in a row's height.
  const unmoved = before.map(({ text, top }) => ({ text, top: expect.closeTo(top, -1) }));
  const row = entryRow(page, new RegExp(before[3].text.replaceAll(' ', '\\s')));

  await swipe(page, row, -200);
  await expect(row).toBeHidden();
  expect((await rowsInView(page)).slice(0, 3)).toEqual(unmoved.slice(0, 3));
  await button(page, 'Undo').click();
  await expect.poll(() => rowsInView(page)).toEqual(unmoved);

  await row.click();
  await field(page, 'Note').fill('Edited');
  await button(page, 'Save').click();
  await expect(entryRow(page, 'Edited')).toBeInViewport();
  expect((await rowsInView(page)).slice(0, 3)).toEqual(unmoved.slice(0, 3));
});

test('loads no more after 100 days of scrolling than after 40', async ({ page }) => {
  await openApp(page, A_YEAR);
  await scrollTo(page, 'Fri 27 Nov 2026');
  const nodes = await countNodes(page);
  await scrollTo(page, 'Mon 28 Sep 2026');
  expect(await countNodes(page)).toBeLessThan(nodes * 1.5);
  // All 100 days would be about 30,000 px tall.
  expect(await listHeight(page)).toBeLessThan(13_000);
});

test('a day with nothing logged says so', async ({ page }) => {
  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 40 }) });
  await goToDate(page, '2 Nov 2026');
  await expect(page.getByText('Nothing was logged on this day')).toBeInViewport();
});

test('in the sensor diary, Christmas Day shows its meal and doses, and one row of readings', async ({
  page,
}) => {
  test.skip(!hasPublicData);
  await openApp(page, {
    now: '2024-02-20T14:00:00Z',
    fill: (diary) => importPublicDiary(diary, 't1d-sensor.csv'),
  });
  await goToDate(page, '25 Dec 2023');
  await settled(page);
  await expect
    .poll(async () => (await textsInView(page)).slice(0, 8))
    .toEqual([
      'Mon 25 Dec 2023',
      '18:00 UTC, Long-acting insulin 64 units',
      '16:38 UTC, Rapid-acting insulin 14 units',
      '15:00 UTC, 269 g, Lunch: XMasDinner',
      '13:23 UTC, Rapid-acting insulin 12 units',
      '07:01 UTC, Rapid-acting insulin 4 units',
      expect.stringMatching(/^308 sensor readings, 00:0\d–23:5\d/),
      'Sun 24 Dec 2023',
    ]);

  const sensor = page.getByRole('button', { name: (await textsInView(page))[6] });
  await sensor.click();
  await expect.poll(async () => (await textsInView(page))[7]).toMatch(/^23:5\d UTC, \d+ mg\/dL/);
  await sensor.click();
  await expect.poll(async () => (await textsInView(page))[7]).toBe('Sun 24 Dec 2023');
});

test('keeps its place while Search and Charts are in front', async ({ page }) => {
  await openApp(page, A_YEAR);
  await scrollTo(page, 'Tue 1 Dec 2026');
  const day = page.getByTestId('day').filter({ hasText: 'Tue 1 Dec' });
  await day.evaluate((header) => header.scrollIntoView({ block: 'center' }));

  await button(page, 'Search').click();
  await field(page, 'Search notes').fill('porridge');
  await page.getByRole('button', { name: 'Delete the entry' }).first().click();
  await button(page, 'Back').click();
  await expect(day).toBeInViewport();
  await tab(page, 'Charts').click();
  await expect(page.getByTestId('statistics')).toBeVisible();
  await tab(page, 'Diary').click();
  await expect(day).toBeInViewport();
});

test('a reading saved from far down the list brings the hero into view', async ({ page }) => {
  await openApp(page, A_YEAR);
  await goToDate(page, '1 Dec 2026');
  await button(page, 'Add entry').click();
  for (const key of ['5', '0', 'Save']) await button(page, key).click();
  await expect(page.getByText('Follow your plan for lows')).toBeInViewport();
});

for (const [where, goAway] of [
  ['scrolled down', (page) => scrollTo(page, 'Sat 2 Jan')],
  ['on another month', (page) => goToDate(page, '1 Dec 2026')],
]) {
  test(`a dose saved alone comes into view from a list that is ${where}`, async ({ page }) => {
    await openApp(page, A_YEAR);
    await goAway(page);
    await button(page, 'Add entry').click();
    await field(page, 'Insulin').fill('3.5');
    await page.getByRole('radio', { name: /^Fiasp/ }).click();
    await button(page, 'Save').click();
    await expect(entryRow(page, /^12:\d\d, Fiasp 3.5/)).toBeInViewport({ ratio: 1 });
  });
}

test('an edit made in Search leaves the Diary where it was', async ({ page }) => {
  await openApp(page, A_YEAR);
  await button(page, 'Search').click();
  await field(page, 'Search notes').fill('porridge');
  await page
    .getByTestId('results')
    .getByRole('button', { name: /^08:10, 186/ })
    .click();
  await field(page, 'Note').fill('Porridge with honey');
  await button(page, 'Save').click();
  await expect(page.getByTestId('results')).toContainText('with honey');
  await page.clock.runFor(500);
  await button(page, 'Back').click();
  await expect(page.getByTestId('hero')).toBeInViewport();
});

test('the list follows a reading that a note takes out of an open sensor day', async ({ page }) => {
  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 1000, sensor: true }) });
  await page.getByRole('button', { name: /sensor readings, 00:04–12:24/ }).click();
  await scrollTo(page, '06:04');
  await entryRow(page, /^06:04/).click();
  await field(page, 'Note').fill('Lay on the sensor');
  await button(page, 'Save').click();
  await expect(entryRow(page, 'Lay on the sensor')).toBeInViewport({ ratio: 1 });
});

test('a day’s header and both traces open a timeline, and Back finds the list where it was', async ({
  page,
}) => {
  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 3000, sensor: true }) });
  async function opens(control, date) {
    await control.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.clock.runFor(500);
    const before = await rowsInView(page);
    await control.click();
    await expect(page).toHaveURL(`/day?day=${Date.parse(date) / 86_400_000}`);
    await page.goBack();
    await expect.poll(() => rowsInView(page)).toEqual(before);
  }
  await opens(page.getByTestId('sparkline'), '2027-01-06');
  await scrollTo(page, 'Mon 4 Jan');
  await opens(button(page, 'Timeline, 5 Jan 2027'), '2027-01-05');
  await opens(page.getByRole('button', { name: /^Mon 4 Jan/ }), '2027-01-04');
});

test('the calendar reaches a year with entries in two taps', async ({ page }) => {
  const old = valuesAt('1990-11-09T08:00:00+01:00', { glucoseMgdl: 123 });
  await openApp(page, {
    fill: (diary) => fillDiary(diary, { count: 40 }).then(() => addEntries(diary, [old])),
  });
  for (const name of ['Go to a date', 'Year: 2027', '1990', 'Fri 9 Nov 1990, has entries'])
    await button(page, name).click();
  await expect(entryRow(page, '08:00, 123')).toBeInViewport();
});

for (const [locale, weekday] of [
  ['en-GB', 'Mon'],
  ['en-US', 'Sun'],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test(`the calendar’s weeks start on ${weekday}`, async ({ page }) => {
      await openApp(page);
      await button(page, 'Go to a date').click();
      await expect(
        page
          .getByRole('dialog')
          .getByText(/^(Mon|Sun)$/)
          .first(),
      ).toHaveText(weekday);
    });
  });
}
