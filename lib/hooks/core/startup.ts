import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { openWithCopy } from '../../actions/backup/copies';
import { finishRestore, restoreUnderWay } from '../../actions/backup/restore';
import { takeBackUnfinishedImports } from '../../actions/csv/undoImport';
import type { Diary } from '../../actions/diary';
import { type FailureCause, failureCause } from '../../domain/failure';
import type { Medication } from '../../domain/medication';
import type { Settings } from '../../domain/settings';
import { backupFiles } from '../../platform/backup/backupFiles';
import { holdDiaryLock } from '../../platform/diaryLock';
import { loadFonts } from '../../platform/fonts';
import { openSqlite } from '../../platform/sqlite';
import { renewDraftTable, watchForDamage } from '../../storage/backup/damage';
import { type Database, queuedDatabase, type Sql } from '../../storage/database';
import { allMedications } from '../../storage/medications';
import { readSettings } from '../../storage/settings';
import { useBackupStatus } from '../backup/status';
import { restoreDraft } from '../editor/keepDraft';
import { deviceClock } from './device';

export interface OpenedDiary {
  diary: Diary;
  settings: Settings;
  medications: Medication[];
  /** A restore finished at startup added reminders, so notification permission may be needed. */
  gotReminders: boolean;
}

type Startup =
  | { phase: 'opening' | 'waitingForOtherTab' | 'migrating' | 'restoring' | 'repairing' }
  /** `diary` is null if SQLite itself did not start. */
  | { phase: 'failed'; cause: FailureCause; diary: Diary | null }
  | { phase: 'ready'; opened: OpenedDiary };

export const useStartup = create<Startup>(() => ({ phase: 'opening' }));

/** The diary that is open, or that failed to open. For work that outlives the screen that started it. */
export function currentDiary(): Diary {
  const startup = useStartup.getState();
  return (startup.phase === 'ready' ? startup.opened : (startup as { diary: Diary })).diary;
}

const diaryIn = (db: Database): Diary => ({ db, clock: deviceClock, newId: randomUUID });

const report = (startup: Startup): void => useStartup.setState(startup, true);

async function openDiary(file: Sql): Promise<OpenedDiary> {
  useBackupStatus.setState({ isDamaged: false });
  const sql = watchForDamage(file, () => useBackupStatus.setState({ isDamaged: true }));
  const db = await openWithCopy(sql, backupFiles, deviceClock.nowMs(), () => report({ phase: 'migrating' }));
  const readProfile = (): Promise<[Settings, Medication[]]> =>
    Promise.all([db.read(readSettings), db.read(allMedications)]);

  // The diary opens even if this fails. Profile then offers to undo the unfinished import.
  await takeBackUnfinishedImports(db).catch(() => {});
  const draft = restoreDraft(db).catch(async (error: unknown) => {
    if (failureCause(error) !== 'damaged') return;
    await db.write([], renewDraftTable);
    // No entry was lost. Any other damage is reported again when it is met.
    useBackupStatus.setState({ isDamaged: false });
  });
  let [[settings, medications]] = await Promise.all([readProfile(), draft]);

  let gotReminders = false;
  // Before set-up, finish the restore first, because it brings the settings. Later it runs in the background.
  if (!settings.onboarded && (await restoreUnderWay(backupFiles).catch(() => null))) {
    report({ phase: 'restoring' });
    gotReminders = (await finishRestore(db, backupFiles).catch(() => null))?.setsReminders ?? false;
    [settings, medications] = await readProfile();
  }
  return { diary: diaryIn(db), settings, medications, gotReminders };
}

let lock: Promise<void> | undefined;

/** Never rejects. */
export async function startOpening(): Promise<void> {
  if (useStartup.getState().phase !== 'repairing') report({ phase: 'opening' });
  let file: Sql | undefined;
  async function open(): Promise<OpenedDiary> {
    await (lock ??= holdDiaryLock(() => report({ phase: 'waitingForOtherTab' })));
    return openDiary((file = await openSqlite()));
  }
  await Promise.all([open(), loadFonts()]).then(
    ([opened]) => report({ phase: 'ready', opened }),
    (error: unknown) =>
      report({
        phase: 'failed',
        cause: failureCause(error),
        diary: file ? diaryIn(queuedDatabase(file)) : null,
      }),
  );
}

/** Reloads the whole app, because a browser's SQLite cannot be started twice. */
export function tryOpeningAgain(): void {
  void reloadAppAsync();
}
