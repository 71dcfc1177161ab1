import { useEffect } from 'react';
import type { Diary } from '../../actions/diary';
import { replanReminders } from '../../actions/reminders/replan';
import { afterChanges } from '../../actions/sideEffects';
import { isIdle, ringsSince } from '../../domain/reminders/plan';
import { isSettled } from '../../domain/reminders/rings';
import { MINUTE_MS } from '../../domain/time';
import { onLeavingApp, onReturnToApp } from '../../platform/foreground';
import { scheduler } from '../../platform/reminders/scheduler';
import type { Topic } from '../../storage/database';
import { useDiary } from '../core/contexts';
import { translator, useDevice } from '../core/device';
import { showNotice } from '../core/notices';
import { useNow } from '../core/now';
import { hideRing, showRing, useDelivery } from './delivery';

const TOPICS: Topic[] = ['entries', 'medications', 'reminders'];

/** Lets the first screen's queries go first. */
const START_DELAY_MS = 500;

/** Since when a replan has been needed. If it runs late, as after a laptop's sleep, the rings it missed show in the app. */
let neededSinceMs: number | null = null;
let replansUnderWay = 0;

/** Never rejects: the user is told of a failure, but not again until a replan has succeeded. */
export async function replan(diary: Diary, options?: { rearm: boolean }): Promise<void> {
  const sinceMs = neededSinceMs;
  neededSinceMs = null;
  replansUnderWay++;
  try {
    const { permission, situation, tray } = await replanReminders(diary, scheduler, translator.t, options);
    useDelivery.setState({ permission, situation, tray, hasFailed: false });
    if (sinceMs !== null) ringsSince(sinceMs, situation).forEach(showRing);
    for (const ring of useDelivery.getState().ringing) if (isSettled(ring, situation)) hideRing(ring);
  } catch {
    if (!useDelivery.getState().hasFailed)
      showNotice({ text: translator.t('reminders.failed'), isFailure: true });
    useDelivery.setState({ hasFailed: true });
  }
  replansUnderWay--;
}

/** With nothing set to ring, a Save costs no replan. */
function needsReplan(topics: Topic[]): boolean {
  if (topics.includes('reminders')) return true;
  if (!topics.some((topic) => TOPICS.includes(topic))) return false;
  const { situation, hasFailed } = useDelivery.getState();
  return !situation || hasFailed || replansUnderWay > 0 || !isIdle(situation);
}

/** Returns how to stop. */
function keepReplanning(diary: Diary): () => void {
  const rearm = (): void => void replan(diary, { rearm: true });
  neededSinceMs = diary.clock.nowMs();
  const start = setTimeout(rearm, START_DELAY_MS);
  const stops = [
    () => clearTimeout(start),
    diary.db.onChange((topics) => {
      if (needsReplan(topics)) neededSinceMs ??= diary.clock.nowMs();
    }),
    afterChanges(diary, TOPICS, () => neededSinceMs !== null && void replan(diary)),
    useDevice.subscribe(() => void replan(diary)),
    // A clock that was set back leaves alarms waiting for the old time.
    useNow.subscribe(({ atMs }, previous) => {
      const replannedMs = useDelivery.getState().situation?.nowMs ?? 0;
      if (atMs < Math.max(previous.atMs, replannedMs - MINUTE_MS)) rearm();
    }),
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
