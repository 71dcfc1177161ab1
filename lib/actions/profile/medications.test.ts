import { expect, test } from 'vitest';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { entryScans } from '@/tests/support/queryPlans';
import { basalAt } from '@/tests/support/reminders';
import { allMedications, dropOrArchiveMedication } from '../../storage/medications';
import { allReminders } from '../../storage/reminders';
import { deleteEntry } from '../deleteEntry';
import { saveReminder } from '../reminders/edit';
import { removeMedication, saveMedication } from './medications';

const listOf = ({ db }) => db.read(allMedications);

async function diaryWithRapidDose() {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  const [entryId] = await addEntries(diary, [valuesAt(NOW, { insulinUnits: 4, medicationId: RAPID.id })]);
  return { ...diary, entryId };
}

test('two taps on Save add one medication, with its name tidied', async () => {
  const diary = await openTestDiary();
  const form = { name: "  My  pen'); --\0 ", kind: 'basal', rxcui: null };
  const [first, second] = await Promise.all([saveMedication(diary, form), saveMedication(diary, form)]);
  expect(first.name).toBe("My pen'); --");
  expect(second).toEqual(first);
  expect(await listOf(diary)).toEqual([first]);
});

test('a rename keeps the id that entries name', async () => {
  const diary = await diaryWithRapidDose();
  await saveMedication(diary, { ...RAPID, name: 'Fiasp pen' });
  expect(await listOf(diary)).toEqual([{ ...RAPID, name: 'Fiasp pen' }, BASAL]);
});

test('deleting archives one that entries use, and drops one that they do not', async () => {
  const diary = await diaryWithRapidDose();
  await removeMedication(diary, RAPID.id);
  await removeMedication(diary, BASAL.id);
  expect(await listOf(diary)).toEqual([{ ...RAPID, archived: true }]);
});

test('an entry that Undo could bring back keeps its medication', async () => {
  const diary = await diaryWithRapidDose();
  await deleteEntry(diary, diary.entryId);
  await removeMedication(diary, RAPID.id);
  expect(await listOf(diary)).toContainEqual({ ...RAPID, archived: true });
});

test('adding an archived one again brings it back', async () => {
  const diary = await diaryWithRapidDose();
  await removeMedication(diary, RAPID.id);
  await saveMedication(diary, { name: 'Fiasp', kind: 'rapid', rxcui: null });
  expect(await listOf(diary)).toEqual([RAPID, BASAL]);
});

test('correcting a name to that of an archived insulin leaves one, with all the doses and reminders', async () => {
  const lantus = { ...BASAL, name: 'Lantus' };
  const diary = await openTestDiary({ medications: [lantus] });
  const dose = ({ id }) => addEntries(diary, [valuesAt(NOW, { insulinUnits: 18, medicationId: id })]);
  await dose(lantus);
  await removeMedication(diary, lantus.id);
  const misspelt = await saveMedication(diary, { name: 'Lantos', kind: 'basal', rxcui: null });
  await dose(misspelt);
  await saveReminder(diary, basalAt('22:00', { medicationId: misspelt.id }));

  expect(await saveMedication(diary, { ...misspelt, name: 'Lantus' })).toEqual(lantus);
  expect(await listOf(diary)).toEqual([lantus]);
  expect(await diary.sql.all('SELECT medication_id AS id FROM entries')).toEqual([
    { id: lantus.id },
    { id: lantus.id },
  ]);
  expect(await allReminders(diary.sql)).toMatchObject([{ medicationId: lantus.id }]);
});

test('deleting does not scan the entries', async () => {
  const { sql } = await diaryWithRapidDose();
  expect(await entryScans(sql, (watched) => dropOrArchiveMedication(watched, BASAL.id))).toEqual([]);
});
