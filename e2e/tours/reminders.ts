import { putReminder } from '@/lib/storage/reminders';
import { addEntries, BASAL, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { afterMeals, basalAt, checkAt, LEVEMIR, noteAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, tab } from '../support/app';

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

export async function tour(page, t, settings, look) {
  const named = (key, values) => button(page, t(key, values)).first();
  const dialog = page.getByRole('dialog');
  async function at(name, sign) {
    await sign.first().waitFor();
    await look(name);
  }
  async function closeDialog() {
    await button(dialog, t('common.close')).click();
    await dialog.waitFor({ state: 'hidden' });
  }

  await openApp(page, { settings, fill, medications: [RAPID, BASAL, LEVEMIR] });
  await named('reminders.recheck.offer', { minutes: 15 }).click();
  await named('reminders.eating.now').click();
  await at('recheck and Eating now', button(page, t('common.cancel')).nth(1));

  await tab(page, t('common.tabs.profile')).click();
  await named('profile.pages.medications').click();
  await at('medications', named('profile.medications.add'));
  await named('profile.medications.deleteOne', { name: BASAL.name }).click();
  await at('deleting an insulin', dialog);
  await closeDialog();

  await named('profile.medications.add').click();
  await field(dialog, t('profile.medications.name')).fill('Ozempic');
  await at('not an insulin', named('profile.medications.logAsNote'));
  await closeDialog();

  await page.goto('/profile/reminders');
  await at('reminders', page.getByTestId('reminder'));
  await named('reminders.add').click();
  await at('new reminder', dialog);
  await radio(dialog, t('reminders.kind.basal')).click();
  await at('new basal reminder', radio(dialog, BASAL.name));
  await radio(dialog, t('reminders.kind.note')).click();
  await at('new note reminder', field(dialog, t('reminders.form.text')));
  await closeDialog();

  await tab(page, t('common.tabs.index')).click();
  await page.clock.fastForward(Date.parse('2027-01-06T12:40:01+01:00') - (await page.evaluate('Date.now()')));
  await at('reminder banner', named('reminders.logNow'));
  await named('diary.addEntry').click();
  await at('reminder banner over the editor', named('common.save'));
}
