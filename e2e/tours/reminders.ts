import { putReminder } from '@/lib/storage/reminders';
import { addEntries, BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { afterMeals, basalAt, checkAt, LEVEMIR, noteAt } from '@/tests/support/reminders';
import { button, closeDialog, field, openApp, radio, tab } from '../support/app';

async function fill(diary) {
  const reminders = [
    checkAt('12:40', { context: 'beforeMeal' }),
    basalAt('12:40', { medicationId: BASAL.id }),
    basalAt('20:00', { medicationId: LEVEMIR.id, enabled: false }),
    noteAt('12:40', 'Metformin 500'),
    afterMeals(90),
  ];
  for (const reminder of reminders) await putReminder(diary.sql, reminder);
  await addEntries(diary, [valuesAt(Date.parse(NOW) - 600_000, { glucoseMgdl: 62 })]);
}

const start = (page, settings, path) =>
  openApp(page, { path, settings, fill, medications: [RAPID, BASAL, LEVEMIR] });

async function recheckAndInsulins({ page, t, settings, look, named, dialog }) {
  await start(page, settings, '/');
  await named('reminders.recheck.offer', { minutes: 15 }).click();
  await named('reminders.eating.now').click();
  await look('recheck and Eating now', button(page, t('common.cancel')).nth(1));

  await tab(page, t('common.tabs.profile')).click();
  await named('profile.pages.medications').click();
  await look('medications', named('profile.medications.add'));
  await named('profile.medications.deleteOne', { name: BASAL.name }).click();
  await look('deleting an insulin', dialog);
  await closeDialog(page, t);

  await named('profile.medications.add').click();
  await field(dialog, t('profile.medications.name')).fill('Ozempic');
  await look('not an insulin', named('profile.medications.logAsNote'));
  await closeDialog(page, t);
}

async function reminders({ page, t, settings, look, named, dialog }) {
  await start(page, settings, '/profile/reminders');
  await look('reminders', page.getByTestId('reminder'));
  await named('reminders.add').click();
  await look('new reminder', dialog);
  await radio(dialog, t('reminders.kind.basal')).click();
  await look('new basal reminder', radio(dialog, BASAL.name));
  await radio(dialog, t('reminders.kind.note')).click();
  await look('new note reminder', field(dialog, t('reminders.form.text')));
  await closeDialog(page, t);

  await tab(page, t('common.tabs.index')).click();
  await page.clock.fastForward(Date.parse('2027-01-06T12:40:01+01:00') - (await page.evaluate('Date.now()')));
  await look('reminder banner', named('reminders.logNow'));
  await named('diary.addEntry').click();
  await look('reminder banner over the editor', named('common.save'));
}

export const legs = [recheckAndInsulins, reminders];
