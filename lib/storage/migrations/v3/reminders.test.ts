import { expect, test } from 'vitest';
import { saveReminder } from '@/lib/actions/reminders/edit';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { openTestDiary } from '@/tests/support/diary';
import { allFollowUps, allReminders } from '../../reminders';
import { MIGRATIONS } from '..';

const EVERY_DAY = 127;

/** An insulin whose id starts with "old" is archived. A reminder is [insulin, days, enabled], at 22:00. */
async function upgraded(format, insulins, reminders) {
  const sql = await openMemorySqlite();
  await sql.exec(`${MIGRATIONS.slice(0, format).join('\n')}; PRAGMA user_version = ${format}`);
  for (const id of insulins)
    await sql.run("INSERT INTO medications VALUES (?1, ?1, 'basal', NULL, ?1 LIKE 'old%')", [id]);
  for (const [index, [insulin, days = EVERY_DAY, enabled = 1]] of reminders.entries()) {
    const values = [`r${index}`, days, insulin, enabled];
    await sql.run("INSERT INTO reminders VALUES (?, 'basal', 1320, NULL, ?, 'bedtime', ?, ?)", values);
  }
  await sql.exec("INSERT INTO follow_ups VALUES ('r0', 'basal', 'bedtime', 1, 2)");
  return openTestDiary({ file: sql.bytes() });
}

// prettier-ignore
test.each([
  ['made before the only insulin', ['a'], [[null]], ['a 1234567']],
  ['naming an archived insulin, beside the only one', ['old', 'a'], [['old']], ['a 1234567']],
  ['with no insulin left', ['old'], [['old']], ['null 1234567']],
  ['each with its own insulin', ['a', 'b'], [['b'], ['a']], ['b 1234567', 'a 1234567']],
  ['set to always ring', ['a', 'b'], [[null]], ['null 1234567']],
  ['left alike by a deleted insulin', ['a'], [['a'], [null]], ['a 1234567']],
  ['alike on some days', ['a'], [['a', 0b11], ['a', 0b110], [null]], ['a 12', 'a 3', 'a 4567']],
  ['alike, but one is off', ['a'], [['a', EVERY_DAY, 0], [null]], ['a 1234567', 'a 1234567']],
])('reminders %s ring for the same insulin after the upgrade, and can be saved', async (_, insulins, old, expected) => {
  for (const format of [1, 2]) {
    const diary = await upgraded(format, insulins, old);
    expect(await allFollowUps(diary.sql)).toEqual([
      { prompt: { kind: 'basal', sourceId: 'r0', context: 'bedtime' }, sinceMs: 1, dueMs: 2 },
    ]);
    const reminders = await allReminders(diary.sql);
    expect(reminders.map(({ medicationId, weekdays }) => `${medicationId} ${weekdays.join('')}`)).toEqual(expected);
    for (const reminder of reminders) expect(await saveReminder(diary, { ...reminder, context: 'night' })).toBeNull();
  }
});

test.each([1, 2])('checks and a recheck of format %i are kept as they were', async (format) => {
  const sql = await openMemorySqlite();
  await sql.exec(`${MIGRATIONS.slice(0, format).join('\n')}; PRAGMA user_version = ${format};
    INSERT INTO reminders VALUES
      ('a', 'scheduled', 0, NULL, 3, 'night', NULL, 1), ('b', 'scheduled', 0, NULL, 64, 'bedtime', NULL, 1),
      ('c', 'postMeal', NULL, 60, 1, 'afterMeal', NULL, 1), ('d', 'postMeal', NULL, 90, 1, 'afterMeal', NULL, 0);
    INSERT INTO follow_ups VALUES ('low', 'recheck', NULL, 1, 2)`);
  const diary = await openTestDiary({ file: sql.bytes() });
  const check = { type: 'scheduled', minuteOfDay: 0, medicationId: null, enabled: true };
  const postMeal = { type: 'postMeal', weekdays: [1], context: 'afterMeal' };
  expect(await allReminders(diary.sql)).toEqual([
    { ...check, id: 'a', weekdays: [1, 2], context: 'night' },
    { ...check, id: 'b', weekdays: [7], context: 'bedtime' },
    { ...postMeal, id: 'c', offsetMinutes: 60, enabled: true },
    { ...postMeal, id: 'd', offsetMinutes: 90, enabled: false },
  ]);
  expect(await allFollowUps(diary.sql)).toEqual([
    { prompt: { kind: 'recheck', sourceId: 'low' }, sinceMs: 1, dueMs: 2 },
  ]);
});
