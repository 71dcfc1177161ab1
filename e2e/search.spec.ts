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

test('the sensor diary gives meals with what followed or with their doses, a row for each low, and lows a week', async ({
  page,
}) => {
  test.skip(!hasPublicData);
  await openApp(page, { fill: (diary) => importPublicDiary(diary, 't1d-sensor.csv') });
  await searchFor(page, 'taco');
  await expect(count(page)).toHaveText('2 entries');
  await expect(page.getByTestId('match')).toHaveText(['Taco', 'Taco']);
  await expect(page.getByTestId('meal-trace')).toHaveCount(2);

  await field(page, 'Search notes').fill('lasagne');
  await filter(page, 'With insulin').click();
  await expect(page.getByTestId('meal-dose')).toHaveCount(4);
  await expect(count(page)).toHaveText('3 entries');

  await filter(page, 'With insulin').click();
  await button(page, 'Clear the search').click();
  await filter(page, 'Lows').click();
  await expect(count(page)).toHaveText('102 lows');
  await page.getByRole('button', { name: /^01:39–07:04/ }).click();
  await expect(page.getByTestId('step-name')).toHaveText(/^Sat\s17\sFeb, 13:00\s–\sSun\s18\sFeb/);

  // The diary has 37 days of readings from 15 January 2024, and 63 before.
  await page.goto('/lows');
  await page.getByTestId('period-name').click();
  await button(page, 'Year: 2027').click();
  await button(page, '2024').click();
  await page.getByRole('button', { name: /^Mon 15 Jan 2024/ }).click();
  await button(page, 'Show').click();
  await expect(page.getByTestId('low-count')).toHaveAccessibleName(/^47 lows/);
  await expect(page.getByTestId('low-details')).toContainText('8.9 a week, was 6.1');
});

test('a meal shows its highest and lowest but not its dose, and a search for insulin the reverse', async ({
  page,
}) => {
  await openApp(page, PIZZA_NIGHT);
  await searchFor(page, 'pizza');
  await expect(page.getByTestId('meal-trace')).toHaveAccessibleName(
    /Highest 240\smg\/dL, High. Lowest 240\s/,
  );
  await expect(results(page).getByTestId('entry')).toHaveAccessibleName(
    '19:00, 90 g, Fiasp, #pizza with friends',
  );
  await expect(results(page)).not.toContainText('7.5');

  await filter(page, 'With insulin').click();
  await expect(results(page)).toContainText('Fiasp 7.5 units');
  await expect(page.getByTestId('meal-trace')).toHaveCount(0);

  await filter(page, 'With insulin').click();
  await field(page, 'Search notes').fill('fiasp');
  await expect(button(page, 'Meals together')).toHaveCount(0);
  await expect(results(page)).toContainText('Fiasp 7.5 units');
  await expect(page.getByTestId('meal-trace')).toHaveCount(0);
});

test('a result leads to its day, its timeline and Meals, and Back finds the search as it was', async ({
  page,
}) => {
  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 400 }) });
  await searchFor(page, 'porridge');
  await filter(page, 'With carbs').click();
  await expect(count(page)).toBeVisible();
  await button(page, 'Meals together').click();
  await expect(page).toHaveURL(/meals\?text=porridge&from=/);
  await page.goBack();
  await expect(count(page)).toBeVisible();

  await results(page).evaluate((list) => (list.scrollTop = 500));
  const day = button(page, 'Day, 31 Dec 2026');
  await day.evaluate((link) => link.scrollIntoView({ block: 'center' }));
  await day.hover();
  const { y } = await day.boundingBox();
  async function expectAsItWas() {
    await expect(field(page, 'Search notes')).toHaveValue('porridge');
    await expect(filter(page, 'With carbs')).toBeChecked();
    await expect.poll(async () => (await day.boundingBox())?.y).toBeCloseTo(y, -1);
  }

  await day.click();
  await expect.poll(async () => (await textsInView(page))[0]).toBe('Thu 31 Dec 2026');
  await scrollTo(page, 'Fri 25 Dec 2026');
  await button(page, 'Back').click();
  await expectAsItWas();
  await button(page, 'Timeline, 31 Dec 2026').click();
  await expect(page).toHaveURL(/\/day\?/);
  await page.goBack();
  await expectAsItWas();
});

test('an old meal’s trace opens Meals on dates of its own, and leaves the period of Charts alone', async ({
  page,
}) => {
  const old = (time, values) => valuesAt(`2024-03-05T${time}:00+01:00`, values);
  const older = [old('19:00', { carbsGrams: 77, note: '#pizza' }), old('21:00', { glucoseMgdl: 222 })];
  await openApp(page, {
    fill: (diary) => addEntries(diary, [...older, ...ENTRIES]),
    settings: { chartPeriod: 7 },
  });
  await searchFor(page, 'pizza');
  await page.getByRole('button', { name: /Highest 222/ }).click();
  await expect(page.getByTestId('meal')).toHaveText([/^#pizza · 77\sg/]);
  await button(page, 'Later period').click();
  await expect(page.getByTestId('period-name')).toHaveText('6 Mar 2025 – 6 Mar 2026');
  await button(page, 'Back').click();
  await expect(count(page)).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Charts' }).click();
  await expect(page.getByTestId('period-name')).toHaveText('31 Dec 2026 – 6 Jan 2027');
});

test('a typed tag finds itself alone, and offers the longer ones', async ({ page }) => {
  const hut = at('22T19:00', { carbsGrams: 100, note: '#pizzahut' });
  await openApp(page, { fill: (diary) => addEntries(diary, [...ENTRIES, hut]) });
  await searchFor(page, '#pizza');
  await expect(results(page).getByTestId('entry')).toHaveText([/with friends/]);
  await filter(page, '#pizzahut').click();
  await expect(results(page).getByTestId('entry')).toHaveText([/#pizzahut/]);
  await expect(field(page, 'Search notes')).toHaveValue('');
});

test('a filter that is on stays in view when the others scroll', async ({ page }) => {
  await openApp(page, { ...PIZZA_NIGHT, path: '/search' });
  for (const name of ['Other', 'Lows', 'With a note']) await filter(page, name).click();
  await filter(page, 'Bedtime').scrollIntoViewIfNeeded();
  await expect(page.getByText('Nothing found')).toBeVisible();
  for (const name of ['Other', 'Lows', 'With a note'])
    await expect(filter(page, name)).toBeInViewport({ ratio: 1 });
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

test('a period lists its entries under headers that stick, narrows a search, and can be taken off', async ({
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await openApp(page, { ...PIZZA_NIGHT, path: '/search' });
  for (const name of ['Period', 'Last month']) await button(page, name).click();
  await expect(count(page)).toHaveText('7 entries');
  await results(page).evaluate((list) => (list.scrollTop = 260));
  await expect(page.getByTestId('stuck-day').last()).toContainText('Sun 20 Dec 2026');

  await filter(page, 'Lows').click();
  await button(page, 'Period').click();
  for (const name of [/^Mon 14 Dec/, /^Sun 20 Dec/, /^Show$/])
    await page.getByRole('button', { name }).click();
  await expect(count(page)).toHaveText('1 entry');
  await page.getByRole('checkbox', { name: /^14.*20 Dec/ }).click();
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
  await page.evaluate(
    async (turns) => {
      const frame = () => new Promise(requestAnimationFrame);
      for (let turn = 0; turn < turns; turn++) {
        const [lows, carbs, note] = ['Lows', 'With carbs', 'With a note'].map((name) =>
          document.querySelector(`[role=checkbox][aria-label="${name}"]`),
        );
        if (turn % 3 === 0) [carbs, carbs, lows, carbs, lows, carbs, note][turn % 7].click();
        document.querySelector('[role=main]').style.marginRight = `${(turn % 4) * 5}px`;
        document.querySelector('[data-testid=results]')?.scrollBy(0, 60);
        await frame();
      }
    },
    process.env.EXHAUSTIVE ? 120 : 42,
  );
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
