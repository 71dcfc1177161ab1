import { button, field, openApp, setTextScale } from './support/app';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

async function openReminderForm(page) {
  await openApp(page, { path: '/profile/reminders' });
  await button(page, 'Add reminder').click();
  const title = page.getByRole('dialog').getByRole('heading');
  await expect(title).toBeInViewport();
  return title;
}

test('a sheet drags shut, and comes back from a short drag', async ({ page }) => {
  const title = await openReminderForm(page);
  const start = await centreOf(title);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x, start.y + 30, { steps: 10 });
  await page.waitForTimeout(300);
  await page.mouse.move(start.x, start.y + 31);
  await page.mouse.up();
  await expect.poll(() => centreOf(title)).toEqual(start);

  await drag(page, start, { dy: 844 - start.y - 10 });
  await expect(page.getByText('New reminder')).toHaveCount(0);
  await button(page, 'Add reminder').click();
  await expect(title).toBeInViewport();
});

test('a sheet taller than the screen scrolls under a finger', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextScale(page, 2);
  await centreOf(await openReminderForm(page));
  const save = button(page.getByRole('dialog'), 'Save');
  await expect(save).not.toBeInViewport();
  await expect(async () => {
    await drag(page, { x: 310, y: 520 }, { dy: -400 });
    await expect(save).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 15_000 });
});

test('a sheet holds the keyboard’s focus, shuts on Escape and gives the focus back', async ({ page }) => {
  await openApp(page, { path: '/profile/medications' });
  const add = button(page, 'Add insulin');
  await add.focus();
  await page.keyboard.press('Enter');
  await field(page, 'Medication name').pressSequentially('Fisp');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('aa');
  await expect(field(page, 'Medication name')).toHaveValue('Fiaasp');
  await add.focus();
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(add).toBeFocused();
});

test('with reduced motion, a sheet is in its place at once', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { path: '/profile/reminders' });
  const places = page.evaluate(async () => {
    const seen = new Set();
    for (let frames = 0; frames < 30; await new Promise(requestAnimationFrame)) {
      const top = document.querySelector('[role=dialog] h2')?.getBoundingClientRect().top;
      if (top < innerHeight && ++frames) seen.add(top);
    }
    return seen.size;
  });
  await button(page, 'Add reminder').click();
  expect(await places).toBe(1);
});

test('a sheet whose field takes the focus still comes to rest at the foot of the screen', async ({
  page,
}) => {
  await openApp(page, { path: '/profile/medications' });
  await button(page, 'Add insulin').click();
  await expect(field(page, 'Medication name')).toBeFocused();
  const save = button(page, 'Save medication');
  const gapBeneath = ({ y, height }) => Math.round(844 - y - height);
  await centreOf(save);
  await expect.poll(() => save.boundingBox().then(gapBeneath)).toBe(18);
});

test('with no animation at all, a sheet is in place, fits any window and scrolls to its end', async ({
  page,
}) => {
  await openApp(page, { path: '/profile/reminders' });
  await page.addStyleTag({ content: '* { animation: none !important }' });
  await page.evaluate('window.requestAnimationFrame = () => 0');
  await button(page, 'Add reminder').click();
  const content = page.getByTestId('sheet-content');
  // The second is the room above a small phone's keyboard, and the third a phone on its side.
  for (const [width, height] of [
    [390, 844],
    [360, 300],
    [590, 360],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    // The page takes its new size a moment after the window does.
    await expect(async () => {
      const box = await content.boundingBox();
      expect(box.y).toBeGreaterThan(0);
      expect(box.y + box.height).toBeCloseTo(height);
      expect(box.height).toBeGreaterThan(250);
    }).toPass({ timeout: 10_000 });
    for (const end of [button(content, 'Save'), content.getByRole('heading')]) {
      await end.evaluate((element) => element.scrollIntoView());
      await expect(end).toBeInViewport();
    }
  }
});

test('a sheet that scrolls drags shut by its handle', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 360 });
  await centreOf(await openReminderForm(page));
  await drag(page, { x: 180, y: 20 }, { dy: 250 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
