import { openMemorySqlite } from '@/scripts/memorySqlite';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp, radio } from './support/app';
import { readDiaryFile } from './support/diaryFile';
import { pressKeys, saveAndClose, storedEntries, when } from './support/editor';
import { expect, test } from './support/test';

const DAY_MS = 86_400_000;
const MEALS = [
  ['Spaghetti bolognese with cheese', 65],
  ['Green salad', 13],
  ['Apple crumble', 18],
];

async function fill(diary) {
  const daysAgo = (days, values) => valuesAt(Date.parse(NOW) - days * DAY_MS, values);
  await addEntries(diary, [
    ...[1, 2].flatMap((days) => MEALS.map(([note, carbsGrams]) => daysAgo(days, { note, carbsGrams }))),
    daysAgo(3, { note: 'Lasagne', carbsGrams: 70 }),
    daysAgo(4, { note: 'Juice', carbsGrams: 15, glucoseMgdl: 58 }),
  ]);
}
const chip = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}.* · `) });

test('carbs add up on the keypad, and no key moves when the field changes', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  const boxes = () =>
    Promise.all(['1', 'Plus', 'Next', 'Save'].map((name) => button(page, name).boundingBox()));
  const before = await boxes();
  await button(page, 'Next').tap();
  await pressKeys(page, '65+13+18');
  await expect(field(page, 'Carbs')).toHaveValue('65 + 13 + 18');
  await expect(page.getByText(/^= 96\sg$/)).toBeVisible();
  expect(await boxes()).toEqual(before);
  await radio(page, 'BU').tap();
  await expect(page.getByText(/^= 8\.0\sBU$/)).toBeVisible();
  await saveAndClose(page);
  expect(await storedEntries(page)).toMatchObject([{ carbsGrams: 96 }]);
});

test('meal chips fit, add and toggle without moving, and the note finds the rest', async ({ page }) => {
  await openApp(page, { path: '/entry', fill });
  for (const [name] of MEALS) await expect(chip(page, name)).toBeInViewport({ ratio: 0.6 });
  const { y } = await chip(page, 'Green').boundingBox();
  for (const name of ['Spaghetti', 'Green', 'Apple', 'Green']) await chip(page, name).tap();
  expect((await chip(page, 'Green').boundingBox()).y).toBe(y);
  await expect(field(page, 'Carbs')).toHaveValue('65 + 18');
  await field(page, 'Note').tap();
  await page.keyboard.press('End');
  await page.keyboard.type(', las');
  await chip(page, 'Lasagne').tap();
  await saveAndClose(page);

  await page.getByTestId('entry').filter({ hasText: '153' }).tap();
  await expect(chip(page, 'Apple')).toHaveAttribute('aria-pressed', 'true');
  await chip(page, 'Apple').tap();
  await field(page, 'Note').fill(`${await field(page, 'Note').inputValue()}, gre`);
  await button(page, 'Green salad').tap();
  await saveAndClose(page);
  expect((await storedEntries(page)).at(-1)).toMatchObject({
    carbsGrams: 135,
    note: 'Spaghetti bolognese with cheese, Lasagne, Green salad',
  });
});

test('a low offers what treated earlier ones, and those carbs make nothing after meal', async ({ page }) => {
  await openApp(page, {
    now: '2027-01-06T03:00:00+01:00',
    settings: { glucoseUnit: 'mmol' },
    path: '/entry',
    fill,
  });
  await expect(chip(page, 'Green')).toBeVisible();
  await expect(chip(page, 'Juice')).toBeHidden();
  await pressKeys(page, '3.1');
  await expect(page.getByRole('button', { name: /\d\sg$/ }).first()).toHaveAccessibleName(/^Juice · 15\sg$/);
  await expect(field(page, 'Carbs')).toHaveValue('');
  await chip(page, 'Juice').tap();
  await saveAndClose(page);
  await page.clock.fastForward('40:00');
  await button(page, 'Add entry').tap();
  await expect(chip(page, 'Green')).toBeVisible();
  await expect(radio(page, 'Night')).toBeChecked();
});

test('readings from earlier days are copied in at most ten taps each, with no system picker', async ({
  page,
}) => {
  test.setTimeout(300_000);
  await openApp(page);
  const times = ['0730', '1245', '1810', '2205'];
  const days = (process.env.EXHAUSTIVE ? [3, 4, 3, 4, 3, 4, 3] : [2, 2]).map((count, index) => ({
    date: Date.UTC(2027, 0, 5 - index),
    times: times.slice(0, count),
  }));
  const expected = [];
  let taps = 0;
  async function tap(...controls) {
    for (const control of controls)
      await (typeof control === 'string' ? button(page, control) : control).tap();
    taps += controls.length;
  }

  for (const { date, times: typed } of days) {
    for (const time of typed) {
      if (expected.length === 0) await tap('Add entry', when(page));
      else await tap(page.getByRole('button', { name: /^Add another for \w{3} \d+ \w{3}$/ }));
      if (time === typed[0]) await tap('Previous day');
      const glucoseMgdl = 120 + expected.length;
      await tap(...time, ...String(glucoseMgdl), 'Save');
      expected.push({
        glucoseMgdl,
        atMs: date + ((time.slice(0, 2) - 1) * 60 + Number(time.slice(2))) * 60_000,
      });
    }
  }
  expect(taps).toBeLessThanOrEqual(10 * expected.length);

  await button(page, 'Add entry').tap();
  await expect(when(page)).toHaveAccessibleName(/^When: Now/);
  await expect(page.getByRole('button', { name: /^Add another/ })).toBeHidden();
  expect(await storedEntries(page)).toMatchObject(expected);
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('a typed time waits for AM or PM, and another day shows on Save', async ({ page }) => {
    await openApp(page, { path: '/entry' });
    await pressKeys(page, '99');
    await when(page).tap();
    await button(page, 'Yesterday').tap();
    await pressKeys(page, '730');
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText('Choose AM or PM');
    await radio(page, 'PM').tap();
    await expect(when(page)).toHaveAccessibleName(/Yesterday · 7:30\sPM/);
    await expect(button(page, 'Save')).toContainText('5 Jan');
    await saveAndClose(page);
    expect(await storedEntries(page)).toMatchObject([
      valuesAt('2027-01-05T19:30:00+01:00', { glucoseMgdl: 99, context: 'beforeMeal' }),
    ]);
  });
});

test('words alone are offered as a diary note, which is edited, undone, deleted and leads to Charts', async ({
  page,
}) => {
  await openApp(page, { path: '/entry', fill });
  const note = (text) => page.getByText(text, { exact: true });
  await button(page, 'Save').tap();
  await expect(button(page, 'Keep as a diary note')).toBeHidden();
  await field(page, 'Note').fill('fever since noon');
  await expect(button(page, 'Keep as a diary note')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Enter glucose, carbs or insulin');
  await saveAndClose(page, 'Keep as a diary note');

  await note('fever since noon').tap();
  await expect(page.getByRole('heading', { name: 'Diary note' })).toBeVisible();
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type(', 39');
  await expect(field(page, 'Note')).toHaveValue('fever since noon, 39');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Note changed');
  await button(page, 'Undo').tap();
  await expect(field(page, 'Note')).toBeHidden();
  await note('fever since noon').tap();
  await button(page, 'Delete').tap();
  await button(page, 'Undo').tap();
  await expect(field(page, 'Note')).toBeHidden();
  await note('fever since noon').tap();
  await button(page, 'Charts since this day').tap();
  await expect(page).toHaveURL(/charts$/);
  await expect(page.getByRole('heading', { name: 'Charts', exact: true })).toBeVisible();

  const sql = await openMemorySqlite(await readDiaryFile(page));
  expect(await sql.all('SELECT note, deleted_at FROM diary_notes')).toEqual([
    { note: 'fever since noon', deleted_at: null },
  ]);
  expect(await sql.all("SELECT id FROM entries WHERE note LIKE 'fever%'")).toEqual([]);
});
