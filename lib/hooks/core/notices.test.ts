import { beforeEach, expect, test, vi } from 'vitest';
import {
  dismissConfirmations,
  dismissNotice,
  expireNotice,
  noticeDurationMs,
  showNotice,
  takeNoticeAction,
  useNotices,
} from './notices';

const stack = () => useNotices.getState().stack;

function shown(text, hasUndo = true) {
  const notice = { text, onLapse: vi.fn(), action: hasUndo ? { label: 'Undo', run: vi.fn() } : undefined };
  showNotice(notice);
  return notice;
}

beforeEach(() => useNotices.setState({ stack: [] }));

test('several quick deletes can each be undone, newest first', () => {
  const [first, second] = [shown('first'), shown('second')];
  takeNoticeAction(second);
  expect(stack()).toEqual([first]);
  takeNoticeAction(first);
  for (const { action, onLapse } of [first, second]) {
    expect(action.run).toHaveBeenCalledOnce();
    expect(onLapse).not.toHaveBeenCalled();
  }
});

test('a second tap on Undo, or one that comes too late, does nothing', () => {
  const tapped = shown('tapped');
  takeNoticeAction(tapped);
  takeNoticeAction(tapped);
  const late = shown('late');
  expireNotice(late);
  takeNoticeAction(late);
  expect([tapped, late].map(({ action }) => action.run.mock.calls.length)).toEqual([1, 0]);
});

test('when the newest Undo expires, the older ones lapse with it', () => {
  const notices = [shown('first'), shown('second')];
  expireNotice(notices[1]);
  expect(stack()).toEqual([]);
  for (const { onLapse } of notices) expect(onLapse).toHaveBeenCalledOnce();
});

test('dismissing one Undo shows the one beneath', () => {
  const [first, second] = [shown('first'), shown('second')];
  dismissNotice(second);
  expect(stack()).toEqual([first]);
  expect(second.onLapse).toHaveBeenCalledOnce();
});

test('a plain notice replaces another, and never costs an Undo', () => {
  const undo = shown('deleted');
  shown('saved', false);
  const newest = shown('saved again', false);
  expect(stack()).toEqual([undo, newest]);
  expireNotice(newest);
  expect(stack()).toEqual([undo]);
});

test('a notice stays long enough to be read, and a short Undo stays 5 s', () => {
  const action = { label: 'Undo', run() {} };
  const words = (count) => 'words '.repeat(count);
  expect(noticeDurationMs({ text: 'Entry at 12:30 deleted', action })).toBe(5000);
  expect(noticeDurationMs({ text: 'Not saved', isFailure: true })).toBe(10_000);
  expect(noticeDurationMs({ text: 'Saved', isLong: true })).toBe(20_000);
  for (const count of [15, 30, 60]) {
    const wordsPerMinute = count / (noticeDurationMs({ text: words(count) }) / 60_000);
    expect(wordsPerMinute).toBeLessThan(130);
  }
});

test('opening a form dismisses a confirmation, and keeps an Undo or a failure', () => {
  const undo = shown('deleted');
  shown('saved', false);
  dismissConfirmations();
  expect(stack()).toEqual([undo]);
  showNotice({ text: 'not saved', isFailure: true });
  dismissConfirmations();
  expect(stack()).toHaveLength(2);
});
