import { create } from 'zustand';

/** A line in the snackbar. */
export interface Notice {
  text: string;
  /** Stays at least 10 s. */
  isFailure?: boolean;
  /** Stays at least 20 s, for an offer that needs some thought. */
  isLong?: boolean;
  /** Stays until it is dismissed, as the progress of a long job does. */
  isLasting?: boolean;
  action?: { label: string; run(): void };
  /** Called when the notice goes without its action having been taken. */
  onLapse?(): void;
}

/** Oldest first. The newest shows, and older ones with an action wait beneath it. */
export const useNotices = create<{ stack: Notice[] }>(() => ({ stack: [] }));

const SHORTEST_MS = 5000;
/** A slow reader's pace: about 130 words a minute. */
const MS_PER_CHARACTER = 80;

export function noticeDurationMs({ text, action, isLong, isFailure }: Notice): number {
  const readingMs = (text.length + (action?.label.length ?? 0)) * MS_PER_CHARACTER;
  return Math.max(readingMs + 1000, SHORTEST_MS * (isLong ? 4 : isFailure ? 2 : 1));
}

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

/** Dismisses notices that only confirm something, which in the next form would seem to be about that form. */
export function dismissConfirmations(): void {
  const { stack } = useNotices.getState();
  lapse(
    stack.filter(
      ({ action, isFailure, isLasting, isLong }) => !action && !isFailure && !isLasting && !isLong,
    ),
  );
}

/** When the newest Undo expires, the older ones beneath it expire too. */
export function expireNotice(notice: Notice): void {
  lapse(notice.action ? useNotices.getState().stack : [notice]);
}
