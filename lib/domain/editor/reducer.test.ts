import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BASAL, NOW, RAPID, valuesAt, ZONE } from '@/tests/support/diary';
import { formatIn } from '@/tests/support/editor';
import { dayOf, HOUR_MS, MINUTE_MS } from '../time';
import {
  blankDraft,
  DOSE_FIELDS,
  draftOf,
  draftOfNote,
  openedRow,
  originalsOf,
  storedOf,
  withMedication,
} from './draft';
import { INITIAL_STATE, isOpen, reduceEditor } from './reducer';
import { draftForDay } from './time';
import { textIn } from './typing';

const format = formatIn();
const stored = (id, values) => ({
  id,
  source: 'manual',
  updatedAt: 1,
  ...valuesAt(Date.parse(NOW) - HOUR_MS, values),
});
const LOW = stored('low', { glucoseMgdl: 63, context: 'fasting' });
const PAIR = [
  stored('rapid dose', { carbsGrams: 30, insulinUnits: 4, medicationId: 'rapid' }),
  stored('basal dose', { insulinUnits: 16, medicationId: 'basal' }),
];

const NEW = { type: 'openNew', draft: blankDraft(format) };
const SAVE = { type: 'save', medications: [RAPID, BASAL] };
const [YES, NO] = [true, false].map((isYes) => ({ type: 'answer', isYes }));
const keys = (text) => Array.from(text, (key) => ({ type: 'key', key }));
const opening = (entry, field = 'glucose') => ({
  type: 'openStored',
  draft: draftOf(entry, PAIR, format),
  field,
});
const ring = (request) => ({ type: 'reminder', draft: blankDraft(format), request });
const NOTE = { id: 'note', atMs: LOW.atMs, offsetMin: 60, note: 'Fever' };
const OPEN_NOTE = { type: 'openStored', draft: draftOfNote(NOTE, format), field: 'note' };
const CLOCK = { nowMs: () => Date.parse(NOW), timeZone: () => ZONE };
const YESTERDAY = { type: 'openNew', draft: draftForDay(NEW.draft, dayOf(LOW) - 1, undefined, CLOCK) };
const BASAL_RING = ring({ startAt: 'insulin', medicationId: 'basal' });
const choose =
  (field, id) =>
  ({ draft }) => ({ type: 'edit', field, changes: withMedication(draft, field, id) });

/** A number lets that much time pass, and a function makes its event from the state. */
function startEditor(uses24Hours = true) {
  let nowMs = Date.parse(NOW);
  const clock = { nowMs: () => nowMs, timeZone: () => ZONE, uses24Hours: () => uses24Hours };
  const editor = {
    state: INITIAL_STATE,
    send(...events) {
      for (const event of events.flat(2)) {
        if (typeof event === 'number') nowMs += event;
        else
          editor.state = reduceEditor(
            editor.state,
            typeof event === 'function' ? event(editor.state) : event,
            clock,
          );
      }
      return editor.state;
    },
  };
  return editor;
}
const after = (...events) => startEditor().send(...events);

describe('asking for a new entry', () => {
  const changedLow = [opening(LOW), { type: 'edit', changes: { pickedContext: 'night' } }];

  test.each([NEW, ring({ startAt: 'glucose', context: 'afterMeal' })])(
    'over a changed one asks first ($type)',
    (event) => {
      expect(after(changedLow, event, keys('140'), SAVE).step.question).toEqual({ kind: 'discard' });
      const { step, draft } = after(changedLow, event, YES, keys('140'), SAVE);
      expect([draft.original, step.entries]).toMatchObject([null, [{ glucoseMgdl: 140 }]]);
      expect(after(changedLow, event, NO)).toMatchObject({
        draft: { pickedContext: 'night' },
        waiting: null,
      });
    },
  );

  test('during a Save waits for it', () => {
    const saving = [NEW, keys('99'), SAVE, { type: 'checked', slips: [] }, BASAL_RING];
    expect(after(saving).step.status).toBe('saving');
    expect(after(saving, { type: 'done' })).toMatchObject({
      activeField: 'insulin',
      draft: { glucose: { text: '' } },
    });
  });
});

describe('a basal reminder', () => {
  test('chooses its insulin and no dose, which alone is nothing to lose', () => {
    expect(after(BASAL_RING, keys('14'), SAVE).step.entries).toMatchObject([
      { medicationId: 'basal', insulinUnits: 14 },
    ]);
    expect(after(BASAL_RING, SAVE).problems).toEqual({ entry: 'empty' });
    expect(isOpen(after(BASAL_RING, { type: 'close' }))).toBe(false);
  });

  test('gives its dose to an empty second insulin', () => {
    expect(
      after(NEW, choose('insulin', 'rapid'), keys('2'), BASAL_RING, keys('8'), SAVE).step.entries,
    ).toMatchObject([
      { medicationId: 'rapid', insulinUnits: 2 },
      { medicationId: 'basal', insulinUnits: 8 },
    ]);
  });

  test('never adds a digit to a dose of its own insulin', () => {
    expect(after(NEW, choose('insulin', 'basal'), keys('2'), BASAL_RING, keys('8')).draft.insulin.text).toBe(
      '8',
    );
  });

  const NEXT = { type: 'next' };
  const SHARED = ring({ startAt: 'glucose', medicationId: 'basal' });

  test.each([[[choose('insulin', 'rapid')]], [[]]])(
    'that rang with a check never replaces a typed reading or a meal’s dose (%#)',
    (choice) => {
      const { draft } = after(
        NEW,
        keys('145'),
        NEXT,
        keys('30'),
        NEXT,
        choice,
        keys('4'),
        SHARED,
        keys('18'),
      );
      expect(draft).toMatchObject({
        glucose: { text: '145' },
        insulin: { text: '4' },
        secondInsulin: { text: '18' },
        medicationIds: { secondInsulin: 'basal' },
      });
    },
  );

  test('gives its insulin to a dose that was typed without one', () => {
    const { draft, step } = after(NEW, NEXT, NEXT, keys('18'), BASAL_RING, SAVE);
    expect([draft.hasSecondInsulin, step.entries]).toMatchObject([
      false,
      [{ medicationId: 'basal', insulinUnits: 18 }],
    ]);
  });

  test('that rang with a check makes one entry, with or without the dose', () => {
    const both = [ring({ startAt: 'glucose', context: 'bedtime', medicationId: 'basal' }), keys('142')];
    expect(after(both, SAVE).step.entries).toMatchObject([{ glucoseMgdl: 142, medicationId: null }]);
    expect(after(both, { type: 'next' }, { type: 'next' }, keys('14'), SAVE).step.entries).toMatchObject([
      { glucoseMgdl: 142, medicationId: 'basal', insulinUnits: 14 },
    ]);
  });
});

describe('after a long pause', () => {
  const questioned = [
    NEW,
    keys('600'),
    SAVE,
    { type: 'checked', slips: [{ kind: 'glucoseHigh' }] },
    2 * HOUR_MS,
  ];

  test('at a question, the entry keeps its own time whatever the answer', () => {
    expect(after(questioned, YES).step.entries[0].atMs).toBe(Date.parse(NOW));
    expect(after(questioned, NO).step.question).toEqual({ kind: 'old' });
    expect(after(questioned, NO, NO, keys('<'), SAVE).step.entries).toMatchObject([
      { atMs: Date.parse(NOW), glucoseMgdl: 60 },
    ]);
  });

  test('an untouched stored entry closes, so that a new reading cannot replace it', () => {
    expect(isOpen(after(opening(LOW), HOUR_MS, keys('140')))).toBe(false);
  });

  test('a reminder’s untouched note closes, so that a later reading does not log the tablet', () => {
    expect(isOpen(after(ring({ startAt: 'note', notes: ['Metformin'] }), HOUR_MS, { type: 'tick' }))).toBe(
      false,
    );
  });

  test('an untouched basal reminder closes, so that the morning’s 7.5 is not logged as a dose', () => {
    const { step } = after(BASAL_RING, 9 * HOUR_MS, { type: 'tick' }, keys('7.5'), SAVE);
    expect(step).toEqual({ status: 'closed' });
  });

  test('a reminder’s context no longer holds', () => {
    expect(
      after(ring({ startAt: 'glucose', context: 'fasting' }), HOUR_MS, keys('1')).draft.reminderContext,
    ).toBeNull();
  });
});

describe('a time typed on the keypad', () => {
  const timeOf = ({ step, problems }) => problems.time ?? format.time(step.entries[0]);

  test.each([
    ['0730', '07:30'],
    ['730', '07:30'],
    ['7.30', '07:30'],
    ['2359', '23:59'],
    ['0000', '00:00'],
    ['245', '02:45'],
  ])('%s is %s, and the next keys are the reading', (typed, time) => {
    const state = after(YESTERDAY, keys(typed), keys('142'), SAVE);
    expect([timeOf(state), dayOf(state.step.entries[0]), state.step.entries[0].glucoseMgdl]).toEqual([
      time,
      dayOf(LOW) - 1,
      142,
    ]);
  });

  test.each([
    ['130', '01:30'],
    ['7', '07:00'],
    ['', 'timeMissing'],
    ['0760', 'notATime'],
    ['073', 'notATime'],
    ['24', 'notATime'],
  ])('%j and Next is %s', (typed, outcome) => {
    expect(timeOf(after(YESTERDAY, keys(typed), { type: 'next' }, keys('142'), SAVE))).toBe(outcome);
  });

  const [AM, PM] = ['AM', 'PM'].map((half) => ({ type: 'half', half }));
  test.each([
    [[keys('0730'), PM], '19:30'],
    [[PM, keys('730')], '19:30'],
    [[keys('1215'), AM], '00:15'],
    [[keys('1215'), PM], '12:15'],
    [[keys('115'), PM], '13:15'],
    [[keys('1930')], '19:30'],
    [[{ type: 'text', field: 'time', text: '7:30 pm' }], '19:30'],
    [[keys('0730'), { type: 'next' }], 'halfMissing'],
  ])('on a 12-hour clock needs AM or PM (%#)', (events, outcome) => {
    expect(timeOf(startEditor(false).send(YESTERDAY, events, keys('142'), SAVE))).toBe(outcome);
  });

  const [OPEN_TIME, DAY_BEFORE] = [{ type: 'toggleTime' }, { type: 'day', day: dayOf(LOW) - 1 }];
  test.each([
    [true, [keys('0830'), DAY_BEFORE]],
    [true, [DAY_BEFORE, keys('0830')]],
    [false, [keys('0830'), DAY_BEFORE, AM]],
    [false, [keys('0830'), PM, DAY_BEFORE, AM]],
  ])('keeps 08:30 and the reading apart, in whatever order the day is chosen (%#)', (uses24Hours, events) => {
    expect(
      startEditor(uses24Hours).send(NEW, OPEN_TIME, events, keys('142'), SAVE).step.entries,
    ).toMatchObject([{ atMs: Date.parse('2027-01-05T08:30+01:00'), glucoseMgdl: 142 }]);
  });

  test('is finished by choosing a day, which also answers a time in the future', () => {
    expect(timeOf(after(NEW, OPEN_TIME, keys('130'), DAY_BEFORE, keys('142'), SAVE))).toBe('01:30');
    const tooLate = [NEW, keys('99'), OPEN_TIME, keys('2300'), SAVE];
    expect([after(tooLate).problems, after(tooLate, DAY_BEFORE).problems]).toEqual([
      { time: 'inFuture' },
      {},
    ]);
  });

  test('is never left over for Add entry or a reminder, which mean now', () => {
    for (const event of [NEW, BASAL_RING]) {
      expect(after(YESTERDAY, event).draft).toMatchObject({ moment: null, typedTime: null });
      expect(after(YESTERDAY, keys('0730'), event).step.question).toEqual({ kind: 'discard' });
    }
  });
});

test('a + in a dose is refused at once, and never makes 4 + 2 into 42', () => {
  expect(after(BASAL_RING, keys('4+')).problems).toEqual({ insulin: 'onlyCarbsAddUp' });
  expect(after(BASAL_RING, keys('4+2'), SAVE).problems).toEqual({ insulin: 'onlyCarbsAddUp' });
});

describe('a diary note', () => {
  const write = (text) => ({ type: 'text', field: 'note', text });
  const KEEP = { type: 'keepAsNote' };

  test('is refused as an entry, and kept only when asked for', () => {
    expect(after(NEW, write(' fever since noon '), SAVE).problems).toEqual({ entry: 'empty' });
    expect(after(NEW, write(' fever since noon '), SAVE, KEEP).step.note).toEqual({
      atMs: Date.parse(NOW),
      offsetMin: 60,
      note: 'fever since noon',
    });
  });

  test('from a reminder is one tap from kept, and nothing to lose', () => {
    const tablets = ring({ startAt: 'note', notes: ['Metformin', 'Statin'] });
    expect(after(tablets, KEEP).step.note.note).toBe('Metformin\nStatin');
    expect(isOpen(after(tablets, { type: 'close' }))).toBe(false);
    expect(after(NEW, write('statin'), tablets).draft.note).toBe('statin\nMetformin');
    expect(after(NEW, write('run'), tablets, { type: 'close' }).step.question).toEqual({ kind: 'discard' });
  });

  test('from a shared banner joins the reading, or is kept alone', () => {
    const shared = ring({ startAt: 'glucose', medicationId: 'basal', notes: ['Metformin'] });
    expect(after(shared, keys('99'), SAVE).step.entries).toMatchObject([
      { glucoseMgdl: 99, note: 'Metformin' },
    ]);
    expect(after(shared, KEEP).step.note.note).toBe('Metformin');
  });

  test('that starts with a given text opens at the note, and closes unasked', () => {
    const lab = { type: 'openNew', draft: { ...NEW.draft, note: '#a1c ', presetNote: '#a1c ' } };
    expect([after(lab).activeField, isOpen(after(lab, { type: 'close' }))]).toEqual(['note', false]);
  });

  test('is saved even if its stored draft has a stray digit', () => {
    const stray = { ...OPEN_NOTE, draft: { ...OPEN_NOTE.draft, glucose: { text: '8', exact: null } } };
    expect(after(stray, write('Flu'), SAVE).step.note.note).toBe('Flu');
  });

  test('never swallows a number, and keeps the limits of time and length', () => {
    expect(after(NEW, keys('99'), write('run'), KEEP).step.status).toBe('editing');
    expect(after(NEW, write('a'.repeat(501)), KEEP).problems).toEqual({ note: 'noteTooLong' });
    expect(after(YESTERDAY, write('run'), KEEP).problems).toEqual({ time: 'timeMissing' });
    expect(after(OPEN_NOTE, write(' '), SAVE).problems).toEqual({ note: 'noteMissing' });
  });
});

test('either of two insulins opens both, and a dose that stands alone opens alone', () => {
  for (const entry of PAIR) expect(originalsOf(draftOf(entry, PAIR, format))).toEqual(PAIR);
  expect(originalsOf(draftOf(PAIR[1], [PAIR[1]], format))).toEqual([PAIR[1]]);
  expect(originalsOf(draftOf(LOW, PAIR, format))).toEqual([LOW]);
});

test('of two insulins, Delete is for the row that was tapped last', () => {
  const rowAfter = (...events) => openedRow(after(events).draft);
  const [first, second] = PAIR.map((entry) => opening(entry));
  expect([rowAfter(first), rowAfter(second), rowAfter(first, keys('9'), second)]).toEqual([
    PAIR[0],
    PAIR[1],
    PAIR[1],
  ]);
});

test('a restored draft takes the next key where it left off', () => {
  const stopped = after(NEW, keys('65'), { type: 'next' });
  const { draft } = after({ ...stopped, type: 'restore' }, keys('8'));
  expect([draft.glucose.text, draft.carbs.text]).toEqual(['65', '8']);
});

test('Save stores the suggested context, unless one was picked', () => {
  const suggested = [NEW, { type: 'suggest', context: 'bedtime' }, keys('99')];
  const picked = { type: 'edit', changes: { pickedContext: 'other' } };
  expect(
    [after(suggested, SAVE), after(suggested, picked, SAVE)].map(({ step }) => step.entries[0].context),
  ).toEqual(['bedtime', 'other']);
});

test('whatever happens, only an opened entry is written, and nothing typed goes without a question', () => {
  const FIELDS = ['time', 'glucose', 'carbs', 'insulin', 'note'];
  const OPENINGS = [
    NEW,
    YESTERDAY,
    OPEN_NOTE,
    opening(LOW),
    opening(PAIR[0], 'carbs'),
    opening(PAIR[1], 'secondInsulin'),
    BASAL_RING,
    ring({ startAt: 'insulin' }),
    ring({ startAt: 'glucose', context: 'night', medicationId: 'basal' }),
  ];
  const anyEvent = fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...OPENINGS) },
    { weight: 4, arbitrary: fc.constantFrom(...keys('1579<.+')) },
    {
      weight: 4,
      arbitrary: fc.constantFrom(SAVE, YES, NO, { type: 'checked', slips: [] }, { type: 'done' }),
    },
    {
      weight: 4,
      arbitrary: fc.constantFrom(
        ...['next', 'toggleTime', 'keepAsNote', 'delete', 'close', 'tick'].map((type) => ({ type })),
        ...FIELDS.map((field) => ({ type: 'focus', field })),
        ...['column', 'screen'].map((place) => ({ type: 'fold', place })),
        { type: 'idle', draft: blankDraft(format) },
        { type: 'edit', field: 'note', changes: { note: 'typed' } },
        { type: 'edit', changes: { pickedContext: 'other' } },
        choose('insulin', 'rapid'),
        { type: 'question', question: { kind: 'medication', field: 'insulin' } },
        { type: 'medicationAdded', id: 'rapid' },
        { type: 'checked', slips: [{ kind: 'glucoseLow' }] },
        { type: 'fail', failure: 'full' },
        5 * MINUTE_MS,
        HOUR_MS,
      ),
    },
  );
  // What the form shows, so that the test does not rely on the reducer's own `isChanged`.
  const shown = (draft) =>
    [
      ...['glucose', 'carbs', ...DOSE_FIELDS].map((field) => textIn(draft, field)),
      draft.note,
      draft.pickedContext,
    ].join('|');
  const asOpened = (draft) => OPENINGS.find((event) => idsOf(event.draft) === idsOf(draft)).draft;
  const idsOf = (draft) => storedOf(draft)?.id ?? '';
  const writes = { saving: 0, savingNote: 0, deleting: 0 };

  fc.assert(
    fc.property(fc.array(anyEvent, { minLength: 20, maxLength: 80 }), (events) => {
      const editor = startEditor();
      let askedFor = null;
      for (const event of events) {
        const before = editor.state;
        const state = editor.send(event);
        const asked = before.step.question?.kind;
        if (OPENINGS.includes(event)) askedFor = idsOf(event.draft);
        // Declining to discard withdraws the request.
        if (event === NO && asked && !['slips', 'medication'].includes(asked)) askedFor = null;
        if (isOpen(state) && !state.waiting && askedFor !== null) {
          expect(idsOf(state.draft)).toBe(askedFor);
          askedFor = null;
        } else if (isOpen(state)) expect(idsOf(state.draft)).toBe(isOpen(before) ? idsOf(before.draft) : '');

        if (state.step.status in writes && state.step !== before.step) writes[state.step.status]++;
        const wasTyped =
          isOpen(before) &&
          shown(before.draft).replace(/(\.| \+ )+(?=\|)/g, '') !== shown(asOpened(before.draft));
        const isTyping = ['key', 'edit'].includes(event.type);
        const wasAgreed = event === YES && ['discard', 'old', 'outdated'].includes(asked);
        const wasWritten = event.type === 'done' && before.step.status in writes;
        if (wasTyped && !wasAgreed && !wasWritten) {
          expect(isOpen(state)).toBe(true);
          if (!isTyping) expect(shown(state.draft)).toBe(shown(before.draft));
        }
      }
    }),
    { numRuns: process.env.EXHAUSTIVE ? 5000 : 500 },
  );
  expect(Math.min(...Object.values(writes))).toBeGreaterThan(5);
});
