import { useShallow } from 'zustand/react/shallow';
import { awaitsRecheck } from '../../domain/reminders/followUps';
import { awaitsPostMealReading } from '../../domain/reminders/rings';
import { useDelivery } from './delivery';

interface DueChecks {
  /** A recheck is set, or has rung and had no reading. */
  isRecheckDue: boolean;
  /** A post-meal check rings within 20 minutes, or has rung and had no reading. */
  isPostMealDue: boolean;
  /** The last day's taps on "Eating now", oldest first. */
  eatingTimes: number[];
}

const NO_TIMES: number[] = [];

/** What the reminders say about a reading at this time. It uses the last replan's records, and runs no query. */
export function useDueChecks(atMs: number): DueChecks {
  return useDelivery(
    useShallow(({ situation }) => ({
      isRecheckDue: situation !== null && awaitsRecheck(atMs, situation),
      isPostMealDue: situation !== null && awaitsPostMealReading(atMs, situation),
      eatingTimes: situation?.eatingTimes.length ? situation.eatingTimes : NO_TIMES,
    })),
  );
}
