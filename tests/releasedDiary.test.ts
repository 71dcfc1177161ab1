import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { restoreEntry } from '@/lib/actions/deleteEntry';
import { syncHealth } from '@/lib/actions/health/access';
import { undoImport } from '@/lib/actions/csv/undoImport';
import { claimExactAlarmOffer } from '@/lib/actions/reminders/onlyOnce';
import { BLANK_SEARCH } from '@/lib/domain/search/search';
import { ALL_TIME, dayOf, MINUTE_MS } from '@/lib/domain/time';
import { diaryDays } from '@/lib/storage/diaryDays';
import { readDraft } from '@/lib/storage/draft';
import { entryById } from '@/lib/storage/entries';
import { allMedications } from '@/lib/storage/medications';
import { readingSeries } from '@/lib/storage/readings';
import { allFollowUps, allReminders } from '@/lib/storage/reminders';
import { readReportOptions } from '@/lib/storage/report';
import { findEntries } from '@/lib/storage/search';
import { readSettings } from '@/lib/storage/settings';
import { readCounters } from '@/lib/storage/usage';
import { restoreBytes } from './support/backup';
import { fakeHealthStore } from './fakes/healthStore';
import { csvOf, exportText, importText } from './support/csv';
import { NOW, openTestDiary } from './support/diary';
import { resolved } from './support/editor';
import { afterMeals, basalAt, checkAt, noteAt } from './support/reminders';

// Each release's own actions wrote its files. They stand for the diaries and backups on
// people's phones, so they are never made again: if a test here fails, mend the migration.
const fixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url));
const NOW_MS = Date.parse(NOW);

const openReleased = (format = 1) => openTestDiary({ file: gunzipSync(fixture(`diary-v${format}.db.gz`)) });

test.each([1, 2, 3])('format %i is sound, and ends with the same schema as a new diary', async (format) => {
  const schemaOf = ({ sql }) => sql.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  const diary = await openReleased(format);
  expect(await schemaOf(diary)).toEqual(await schemaOf(await openTestDiary()));
  expect(await diary.sql.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await diary.sql.all('PRAGMA foreign_key_check')).toEqual([]);
});

test('every entry keeps its time, offset, values, insulin and note', async () => {
  expect((await exportText(await openReleased())).split('\r\n').slice(1, -1)).toEqual([
    '2026-06-10T07:00:00+12:00,95,fasting,,,,,Café in Auckland #travel',
    '2026-11-02T22:00:00-03:30,,,,12.35,Левемир,basal,',
    '2026-11-03T03:00:00-03:30,260,,,,,,',
    '2027-01-05T22:00:00+01:00,,,,14,Tresiba,basal,',
    '2027-01-06T03:05:00+01:00,110,,,,,,',
    '2027-01-06T07:30:12.450+01:00,151,beforeMeal,37.5,4.5,Fiasp,rapid,"Ёжик 🍕\n#Pizza"',
    '2027-01-06T12:20:00+01:00,62,other,,,,,',
  ]);
});

test('the list has each day with its totals, and each entry with its source', async () => {
  const { sql } = await openReleased();
  const days = await diaryDays(sql, { firstDay: 0, lastDay: dayOf({ atMs: NOW_MS, offsetMin: 60 }) });
  expect(days.map(({ entries }) => entries.map(({ source }) => source).join())).toEqual([
    'csv',
    'csv',
    'csv',
    'manual',
    'health,manual,manual',
  ]);
  expect(days.at(-1)).toMatchObject({ carbsGrams: 37.5, rapidUnits: 4.5, basalUnits: null });
  expect(await entryById(sql, 'meal')).toMatchObject({ createdAt: NOW_MS, updatedAt: NOW_MS + 1 });
});

test.each([
  [{ text: 'cafe' }, 95],
  [{ text: 'ежик' }, 151],
  [{ tag: '#pizza' }, 151],
  [{ level: 'lows' }, 62],
  [{ level: 'highs' }, 260],
])('a search for %j finds its entry', async (search, glucoseMgdl) => {
  const { sql } = await openReleased();
  const found = await findEntries(
    sql,
    { ...BLANK_SEARCH, ...search },
    { medications: [], unit: 'mgdl', limit: 9 },
  );
  expect(found.entries).toMatchObject([{ glucoseMgdl }]);
});

test('a deleted entry can still be restored, and an edited one is known by its earlier values', async () => {
  const diary = await openReleased();
  await restoreEntry(diary, 'mistake');
  expect(await entryById(diary.sql, 'mistake')).toMatchObject({ carbsGrams: 20, note: 'By mistake' });
  const beforeItsEdit = csvOf('2027-01-06T07:30:12.450+01:00,151,beforeMeal,37.5,4,Fiasp,rapid,');
  expect(await importText(diary, beforeItsEdit)).toMatchObject({ imported: 0, alreadyPresent: 1 });
});

test('settings, targets, medications and counters are whole', async () => {
  const { sql } = await openReleased();
  expect(await readSettings(sql)).toMatchObject({
    glucoseUnit: 'mmol',
    carbUnit: 'bu',
    gramsPerBU: 10,
    diabetesType: 'type1',
    targetSet: 'custom',
    individualA1c: 7,
    disclaimerAccepted: true,
    onboarded: true,
    healthWrite: true,
    healthRead: true,
    analyticsOn: true,
    lastHealthImport: NOW_MS,
    chartPeriod: 30,
  });
  expect((await readSettings(sql)).customTargets).toMatchObject({
    fasting: { lowMgdl: 85, highMgdl: 120 },
    afterMeal: { lowMgdl: 90, highMgdl: 160 },
  });
  expect(await allMedications(sql)).toMatchObject([
    { id: 'rapid', name: 'Fiasp', kind: 'rapid', rxcui: '1986351', archived: false },
    { id: 'basal', name: 'Tresiba', kind: 'basal', rxcui: null, archived: false },
    { id: 'former', name: 'Левемир', kind: 'basal', rxcui: null, archived: true },
  ]);
  expect(await readCounters(sql)).toEqual([
    { name: 'entrySaved', count: 5 },
    { name: 'csvExported', count: 1 },
    { name: 'csvImported', count: 1 },
  ]);
});

test('reminders, a snooze and a recheck are whole, and what was offered once stays offered', async () => {
  const diary = await openReleased();
  expect(await allReminders(diary.sql)).toMatchObject([
    checkAt('12:00', { id: 'check', weekdays: [1, 3, 7], context: 'beforeMeal' }),
    basalAt('22:00', { id: 'nightly', medicationId: 'basal' }),
    afterMeals(90, { id: 'afterMeals', enabled: false }),
  ]);
  const dueMs = NOW_MS + 15 * MINUTE_MS;
  expect(await allFollowUps(diary.sql)).toMatchObject([
    { prompt: { kind: 'scheduled', sourceId: 'check' }, sinceMs: NOW_MS - 49 * MINUTE_MS, dueMs },
    { prompt: { kind: 'recheck', sourceId: 'low' }, sinceMs: NOW_MS - 9 * MINUTE_MS + 1, dueMs },
  ]);
  expect(await claimExactAlarmOffer(diary)).toBe(false);
});

test('health sync sends only what was owed, and brings back no reading that it has seen', async () => {
  const diary = await openReleased();
  const store = fakeHealthStore();
  store.sensorWrites('2027-01-06T03:00:00+01:00', 45);
  store.sensorWrites('2027-01-06T03:05:00+01:00', 110);
  for (const access of ['write', 'read']) {
    await store.requestAccess(access);
    expect(await syncHealth(diary, store, access)).toBeNull();
  }
  expect(store.samples.map(({ entryId, value }) => `${entryId} ${value}`).sort()).toEqual([
    'low 62',
    'meal 151',
    'meal 37.5',
    'meal 4.5',
  ]);
  expect((await readingSeries(diary.sql, ALL_TIME)).mgdl).toEqual([95, 260, 110, 151, 62]);
});

test('the kept draft still saves as it was typed', async () => {
  const { draft, changedAtMs } = await readDraft((await openReleased()).sql);
  expect([changedAtMs, draft.original.id]).toEqual([NOW_MS, 'meal']);
  const { entries, problems } = resolved(draft);
  expect(problems).toEqual({});
  expect(entries).toMatchObject([
    { glucoseMgdl: 151, context: 'beforeMeal', carbsGrams: 45, insulinUnits: 4.5, note: 'Half typed' },
    { atMs: draft.original.atMs, insulinUnits: 2, medicationId: 'basal' },
  ]);
});

const rowsOf = async (diary) => (await exportText(diary)).split('\r\n').slice(1, -1);

async function openFrom(kind, format) {
  if (kind === 'diary') return openReleased(format);
  const diary = await openTestDiary();
  await restoreBytes(diary, fixture(`diary-v${format}.diarybackup`));
  return diary;
}

describe('format 2', () => {
  test.each(['diary', 'backup'])('its %s keeps entries, diary notes and choices', async (kind) => {
    const diary = await openFrom(kind, 2);
    expect(await rowsOf(diary)).toEqual([
      '2027-01-04T03:00:00+01:00,110,,,,,,',
      '2027-01-04T22:00:00+01:00,,,,14,Degludec,basal,',
      '2027-01-05T12:00:00+09:00,,note,,,,,Fever #ill',
      '2027-01-05T07:30:00+01:00,151,fasting,37.5,4.5,Fiasp,rapid,Ёжик #Pizza',
    ]);
    expect(await readSettings(diary.sql)).toMatchObject({ glucoseUnit: 'mmol', targetSet: 'custom' });
    expect((await readSettings(diary.sql)).customTargets).toEqual({
      fasting: { lowMgdl: 85, highMgdl: 120 },
    });
    expect(await allReminders(diary.sql)).toMatchObject([{ id: 'nightly', medicationId: 'basal' }]);
    expect(await readReportOptions(diary.sql)).toEqual({
      name: 'A. Name',
      questions: 'Night lows?',
      isSummaryOnly: true,
    });
    const again = await importText(diary, csvOf('2027-01-04T22:00:00+01:00,,,,14,Tresiba,basal,'));
    expect(again.imported).toBe(0);
  });

  test('its last import can still be undone, and its draft still adds up', async () => {
    const diary = await openReleased(2);
    await undoImport(diary);
    expect((await rowsOf(diary)).map((row) => row.slice(0, 10))).toEqual(['2027-01-05', '2027-01-05']);
    expect(resolved((await readDraft(diary.sql)).draft).entries).toMatchObject([{ carbsGrams: 78 }]);
  });
});

describe('format 3', () => {
  test.each(['diary', 'backup'])('its %s keeps entries, choices, corrections and deletes', async (kind) => {
    const diary = await openFrom(kind, 3);
    expect(await rowsOf(diary)).toEqual([
      '2027-01-04T22:00:00+01:00,,,,14,Degludec,basal,',
      '2027-01-05T12:00:00+09:00,,note,,,,,Metformin',
      '2027-01-05T07:30:00+01:00,151,fasting,37.5,4,Fiasp,rapid,Ёжик #low-carb',
      '2027-01-05T22:00:00+01:00,120,bedtime,,,,,',
    ]);
    expect(await readSettings(diary.sql)).toMatchObject({
      glucoseUnit: 'mmol',
      targetSet: 'custom',
      customTargets: { fasting: { highMgdl: 95, isUnder: true }, bedtime: { lowMgdl: 90, highMgdl: 150 } },
    });
    expect(await allReminders(diary.sql)).toMatchObject([
      noteAt('08:00', 'Metformin', { id: 'tablet' }),
      basalAt('22:00', { id: 'nightly' }),
    ]);
    expect(await readReportOptions(diary.sql)).toMatchObject({ questions: 'Night lows?' });
    const gone = csvOf('2027-01-05T07:30:00+01:00,,,,40,Fiasp,rapid,', '2027-01-05T15:00:00+01:00,48');
    expect(await importText(diary, gone)).toMatchObject({ imported: 0, alreadyPresent: 1, deleted: 1 });
  });

  test('its last import can still be undone, and its draft still saves', async () => {
    const diary = await openReleased(3);
    await undoImport(diary);
    expect((await rowsOf(diary)).slice(2)).toEqual(['2027-01-05T22:00:00+01:00,120,,,,,,']);
    expect(resolved((await readDraft(diary.sql)).draft).entries).toMatchObject([
      { carbsGrams: 78, note: 'Half typed' },
    ]);
  });
});
