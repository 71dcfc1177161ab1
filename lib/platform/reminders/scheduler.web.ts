import { ringAfter } from '../../domain/reminders/triggers';
import { readDevice } from '../device';
import type { NotificationRequest, Scheduler, SchedulerListeners } from './contract';

/** A timer stands still while the computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = 10_000;

const waiting = new Map<string, { request: NotificationRequest; dueMs: number }>();
const listeners = new Set<SchedulerListeners>();
let timer: ReturnType<typeof setTimeout> | undefined;

function wait(request: NotificationRequest, nowMs: number, timeZone: string): void {
  const dueMs = ringAfter(request.trigger, nowMs, timeZone);
  if (dueMs < Infinity) waiting.set(request.id, { request, dueMs });
  else waiting.delete(request.id);
}

function ringWhatIsDue(): void {
  if (waiting.size === 0) return;
  const [nowMs, { timeZone }] = [Date.now(), readDevice()];
  for (const { request, dueMs } of [...waiting.values()]) {
    // Worked out again each time, because the clock may have been set back.
    wait(request, nowMs, timeZone);
    if (dueMs > nowMs) continue;
    for (const { onRing } of listeners)
      onRing({ requestId: request.id, prompt: request.prompt, atMs: dueMs });
  }
  startTimer();
}

function startTimer(): void {
  clearTimeout(timer);
  const waits = [...waiting.values()].map(({ dueMs }) => dueMs - Date.now());
  if (waits.length > 0) timer = setTimeout(ringWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

/** A page cannot leave notifications with the system, so it keeps its own list and rings while it is open. */
export const scheduler: Scheduler = {
  outlivesApp: false,
  needsRearming: false,
  openExactAlarmSettings: null,
  openSettings: async () => {},
  silencing: null,
  prepare: async () => {},
  permission: async () => 'granted',
  askPermission: async () => 'granted',
  async pending() {
    ringWhatIsDue();
    return [...waiting.values()].map(({ request }) => request);
  },
  async add(request) {
    wait(request, Date.now(), readDevice().timeZone);
    startTimer();
  },
  cancel: async (id) => void waiting.delete(id),
  shown: async () => [],
  dismiss: async () => {},
  listen(added) {
    listeners.add(added);
    return () => listeners.delete(added);
  },
};
