import type { PlannedRequest } from '../../domain/reminders/plan';
import type { Ring } from '../../domain/reminders/reminder';

/** With `askable`, reminders cannot ring yet, but the system would still show its prompt. */
export type Permission = 'granted' | 'askable' | 'denied';

export interface NotificationRequest extends PlannedRequest {
  title: string;
  body: string;
  /** Differs whenever the request has to be made again. The systems do not list triggers as they were given. */
  fingerprint: string;
}

export type PendingRequest = Pick<NotificationRequest, 'id' | 'fingerprint'>;

export interface SchedulerLabels {
  channel: string;
  snooze: string;
}

export interface RingResponse {
  ring: Ring;
  action: 'open' | 'snooze';
}

export interface SchedulerListeners {
  /** A request fell due while the app was open. */
  onRing(ring: Ring): void;
  /** A tap on a notification, the one that started the app included. The same tap can come twice. */
  onResponse(response: RingResponse): void;
}

/** The system's list of local notifications. */
export interface Scheduler {
  outlivesApp: boolean;
  /** Android lists a request even when its alarm is lost, or was set before exact alarms were allowed. */
  needsRearming: boolean;
  /** Null except on Android 12 and later. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  openSettings(): Promise<void>;
  /** What can silence a reminder that is allowed, and the page on which to let it through. Null in a browser. */
  silencing: { by: 'focus' | 'doNotDisturb'; openSettings(): Promise<void> } | null;
  /** Must come before `askPermission` and `add`. */
  prepare(labels: SchedulerLabels): Promise<void>;
  permission(): Promise<Permission>;
  askPermission(): Promise<Permission>;
  pending(): Promise<PendingRequest[]>;
  /** Replaces a request with the same id. */
  add(request: NotificationRequest): Promise<void>;
  cancel(id: string): Promise<void>;
  /** What has rung and is still in the system's tray. */
  shown(): Promise<Ring[]>;
  dismiss(requestId: string): Promise<void>;
  /** Returns how to stop. */
  listen(listeners: SchedulerListeners): () => void;
}
