import { putReminder } from '@/lib/storage/reminders';
import { addEntries, BASAL, valuesAt } from '@/tests/support/diary';
import { BASAL_DOSE, basalAt, checkAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, tab } from './support/app';
import { pressKeys } from './support/editor';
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

test('a reminder that would not fit is refused with the reason, and the form is kept', async ({ page }) => {
  const full = Array.from({ length: 29 }, (_, minute) => checkAt(`08:${minute}`));
  await openWith(page, full, { path: PAGE });
  await button(page, 'Add reminder').click();
  await radio(page, 'Basal insulin').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('no room for this reminder');
  await expect(radio(page, 'Basal insulin')).toBeChecked();
});

test('with several basal insulins the form asks which, and its dose keeps tonight quiet', async ({
  page,
}) => {
  const medications = [BASAL, { ...BASAL, id: 'lantus', name: 'Lantus' }];
  const entries = [valuesAt('2027-01-06T21:40+01:00', BASAL_DOSE)];
  await openWith(page, [], { path: PAGE, now: EVENING, medications, entries });
  await button(page, 'Add reminder').click();
  await radio(page, 'Basal insulin').click();
  await expect(radio(page, 'None, always ring')).toBeChecked();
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
  await button(page, '8').click();
  await expect(field(page, 'Insulin')).toHaveValue('8');
});

test('Log now keeps an open draft, and the banner goes once the reading is logged', async ({ page }) => {
  await openWith(page, [checkAt('22:00', { context: 'night' }), checkAt('21:55')], { now: EVENING });
  await log(page, 'Glucose', '123');
  await passMinutes(page, 5);
  await passMinutes(page, 5);
  await button(banner(page), 'Log now').click();
  await expect(field(page, 'Glucose')).toHaveValue('123');
  await expect(radio(page, 'Night')).toBeChecked();
  await expect(banner(page)).toBeVisible();
  await save(page);
  await expect(banner(page)).toBeHidden();
});

test('a low offers a recheck in one tap, which rings 15 minutes later', async ({ page }) => {
  await openApp(page);
  await log(page, 'Glucose', '62');
  await save(page);
  await button(page, 'Remind me to recheck in 15 min').click();
  await expect(page.getByText(/Recheck at 12:4\d/)).toBeVisible();
  await passMinutes(page, 16);
  await expect(banner(page)).toContainText('check your glucose again');
  await expect(page.getByText(/recheck (at|in)/i)).toBeHidden();
});

test('the offer of a recheck lapses when the low is half an hour old', async ({ page }) => {
  await openWith(page, [], { entries: [valuesAt('2027-01-06T12:05+01:00', { glucoseMgdl: 62 })] });
  await expect(button(page, 'Remind me to recheck in 15 min')).toBeVisible();
  await passMinutes(page, 7);
  await expect(button(page, 'Remind me to recheck in 15 min')).toBeHidden();
});
