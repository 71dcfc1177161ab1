import type { Diary } from '../../actions/diary';
import { claimExactAlarmOffer } from '../../actions/reminders/onlyOnce';
import { prepareScheduler } from '../../actions/reminders/replan';
import { scheduler } from '../../platform/reminders/scheduler';
import { useDiary } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { ask } from '../core/questions';
import { replan } from './replanning';

const { t } = translator;

export async function openSystemPage(open: () => Promise<void>): Promise<void> {
  await open().catch(() => showNotice({ text: t('reminders.settingsFailed'), isFailure: true }));
}

async function offerExactAlarms(diary: Diary): Promise<void> {
  const { openExactAlarmSettings } = scheduler;
  if (!openExactAlarmSettings || !(await claimExactAlarmOffer(diary))) return;
  const answer = await ask({
    title: t('reminders.exact.title'),
    message: t('reminders.exact.why'),
    choices: [
      { answer: 'open', label: t('reminders.openSettings'), look: 'primary' },
      { answer: 'later', label: t('reminders.exact.later') },
    ],
  });
  if (answer === 'open') await openSystemPage(openExactAlarmSettings);
}

async function askToRing(diary: Diary): Promise<void> {
  await prepareScheduler(scheduler, t);
  const permission = await scheduler.askPermission();
  await replan(diary);
  if (permission === 'granted') await offerExactAlarms(diary);
}

/** For just after something is set to ring. The system prompts only if it has had no answer yet. */
export function useAskToRing(): () => void {
  const diary = useDiary();
  // Whatever went wrong, a replan shows where things stand.
  return () => void askToRing(diary).catch(() => replan(diary));
}
