import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { putReminder } from '@/lib/storage/reminders';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { noteAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, setTextScale } from './support/app';
import { readDiaryFile, storedRows } from './support/diaryFile';
import { pressKeys, saveAndClose } from './support/editor';
import { entryRow, swipe, textsInView } from './support/list';
import { expect, test } from './support/test';

const [GREEN, RED, GREY] = ['rgb(27, 115, 64)', 'rgb(198, 40, 40)', 'rgb(83, 100, 95)'];
const EMPTY = 'No readings yet — tap + to log';

const today = (time, values) => valuesAt(`2027-01-06T${time}:00+01:00`, values);
const seeded = (...entries) => ({ fill: (diary) => addEntries(diary, entries) });
const MORNING = [
  today('07:00', { glucoseMgdl: 150, context: 'beforeMeal' }),
  today('09:29', {
    glucoseMgdl: 62,
    context: 'fasting',
    carbsGrams: 15,
    insulinUnits: 0.5,
    medicationId: RAPID.id,
    note: 'Juice #run',
  }),
];

const hero = (page) => page.getByTestId('hero');
const inHero = (page, text) => hero(page).getByText(text, { exact: true });

async function logReading(page, digits, context) {
  await button(page, 'Add entry').click();
  await pressKeys(page, digits);
  await radio(page, context).click();
  await saveAndClose(page);
}

/** Deleted ones too. */
async function rowsInFile(page) {
  const { sql } = await openTestDiary({ file: await readDiaryFile(page) });
  return sql.all('SELECT * FROM entries ORDER BY seq');
}

test('a fresh install starts empty, and the hero follows 150 and then 62', async ({ page }) => {
  await page.goto('/');
  await button(page, 'I understand').click();
  await radio(page, 'Type 1').click();
  await radio(page, 'mg/dL').click();
  await button(page, 'Start diary').click();
  await expect(inHero(page, EMPTY)).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(0);

  await logReading(page, '150', 'Before meal');
  await expect(inHero(page, '150')).toHaveCSS('color', GREEN);
  await expect(inHero(page, '—')).toBeVisible();
  await expect(hero(page)).toHaveAccessibleName(/Over target, in range 70–180, .*Your target, 80–130/);

  await logReading(page, '62', 'Fasting');
  await expect(inHero(page, '62')).toHaveCSS('color', RED);
  await expect(inHero(page, 'Low')).toHaveCSS('color', RED);
  await expect(inHero(page, '−88')).toBeVisible();
  await expect(page.getByTestId('entry')).toHaveCount(2);
});

test('a swiped entry leaves every figure at once, and Undo brings it back unchanged', async ({ page }) => {
  let before;
  await openApp(page, {
    async fill(diary) {
      await addEntries(diary, MORNING);
      before = await diary.sql.all('SELECT * FROM entries ORDER BY seq');
    },
  });
  await swipe(page, entryRow(page, 'Juice'), -200);
  await expect(inHero(page, '150')).toBeVisible();
  await expect(page.getByTestId('today')).toHaveText('150Average100%In 70–180—Carbs—Rapid—Basal');
  await button(page, 'Undo').click();
  await expect(inHero(page, '62')).toBeVisible();
  await expect(entryRow(page, 'Juice')).toBeVisible();

  await page.clock.runFor(20_000);
  expect(await rowsInFile(page)).toEqual(before);
});

test('Undo goes after 5 s, and the entry is purged after 10', async ({ page }) => {
  await openApp(page, seeded(...MORNING));
  await swipe(page, entryRow(page, 'Juice'), -200);
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.runFor(5000);
  await expect(button(page, 'Undo')).toBeHidden();
  await page.clock.runFor(5000);
  await expect
    .poll(() => storedRows(page, 'SELECT glucose_mgdl FROM entries'))
    .toEqual([{ glucose_mgdl: 150 }]);
});

test('an entry deleted just before the app closed is purged at the next start', async ({ page }) => {
  await openApp(page, {
    async fill(diary) {
      await addEntries(diary, MORNING);
      await diary.sql.run('UPDATE entries SET deleted_at = 1 WHERE glucose_mgdl = 62');
    },
  });
  await expect(inHero(page, '150')).toBeVisible();
  await logReading(page, '99', 'Other');
  await expect(inHero(page, '99')).toBeVisible();
  expect(await rowsInFile(page)).toMatchObject([{ glucose_mgdl: 150 }, { glucose_mgdl: 99 }]);
});

test('two quick deletes can each be undone', async ({ page }) => {
  await openApp(page, seeded(...MORNING));
  await swipe(page, entryRow(page, '07:00'), -200);
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await swipe(page, entryRow(page, 'Juice'), -200);
  await expect(inHero(page, EMPTY)).toBeVisible();
  for (const count of [1, 2]) {
    await button(page, 'Undo').click();
    await expect(page.getByTestId('entry')).toHaveCount(count);
  }
});

test('a swipe right, a tap and the hero each open their entry, and a short swipe does nothing', async ({
  page,
}) => {
  await openApp(page, seeded(...MORNING));
  const row = entryRow(page, '07:00');
  const opens = [
    [() => swipe(page, row, 200), '150'],
    [() => swipe(page, row, -60).then(() => hero(page).click()), '62'],
    [() => row.click(), '150'],
  ];
  for (const [open, glucose] of opens) {
    await open();
    await expect(field(page, 'Glucose')).toHaveValue(glucose);
    await button(page, 'Close').click();
    await expect(field(page, 'Glucose')).toBeHidden();
  }
  await expect(page.getByTestId('entry')).toHaveCount(2);
});

test('a swipe with a mouse deletes, and does not also open the editor', async ({ page }) => {
  await openApp(page, seeded(...MORNING));
  await entryRow(page, 'Juice').dragTo(entryRow(page, 'Juice'), {
    sourcePosition: { x: 300, y: 20 },
    targetPosition: { x: 60, y: 20 },
    steps: 10,
  });
  await expect(button(page, 'Undo')).toBeVisible();
  await expect(page).not.toHaveURL(/entry/);
});

test('an entry can be deleted and restored with no swipe', async ({ page }) => {
  await openApp(page, seeded(...MORNING));
  await entryRow(page, 'Juice').press('Enter');
  await page.getByRole('button', { name: /^Delete/ }).press('Enter');
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await button(page, 'Undo').press('Enter');
  await expect(page.getByTestId('entry')).toHaveCount(2);
});

test('a row, its day and today say what was logged, in the chosen units', async ({ page }) => {
  const basal = today('10:00', { insulinUnits: 14, medicationId: BASAL.id });
  await openApp(page, { ...seeded(...MORNING, basal), settings: { glucoseUnit: 'mmol', carbUnit: 'bu' } });
  await expect
    .poll(() => textsInView(page))
    .toEqual([
      'Today',
      '10:00, Tresiba 14 units',
      '09:29, 3.4 mmol/L, Low, Fasting, 1.3 BU, Fiasp 0.5 units, Juice #run',
      '07:00, 8.3 mmol/L, Over target, in range 3.9–10.0, Before meal',
    ]);
  await expect(page.getByTestId('tag')).toHaveText('#run');
  await expect(page.getByTestId('today')).toContainText('5.9Average50%In 3.9–10.01.3 BUCarbs0.5Rapid14Basal');
  await expect(inHero(page, '−4.9')).toBeVisible();
  await page.clock.fastForward('24:00:00');
  await expect(page.getByTestId('day')).toContainText('Average 5.9 · 1.3 BU · 14.5 units');
  await expect(page.getByTestId('last-doses')).toContainText('Tresiba 14 unitsYesterday, 10:00');
});

for (const [glucoseMgdl, lines] of [
  [53, 1],
  [54, 0],
]) {
  test(`${glucoseMgdl} mg/dL ${lines ? 'brings' : 'does not bring'} the line about lows`, async ({
    page,
  }) => {
    await openApp(page, seeded(today('12:20', { glucoseMgdl })));
    await expect(inHero(page, String(glucoseMgdl))).toBeVisible();
    await expect(hero(page).getByText('Follow your plan for lows')).toHaveCount(lines);
  });
}

test('as a day passes with the screen open, the age, the strip and the groups move on', async ({ page }) => {
  await openApp(page, seeded(today('09:29', { glucoseMgdl: 110, carbsGrams: 40 })));
  await expect(inHero(page, '3 h ago')).toBeVisible();
  await expect(hero(page)).toHaveAccessibleName(/110\smg\/dL, In range, 3 h ago/);
  await expect(page.getByTestId('today')).toContainText('110Average');

  await page.clock.fastForward('24:00:00');
  await expect(hero(page)).toHaveAccessibleName(/Yesterday, 09:29/);
  await expect(inHero(page, '110')).toHaveCSS('color', GREY);
  await expect(page.getByText('No readings in the last 24 hours')).toBeVisible();
  await expect(page.getByTestId('today')).toHaveText('—Average—In 70–180—Carbs—Rapid—Basal');
  await expect(page.getByTestId('day')).toContainText('Yesterday');
});

test('an entry from Auckland keeps its day and time in Berlin', async ({ page }) => {
  const entry = valuesAt('2026-06-10T07:00:00+12:00', { glucoseMgdl: 101 });
  await openApp(page, { ...seeded(entry), now: '2026-06-14T12:00:00+02:00' });
  await expect.poll(() => textsInView(page)).toEqual(['Wed 10 Jun', '07:00 UTC+12, 101 mg/dL, In range']);
});

test('the hour that a clock change repeats is listed in the order it was lived', async ({ page }) => {
  const entries = [
    valuesAt('2026-10-25T02:40:00+02:00', { glucoseMgdl: 100 }),
    valuesAt('2026-10-25T02:10:00+01:00', { glucoseMgdl: 120 }),
  ];
  await openApp(page, { ...seeded(...entries), now: '2026-10-25T03:10:00+01:00' });
  await expect(hero(page)).toHaveAccessibleName(/120\smg\/dL, In range, 1 h ago, up 20/);
  expect(await textsInView(page)).toEqual([
    'Today',
    '02:10, 120 mg/dL, In range',
    '02:40, 100 mg/dL, In range',
  ]);
});

for (const [part, index] of [
  ['hero', 'readings_by_time'],
  ['list', 'entries_by_day'],
]) {
  test(`a ${part} that cannot be read says so, and never looks like an empty diary`, async ({ page }) => {
    await openApp(page, {
      async fill(diary) {
        await addEntries(diary, MORNING);
        await diary.sql.exec(`DROP INDEX ${index}`);
      },
    });
    await expect(page.getByRole('heading', { name: 'could not be read' }).first()).toBeVisible();
    await expect(button(page, 'Try again').first()).toBeVisible();
    await expect(page.getByText(EMPTY)).toHaveCount(0);
  });
}

test('what a clock set a year ahead saved is listed and marked, and the hero shows the real low', async ({
  page,
}) => {
  const ahead = valuesAt('2028-01-06T12:20:00+01:00', {
    glucoseMgdl: 250,
    insulinUnits: 8,
    medicationId: RAPID.id,
  });
  await openApp(page, seeded(ahead, today('12:25', { glucoseMgdl: 48 })));
  await expect(hero(page)).toHaveAccessibleName(/48\smg\/dL, Very low, 4 min ago.*Follow your plan/);
  await expect(page.getByTestId('last-doses')).toHaveCount(0);
  await expect(entryRow(page, '250')).toContainText('Ahead of the clock');
});

test.describe('in Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('what Tokyo dated tomorrow is under the one Today, with its date and offset', async ({ page }) => {
    const entries = [
      valuesAt('2027-01-06T20:00:00+09:00', { glucoseMgdl: 100, note: 'trip' }),
      valuesAt('2027-01-07T08:00:00+09:00', { insulinUnits: 4, medicationId: RAPID.id, note: 'trip' }),
      valuesAt('2027-01-06T21:00:00-10:00', { glucoseMgdl: 140, note: 'trip' }),
    ];
    await openApp(page, {
      ...seeded(...entries),
      now: '2027-01-06T22:00:00-10:00',
      zone: 'Pacific/Honolulu',
    });
    await expect
      .poll(() => textsInView(page))
      .toEqual([
        'Today',
        '21:00, 140 mg/dL, In range, trip',
        // West of UTC, the test's clock makes date labels a day early.
        expect.stringMatching(/^08:00 UTC\+9, \w+ \d Jan, Fiasp 4 units, trip/),
        '20:00 UTC+9, 100 mg/dL, In range, trip',
      ]);
    await expect(page.getByTestId('today')).toContainText('4Rapid');
    await button(page, 'Search').click();
    await field(page, 'Search notes').fill('trip');
    await expect(page.getByTestId('results').getByRole('heading')).toHaveText(['Today']);
  });
});

test('a change over hours gives its time and no arrow, and an old reading its date', async ({ page }) => {
  const old = [
    valuesAt('1990-11-08T21:00:00+01:00', { glucoseMgdl: 274 }),
    valuesAt('1990-11-09T08:00:00+01:00', { glucoseMgdl: 56 }),
  ];
  await openApp(page, { ...seeded(...old), settings: { glucoseUnit: 'mmol' } });
  await expect(hero(page)).toHaveText('Fri 9 Nov 1990, 08:00Low3.1mmol/L−12.1 in 11 h');
});

test('a diary note is listed among the entries, opens, and is deleted with Undo', async ({ page }) => {
  await openApp(page, {
    async fill(diary) {
      await addEntries(diary, MORNING);
      await putDiaryNote(diary.sql, 'fever', today('08:00', { note: 'Fever #sick' }), 0);
    },
  });
  await expect.poll(async () => (await textsInView(page))[2]).toBe('08:00, Diary note, Fever #sick');
  await swipe(page, entryRow(page, 'Fever'), -200);
  await expect(page.getByText('Diary note at 08:00 deleted')).toBeVisible();
  await expect(entryRow(page, 'Fever')).toBeHidden();
  await button(page, 'Undo').click();
  await entryRow(page, 'Fever').click();
  await expect(field(page, 'Note')).toHaveValue('Fever #sick');
});

test('at 175% text an entry is on the first screen, and figures with nothing logged take no room', async ({
  page,
}) => {
  await setTextScale(page, 1.75);
  const basal = valuesAt('2027-01-05T22:00:00+01:00', { insulinUnits: 14, medicationId: BASAL.id });
  await openApp(page, seeded(basal, ...MORNING, today('12:17', { glucoseMgdl: 142, context: 'beforeMeal' })));
  await expect(entryRow(page, '12:17').getByText('142')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('today')).not.toContainText('Basal');
});

test('the empty Diary offers a restore and an import, until it has an entry', async ({ page }) => {
  await openApp(page);
  for (const name of ['Restore a backup', 'Import CSV']) await expect(button(page, name)).toBeVisible();
  await logReading(page, '99', 'Other');
  await expect(button(page, 'Import CSV')).toBeHidden();
});

test('one reading a day gets two weeks over its target, no empty tiles, and a row for each tablet', async ({
  page,
}) => {
  const fasting = Array.from({ length: 14 }, (_, days) =>
    valuesAt(today('07:20').atMs - days * 86_400_000, {
      glucoseMgdl: days < 7 ? 137 : 151,
      context: 'fasting',
    }),
  );
  await openApp(page, {
    async fill(diary) {
      await addEntries(diary, fasting);
      await putDiaryNote(diary.sql, 'tablet', today('07:40', { note: 'metformin 500' }), 0);
      await putReminder(diary.sql, noteAt('08:00', 'Metformin 500', { id: 'daily' }));
      await putReminder(diary.sql, noteAt('09:00', 'Ozempic', { id: 'weekly' }));
    },
  });
  await expect(inHero(page, 'Over target')).toBeVisible();
  await expect(page.getByTestId('history')).toHaveText('Fasting, last 14 daysLast 7 days: 137, was 151');
  await expect(page.getByTestId('today')).toHaveText(
    '137Average100%In 70–180Last loggedMetformin 500Today, 07:40OzempicNone in 90 days',
  );
  await swipe(page, entryRow(page, 'metformin'), -200);
  await expect(page.getByTestId('last-doses')).toContainText('Metformin 500None in 90 days');
  await page.getByTestId('history').click();
  await expect(page.getByTestId('period-name')).toContainText('24 Dec 2026');
});
