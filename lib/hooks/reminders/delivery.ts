import { create } from 'zustand';
import { awaitsPostMealReading } from '../../domain/reminders/outlook';
import type { Ring, Situation } from '../../domain/reminders/reminder';
import type { Permission } from '../../platform/reminders/contract';

interface Delivery {
  /** Null until the system has been asked. */
  permission: Permission | null;
  /** The last replan failed, so the system's list may not be the plan. */
  hasFailed: boolean;
  /** What has rung while the app was open and still waits for an answer, oldest first. */
  ringing: Ring[];
  situation: Situation | null;
}

export const useDelivery = create<Delivery>(() => ({
  permission: null,
  hasFailed: false,
  ringing: [],
  situation: null,
}));

/** Whether a post-meal check had rung by then and had no reading yet. */
export function useAwaitsPostMealReading(atMs: number): boolean {
  return useDelivery(({ situation }) => situation !== null && awaitsPostMealReading(atMs, situation));
}

export function hideRing({ prompt }: Ring): void {
  useDelivery.setState(({ ringing }) => ({
    ringing: ringing.filter((other) => other.prompt.sourceId !== prompt.sourceId),
  }));
}

/** Takes the place of an earlier ring of the same reminder. */
export function showRing(ring: Ring): void {
  hideRing(ring);
  useDelivery.setState(({ ringing }) => ({ ringing: [...ringing, ring] }));
}
