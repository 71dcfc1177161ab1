import { AxeBuilder } from '@axe-core/playwright';
import { expo } from '@/app.json';
import { SOURCES } from '@/lib/domain/sources';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { button, field, openApp, radio, setTextScale, tab } from './support/app';
import { expect, test } from './support/test';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const FOLDED = { width: 600, height: 844 };
const UNFOLDED = { width: 840, height: 700 };
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const withEntry = (values) => (diary) => addEntries(diary, [valuesAt(NOW, values)]);

async function choose(page, name) {
  await tab(page, 'Profile').click();
  await radio(page, name).click();
  await tab(page, 'Diary').click();
}

test('acceptance 5: in mmol/L, 150 shows as 8.3', async ({ page }) => {
  await openApp(page, { fill: withEntry({ glucoseMgdl: 150 }) });
  await expect(page.getByTestId('hero')).toContainText('150');
  await choose(page, 'mmol/L');
  await expect(page.getByTestId('hero')).toContainText(/8\.3\s*mmol\/L/);
});

test('acceptance 6: 36 g shows as 3.0 BU, and follows the size of a bread unit', async ({ page }) => {
  await openApp(page, { fill: withEntry({ carbsGrams: 36 }) });
  await tab(page, 'Profile').click();
  await expect(radio(page, 'Grams')).toBeChecked();
  await expect(page.getByText('Grams per bread unit')).toBeHidden();
  await choose(page, 'Bread units');
  await expect(page.getByTestId('entry')).toContainText(/3\.0\sBU/);
  await choose(page, '10 g');
  await expect(page.getByTestId('entry')).toContainText(/3\.6\sBU/);
});

test('the counters are on show, and their switch stays off', async ({ page }) => {
  const fill = ({ sql }) => sql.exec("INSERT INTO usage_counters VALUES ('entrySaved', 1200)");
  await openApp(page, { path: '/profile', fill });
  await expect(page.getByTestId('usage-counters')).toContainText('Entries saved1,200');
  const usage = page.getByRole('switch', { name: 'Usage statistics' });
  await usage.click();
  await expect(usage).not.toBeChecked();
  await page.reload();
  await expect(usage).not.toBeChecked();
});

test('About gives the version, and its Sources each open their link', async ({ page }) => {
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });
  await openApp(page, { path: '/profile' });
  await button(page, 'About').click();
  await expect(page.getByText(`Version ${expo.version}`)).toBeVisible();
  await expect(heading(page, 'It is not a medical device')).toBeVisible();
  await button(page, 'Sources').click();
  for (const { title, year } of SOURCES) await page.getByRole('link', { name: `${title} (${year})` }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toEqual(SOURCES.map(({ url }) => url));
  await button(page, 'Back').click();
  await expect(heading(page, 'About')).toBeVisible();
});

test('folding and unfolding keep the page and what was typed', async ({ page }) => {
  await page.setViewportSize(UNFOLDED);
  await openApp(page, { path: '/profile' });
  for (const name of ['Targets', 'Settings', 'About', 'Medications']) {
    await button(page, name).click();
    await expect(heading(page, name)).toBeVisible();
  }
  await button(page, 'Add insulin').click();
  await field(page, 'Medication name').fill('Half a na');

  await page.setViewportSize(FOLDED);
  await expect(heading(page, 'Profile')).toBeHidden();
  await expect(field(page, 'Medication name')).toHaveValue('Half a na');
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Targets').click();

  await page.setViewportSize(UNFOLDED);
  await expect(heading(page, 'Profile')).toBeVisible();
  await expect(radio(page, 'ADA')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing in onboarding or the Profile, ${colorScheme}`, async ({ page }) => {
    const axe = () =>
      new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .withTags(WCAG);
    async function checkAt(control) {
      await control.waitFor();
      expect((await axe().analyze()).violations).toEqual([]);
      await control.click();
    }
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    for (const name of ['I understand', 'Start diary']) await checkAt(button(page, name));
    await tab(page, 'Profile').click();
    await checkAt(button(page, 'Targets'));
    await radio(page, 'Russian guidelines').click();
    await checkAt(radio(page, 'Custom'));
    for (const name of ['Night', 'Close', 'Back']) await checkAt(button(page, name));
    await button(page, 'Medications').click();
    await checkAt(button(page, 'Add insulin'));
    await field(page, 'Medication name').fill('fia');
    for (const name of ['Fiasp · Rapid', 'Save medication']) await checkAt(button(page, name));
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await checkAt(button(page, 'Back'));
    await button(page, 'About').click();
    await checkAt(button(page, 'Sources'));
    await checkAt(button(page, 'Back'));
  });
}

test.describe('in Russian at 610 pt', () => {
  test.use({ locale: 'ru-RU', viewport: { width: 610, height: 844 } });

  for (const scale of [1, 1.375, 2]) {
    test(`the menu keeps its longest name on one line at ${scale * 100}% text`, async ({ page }) => {
      await setTextScale(page, scale);
      await openApp(page, { path: '/profile' });
      const height = async (name) => (await button(page, name).getByText(name).first().boundingBox()).height;
      expect(await height('Напоминания')).toBe(await height('Цели'));
    });
  }
});
