import { expect, test } from 'vitest';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { entryScans } from '@/tests/support/queryPlans';
import { seededRandom } from '@/tests/support/random';
import { todaySpan } from '../domain/charts/period';
import { listItems } from '../domain/diary/items';
import { firstPage, nextPage } from '../domain/diary/paging';
import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS } from '../domain/time';
import { daysWithEntries } from './diaryDays';
import { putDiaryNote } from './diaryNotes';
import { readDiaryPage } from './diaryPages';

const TODAY = dayOf(valuesAt(NOW));
const TODAY_SPAN = todaySpan(valuesAt(NOW));
const readPage = (sql, request, openDays = []) => readDiaryPage(sql, request, openDays, TODAY_SPAN);
const TOP = firstPage(null);
const ON_SCREEN = 12;

const readingsEvery = (stepMs, count) =>
  Array.from({ length: count }, (_, index) =>
    valuesAt(Date.parse(NOW) - index * stepMs, { glucoseMgdl: 100 }),
  );

const DIARIES = {
  'four entries a day': [(diary) => fillDiary(diary, { count: 600 }), 200],
  'a sensor': [(diary) => fillDiary(diary, { count: 12_000, sensor: true }), 200],
  'one entry a month': [(diary) => addEntries(diary, readingsEvery(30 * DAY_MS, 200)), 200],
  '288 entries a day by hand': [(diary) => addEntries(diary, readingsEvery(5 * MINUTE_MS, 3000)), 3 * 289],
};

async function diaryOf(fill) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await fill(diary);
  return diary;
}

/** Scrolls as the list does, an item at a time, keeping its place by key as the page changes. */
async function openList(sql, startDay = null) {
  const list = { items: [], index: 0, mostItems: 0 };
  let page;
  async function load(request) {
    const { key } = list.items[list.index] ?? {};
    const lengthBefore = list.items.length;
    page = await readPage(sql, request, []);
    list.items = listItems(page, startDay);
    expect(list.items.length).not.toBe(lengthBefore);
    list.index = key ? list.items.findIndex((item) => item.key === key) : 0;
    list.mostItems = Math.max(list.mostItems, list.items.length);
  }
  async function settle() {
    for (let loads = 0; ; loads++) {
      const endIndex = Math.min(list.index + ON_SCREEN, list.items.length - 1);
      const request = nextPage(page, list.items, { startIndex: list.index, endIndex });
      if (!request) return;
      expect(loads).toBeLessThan(3);
      await load(request);
    }
  }
  list.keysPassed = async (step) => {
    const keys = [];
    for (; list.items[list.index]; list.index += step) {
      await settle();
      keys.push(list.items[list.index].key);
    }
    list.index -= step;
    return keys;
  };
  await load(firstPage(startDay));
  return list;
}

test.each(Object.entries(DIARIES))(
  'scrolling to the end of %s and back passes every row once, and loads few at a time',
  async (_, [fill, mostItems]) => {
    const { sql } = await diaryOf(fill);
    const whole = listItems(await readPage(sql, { topDay: null, rows: 1e6 }, []), null).map(({ key }) => key);
    const list = await openList(sql);
    expect(await list.keysPassed(1)).toEqual(whole);
    expect(await list.keysPassed(-1)).toEqual(whole.reverse());
    expect(list.mostItems).toBeLessThanOrEqual(mostItems);
  },
);

test.each([
  ['a day with entries', TODAY - 90, 'entry'],
  ['an empty day', TODAY - 100, 'nothing'],
  ['a day before the diary began', TODAY - 9000, 'nothing'],
])('going to %s starts there, and scrolls up to the hero', async (_, day, kind) => {
  const { sql } = await diaryOf(DIARIES['one entry a month'][0]);
  const list = await openList(sql, day);
  expect(list.items.slice(0, 2)).toMatchObject([
    { kind: 'day', day },
    { kind, day },
  ]);
  expect((await list.keysPassed(-1)).at(-1)).toBe('summary');
});

test('an open sensor row lists its readings after the day’s own entries', async () => {
  const { sql } = await diaryOf((diary) => fillDiary(diary, { count: 2000, sensor: true }));
  const kinds = async (openDays) =>
    listItems(await readPage(sql, TOP, openDays), null)
      .filter(({ day }) => day === TODAY - 1)
      .map(({ kind }) => kind);
  const closed = ['day', 'entry', 'entry', 'entry', 'entry', 'sensor'];
  expect(await kinds([])).toEqual(closed);
  expect(await kinds([TODAY - 1])).toEqual([...closed, ...Array(288).fill('entry')]);
});

test('the list and the calendar scan no entries', async () => {
  const diary = await diaryOf(DIARIES['four entries a day'][0]);
  const scans = await entryScans(diary.sql, async (sql) => {
    await readPage(sql, TOP, []);
    await readPage(sql, { ...TOP, topDay: TODAY - 50 }, [TODAY - 50]);
    await daysWithEntries(sql, { firstDay: TODAY - 30, lastDay: TODAY });
  });
  expect(scans).toEqual([]);
});

test('opening a long sensor diary reads the same as opening one week', async () => {
  async function opened(days) {
    const diary = await diaryOf((empty) =>
      addEntries(empty, readingsEvery(5 * MINUTE_MS, days * 288), 'csv'),
    );
    await fillDiary(diary, { count: 28 });
    const sizes = [];
    const all = async (query, params) => {
      const rows = await diary.sql.all(query, params);
      sizes.push(rows.length);
      return rows;
    };
    const { days: read } = await readPage({ all }, TOP, []);
    return { sizes, readings: read.map(({ sensor }) => sensor.mgdl.length) };
  }
  expect(await opened(process.env.EXHAUSTIVE ? 365 : 30)).toEqual(await opened(8));
});

test('diary notes count towards a page’s rows, so thousands of them are not all read', async () => {
  const diary = await openTestDiary();
  for (let hours = 0; hours < 300; hours++) {
    const note = valuesAt(Date.parse(NOW) - hours * HOUR_MS, { note: 'Tablet' });
    await putDiaryNote(diary.sql, `note ${hours}`, note, 0);
  }
  expect((await readPage(diary.sql, TOP)).days.map(({ notes }) => notes.length)).toEqual([24, 13]);
});

test('with flights, wrong clocks and diary notes, scrolling passes each row once, under one Today', async () => {
  for (let seed = 1; seed <= 15; seed++) {
    const random = seededRandom(seed);
    const diary = await openTestDiary();
    const rows = Array.from({ length: random.between(20, 160) }, (_, index) => ({
      ...valuesAt(Date.parse(NOW) + random.between(-80, 40) * HOUR_MS, { glucoseMgdl: 100, note: 'x' }),
      id: `row ${index}`,
      offsetMin: random.pick([-600, 60, 540, 840]),
    }));
    await addEntries(diary, rows.slice(5));
    for (const note of rows.slice(0, 5)) await putDiaryNote(diary.sql, note.id, note, 0);

    const keys = await (await openList(diary.sql)).keysPassed(1);
    expect(keys.filter((key) => key.startsWith('row')).sort()).toEqual(rows.map(({ id }) => id).sort());
    expect(new Set(keys).size).toBe(keys.length);
    const aboveToday = keys.slice(0, keys.indexOf(`day ${TODAY}`));
    expect(rows.filter(({ id, atMs }) => aboveToday.includes(id) && atMs <= Date.parse(NOW))).toEqual([]);
  }
});
