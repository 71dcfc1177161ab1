import { expect, test } from 'vitest';
import { addEntries, NOW, openTestDiary, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { DAY_MS, HOUR_MS } from '../domain/time';
import { putDiaryNote, setNoteDeletedAt } from './diaryNotes';
import { lastLoggedLine } from './noteLines';

const NOW_MS = Date.parse(NOW);
const hoursAgo = (hours, values) => valuesAt(NOW_MS - hours * HOUR_MS, values);

test('a line is last logged by a diary note or an entry, but not by a mention, a deleted note or one to come', async () => {
  const diary = await openTestDiary();
  const keep = (hours, note) => putDiaryNote(diary.sql, `note ${hours}`, hoursAgo(hours, { note }), 0);
  const hoursSince = async () =>
    (NOW_MS - (await lastLoggedLine(diary.sql, 'Metformin', NOW_MS)).atMs) / HOUR_MS;
  await keep(60, 'metformin');
  for (let hours = 2; hours < 45; hours++) await keep(hours, 'Forgot metformin');
  await keep(-1, 'Metformin');
  await keep(1, 'Metformin');
  await setNoteDeletedAt(diary.sql, 'note 1', 1);
  expect(await hoursSince()).toBe(60);
  await addEntries(diary, [hoursAgo(50, { carbsGrams: 40, note: 'Porridge\nMetformin ' })]);
  expect(await hoursSince()).toBe(50);
});

test('the search stops 90 days back, and scans no entries', async () => {
  const { sql } = await openTestDiary();
  await putDiaryNote(sql, 'old', hoursAgo(0, { note: 'Ozempic' }), 0);
  const found = (days) => lastLoggedLine(sql, 'Ozempic', NOW_MS + days * DAY_MS);
  expect([await found(90), await found(91)]).toEqual([{ atMs: NOW_MS, offsetMin: 60 }, null]);
  expect(await entryScans(sql, (watched) => lastLoggedLine(watched, 'a', NOW_MS))).toEqual([]);
});
