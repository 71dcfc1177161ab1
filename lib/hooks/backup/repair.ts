import {
  type DamagedDiary,
  repairDiary,
  type RepairSource,
  type Salvage,
  salvageToCsv,
} from '../../actions/backup/repair';
import { shareCsv } from '../../actions/csv/exportCsv';
import { backupFiles } from '../../platform/backup/backupFiles';
import { csvFiles } from '../../platform/files/csvFiles';
import type { Database } from '../../storage/database';
import { deviceClock, translator } from '../core/device';
import { ask } from '../core/questions';
import { startOpening, useStartup } from '../core/startup';
import { type Outcome, runJob, showProgress } from '../longJobs';
import { counted } from './status';

const { t } = translator;

export function damagedDiary(db: Database): DamagedDiary {
  return { db, clock: deviceClock, files: backupFiles, unknownInsulin: t('backup.repair.unknownInsulin') };
}

/** Sentences about what could not be read. */
function lossesOf({ lost, unknownInsulins }: Salvage): string[] {
  const entries =
    lost === null
      ? t('backup.repair.lostUnknown')
      : t(`backup.repair.${lost ? 'lost' : 'noneLost'}`, counted(lost));
  return unknownInsulins > 0 ? [entries, t('backup.repair.insulinsLost')] : [entries];
}

/** Shares a CSV file of every readable entry. */
export async function exportReadable(db: Database): Promise<Outcome> {
  const written = await salvageToCsv(damagedDiary(db), csvFiles, showProgress('export'));
  await shareCsv(written);
  return { summary: t('csv.exported', counted(written.entries)), details: lossesOf(written) };
}

/** The diary that is open, or that failed to open. */
function currentDatabase(): Database {
  const startup = useStartup.getState();
  return startup.phase === 'ready' ? startup.opened.diary.db : (startup as { db: Database }).db;
}

export function exportUnopened(): void {
  void runJob('export', () => exportReadable(currentDatabase()));
}

async function confirmStartAgain(): Promise<boolean> {
  const answer = await ask({
    title: t('backup.repair.startAgainTitle'),
    message: t('backup.repair.startAgainHelp'),
    choices: [
      { answer: 'start', label: t('backup.repair.startAgainConfirm'), look: 'danger' },
      { answer: 'cancel', label: t('common.cancel') },
    ],
  });
  return answer === 'start';
}

/** Closes every screen during the repair, because a Save would go to the old file. */
export function repair(source: RepairSource): void {
  void runJob('repair', async () => {
    if (source === 'nothing' && !(await confirmStartAgain())) return;
    const db = currentDatabase();
    const show = showProgress('repair');
    useStartup.setState({ phase: 'repairing' }, true);
    const saved = await repairDiary(damagedDiary(db), source, show).catch((error: unknown) => {
      useStartup.setState({ phase: 'failed', cause: 'damaged', db }, true);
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
