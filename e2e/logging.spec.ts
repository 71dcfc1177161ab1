import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, field, openApp, radio, setTextScale } from './support/app';
import { medication, pressKeys, saveAndClose, storedEntries } from './support/editor';
import { expect, test } from './support/test';

const withHabits = async (diary) => {
  await fillDiary(diary, { count: 200 });
  const soup = (day) => valuesAt(Date.parse(NOW) - day * 86_400_000, { note: 'Lentil soup', carbsGrams: 45 });
  await addEntries(
    diary,
    Array.from({ length: 20 }, (_, day) => soup(day + 1)),
  );
};

/** Touches the screen where each control is, so that nothing can be scrolled into view on the way. */
async function touchInTurn(page, controls) {
  for (const control of controls) {
    const target = typeof control === 'string' ? button(page, control) : control;
    await expect(target).toBeInViewport({ ratio: 1 });
    const { x, y, width, height } = await target.boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    if (control === 'Add entry') await expect(button(page, 'Lentil soup · 45 g')).toBeVisible();
  }
  await expect(page.getByTestId('hero')).toContainText('142');
  return controls.length;
}

test.describe('by touch, without scrolling', () => {
  test.beforeEach(({ page }) => openApp(page, { fill: withHabits }));

  test('a whole meal takes ten taps', async ({ page }) => {
    const taps = await touchInTurn(page, [
      'Add entry',
      ...'142',
      'Next',
      ...'45',
      medication(page, 'Fiasp'),
      '6',
      'Save',
    ]);
    expect(taps).toBe(10);
    expect((await storedEntries(page)).at(-1)).toMatchObject({
      glucoseMgdl: 142,
      context: 'beforeMeal',
      carbsGrams: 45,
      insulinUnits: 6,
      medicationId: 'rapid',
      offsetMin: 60,
    });
  });

  test('a reading alone takes five', async ({ page }) => {
    expect(await touchInTurn(page, ['Add entry', ...'142', 'Save'])).toBe(5);
    expect((await storedEntries(page)).at(-1)).toMatchObject({
      glucoseMgdl: 142,
      carbsGrams: null,
      insulinUnits: null,
    });
  });

  test('a usual meal with its note takes eight', async ({ page }) => {
    const taps = await touchInTurn(page, [
      'Add entry',
      ...'142',
      'Lentil soup · 45 g',
      medication(page, 'Fiasp'),
      '6',
      'Save',
    ]);
    expect(taps).toBe(8);
    expect((await storedEntries(page)).at(-1)).toMatchObject({
      carbsGrams: 45,
      note: 'Lentil soup',
      insulinUnits: 6,
    });
  });
});

test('acceptance 7: insulin without a medication is blocked, and one can be added in place', async ({
  page,
}) => {
  await openApp(page, { medications: [], path: '/entry' });
  await field(page, 'Insulin').fill('4,5');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('Choose a medication');
  await button(page, 'Add insulin').tap();
  await field(page, 'Medication name').fill('My pen');
  await radio(page, 'Rapid').tap();
  await button(page, 'Save medication').tap();
  await expect(medication(page, 'My pen')).toBeChecked();
  await saveAndClose(page);
  await expect(page.getByTestId('last-doses')).toHaveAccessibleName(/My pen 4.5\sunits, just now/);
});

test('the limits in mmol/L: refused, questioned, saved', async ({ page }) => {
  await openApp(page, { settings: { glucoseUnit: 'mmol' }, path: '/entry' });
  for (const [text, message] of [
    ['33.4', '1.1–33.3 mmol/L'],
    ['1,1,8', 'not a number'],
    ['99abc', 'not a number'],
  ]) {
    await field(page, 'Glucose').fill(text);
    await button(page, 'Save').tap();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(field(page, 'Glucose')).toHaveValue(text);
  }
  await field(page, 'Glucose').fill('33,3');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText('33.3 mmol/L');
  await button(page, 'Go back').tap();
  await button(page, 'Save').tap();
  await saveAndClose(page, 'Save anyway');
  await button(page, 'Add entry').tap();
  await pressKeys(page, '14.1');
  await saveAndClose(page);
  expect((await storedEntries(page)).map(({ glucoseMgdl }) => glucoseMgdl)).toEqual([600, 254]);
});

test('two insulins are saved together, and the same one again is questioned', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '2');
  await button(page, 'Add another insulin').tap();
  await medication(page, 'Tresiba').last().tap();
  await pressKeys(page, '14');
  await saveAndClose(page);

  await button(page, 'Add entry').tap();
  await expect(page.getByTestId('last-doses').last()).toHaveAccessibleName(/Tresiba 14\sunits, just now/);
  await medication(page, 'Tresiba').tap();
  await pressKeys(page, '12');
  await button(page, 'Save').tap();
  await expect(page.getByRole('dialog')).toContainText(
    /Tresiba 12\sunits\. Tresiba is already logged at 12:\d\d/,
  );
  const [rapid, basal, ...others] = await storedEntries(page);
  expect([rapid.insulinUnits, basal.insulinUnits, basal.atMs, others]).toEqual([2, 14, rapid.atMs, []]);
});

test('the context follows the time until one is picked, and the future is refused', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T10:10:00+01:00', path: '/entry' });
  await expect(radio(page, 'Before meal')).toBeChecked();
  await page.getByRole('button', { name: /^When/ }).tap();
  await radio(page, '30 min ago').tap();
  await expect(radio(page, 'Fasting')).toBeChecked();
  await radio(page, 'Other').tap();
  await pressKeys(page, '99');
  await page.getByRole('button', { name: /^When/ }).tap();
  await page.getByLabel('Time', { exact: true }).fill('23:15');
  await button(page, 'Save').tap();
  await expect(page.getByRole('alert')).toContainText('in the future');
  await page.getByLabel('Date', { exact: true }).fill('2027-01-05');
  await saveAndClose(page);
  await expect(page.getByText('Saved under Yesterday, 23:15')).toBeVisible();
  expect(await storedEntries(page)).toMatchObject([
    valuesAt('2027-01-05T23:15:00+01:00', { glucoseMgdl: 99, context: 'other' }),
  ]);
});

test('a reading is judged by the target of its context, which follows the morning', async ({ page }) => {
  await openApp(page, { now: '2027-01-06T07:00:00+01:00', path: '/entry' });
  const verdict = page.getByTestId('verdict');
  await pressKeys(page, '162');
  await expect(verdict).toHaveText(/^Over target.*80–130$/);
  await expect(verdict).toHaveAccessibleName(/^Over target, in range 70–180/);
  await saveAndClose(page);
  await page.clock.fastForward('01:40:00');
  await button(page, 'Add entry').tap();
  await pressKeys(page, '162');
  await expect(radio(page, 'After meal')).toBeChecked();
  await expect(verdict).toHaveText(/^In range.*180$/);
  await radio(page, 'Other').tap();
  await expect(verdict).toHaveText('In range');
});

test('beside the Diary, the next entry knows of the meal just saved', async ({ page }) => {
  await page.setViewportSize({ width: 840, height: 800 });
  await openApp(page, { now: '2027-01-06T12:05:00+01:00' });
  await field(page, 'Carbs').fill('45');
  await button(page, 'Save').tap();
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await page.clock.fastForward('40:00');
  await expect(radio(page, 'After meal')).toBeChecked();
});

test('beside the Diary, the next reading never lands in the field that was last used', async ({ page }) => {
  await page.setViewportSize({ width: 840, height: 800 });
  await openApp(page);
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '6');
  await button(page, 'Save').tap();
  await expect(field(page, 'Insulin')).toHaveValue('');
  await page.keyboard.type('9');
  await expect(field(page, 'Insulin')).toHaveValue('');

  await button(page, 'Go to a date').tap();
  await button(page.getByRole('dialog'), 'Today').tap();
  await pressKeys(page, '55');
  await expect(field(page, 'Glucose')).toHaveValue('55');
});

test('on a phone on its side, the keypad leaves room for the field and its ruler', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page);
  await pressKeys(page, '140');
  for (const control of [field(page, 'Glucose'), page.getByRole('slider'), button(page, 'Save')]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
  await button(page, 'Save').tap();
  await expect(page.getByTestId('hero')).toContainText('140');
});

test('with reduced motion, a flung ruler stops under the finger', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { x, y } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 300, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 20, { steps: 6 });
  await page.mouse.up();
  await page.clock.runFor(2000);
  await expect(field(page, 'Glucose')).toHaveValue(/^1(3\d|40)$/);
});

test('an edit in other units rewrites only the time', async ({ page }) => {
  const fill = (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 151, carbsGrams: 40 })]);
  await openApp(page, { settings: { glucoseUnit: 'mmol', carbUnit: 'bu' }, fill });
  await page.getByTestId('hero').tap();
  await expect(field(page, 'Glucose')).toHaveValue('8.4');
  await expect(field(page, 'Carbs')).toHaveValue('3.3');
  await page.getByRole('button', { name: /^When/ }).tap();
  await page.getByLabel('Time', { exact: true }).fill('08:00');
  await saveAndClose(page);
  expect(await storedEntries(page)).toMatchObject([
    valuesAt('2027-01-06T08:00:00+01:00', { glucoseMgdl: 151, carbsGrams: 40 }),
  ]);
});

test('the ruler rests at the last reading, empty, then stays in step with the field', async ({ page }) => {
  await openApp(page, {
    path: '/entry',
    fill: (diary) => addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 200 })]),
  });
  const ruler = page.getByRole('slider');
  await expect(ruler).toHaveAttribute('aria-valuenow', '200');
  await ruler.tap();
  await expect(field(page, 'Glucose')).toHaveValue('');

  const { x, y, width } = await ruler.boundingBox();
  await page.mouse.move(x + width - 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + 20, { steps: 10 });
  await expect(field(page, 'Glucose')).toHaveValue(/^2(1[6-9]|20)$/);
  await page.mouse.up();

  await pressKeys(page, '70');
  await expect(ruler).toHaveAttribute('aria-valuetext', /^70\smg\/dL, Under target, in range/);
  await ruler.press('ArrowLeft');
  await expect(field(page, 'Glucose')).toHaveValue('69');
});

test('a key stops a gliding ruler, and the range follows what is typed', async ({ page }) => {
  await openApp(page, { path: '/entry' });
  const { x, y } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 300, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 3 });
  await page.mouse.up();
  await page.evaluate(() => document.querySelector('button[aria-label="6"]').click());
  await page.clock.runFor(2000);
  await expect(field(page, 'Glucose')).toHaveValue('6');
  await pressKeys(page, '0');
  await expect(page.getByText('Low', { exact: true })).toBeVisible();
  await pressKeys(page, '0');
  await expect(page.getByText('Very high', { exact: true })).toBeVisible();
});

test('a hardware keyboard logs a meal, and a long note is counted but never cut', async ({ page }) => {
  await openApp(page, {
    path: '/entry',
    fill: (diary) => addEntries(diary, [valuesAt(NOW, { carbsGrams: 9, note: '#pizza' })]),
  });
  await expect(field(page, 'Glucose')).toBeFocused();
  for (const [name, text] of [
    ['Glucose', '142\n'],
    ['Carbs', '7,5\n'],
    ['Insulin', '\n'],
    ['Note', 'Ёж 🍕\n#p'],
  ]) {
    await expect(field(page, name)).toBeFocused();
    await page.keyboard.type(text);
  }
  await button(page, '#pizza').tap();
  await expect(field(page, 'Note')).toHaveValue('Ёж 🍕\n#pizza ');
  await field(page, 'Note').fill('🍕'.repeat(501));
  await button(page, 'Save').tap();
  await expect(page.getByText('501 / 500')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('up to 500 characters');
  await field(page, 'Note').fill('🍕'.repeat(500));
  await saveAndClose(page);
  expect((await storedEntries(page)).at(-1)).toMatchObject({
    glucoseMgdl: 142,
    carbsGrams: 7.5,
    note: '🍕'.repeat(500),
  });
});

test.describe('on a small phone at 200% text, with a decimal comma', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'de-DE' });

  test('the keypad and Save stay put, and each field comes into view whole', async ({ page }) => {
    await setTextScale(page, 2);
    await openApp(page, { settings: { glucoseUnit: 'mmol' }, path: '/entry' });
    for (const name of ['Glucose', 'Carbs', 'Insulin']) {
      await pressKeys(page, '22.2');
      await expect(field(page, name)).toHaveValue('22,2');
      for (const control of [field(page, name), button(page, '1'), button(page, 'Save')]) {
        await expect(control).toBeInViewport({ ratio: 1 });
      }
      expect(await field(page, name).evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
      await button(page, 'Next').tap();
    }
    await expect(field(page, 'Note')).toBeInViewport();
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  });
});
