import { at, addAll, meal } from '@/tests/support/periodRecords';
import { reading } from '@/tests/support/charts';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp, radio } from '../support/app';

/** A week with a sensor after weeks with a meter, with lows, a long note and a foreign time. */
async function fill(diary) {
  await fillDiary(diary, { count: 2000, sensor: true });
  await addAll(diary, {
    entries: [
      ...[20, 21, 22].flatMap((date) => [
        reading(`2026-12-${date}T08:00:00+01:00`, 60, { context: 'beforeMeal', carbsGrams: 125.5 }),
        reading(`2026-12-${date}T10:00:00+01:00`, 400, { context: 'afterMeal' }),
      ]),
      ...[20, 21, 22].map((date) => reading(`2026-12-${date}T14:00:00+01:00`, 150, { context: 'afterMeal' })),
      reading(at(6, '06:30'), 162, { context: 'fasting', note: 'Slept badly' }),
      meal(at(6, '09:40'), 125.5, 'Birthdaycakewithcreamandstrawberries at the office #birthday'),
      reading('2027-01-06T19:01:00+09:00', 40, { insulinUnits: 12.5, medicationId: 'rapid' }),
    ],
    notes: [
      ...[4, 5, 6].map((date) => [at(date, '06:00'), 'Metformin 500']),
      [at(6, '07:00'), 'Fever since last night, and a tablet for it #sick'],
    ],
  });
}

const start = (page, settings, path) =>
  openApp(page, { path, fill, settings: { ...settings, chartPeriod: 30 } });

/** Large text pushes the first row out of view, and so out of the list. */
async function firstRow(page, testId) {
  await page.getByTestId('rows').last().hover();
  while (!(await page.getByTestId(testId).count())) await page.mouse.wheel(0, 300);
  await page.getByTestId(testId).first().scrollIntoViewIfNeeded();
}

async function empty({ page, t, settings, look }) {
  await openApp(page, { path: '/lows', settings });
  await look('no lows', page.getByText(t('review.lows.noReadings')));
  await page.goto('/meals');
  await look('no meals', page.getByText(t('review.meals.none')));
  await page.goto('/day');
  await look('an empty day', button(page, t('review.timeline.add')));
}

async function lows({ page, settings, look }) {
  await start(page, settings, '/lows');
  await look('lows by hour', page.getByTestId('low-count'));
  await firstRow(page, 'low');
  await look('lows');
  await page.goto('/lows?repeat=time');
  await look('the lows that repeat', page.getByTestId('repeats'));
}

async function meals({ page, settings, look }) {
  await start(page, settings, '/meals');
  await look('meals on one scale', page.getByTestId('meal-medians'));
  await firstRow(page, 'meal');
  await look('meals');
}

async function readings({ page, settings, look }) {
  await start(page, settings, '/readings?context=fasting');
  await firstRow(page, 'reading');
  await look('a target’s readings');
}

async function logbook({ page, t, settings, look }) {
  await start(page, settings, '/logbook');
  await look('logbook', radio(page, t('charts.sources.meter')));
  await firstRow(page, 'logbook-note');
  await look('logbook days');
}

async function partsOfDay({ page, settings, look }) {
  await start(page, settings, '/days?part=morning');
  await look('a part of the day', page.getByTestId('slot-figures'));
  await firstRow(page, 'slot-day');
  await look('its days');
  await page.goto('/days?hour=8');
  await look('an hour', page.getByTestId('slot-figures'));
}

async function oneDay({ page, settings, look }) {
  await start(page, settings, '/day');
  await look('timeline', page.getByTestId('day-figures'));
  await firstRow(page, 'timeline-entry');
  await look('entries of the day');
}

async function search({ page, t, settings, look }) {
  await start(page, settings, '/search');
  await look('blank search', page.getByText(t('search.hintTitle')));
  const lows = page.getByRole('checkbox', { name: t('search.filter.lows') });
  await lows.click();
  await look('lows found', page.getByTestId('found-low'));
  await lows.click();
  await field(page, t('search.field')).fill('#birthday');
  await look('meals found', page.getByTestId('meal-trace'));
  await button(page, t('search.period.title')).click();
  await look('search period', page.getByRole('dialog'));
  await button(page, t('search.period.week')).click();
  await page.getByRole('checkbox', { name: t('search.filter.hasInsulin') }).click();
  await look('search with filters', page.getByRole('status'));
}

export const legs = [empty, lows, meals, readings, logbook, partsOfDay, oneDay, search];
