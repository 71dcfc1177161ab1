import { useEffect } from 'react';
import type { Diary } from '../../actions/diary';
import { replanReminders } from '../../actions/reminders/replan';
import { afterChanges } from '../../actions/sideEffects';
import { isSettled } from '../../domain/reminders/followUps';
import { ringsSince } from '../../domain/reminders/plan';
import { onLeavingApp, onReturnToApp } from '../../platform/foreground';
import { scheduler } from '../../platform/reminders/scheduler';
import type { Topic } from '../../storage/database';
import { useDiary } from '../core/contexts';
import { translator, useDevice } from '../core/device';
import { showNotice } from '../core/notices';
import { hideRing, showRing, useDelivery } from './delivery';

const TOPICS: Topic[] = ['entries', 'medications', 'reminders'];

/** Leaves the first screen's queries to go first. */
const START_DELAY_MS = 500;

/** A replan waits for the screen. What falls due in that wait, as when a laptop sleeps, rings in the app. */
let waitingSinceMs: number | null = null;

/** Never rejects: a failure is told to the user, once for a run of them. */
export async function replan(diary: Diary, options?: { rearm: boolean }): Promise<void> {
  const sinceMs = waitingSinceMs;
  waitingSinceMs = null;
  try {
    const { permission, situation } = await replanReminders(diary, scheduler, translator.t, options);
    useDelivery.setState({ permission, situation, hasFailed: false });
    if (sinceMs !== null) ringsSince(sinceMs, situation).forEach(showRing);
    for (const ring of useDelivery.getState().ringing) if (isSettled(ring, situation)) hideRing(ring);
  } catch {
    if (!useDelivery.getState().hasFailed)
      showNotice({ text: translator.t('reminders.failed'), isFailure: true });
    useDelivery.setState({ hasFailed: true });
  }
}

/** Returns how to stop. */
function keepReplanning(diary: Diary): () => void {
  const follow = (): void => void replan(diary);
  const rearm = (): void => void replan(diary, { rearm: true });
  waitingSinceMs = diary.clock.nowMs();
  const start = setTimeout(rearm, START_DELAY_MS);
  const stops = [
    () => clearTimeout(start),
    diary.db.onChange((topics) => {
      if (topics.some((topic) => TOPICS.includes(topic))) waitingSinceMs ??= diary.clock.nowMs();
    }),
    afterChanges(diary, TOPICS, follow),
    useDevice.subscribe(follow),
    onReturnToApp(rearm),
    // Timers stop with the app, so a dose saved on the way out cannot wait for `afterChanges`.
    onLeavingApp(rearm),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Keeps the system's notifications equal to the plan for as long as the app runs. */
export function useReplanning(): void {
  const diary = useDiary();
  useEffect(() => keepReplanning(diary), [diary]);
}
