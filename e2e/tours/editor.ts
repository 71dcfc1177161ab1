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

async function newEntry({ page, t, settings, look, named, press, dialog }) {
  await openApp(page, { settings, fill });
  await press('diary.addEntry');
  await look('editor', button(page, 'Metformin 500'));
  await button(page, 'Metformin 500').click();
  await look('usual note', named('editor.note.keep'));
  await field(page, t('common.glucose')).fill(settings.glucoseUnit === 'mmol' ? '30' : '600');
  await press('common.save');
  await look('is this right', dialog);
  await press('editor.slip.back');
  await page.getByRole('button', { name: t('editor.time.button', { when: '' }) }).click();
  await look('time card', page.getByLabel(t('editor.time.date'), { exact: true }));
  await field(page, t('common.glucose')).fill('900');
  await field(page, t('common.insulin')).fill('12.5');
  await press('common.save');
  await look('editor with problems', page.getByRole('alert'));
  await press('profile.medications.add');
  await field(page, t('profile.medications.name')).fill('hum');
  await look('new medication', dialog);
  await button(dialog, t('common.close')).click();
  await dialog.waitFor({ state: 'hidden' });
  await page.clock.fastForward('17:00');
  await look('old entry', named('editor.old.new'));
  await press('editor.old.new');
  await field(page, t('common.carbs')).fill('5');
  await button(page, t('common.close')).first().click();
  await look('discard', named('editor.discard.confirm'));
}

async function edit({ page, t, settings, look, named, press }) {
  await openApp(page, { settings, fill });
  await page.getByTestId('hero').click();
  await look('two insulins', field(page, t('editor.secondInsulin')));
  await field(page, t('common.carbs')).fill('4');
  await press('common.save');
  await look('saved edit', named('common.undo'));
}

async function earlierDay({ page, t, settings, look, named, press }) {
  await openApp(page, { settings, fill });
  await press('diary.addEntry');
  await field(page, t('common.carbs')).fill('6+1.5+18');
  await field(page, t('common.note')).fill('le');
  await look('a sum and a found meal', page.getByRole('button', { name: /^Lentil/ }));
  await page.getByRole('button', { name: t('editor.time.button', { when: '' }) }).click();
  await press('common.yesterday');
  await look('another day', named('editor.time.dayBack'));
  await press('common.save');
  const another = page.getByRole('button', { name: t('editor.addAnother', { day: '' }) });
  await look('add another', another);
  await another.click();
  await look('at the time', named('editor.time.dayBack'));
  await field(page, t('editor.time.typed')).fill('1930');
  await field(page, t('common.note')).fill('Changed basal #basal');
  await press('common.save');
  await look('only a note', named('editor.note.keep'));
  await press('editor.note.keep');
  await page
    .getByRole('button', { name: /Changed basal/ })
    .first()
    .click();
  await look('diary note', named('editor.note.chartsSince'));
}

export const legs = [newEntry, edit, earlierDay];
