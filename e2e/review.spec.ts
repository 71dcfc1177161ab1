import { addAll, at, dose, meal } from '@/tests/support/periodRecords';
import { everyMinutes, reading } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData } from '@/tests/support/publicData';
import { button, field, openApp, radio, setTextScale } from './support/app';
import { expect, test } from './support/test';

const starting = (page, words) => page.getByRole('button', { name: new RegExp(`^${words}`) });
const title = (page) => page.getByRole('heading', { level: 1 });
const inFront = (page, testId) => page.locator(`[data-testid=${testId}]:not([aria-hidden=true] *)`);
const openCharts = (page, rows, settings) =>
  openApp(page, {
    path: '/charts',
    fill: (diary) => addAll(diary, rows),
    settings: { chartPeriod: 7, ...settings },
  });

const METER_WEEK = {
  entries: [
    reading(at(4, '03:10'), 50),
    dose(at(5, '12:00'), 'rapid', 6),
    reading(at(5, '12:00'), 110, { context: 'beforeMeal', carbsGrams: 60, note: 'Lasagne' }),
    reading(at(5, '14:00'), 190, { context: 'afterMeal' }),
    reading(at(5, '17:45'), 65),
  ],
  notes: [[at(5, '20:00'), 'Long run']],
};

test('Lows says what came before each, filters by part of the day, and opens the timeline', async ({
  page,
}) => {
  await openCharts(page, METER_WEEK);
  await starting(page, 'Lows').tap();
  await expect(page.getByTestId('low-count')).toHaveAccessibleName('2 lows, 1 of them under 54');
  await expect(page.getByTestId('low').first()).toHaveAccessibleName(
    'Yesterday, 17:45, lowest 65 mg/dL, Low. Rapid insulin: 6 units, 5 h 45 min before. Carbs: 60 g, 5 h 45 min before',
  );
  await radio(page, 'Night').tap();
  await expect(page.getByTestId('low')).toHaveCount(1);
  await page.getByTestId('low').tap();
  await expect(page.getByTestId('step-name')).toHaveText('Mon 4 Jan 2027');

  await button(page, 'Next day').tap();
  await expect(page.getByTestId('timeline-entry').first()).toContainText('Fiasp 6 units');
  await button(page, 'Back').tap();
  await expect(radio(page, 'Night')).toBeChecked();
  await expect(inFront(page, 'period-name')).toHaveText('31 Dec 2026 – 6 Jan 2027');
});

for (const [name, row] of [
  ['Logbook', 'logbook-day'],
  ['Evening', 'slot-day'],
  ['Meals', 'meal'],
]) {
  test(`Back returns to the same place in ${name}, and in Charts`, async ({ page }) => {
    await openApp(page, {
      path: '/charts',
      fill: (diary) => fillDiary(diary, { count: 400 }),
      settings: { chartPeriod: 90 },
    });
    await starting(page, name).scrollIntoViewIfNeeded();
    const before = await starting(page, name).boundingBox();
    await starting(page, name).tap();
    await page.getByTestId(row).first().waitFor();
    const underFinger = () =>
      page.evaluate(() => {
        const control = document.elementFromPoint(160, 500).closest('[role=button]');
        return control && [control.ariaLabel, control.getBoundingClientRect().top];
      });
    await page.mouse.move(160, 500);
    await page.mouse.wheel(0, 2540);
    await page.waitForTimeout(1000);
    const place = await underFinger();
    expect(place[0]).toMatch(/Dec|Nov/);

    await page.touchscreen.tap(160, 500);
    await expect(inFront(page, row)).toHaveCount(0);
    await page.goBack();
    await expect.poll(underFinger).toEqual(place);
    await page.goBack();
    await expect(title(page)).toHaveText('Charts');
    expect(await starting(page, name).boundingBox()).toEqual(before);
  });
}

test('the screens share the period of Charts', async ({ page }) => {
  await openCharts(page, METER_WEEK);
  await starting(page, 'Lows').tap();
  await button(page, 'Earlier period').tap();
  await expect(page.getByText('No readings in this period')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(inFront(page, 'period-name')).toHaveText('24 Dec – 30 Dec 2026');
});

test('Meals gives medians and no dose, and a search leads to the meals that it found', async ({ page }) => {
  const dates = ['2026-11-02', '2026-11-09', '2026-11-16'];
  const rising = (start) => Array.from({ length: 49 }, (_, index) => start + index);
  await openApp(page, {
    path: '/search',
    fill: (diary) =>
      addAll(diary, {
        entries: dates.flatMap((date) => [
          meal(`${date}T19:00:00+01:00`, 70, 'Lasagne', { insulinUnits: 7.5, medicationId: 'rapid' }),
          meal(`${date}T22:00:00+01:00`, 20, 'Crisps'),
        ]),
        imported: dates.flatMap((date, index) =>
          everyMinutes(5, `${date}T19:00:00+01:00`, rising(100 + index * 10)),
        ),
      }),
  });
  await field(page, 'Search notes').fill('lasag');
  await starting(page, 'Meals').tap();
  await expect(radio(page, 'lasag')).toBeChecked();
  await expect(page.getByRole('img', { name: /^3 meals with readings/ })).toBeVisible();
  await expect(page.getByTestId('meal-medians')).toHaveText('At the meal110+1 h122+2 h134+4 h158');
  await expect(page.getByTestId('meal').first()).toContainText('Another meal after 3 h');
  await expect(inFront(page, 'rows')).not.toContainText(/7\.5|units|Fiasp/);

  await radio(page, 'Crisps').tap();
  await expect(page.getByTestId('meal').first()).toContainText('Crisps · 20 g');
  await button(page, 'Back').tap();
  await expect(field(page, 'Search notes')).toHaveValue('lasag');
});

test('an empty logbook cell starts an entry for its day, and a filled one opens its entries', async ({
  page,
}) => {
  await openCharts(page, METER_WEEK);
  await starting(page, 'Logbook').tap();
  await button(page, 'Add an entry: Sun 3 Jan, Evening').tap();
  await field(page, 'Glucose').fill('61');
  await button(page, 'Save').tap();
  await expect(starting(page, 'Sun 3 Jan, Evening')).toHaveText('61');
  await expect(page.getByRole('group', { name: 'Evening: mean 63 mg/dL, 2 lows' })).toBeVisible();

  await starting(page, 'Yesterday, Midday').tap();
  await expect(inFront(page, 'entry')).toHaveCount(3);
  await button(page, 'Back').tap();
  await page.getByTestId('logbook-note').tap();
  await expect(field(page, 'Note')).toHaveValue('Long run');
});

test('at large text the logbook is a list by day', async ({ page }) => {
  await setTextScale(page, 1.5);
  await openCharts(page, METER_WEEK, { glucoseUnit: 'mmol' });
  await starting(page, 'Logbook').tap();
  await expect(page.getByTestId('logbook-means')).toContainText('3.6 · 1 low');
  await expect(page.getByTestId('logbook-head')).toHaveCount(0);
  await page.mouse.move(160, 500);
  await page.mouse.wheel(0, 500);
  await expect(starting(page, 'Yesterday, Midday')).toHaveText('Midday6.160 gRapid 6 unitsafter10.5');
});

test('unfolding sets the rows beside the summary, and keeps the filter', async ({ page }) => {
  await openCharts(page, METER_WEEK);
  await starting(page, 'Lows').tap();
  await radio(page, 'Evening').tap();
  await page.setViewportSize({ width: 840, height: 700 });
  await expect.poll(async () => (await page.getByTestId('low').boundingBox()).x).toBeGreaterThan(420);
  await expect(radio(page, 'Evening')).toBeChecked();
});

test('a year draws only the rows in view', async ({ page }) => {
  await openApp(page, { path: '/logbook', fill: (diary) => fillDiary(diary, { count: 1500 }) });
  await inFront(page, 'period-name').tap();
  await page.getByRole('dialog').getByRole('button', { name: /year$/ }).last().tap();
  await expect(inFront(page, 'period-name')).toHaveText('7 Jan 2026 – 6 Jan 2027');
  await page.getByTestId('logbook-day').first().hover();
  await page.mouse.wheel(0, 20_000);
  await expect(page.getByTestId('logbook-day').first()).toContainText(/Feb|Mar|Apr|May|Jun|Jul/);
  expect(await page.getByTestId('logbook-day').count()).toBeLessThan(30);
});

test('the public meter diary has its expected figures on screen', async ({ page }) => {
  test.skip(!hasPublicData, 'needs the public diaries');
  await openApp(page, {
    path: '/charts',
    now: '1990-11-09T12:00:00+01:00',
    settings: { chartPeriod: 14 },
    fill: (diary) => importPublicDiary(diary, 'meter-diary.csv'),
  });
  await inFront(page, 'period-name').tap();
  await starting(page, 'Previous month').tap();
  await starting(page, 'Fri 26 Oct 1990').tap();
  await starting(page, 'Show').last().tap();
  await starting(page, 'Logbook').tap();
  await expect(page.getByTestId('logbook-head')).toHaveText(
    /Night——Morning2030Midday1151Evening1315Bedtime1182$/,
  );
  await button(page, 'Back').tap();
  await starting(page, 'Evening').tap();
  await expect(page.getByTestId('slot-figures')).toContainText(/131Mean.*5Lows14\sreadings on 14\sdays/);
  await button(page, 'Show these lows').tap();
  await expect(page.getByTestId('low-count')).toHaveAccessibleName('5 lows, 1 of them under 54');
});

test.describe('after a flight from Tokyo to Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('today’s timeline holds all that the Diary lists under Today', async ({ page }) => {
    const entries = [reading('2027-01-07T01:00:00+09:00', 50), reading('2027-01-06T10:00:00-10:00', 200)];
    await openApp(page, { now: '2027-01-06T20:00:00-10:00', fill: (diary) => addAll(diary, { entries }) });
    await starting(page, 'Today, Average 125').tap();
    await expect(page.getByTestId('day-figures')).toContainText(/125Mean.*1Lows/);
    await expect(page.getByTestId('timeline-entry')).toHaveText([/^01:00 UTC\+9\s+50/, /^10:00\s+200/]);
  });
});

test('the days behind a part of the day are those of the chosen source', async ({ page }) => {
  await openCharts(page, {
    entries: [1, 2, 5].map((date) => reading(at(date, '08:02'), 220)),
    imported: everyMinutes(5, at(5, '06:00'), Array(60).fill(120)),
  });
  await starting(page, 'Morning').tap();
  const rows = page.getByTestId('slot-day');
  await expect(rows).toHaveText([/220/, /220/, /220/]);
  await radio(page, 'Sensor').tap();
  await expect(rows).toHaveText([/12060\sreadings, 120In range/]);
});
