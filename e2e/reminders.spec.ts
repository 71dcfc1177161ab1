import { putReminder } from '@/lib/storage/reminders';
import { addEntries, BASAL, valuesAt } from '@/tests/support/diary';
import { BASAL_DOSE, afterMeals, basalAt, checkAt, LEVEMIR, noteAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, tab } from './support/app';
import { storedRows } from './support/diaryFile';
import { medication, pressKeys } from './support/editor';
import { expect, test } from './support/test';

const PAGE = '/profile/reminders';
const EVENING = '2027-01-06T21:50:00+01:00';

const banner = (page) => page.getByTestId('reminder-banner');
const rows = (page) => page.getByTestId('reminder');

function openWith(page, reminders, { entries = [], ...options } = {}) {
  async function fill(diary) {
    for (const reminder of reminders) await putReminder(diary.sql, reminder);
    await addEntries(diary, entries);
  }
  return openApp(page, { fill, ...options });
}

const passMinutes = (page, minutes) => page.clock.fastForward(minutes * 60_000);

async function log(page, name, digits) {
  await button(page, 'Add entry').click();
  await field(page, name).click();
  await pressKeys(page, digits);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('a post-meal reminder rings 90 minutes after carbs, and opens the editor at After meal', async ({
  page,
}) => {
  await openApp(page);
  await tab(page, 'Profile').click();
  await button(page, 'Reminders').click();
  await expect(page.getByText('only while this page is open')).toBeVisible();
  await button(page, 'Add reminder').click();
  await radio(page, 'Post-meal check').click();
  await radio(page, '90 min').click();
  await save(page);
  await expect(rows(page)).toContainText('Starts with your next meal');

  await tab(page, 'Diary').click();
  await log(page, 'Carbs', '45');
  await save(page);
  await passMinutes(page, 88);
  await expect(banner(page)).toBeHidden();
  await passMinutes(page, 2);
  await button(banner(page), 'Log now').click();
  await expect(radio(page, 'After meal')).toBeChecked();
  await expect(banner(page)).toBeHidden();
});

test('a reminder is made, edited, switched off, deleted and brought back', async ({ page }) => {
  await openApp(page, { path: PAGE });
  await expect(page.getByText('this device’s clock (Europe/Berlin)')).toBeVisible();
  await button(page, 'Add reminder').click();
  await page.getByLabel('Time', { exact: true }).fill('18:30');
  await button(page, 'Save').dblclick();
  await expect(rows(page)).toHaveText([
    /18:30.*Scheduled check.*Every day · Before meal.*Next: today, 18:30/,
  ]);

  await rows(page).getByRole('button').click();
  for (const day of await page.getByRole('checkbox').all()) await day.click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose at least one day');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await radio(page, 'Other').click();
  await save(page);
  await expect(rows(page)).toHaveText([/Sun · Other.*Next: Sun 10 Jan, 18:30/]);

  await rows(page).getByRole('switch').click();
  await expect(rows(page)).toContainText('Off');
  await rows(page).getByRole('button').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No reminders yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveText([/Sun · Other.*Off/]);
  await page.reload();
  await expect(rows(page)).toHaveText([/Sun · Other.*Off/]);
});

test('with several basal insulins the form asks which, and its dose keeps tonight quiet', async ({
  page,
}) => {
  const medications = [BASAL, { ...BASAL, id: 'lantus', name: 'Lantus' }];
  const entries = [valuesAt('2027-01-06T21:40+01:00', BASAL_DOSE)];
  await openWith(page, [], { path: PAGE, now: EVENING, medications, entries });
  await button(page, 'Add reminder').click();
  await radio(page, 'Basal insulin').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose the insulin');
  await radio(page, 'Tresiba').click();
  await save(page);
  await expect(rows(page)).toContainText('Logged at 21:40');
  await passMinutes(page, 30);
  await expect(banner(page)).toBeHidden();
  await passMinutes(page, 24 * 60);
  await expect(banner(page)).toContainText('is your basal insulin logged?');
});

test('Snooze rings again after a reload, and Log now opens Insulin with no dose', async ({ page }) => {
  await openWith(page, [basalAt('22:00')], { now: EVENING });
  await passMinutes(page, 10);
  await button(banner(page), 'Snooze').click();
  await expect(page.getByText(/Snoozed until 22:1\d/)).toBeVisible();
  await page.reload();
  await expect(button(page, 'Add entry')).toBeVisible();
  await passMinutes(page, 15);
  await button(banner(page), 'Log now').click();
  await expect(field(page, 'Insulin')).toHaveValue('');
  await pressKeys(page, '14');
  await save(page);
  await expect(page.getByRole('button', { name: /Tresiba.? 14\sunits/ })).toBeVisible();
});

test('Log now keeps an open draft, and the banner goes once the reading is logged', async ({ page }) => {
  await openWith(page, [checkAt('22:00', { context: 'night' }), checkAt('21:55')], { now: EVENING });
  await log(page, 'Glucose', '123');
  await passMinutes(page, 5);
  await passMinutes(page, 5);
  await button(banner(page), 'Log now').click();
  await expect(field(page, 'Glucose')).toHaveValue('123');
  await expect(radio(page, 'Night')).toBeChecked();
  await save(page);
  await passMinutes(page, 1);
  await expect(banner(page)).toBeHidden();
});

test('a low offers a recheck in one tap, which rings 15 minutes later and is then offered again', async ({
  page,
}) => {
  await openApp(page);
  await log(page, 'Glucose', '62');
  await save(page);
  await button(page, 'Remind me to recheck in 15 min').click();
  await expect(page.getByText(/Recheck at 12:4\d/)).toBeVisible();
  await passMinutes(page, 16);
  await expect(banner(page)).toContainText('check your glucose again');
  await expect(page.getByText(/recheck (at|in)/i)).toBeHidden();
  await button(banner(page), 'Dismiss reminder').click();
  await expect(button(page, 'Remind me to recheck in 15 min')).toBeVisible();
});

test('the offer of a recheck lapses when the low is half an hour old', async ({ page }) => {
  await openWith(page, [], { entries: [valuesAt('2027-01-06T12:05+01:00', { glucoseMgdl: 62 })] });
  await expect(button(page, 'Remind me to recheck in 15 min')).toBeVisible();
  await passMinutes(page, 7);
  await expect(button(page, 'Remind me to recheck in 15 min')).toBeHidden();
});

test('another low moves the recheck, and its card outlives the lows', async ({ page }) => {
  await openWith(page, [], { entries: [valuesAt('2027-01-06T12:29+01:00', { glucoseMgdl: 60 })] });
  await button(page, 'Remind me to recheck in 15 min').click();
  await expect(page.getByText('Recheck at 12:44')).toBeVisible();
  await passMinutes(page, 1);
  await log(page, 'Glucose', '54');
  await save(page);
  await expect(page.getByText('Recheck at 12:45')).toBeVisible();
  for (const mgdl of [54, 60]) {
    await page.getByRole('button', { name: new RegExp(`^12:\\d\\d.*${mgdl}`) }).click();
    await button(page, 'Delete').click();
  }
  await expect(page.getByText('Recheck at 12:44')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByText(/Recheck at/)).toBeHidden();
  await passMinutes(page, 20);
  await expect(banner(page)).toBeHidden();
});

const BEDTIME = [checkAt('22:00', { context: 'bedtime' }), basalAt('22:00')];

async function logBoth(page) {
  await openWith(page, BEDTIME, { now: EVENING });
  await passMinutes(page, 10);
  await expect(banner(page)).toContainText(/Scheduled check, 22:00\W*Tresiba.?, 22:00/);
  await button(banner(page), 'Log now').click();
  await expect(banner(page)).toBeHidden();
  await pressKeys(page, '142');
  await expect(field(page, 'Glucose')).toHaveValue('142');
}

test('a check and a basal reminder share one banner and one entry', async ({ page }) => {
  await logBoth(page);
  await field(page, 'Insulin').click();
  await pressKeys(page, '14');
  await save(page);
  await expect(page.getByRole('button', { name: /142.*Tresiba.? 14\sunits/ })).toBeVisible();
  await passMinutes(page, 1);
  await expect(banner(page)).toBeHidden();
});

test('if that entry is saved without the dose, the basal reminder shows again', async ({ page }) => {
  await logBoth(page);
  await save(page);
  await expect(banner(page)).toContainText(/Tresiba.?, 22:00/);
  await expect(banner(page)).not.toContainText('Scheduled check');
});

test('a ring is not lost when Log now gives way to an edit', async ({ page }) => {
  const entries = [valuesAt('2027-01-06T20:28+01:00', { glucoseMgdl: 160 })];
  await openWith(page, [basalAt('22:00')], { now: EVENING, entries });
  await page.getByRole('button', { name: /^20:28/ }).click();
  await pressKeys(page, '150');
  await passMinutes(page, 10);
  await button(banner(page), 'Log now').click();
  await button(page, 'Keep editing').click();
  await save(page);
  await expect(banner(page)).toContainText(/Tresiba.?, 22:00/);
});

test('a reminder with no insulin shows again until its entry has a basal dose', async ({ page }) => {
  await openWith(page, [basalAt('22:00', { medicationId: null })], {
    now: EVENING,
    medications: [BASAL, LEVEMIR],
  });
  await passMinutes(page, 10);
  await button(banner(page), 'Log now').click();
  await button(page, 'Close').click();
  await button(banner(page), 'Log now').click();
  await medication(page, 'Levemir').click();
  await pressKeys(page, '14');
  await save(page);
  await passMinutes(page, 1);
  await expect(page.getByRole('button', { name: /Levemir.? 14\sunits/ })).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

for (const [width, height] of [
  [375, 667],
  [840, 700],
]) {
  test(`at ${width}×${height}, a ring during an entry covers none of it`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await openWith(page, BEDTIME, { now: EVENING });
    await log(page, 'Glucose', '12');
    await passMinutes(page, 10);
    await expect(banner(page)).toBeVisible();
    const box = await banner(page).boundingBox();
    expect(box.height).toBeLessThanOrEqual(60);
    for (const control of [
      field(page, 'Glucose'),
      field(page, 'Carbs'),
      field(page, 'Insulin'),
      button(page, 'Save'),
    ]) {
      await expect(control).toBeInViewport({ ratio: 1 });
      await expect.poll(async () => (await control.boundingBox()).y).toBeGreaterThan(box.y + box.height);
    }
    await pressKeys(page, '3');
    await expect(field(page, 'Glucose')).toHaveValue('123');
  });
}

test('at 18:00 the 07:00 banner shows its time, and its entry is not Fasting', async ({ page }) => {
  await openWith(page, [checkAt('07:00')], { now: '2027-01-06T06:59:00+01:00' });
  await passMinutes(page, 11 * 60 + 1);
  await expect(banner(page)).toContainText('Scheduled check, 07:00');
  await button(banner(page), 'Log now').click();
  await pressKeys(page, '120');
  await expect(radio(page, 'Before meal')).toBeChecked();
});

test('Add entry answers a post-meal ring with After meal, and starts no other check', async ({ page }) => {
  const entries = [valuesAt('2027-01-06T12:00+01:00', { glucoseMgdl: 100, context: 'beforeMeal' })];
  await openWith(page, [afterMeals(90)], { entries });
  await passMinutes(page, 62);
  await expect(banner(page)).toContainText('Post-meal check, 13:30');
  await log(page, 'Glucose', '150');
  await expect(radio(page, 'After meal')).toBeChecked();
  await save(page);
  await expect(banner(page)).toBeHidden();
  await passMinutes(page, 120);
  await expect(banner(page)).toBeHidden();
});

test('the same reminder is not saved twice', async ({ page }) => {
  await openWith(page, [checkAt('08:00')], { path: PAGE });
  await button(page, 'Add reminder').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already exists');
  await expect(rows(page)).toHaveCount(1);
});

test('deleting an insulin asks about its reminder, and moving it makes no duplicate', async ({ page }) => {
  const reminders = [basalAt('22:00', { id: 'old', medicationId: LEVEMIR.id }), basalAt('22:00')];
  await openWith(page, reminders, { path: '/profile/medications', medications: [BASAL, LEVEMIR] });
  await button(page, 'Delete Levemir').click();
  await expect(page.getByRole('dialog')).toContainText('It has a reminder at 22:00');
  await page.getByRole('button', { name: /move the reminder to .?Tresiba/ }).click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await page.goto(PAGE);
  await expect(rows(page)).toHaveText([/22:00.*Tresiba.*Next: today/]);
});

test('an unanswered banner is still there after a restart, and a dismissed one is not', async ({ page }) => {
  const storedRings = () => storedRows(page, 'SELECT kind FROM unanswered_rings');
  await openWith(page, [basalAt('22:00')], { now: EVENING });
  await passMinutes(page, 10);
  await expect.poll(storedRings).toHaveLength(1);
  await page.reload();
  await expect(banner(page)).toContainText(/Tresiba.?, 22:00/);
  await button(banner(page), 'Dismiss reminder').click();
  await expect.poll(storedRings).toEqual([]);
});

test('two tablets a day and a weekly injection are logged with no typing', async ({ page }) => {
  const rings = process.env.EXHAUSTIVE ? 14 : 3;
  const tablets = ['08:00', '20:00'].map((time) => noteAt(time, 'Metformin 500'));
  await openWith(page, tablets, { path: PAGE, now: '2027-01-10T07:00:00+01:00', medications: [] });
  await button(page, 'Add reminder').click();
  await radio(page, 'Tablet or note').click();
  await field(page, 'Text to log').fill('Ozempic');
  for (const day of await page.getByRole('checkbox', { name: /^(?!Sunday)/ }).all()) await day.click();
  await save(page);
  await expect(rows(page).filter({ hasText: 'Ozempic' })).toContainText('Next: today, 08:00');

  await tab(page, 'Diary').click();
  for (let ring = 0; ring < rings; ring++) {
    await passMinutes(page, ring === 0 ? 60 : 12 * 60);
    await button(banner(page), 'Log now').click();
    await button(page, 'Keep as a diary note').click();
    await expect(field(page, 'Note')).toBeHidden();
  }
  await expect(banner(page)).toBeHidden();
  const notes = await storedRows(page, 'SELECT note FROM diary_notes');
  const lines = notes.flatMap(({ note }) => note.split('\n')).sort();
  expect(lines).toEqual([...Array(rings).fill('Metformin 500'), 'Ozempic']);
});

test('Eating now sets the post-meal check with no entry, and can be cancelled', async ({ page }) => {
  await openWith(page, [afterMeals(90)]);
  await button(page, 'Eating now').dblclick();
  await expect(page.getByText('Check at 13:59')).toBeVisible();
  await passMinutes(page, 1);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Eating now')).toBeVisible();
  await passMinutes(page, 1);
  await button(page, 'Eating now').click();
  await expect(page.getByText('Check at 14:01')).toBeVisible();
  await passMinutes(page, 91);
  await expect(banner(page)).toContainText('Post-meal check, 14:01');
  await expect(page.getByText('No readings yet')).toBeVisible();
});

const MORNINGS = ['04T07:25', '05T07:40', '06T07:31'].map((time) =>
  valuesAt(`2027-01-${time}+01:00`, { glucoseMgdl: 110, context: 'fasting' }),
);

for (const [answer, stored] of [
  [/^Remind me at 0?7:30\?/, [{ minute: 450, context: 'fasting' }]],
  [/^No reminder/, []],
]) {
  test(`the first reminder is offered until ${answer.source} is tapped`, async ({ page }) => {
    await openWith(page, [], { entries: MORNINGS });
    await page.getByRole('button', { name: answer }).click();
    await expect(page.getByText(/Remind me at/)).toBeHidden();
    expect(await storedRows(page, 'SELECT minute_of_day AS minute, context FROM reminders')).toEqual(stored);
  });
}

test('at 320×568 in Russian, a shared banner leaves the Diary usable', async ({ browser }) => {
  const page = await browser.newPage({ locale: 'ru-RU', viewport: { width: 320, height: 568 } });
  await openWith(page, [...BEDTIME, noteAt('22:00', 'Метформин 500')], { now: EVENING });
  await passMinutes(page, 10);
  await expect(banner(page)).toContainText('Метформин 500');
  expect((await banner(page).boundingBox()).height).toBeLessThan(568 / 4);
  await expect(page.getByTestId('hero')).toBeInViewport({ ratio: 1 });
  await page.close();
});

test('reminders ring after the clock was set a year ahead and back', async ({ page }) => {
  const entries = [valuesAt('2027-01-06T21:00+01:00', { carbsGrams: 40 })];
  await openWith(page, [basalAt('22:00'), afterMeals(60)], { now: EVENING, entries });
  await passMinutes(page, 1);
  for (const time of ['2028-01-06T12:00:00+01:00', '2027-01-06T21:52:00+01:00']) {
    await page.clock.setSystemTime(new Date(time));
    await page.clock.runFor(61_000);
    await expect(banner(page)).toHaveCount(time.startsWith('2028') ? 1 : 0);
  }
  // Shown once the reminders have been planned for the right clock.
  await expect(page.getByText('Check at 22:00')).toBeVisible();
  await passMinutes(page, 8);
  await expect(banner(page)).toContainText(/Post-meal check, 22:00\W*Tresiba.?, 22:00/);
});

test('a test reminder rings in ten seconds, with nothing to log', async ({ page }) => {
  await openApp(page, { path: PAGE });
  await button(page, 'Send a test reminder').click();
  await expect(page.getByText('It rings in 10 seconds')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await page.clock.fastForward(10_000);
  await expect(banner(page)).toContainText('Test reminder');
  await expect(banner(page).getByRole('button')).toHaveCount(1);
});
