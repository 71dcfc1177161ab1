// Takes the README's pictures, of a generated diary.
import { chromium } from '@playwright/test';
import config from '@/playwright.config';
import { fillDiary } from '@/tests/support/generatedDiary';
import { button, openApp, radio, tab } from './support/app';
import { medication, pressKeys } from './support/editor';
import { serveBuild } from './support/server';

async function main() {
  await serveBuild();
  const { launchOptions, ...pageOptions } = config.use;
  // Any faster, and the app would take two taps in one place for a double tap.
  const browser = await chromium.launch({ ...launchOptions, slowMo: 500 });
  const page = await browser.newPage({ ...pageOptions, deviceScaleFactor: 1.5 });
  async function take(name) {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }

  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 9000, sensor: true }) });
  await button(page, 'Add entry').tap();
  await pressKeys(page, '198');
  await page
    .getByRole('button', { name: /^(Lentil|Sandwich)/ })
    .first()
    .tap();
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '6');
  await take('editor');
  await button(page, 'Save').tap();
  await take('diary');
  await tab(page, 'Charts').tap();
  await radio(page, '14 d').tap();
  await take('charts');
  await page.emulateMedia({ colorScheme: 'dark' });
  await radio(page, '24 h').tap();
  await take('timeline');
  process.exit();
}

main();
