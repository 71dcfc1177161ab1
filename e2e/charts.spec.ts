import { readFileSync } from 'node:fs';
import { everyMinutes, hoursAgo, meterDays, reading } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { under } from '@/lib/domain/targets';
import { writeCustomTarget } from '@/lib/storage/targets';
import { button, field, openApp, radio, setTextScale, tab } from './support/app';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';
import { drag } from './support/touch';

const generated = (diary) => fillDiary(diary, { count: 400 });
const these = (entries) => (diary) => addEntries(diary, entries);
const openCharts = (page, fill, chartPeriod = 7, options) =>
  openApp(page, { path: '/charts', fill, settings: { chartPeriod }, ...options });
const periodName = (page) => page.getByTestId('period-name');
const chart = (page, id) => page.getByTestId(id).getByRole('img');
const figure = (page, label) =>
  page.getByTestId('statistics').getByRole('button', { name: new RegExp(`^${label},`) });

async function boxOf(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  return locator.boundingBox();
}

async function pickDay(page, name) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^\\w+ ${name}`) })
    .tap();
}

test('acceptance 8: 100, 200 and 300 give a mean of 200 and an unstable CV of 50%', async ({ page }) => {
  await openApp(page, {
    fill: these([100, 200, 300].map((mgdl, index) => reading(hoursAgo(1 + index * 48), mgdl))),
  });
  await tab(page, 'Charts').tap();
  await radio(page, '7 d').tap();
  await expect(figure(page, 'Mean')).toContainText('200');
  await expect(figure(page, 'eA1c')).toContainText('needs 14 days');
  await expect(figure(page, 'CV')).toContainText(/50%\s*unstable/);

  await figure(page, 'CV').tap();
  await expect(page.getByRole('dialog')).toContainText(/Above 36%.*Source: Monnier/);
  await button(page.getByRole('dialog'), 'Sources').tap();
  await expect(page.getByRole('heading', { name: 'Sources' })).toBeVisible();
});

test('under 3 readings, only the glucose statistics give way', async ({ page }) => {
  await openCharts(page, these([reading(hoursAgo(1), 100), reading(hoursAgo(30), 120, { carbsGrams: 40 })]));
  await expect(page.getByTestId('statistics')).toContainText('Not enough data');
  await expect(page.getByTestId('daily-bars')).toContainText('Carbs 40 g a day');
});

test('periods step, an empty one offers the latest data, and the length is remembered', async ({ page }) => {
  await openCharts(page, these([reading('2026-11-20T08:00:00+01:00', 100)]));
  await button(page, 'Show the latest data').tap();
  await expect(periodName(page)).toHaveText('14 Nov – 20 Nov 2026');
  await button(page, 'Later period').tap();
  await expect(periodName(page)).toHaveText('21 Nov – 27 Nov 2026');
  await button(page, 'Today. Current period').tap();
  await expect(button(page, 'Later period')).toBeDisabled();
  await radio(page, '24 h').tap();
  await button(page, 'Earlier period').tap();
  await expect(periodName(page)).toHaveText('Tue 5 Jan 2027');

  // The figures are read after the length is written, so once they show, it has been saved.
  await radio(page, '90 d').tap();
  await expect(periodName(page)).toHaveText('8 Oct 2026 – 5 Jan 2027');
  await page.reload();
  await expect(radio(page, '90 d')).toBeChecked();
});

test('since a date, between two dates, on weekends and for the past year', async ({ page }) => {
  await openCharts(page, generated);
  await periodName(page).tap();
  await button(page, 'Previous month').tap();
  await pickDay(page, '15 Dec');
  await button(page, 'Show').tap();
  await expect(periodName(page)).toHaveText('15 Dec 2026 – 6 Jan 2027');
  await expect(page.getByTestId('statistics')).toContainText('“Was” is 22 Nov – 14 Dec 2026');
  await expect(page.getByRole('radio', { name: /^\d+ [hd]$/, checked: true })).toHaveCount(0);

  await periodName(page).tap();
  await button(page, 'Previous month').tap();
  await pickDay(page, '1 Dec');
  await pickDay(page, '20 Dec');
  await radio(page, 'Weekends').tap();
  await button(page, 'Show').tap();
  await expect(periodName(page)).toHaveText('1 Dec – 20 Dec 2026, weekends');
  await expect(figure(page, 'Readings')).toHaveAccessibleName(/^Readings, 24, on 6 of 6\sdays/);
  await radio(page, '7 d').tap();
  await expect(periodName(page)).toHaveText('14 Dec – 20 Dec 2026, weekends');

  await periodName(page).tap();
  await pickDay(page, '5 Dec');
  await button(page, 'Show').tap();
  await expect(periodName(page)).toHaveText('5 Dec – 20 Dec 2026, weekends');

  await periodName(page).tap();
  await radio(page, 'All days').tap();
  await button(page, 'Past year').tap();
  await expect(periodName(page)).toHaveText('7 Jan 2026 – 6 Jan 2027');
  await expect(chart(page, 'trend')).toHaveAccessibleName(/^Trend by week/);
});

test('finger sticks and a sensor have figures of their own', async ({ page }) => {
  await openCharts(page, async (diary) => {
    await addEntries(diary, everyMinutes(360, '2026-12-31T01:00:00+01:00', Array(20).fill(219)));
    await addEntries(diary, everyMinutes(15, '2027-01-05T00:00:00+01:00', Array(96).fill(120)), 'csv');
  });
  await expect(radio(page, 'Meter')).toBeChecked();
  await expect(figure(page, 'Mean')).toContainText('219');
  await radio(page, 'Sensor').tap();
  await expect(figure(page, 'Mean')).toContainText('120');
  await expect(chart(page, 'typical-day')).toHaveAccessibleName(/from 96\sreadings/);
  await expect(page.getByTestId('targets')).toHaveCount(0);
  await radio(page, '14 d').tap();
  await expect(figure(page, 'Readings')).toContainText('14\u00a0days');
  await expect(radio(page, 'Sensor')).toBeChecked();
});

test('too few readings from one source are not called the period’s', async ({ page }) => {
  await openCharts(page, async (diary) => {
    await addEntries(diary, everyMinutes(1440, '2027-01-01T08:00:00+01:00', [140, 150]));
    await addEntries(diary, everyMinutes(15, '2027-01-05T00:00:00+01:00', Array(96).fill(120)), 'csv');
  });
  await expect(page.getByTestId('statistics')).toContainText('Meter: 2 readings in this period');
});

test('the first screen says how many were over, fasting and after each meal, and a row opens its readings', async ({
  page,
}) => {
  const checks = [
    ['07:00', 'fasting', (daysAgo) => (daysAgo === 9 ? 65 : daysAgo < 2 ? 99 : 90)],
    ['09:30', 'afterMeal', (daysAgo) => (daysAgo === 0 ? 130 : 160)],
    ['12:10', 'beforeMeal', () => 100],
    ['14:00', 'afterMeal', () => 125],
    ['18:10', 'beforeMeal', () => 100],
    ['20:30', 'afterMeal', () => 134],
  ];
  const fill = async (diary) => {
    await addEntries(diary, meterDays(14, checks));
    await writeCustomTarget(diary.sql, 'fasting', under(95));
    await writeCustomTarget(diary.sql, 'afterMeal', under(140));
  };
  await openApp(page, {
    path: '/charts',
    fill,
    settings: { targetSet: 'custom' },
    now: '2027-01-06T22:00:00+01:00',
  });
  const [statistics, targets] = [page.getByTestId('statistics'), page.getByTestId('targets')];
  await expect(statistics).toContainText(
    /20 of 28\s*within your targets\s*was 20 of 28\s*100% of readings in range, 70–180/,
  );
  const tabsTop = (await tab(page, 'Charts').boundingBox()).y;
  for (const name of [
    /^Fasting, under 95, .* 2 of 7 over/,
    /^Breakfast, .* 6 of 7 over, was 7 of 7/,
    /^Dinner, After meal, .* 0 of 7 over/,
  ]) {
    const row = await targets.getByRole('button', { name }).boundingBox();
    expect(row.y + row.height).toBeLessThanOrEqual(tabsTop);
  }
  await expect(page.getByTestId('time-of-day').getByRole('button')).toHaveCount(3);

  await radio(page.getByTestId('trend'), 'Fasting').tap();
  await expect(page.getByTestId('trend')).toContainText('Your target, under 95');
  await targets.getByRole('button', { name: /^Breakfast/ }).tap();
  await expect(page).toHaveURL(/\/readings\?context=afterMeal&meal=breakfast/);
});

test('a lab result is added from the explanation of eA1c, and stands under it', async ({ page }) => {
  await openCharts(page, these([1, 2, 3].map((hours) => reading(hoursAgo(hours), 100))));
  await figure(page, 'eA1c').tap();
  await button(page, 'Add a lab result').tap();
  await expect(field(page, 'Note')).toHaveValue('#a1c ');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('7.2%');
  await button(page, 'Keep as a diary note').tap();
  await expect(page.getByTestId('lab-result')).toHaveText('Lab result, 6 Jan 2027: #a1c 7.2%');
});

test('the period moves on at midnight', async ({ page }) => {
  await openCharts(page, generated);
  await expect(periodName(page)).toHaveText('31 Dec 2026 – 6 Jan 2027');
  await page.clock.fastForward('12:00:00');
  await expect(periodName(page)).toHaveText('1 Jan – 7 Jan 2027');
});

test('a sideways drag reads a chart, and an upright one scrolls the page', async ({ page }) => {
  await openCharts(page, generated);
  const box = await boxOf(chart(page, 'trend'));
  const middle = { x: box.x + box.width / 2, y: box.y + 60 };
  await drag(page, middle, { dx: box.width / 2 - 10 });
  await expect(page.getByTestId('readout')).toContainText(/Wed 6 Jan · Median \d+/);
  expect((await chart(page, 'trend').boundingBox()).y).toBe(box.y);
  // The drag ends in a fling, and Chromium would spend a tap on stopping it.
  await button(page.getByTestId('readout'), 'Close').click();
  await expect(page.getByTestId('readout')).toBeHidden();
  await drag(page, middle, { dy: 150 });
  await expect.poll(async () => (await chart(page, 'trend').boundingBox()).y).toBeGreaterThan(box.y + 50);
  await expect(page.getByTestId('readout')).toBeHidden();
});

test('a day opens its timeline, and Back returns to the same place', async ({ page }) => {
  await openCharts(page, generated);
  const days = await boxOf(chart(page, 'daily-bars'));
  await page.touchscreen.tap(days.x + days.width * 0.55, days.y + 60);
  await expect(page.getByText('Sun 3 Jan 2027').first()).toBeVisible();
  await expect(page.getByTestId('timeline')).toBeVisible();
  await button(page, 'Back').tap();
  await expect.poll(() => chart(page, 'daily-bars').boundingBox()).toEqual(days);
  await expect(radio(page, '7 d')).toBeChecked();
});

test('the tiles, a part of the day and an hour each open their screen', async ({ page }) => {
  await openCharts(page, generated);
  for (const [name, path] of [
    [/^Lows,/, /\/lows/],
    [/^Meals,/, /\/meals/],
    [/^Logbook,/, /\/logbook/],
    [/^Evening,/, /\/days\?part=evening/],
  ]) {
    await page.getByRole('button', { name }).tap();
    await expect(page).toHaveURL(path);
    await button(page, 'Back').tap();
  }
  await button(page, 'Typical day: show as a table').tap();
  await page.getByRole('button', { name: /^07:00/ }).tap();
  await expect(page).toHaveURL(/\/days\?hour=7/);
});

test('a Save elsewhere does not read the charts again until they are in front', async ({ page }) => {
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    window.periodReads = 0;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes('AS isImported')) window.periodReads++;
      send.call(this, message);
    };
  });
  await openCharts(page, these([1, 2, 3].map((hours) => reading(hoursAgo(hours), 100))));
  await expect(figure(page, 'Mean')).toContainText('100');
  await tab(page, 'Diary').tap();
  await button(page, 'Add entry').tap();
  await field(page, 'Glucose').fill('140');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('hero')).toContainText('140');
  // The period and the one before it.
  expect(await page.evaluate(() => window.periodReads)).toBe(2);
  await tab(page, 'Charts').tap();
  await expect(figure(page, 'Mean')).toContainText('110');
});

test('a failed read never looks like an empty period', async ({ page }) => {
  const storage = await controlStorage(page);
  await openCharts(page, generated);
  await figure(page, 'Mean').waitFor();
  await storage.fail(/AS isImported/, 'disk I/O error');
  await radio(page, '30 d').tap();
  await expect(page.getByText('could not be read')).toBeVisible();
  await storage.mend();
  await button(page, 'Try again').tap();
  await expect(page.getByTestId('statistics')).toContainText('of 30 days');
});

test('above 600 pt the statistics stand beside the charts, and folding keeps the period', async ({
  page,
}) => {
  await openCharts(page, generated);
  await button(page, 'Earlier period').tap();
  await page.setViewportSize({ width: 601, height: 800 });
  await expect(async () => {
    const [figures, day] = await Promise.all([
      page.getByTestId('statistics').boundingBox(),
      chart(page, 'typical-day').boundingBox(),
    ]);
    expect(day.x).toBeGreaterThan(figures.x + figures.width);
    expect(day.x + day.width).toBeLessThan(601);
  }).toPass();
  await expect(periodName(page)).toHaveText('24 Dec – 30 Dec 2026');
});

for (const locale of ['en-US', 'ru-RU']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 568 } });
    test('at 200% text no label is cut off or touches another', async ({ page }) => {
      await setTextScale(page, 2);
      await openApp(page, { path: '/charts', fill: generated, settings: { glucoseUnit: 'mmol' } });
      for (const [index, last] of [
        [0, 'timeline'],
        [4, 'daily-bars'],
      ]) {
        await page.getByRole('radio').nth(index).click();
        await chart(page, last).waitFor();
        const faults = await page.getByTestId('pane').evaluate((pane) => {
          const labels = [...pane.querySelectorAll('text')].map((label) => [
            label,
            label.getBoundingClientRect(),
          ]);
          const touches = (a, b) =>
            a !== b && a.left < b.right && b.left < a.right && Math.abs(a.top - b.top) < 24;
          const misplaced = labels.filter(([label, box]) => {
            const frame = label.ownerSVGElement.getBoundingClientRect();
            return (
              box.left < frame.left - 1 ||
              box.right > frame.right + 1 ||
              labels.some(([, other]) => touches(box, other))
            );
          });
          const tooWide = [...pane.querySelectorAll('div')].filter(
            (part) => part.getBoundingClientRect().right > 320,
          );
          return [...misplaced.map(([label]) => label), ...tooWide].map((part) => part.textContent);
        });
        expect(faults).toEqual([]);
      }
    });
  });
}

test('the sensor diary draws all five periods in few nodes', async ({ page }) => {
  test.skip(!hasPublicData);
  await openCharts(page, (diary) => importPublicDiary(diary, 't1d-sensor.csv'), 1, {
    now: '2024-02-20T20:00:00Z',
    medications: [],
  });
  await expect(chart(page, 'timeline')).toBeVisible();
  for (const days of [7, 14, 30, 90]) {
    await radio(page, `${days} d`).tap();
    await expect(page.getByTestId('statistics')).toContainText(`of ${days} days`);
    for (const id of ['typical-day', 'trend', 'daily-bars']) await expect(chart(page, id)).toBeVisible();
    expect(await page.locator('*').count()).toBeLessThan(1500);
  }
});

test('the screen gives the expected figures for chosen dates of the sensor diary', async ({ page }) => {
  test.skip(!hasPublicData);
  const periods = JSON.parse(readFileSync(publicDataPath('expected-periods.json'), 'utf8')).filter(
    ({ from }) => from === '2024-01-15',
  );
  expect(periods).toHaveLength(3);
  await openCharts(page, (diary) => importPublicDiary(diary, 't1d-sensor.csv'), 30, {
    now: '2024-02-20T20:00:00Z',
    medications: [],
  });
  for (const {
    days,
    reading_count: count,
    mean_mgdl: mean,
    low_episodes: lows,
    parts_of_day: parts,
  } of periods) {
    await periodName(page).tap();
    await button(page, 'Previous month').tap();
    await pickDay(page, '15 Jan');
    await page.getByRole('radio', { name: days }).tap();
    await button(page, 'Show').tap();
    await expect(figure(page, 'Readings')).toContainText(count.toLocaleString('en'));
    await expect(figure(page, 'Mean')).toHaveAccessibleName(new RegExp(`^Mean, ${Math.round(mean)},`));
    await expect(figure(page, 'Lows')).toHaveAccessibleName(new RegExp(`^Lows, ${lows} under 70`));
    for (const [part, own] of Object.entries(parts)) {
      const name = new RegExp(
        `^${part},.* Mean ${Math.round(own.mean_mgdl)}\\s.*, ${own.low_episodes}\\slows?$`,
        'i',
      );
      await expect(page.getByRole('button', { name })).toHaveCount(1);
    }
  }
});

test('the screen gives the expected figures against the targets of a meter diary', async ({ page }) => {
  test.skip(!hasPublicData);
  const name = 'meter-diary-meals.csv';
  const expected = JSON.parse(readFileSync(publicDataPath('expected-targets.json'), 'utf8'))[name];
  await openCharts(page, (diary) => importPublicDiary(diary, name), 90, {
    now: '1990-08-13T12:00:00Z',
    medications: [],
  });
  for (const [key, { reading_count: count, mean_mgdl: mean, over, under: below }] of Object.entries(
    expected,
  )) {
    const row = key.replace(/^(before|after)(.*)/, '$2, $1 meal');
    const counts = `${over} of ${count} over${below > 0 ? `, ${below} under` : ''}`;
    const label = new RegExp(`^${row},.* mean ${Math.round(mean)}\\smg/dL, ${counts}$`, 'i');
    await expect(page.getByTestId('targets').getByRole('button', { name: label })).toHaveCount(1);
  }
});
