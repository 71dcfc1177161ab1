import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { dayNumber, hoursAgo, MEDICATIONS, reading } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { fillDiary } from '@/tests/support/generatedDiary';
import { hasPublicData } from '@/tests/support/publicData';
import { SOURCES } from '../domain/sources';
import { targetsFor } from '../domain/targets';
import { putDiaryNote } from '../storage/diaryNotes';
import { writeReportOptions } from '../storage/report';
import { writeSettings } from '../storage/settings';
import { sendReport } from './sendReport';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const words = (html) =>
  html
    .replace(/<style.*<\/style>|<[^>]*>|&nbsp;/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
const sensor = (count, mgdlAt = () => 120) =>
  Array.from({ length: count }, (_, index) => reading(hoursAgo(index / 12), mgdlAt(index)));
/** Every five minutes of whole days. `mgdlAt` is given the minutes since the start. */
const sensorDays = (firstDate, days, mgdlAt = () => 120) =>
  Array.from({ length: days * 288 }, (_, index) =>
    reading(Date.parse(`${firstDate}T00:00+01:00`) + index * 5 * MINUTE, mgdlAt(index * 5)),
  );
const dose = (time, insulinUnits, medicationId = RAPID.id) => valuesAt(time, { insulinUnits, medicationId });

async function printed(diary, { period, paper = 'A4', answer = 'full', ...conventions } = {}) {
  const printer = { render: vi.fn(async (html) => html), share: vi.fn(async () => {}) };
  const [chooseLength, onProgress] = [vi.fn(async () => answer), vi.fn()];
  await sendReport(diary, printer, {
    ...testFormat({ targets: targetsFor({ targetSet: 'ada' }, {}), ...conventions }),
    period: { length: 30, lastDay: null, ...period },
    delivery: 'share',
    paper,
    chooseLength,
    onProgress,
  });
  const [html = '', fileName] = printer.share.mock.lastCall ?? [];
  const text = words(html);
  const logbook = text.slice(text.indexOf('Logbook Time'), text.lastIndexOf('Sources'));
  const pages = html.split('<section>').slice(1).map(words);
  return { html, fileName, text, logbook, pages, printer, chooseLength, onProgress };
}

async function reportOf({ typed = [], imported = [], notes = [], options, settings, ...rest }) {
  const { medications = MEDICATIONS, now, zone, ...request } = rest;
  const diary = await openTestDiary({ medications, now, zone });
  await addEntries(diary, typed);
  await addEntries(diary, imported, 'csv');
  for (const note of notes) await putDiaryNote(diary.sql, diary.newId(), note, diary.clock.nowMs());
  if (settings) await writeSettings(diary.sql, settings);
  await writeReportOptions(diary.sql, { name: '', questions: '', isSummaryOnly: false, ...options });
  return printed(diary, request);
}

async function generated(count, sensor = false) {
  const diary = await openTestDiary({ medications: MEDICATIONS });
  await fillDiary(diary, { count, sensor });
  return diary;
}

const lowsInDayHeadings = (logbook) =>
  [...logbook.matchAll(/\d{4}(?:, [^·]{1,16})? · (\d+) lows?/g)].reduce((sum, [, count]) => sum + +count, 0);

test('has the screen’s figures, each part, every source’s address, and months by name', async () => {
  const { text, fileName } = await reportOf({
    typed: [100, 200, 300].map((mgdl, index) => reading(hoursAgo(index * 24), mgdl)),
  });
  expect(text).toMatch(
    /8 Dec 2026 – 6 Jan 2027.*Key numbers.*Mean 200.*needs 14 days.*CV 50% unstable.*Typical day.*Daily totals.*Logbook.*Sources/,
  );
  expect(text).toMatch(/% of readings.*In range 70–180 33%/);
  expect(text).not.toMatch(/AGP|Goal|Sensor cover \d/);
  for (const { url } of SOURCES) expect(text).toContain(url);
  expect(fileName).toBe('glucose-report-2027-01-06-30d.pdf');
});

test('with under 3 readings, the totals, logbook and sources remain', async () => {
  const { text } = await reportOf({ typed: [valuesAt(NOW, { carbsGrams: 45 })] });
  expect(text).toMatch(/Not enough data.*Daily totals.*45 g.*Logbook.*12:29 45 g.*Sources/);
});

test.each([1, 90])('an empty period of %i days says so', async (length) => {
  expect((await reportOf({ period: { length } })).text).toMatch(
    /Not enough data Nothing was logged in this period\. Name.*2 of 2 Sources/,
  );
});

test('follows the user’s language and units', async () => {
  const typed = [valuesAt(NOW, { glucoseMgdl: 150, carbsGrams: 36 })];
  const { text } = await reportOf({ typed, language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' });
  expect(text).toMatch(/Стр\. 1 из \d.*1 ХЕ = 12 г.*Журнал.*Глюкоза, ммоль\/л.*8,3 · В диапазоне 3,0 ХЕ/);
});

test('takes any dates, and only the weekends of them', async () => {
  const { text, fileName, logbook } = await reportOf({
    imported: sensorDays('2026-12-04', 10, (minutes) =>
      [1, 2, 8, 9].includes((minutes / 1440) | 0) ? 200 : 100,
    ),
    typed: [dose('2026-12-05T08:00+01:00', 7), dose('2026-12-07T08:00+01:00', 9)],
    notes: [valuesAt('2026-12-08T08:00+01:00', { note: 'A Tuesday' })],
    period: { length: 10, lastDay: dayNumber('2026-12-13'), days: 'weekends' },
  });
  expect(text).toMatch(/4 Dec – 13 Dec 2026, weekends.*Mean 200.*Readings 1,152.*Sensor cover >99%/);
  expect([...new Set(logbook.match(/[A-Z]\w\w \d+ Dec/g))]).toEqual([
    'Sat 5 Dec',
    'Sun 6 Dec',
    'Sat 12 Dec',
    'Sun 13 Dec',
  ]);
  expect(text).not.toMatch(/9 units|A Tuesday/);
  expect(fileName).toBe('glucose-report-2026-12-13-10d-weekends.pdf');
});

describe('page one', () => {
  const lastWeeks = { length: 14, lastDay: dayNumber('2026-12-14') };
  const imported = sensorDays('2026-12-01', 7, (minutes) => [50, 60, 200, 300][(minutes / 5) % 8] ?? 120);

  test('gives a sensor’s cover of the period, and the goals beside the sums that they are for', async () => {
    const [page] = (await reportOf({ imported, period: lastWeeks })).pages;
    expect(page).toContain('Sensor cover 50% of the period');
    expect(page).toContain(
      'Very high >250 13% <5% High 181–250 13% All above 180 25% <25% In range 70–180 50% >70% ' +
        'Low 54–69 13% Very low <54 13% <1% All below 70 25% <4%',
    );
    expect(page).toContain('general ones for adults who are not pregnant');
  });

  test('gives the older adults’ goals with that target set', async () => {
    const [page] = (await reportOf({ imported, period: lastWeeks, settings: { targetSet: 'older' } })).pages;
    expect(page).toMatch(
      />250 13% <10% .*above 180 25% In range 70–180 50% >50% .*<54 13% All below 70 25% <1%/,
    );
  });

  test('does not count the rest of today against the sensor', async () => {
    const { text } = await reportOf({ imported: sensor(3000), period: { length: 7 } });
    expect(text).toMatch(/Sensor cover (>99|100)%/);
  });

  test('never pools 76 days of finger sticks with 14 of a sensor', async () => {
    const typed = Array.from({ length: 76 * 4 }, (_, index) =>
      reading(Date.parse('2026-10-03T03:00+01:00') + (index * DAY) / 4, index % 8 < 4 ? 119 : 319),
    );
    const period = { length: 90, lastDay: dayNumber('2026-12-31') };
    const [page] = (await reportOf({ typed, imported: sensorDays('2026-12-18', 14), period })).pages;
    expect(page).toMatch(
      /Sensor In 70–180 100% Mean 120 mg\/dL eA1c 5\.8% estimate 18 Dec – 31 Dec 2026 .*Meter In 70–180 50% Mean 219 mg\/dL eA1c 9\.3% estimate 3 Oct – 17 Dec 2026/,
    );
    expect(page).toMatch(/Typical day · Sensor.*Typical day · Meter.*Night 00–06 120 100% 219 50% 0/);
    const axes = [...page.matchAll(/5–95% ([\d +]+) 00:00/g)].map(([, labels]) => labels);
    expect(axes).toEqual([expect.stringContaining('350'), axes[0]]);
    expect(page.match(/Goal /g)).toHaveLength(1);
  });

  test('gives a meter beside a sensor the same rows of ranges', async () => {
    const typed = [1, 2, 3].map((date) => reading(`2027-01-0${date}T08:00:00+01:00`, 200));
    const { pages } = await reportOf({ typed, imported: sensorDays('2027-01-04', 2) });
    expect(pages[0]).toContain('High 181–250 100% All above 180 100% In range 70–180 0%');
    expect(pages[0].match(/All below 70/g)).toHaveLength(2);
    expect(pages[0]).toContain('Night 00–06 120 100% — — 0 Morning');
  });

  test('says nothing of very low readings where there are none', async () => {
    const { text } = await reportOf({ typed: [reading(hoursAgo(1), 60)] });
    expect(text).toContain('1 low under 70 mg/dL.');
  });

  test('leaves out the parts of the day that have no readings', async () => {
    const typed = [1, 2, 3].map((date) => reading(`2027-01-0${date}T08:00:00+01:00`, 100));
    const { text } = await reportOf({ typed });
    expect(text).toContain('Readings Lows Morning 06–11 100 100% 3 0 The last');
  });

  test('gives a meter’s readings against the targets, by meal and with what they were', async () => {
    const typed = Array.from({ length: 14 }, (_, days) => [
      reading(hoursAgo(days * 24 + 5), days < 2 ? 140 : 100, { context: 'fasting' }),
      reading(hoursAgo(days * 24 + 3), days < 6 || days === 9 ? 190 : 120, { context: 'afterMeal' }),
    ]).flat();
    const { pages, text, logbook } = await reportOf({ typed, period: { length: 7 } });
    expect(pages[0]).toContain(
      'Your targets: 6 of 14 within your targets, was 13 of 14 Context Target Mean Readings ' +
        'Fasting 80–130 111 2 of 7 over was 0 of 7 After meal under 180 180 6 of 7 over was 1 of 7 ' +
        'Breakfast 180 6 of 7 over was 1 of 7 Targets: ADA.',
    );
    expect(text).toContain('Mon 4 Jan 100 after 190 Tue 5 Jan 140 over after 190');
    expect(logbook.match(/140 · Over target/g)).toHaveLength(2);
  });

  test('has the latest lab result as it was written, however old', async () => {
    const notes = [200, 100].map((days) => valuesAt(hoursAgo(days * 24), { note: `#a1c 7.${days / 100}%` }));
    const { pages } = await reportOf({ typed: sensor(3), notes });
    expect(pages[0]).toMatch(/eA1c.*Lab result, 28 Sep 2026: #a1c 7\.1% Range/);
  });
});

test('28 readings take four pages, with no section for what was never logged', async () => {
  const typed = Array.from({ length: 28 }, (_, index) =>
    reading(hoursAgo((index >> 2) * 24 + (index % 4)), 120, {
      context: index % 4 < 3 ? 'afterMeal' : 'fasting',
    }),
  );
  const { pages, text } = await reportOf({ typed, period: { length: 7 } });
  expect(pages).toHaveLength(4);
  expect(text).not.toMatch(/Insulin and carbs|lows under|Notes When/);
});

describe('lows', () => {
  // Five hours from 22:00 on the first day, then one reading at noon on each of the others.
  const mgdlAt = (minutes) =>
    minutes >= 1320 && minutes <= 1620
      ? 62
      : minutes > 1440 && minutes % 1440 === 720
        ? 60 - minutes / 1440 + 0.5
        : 120;
  const imported = sensorDays('2026-12-10', 15, mgdlAt);

  test('the list tells a long night low from a dip, and says how many it leaves out', async () => {
    const { pages } = await reportOf({ imported });
    expect(pages[1]).toContain('15 lows under 70 mg/dL, 8 of them under 54.');
    expect(pages[1]).toContain('In the 12 hours before Thu 10 Dec, 22:00 62 5 h');
    expect(pages[1]).toMatch(/Wed 23 Dec, 12:00 47 .* Thu 24 Dec, 12:00 46 /);
    expect(pages[1]).toContain('5 more follow in the logbook.');
  });

  test('have their weekly rate, what repeats and what came before', async () => {
    const days = Array.from({ length: 56 }, (_, index) => index + 1);
    const gymDays = days.filter((day) => day % 4 === 0 && day < 28);
    const typed = [
      ...days.map((day) => reading(hoursAgo(day * 24), 120)),
      ...[...gymDays, 40].map((day) => reading(hoursAgo(day * 24 - 14), 60)),
      ...gymDays.map((day) => dose(hoursAgo(day * 24 - 9), 18, BASAL.id)),
    ];
    const notes = gymDays.map((day) => valuesAt(hoursAgo(day * 24 - 5), { note: 'Legs #gym' }));
    const { text } = await reportOf({
      typed,
      notes,
      period: { length: 28, lastDay: dayNumber('2027-01-05') },
    });
    expect(text).toContain('6 lows under 70 mg/dL. 1.5 a week, was 0.3. “Was” is 11 Nov – 8 Dec 2026.');
    expect(text).toContain(
      'What repeats Lows from 01:00 to 04:00 on 6 of 28 days ' +
        'A low within 12 h of #gym on 6 of 6 days. On other days, at those hours: 0 of 22',
    );
    expect(text).toContain('Sun 3 Jan, 02:29 60 21:29 Tresiba 18 units; 17:29 Legs #gym');
  });

  test('one over midnight is listed and counted once', async () => {
    const { text, logbook } = await reportOf({ imported });
    expect(text).toMatch(/Lows 15 under 70/);
    expect(lowsInDayHeadings(logbook)).toBe(15);
    expect(logbook.match(/Low: /g)).toHaveLength(15);
    expect(logbook).toMatch(
      /Low: 22:00–03:00 · 5 h, down to 62 Fri 11 Dec 2026 · 1 low .*?Low continued from Thu 10 Dec, 22:00, until 03:00/,
    );
  });

  test('one that started before the period is shown and not counted', async () => {
    const { text } = await reportOf({ imported, period: { length: 1, lastDay: dayNumber('2026-12-11') } });
    expect(text).toMatch(
      /Lows 1 under 70.*1 low ran on from outside the period.*Low continued from Thu 10 Dec/,
    );
  });

  test('so is one that was under way when the last 24 hours began', async () => {
    const { text, logbook } = await reportOf({
      imported,
      now: '2026-12-11T23:00+01:00',
      period: { length: 1 },
    });
    expect(text).toMatch(/Lows 1 under 70.*1 low ran on from outside/);
    expect(logbook).toMatch(/from 23:00 .*?Low continued from Thu 10 Dec, 22:00/);
  });

  test.skipIf(!hasPublicData)(
    'a real sensor’s last 30 days have 39 throughout',
    async () => {
      const diary = await openTestDiary({ now: '2024-02-20T23:59:00Z', zone: 'Europe/London' });
      await importPublicDiary(diary, 't1d-sensor.csv');
      const { pages, logbook } = await printed(diary);
      expect(pages[0]).toContain('Lows 39 under 70');
      expect(pages[1]).toContain('39 lows under 70');
      expect(lowsInDayHeadings(logbook)).toBe(39);
      expect(logbook.match(/Low: /g)).toHaveLength(39);
    },
    60_000,
  );
});

describe('insulin, carbs and diary notes', () => {
  test('each insulin is averaged by name, over whole days', async () => {
    const lyumjev = { ...RAPID, id: 'other', name: 'Lyumjev' };
    const typed = [1, 2, 3, 4, 5].flatMap((days) => [
      valuesAt(hoursAgo(days * 24), { carbsGrams: 200 }),
      dose(hoursAgo(days * 24), 14, BASAL.id),
      ...[4, days].map((units) => dose(hoursAgo(days * 24), units, days <= 3 ? RAPID.id : lyumjev.id)),
    ]);
    const today = valuesAt(NOW, { carbsGrams: 40, insulinUnits: 1, medicationId: RAPID.id });
    const { text } = await reportOf({ typed: [...typed, today], medications: [...MEDICATIONS, lyumjev] });
    expect(text).toContain(
      'Fiasp (rapid): 6 units a day, over 3 days Tresiba (basal): 14 units a day, over 5 days ' +
        'Lyumjev (rapid): 8.5 units a day, over 2 days Carbs: 200 g a day, over 5 days',
    );
  });

  test('the newest 20 diary notes are in the summary, and all are in the logbook', async () => {
    const notes = Array.from({ length: 80 }, (_, index) =>
      valuesAt(hoursAgo(index), { note: `note ${index}.` }),
    );
    const { text, logbook } = await reportOf({ notes });
    expect(text).toMatch(
      /Notes When Note Wed 6 Jan, 12:29 note 0\. .*? note 19\. 60 more follow in the logbook/,
    );
    expect(logbook.match(/Diary note note \d+\./g)).toHaveLength(80);
  });

  test('a fever is not lost among 180 tablets, which are listed once with their days', async () => {
    const tablets = Array.from({ length: 178 }, (_, index) =>
      valuesAt(hoursAgo(index * 12), { note: index === 100 ? 'metformin 500\nFever' : 'Metformin 500' }),
    );
    const typed = [
      reading(hoursAgo(89 * 24), 120, { note: 'Metformin 500' }),
      ...[1, 2, 3].map((days) => valuesAt(hoursAgo(days * 24), { carbsGrams: 40, note: 'Porridge' })),
    ];
    const { text, logbook } = await reportOf({ notes: tablets, typed, period: { length: 90 } });
    expect(text).toMatch(
      /Notes When Note On 90 days, 9 Oct 2026 – 6 Jan 2027 Metformin 500 Tue 17 Nov, 12:29 Fever (?!\w+ \d)/,
    );
    expect(logbook.match(/Diary note \w+/g)).toEqual(['Diary note Fever']);
  });
});

describe('the last 14 days', () => {
  test('draws a sensor’s last 14 days, with their carbs and doses', async () => {
    const typed = [
      valuesAt('2026-12-20T08:00+01:00', { carbsGrams: 45, insulinUnits: 6.5, medicationId: RAPID.id }),
    ];
    const { pages, text } = await reportOf({ typed, imported: sensorDays('2026-12-10', 20) });
    expect(pages[1]).toContain('The last 14 days: 16 Dec – 29 Dec 2026');
    expect(text.match(/mean 120 · 100% in 70–180/g)).toHaveLength(14);
    expect(text).toMatch(/Sun 20 Dec.*?●6\.5 ◇45 g Mon 21 Dec/);
  });

  test('lays a meter’s out as a grid, with readings after a meal told apart', async () => {
    const typed = Array.from({ length: 20 }, (_, index) => `2026-12-${10 + index}`).flatMap((date) => [
      reading(`${date}T08:00+01:00`, 100, { carbsGrams: 40, insulinUnits: 4, medicationId: RAPID.id }),
      reading(`${date}T10:00+01:00`, 260, { context: 'afterMeal' }),
      reading(`${date}T18:00+01:00`, 60),
    ]);
    const { text } = await reportOf({ typed });
    expect(text).toContain('Bedtime 21–24 Wed 16 Dec 100 ◇40 g ●4 after 260! 60 Thu 17 Dec');
  });

  test('keeps a late breakfast in Morning, and a late dinner in Evening', async () => {
    const typed = ['11:30', '21:30'].map((time, index) =>
      reading(`2027-01-05T${time}:00+01:00`, 150 + index, { context: 'afterMeal' }),
    );
    const { html } = await reportOf({ typed });
    const [row] = /<td>Tue 5 Jan<.*?<\/tr>/.exec(html);
    const cells = row.split('</td>').map((cell) => words(cell).trim());
    expect(cells.slice(1, 6)).toEqual(['', 'after 150', '', 'after 151', '']);
  });

  test('a crowded cell keeps its lows', async () => {
    const typed = Array.from({ length: 14 * 30 }, (_, index) =>
      reading(
        Date.parse('2026-12-20T07:00+01:00') + (index % 14) * DAY + index * 20_000,
        index < 406 ? 300 : 51,
      ),
    );
    const { text } = await reportOf({ typed });
    expect(text.match(/51! \+24 more/g)).toHaveLength(14);
  });
});

describe('the logbook', () => {
  test('sums a sensor’s day up in one line, and 24 imported readings keep their rows', async () => {
    const imported = sensor(25, (index) => ({ 3: 60, 4: 52, 20: 68 })[index] ?? 120);
    const { logbook } = await reportOf({ imported, typed: [reading(NOW, 130)] });
    expect(logbook).toMatch(
      /25 sensor readings, 10:29–12:29.*Low: 10:49, down to 68 12:09 Low: 12:09–12:14 · 5 min, down to 52 12:29 130 /,
    );
    expect((await reportOf({ imported: sensor(24) })).logbook.match(/120 · In range/g)).toHaveLength(24);
  });

  test('holds only the hours of a 24 h report, whose days are said to be parts', async () => {
    const typed = ['07:00', '09:00'].map((time, index) =>
      valuesAt(`2027-01-05T${time}+01:00`, { carbsGrams: 11 * (index + 1) }),
    );
    const now = '2027-01-06T08:00:00+01:00';
    const imported = sensorDays('2027-01-05', 2).filter(({ atMs }) => atMs <= Date.parse(now));
    const { text, logbook } = await reportOf({ typed, imported, now, period: { length: 1 } });
    expect(text).toContain('24 hours to 6 Jan 2027, 08:00');
    expect(text).toMatch(/Daily totals.*Tue 5 Jan, from 08:00 192 .*22 g Wed 6 Jan, until 08:00 97 /);
    expect(logbook).toMatch(/2027, from 08:00 192 sensor readings, 08:00–23:55.*22 g.*97 sensor readings/);
    expect(text).not.toContain('11 g');
  });

  test('marks times from another zone, and has the entries that it dated tomorrow', async () => {
    const { logbook } = await reportOf({
      now: '2027-01-06T14:00:00-10:00',
      zone: 'Pacific/Honolulu',
      typed: [dose('2027-01-07T08:00+09:00', 5), dose('2027-01-06T13:30-10:00', 3)],
    });
    expect(logbook).toMatch(
      /Wed 6 Jan 2027, until 14:00 13:30 Fiasp 3 units Thu 7 Jan 2027, part of the day 08:00 UTC\+9 Fiasp 5/,
    );
  });
});

describe('users’ text', () => {
  test.each([1, 30])('stays text over %i days', async (length) => {
    const note = '<b>& "</td><script>alert(1)</script> #<img';
    const { html, text, logbook } = await reportOf({
      typed: [valuesAt(NOW, { insulinUnits: 2.35, medicationId: RAPID.id, note })],
      notes: [valuesAt(NOW, { note })],
      medications: [{ ...RAPID, name: '<img src=x>' }],
      options: { name: '<script>{{page}}', questions: note },
      period: { length },
    });
    expect(html).not.toMatch(/<script|<img/);
    expect(logbook).toContain(`<img src=x> 2.35 units ${note}`);
    expect(text).toContain(`Questions for the doctor ${note}`);
    expect(text).toContain('Name: <script>{{page}}');
  });

  test('keeps its lines apart, so that their numbers do not run together', async () => {
    const note = 'Glipizide 5\n10 km walk';
    const { text } = await reportOf({
      typed: [reading(hoursAgo(1), 120, { note })],
      notes: [valuesAt(NOW, { note })],
    });
    expect(text.match(/Glipizide 5 · 10 km walk/g)).toHaveLength(3);
  });

  test('cannot turn the numbers beside it round', async () => {
    const [override, arabic] = ['Fi\u202easp', 'نوفورابيد'];
    const { html } = await reportOf({
      typed: [dose(hoursAgo(24), 12.5), { ...dose(hoursAgo(24), 14, BASAL.id), note: override }],
      notes: [valuesAt(NOW, { note: arabic }), valuesAt(NOW, { note: `#${override}` })],
      medications: [
        { ...RAPID, name: override },
        { ...BASAL, name: arabic },
      ],
      options: { name: arabic, questions: override },
    });
    expect(html).not.toContain('\u202e');
    expect(html.split(`\u2068${arabic}\u2069`).join()).not.toContain(arabic);
  });
});

describe('pages', () => {
  test.each([
    ['A4', 'en'],
    ['letter', 'ru'],
  ])('on %s in %s, each has its number, the period and the name', async (paper, language) => {
    const diary = await generated(400);
    await writeReportOptions(diary.sql, { name: ' Sam ', questions: '', isSummaryOnly: false });
    const { pages, html, printer } = await printed(diary, { paper, language, period: { length: 90 } });
    expect(pages.length).toBeGreaterThan(10);
    pages.forEach((page, index) =>
      expect(page).toMatch(
        new RegExp(`^ [^:]+: Sam 9 \\S+ 2026 – 6 \\S+ 2027 \\S+ ${index + 1} \\S+ ${pages.length} `),
      ),
    );
    expect(html).toContain(`@page { size: ${paper}; margin: 0; }`);
    expect(printer.render.mock.lastCall[1]).toBe(paper);
  });

  test('each page of the logbook has the column headings, and the day that it starts in', async () => {
    const diary = await generated(400);
    await addEntries(diary, Array(70).fill(reading(hoursAgo(48), 100)));
    const { pages } = await printed(diary, { period: { length: 90 } });
    const rest = pages.slice(pages.findIndex((page) => page.includes('Logbook')) + 1, -1);
    for (const page of rest) {
      expect(page).toMatch(/of \d+ Time Glucose, mg\/dL Context Carbs Insulin Note \w+ \d+ \w+ \d{4}/);
    }
    expect(rest.some((page) => /Note \w+ \d+ \w+ \d{4}, continued/.test(page))).toBe(true);
  });

  test('the summary alone has no totals and no logbook', async () => {
    const diary = await generated(400);
    await writeReportOptions(diary.sql, { name: '', questions: 'One?\n\nTwo?', isSummaryOnly: true });
    const { pages, text } = await printed(diary);
    expect(pages.length).toBeLessThanOrEqual(4);
    expect(pages[0]).toContain('Questions for the doctor One? Two?');
    expect(text).not.toMatch(/Daily totals|Logbook/);
  });

  test('past 40 pages the summary is offered, and progress is told', async () => {
    const diary = await generated(1500);
    const year = { length: 366 };
    expect((await printed(diary, { period: { length: 90 } })).chooseLength).not.toHaveBeenCalled();

    const full = await printed(diary, { period: year });
    expect(full.chooseLength).toHaveBeenCalledWith({ full: full.pages.length, summary: 4 });
    expect(full.pages[2]).toContain('The last 14 days');

    const summary = await printed(diary, { period: year, answer: 'summary' });
    expect(summary.pages).toHaveLength(4);
    expect(summary.onProgress.mock.calls.flat()).toEqual([
      { step: 'reading' },
      null,
      { step: 'rendering', count: 4 },
      null,
    ]);

    const { printer, onProgress } = await printed(diary, { period: year, answer: null });
    expect(printer.render).not.toHaveBeenCalled();
    expect(onProgress).toHaveBeenLastCalledWith(null);
  });
});

test('a messy diary gives whole pages, on which the lows add up', async () => {
  const burst = fc.record({
    hours: fc.integer({ min: 0, max: 400 }),
    offsetMin: fc.constantFrom(60, 60, -600, 540),
    values: fc.array(fc.constantFrom(20, 65, 65, 120, 600), { maxLength: 60, size: 'max' }),
    kind: fc.constantFrom('sensor', 'sensor', 'meter', 'meal', 'note'),
  });
  const periods = fc.record({
    length: fc.constantFrom(1, 2, 14, 120),
    lastDay: fc.constantFrom(null, dayNumber('2027-01-01')),
    days: fc.constantFrom('all', 'weekdays', 'weekends'),
  });
  const entriesOf = (bursts, wanted, minutesApart, more) =>
    bursts
      .filter(({ kind }) => kind === wanted)
      .flatMap(({ hours, offsetMin, values }) =>
        values.map((mgdl, index) =>
          reading(hoursAgo(hours) - index * minutesApart * MINUTE, mgdl, { offsetMin, ...more }),
        ),
      );
  const meal = { glucoseMgdl: null, carbsGrams: 0, insulinUnits: 0.5, medicationId: BASAL.id };

  await fc.assert(
    fc.asyncProperty(fc.array(burst, { maxLength: 8 }), periods, async (bursts, period) => {
      const { html, text, logbook, pages } = await reportOf({
        imported: entriesOf(bursts, 'sensor', 10),
        typed: [...entriesOf(bursts, 'meter', 200), ...entriesOf(bursts, 'meal', 300, meal)],
        notes: entriesOf(bursts, 'note', 500, { note: 'ill #flu' }),
        period,
      });
      expect(html).not.toMatch(/NaN|undefined|Infinity|{{|report\.\w|review\.\w|charts\.\w/);
      expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length} Sources`);
      const [, total = 0] = /(\d+) lows? under 70 mg\/dL[,.]/.exec(text) ?? [];
      expect(lowsInDayHeadings(logbook)).toBe(+total);
    }),
    { numRuns: process.env.EXHAUSTIVE ? 200 : 15 },
  );
}, 60_000);
