import { findSlips, keepDraft, saveEntries } from '@/lib/actions/saveEntries';
import { isDiaryNote } from '@/lib/domain/diaryNote';
import { doseWithParts, lastDoseOfEachKind } from '@/lib/domain/doses';
import { withCarbUnit } from '@/lib/domain/editor/carbSum';
import { describeChanges } from '@/lib/domain/editor/changes';
import { suggestedContext } from '@/lib/domain/editor/context';
import {
  blankDraft,
  draftOf,
  draftOfNote,
  glucoseRange,
  openedRow,
  withMedication,
} from '@/lib/domain/editor/draft';
import { INITIAL_STATE, reduceEditor } from '@/lib/domain/editor/reducer';
import { tagsToOffer, withTag } from '@/lib/domain/editor/tags';
import { draftForDay } from '@/lib/domain/editor/time';
import { offeredMeals, withFoundMeal, withMealToggled } from '@/lib/domain/editor/usualMeals';
import { withLineToggled } from '@/lib/domain/editor/usualNotes';
import { foldText } from '@/lib/domain/folding';
import { characterCount, shortened } from '@/lib/domain/note';
import { DAY_MS, dayOf, HOUR_MS } from '@/lib/domain/time';
import { dosesAt, newestDoses } from '@/lib/storage/doses';
import { readDraft } from '@/lib/storage/draft';
import { contextHistory, notesNamed, usualMeals, usualNotes } from '@/lib/storage/habits';
import { lastLoggedLine } from '@/lib/storage/noteLines';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt, ZONE } from '@/tests/support/diary';
import { formatIn, typedDraft } from '@/tests/support/editor';
import { testFormat } from '@/tests/support/format';

const NOW_MS = Date.parse(NOW);
const medications = [RAPID, BASAL];
const hoursAgo = (hours, values) => valuesAt(NOW_MS - hours * HOUR_MS, values);

/** 25 days of lunch with 6 units, an after-meal test and a tablet. */
async function openRoutine() {
  const diary = await openTestDiary({ medications });
  const lunch = { carbsGrams: 45, insulinUnits: 6, medicationId: 'rapid', note: 'Борщ\nMetformin 500' };
  const days = Array.from({ length: 25 }, (_, day) => [
    hoursAgo(24 * day + 5, { glucoseMgdl: 110, context: 'fasting' }),
    hoursAgo(24 * day + 4, lunch),
    hoursAgo(24 * day + 24, { glucoseMgdl: 150, context: 'afterMeal' }),
  ]);
  await addEntries(diary, days.flat());
  return diary;
}

const keys = (text) => Array.from(text, (key) => ({ type: 'key', key }));
const [NEXT, SAVE] = [{ type: 'next' }, { type: 'save', medications }];
const [YES, NO] = [true, false].map((isYes) => ({ type: 'answer', isYes }));

/** The state after each event. A number lets that much time pass. */
function play(...events) {
  let nowMs = NOW_MS;
  const phone = { nowMs: () => nowMs, timeZone: () => ZONE, uses24Hours: () => false };
  let state = INITIAL_STATE;
  return events.flat().map((event) => {
    if (typeof event === 'number') nowMs += event;
    else state = reduceEditor(state, event, phone);
    return state;
  });
}

function typing(units) {
  const draft = blankDraft(formatIn(units));
  const open = { type: 'openNew', draft };
  const clock = { nowMs: () => NOW_MS, timeZone: () => ZONE };
  const yesterday = dayOf(hoursAgo(24));
  const basalRing = { startAt: 'glucose', medicationId: 'basal', notes: ['Metformin 500'] };
  return [
    play(open, keys('8,4'), NEXT, keys('2+1.5<'), NEXT, keys('4+'), SAVE, keys('<'), SAVE),
    play(
      open,
      keys('12'),
      { type: 'reminder', draft, request: basalRing },
      keys('18'),
      SAVE,
      { type: 'checked', slips: [] },
      { type: 'done' },
    ),
    play(
      open,
      { type: 'toggleTime' },
      keys('0830'),
      { type: 'day', day: yesterday },
      { type: 'half', half: 'PM' },
      { type: 'half', half: 'AM' },
      { type: 'text', field: 'carbs', text: '3+4' },
      SAVE,
    ),
    play({ type: 'openNew', draft: draftForDay(draft, yesterday, undefined, clock) }, keys('25'), SAVE),
    play(open, { type: 'text', field: 'note', text: 'Ёж 🍕' }, { type: 'keepAsNote' }),
    play(open, keys('99'), DAY_MS, { type: 'tick' }, NO, { type: 'close' }, YES),
  ];
}

export const scenarios = {
  'typing in mg/dL and grams': () => typing({}),
  'typing in mmol/L and bread units': () => typing({ glucoseUnit: 'mmol', carbUnit: 'bu' }),

  'questions before saving': async () => {
    const diary = await openRoutine();
    await addEntries(diary, [hoursAgo(2, { insulinUnits: 18, medicationId: 'basal' })]);
    const dose = (medicationId, insulinUnits) => hoursAgo(0, { medicationId, insulinUnits });
    const attempts = [
      [dose('rapid', 60)],
      [dose('rapid', 12)],
      [dose('basal', 41), dose('basal', 40)],
      [hoursAgo(0, { glucoseMgdl: 39 })],
    ];
    return Promise.all(attempts.map((entries) => findSlips(diary, entries, [], medications)));
  },

  'the suggested context through a day': async () => {
    const { sql } = await openRoutine();
    const reminders = { isRecheckDue: false, isPostMealDue: false, reminderContext: null };
    const moments = [0, 2, 4.4, 9, 14].map((hours) => hoursAgo(hours));
    const histories = await Promise.all(moments.map((moment) => contextHistory(sql, moment, null)));
    const eatingTimes = [NOW_MS - 15 * HOUR_MS];
    return moments.map((moment, index) =>
      suggestedContext(moment, { ...histories[index], ...reminders, eatingTimes }),
    );
  },

  'usual meals, notes and tags': async () => {
    const { sql } = await openRoutine();
    const format = formatIn();
    const meals = [...(await usualMeals(sql, 480)), { note: 'Salad', carbsGrams: 13 }];
    const [line] = await usualNotes(sql, 480);
    const stored = typedDraft({ original: hoursAgo(1, { note: 'борщ, Salad, tea', carbsGrams: 60 }) });
    const noted = withLineToggled(typedDraft({ note: 'мет\nmet' }), line, true);
    const found = withFoundMeal(
      { ...noted, note: `${noted.note}\nбор`, carbs: { text: '50', exact: null } },
      meals[0],
      format,
    );
    return [
      [await notesNamed(sql, 'MET'), await lastLoggedLine(sql, line, NOW_MS)],
      [offeredMeals(stored, meals, format), withMealToggled(stored, meals[1], format, meals)],
      [
        found,
        withLineToggled(found, line, false),
        withCarbUnit(withMealToggled(found, meals[1], format), 'bu', formatIn),
      ],
      [
        tagsToOffer('#sport #Б', ['#бег#sport', '#Бег #low-carb']),
        withTag(typedDraft({ note: 'run #б' }), '#бег'),
      ],
      [foldText('Straße Ёж ’İ'), characterCount('🍕é'), shortened('🍕🍕🍕🍕', 3)],
    ];
  },

  'editing a dose in two parts': async () => {
    const diary = await openTestDiary({ medications });
    const part = { insulinUnits: 60, medicationId: 'basal' };
    await saveEntries(diary, [
      hoursAgo(1, { ...part, glucoseMgdl: 151, context: 'night' }),
      hoursAgo(1, part),
    ]);
    const rows = await dosesAt(diary.sql, NOW_MS - HOUR_MS);
    const wording = testFormat({ language: 'ru', glucoseUnit: 'mmol' });
    const draft = withMedication(draftOf(rows[1], rows, wording.format), 'insulin', 'rapid');
    const edited = play({ type: 'openStored', draft, field: 'secondInsulin' }, keys('55')).at(-1);
    await keepDraft(diary, edited);
    const { step } = play({ type: 'restore', ...(await readDraft(diary.sql)) }, SAVE).at(-1);
    const [last] = lastDoseOfEachKind(await newestDoses(diary.sql));
    return [
      [
        openedRow(draft),
        isDiaryNote(rows[0]),
        glucoseRange(draft),
        doseWithParts(last.parts, wording.format),
      ],
      await findSlips(diary, step.entries, rows, medications),
      describeChanges([rows, step.entries], medications, dayOf(rows[0]), wording),
      draftOfNote({ id: 'note', ...hoursAgo(1, { note: 'Fever' }) }, wording.format),
    ];
  },
};
