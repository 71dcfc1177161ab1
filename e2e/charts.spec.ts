import { AxeBuilder } from '@axe-core/playwright';
import { dayNumber, hoursAgo, reading } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData } from '@/tests/support/publicData';
import { button, field, openApp, radio, setTextScale, tab } from './support/app';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';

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

async function drag(page, from, [right, down]) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [from]);
  for (let step = 1; step <= 8; step++)
    await touch('touchMove', [{ x: from.x + (right * step) / 8, y: from.y + (down * step) / 8 }]);
  // Lifted in motion, the finger would start a fling, and Chromium would spend the next tap on stopping it.
  await page.waitForTimeout(300);
  await touch('touchEnd', []);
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
  await button(page, 'Current period').tap();
  await expect(button(page, 'Later period')).toBeDisabled();
  await radio(page, '24 h').tap();
  await button(page, 'Earlier period').tap();
  await expect(periodName(page)).toHaveText('Tue 5 Jan 2027');

  await expect(async () => {
    await radio(page, '90 d').tap();
    await page.waitForTimeout(1000);
    await page.reload();
    await radio(page, '90 d').waitFor();
    expect(await radio(page, '90 d').isChecked()).toBe(true);
  }).toPass();
});

test('the period moves on at midnight', async ({ page }) => {
  await openCharts(page, generated);
  await expect(periodName(page)).toHaveText('31 Dec – 6 Jan 2027');
  await page.clock.fastForward('12:00:00');
  await expect(periodName(page)).toHaveText('1 Jan – 7 Jan 2027');
});

test('a sideways drag reads a chart, and an upright one scrolls the page', async ({ page }) => {
  await openCharts(page, generated);
  const box = await boxOf(chart(page, 'trend'));
  const middle = { x: box.x + box.width / 2, y: box.y + 60 };
  await drag(page, middle, [box.width / 2 - 10, 0]);
  await expect(page.getByTestId('readout')).toContainText(/Wed 6 Jan · Median \d+/);
  expect((await chart(page, 'trend').boundingBox()).y).toBe(box.y);
  await button(page.getByTestId('readout'), 'Close').tap();
  await expect(page.getByTestId('readout')).toBeHidden();
  await drag(page, middle, [0, 150]);
  await expect.poll(async () => (await chart(page, 'trend').boundingBox()).y).toBeGreaterThan(box.y + 50);
  await expect(page.getByTestId('readout')).toBeHidden();
});

test('a day opens its timeline, a mark opens its entry, and Back returns to the period', async ({ page }) => {
  await openCharts(page, these([valuesAt('2027-01-03T12:00:00+01:00', { carbsGrams: 70, note: '#pizza' })]));
  const days = await boxOf(chart(page, 'daily-bars'));
  await page.touchscreen.tap(days.x + days.width * 0.55, days.y + 60);
  await expect(periodName(page)).toHaveText('Sun 3 Jan 2027');
  const mark = await boxOf(page.getByTestId('timeline').locator('text').filter({ hasText: '70' }).last());
  await page.touchscreen.tap(mark.x + mark.width / 2, mark.y + mark.height / 2);
  await expect(field(page, 'Note')).toHaveValue('#pizza');
  await field(page, 'Carbs').fill('85');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('timeline')).toContainText('Carbs 85 g');
  await button(page, 'Back').tap();
  await expect(radio(page, '7 d')).toBeChecked();
});

test('the count of lows opens their list', async ({ page }) => {
  await openCharts(
    page,
    these([
      reading(hoursAgo(1), 61),
      reading(hoursAgo(2), 120),
      reading(hoursAgo(3), 130),
      reading(hoursAgo(400), 52),
    ]),
  );
  await figure(page, 'Lows').tap();
  await expect(page.getByRole('button', { name: /61\smg\/dL/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /(52|120)\smg\/dL/ })).toHaveCount(0);
});

test('a day sent from Search opens its timeline, also a second time', async ({ page }) => {
  await openApp(page, {
    path: `/charts?day=${dayNumber('2027-01-03')}`,
    fill: these([reading('2027-01-02T12:00:00+01:00', 100, { carbsGrams: 70, note: 'pizza' })]),
  });
  await expect(periodName(page)).toHaveText('Sun 3 Jan 2027');
  for (const length of ['30 d', '90 d']) {
    await radio(page, length).tap();
    await tab(page, 'Diary').tap();
    await button(page, 'Search').tap();
    await field(page, 'Search notes').fill('pizza');
    await page.getByRole('button', { name: /timeline/i }).tap();
    await expect(periodName(page)).toHaveText('Sat 2 Jan 2027');
  }
});

test('a Save elsewhere does not read the charts again until they are in front', async ({ page }) => {
  await page.addInitScript(() => {
    const send = Worker.prototype.postMessage;
    window.chartReads = 0;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source?.includes('GROUP BY context')) window.chartReads++;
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
  expect(await page.evaluate(() => window.chartReads)).toBe(1);
  await tab(page, 'Charts').tap();
  await expect(figure(page, 'Mean')).toContainText('110');
});

test('a failed read never looks like an empty period', async ({ page }) => {
  const storage = await controlStorage(page);
  await openCharts(page, generated);
  await figure(page, 'Mean').waitFor();
  await storage.fail(/GROUP BY context/, 'disk I/O error');
  await radio(page, '30 d').tap();
  await expect(page.getByText('could not be read')).toBeVisible();
  await storage.mend();
  await button(page, 'Try again').tap();
  await expect(figure(page, 'Readings')).toContainText('30 days');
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

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing in charts or tables, ${colorScheme}`, async ({ page }) => {
    const violations = async () =>
      (await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa']).analyze())
        .violations;
    await page.emulateMedia({ colorScheme });
    await openCharts(page, generated, 30);
    await expect(chart(page, 'daily-bars')).toHaveAccessibleName(/Averages: Carbs/);
    expect(await violations()).toEqual([]);
    for (const title of ['Typical day', 'Trend', 'Daily insulin and carbs'])
      await button(page, `${title}: show as a table`).click();
    expect(await violations()).toEqual([]);
    await page
      .getByTestId('trend')
      .getByRole('button', { name: /^Tue 5 Jan/ })
      .press('Enter');
    await expect(chart(page, 'timeline')).toHaveAccessibleName(/^Timeline\. 4\sreadings/);
    expect(await violations()).toEqual([]);
  });
}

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
    await expect(figure(page, 'Readings')).toContainText(`of ${days} days`);
    for (const id of ['typical-day', 'trend', 'daily-bars']) await expect(chart(page, id)).toBeVisible();
    expect(await page.locator('*').count()).toBeLessThan(1500);
  }
});
