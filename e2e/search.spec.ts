import { dayOf } from '@/lib/domain/time';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData } from '@/tests/support/publicData';
import { button, field, openApp } from './support/app';
import { entryRow, scrollTo, textsInView } from './support/list';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';

const at = (time, values) => valuesAt(`2026-12-${time}:00+01:00`, values);
const ENTRIES = [
  at('01T08:00', { glucoseMgdl: 60, note: 'Café run' }),
  at('20T18:00', { glucoseMgdl: 300 }),
  at('20T18:45', { glucoseMgdl: 110 }),
  at('20T19:00', { carbsGrams: 90, insulinUnits: 7.5, medicationId: RAPID.id, note: '#pizza with friends' }),
  at('20T21:00', { glucoseMgdl: 240 }),
  at('20T23:50', { glucoseMgdl: 65, context: 'night' }),
  at('21T00:30', { glucoseMgdl: 50 }),
];
const PIZZA_NIGHT = { fill: (diary) => addEntries(diary, ENTRIES) };

const filter = (page, name) => page.getByRole('checkbox', { name, exact: true });
const count = (page) => page.getByTestId('result-count');
const results = (page) => page.getByTestId('results');

async function searchFor(page, text) {
  await button(page, 'Search').click();
  await expect(field(page, 'Search notes')).toBeFocused();
  await page.keyboard.type(text);
}

test('in the sensor diary, one tap and "taco" find its meals and what followed', async ({ page }) => {
  test.skip(!hasPublicData);
  await openApp(page, {
    now: '2024-02-20T14:00:00Z',
    fill: (diary) => importPublicDiary(diary, 't1d-sensor.csv'),
  });
  await searchFor(page, 'taco');
  await expect(count(page)).toHaveText('2 entries');
  await expect(page.getByTestId('match')).toHaveText(['Taco', 'Taco']);
  await expect(page.getByTestId('meal-trace')).toHaveCount(2);
});

test('a meal shows its highest and lowest but not its dose, and a search for insulin the reverse', async ({
  page,
}) => {
  await openApp(page, PIZZA_NIGHT);
  await searchFor(page, 'pizza');
  await expect(page.getByTestId('meal-trace')).toHaveAccessibleName(/Highest 240\smg\/dL, High. Lowest 65\s/);
  await expect(results(page).getByTestId('entry')).toHaveAccessibleName(
    '19:00, 90 g, Fiasp, #pizza with friends',
  );
  await expect(results(page)).not.toContainText('7.5');

  await filter(page, 'With insulin').click();
  await expect(results(page)).toContainText('Fiasp 7.5 units');
  await expect(page.getByTestId('meal-trace')).toHaveCount(0);
});

test('a result leads to its day in the Diary, time after time, and to its timeline', async ({ page }) => {
  await openApp(page, {
    fill: (diary) => fillDiary(diary, { count: 400 }).then(() => addEntries(diary, ENTRIES)),
  });
  for (let time = 0; time < 2; time++) {
    await searchFor(page, 'cafe run');
    await expect(count(page)).toHaveText('1 entry');
    await button(page, 'Day, 1 Dec 2026').click();
    await expect.poll(async () => (await textsInView(page))[0]).toBe('Tue 1 Dec 2026');
    await scrollTo(page, 'Fri 20 Nov 2026');
  }
  await searchFor(page, 'cafe run');
  await expect(count(page)).toHaveText('1 entry');
  await button(page, 'Timeline, 1 Dec 2026').click();
  await expect(page.getByRole('heading', { name: 'Charts' })).toBeVisible();
  await expect(
    page
      .getByText(/\b1 Dec/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
});

test('filters combine with each other and with the text', async ({ page }) => {
  await openApp(page, { ...PIZZA_NIGHT, path: '/search' });
  const steps = [
    ['Lows', '3 entries'],
    ['Night', '1 entry'],
    ['Night', '3 entries'],
    ['Highs', '2 entries'],
    ['Highs', null],
    ['With a note', '2 entries'],
    ['#pizza', '1 entry'],
  ];
  for (const [name, expected] of steps) {
    await filter(page, name).click();
    await (expected ? expect(count(page)).toHaveText(expected) : expect(count(page)).toBeHidden());
  }
  await field(page, 'Search notes').fill('%');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('the lows of a period open with that period as a filter that can be taken off', async ({ page }) => {
  const day = dayOf(ENTRIES[1]);
  await openApp(page, { ...PIZZA_NIGHT, path: `/search?filter=lows&firstDay=${day - 6}&lastDay=${day}` });
  await expect(count(page)).toHaveText('1 entry');
  await filter(page, '14 Dec – 20 Dec 2026').click();
  await expect(count(page)).toHaveText('3 entries');
});

test('a result is edited, deleted and restored in place', async ({ page }) => {
  await openApp(page, PIZZA_NIGHT);
  await searchFor(page, 'CAFE');
  await expect(page.getByTestId('match')).toHaveText('Café');
  await entryRow(page, 'Café run').click();
  await field(page, 'Note').fill('Café walk');
  await button(page, 'Save').click();
  await expect(results(page)).toContainText('Café walk');

  await button(page, 'Delete the entry at 08:00').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(results(page)).toContainText('Café walk');
  await expect(field(page, 'Search notes')).toHaveValue('CAFE');
});

test('the count stops at 1,000+, and scrolling brings older results', async ({ page }) => {
  await openApp(page, { path: '/search', fill: (diary) => fillDiary(diary, { count: 1500 }) });
  await filter(page, 'With insulin').click();
  await expect(count(page)).toHaveText('1,000+ entries');
  await expect(async () => {
    await results(page).evaluate((list) => (list.scrollTop += 600));
    expect(await results(page).textContent()).toContain('Nov 2026');
  }).toPass({ intervals: [50] });
});

test('a slow answer to an earlier key never replaces a later one', async ({ page }) => {
  const storage = await controlStorage(page);
  await openApp(page, { path: '/search', ...PIZZA_NIGHT });
  await storage.delay(/WITH found/, 1000);
  await field(page, 'Search notes').fill('pizza');
  await page.waitForTimeout(200);
  await storage.mend();
  await field(page, 'Search notes').fill('cafe');
  await page.clock.runFor(1500);
  await page.waitForTimeout(500);
  await expect(results(page).getByTestId('match')).toHaveText('Café');
});

test('filters that change while the list is resized and scrolled never crash it', async ({ page }) => {
  await openApp(page, { path: '/search', fill: (diary) => fillDiary(diary, { count: 600 }) });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.evaluate(async () => {
    const frame = () => new Promise(requestAnimationFrame);
    for (let turn = 0; turn < 120; turn++) {
      const list = document.querySelector('[data-testid=results]');
      if (!list) return;
      const [lows, , carbs, , note] = document.querySelectorAll('[role=checkbox]');
      if (turn % 3 === 0) [carbs, carbs, lows, carbs, lows, carbs, note][turn % 7].click();
      document.querySelector('[role=main]').style.marginRight = `${(turn % 4) * 5}px`;
      list.scrollTop += 60;
      await frame();
    }
  });
  await field(page, 'Search notes').fill('no such note');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('each key leaves exactly its own results, in order, however many there are', async ({ page }) => {
  const notes = ['tea 1', 'toast 2', 'tea 3', 'tea 4', 'toast 5', 'tea 6', 'tea 7', 'toast 8', 'tea 9'];
  const entries = notes.map((note, hour) => at(`0${1 + (hour >> 2)}T1${hour}:00`, { glucoseMgdl: 99, note }));
  await page.setViewportSize({ width: 390, height: 1200 });
  await openApp(page, { path: '/search', fill: (diary) => addEntries(diary, entries) });
  const topDown = () =>
    results(page)
      .getByTestId('entry')
      .evaluateAll((rows) =>
        rows
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((row) => row.ariaLabel.split(', ').at(-1)),
      );

  for (const text of ['t', 'te', 'toast 5', 't', 'to']) {
    await field(page, 'Search notes').fill(text);
    await expect.poll(topDown).toEqual(notes.filter((note) => note.startsWith(text)).reverse());
  }
  await button(page, 'Clear the search').click();
  await expect.poll(topDown).toEqual([]);
  await expect(count(page)).toBeHidden();
});
