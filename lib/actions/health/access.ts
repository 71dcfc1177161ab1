import type { HealthAccess } from '../../domain/health';
import type { HealthStore } from '../../platform/health/healthStore.types';
import { readSettings } from '../../storage/settings';
import type { Diary } from '../diary';
import { changeSettings } from '../settings';
import { importReadings } from './importReadings';
import { sendSamples } from './sendSamples';

export type HealthProblem = 'denied' | 'failed';

const SWITCHES = { write: 'healthWrite', read: 'healthRead' } as const;

function allows(
  { mayRead, writable }: Awaited<ReturnType<HealthStore['granted']>>,
  access: HealthAccess,
): boolean {
  return access === 'read' ? mayRead : writable.length > 0;
}

/** Turning a switch on asks for its permission first. Resolves to 'denied' if it stays off for want of one. */
export async function switchHealth(
  diary: Diary,
  store: HealthStore,
  access: HealthAccess,
  isOn: boolean,
): Promise<'denied' | null> {
  if (isOn) {
    await store.requestAccess(access);
    if (!allows(await store.granted(), access)) return 'denied';
  }
  // A new permission may not cover the time since the last import, so reading starts afresh.
  await changeSettings(diary, {
    [SWITCHES[access]]: isOn,
    ...(access === 'read' && { lastHealthImport: null }),
  });
  return null;
}

/** Writes or reads, if that switch is on, and turns it off if its permission has gone. Never rejects. */
export async function syncHealth(
  diary: Diary,
  store: HealthStore,
  access: HealthAccess,
): Promise<HealthProblem | 'off' | null> {
  try {
    if (!(await diary.db.read(readSettings))[SWITCHES[access]]) return 'off';
    const granted = await store.granted();
    if (!allows(granted, access)) {
      await changeSettings(diary, { [SWITCHES[access]]: false });
      return 'denied';
    }
    if (access === 'write') await sendSamples(diary, store, granted.writable);
    // Beside a CSV import, it would skip readings that are taken back if that import is cancelled.
    else await diary.db.longJob(() => importReadings(diary, store));
    return null;
  } catch {
    return 'failed';
  }
}
