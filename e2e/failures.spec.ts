import { saveReminder } from '@/lib/actions/reminders/edit';
import { addEntries, NOW, valuesAt } from '@/tests/support/diary';
import { basalAt } from '@/tests/support/reminders';
import { button, field, openApp, radio, tab } from './support/app';
import { storedEntries } from './support/editor';
import { controlStorage } from './support/storageFaults';
import { expect, test } from './support/test';

async function fill(diary) {
  await addEntries(diary, [valuesAt(NOW, { glucoseMgdl: 88, note: 'pizza' })]);
  await saveReminder(diary, basalAt('22:00'));
}

const press = (name) => (page) => button(page, name).tap();
const type = (name, text) => (page) => field(page, name).fill(text);
const choose = (name) => (page) => radio(page, name).tap();
const openHero = (page) => page.getByTestId('hero').tap();

/** Where to start, the steps before the write, the step that writes, and what typed text must be left. */
const WRITES = {
  'an edit': ['/', [openHero, type('Note', 'new')], press('Save'), ['Note', 'new']],
  'a delete': ['/', [openHero], press('Delete'), ['Glucose', '88']],
  'an undo': ['/', [openHero, press('Delete'), (page) => button(page, 'Undo').waitFor()], press('Undo')],
  'a setting': ['/profile', [], choose('mmol/L')],
  'a target set': ['/profile/targets', [], choose('Older adults')],
  'a medication': [
    '/profile/medications',
    [press('Add insulin'), type('Medication name', 'My pen'), choose('Rapid')],
    press('Save medication'),
    ['Medication name', 'My pen'],
  ],
  'a new reminder': ['/profile/reminders', [press('Add reminder')], press('Save')],
  'a reminder’s switch': ['/profile/reminders', [], (page) => page.getByRole('switch').tap()],
};

for (const [name, [path, steps, write, typed]] of Object.entries(WRITES)) {
  test(`${name} that cannot be stored says so`, async ({ page }) => {
    const storage = await controlStorage(page);
    await openApp(page, { path, fill });
    for (const step of steps) await step(page);
    await storage.fail(/^COMMIT/);
    await write(page);
    await expect(
      page.getByRole('alert').filter({ hasText: /^\W*Not (saved|deleted|restored)/ }),
    ).toBeVisible();
    if (typed) await expect(field(page, typed[0])).toHaveValue(typed[1]);
  });
}

const READS = {
  Charts: [(page) => tab(page, 'Charts').tap(), choose('90 d')],
  Search: [press('Search'), type('Search notes', 'pizza')],
  Reminders: [(page) => tab(page, 'Profile').tap(), press('Reminders')],
  'an entry': [openHero],
};

for (const [name, steps] of Object.entries(READS)) {
  test(`${name} that cannot be read does not look empty`, async ({ page }) => {
    const storage = await controlStorage(page);
    await openApp(page, { fill });
    await page.getByTestId('entry').waitFor();
    await storage.fail(/SELECT/, 'disk I/O error');
    for (const step of steps) await step(page);
    await expect(
      page.getByRole('alert').filter({ hasText: 'The phone reported an error' }).first(),
    ).toBeVisible();
  });
}

test('a disk that fills during an import is named, and the diary stays as it was', async ({ page }) => {
  const storage = await controlStorage(page);
  await openApp(page, { path: '/profile', fill });
  await storage.fillDisk();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Import CSV').tap()]);
  const rows = Array.from({ length: 2000 }, (_, row) => `${new Date(1.5e12 + row * 3e5).toISOString()},100`);
  await chooser.setFiles({
    name: 'a.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(['timestamp,glucose_mgdl', ...rows].join('\n')),
  });
  await expect(page.getByRole('alert')).toContainText('Nothing was imported. The phone’s storage is full');
  expect(await storedEntries(page)).toMatchObject([{ glucoseMgdl: 88 }]);
});
