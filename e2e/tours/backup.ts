import { DAY_MS } from '@/lib/domain/time';
import { backupOf, openUsedDiary } from '@/tests/support/backup';
import { NOW } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { ownFiles, restoreFile, withOldEntriesZeroed } from '../support/backup';
import { button, diaryBytes, openApp, tab } from '../support/app';
import { replaceDiaryFile } from '../support/diaryFile';
import { expect } from '../support/test';

const fill = (diary) => fillDiary(diary, { count: 412 });

export async function tour(page, t, settings, look) {
  const press = (key) => button(page, t(key)).first().click();
  async function at(name, sign) {
    await sign.first().scrollIntoViewIfNeeded();
    await look(name);
  }
  async function dialog(name) {
    await at(name, page.getByRole('dialog'));
    await button(page.getByRole('dialog'), t('common.close')).click();
  }
  async function startOn(file, path) {
    await replaceDiaryFile(page, file);
    await page.goto(path);
  }

  await openApp(page, { settings, fill });
  await page.clock.setSystemTime(Date.parse(NOW) + 8 * DAY_MS);
  await page.reload();
  await at('backup reminder', page.getByTestId('backup-card'));
  await page.getByTestId('backup-card').getByRole('button').click();
  await dialog('backup reminder’s sheet');
  await expect.poll(() => ownFiles(page)).toContainEqual(expect.stringMatching(/^daily/));

  await tab(page, t('common.tabs.profile')).click();
  await restoreFile(page, Buffer.from('%PDF'), t('backup.restore'));
  await at('backup in Profile', page.getByRole('alert'));
  await restoreFile(page, await backupOf(await openUsedDiary(20)), t('backup.restore'));
  await dialog('restore question');
  await press('backup.copies.title');
  await dialog('copies');

  const file = await diaryBytes({ settings, fill });
  await startOn(withOldEntriesZeroed(file).file, '/profile');
  await at('damage noticed', button(page, t('backup.damage.repair')));
  await press('backup.damage.repair');
  await dialog('repair choices');

  await startOn(Buffer.from(file).fill(0, 0, 100), '/');
  await at('diary not opened', button(page, t('backup.repair.readable')));
  await press('backup.repair.startAgain');
  await dialog('start again');
  await press('backup.repair.readable');
  await dialog('repaired');
}
