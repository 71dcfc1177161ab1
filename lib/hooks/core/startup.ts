import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Diary } from '../../actions/diary';
import type { Medication } from '../../domain/medication';
import type { Settings } from '../../domain/settings';
import { holdDiaryLock } from '../../platform/diaryLock';
import { loadFonts } from '../../platform/fonts';
import { openSqlite } from '../../platform/sqlite';
import { allMedications } from '../../storage/medications';
import { openDiaryDatabase } from '../../storage/open';
import { readSettings } from '../../storage/settings';
import { deviceClock } from './device';
import { restoreDraft } from '../editor/keepDraft';

export interface OpenedDiary {
  diary: Diary;
  settings: Settings;
  medications: Medication[];
}

type Startup =
  | { phase: 'opening' | 'waitingForOtherTab' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; opened: OpenedDiary };

async function openDiary(onWaiting: () => void): Promise<OpenedDiary> {
  await holdDiaryLock(onWaiting);
  const db = await openDiaryDatabase(await openSqlite());
  const [settings, medications] = await Promise.all([
    db.read(readSettings),
    db.read(allMedications),
    restoreDraft(db),
  ]);
  return { diary: { db, clock: deviceClock, newId: randomUUID }, settings, medications };
}

export const useStartup = create<Startup>(() => ({ phase: 'opening' }));

export function startOpening(): void {
  const report = (startup: Startup): void => useStartup.setState(startup, true);
  report({ phase: 'opening' });
  Promise.all([openDiary(() => report({ phase: 'waitingForOtherTab' })), loadFonts()]).then(
    ([opened]) => report({ phase: 'ready', opened }),
    (error: unknown) => report({ phase: 'failed', error }),
  );
}
