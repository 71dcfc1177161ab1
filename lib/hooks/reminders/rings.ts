import { useEffect, useEffectEvent } from 'react';
import { snoozeRing } from '../../actions/reminders/followUps';
import { claimResponse } from '../../actions/reminders/onlyOnce';
import type { Ring } from '../../domain/reminders/reminder';
import { answerOf, isLeftUnanswered, ringsBeside } from '../../domain/reminders/rings';
import { describeSnooze } from '../../domain/reminders/wording';
import type { RingResponse } from '../../platform/reminders/contract';
import { scheduler } from '../../platform/reminders/scheduler';
import { readSituation } from '../../storage/reminders';
import { attempt } from '../core/attempt';
import { useDiary, useWording } from '../core/contexts';
import { showNotice } from '../core/notices';
import { useIsEditorOpen, useOpenEditor } from '../editor/openEditor';
import { giveToEntry, hideRing, showRing, useDelivery } from './delivery';
import { replan } from './replanning';

function close(rings: Ring[]): void {
  for (const ring of rings) {
    hideRing(ring);
    // If this fails, it leaves the tray when what it asks for is logged.
    scheduler.dismiss(ring.requestId).catch(() => {});
  }
}

type RingActions = Record<RingResponse['action'] | 'close', (rings: Ring[]) => void>;

/** The same for the app's banner as for the system's notification. */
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

  async function open(rings: Ring[]): Promise<void> {
    close(rings);
    const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
    // The editor opens even if the diary cannot be read.
    const situation = await db
      .read((sql) => readSituation(sql, clock))
      .catch(() => ({ reminders: [], followUps: [], medications: [], entries: [], nowMs, timeZone }));
    // A closed app shows a notification for each reminder, and only one of them can be tapped.
    const beside = ringsBeside(rings, await scheduler.shown().catch(() => []), situation);
    openEditor(answerOf(rings, situation, giveToEntry([...beside, ...rings])));
  }

  return { close, snooze: (rings) => void attempt(snooze(rings)), open: (rings) => void open(rings) };
}

/** The editor may be closed, or saved without what a ring asked for, and that must not be forgotten. */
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

/** Hears rings and taps, from a cold start too. */
export function useRingListener(): void {
  const diary = useDiary();
  const actions = useRingActions();
  const act = useEffectEvent(({ ring, action }: RingResponse) =>
    actions[ring.prompt.kind === 'test' ? 'close' : action]([ring]),
  );
  useUnansweredRings();
  useEffect(
    () =>
      scheduler.listen({
        onRing(ring) {
          showRing(ring);
          void replan(diary);
        },
        onResponse: (response) => void claimResponse(diary, response).then((isNew) => isNew && act(response)),
      }),
    [diary],
  );
}
