import { expect, test } from 'vitest';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { removeMedication, saveMedication } from '@/lib/actions/profile/medications';
import { setCustomTarget } from '@/lib/actions/profile/targets';
import { deleteReminder, saveReminder } from '@/lib/actions/reminders/edit';
import { cancelRecheck, startRecheck } from '@/lib/actions/reminders/followUps';
import { keepDraft, saveEntries } from '@/lib/actions/saveEntries';
import { changeSettings } from '@/lib/actions/settings';
import { entryById } from '@/lib/storage/entries';
import { csvOf, importText } from './support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from './support/diary';
import { typedDraft } from './support/editor';
import { basalAt, checkAt } from './support/reminders';

const dose = (medicationId, insulinUnits) => valuesAt(NOW, { medicationId, insulinUnits });
const draftOf = (insulin) => ({ draft: typedDraft({ insulin }), changedAtMs: 1 });
const BASAL_REMINDER = basalAt('22:00', { medicationId: BASAL.id });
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

test.each(Object.entries(WRITES))(
  'whichever statement of %s fails, the caller is told and nothing changes',
  async (_, write) => {
    const { diary, known } = await usedDiary();
    const { all } = diary.sql;
    const before = await everyTable(all);
    let callsLeft;
    for (const name of ['all', 'run', 'exec']) {
      const send = diary.sql[name];
      diary.sql[name] = (...args) =>
        callsLeft-- === 0 ? Promise.reject(new Error('disk I/O error')) : send(...args);
    }

    let failures = 0;
    const attempt = () =>
      write(diary, known).then(
        () => null,
        (error) => error,
      );
    for (let error; (callsLeft = failures), (error = await attempt()); failures++) {
      expect(error.message).toBe('disk I/O error');
      expect(await everyTable(all)).toEqual(before);
    }
    expect(callsLeft, 'no failure was swallowed').toBe(0);
    expect(failures).toBeGreaterThanOrEqual(3);
    expect(await everyTable(all)).not.toEqual(before);
  },
);
