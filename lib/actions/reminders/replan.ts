import type { TFunction } from 'i18next';
import { type PlannedRequest, planReminders } from '../../domain/reminders/plan';
import { FOLLOW_UP_MINUTES, type Ring, type Situation } from '../../domain/reminders/reminder';
import { MAX_REQUESTS } from '../../domain/reminders/requestLimit';
import { isSettled } from '../../domain/reminders/rings';
import type { NotificationRequest, Permission, Scheduler } from '../../platform/reminders/contract';
import { reminderRecords, setAsideMisdated } from '../../storage/reminderRecords';
import type { Diary } from '../diary';

/** Raise this when the adapter changes how it makes a request. Pending requests are then made again. */
const REQUEST_VERSION = 2;

const TEST_ID = 'test';
export const TEST_DELAY_SECONDS = 10;

interface Replanned {
  permission: Permission;
  situation: Situation;
  /** The notifications that have rung and are still unanswered. */
  tray: Ring[];
}

export function prepareScheduler(scheduler: Scheduler, t: TFunction): Promise<void> {
  return scheduler.prepare({
    channel: t('reminders.title'),
    snooze: t('reminders.snoozeFor', { minutes: FOLLOW_UP_MINUTES }),
  });
}

/** The request is made again whenever one of `dependsOn` changes. */
function notificationFor(planned: PlannedRequest, t: TFunction, dependsOn: string[]): NotificationRequest {
  const { prompt, trigger } = planned;
  const title = t(`reminders.kind.${prompt.kind}`);
  const body = t(`reminders.call.${prompt.kind}`);
  return {
    ...planned,
    title,
    body,
    fingerprint: JSON.stringify([REQUEST_VERSION, trigger, prompt, title, body, dependsOn]),
  };
}

/** The test is scheduled like a real reminder, so whatever would silence one silences the test. */
export function sendTestReminder({ clock }: Diary, scheduler: Scheduler, t: TFunction): Promise<void> {
  const trigger = { kind: 'once', atMs: clock.nowMs() + TEST_DELAY_SECONDS * 1000 } as const;
  return scheduler.add(
    notificationFor({ id: TEST_ID, prompt: { kind: 'test', sourceId: TEST_ID }, trigger }, t, []),
  );
}

/** Lets every call finish, so that none is still under way when the next replan lists the requests. */
async function finishAll(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

async function reconcile(
  { db, clock }: Diary,
  scheduler: Scheduler,
  t: TFunction,
  rearm: boolean,
): Promise<Replanned> {
  const [{ misdated, ...records }, pending, permission] = await Promise.all([
    db.read((sql) => reminderRecords(sql, clock.nowMs())),
    scheduler.pending(),
    scheduler.permission(),
  ]);
  const situation = { ...records, nowMs: clock.nowMs(), timeZone: clock.timeZone() };
  const { requests, lateIds } = planReminders(situation);

  const fingerprints = new Map(pending.map(({ id, fingerprint }) => [id, fingerprint]));
  const toAdd = requests
    .map((request) => notificationFor(request, t, [situation.timeZone, permission]))
    .filter(
      ({ id, fingerprint }) => fingerprints.get(id) !== fingerprint || (rearm && !lateIds.includes(id)),
    );
  const keptIds = new Set([...requests.map(({ id }) => id), ...lateIds, TEST_ID]);
  const toCancel = pending.filter(({ id }) => !keptIds.has(id));

  // If the app is stopped halfway, a ring too many is better than none, so cancelling comes last if it can.
  const newCount = toAdd.filter(({ id }) => !fingerprints.has(id)).length;
  const overLimit = toCancel.splice(0, Math.max(0, pending.length + newCount - MAX_REQUESTS));
  if (toAdd.length > 0) await prepareScheduler(scheduler, t);
  await finishAll(overLimit.map(({ id }) => scheduler.cancel(id)));
  await finishAll(toAdd.map((request) => scheduler.add(request))).catch((error: unknown) => {
    // iOS may refuse requests until it has permission, and that has a banner of its own.
    if (permission === 'granted') throw error;
  });
  await finishAll(toCancel.map(({ id }) => scheduler.cancel(id)));

  // Left in the tray, a basal reminder would go on asking after the dose is logged.
  const shown = await scheduler.shown();
  const settled = shown.filter((ring) => isSettled(ring, situation));
  await finishAll(settled.map(({ requestId }) => scheduler.dismiss(requestId)));

  if (misdated) await db.write(['reminders'], (sql) => setAsideMisdated(sql, misdated));
  return { permission, situation, tray: shown.filter((ring) => !settled.includes(ring)) };
}

let lastReplan: Promise<unknown> = Promise.resolve();

/**
 * Makes the system's pending notifications equal to the plan, after any replan that is under way.
 * With `rearm`, requests that look right are made again too, where the system needs that.
 */
export function replanReminders(
  diary: Diary,
  scheduler: Scheduler,
  t: TFunction,
  { rearm = false } = {},
): Promise<Replanned> {
  const replan = lastReplan.then(() => reconcile(diary, scheduler, t, rearm && scheduler.needsRearming));
  lastReplan = replan.catch(() => {});
  return replan;
}
