import { sendReport } from '@/lib/actions/sendReport';
import { todaySpan } from '@/lib/domain/charts/period';
import { DAY_PARTS } from '@/lib/domain/dayParts';
import { monthInYear, monthOf, monthsAround, weeksOf } from '@/lib/domain/diary/calendar';
import { textParts } from '@/lib/domain/diary/highlight';
import { historyChart } from '@/lib/domain/diary/historyChart';
import { listItems, partItems } from '@/lib/domain/diary/items';
import { lastLoggedRows } from '@/lib/domain/diary/lastLogged';
import { isAhead, isStale } from '@/lib/domain/diary/latest';
import { firstPage, nextPage } from '@/lib/domain/diary/paging';
import { dayParam } from '@/lib/domain/diary/params';
import { changeWords, dayWords, foreignOffset, historyWords, sensorWords } from '@/lib/domain/diary/words';
import { isTooLong, paperIn } from '@/lib/domain/report/options';
import { targetsFor } from '@/lib/domain/targets';
import { dayOf, HOUR_MS } from '@/lib/domain/time';
import { diaryDays, sensorEntries } from '@/lib/storage/diaryDays';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { readDiaryPage } from '@/lib/storage/diaryPages';
import { readSummary } from '@/lib/storage/diarySummary';
import { newestDoses } from '@/lib/storage/doses';
import { writeReportOptions } from '@/lib/storage/report';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt, ZONE } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { fillDiary } from '@/tests/support/generatedDiary';

const now = valuesAt(NOW);
const today = dayOf(now);
const targets = targetsFor({ targetSet: 'ada' }, {});
const ENGLISH = testFormat({ targets });
const RUSSIAN = testFormat({ targets, language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' });

const ago = (hours, values) => valuesAt(now.atMs - hours * HOUR_MS, values);
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** A fasting reading and a tablet on each of 14 days. */
async function onceADay() {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await addEntries(
    diary,
    times(14, (days) => ago(days * 24 + 5, { glucoseMgdl: 160 - days * 8, context: 'fasting' })),
  );
  const notes = [
    ...times(14, (days) => ago(days * 24 + 4, { note: 'Metformin 500' })),
    ago(40, { note: '#a1c 7.1%' }),
  ];
  for (const note of notes) await putDiaryNote(diary.sql, diary.newId(), note, 0);
  return diary;
}

/** The same, with meals, doses and a sensor on the last two days, and a low over midnight. */
async function withSensor() {
  const diary = await onceADay();
  await fillDiary(diary, { count: 600, sensor: true });
  await addEntries(
    diary,
    times(12, (index) => ago(13 - index / 12 + 0.04, { glucoseMgdl: 50 })),
    'csv',
  );
  await addEntries(diary, [
    ago(3, { glucoseMgdl: 190, context: 'afterMeal', note: 'A long note. '.repeat(30) }),
  ]);
  return diary;
}

async function reportOf(diary, wording, length) {
  let html;
  await writeReportOptions(diary.sql, { name: 'Имя', questions: 'Why?\nWhen?', isSummaryOnly: false });
  const printer = { render: async (source) => (html = source), share: async () => {} };
  const request = {
    period: { length, lastDay: null },
    paper: paperIn('US'),
    delivery: 'share',
    onProgress() {},
  };
  await sendReport(diary, printer, { ...wording, ...request });
  return html;
}

export const scenarios = {
  async 'the top of a once-a-day Diary'() {
    const { latest, history, ...figures } = await readSummary((await onceADay()).sql, now);
    const box = { left: 0, top: 0, width: 300, height: 60 };
    return [ENGLISH, RUSSIAN].map((wording) => [
      figures,
      changeWords(latest, wording),
      historyWords(history, today, wording),
      historyChart(history, now.atMs, box, wording.format),
      isStale(latest[0], now.atMs),
      isAhead(latest[0], now.atMs),
    ]);
  },
  async 'a sensor’s list, its parts of the day and its last doses'() {
    const { sql } = await withSensor();
    const page = await readDiaryPage(sql, firstPage(null), [today], todaySpan(now));
    const items = listItems(page, today - 1);
    const [diaryDay] = await diaryDays(sql, { firstDay: today, lastDay: today });
    const wholeDay = { diaryDay, readings: await sensorEntries(sql, today) };
    const lines = [{ text: 'Metformin 500', loggedAt: ago(4) }];
    return [
      items.map(({ key }) => key),
      nextPage(page, items, { startIndex: 0, endIndex: items.length - 1 }),
      page.days.map((day) => [dayWords(day, RUSSIAN), day.sensor && sensorWords(day.sensor, RUSSIAN)]),
      DAY_PARTS.map((part) => partItems(wholeDay, today, part, false)),
      lastLoggedRows(await newestDoses(sql), lines, now, ZONE, RUSSIAN),
    ];
  },
  'the calendar, highlights and offsets': async () => [
    weeksOf(monthOf(dayParam(String(today))), 1),
    monthsAround(today),
    monthInYear(monthOf(today), monthOf(today, -14)),
    textParts('Café and Ёжик #pizza', ['cafe', 'еж']),
    foreignOffset({ ...now, offsetMin: 345 }, ZONE),
  ],
  'a meter’s report': async () => reportOf(await onceADay(), RUSSIAN, 14),
  async 'a sensor’s report, alone and beside a meter'() {
    const diary = await withSensor();
    const isNameTooLong = isTooLong({ name: '👨‍👩‍👧'.repeat(20) }, 'name');
    return [await reportOf(diary, ENGLISH, 2), await reportOf(diary, RUSSIAN, 14), isNameTooLong];
  },
};
