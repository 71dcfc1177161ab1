import { expect, test } from 'vitest';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { switchHealth } from '@/lib/actions/health/access';
import { removeMedication, saveMedication } from '@/lib/actions/profile/medications';
import { setCustomTarget } from '@/lib/actions/profile/targets';
import { deleteReminder, saveReminder } from '@/lib/actions/reminders/edit';
import { cancelRecheck, snoozeRing, startRecheck } from '@/lib/actions/reminders/followUps';
import { claimExactAlarmOffer } from '@/lib/actions/reminders/onlyOnce';
import { keepDraft, saveEntries } from '@/lib/actions/saveEntries';
import { changeSettings } from '@/lib/actions/settings';
import { entryById } from '@/lib/storage/entries';
import { fakeHealthStore } from './fakes/healthStore';
import { csvOf, importText } from './support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from './support/diary';
import { typedDraft } from './support/editor';
import { openSyncedDiary } from './support/health';
import { basalAt, checkAt } from './support/reminders';

const dose = (medicationId, insulinUnits) => valuesAt(NOW, { medicationId, insulinUnits });
const draftOf = (insulin) => ({ draft: typedDraft({ insulin }), changedAtMs: 1 });
const BASAL_REMINDER = basalAt('22:00', { medicationId: BASAL.id });
const RING = { requestId: 'ring', atMs: Date.parse(NOW), prompt: { kind: 'scheduled', sourceId: 'check' } };
const FILE = csvOf('2027-01-05T08:00:00+01:00,101,,,4,Humalog,rapid,');

const WRITES = {
  'a save of two insulins': (diary) => saveEntries(diary, [dose('rapid', 4), dose('basal', 14)], null),
  'an edit': (diary, { low }) => saveEntries(diary, [{ ...low, note: 'juice' }, dose('rapid', 1)], low),
  'a draft': (diary) => keepDraft(diary, draftOf('5')),
  'a delete': (diary, { low }) => deleteEntry(diary, low.id),
  'an undo': (diary, { deletedId }) => restoreEntry(diary, deletedId),
  'a purge': (diary) => purgeEntries(diary),
  'an import': (diary) => importText(diary, FILE),
  'a setting': (diary) => changeSettings(diary, { glucoseUnit: 'mmol', carbUnit: 'bu' }),
  'a target': (diary) => setCustomTarget(diary, 'fasting', { lowMgdl: 80, highMgdl: 120 }),
  'a new medication': (diary) => saveMedication(diary, { id: null, name: 'Pen', kind: 'rapid', rxcui: null }),
  'removing a medication': (diary) => removeMedication(diary, BASAL.id),
  'a new reminder': (diary) => saveReminder(diary, checkAt('07:00')),
  'removing a reminder': (diary) => deleteReminder(diary, BASAL_REMINDER.id),
  'a recheck': (diary, { low }) => startRecheck(diary, { ...low, id: 'another low' }),
  'cancelling a recheck': (diary, { low }) => cancelRecheck(diary, low),
  'a snooze': (diary) => snoozeRing(diary, RING),
  'the offer of exact alarms': (diary) => claimExactAlarmOffer(diary),
  'a health switch': (diary) => switchHealth(diary, fakeHealthStore(), 'read', true),
};

async function usedDiary() {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await changeSettings(diary, { healthWrite: true });
  const [lowId, deletedId] = await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 60 }), dose('rapid', 2)]);
  const low = await entryById(diary.sql, lowId);
  await deleteEntry(diary, deletedId);
  await saveReminder(diary, BASAL_REMINDER);
  await startRecheck(diary, low);
  await keepDraft(diary, draftOf('4'));
  return { diary, known: { low, deletedId } };
}

async function everyTable(all) {
  const tables = await all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Promise.all(tables.map(async ({ name }) => ({ name, rows: await all(`SELECT * FROM ${name}`) })));
}

/** Lets that many statements through, and fails the next. `countdown.left` is under zero once it has. */
function failAfter({ sql }, countdown) {
  for (const name of ['all', 'run', 'exec']) {
    const send = sql[name];
    sql[name] = (...args) =>
      countdown.left-- === 0 ? Promise.reject(new Error('disk I/O error')) : send(...args);
  }
  return countdown;
}

test.each(Object.entries(WRITES))(
  'whichever statement of %s fails, the caller is told and nothing changes',
  async (_, write) => {
    const { diary, known } = await usedDiary();
    const { all } = diary.sql;
    const before = await everyTable(all);
    const countdown = failAfter(diary, { left: -1 });

    let failures = 0;
    const attempt = () =>
      write(diary, known).then(
        () => null,
        (error) => error,
      );
    for (let error; (countdown.left = failures), (error = await attempt()); failures++) {
      expect(error.message).toBe('disk I/O error');
      expect(await everyTable(all)).toEqual(before);
    }
    expect(countdown.left, 'no failure was swallowed').toBe(0);
    expect(failures).toBeGreaterThanOrEqual(3);
    expect(await everyTable(all)).not.toEqual(before);
  },
);

test.each([
  ['kept', async () => {}, ['45 carbs']],
  ['deleted', (diary, id) => deleteEntry(diary, id).then(() => purgeEntries(diary)), []],
])(
  'whichever statement of a health sync fails, the next puts the store right for an entry that is %s',
  async (_, then, expected) => {
    for (let allowed = 0; ; allowed++) {
      const { diary, store, sync } = await openSyncedDiary();
      const [id] = await addEntries(diary, [valuesAt(NOW, { carbsGrams: 45 })]);
      store.sensorWrites(NOW, 110);
      const countdown = failAfter(diary, { left: allowed });
      const outcomes = Object.values(await sync());
      if (countdown.left >= 0) return expect(allowed).toBeGreaterThan(10);

      expect(outcomes).toContain('failed');
      await then(diary, id);
      expect(await sync()).toEqual({ write: null, read: null });
      expect(store.samples.map(({ value, kind }) => `${value} ${kind}`)).toEqual(expected);
      expect(await diary.sql.all("SELECT glucose_mgdl FROM entries WHERE source = 'health'")).toEqual([
        { glucose_mgdl: 110 },
      ]);
    }
  },
);
