import { checkBackup } from '../../actions/backup/backupFile';
import { removeCopy } from '../../actions/backup/copies';
import { backupFromDamagedCopy } from '../../actions/backup/repair';
import {
  isDiaryEmpty,
  restoreBackup,
  type RestoreReport,
  restoreUnderWay,
} from '../../actions/backup/restore';
import type { Diary } from '../../actions/diary';
import { type Copy, copyName } from '../../domain/backup/copies';
import type { ByteSource } from '../../domain/csv/table';
import { backupFiles } from '../../platform/backup/backupFiles';
import { attempt } from '../core/attempt';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { ask, confirm } from '../core/questions';
import { runJob, showProgress, waitForUser } from '../longJobs';
import { askToRing } from '../reminders/permission';
import { asDamaged } from './repair';
import { counted, refreshCopies, whenText } from './status';

const { t } = translator;

/** The share of a restore's time that checking the file takes. */
const CHECKING = 0.1;

export function announceRestored(diary: Diary, { added, setsReminders, ...counts }: RestoreReport): void {
  const others = Object.entries(counts).flatMap(([name, count]) =>
    count > 0 ? t(`backup.${name as keyof typeof counts}`, counted(count)) : [],
  );
  const first = added + others.length > 0 ? t('backup.restored', counted(added)) : t('backup.nothingNew');
  showNotice({ text: [first, ...others].join('. '), isFailure: counts.skipped + counts.notesTooLong > 0 });
  if (setsReminders) askToRing(diary);
}

/** For use inside `runJob`. A diary with entries is always asked first. */
export async function restoreFile(
  diary: Diary,
  file: ByteSource,
  { asksFirst = true, isOffPhone = true } = {},
): Promise<void> {
  const summary = await checkBackup(backupFiles, file, showProgress('restore', 0, CHECKING));
  const isEmpty = await isDiaryEmpty(diary.db);
  if (!isEmpty || asksFirst) {
    waitForUser();
    const when = whenText(summary.createdAt);
    const holds = t('backup.question.holds', { ...counted(summary.entries), when });
    const message = `${holds}\n\n${t(isEmpty ? 'backup.question.fills' : 'backup.question.adds')}`;
    const question = { title: t('backup.question.title'), message, action: t('backup.question.confirm') };
    if (!(await confirm(question))) return;
  }
  try {
    const show = showProgress('restore', CHECKING);
    announceRestored(diary, await restoreBackup(diary.db, backupFiles, { file, summary, isOffPhone }, show));
  } catch (error) {
    // A notice, because the button that shows the failure disappears once the Diary has entries.
    if (await restoreUnderWay(backupFiles)) showNotice({ text: t('backup.restoreStopped'), isFailure: true });
    throw error;
  }
}

/** Resolves to a backup of what can be read from it, unless the user deletes it or cancels. */
async function openDamagedCopy(diary: Diary, copy: Copy): Promise<ByteSource | undefined> {
  const answer = await ask({
    title: t('backup.copies.damaged'),
    message: t('backup.copies.damagedHelp'),
    choices: [
      { answer: 'salvage', label: t('backup.repair.readable') },
      { answer: 'delete', label: t('backup.copies.delete'), look: 'danger' },
      { answer: 'cancel', label: t('common.cancel') },
    ],
  });
  if (answer === 'salvage') return backupFromDamagedCopy(asDamaged(diary), copy, showProgress('restore'));
  if (answer === 'delete') await attempt(removeCopy(backupFiles, copyName(copy)), 'notDeleted');
  await refreshCopies();
}

export function openCopy(copy: Copy): void {
  void runJob('restore', async (diary) => {
    const file = await (copy.kind === 'damaged'
      ? openDamagedCopy(diary, copy)
      : backupFiles.read(copyName(copy)));
    if (file) await restoreFile(diary, file, { isOffPhone: false });
  });
}
