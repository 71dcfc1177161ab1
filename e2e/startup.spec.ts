import { diaryBytes, installDiary, openApp, tab } from './support/app';
import { readDiaryFile } from './support/diaryFile';
import { expect, test } from './support/test';

const UNOPENABLE = {
  'is damaged': { bytes: async () => (await diaryBytes()).fill(7, 0, 2000), says: 'file is damaged' },
  'is from a newer version': {
    bytes: () => diaryBytes({ fill: ({ sql }) => sql.exec('PRAGMA user_version = 99') }),
    says: 'newer version',
  },
};

for (const [fault, { bytes, says }] of Object.entries(UNOPENABLE)) {
  test(`a file that ${fault} gets an error screen and is left untouched`, async ({ page }) => {
    const file = await bytes();
    await installDiary(page, file);
    await page.goto('/');
    await expect(page.getByRole('alert')).toContainText(says);
    expect(Buffer.compare(await readDiaryFile(page), file)).toBe(0);
  });
}

test('a second tab says why it waits, and opens when the first closes', async ({ page, context }) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(tab(second, 'Diary')).toBeVisible();
});
