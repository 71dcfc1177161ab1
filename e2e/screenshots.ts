// Takes the README's pictures, of generated diaries.
import { chromium } from '@playwright/test';
import config from '@/playwright.config';
import { saveReminder } from '@/lib/actions/reminders/edit';
import { DAY_MS } from '@/lib/domain/time';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { seededRandom } from '@/tests/support/random';
import { noteAt } from '@/tests/support/reminders';
import { button, openApp, radio, tab } from './support/app';
import { medication, pressKeys } from './support/editor';
import { serveBuild } from './support/server';

/** Each check's time, context and usual reading. */
const CHECKS = [
  ['07:20', 'fasting', 130],
  ['09:10', 'afterMeal', 178],
  ['14:00', 'afterMeal', 135],
  ['20:30', 'afterMeal', 160],
];

/** A month of these checks and a morning tablet. */
async function fillTabletDiary(diary, checks) {
  const random = seededRandom(5);
  for (let daysAgo = 30; daysAgo >= 0; daysAgo--) {
    const at = (time) => Date.parse(NOW.replace(/T\d\d:\d\d/, `T${time}`)) - daysAgo * DAY_MS;
    const readings = checks.map(([time, context, usual]) =>
      valuesAt(at(time), { context, glucoseMgdl: usual + random.between(-24, 24) }),
    );
    await addEntries(
      diary,
      readings.filter(({ atMs }) => atMs <= diary.clock.nowMs()),
    );
    await putDiaryNote(diary.sql, `tablet-${daysAgo}`, valuesAt(at('07:40'), { note: 'Metformin 500' }), 1);
  }
  await saveReminder(diary, noteAt('07:40', 'Metformin 500'));
}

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

  const tablets = { medications: [], settings: { diabetesType: 'type2' } };
  await openApp(page, { ...tablets, fill: (diary) => fillTabletDiary(diary, CHECKS.slice(0, 1)) });
  await take('diary');
  await openApp(page, { ...tablets, path: '/charts', fill: (diary) => fillTabletDiary(diary, CHECKS) });
  await take('charts');

  await openApp(page, { fill: (diary) => fillDiary(diary, { count: 9000, sensor: true }) });
  await button(page, 'Add entry').tap();
  await pressKeys(page, '148');
  await page
    .getByRole('button', { name: /^(Lentil|Sandwich)/ })
    .first()
    .tap();
  await medication(page, 'Fiasp').tap();
  await pressKeys(page, '6');
  await take('editor');
  await button(page, 'Save').tap();
  await tab(page, 'Charts').tap();
  await page.emulateMedia({ colorScheme: 'dark' });
  await radio(page, '24 h').tap();
  await take('timeline');
  process.exit();
}

main();
