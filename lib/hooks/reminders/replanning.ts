import { useEffect } from 'react';
import { create } from 'zustand';
import type { Diary } from '../../actions/diary';
import { replanReminders } from '../../actions/reminders/replan';
import { afterChanges } from '../../actions/sideEffects';
import { isSettled } from '../../domain/reminders/followUps';
import type { Ring } from '../../domain/reminders/reminder';
import { onLeavingApp, onReturnToApp } from '../../platform/foreground';
import type { Permission } from '../../platform/reminders/contract';
import { scheduler } from '../../platform/reminders/scheduler';
import { useDiary } from '../contexts';
import { translator, useDevice } from '../device';
import { showNotice } from '../notices';

interface Delivery {
  /** Null until the system has been asked. */
  permission: Permission | null;
  /** The last replan failed, so the system's list may not be the plan. */
  hasFailed: boolean;
  /** What has rung while the app was open and still waits for an answer, oldest first. */
  ringing: Ring[];
}

export const useDelivery = create<Delivery>(() => ({ permission: null, hasFailed: false, ringing: [] }));

/** Leaves the first screen's queries to go first. */
const START_DELAY_MS = 500;

/** Never rejects: a failure is told to the user, once for a run of them. */
export async function replan(diary: Diary, options?: { rearm: boolean }): Promise<void> {
  try {
    const { permission, situation } = await replanReminders(diary, scheduler, translator.t, options);
    useDelivery.setState(({ ringing }) => ({
      permission,
      hasFailed: false,
      ringing: ringing.filter((ring) => !isSettled(ring, situation)),
    }));
  } catch {
    if (!useDelivery.getState().hasFailed)
      showNotice({ text: translator.t('reminders.failed'), isFailure: true });
    useDelivery.setState({ hasFailed: true });
  }
}

/** Keeps the system's notifications equal to the plan for as long as the app runs. */
export function useReplanning(): void {
  const diary = useDiary();
  useEffect(() => {
    const follow = (): void => void replan(diary);
    const rearm = (): void => void replan(diary, { rearm: true });
    const start = setTimeout(rearm, START_DELAY_MS);
    const stops = [
      () => clearTimeout(start),
      afterChanges(diary, ['entries', 'medications', 'reminders'], follow),
      useDevice.subscribe(follow),
      onReturnToApp(rearm),
      // Timers stop with the app, so a dose saved on the way out cannot wait for `afterChanges`.
      onLeavingApp(rearm),
    ];
    return () => stops.forEach((stop) => stop());
  }, [diary]);
}
