import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp } from '../support/app';

async function fill(diary) {
  await fillDiary(diary, { count: 200 });
  for (const id of ['one', 'two'])
    await putDiaryNote(diary.sql, id, valuesAt(Date.parse(NOW) - 86_400_000, { note: 'Metformin 500' }), 0);
  const together = (values) => valuesAt(Date.parse(NOW) - 60_000, values);
  await addEntries(diary, [
    together({
      glucoseMgdl: 151,
      carbsGrams: 125.5,
      insulinUnits: 12.5,
      medicationId: 'rapid',
      note: 'Birthday #pizza',
    }),
    together({ insulinUnits: 14, medicationId: 'basal' }),
  ]);
}

export async function tour(page, t, settings, look) {
  const named = (key, values) => button(page, t(key, values)).last();
  const press = (key, values) => named(key, values).click();
  const dialog = page.getByRole('dialog');
  async function at(name, sign) {
    await sign.last().waitFor();
    await look(name);
  }

  await openApp(page, { settings, fill });
  await press('diary.addEntry');
  await at('editor', button(page, 'Metformin 500'));
  await button(page, 'Metformin 500').click();
  await at('usual note', named('editor.note.keep'));
  await field(page, t('common.glucose')).fill(settings.glucoseUnit === 'mmol' ? '30' : '600');
  await press('common.save');
  await at('is this right', dialog);
  await press('editor.slip.back');
  await page.getByRole('button', { name: t('editor.time.button', { when: '' }) }).click();
  await at('time card', page.getByLabel(t('editor.time.date'), { exact: true }));
  await field(page, t('common.glucose')).fill('900');
  await field(page, t('common.insulin')).fill('12.5');
  await press('common.save');
  await at('editor with problems', page.getByRole('alert'));
  await press('profile.medications.add');
  await field(page, t('profile.medications.name')).fill('hum');
  await at('new medication', dialog);
  await button(dialog, t('common.close')).click();
  await dialog.waitFor({ state: 'hidden' });
  await page.clock.fastForward('17:00');
  await at('old entry', named('editor.old.new'));
  await press('editor.old.new');
  await field(page, t('common.carbs')).fill('5');
  await button(page, t('common.close')).first().click();
  await at('discard', named('editor.discard.confirm'));
  await press('editor.discard.confirm');

  await page.getByTestId('hero').click();
  await at('two insulins', field(page, t('editor.secondInsulin')));
  await field(page, t('common.carbs')).fill('4');
  await press('common.save');
  await at('saved edit', named('common.undo'));
  await press('common.dismiss');

  await press('diary.addEntry');
  await field(page, t('common.carbs')).fill('6+1.5+18');
  await field(page, t('common.note')).fill('le');
  await at('a sum and a found meal', page.getByRole('button', { name: /^Lentil/ }));
  await page.getByRole('button', { name: t('editor.time.button', { when: '' }) }).click();
  await press('common.yesterday');
  await at('another day', named('editor.time.dayBack'));
  await press('common.save');
  const another = page.getByRole('button', { name: t('editor.addAnother', { day: '' }) });
  await at('add another', another);
  await another.click();
  await at('at the time', named('editor.time.dayBack'));
  await field(page, t('editor.time.typed')).fill('1930');
  await field(page, t('common.note')).fill('Changed basal #basal');
  await press('common.save');
  await at('only a note', named('editor.note.keep'));
  await press('editor.note.keep');
  await page
    .getByRole('button', { name: /Changed basal/ })
    .first()
    .click();
  await at('diary note', named('editor.note.chartsSince'));
}
