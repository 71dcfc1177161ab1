import type { DiaryNoteValues } from '../diaryNote';
import type { Context, EntryValues } from '../entry';
import type { Medication } from '../medication';
import { type Clock, type Day, MINUTE_MS, type Moment } from '../time';
import { momentIn, momentNow } from '../zone';
import {
  type AmountField,
  blankDraft,
  DOSE_FIELDS,
  type DoseField,
  type Draft,
  EDITOR_FIELDS,
  type EditorField,
  isChanged,
  PLUS,
  storedOf,
  valueOf,
  withMedication,
} from './draft';
import { type Circumstances, type DraftProblems, isOnlyNote, resolveDraft, resolveNote } from './resolve';
import type { Slip } from './slips';
import { type Phone, withDay, withHalf } from './time';
import { withKeyIn, withTextIn } from './typing';
import { withNoteLine } from './usualNotes';

/** A draft untouched for longer than this no longer means "now". */
const DRAFT_FRESH_MS = 15 * MINUTE_MS;

export interface ReminderRequest {
  /** The first thing that it asks for, from the top of the form. */
  startAt: 'glucose' | 'insulin' | 'note';
  context?: Context;
  medicationId?: string;
  /** Each becomes a line of the note. */
  notes?: string[];
}

export type Question =
  | { kind: 'slips'; slips: Slip[]; entries: EntryValues[] }
  | { kind: 'medication'; field: DoseField }
  | { kind: 'discard' | 'delete' | 'old' | 'outdated' };

/** docs/architecture.md lists what each step is. */
export type Step =
  | { status: 'closed' | 'idle' | 'editing' | 'deleting' }
  | { status: 'asking'; question: Question }
  | { status: 'checking' | 'saving'; entries: EntryValues[] }
  | { status: 'savingNote'; note: DiaryNoteValues };

type OpenEvent =
  | { type: 'openNew'; draft: Draft }
  | { type: 'openStored'; draft: Draft; field: EditorField }
  | { type: 'reminder'; draft: Draft; request: ReminderRequest };

/** What is stored so that typing can go on where it stopped after a restart. */
export type UnsavedWork = Pick<EditorState, 'draft' | 'changedAtMs' | 'activeField' | 'fieldBeforeTime'>;

export type EditorEvent =
  | OpenEvent
  | ({ type: 'restore' } & UnsavedWork)
  | { type: 'idle'; draft: Draft }
  | { type: 'fold'; place: EditorState['place'] }
  | { type: 'edit'; changes: Partial<Draft>; field?: EditorField }
  | { type: 'key'; key: string }
  | { type: 'text'; field: EditorField; text: string }
  | { type: 'half'; half: 'AM' | 'PM' }
  | { type: 'day'; day: Day }
  | { type: 'suggest'; context: Context | null }
  | { type: 'focus'; field: EditorField }
  | { type: 'question'; question: Question }
  | { type: 'answer'; isYes: boolean }
  | { type: 'medicationAdded'; id: string }
  | { type: 'save'; medications: Medication[] }
  | { type: 'checked'; slips: Slip[] }
  | { type: 'done'; saved?: EditorState['lastSaved'] }
  | { type: 'fail'; failure: string | null }
  | { type: 'next' | 'toggleTime' | 'keepAsNote' | 'delete' | 'close' | 'tick' };

export interface EditorState {
  step: Step;
  /** A closed editor keeps its draft, to show while it slides away. */
  draft: Draft;
  changedAtMs: number;
  activeField: EditorField;
  /** Set while the time card is open: the field that gets the keys back. */
  fieldBeforeTime: EditorField | null;
  /** The context on screen while the user has picked none. */
  suggestion: Context | null;
  problems: DraftProblems;
  /** Why the last Save failed. */
  failure: string | null;
  /** A request to open that came during a question or a write. */
  waiting: OpenEvent | null;
  place: 'column' | 'screen';
  lastSaved: (Moment & { id: string; isNew: boolean }) | null;
}

const CLOSED: Step = { status: 'closed' };
const EDITING: Step = { status: 'editing' };
const FRESH = { activeField: 'glucose', fieldBeforeTime: null, problems: {}, failure: null } as const;

export const INITIAL_STATE: EditorState = {
  ...FRESH,
  step: CLOSED,
  draft: blankDraft({ glucoseUnit: 'mgdl', carbUnit: 'g', gramsPerBU: 12 }),
  changedAtMs: 0,
  suggestion: null,
  waiting: null,
  place: 'screen',
  lastSaved: null,
};

export function isOpen({ step }: EditorState): boolean {
  return step.status !== 'closed' && step.status !== 'idle';
}

export function isWriting({ step }: EditorState): boolean {
  return step.status === 'saving' || step.status === 'savingNote' || step.status === 'deleting';
}

/** The draft, if closing the editor now would lose anything. */
export function unsavedDraft(state: EditorState): Draft | null {
  return isOpen(state) && isChanged(state.draft) ? state.draft : null;
}

function ask(state: EditorState, question: Question): EditorState {
  return { ...state, step: { status: 'asking', question } };
}

/** The dose that a basal reminder is for: one that has its insulin, one typed without an insulin, or an empty one. */
function doseFor(draft: Draft, medicationId: string | null): DoseField | undefined {
  const { medicationIds } = draft;
  // Units typed beside carbs are more likely the meal's, and Save will ask for their insulin.
  const isFree = (field: DoseField): boolean =>
    medicationIds[field] === null && (draft[field].text === '' || !valueOf(draft, 'carbs'));
  return (
    DOSE_FIELDS.find((field) => medicationId !== null && medicationIds[field] === medicationId) ??
    DOSE_FIELDS.find(isFree)
  );
}

/** Adds what a reminder asks for, and sends the keys to the first such number that is missing. Null if there is no room. */
function withReminder(state: EditorState, request: ReminderRequest): EditorState | null {
  const { startAt, context, medicationId = null, notes = [] } = request;
  let draft = notes.reduce(withNoteLine, {
    ...state.draft,
    reminderContext: context ?? state.draft.reminderContext,
  });
  if (state.draft.note === draft.presetNote) draft.presetNote = draft.note;
  const wanted: AmountField[] = startAt === 'glucose' ? ['glucose'] : [];
  if (startAt === 'insulin' || medicationId !== null) {
    const dose = doseFor(draft, medicationId);
    if (!dose) return null;
    draft = withMedication(draft, dose, medicationId);
    draft.reminderMedicationId = medicationId;
    draft.hasSecondInsulin ||= dose === 'secondInsulin';
    wanted.push(dose);
  }
  const field = wanted.find((name) => draft[name].text === '') ?? wanted.at(-1);
  if (!field) return { ...state, draft, activeField: 'note' };
  // The next key starts a new number, and never lengthens the one that is there.
  draft[field] = { ...draft[field], exact: valueOf(draft, field) || null };
  return { ...state, draft, activeField: field };
}

function open(state: EditorState, event: OpenEvent, nowMs: number): EditorState {
  const shown: EditorState = { ...state, place: 'screen', waiting: null };
  if (isOpen(state) && state.step.status !== 'editing') return { ...shown, waiting: event };
  const unsaved = unsavedDraft(state);
  if (!unsaved) {
    const fresh = { ...shown, ...FRESH, step: EDITING, draft: event.draft, changedAtMs: nowMs };
    if (event.type === 'reminder') return withReminder(fresh, event.request)!;
    if (event.type === 'openStored') return { ...fresh, activeField: event.field };
    if (event.draft.presetNote !== '') return { ...fresh, activeField: 'note' };
    if (event.draft.moment === null) return fresh;
    return event.draft.typedTime ? withTimeCard(fresh) : { ...fresh, fieldBeforeTime: 'glucose' };
  }
  if (event.type === 'openStored' && storedOf(unsaved)?.id === storedOf(event.draft)?.id)
    return { ...shown, draft: { ...unsaved, isSecondOpened: event.draft.isSecondOpened } };
  // A reminder is added to a new entry whose time is now. Any other request replaces the draft, after a question.
  const joined = event.type === 'reminder' && unsaved.moment === null && withReminder(shown, event.request);
  return joined || ask({ ...shown, waiting: event }, { kind: 'discard' });
}

function answer(state: EditorState, question: Question, isYes: boolean, nowMs: number): EditorState {
  if (question.kind === 'slips')
    return { ...state, step: isYes ? { status: 'saving', entries: question.entries } : EDITING };
  if (question.kind === 'medication') return { ...state, step: EDITING };
  if (isYes) return { ...state, step: question.kind === 'delete' ? { status: 'deleting' } : CLOSED };
  const changedAtMs = question.kind === 'old' ? nowMs : state.changedAtMs;
  return { ...state, step: EDITING, waiting: null, changedAtMs };
}

function edit(
  state: EditorState,
  changes: Partial<Draft>,
  field: EditorField | undefined,
  nowMs: number,
): EditorState {
  const hasNewTime = changes.moment !== undefined && changes.moment !== state.draft.moment;
  const isEdited = (place: string): boolean =>
    place === 'entry' || place === field || (place === 'time' && hasNewTime);
  const problems = Object.entries(state.problems);
  // No edit can change which entry is being edited.
  const { original, secondOriginal, originalNote } = state.draft;
  const draft = { ...state.draft, ...changes, original, secondOriginal, originalNote };
  return {
    ...state,
    step: EDITING,
    draft,
    changedAtMs: nowMs,
    activeField:
      field === 'secondInsulin' && !draft.hasSecondInsulin ? 'insulin' : (field ?? state.activeField),
    problems: problems.some(([place]) => isEdited(place))
      ? Object.fromEntries(problems.filter(([place]) => !isEdited(place)))
      : state.problems,
  };
}

function withTimeCard(state: EditorState): EditorState {
  return { ...state, activeField: 'time', fieldBeforeTime: state.fieldBeforeTime ?? state.activeField };
}

function nextField({ activeField, fieldBeforeTime, draft }: EditorState): EditorField {
  if (activeField === 'time') return fieldBeforeTime ?? 'glucose';
  const next = EDITOR_FIELDS[EDITOR_FIELDS.indexOf(activeField) + 1] ?? 'note';
  return next === 'secondInsulin' && !draft.hasSecondInsulin ? 'note' : next;
}

/** Goes on to `step` if there are no problems, or else to the first field that has one. */
function proceed(state: EditorState, problems: DraftProblems, step: Step): EditorState {
  const checked = { ...state, problems, failure: null };
  if (Object.keys(problems).length === 0) return { ...checked, step };
  const wrong = EDITOR_FIELDS.find((field) => problems[field]) ?? state.activeField;
  return wrong === 'time' ? withTimeCard(checked) : { ...checked, activeField: wrong };
}

function saveNote(state: EditorState, now: Moment): EditorState {
  const { note, problems } = resolveNote(state.draft, now);
  return proceed(state, problems, { status: 'savingNote', note });
}

function save(state: EditorState, circumstances: Circumstances): EditorState {
  const { draft } = state;
  if (storedOf(draft) && !isChanged(draft)) return { ...state, step: CLOSED };
  if (draft.originalNote) return saveNote(state, circumstances.now);
  const { entries, problems } = resolveDraft(draft, circumstances);
  return proceed(state, problems, { status: 'checking', entries });
}

/** Takes typed text. A finished time sends the keys to the next field, and a + outside Carbs is refused at once. */
function withTyped(state: EditorState, draft: Draft, field: EditorField, nowMs: number): EditorState {
  const typed = edit(state, draft, field, nowMs);
  if (field === 'time') return draft.typedTime ? typed : { ...typed, activeField: nextField(typed) };
  if (field === 'note' || !draft[field].text.includes(PLUS)) return typed;
  return { ...typed, problems: { ...typed.problems, [field]: 'onlyCarbsAddUp' } };
}

/** For the buttons that set the day or AM and PM. The keys move on only if that finishes a time being typed. */
function adjustTime(state: EditorState, draft: Draft, nowMs: number): EditorState {
  if (!state.draft.typedTime) return edit(state, draft, undefined, nowMs);
  const typedTime = draft.typedTime?.problem ? draft.typedTime : null;
  return withTyped(state, { ...draft, typedTime }, 'time', nowMs);
}

/** Events that the form takes only while no question or write is under way. */
function onInput(state: EditorState, event: EditorEvent, clock: Phone): EditorState {
  const { draft, activeField: field } = state;
  const nowMs = clock.nowMs();
  switch (event.type) {
    case 'edit':
      return edit(state, event.changes, event.field, nowMs);
    case 'key':
      return withTyped(state, withKeyIn(draft, field, event.key, clock), field, nowMs);
    case 'text':
      return withTyped(state, withTextIn(draft, event.field, event.text, clock), event.field, nowMs);
    case 'half':
      return adjustTime(state, withHalf(draft, event.half, clock), nowMs);
    case 'day':
      return adjustTime(state, withDay(draft, event.day, clock), nowMs);
    case 'focus':
      return event.field === field ? state : { ...state, activeField: event.field };
    case 'next':
      return { ...state, activeField: nextField(state) };
    case 'toggleTime':
      if (state.fieldBeforeTime === null) return withTimeCard(state);
      return { ...state, activeField: field === 'time' ? nextField(state) : field, fieldBeforeTime: null };
    case 'question':
      return ask({ ...state, changedAtMs: nowMs }, event.question);
    case 'save':
      return save(state, {
        medications: event.medications,
        suggestion: state.suggestion,
        now: momentNow(clock),
      });
    case 'keepAsNote':
      return isOnlyNote(draft) ? saveNote(state, momentNow(clock)) : state;
    case 'delete':
      if (!storedOf(draft)) return state;
      return isChanged(draft) ? ask(state, { kind: 'delete' }) : { ...state, step: { status: 'deleting' } };
    case 'close':
      return isChanged(draft) ? ask(state, { kind: 'discard' }) : { ...state, step: CLOSED };
    default:
      return state;
  }
}

function apply(state: EditorState, event: EditorEvent, clock: Phone): EditorState {
  const { step } = state;
  switch (event.type) {
    case 'openNew':
    case 'openStored':
    case 'reminder':
      return open(state, event, clock.nowMs());
    case 'restore': {
      const { draft, changedAtMs, activeField, fieldBeforeTime } = event;
      const restored = { draft, changedAtMs, activeField, fieldBeforeTime };
      return isOpen(state) ? state : { ...state, ...FRESH, ...restored, step: EDITING };
    }
    case 'suggest':
      return event.context === state.suggestion ? state : { ...state, suggestion: event.context };
    case 'idle':
      return isOpen(state) ? state : { ...state, ...FRESH, step: { status: 'idle' }, draft: event.draft };
    case 'fold':
      return { ...state, place: event.place };
    case 'answer':
      return step.status === 'asking' ? answer(state, step.question, event.isYes, clock.nowMs()) : state;
    case 'medicationAdded': {
      if (step.status !== 'asking' || step.question.kind !== 'medication') return state;
      const { field } = step.question;
      return edit(state, withMedication(state.draft, field, event.id), field, state.changedAtMs);
    }
    case 'checked':
      if (step.status !== 'checking') return state;
      if (event.slips.length === 0) return { ...state, step: { ...step, status: 'saving' } };
      return ask(state, { kind: 'slips', slips: event.slips, entries: step.entries });
    case 'done':
      return isWriting(state) ? { ...state, step: CLOSED, lastSaved: event.saved ?? state.lastSaved } : state;
    case 'fail':
      return isWriting(state) || step.status === 'checking'
        ? { ...state, step: EDITING, failure: event.failure }
        : state;
    default:
      return step.status === 'editing' || step.status === 'idle' ? onInput(state, event, clock) : state;
  }
}

/** After a long pause, asks about a changed draft and closes an unchanged one that is not blank. */
function withAgeChecked(state: EditorState, clock: Clock): EditorState {
  const { step, draft, changedAtMs } = state;
  if (step.status !== 'editing' || clock.nowMs() - changedAtMs <= DRAFT_FRESH_MS) return state;
  if (isChanged(draft)) {
    const moment = draft.moment ?? momentIn(clock.timeZone(), changedAtMs);
    return ask({ ...state, draft: { ...draft, moment } }, { kind: 'old' });
  }
  // Otherwise a reading typed hours later would log a reminder's tablet, or become a dose of its insulin.
  const isPrefilled = draft.moment !== null || draft.presetNote !== '' || draft.reminderMedicationId !== null;
  if (isPrefilled) return { ...state, step: CLOSED };
  return draft.reminderContext === null ? state : { ...state, draft: { ...draft, reminderContext: null } };
}

/** Every change to the editor. It starts no work itself: lib/hooks/editor/writes.ts carries out each step. */
export function reduceEditor(state: EditorState, event: EditorEvent, clock: Phone): EditorState {
  // Checking the age first could raise a new question, which this answer was not meant for.
  const current = event.type === 'answer' ? state : withAgeChecked(state, clock);
  const next = withAgeChecked(apply(current, event, clock), clock);
  const isFree = next.step.status === 'editing' || !isOpen(next);
  return next.waiting && isFree ? open(next, next.waiting, clock.nowMs()) : next;
}
