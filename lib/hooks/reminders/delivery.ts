import { create } from 'zustand';
import type { Ring, Situation } from '../../domain/reminders/reminder';
import type { Permission } from '../../platform/reminders/contract';

interface Delivery {
  /** Null until the first replan. */
  permission: Permission | null;
  /** What the last replan read from the diary. */
  situation: Situation | null;
  /** The unanswered notifications that the last replan found. */
  tray: Ring[];
  /** The last replan failed, so the system's list may not be the plan. */
  hasFailed: boolean;
  /** What has rung while the app was open and still waits for an answer, oldest first. */
  ringing: Ring[];
  /** Rings that the open entry is to answer. Any that it leaves unanswered shows again. */
  answering: Ring[];
}

export const useDelivery = create<Delivery>(() => ({
  permission: null,
  situation: null,
  tray: [],
  hasFailed: false,
  ringing: [],
  answering: [],
}));

const without = (rings: Ring[], { prompt }: Ring): Ring[] =>
  rings.filter((other) => other.prompt.sourceId !== prompt.sourceId);

export function hideRing(ring: Ring): void {
  useDelivery.setState(({ ringing }) => ({ ringing: without(ringing, ring) }));
}

/** Takes the place of an earlier ring of the same reminder. */
export function showRing(ring: Ring): void {
  useDelivery.setState(({ ringing }) => ({
    ringing: [...without(ringing, ring), ring].sort((one, other) => one.atMs - other.atMs),
  }));
}

/** Moves rings from the banner to the open entry. Returns all that it is to answer, one for each reminder. */
export function giveToEntry(rings: Ring[]): Ring[] {
  for (const ring of rings) {
    useDelivery.setState(({ ringing, answering }) => ({
      ringing: without(ringing, ring),
      answering: [...without(answering, ring), ring],
    }));
  }
  return useDelivery.getState().answering;
}
