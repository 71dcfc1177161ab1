import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { everyMinutes, hoursAgo, meterDays } from '@/tests/support/charts';
import { addEntries, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, openApp, radio } from '../support/app';
import { expect } from '../support/test';

/** Months with a meter, three days with a sensor as well, a tagged diary note and a lab result. */
async function fill(diary) {
  await fillDiary(diary, { count: 500 });
  const curve = Array.from({ length: 288 }, (_, index) => Math.round(240 + 190 * Math.sin(index / 9)));
  await addEntries(diary, everyMinutes(15, '2027-01-03T00:00:00+01:00', curve), 'csv');
  await putDiaryNote(diary.sql, 'note', { ...valuesAt(hoursAgo(200)), note: 'Changed #basal' }, 1);
  await putDiaryNote(diary.sql, 'lab', { ...valuesAt(hoursAgo(300)), note: '#a1c 7.2%' }, 1);
  await addEntries(diary, meterDays(60, [['09:30', 'afterMeal', (daysAgo) => 60 + 3 * daysAgo]]));
}

async function empty({ page, t, settings, look }) {
  await openApp(page, { path: '/charts', settings });
  await look('empty charts', button(page, t('charts.empty.log')));
}

async function figures({ page, t, settings, look, dialog }) {
  await openApp(page, { path: '/charts', fill, settings: { ...settings, chartPeriod: 30 } });
  await radio(page.getByTestId('trend'), t('common.context.fasting')).click();
  await look('charts', page.getByTestId('typical-day'));
  await radio(page, t('charts.sources.sensor')).click();
  await look('charts for the sensor');

  await page.getByRole('button', { name: new RegExp(`^${t('charts.figure.ea1c.label')},`) }).click();
  await look('explanation', dialog);
  await button(dialog, t('common.close')).click();
  await expect(dialog).toHaveCount(0);
}

async function periods({ page, t, settings, look, dialog }) {
  await openApp(page, { path: '/charts', fill, settings: { ...settings, chartPeriod: 30 } });
  await page.getByTestId('period-name').click();
  await look('period picker', dialog);
  await button(dialog, t('charts.period.lastYear')).click();
  await expect(dialog).toHaveCount(0);
  const asTable = button(page, t('charts.asTable', { title: t('charts.trend.week.title') }));
  await look('a year by week', asTable);
  await asTable.click();
  await look('chart table');

  await button(page, t('charts.period.earlier')).click();
  await look('an earlier period', button(page, `${t('common.today')}. ${t('charts.period.current')}`));
  await button(page, t('charts.period.later')).click();

  await radio(page, t('charts.period.hours')).click();
  await look('24 hours', page.getByTestId('timeline'));
}

export const legs = [empty, figures, periods];
