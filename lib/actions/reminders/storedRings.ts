import type { Ring, Situation } from '../../domain/reminders/reminder';
import { isSettled } from '../../domain/reminders/rings';
import { readSituation } from '../../storage/reminderRecords';
import { setUnansweredRings, unansweredRings } from '../../storage/reminders';
import type { Diary } from '../diary';

export function storeRings({ db }: Diary, rings: Ring[]): Promise<void> {
  return db.write([], (sql) => setUnansweredRings(sql, rings));
}

/** The stored rings that still ask for something. Null if none were stored. */
export async function storedRings(diary: Diary): Promise<{ rings: Ring[]; situation: Situation } | null> {
  const stored = await diary.db.read(unansweredRings);
  if (stored.length === 0) return null;
  const situation = await diary.db.read((sql) => readSituation(sql, diary.clock));
  const rings = stored.filter((ring) => !isSettled(ring, situation));
  if (rings.length < stored.length) await storeRings(diary, rings);
  return { rings, situation };
}
