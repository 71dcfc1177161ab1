import { useEffect, useEffectEvent } from 'react';
import { snoozeRing } from '../../actions/reminders/followUps';
import { claimResponse } from '../../actions/reminders/onlyOnce';
import { NO_RECORDS, type Ring, type Situation } from '../../domain/reminders/reminder';
import { answerOf, isLeftUnanswered, ringsBeside } from '../../domain/reminders/rings';
import { describeSnooze } from '../../domain/reminders/wording';
import type { RingResponse } from '../../platform/reminders/contract';
import { scheduler } from '../../platform/reminders/scheduler';
import { readSituation } from '../../storage/reminderRecords';
import { attempt } from '../core/attempt';
import { useDiary, useWording } from '../core/contexts';
import { showNotice } from '../core/notices';
import { useIsEditorOpen, useOpenEditor } from '../editor/openEditor';
import { giveToEntry, hideRing, showRing, useDelivery } from './delivery';
import { replan } from './replanning';
import { keepRingsStored, showStoredRings } from './storedRings';

function close(rings: Ring[]): void {
  const isClosed = ({ requestId }: Ring): boolean => rings.some((ring) => ring.requestId === requestId);
  useDelivery.setState(({ tray }) => ({ tray: tray.filter((ring) => !isClosed(ring)) }));
  for (const ring of rings) {
    hideRing(ring);
    // If this fails, a later replan clears the notification once it is answered.
    scheduler.dismiss(ring.requestId).catch(() => {});
  }
}

/** `logNow` is for the banner, and `open` for a tap on a notification. */
type RingActions = Record<RingResponse['action'] | 'logNow' | 'close', (rings: Ring[]) => void>;

export function useRingActions(): RingActions {
  const diary = useDiary();
  const { db, clock } = diary;
  const wording = useWording();
  const openEditor = useOpenEditor();

  async function snooze(rings: Ring[]): Promise<void> {
    const results = await Promise.all(rings.map((ring) => snoozeRing(diary, ring)));
    close(rings);
    const { until, logged } = results.find((result) => result.until) ?? results[0]!;
    showNotice({ text: describeSnooze(until, logged, wording) });
  }

  function openEntry(rings: Ring[], situation: Situation, tray: Ring[]): void {
    // A closed app shows a notification for each reminder, and only one of them can be tapped.
    const answering = giveToEntry([...ringsBeside(rings, tray, situation), ...rings]);
    close(rings);
    openEditor(answerOf(rings, situation, answering));
  }

  async function open(rings: Ring[]): Promise<void> {
    const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
    // The editor opens even if the diary cannot be read.
    const situation = await db
      .read((sql) => readSituation(sql, clock))
      .catch(() => ({ ...NO_RECORDS, nowMs, timeZone }));
    // At a cold start, the editor needs the due checks before the first replan has read them.
    useDelivery.setState((delivery) => ({ situation: delivery.situation ?? situation }));
    openEntry(rings, situation, await scheduler.shown().catch(() => []));
  }

  /** Uses what the last replan read. A key pressed while the diary was being read would go to the wrong field. */
  function logNow(rings: Ring[]): void {
    const { situation, tray, hasFailed } = useDelivery.getState();
    if (!situation || hasFailed) void open(rings);
    else openEntry(rings, { ...situation, nowMs: clock.nowMs() }, tray);
  }

  return { close, logNow, snooze: (rings) => void attempt(snooze(rings)), open: (rings) => void open(rings) };
}

/** Shows a ring again if the editor is closed, or saved without what the ring asked for. */
function useUnansweredRings(): void {
  const diary = useDiary();
  const isEditorOpen = useIsEditorOpen();
  useEffect(() => {
    const { answering } = useDelivery.getState();
    if (isEditorOpen || answering.length === 0) return;
    useDelivery.setState({ answering: [] });
    void replan(diary).then(() => {
      const { situation } = useDelivery.getState();
      answering.filter((ring) => !situation || isLeftUnanswered(ring, situation)).forEach(showRing);
    });
  }, [diary, isEditorOpen]);
}

/** Listens for rings and for taps on notifications, including the tap that started the app. */
export function useRingListener(): void {
  const diary = useDiary();
  const actions = useRingActions();
  const act = useEffectEvent(({ ring, action }: RingResponse) =>
    actions[ring.prompt.kind === 'test' ? 'close' : action]([ring]),
  );
  useUnansweredRings();
  useEffect(() => keepRingsStored(diary), [diary]);
  useEffect(() => {
    const restored = showStoredRings(diary);
    return scheduler.listen({
      onRing(ring) {
        void restored.then(() => showRing(ring)).then(() => replan(diary));
      },
      onResponse(response) {
        void restored.then(() => claimResponse(diary, response)).then((isNew) => isNew && act(response));
      },
    });
  }, [diary]);
}
