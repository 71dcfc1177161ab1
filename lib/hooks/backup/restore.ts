import { checkBackup, partOf } from '../../actions/backup/backupFile';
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
import { useAskToRing } from '../reminders/permission';
import { damagedDiary } from './repair';
import { counted, refreshCopies, runJob, type ShowProgress, when } from './status';

const { t } = translator;

/** The share of a restore's time that checking the file takes. */
const CHECKING = 0.1;

export function announceRestored({ added, updated }: RestoreReport): void {
  const parts = [t('backup.restored', counted(added)), updated > 0 && t('backup.updated', counted(updated))];
  showNotice({ text: added + updated > 0 ? parts.filter(Boolean).join('. ') : t('backup.nothingNew') });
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
  restoreFile(): void;
  openCopy(copy: Copy): void;
}

export function useRestore(): RestoreActions {
  const diary = useDiary();
  const askToRing = useAskToRing();

  async function restore(file: ByteSource, isPicked: boolean, show: ShowProgress): Promise<void> {
    show(0);
    const summary = await checkBackup(backupFiles, file, partOf(show, 0, CHECKING));
    const isEmpty = await isDiaryEmpty(diary.db);
    if (!isEmpty || !isPicked) {
      show(null);
      if (!(await confirm(summary, isEmpty))) return;
    }
    show(CHECKING);
    const source = { file, summary, isOffPhone: isPicked };
    const report = await restoreBackup(diary.db, backupFiles, source, partOf(show, CHECKING, 1)).catch(
      async (error: unknown) => {
        // Its button may have gone with the empty Diary.
        if (await hasRestoreUnderWay(backupFiles))
          showNotice({ text: t('backup.restoreStopped'), isFailure: true });
        throw error;
      },
    );
    announceRestored(report);
    if (report.setsReminders) askToRing();
  }

  async function openDamaged(copy: Copy, show: ShowProgress): Promise<void> {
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
    show(0);
    await restore(await backupFromDamagedCopy(damagedDiary(diary.db), copy, show), false, show);
  }

  return {
    restoreFile: () =>
      void runJob('restore', async (show) => {
        const file = await backupFiles.pickFile();
        if (file) await restore(file, true, show);
      }),
    openCopy: (copy) =>
      void runJob('restore', async (show) => {
        if (copy.kind === 'damaged') await openDamaged(copy, show);
        else await restore(await backupFiles.read(copyName(copy)), false, show);
      }),
  };
}
