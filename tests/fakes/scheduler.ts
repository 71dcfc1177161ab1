import { ringAfter } from '@/lib/domain/reminders/triggers';

const IOS_KEEPS = 64;

/**
 * A phone's list of local notifications, with its limits. iOS keeps only the last 64 requests, and refuses one
 * that is past or has no permission. Android drops a past one, arms one alarm at a time, which a change of zone
 * does not move, and delivers it `lateByMs` late.
 */
export function fakeScheduler(clock, { system = 'ios', permission = 'granted', lateByMs = 0 } = {}) {
  const isIos = system === 'ios';
  const requests = new Map();
  const tray = new Map();
  const listeners = new Set();

  function arm(request, nowMs) {
    const dueMs = ringAfter(request.trigger, nowMs, clock.timeZone());
    requests.delete(request.id);
    if (dueMs < Infinity) requests.set(request.id, { request, dueMs: dueMs + lateByMs });
  }

  const fake = {
    outlivesApp: true,
    needsRearming: !isIos,
    openExactAlarmSettings: null,
    silencing: null,
    openSettings: async () => {},
    prepare: async () => {},
    permission: async () => fake.status,
    async askPermission() {
      if (fake.status === 'askable') fake.status = fake.answer;
      return fake.status;
    },
    pending: async () => fake.requests().map(({ id, fingerprint }) => ({ id, fingerprint })),
    async add(request) {
      if (isIos && fake.status !== 'granted') throw new Error('Notifications are not allowed');
      if (isIos && request.trigger.atMs <= clock.nowMs()) throw new Error('The interval must be above 0');
      fake.changes++;
      arm(request, clock.nowMs());
      if (isIos && requests.size > IOS_KEEPS) requests.delete(requests.keys().next().value);
      fake.mostPending = Math.max(fake.mostPending, requests.size);
    },
    async cancel(id) {
      fake.changes++;
      requests.delete(id);
    },
    shown: async () => [...tray.values()],
    dismiss: async (id) => void tray.delete(id),
    listen(added) {
      listeners.add(added);
      return () => listeners.delete(added);
    },

    // The rest is the test's side.
    status: permission,
    /** What the user says to the system's prompt. */
    answer: 'granted',
    changes: 0,
    mostPending: 0,
    requests: () => [...requests.values()].map(({ request }) => request),
    /** Delivers all that falls due up to an instant, and returns it. The test moves its own clock. */
    deliverUntil(untilMs) {
      const rings = [];
      for (;;) {
        const [first] = [...requests.values()]
          .filter(({ dueMs }) => dueMs <= untilMs)
          .sort((a, b) => a.dueMs - b.dueMs);
        if (!first) return rings;
        const { request, dueMs } = first;
        arm(request, dueMs);
        if (fake.status !== 'granted') continue;
        const ring = { requestId: request.id, prompt: request.prompt, atMs: dueMs };
        tray.set(request.id, ring);
        rings.push(ring);
        for (const { onRing } of listeners) onRing(ring);
      }
    },
    /** Call it after changing the clock's zone. */
    noticeZone() {
      if (isIos) for (const request of fake.requests()) arm(request, clock.nowMs());
    },
    /** Android's "Force stop" cancels the alarms and leaves the list. */
    loseAlarms() {
      for (const armed of requests.values()) armed.dueMs = Infinity;
    },
  };
  return fake;
}
