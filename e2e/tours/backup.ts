import { DAY_MS } from '@/lib/domain/time';
import { backupOf, openUsedDiary } from '@/tests/support/backup';
import { NOW } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { ownFiles, restoreFile, withOldEntriesZeroed } from '../support/backup';
import { button, closeDialog, diaryBytes, openApp, tab } from '../support/app';
import { replaceDiaryFile } from '../support/diaryFile';
import { expect } from '../support/test';

const fill = (diary) => fillDiary(diary, { count: 412 });

async function startOn(page, file, path) {
  await replaceDiaryFile(page, file);
  await page.clock.install({ time: new Date(NOW) });
  await page.goto(path);
}

async function backups({ page, t, settings, look, press, dialog }) {
  await openApp(page, { settings, fill });
  await page.clock.setSystemTime(Date.parse(NOW) + 8 * DAY_MS);
  await page.reload();
  await look('backup reminder', page.getByTestId('backup-card'));
  await page.getByTestId('backup-card').getByRole('button').click();
  await look('backup reminder’s sheet', dialog);
  await closeDialog(page, t);
  await expect.poll(() => ownFiles(page)).toContainEqual(expect.stringMatching(/^daily/));

  await tab(page, t('common.tabs.profile')).click();
  await restoreFile(page, Buffer.from('%PDF'), t('backup.restore'));
  await look('backup in Profile', page.getByRole('alert'));
  await restoreFile(page, await backupOf(await openUsedDiary(20)), t('backup.restore'));
  await look('restore question', dialog);
  await closeDialog(page, t);
  await press('backup.copies.title');
  await look('copies', dialog);
}

async function damaged({ page, t, settings, look, press, dialog }) {
  const file = await diaryBytes({ settings, fill });
  await startOn(page, withOldEntriesZeroed(file).file, '/profile');
  await look('damage noticed', button(page, t('backup.damage.repair')));
  await press('backup.damage.repair');
  await look('repair choices', dialog);
}

async function unopened({ page, t, settings, look, press, dialog }) {
  const file = await diaryBytes({ settings, fill });
  await startOn(page, Buffer.from(file).fill(0, 0, 100), '/');
  await look('diary not opened', button(page, t('backup.repair.readable')));
  await press('backup.repair.startAgain');
  await look('start again', dialog);
  await closeDialog(page, t);
  await press('backup.repair.readable');
  await look('repaired', dialog);
}

export const legs = [backups, damaged, unopened];
