import { create } from 'zustand';
import {
  type Amount,
  type AmountField,
  type Draft,
  DRAFT_FRESH_MS,
  type EditorField,
  isChanged,
} from '../../domain/editor/draft';
import type { DraftProblems, ProblemPlace } from '../../domain/editor/resolve';
import type { Context } from '../../domain/entry';
import type { Moment } from '../../domain/time';
import { deviceClock } from '../core/device';

export interface NewEntryRequest {
  context?: Context;
  startAt?: 'glucose' | 'insulin';
  medicationId?: string;
}

interface Session {
  /**
   * `resting` is a blank form that nobody has touched: beside the Diary, or built out of sight.
   * `closed` keeps its draft on screen while the editor slides away, but takes no more input.
   */
  status: 'resting' | 'open' | 'saving' | 'closed';
  draft: Draft | null;
  changedAtMs: number;
  lastSaved: (Moment & { id: string }) | null;
  activeField: EditorField;
  problems: DraftProblems;
  /** Why the last Save failed. */
  failure: string | null;
  isAskingAboutAge: boolean;
  /** What a reminder asked for while an older draft was in the way. */
  waitingRequest: NewEntryRequest;
}

const FRESH = {
  activeField: 'glucose',
  problems: {},
  failure: null,
  isAskingAboutAge: false,
  waitingRequest: {},
} as const;

/** It lives above the screens, so folding and rotating never touch it. */
export const useEditor = create<Session>(() => ({
  ...FRESH,
  status: 'closed',
  draft: null,
  changedAtMs: 0,
  lastSaved: null,
}));

/** For the editor's own parts, which render only once there is a draft. */
export function useDraft<Part>(select: (draft: Draft) => Part): Part {
  return useEditor(({ draft }) => select(draft!));
}

/** The draft, if closing the editor now would lose anything. */
export function unsavedDraft(): Draft | null {
  const { status, draft } = useEditor.getState();
  return status === 'open' && draft && isChanged(draft) ? draft : null;
}

/** Whether the draft has lain too long to be about "now". */
export function isDraftOld(): boolean {
  return deviceClock.nowMs() - useEditor.getState().changedAtMs > DRAFT_FRESH_MS;
}

export function beginSession(draft: Draft, changes: Partial<Session> = {}): void {
  useEditor.setState({ ...FRESH, status: 'open', draft, changedAtMs: deviceClock.nowMs(), ...changes });
}

export function beginNewEntry(blank: Draft, { context, startAt }: NewEntryRequest): void {
  beginSession({ ...blank, reminderContext: context ?? null }, { activeField: startAt ?? 'glucose' });
}

/** Changes the draft, and takes down the messages at the places that were changed. */
export function editDraft(places: ProblemPlace[], change: (draft: Draft) => Draft): void {
  const { status, draft, problems } = useEditor.getState();
  if (!draft || status === 'saving' || status === 'closed') return;
  const remaining = Object.entries(problems).filter(
    ([place]) => place !== 'entry' && !places.includes(place as ProblemPlace),
  );
  useEditor.setState({
    status: 'open',
    draft: change(draft),
    changedAtMs: deviceClock.nowMs(),
    problems: Object.fromEntries(remaining),
  });
}

export function editAmount(field: AmountField, change: (amount: Amount) => Amount): void {
  editDraft([field], (draft) => ({ ...draft, [field]: change(draft[field]) }));
}

export function activateField(activeField: EditorField): void {
  useEditor.setState({ activeField });
}
