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

test('Lows says what came before each, sorts and filters, and a night’s low opens with its evening', async ({
  page,
}) => {
  await openCharts(page, { ...METER_WEEK, notes: [[at(3, '20:00'), 'Long run']] });
  await starting(page, 'Lows').tap();
  await expect(page.getByTestId('low-count')).toHaveAccessibleName('2 lows, 1 of them under 54');
  await expect(page.getByTestId('low').first()).toHaveAccessibleName(
    'Yesterday, 17:45, lowest 65 mg/dL, Low. In the 12 hours before. 12:00 60 g · Fiasp 6 units · Lasagne',
  );
  await expect(page.getByTestId('repeats')).toHaveCount(0);
  await radio(page, 'Lowest').tap();
  await radio(page, 'Night').tap();
  await expect(page.getByTestId('low')).toHaveCount(1);
  await expect(page.getByTestId('low').locator('svg')).toHaveCount(0);
  await page.getByTestId('low').tap();
  await expect(page.getByTestId('timeline-entry')).toHaveText([/^Sun 20:00.*Long run/, /^Mon 03:10\s+50/]);
  await expect(page.getByTestId('day-figures')).not.toContainText('Mean');

  await button(page, 'Next day').tap();
  await expect(page.getByTestId('step-name')).toHaveText('Mon 4 Jan 2027');
  await button(page, 'Back').tap();
  await expect(radio(page, 'Night')).toBeChecked();

  await page.setViewportSize({ width: 840, height: 700 });
  await expect.poll(async () => (await page.getByTestId('low').boundingBox()).x).toBeGreaterThan(420);
  await expect(radio(page, 'Night')).toBeChecked();

  await button(page, 'Earlier period').tap();
  await expect(page.getByText('No readings in this period')).toBeVisible();
  await button(page, 'Back').tap();
  await expect(inFront(page, 'period-name')).toHaveText('24 Dec – 30 Dec 2026');
});

test('a line of What repeats opens its lows', async ({ page }) => {
  const december = (date, time) => `2026-12-${date}T${time}:00+01:00`;
  const gymDays = [11, 15, 19, 23];
  await openCharts(
    page,
    {
      entries: [
        ...Array.from({ length: 21 }, (_, index) => reading(december(10 + index, '08:00'), 110)),
        ...gymDays.map((date) => reading(december(date + 1, '03:10'), 56)),
        reading(december(30, '17:00'), 65),
      ],
      notes: gymDays.map((date) => [december(date, '18:00'), 'Legs #gym']),
    },
    { chartPeriod: 30 },
  );
  await starting(page, 'Lows').tap();
  await expect(page.getByTestId('low-details')).toHaveText('1.7 a week');
  await expect(page.getByTestId('repeats').getByRole('button')).toHaveText([
    /^Lows from 02:00 to 05:00 on 4 of 21\sdays/,
    /^A low within 12\sh of #gym on 4 of 4\sdaysOn other days, at those hours: 0 of 17/,
  ]);
  await starting(page, 'A low within').tap();
  await expect(inFront(page, 'low')).toHaveText(Array(4).fill(/18:00Legs #gym/));
});

test('a target’s readings are listed with their notes, and open in the editor', async ({ page }) => {
  const entries = [
    reading(at(4, '12:30'), 150, { context: 'beforeMeal', note: 'Late snack' }),
    reading(at(5, '12:00'), 110, { context: 'beforeMeal' }),
    reading(at(5, '19:00'), 75, { context: 'beforeMeal' }),
  ];
  await openApp(page, {
    path: '/readings?context=beforeMeal&meal=lunch',
    fill: (diary) => addAll(diary, { entries }),
  });
  await expect(page.getByTestId('reading')).toHaveText([/In range110$/, /Over target150Late snack$/]);
  await radio(page, 'All').tap();
  await expect(page.getByTestId('reading-figures')).toContainText(/80–1301\sover · 1\sunder · 1\swithin/);
  await page.getByTestId('reading').filter({ hasText: 'Late snack' }).tap();
  await expect(field(page, 'Note')).toHaveValue('Late snack');
});

for (const [name, row] of [
  ['Logbook', 'logbook-day'],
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
    let place = null;
    await expect(async () => {
      const earlier = place;
      place = await underFinger();
      expect(place[0]).toMatch(/Dec|Nov/);
      expect(place).toEqual(earlier);
    }).toPass({ intervals: [150] });

    await page.touchscreen.tap(160, 500);
    await expect(inFront(page, row)).toHaveCount(0);
    await page.goBack();
    await expect.poll(underFinger).toEqual(place);
    await page.goBack();
    await expect(title(page)).toHaveText('Charts');
    expect(await starting(page, name).boundingBox()).toEqual(before);
  });
}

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
    await starting(page, 'Today, Timeline').tap();
    await expect(page.getByTestId('day-figures')).toContainText(/125Mean.*1Lows/);
    await expect(page.getByTestId('timeline-entry')).toHaveText([/^01:00 UTC\+9\s+50/, /^10:00\s+200/]);
  });
});

test('the days behind a part of the day, and the Logbook’s cells, are those of the chosen source', async ({
  page,
}) => {
  await openCharts(page, {
    entries: [...[1, 2, 5].map((date) => reading(at(date, '08:02'), 220)), reading(at(2, '18:00'), 60)],
    imported: everyMinutes(5, at(5, '06:00'), Array(60).fill(120)),
  });
  await starting(page, 'Morning').tap();
  const rows = page.getByTestId('slot-day');
  await expect(rows).toHaveText([/220/, /220/, /220/]);
  await radio(page, 'Sensor').tap();
  await expect(rows).toHaveText([/12060\sreadings, 120In range/]);

  await button(page, 'Back').tap();
  await starting(page, 'Logbook').tap();
  await expect(starting(page, 'Yesterday, Morning')).toHaveText('≈120');
  await radio(page, 'Meter').tap();
  await expect(starting(page, 'Yesterday, Morning')).toHaveText('220');
  await expect(page.getByText('The counts of lows include sensor and meter')).toBeVisible();
  await button(page, 'Back').tap();
  await starting(page, 'Lows').tap();
  await expect(page.getByTestId('low-details')).toContainText('from both the sensor and the meter');
});
