import type { Diary } from '../../actions/diary';
import { claimExactAlarmOffer } from '../../actions/reminders/onlyOnce';
import { prepareScheduler, sendTestReminder, TEST_DELAY_SECONDS } from '../../actions/reminders/replan';
import { scheduler } from '../../platform/reminders/scheduler';
import { useDiary } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';
import { confirm } from '../core/questions';
import { replan } from './replanning';

const { t } = translator;

export async function openSystemPage(open: () => Promise<void>): Promise<void> {
  await open().catch(() => showNotice({ text: t('reminders.settingsFailed'), isFailure: true }));
}

async function offerExactAlarms(diary: Diary): Promise<void> {
  const { openExactAlarmSettings } = scheduler;
  if (!openExactAlarmSettings || !(await claimExactAlarmOffer(diary))) return;
  const isWanted = await confirm({
    title: t('reminders.exact.title'),
    message: t('reminders.exact.why'),
    action: t('reminders.openSettings'),
    cancel: t('reminders.exact.later'),
  });
  if (isWanted) await openSystemPage(openExactAlarmSettings);
}

/** Resolves to whether reminders are allowed. */
async function requestPermission(diary: Diary): Promise<boolean> {
  await prepareScheduler(scheduler, t);
  const isAllowed = (await scheduler.askPermission()) === 'granted';
  await replan(diary);
  if (isAllowed) await offerExactAlarms(diary);
  return isAllowed;
}

/** Asks for notification permission. Call it after setting something to ring; the system decides whether to prompt. */
export function askToRing(diary: Diary): void {
  // If asking fails, the replan finds out whether reminders can ring, and says so.
  requestPermission(diary).catch(() => replan(diary));
}

export function useSendTestReminder(): () => void {
  const diary = useDiary();
  async function send(): Promise<void> {
    if (!(await requestPermission(diary)))
      return showNotice({ text: t('reminders.denied'), isFailure: true });
    await sendTestReminder(diary, scheduler, t);
    const advice = scheduler.outlivesApp ? 'lockPhone' : 'keepOpen';
    showNotice({ text: t(`reminders.test.${advice}`, { seconds: TEST_DELAY_SECONDS }) });
  }
  return () => void send().catch(() => showNotice({ text: t('reminders.test.failed'), isFailure: true }));
}

/** Android has no settings page for the channel until the channel exists. */
export function openSilencingSettings(): void {
  void openSystemPage(() => prepareScheduler(scheduler, t).then(scheduler.silencing?.openSettings));
}
