import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { snoozeRing } from '../../actions/reminders/followUps';
import { claimResponse } from '../../actions/reminders/onlyOnce';
import type { Ring } from '../../domain/reminders/reminder';
import type { RingResponse } from '../../platform/reminders/contract';
import { scheduler } from '../../platform/reminders/scheduler';
import { attempt } from '../core/attempt';
import { useDiary, useFormat } from '../core/contexts';
import { useOpenEditor } from '../editor/openEditor';
import { showNotice } from '../core/notices';
import { hideRing, showRing } from './delivery';
import { replan } from './replanning';

function close(ring: Ring): void {
  hideRing(ring);
  // If it stays in the tray, it goes when what it asks for is logged.
  scheduler.dismiss(ring.requestId).catch(() => {});
}

type RingActions = Record<RingResponse['action'] | 'close', (ring: Ring) => void>;

/** The same for the app's banner as for the system's notification. */
export function useRingActions(): RingActions {
  const { t } = useTranslation();
  const diary = useDiary();
  const format = useFormat();
  const openEditor = useOpenEditor();

  async function snooze(ring: Ring): Promise<void> {
    const { until, logged } = await snoozeRing(diary, ring);
    close(ring);
    const text = logged
      ? t('reminders.alreadyLogged', { time: format.time(logged) })
      : t('reminders.snoozedUntil', { time: format.time(until) });
    showNotice({ text });
  }

  return {
    close,
    snooze: (ring) => void attempt(snooze(ring)),
    open(ring) {
      const { kind, context } = ring.prompt;
      close(ring);
      openEditor({ ...(context && { context }), ...(kind === 'basal' && { startAt: 'insulin' }) });
    },
  };
}

/** Hears rings and taps, from a cold start too. */
export function useRingListener(): void {
  const diary = useDiary();
  const actions = useRingActions();
  const act = useEffectEvent(({ ring, action }: RingResponse) => actions[action](ring));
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
