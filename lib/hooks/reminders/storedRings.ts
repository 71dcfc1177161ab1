import { shallow } from 'zustand/shallow';
import type { Diary } from '../../actions/diary';
import { storeRings, storedRings } from '../../actions/reminders/storedRings';
import type { Ring } from '../../domain/reminders/reminder';
import { showRing, useDelivery } from './delivery';

function unanswered(): Ring[] {
  const { answering, ringing } = useDelivery.getState();
  return [...answering, ...ringing].filter(({ prompt }) => prompt.kind !== 'test');
}

// A ring in the open app leaves no notification on Android, so the banner must outlast a restart. It works
// without its stored copy, so a failure here is not reported.

export async function showStoredRings(diary: Diary): Promise<void> {
  const found = await storedRings(diary).catch(() => null);
  if (!found) return;
  useDelivery.setState(({ situation }) => ({ situation: situation ?? found.situation }));
  found.rings.forEach(showRing);
}

/** Returns how to stop. */
export function keepRingsStored(diary: Diary): () => void {
  let stored: Ring[] = [];
  return useDelivery.subscribe(() => {
    if (!shallow(stored, unanswered())) storeRings(diary, (stored = unanswered())).catch(() => {});
  });
}
