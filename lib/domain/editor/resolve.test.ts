import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { NOW, valuesAt } from '@/tests/support/diary';
import { formatIn, resolved, typedDraft } from '@/tests/support/editor';
import { testFormat } from '@/tests/support/format';
import { MINUTE_MS } from '../time';
import { withCarbUnit } from './carbSum';
import { BACKSPACE, isChanged, withKey } from './draft';
import { resolveDraft } from './resolve';
import { withWallTime } from './time';

const CLOCK = { nowMs: () => Date.parse(NOW), timeZone: () => 'Europe/Berlin' };
const MMOL = { glucoseUnit: 'mmol' };
const save = (fields) => resolved(typedDraft(fields));
const stored = (values, time = '2027-01-05T08:15:42.123+01:00') => ({
  id: 'a',
  source: 'csv',
  ...valuesAt(time, values),
});
const stepsFrom = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

describe('a value reads back as typed', () => {
  test.each([
    ['mgdl', stepsFrom(20, 600).map(String)],
    ['mmol', stepsFrom(11, 333).map((tenths) => (tenths / 10).toFixed(1))],
  ])('for every glucose in %s', (glucoseUnit, texts) => {
    for (const glucose of texts) {
      const { entries, problems } = save({ units: { glucoseUnit }, glucose });
      expect([problems, formatIn({ glucoseUnit }).glucose(entries[0].glucoseMgdl)]).toEqual([{}, glucose]);
    }
  });

  test('for any carbs in grams, or in bread units of any size', () => {
    const inGrams = fc.integer({ min: 0, max: 5000 }).map((tenths) => [{}, String(tenths / 10)]);
    const inBreadUnits = fc
      .tuple(fc.integer({ min: 20, max: 30 }), fc.integer({ min: 0, max: 333 }))
      .map(([halves, tenths]) => [{ carbUnit: 'bu', gramsPerBU: halves / 2 }, (tenths / 10).toFixed(1)]);
    fc.assert(
      fc.property(fc.oneof(inGrams, inBreadUnits), ([units, carbs]) => {
        const { entries, problems } = save({ units, carbs });
        expect([problems, formatIn(units).carbs(entries[0].carbsGrams)]).toEqual([{}, carbs]);
      }),
      { numRuns: 2000 },
    );
  });

  test('with a comma as the decimal mark', () => {
    const [entry] = save({
      units: MMOL,
      glucose: '11,8',
      carbs: '7,5',
      insulin: '4,5',
      medication: 'rapid',
    }).entries;
    expect([formatIn(MMOL).glucose(entry.glucoseMgdl), entry.carbsGrams, entry.insulinUnits]).toEqual([
      '11.8',
      7.5,
      4.5,
    ]);
  });
});

test.each([
  [{}, { entry: 'empty' }],
  [{ note: 'only words' }, { entry: 'empty' }],
  [{ carbs: '0' }, {}],
  [{ glucose: '1,1,8' }, { glucose: 'notANumber' }],
  [{ glucose: '99abc' }, { glucose: 'notANumber' }],
  [{ glucose: '100+42' }, { glucose: 'onlyCarbsAddUp' }],
  [{ insulin: '4+2', medication: 'rapid' }, { insulin: 'onlyCarbsAddUp' }],
  [{ carbs: '1e2' }, { carbs: 'notANumber' }],
  [{ carbs: '-5' }, { carbs: 'notANumber' }],
  [{ glucose: '19' }, { glucose: 'glucoseOutOfRange' }],
  [{ glucose: '601' }, { glucose: 'glucoseOutOfRange' }],
  [{ units: MMOL, glucose: '33.4' }, { glucose: 'glucoseOutOfRange' }],
  [{ carbs: '500.1' }, { carbs: 'carbsOutOfRange' }],
  [{ insulin: '4' }, { insulin: 'medicationMissing' }],
  [{ insulin: '4', medication: 'since deleted' }, { insulin: 'medicationMissing' }],
  [{ glucose: '100', medication: 'rapid' }, { insulin: 'doseMissing' }],
  [{ insulin: '2.35', medication: 'rapid' }, { insulin: 'doseNotInSteps' }],
  [{ insulin: '0', medication: 'rapid' }, { insulin: 'insulinOutOfRange' }],
  [{ insulin: '100.5', medication: 'rapid' }, { insulin: 'doseTooLarge' }],
  [{ insulin: '4', medication: 'rapid', secondInsulin: '14' }, { secondInsulin: 'medicationMissing' }],
  [{ glucose: '100', note: '🍕'.repeat(500) }, {}],
  [{ glucose: '100', note: 'a'.repeat(501) }, { note: 'noteTooLong' }],
  [{ glucose: '100', moment: { atMs: Date.parse(NOW) + 5 * MINUTE_MS, offsetMin: 60 } }, {}],
  [
    { glucose: '100', moment: { atMs: Date.parse(NOW) + 5 * MINUTE_MS + 1, offsetMin: 60 } },
    { time: 'inFuture' },
  ],
])('%j has the problems %j', (fields, problems) => {
  expect(save(fields).problems).toEqual(problems);
});

test('whatever is typed is saved as the number it spells, or refused', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'0159.,- e') }));
  fc.assert(
    fc.property(texts, (carbs) => {
      const { entries, problems } = save({ carbs });
      if (Object.keys(problems).length === 0)
        expect(entries[0].carbsGrams).toBe(Number(carbs.replace(',', '.')));
      else
        expect(problems.carbs ?? problems.entry).toMatch(/notANumber|onlyCarbsAddUp|carbsOutOfRange|empty/);
    }),
    { numRuns: 3000 },
  );
});

test('a meter’s LO and HI are logged as the limits, and the refusal says so', () => {
  expect(['20', '600'].map((glucose) => save({ glucose, note: 'off the scale' }).problems)).toEqual([{}, {}]);
  const limits = { lowest: '20', highest: '600', glucoseUnit: 'mg/dL' };
  expect(testFormat().t('editor.problem.glucoseOutOfRange', limits)).toMatch(
    /LO or HI, log 20 or 600 and add a note/,
  );
});

test('an entry is timed at its Save, unless a time was picked', () => {
  const later = { now: { atMs: Date.parse(NOW) + 9 * MINUTE_MS, offsetMin: 120 }, medications: [] };
  const picked = { atMs: Date.parse(NOW), offsetMin: 60 };
  const entryOf = (moment) => resolveDraft(typedDraft({ carbs: '10', moment }), later).entries[0];
  expect([entryOf(null), entryOf(picked)]).toMatchObject([later.now, picked]);
});

test('a suggested context is stored only with glucose, and a picked one always', () => {
  const contexts = [{ glucose: '100' }, { carbs: '10' }, { carbs: '10', pickedContext: 'night' }].map(
    (fields) => save(fields).entries[0].context,
  );
  expect(contexts).toEqual(['beforeMeal', null, 'night']);
});

test('two insulins are two entries at one time, and a second alone stays in the first entry', () => {
  const second = { secondInsulin: '14', secondMedication: 'basal' };
  expect(
    save({ glucose: '150', insulin: '2', medication: 'rapid', note: 'late', ...second }).entries,
  ).toEqual([
    valuesAt(NOW, {
      glucoseMgdl: 150,
      context: 'beforeMeal',
      insulinUnits: 2,
      medicationId: 'rapid',
      note: 'late',
    }),
    valuesAt(NOW, { insulinUnits: 14, medicationId: 'basal' }),
  ]);
  expect(save({ note: 'late', ...second })).toEqual({
    entries: [valuesAt(NOW, { insulinUnits: 14, medicationId: 'basal', note: 'late' })],
    problems: {},
  });
});

describe('an edit', () => {
  test('rewrites only what was touched, in any units', () => {
    const values = fc.record({
      glucoseMgdl: fc.integer({ min: 20, max: 600 }),
      carbsGrams: fc.integer({ min: 0, max: 50_000 }).map((hundredths) => hundredths / 100),
      insulinUnits: fc.integer({ min: 50, max: 10_000 }).map((hundredths) => hundredths / 100),
    });
    fc.assert(
      fc.property(values, (exact) => {
        const original = stored({ ...exact, medicationId: 'rapid' });
        const draft = typedDraft({ original, units: { ...MMOL, carbUnit: 'bu' } });
        expect(isChanged(withCarbUnit(draft, 'g', formatIn))).toBe(false);
        const { entries, problems } = resolved({ ...draft, note: 'new' }, null);
        expect(problems).toEqual({});
        expect({ ...original, note: 'new' }).toMatchObject(entries[0]);
      }),
    );
  });

  test('that empties the dose removes its medication too', () => {
    const original = stored({ glucoseMgdl: 100, insulinUnits: 4, medicationId: 'rapid' });
    expect(save({ original, insulin: '' })).toMatchObject({
      entries: [{ insulinUnits: null, medicationId: null }],
      problems: {},
    });
  });

  test('of the time keeps the offset of an entry logged abroad, and follows the clock change at home', () => {
    const noon = Date.parse('2026-06-10T12:00:00Z');
    const offsetAfter = (time) =>
      withWallTime(typedDraft({ original: stored({}, time) }), noon, CLOCK).moment.offsetMin;
    expect([offsetAfter('2026-06-10T07:00:00+12:00'), offsetAfter(NOW)]).toEqual([720, 120]);
  });

  test.each(['+02:00', '+01:00'])(
    'by five minutes in the hour that autumn repeats (%s) moves five',
    (offset) => {
      const original = stored({}, `2026-10-25T02:30:00${offset}`);
      const { moment } = withWallTime(typedDraft({ original }), Date.parse('2026-10-25T02:25Z'), CLOCK);
      expect(original.atMs - moment.atMs).toBe(5 * MINUTE_MS);
    },
  );
});

test('switching the carb unit keeps the quantity', () => {
  const draft = withCarbUnit(typedDraft({ carbs: '40' }), 'bu', formatIn);
  expect([draft.carbs.text, resolved(draft).entries[0].carbsGrams]).toEqual(['3.3', 40]);
});

test('a key replaces a value that was not typed, and a leading mark gets its zero', () => {
  const shown = { text: '142', exact: 142 };
  expect(
    [withKey(shown, '9'), withKey(withKey(shown, BACKSPACE), '9'), withKey(shown, ',')].map(
      ({ text }) => text,
    ),
  ).toEqual(['9', '149', '0,']);
});
