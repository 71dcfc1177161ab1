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

export async function tour(page, t, settings, look) {
  const stop = async (name, sign) => {
    await sign.first().waitFor();
    await look(name);
  };
  /** Large text pushes the first row out of view, and so out of the list. */
  async function rows(name, testId) {
    await page.getByTestId('rows').last().hover();
    while (!(await page.getByTestId(testId).count())) await page.mouse.wheel(0, 300);
    await page.getByTestId(testId).first().scrollIntoViewIfNeeded();
    await look(name);
  }

  await openApp(page, { path: '/lows', settings });
  await stop('no lows', page.getByText(t('review.lows.noReadings')));
  await page.goto('/meals');
  await stop('no meals', page.getByText(t('review.meals.none')));
  await page.goto('/day');
  await stop('an empty day', button(page, t('review.timeline.add')));

  await openApp(page, { path: '/lows', fill, settings: { ...settings, chartPeriod: 30 } });
  await stop('lows by hour', page.getByTestId('low-count'));
  await rows('lows', 'low');
  await page.goto('/lows?repeat=time');
  await stop('the lows that repeat', page.getByTestId('repeats'));

  await page.goto('/meals');
  await stop('meals on one scale', page.getByTestId('meal-medians'));
  await rows('meals', 'meal');

  await page.goto('/readings?context=fasting');
  await rows('a target’s readings', 'reading');

  await page.goto('/logbook');
  await stop('logbook', radio(page, t('charts.sources.meter')));
  await rows('logbook days', 'logbook-note');

  await page.goto('/days?part=morning');
  await stop('a part of the day', page.getByTestId('slot-figures'));
  await rows('its days', 'slot-day');
  await page.goto('/days?hour=8');
  await stop('an hour', page.getByTestId('slot-figures'));

  await page.goto('/day');
  await stop('timeline', page.getByTestId('day-figures'));
  await rows('entries of the day', 'timeline-entry');

  await page.goto('/search');
  await stop('blank search', page.getByText(t('search.hintTitle')));
  const lows = page.getByRole('checkbox', { name: t('search.filter.lows') });
  await lows.click();
  await stop('lows found', page.getByTestId('found-low'));
  await lows.click();
  await field(page, t('search.field')).fill('#birthday');
  await stop('meals found', page.getByTestId('meal-trace'));
  await button(page, t('search.period.title')).click();
  await stop('search period', page.getByRole('dialog'));
  await button(page, t('search.period.week')).click();
  await page.getByRole('checkbox', { name: t('search.filter.hasInsulin') }).click();
  await stop('search with filters', page.getByRole('status'));
}
