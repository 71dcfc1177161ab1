import { saveReminder } from '@/lib/actions/reminders/edit';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { basalAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, tab } from '../support/app';

async function fill(diary) {
  await fillDiary(diary, { count: 5000, sensor: true });
  await addEntries(diary, [
    valuesAt(Date.parse(NOW) - 120_000, { glucoseMgdl: 400, carbsGrams: 125.5, note: 'Birthday #pizza' }),
    valuesAt(Date.parse(NOW) - 60_000, { glucoseMgdl: 50, context: 'beforeMeal' }),
  ]);
  await saveReminder(diary, basalAt('12:50'));
}

/** Walks through every screen and dialog in the language of `t`, and calls `look` with the name of each. */
export async function tour(page, t, settings, look) {
  const press = (key, values) => button(page, t(key, values)).first().click();
  const named = (key) => button(page, t(key)).first();
  async function at(name, sign) {
    await sign.first().waitFor();
    await look(name);
  }
  async function dialog(name) {
    await at(name, page.getByRole('dialog'));
    await button(page.getByRole('dialog'), t('common.close')).click();
  }

  await page.goto('/');
  await at('disclaimer', named('profile.onboarding.accept'));
  await press('profile.onboarding.accept');
  await radio(page, t('profile.targets.sets.ru')).click();
  await at('set-up', named('profile.onboarding.start'));
  await radio(page, t('profile.targets.sets.ada')).click();
  await press('profile.onboarding.start');
  await at('empty diary', page.getByTestId('hero'));
  await tab(page, t('common.tabs.charts')).click();
  await at('empty charts', page.getByTestId('statistics'));

  await openApp(page, { settings, fill });
  await at('diary', page.getByTestId('today'));
  await press('diary.calendar.title');
  await dialog('calendar');

  await press('diary.addEntry');
  await at('editor', field(page, t('common.glucose')));
  await page.getByRole('button', { name: t('editor.time.button', { when: '' }) }).click();
  await field(page, t('common.glucose')).fill('2');
  await field(page, t('common.insulin')).fill('12.5');
  await press('common.save');
  await at('editor with problems', page.getByRole('alert'));
  await press('editor.newMedication');
  await field(page, t('profile.medications.name')).fill('hum');
  await dialog('new medication');
  await press('common.close');
  await at('question', page.getByRole('dialog'));
  await press('editor.discard.confirm');
  await page.getByTestId('hero').click();
  await at('edit entry', named('common.delete'));
  await press('common.delete');
  await at('undo', named('common.undo'));
  await page
    .getByRole('button', { name: t('common.dismiss'), exact: true })
    .click({ timeout: 1000 })
    .catch(() => {});

  await press('search.title');
  await field(page, t('search.field')).fill('pizza');
  await at('search', page.getByTestId('meal-trace'));
  await press('common.back');

  await tab(page, t('common.tabs.charts')).click();
  await at('charts', page.getByTestId('typical-day'));
  await page.getByRole('button', { name: t('charts.figure.cv.label') }).click();
  await dialog('explanation');
  await press('charts.asTable', { title: t('charts.trend.title') });
  await at('chart table', named('charts.period.earlier'));
  await radio(page, t('charts.period.hours')).click();
  await at('timeline', page.getByTestId('timeline'));

  await tab(page, t('common.tabs.profile')).click();
  await at('profile', named('csv.import'));
  for (const name of ['targets', 'medications', 'sources', 'about', 'reminders']) {
    await press(`profile.pages.${name}`);
    await at(name, page.getByRole('heading', { level: 1, name: t(`profile.pages.${name}`) }));
    if (name !== 'reminders') await press('common.back');
  }
  await press('reminders.add');
  await dialog('new reminder');
  await page.clock.fastForward(Date.parse('2027-01-06T12:50:01+01:00') - (await page.evaluate('Date.now()')));
  await at('reminder banner', named('reminders.logNow'));
}
