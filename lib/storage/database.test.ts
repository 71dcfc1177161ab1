import { setTimeout as pause } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { failureCause } from '../domain/failure';
import { insertEntries } from './entries';

const count = async (sql) => (await sql.all('SELECT count(*) AS n FROM entries'))[0].n;
const insert = (sql, id) => insertEntries(sql, [{ id, ...valuesAt(NOW, { glucoseMgdl: 100 }) }], 'manual', 0);

test('overlapping writes take turns, and a read never sees one that is later rolled back', async () => {
  const { db } = await openTestDiary();
  const heard = [];
  db.onChange((topics) => heard.push(...topics));
  const failing = db.write(['settings'], async (sql) => {
    await insert(sql, 'lost');
    await pause(5);
    throw new Error('halfway');
  });
  const between = db.read(count);
  const working = db.write(['entries'], (sql) => insert(sql, 'kept'));
  await expect(failing).rejects.toThrow('halfway');
  await working;
  expect([await between, await db.read(count), heard]).toEqual([0, 1, ['entries']]);
});

test('a full disk is named, loses nothing, and leaves the diary working', async () => {
  const diary = await openTestDiary();
  await diary.db.write([], (sql) => insert(sql, 'first'));
  await diary.sql.exec('PRAGMA max_page_count = 1');
  const many = Array.from({ length: 500 }, () => valuesAt(NOW, { carbsGrams: 5, note: 'x'.repeat(400) }));
  expect(await addEntries(diary, many).catch(failureCause)).toBe('storageFull');
  await diary.sql.exec('PRAGMA max_page_count = 100000');
  await addEntries(diary, many);
  expect(await diary.db.read(count)).toBe(501);
});

test.each([
  ['nothing in it', {}],
  ['glucose out of range', { glucoseMgdl: 601 }],
  ['a fraction of a mg/dL', { glucoseMgdl: 100.5 }],
  ['an unknown context', { glucoseMgdl: 100, context: 'lunch' }],
  ['negative carbs', { carbsGrams: -1 }],
  ['insulin without a medication', { insulinUnits: 4 }],
  ['an unknown medication', { insulinUnits: 4, medicationId: 'gone' }],
  ['too large a dose', { insulinUnits: 101, medicationId: RAPID.id }],
  ['too long a note', { glucoseMgdl: 100, note: 'x'.repeat(501) }],
])('the schema itself refuses an entry with %s', async (_, values) => {
  const diary = await openTestDiary({ medications: [RAPID] });
  await expect(addEntries(diary, [valuesAt(NOW, values)])).rejects.toThrow(/constraint|cannot store/i);
});
