import { type DamagedDiary, repairDiary, type RepairSource, type Salvage } from '../../actions/backup/repair';
import type { Diary } from '../../actions/diary';
import { backupFiles } from '../../platform/backup/backupFiles';
import { translator } from '../core/device';
import { ask, confirm } from '../core/questions';
import { startOpening, useStartup } from '../core/startup';
import { runJob, showProgress } from '../longJobs';
import { counted } from './status';

const { t } = translator;

export function asDamaged(diary: Diary): DamagedDiary {
  return { ...diary, files: backupFiles, unknownInsulin: t('backup.repair.unknownInsulin') };
}

/** Sentences about what could not be read. */
export function lossesOf({ lost, unknownInsulins }: Salvage): string[] {
  const outcome = lost === null ? 'lostUnknown' : lost > 0 ? 'lost' : 'noneLost';
  const entries = t(`backup.repair.${outcome}`, counted(lost ?? 0));
  return unknownInsulins > 0 ? [entries, t('backup.repair.insulinsLost')] : [entries];
}

/** Closes every screen during the repair, because a Save would go to the old file. */
export function repair(source: RepairSource): void {
  void runJob('repair', async (diary) => {
    if (source === 'nothing') {
      const [title, message] = [t('backup.repair.startAgainTitle'), t('backup.repair.startAgainHelp')];
      if (!(await confirm({ title, message, action: t('backup.repair.startAgainConfirm'), look: 'danger' })))
        return;
    }
    const show = showProgress('repair');
    useStartup.setState({ phase: 'repairing' }, true);
    const saved = await repairDiary(asDamaged(diary), source, show).catch((error: unknown) => {
      useStartup.setState({ phase: 'failed', cause: 'damaged', diary }, true);
      throw error;
    });
    await startOpening();
    if (!saved) return;
    const lines = [t('backup.repair.saved', counted(saved.entries)), ...lossesOf(saved)];
    if (saved.usedHealthStore) lines.push(t('backup.repair.healthIsOff'));
    void ask({
      title: t('backup.repair.done'),
      message: `${lines.join('. ')}.`,
      choices: [{ answer: 'ok', label: t('backup.repair.continue'), look: 'primary' }],
    });
  });
}
