import { checkBackup } from '../../actions/backup/backupFile';
import { removeCopy } from '../../actions/backup/copies';
import { backupFromDamagedCopy } from '../../actions/backup/repair';
import {
  hasRestoreUnderWay,
  isDiaryEmpty,
  restoreBackup,
  type RestoreReport,
} from '../../actions/backup/restore';
import { type Copy, copyName } from '../../domain/backup/copies';
import type { BackupSummary } from '../../domain/backup/format';
import type { ByteSource } from '../../domain/csv/table';
import { backupFiles } from '../../platform/backup/backupFiles';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { ask } from '../core/questions';
import { runJob, showProgress, waitForUser } from '../longJobs';
import { useAskToRing } from '../reminders/permission';
import { damagedDiary } from './repair';
import { counted, refreshCopies, when } from './status';

const { t } = translator;

/** The share of a restore's time that checking the file takes. */
const CHECKING = 0.1;

export function announceRestored(report: RestoreReport): void {
  const { added, updated, removed, skipped, notesTooLong } = report;
  const others = Object.entries({ updated, removed, skipped, notesTooLong }).flatMap(([name, count]) =>
    count > 0 ? t(`backup.${name as 'updated'}`, counted(count)) : [],
  );
  const isUnchanged = added === 0 && others.length === 0;
  const text = isUnchanged
    ? t('backup.nothingNew')
    : [t('backup.restored', counted(added)), ...others].join('. ');
  showNotice({ text, isFailure: skipped + notesTooLong > 0 });
}

async function confirm({ createdAt, entries }: BackupSummary, isEmpty: boolean): Promise<boolean> {
  const holds = t('backup.question.holds', { ...counted(entries), when: when(createdAt) });
  const answer = await ask({
    title: t('backup.question.title'),
    message: `${holds}\n\n${t(isEmpty ? 'backup.question.fills' : 'backup.question.adds')}`,
    choices: [
      { answer: 'restore', label: t('backup.question.confirm'), look: 'primary' },
      { answer: 'cancel', label: t('common.cancel') },
    ],
  });
  return answer === 'restore';
}

interface RestoreActions {
  /** For use inside `runJob`. A diary with entries is always asked first. */
  restoreFile(file: ByteSource, options: { asksFirst: boolean }): Promise<void>;
  openCopy(copy: Copy): void;
}

export function useRestore(): RestoreActions {
  const diary = useDiary();
  const askToRing = useAskToRing();

  async function restore(file: ByteSource, { asksFirst = false, isOffPhone = true }): Promise<void> {
    const summary = await checkBackup(backupFiles, file, showProgress('restore', 0, CHECKING));
    const isEmpty = await isDiaryEmpty(diary.db);
    if (!isEmpty || asksFirst) {
      waitForUser();
      if (!(await confirm(summary, isEmpty))) return;
    }
    const source = { file, summary, isOffPhone };
    const show = showProgress('restore', CHECKING);
    const report = await restoreBackup(diary.db, backupFiles, source, show).catch(async (error: unknown) => {
      // A notice, because the button that shows the failure disappears once the Diary has entries.
      if (await hasRestoreUnderWay(backupFiles))
        showNotice({ text: t('backup.restoreStopped'), isFailure: true });
      throw error;
    });
    announceRestored(report);
    if (report.setsReminders) askToRing();
  }

  async function openDamaged(copy: Copy): Promise<void> {
    const answer = await ask({
      title: t('backup.copies.damaged'),
      message: t('backup.copies.damagedHelp'),
      choices: [
        { answer: 'salvage', label: t('backup.repair.readable') },
        { answer: 'delete', label: t('backup.copies.delete'), look: 'danger' },
        { answer: 'cancel', label: t('common.cancel') },
      ],
    });
    if (answer === 'delete')
      await attempt(removeCopy(backupFiles, copyName(copy)), 'notDeleted').then(refreshCopies);
    if (answer !== 'salvage') return;
    const file = await backupFromDamagedCopy(damagedDiary(diary.db), copy, showProgress('restore'));
    await restore(file, { asksFirst: true, isOffPhone: false });
  }

  return {
    restoreFile: restore,
    openCopy: (copy) =>
      void runJob('restore', async () => {
        if (copy.kind === 'damaged') await openDamaged(copy);
        else await restore(await backupFiles.read(copyName(copy)), { asksFirst: true, isOffPhone: false });
      }),
  };
}
