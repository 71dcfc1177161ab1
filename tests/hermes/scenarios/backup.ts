import { checkBackup } from '@/lib/actions/backup/backupFile';
import { keepDailyCopy } from '@/lib/actions/backup/copies';
import { isReminderDue } from '@/lib/domain/backup/state';
import { DAY_MS } from '@/lib/domain/time';
import { readBackupState } from '@/lib/storage/backup/state';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { backupOf, openUsedDiary } from '@/tests/support/backup';

export const scenarios = {
  'a backup is written, read back, and refused when it is cut short': async () => {
    const bytes = new Uint8Array(await backupOf(await openUsedDiary(5)));
    const check = (file) => checkBackup(fakeBackupFiles(), bytesAsFile(file)).catch(({ reason }) => reason);
    return [new TextDecoder().decode(bytes), await check(bytes), await check(bytes.subarray(0, -9))];
  },
  'daily copies replace each other, and the reminder comes due': async () => {
    const [diary, files] = [await openUsedDiary(2), fakeBackupFiles()];
    const days = [];
    for (const step of [0, 1, 365, -364]) {
      diary.clock.now += step * DAY_MS;
      await keepDailyCopy(diary, files);
      days.push([await files.list(), isReminderDue(await readBackupState(diary.sql), diary.clock.now)]);
    }
    return days;
  },
};
