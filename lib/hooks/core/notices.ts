import { create } from 'zustand';

/** A line in the snackbar. */
export interface Notice {
  text: string;
  /** Stays twice as long. */
  isFailure?: boolean;
  /** Stays four times as long, for an offer that takes a moment to weigh. */
  isLong?: boolean;
  /** Stays until it is dismissed, as the progress of a long job does. */
  isLasting?: boolean;
  action?: { label: string; run(): void };
  /** Called when the notice goes without its action having been taken. */
  onLapse?(): void;
}

interface Notices {
  /** Oldest first. The newest shows, and older ones with an action wait beneath it. */
  stack: Notice[];
  /** The heights of what the screen in front keeps at its foot, such as a floating button or the keypad. */
  footers: { height: number }[];
}

export const useNotices = create<Notices>(() => ({ stack: [], footers: [] }));

function remove(notices: Notice[]): void {
  useNotices.setState(({ stack }) => ({ stack: stack.filter((notice) => !notices.includes(notice)) }));
}

function lapse(notices: Notice[]): void {
  remove(notices);
  for (const notice of notices) notice.onLapse?.();
}

export function showNotice(notice: Notice): void {
  lapse(useNotices.getState().stack.filter(({ action }) => !action));
  useNotices.setState(({ stack }) => ({ stack: [...stack, notice] }));
}

export function takeNoticeAction(notice: Notice): void {
  if (!useNotices.getState().stack.includes(notice)) return;
  remove([notice]);
  notice.action?.run();
}

export function dismissNotice(notice: Notice): void {
  lapse([notice]);
}

/** Someone who lets the newest Undo pass has finished undoing, so the older ones go with it. */
export function expireNotice(notice: Notice): void {
  lapse(notice.action ? useNotices.getState().stack : [notice]);
}
