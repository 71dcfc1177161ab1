import { dayOf, HOUR_MS } from '@/lib/domain/time';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { putReminder } from '@/lib/storage/reminders';
import { addEntries, NOW, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { noteAt } from '@/tests/support/reminders';
import { button, openApp } from '../support/app';

const ago = (hours, values) => valuesAt(Date.parse(NOW) - hours * HOUR_MS, values);

async function fill(diary) {
  await fillDiary(diary, { count: 1500, sensor: true });
  await addEntries(diary, [
    ago(3, { glucoseMgdl: 400, carbsGrams: 125.5, note: 'Birthday #pizza' }),
    ago(2.8, { insulinUnits: 12.5, medicationId: RAPID.id }),
    { ...ago(2, { glucoseMgdl: 136, note: '#pizzahut' }), offsetMin: 330 },
    ago(0, { glucoseMgdl: 50, context: 'beforeMeal' }),
  ]);
  await putDiaryNote(diary.sql, 'note', ago(1, { note: 'Fever since the #pizza' }), 0);
}

async function fillOnceADay(diary) {
  const fasting = (_, days) => ago(days * 24 + 5, { glucoseMgdl: 150 - days * 3, context: 'fasting' });
  await addEntries(diary, Array.from({ length: 14 }, fasting));
  await putDiaryNote(diary.sql, 'note', ago(4, { note: 'Metformin 500' }), 0);
  await putReminder(diary.sql, noteAt('08:00', 'Metformin 500'));
}

async function empty({ page, t, settings, look }) {
  await openApp(page, { settings });
  await look('empty diary', page.getByText(t('diary.bringDiary')));
}

async function onceADay({ page, settings, look }) {
  await openApp(page, { settings, fill: fillOnceADay });
  await look('a diary of one reading a day', page.getByTestId('history'));
}

async function sensor({ page, t, settings, look, press }) {
  await openApp(page, { settings, fill });
  await look('diary', page.getByTestId('today'));
  await press('diary.calendar.title');
  await look('calendar', page.getByRole('dialog'));
  await page.getByRole('button', { name: t('diary.calendar.month', { name: '' }) }).click();
  await look('calendar months');
  await button(page.getByRole('dialog'), t('common.close')).click();
}

async function oneDay({ page, settings, look }) {
  const today = dayOf(valuesAt(NOW));
  await openApp(page, { path: `/entries?day=${today}`, settings, fill });
  await look('a day', page.getByTestId('entry'));
  await page.goto(`/entries?day=${today}&part=morning`);
  await look('a part of a day', page.getByTestId('entry'));
}

export const legs = [empty, onceADay, sensor, oneDay];
