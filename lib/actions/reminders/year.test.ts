import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';
import { momentIn } from '@/lib/domain/zone';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { updateEntry } from '@/lib/storage/entries';
import { addEntries, BASAL, RAPID, valuesAt } from '@/tests/support/diary';
import { seededRandom } from '@/tests/support/random';
import {
  afterMeals,
  BASAL_DOSE,
  basalAt,
  checkAt,
  LEVEMIR,
  noteAt,
  phoneWith,
} from '@/tests/support/reminders';
import { deleteEntry } from '../deleteEntry';
import { removeMedication, saveMedication } from '../profile/medications';
import { saveReminder } from './edit';
import { cancelEating, cancelRecheck, snoozeRing, startEating, startRecheck } from './followUps';

const STEP_MS = 5 * MINUTE_MS;
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'];
const LOW = { glucoseMgdl: 60 };
const NOTES = ['Metformin 500', 'Metformin 500', 'Ozempic', 'tired\nMetformin 500', 'no Metformin 500 left'];
const VALUES = [
  BASAL_DOSE,
  { glucoseMgdl: 130, note: 'Metformin 500' },
  LOW,
  { glucoseMgdl: 120 },
  { glucoseMgdl: 100, context: 'beforeMeal' },
  { carbsGrams: 40 },
  { carbsGrams: 60 },
  { carbsGrams: 0 },
  { insulinUnits: 4, medicationId: RAPID.id },
];

// The rules once more, written plainly.

const minutes = (count) => count * MINUTE_MS;
const isLow = ({ glucoseMgdl }) => glucoseMgdl !== null && glucoseMgdl < 70;
const quietMs = ({ type }) => (type === 'basal' || type === 'note' ? 3 * HOUR_MS : minutes(20));

function mealsOf(entries) {
  const meals = [];
  for (const { atMs, carbsGrams, context, isEatingNow } of entries) {
    const followsLow = entries.some(
      (low) => isLow(low) && low.atMs <= atMs && atMs - low.atMs <= minutes(30),
    );
    if (!isEatingNow && (carbsGrams ? followsLow : context !== 'beforeMeal')) continue;
    const last = meals.at(-1);
    const endMs = last && (last.eatenMs ? last.eatenMs + minutes(30) : last.startMs + minutes(60));
    if (!last || atMs > endMs) meals.push({ startMs: atMs });
    if (carbsGrams || isEatingNow) meals.at(-1).eatenMs ??= atMs;
  }
  return meals.map(({ startMs, eatenMs = startMs }) => eatenMs);
}

function answers(entry, { type, medicationId, text }) {
  if (type === 'note') return entry.note.split('\n').includes(text);
  return type === 'basal' ? entry.medicationId === medicationId : entry.glucoseMgdl;
}

function recheckTime({ id, lowMs, atMs }, entries) {
  for (const reading of entries.filter(
    (entry) => entry.glucoseMgdl && entry.atMs > lowMs && entry.id !== id,
  )) {
    if (!isLow(reading) || reading.atMs > atMs + HOUR_MS) return null;
    atMs = Math.max(atMs, reading.atMs + minutes(15));
  }
  return atMs;
}

/** Walks the clock in steps, and says what is due at each. */
function expectedRings({ reminders, snoozes, recheck, ...model }, fromMs, toMs, zone) {
  const entries = [...model.entries, ...model.others].toSorted((a, b) => a.atMs - b.atMs);
  const meals = mealsOf(entries);
  const isLogged = (reminder, sinceMs) =>
    entries.some((entry) => entry.atMs >= sinceMs && answers(entry, reminder));
  function isDue(reminder, atMs) {
    const wall = new Date(atMs + minutes(momentIn(zone, atMs).offsetMin));
    if (!reminder.weekdays.includes(wall.getUTCDay() || 7)) return false;
    if (reminder.type === 'postMeal') return meals.includes(atMs - minutes(reminder.offsetMinutes));
    return reminder.minuteOfDay === wall.getUTCHours() * 60 + wall.getUTCMinutes();
  }

  const rings = [];
  const recheckMs = recheck && recheckTime(recheck, entries);
  if (recheckMs > fromMs && recheckMs <= toMs) rings.push({ id: recheck.id, atMs: recheckMs });
  for (let atMs = fromMs + STEP_MS; atMs <= toMs; atMs += STEP_MS) {
    for (const reminder of reminders.filter(({ enabled }) => enabled)) {
      if (isDue(reminder, atMs) && !isLogged(reminder, atMs - quietMs(reminder))) {
        rings.push({ id: reminder.id, atMs, firstMs: atMs });
      }
      const snooze = snoozes.get(reminder.id);
      if (snooze?.atMs !== atMs || isLogged(reminder, snooze.firstMs - quietMs(reminder))) continue;
      if (reminder.type !== 'postMeal' || isDue(reminder, snooze.firstMs)) rings.push(snooze);
    }
  }
  return rings;
}

const listed = (rings) => rings.map(({ id, atMs }) => `${new Date(atMs).toISOString()} ${id}`).sort();

async function simulation(system, seed) {
  const random = seededRandom(seed);
  const usual = [
    basalAt('22:00', { medicationId: BASAL.id }),
    basalAt('09:00', { medicationId: BASAL.id }),
    basalAt('20:00', { medicationId: LEVEMIR.id }),
    checkAt('07:30'),
    checkAt('17:00'),
    afterMeals(90),
    noteAt('08:00', 'Metformin 500'),
    noteAt('19:00', 'Metformin 500'),
    noteAt('10:00', 'Ozempic', { weekdays: [3] }),
  ];
  const phone = await phoneWith(usual, {
    system,
    medications: [RAPID, BASAL, LEVEMIR],
    now: '2027-01-06T12:00+01:00',
  });
  const { clock } = phone.diary;
  // `others` are diary notes and taps on Eating now, in the shape of entries.
  const model = { reminders: [...usual], entries: [], others: [], snoozes: new Map(), recheck: null };
  const counts = {
    rings: 0,
    silenced: 0,
    snoozes: 0,
    endedSnoozes: 0,
    movedRechecks: 0,
    quietNotes: 0,
    newInsulins: 0,
  };
  const steps = (min, max) => random.between(min, max) * STEP_MS;
  const pickValues = () => random.pick([...VALUES, { insulinUnits: 8, medicationId: usual[2].medicationId }]);
  let lastRing;

  function wait(ms) {
    const expected = expectedRings(model, clock.now, clock.now + ms, clock.zone);
    const rung = phone.scheduler.deliverUntil((clock.now += ms));
    expect(listed(rung.map(({ prompt, atMs }) => ({ id: prompt.sourceId, atMs })))).toEqual(listed(expected));
    for (const list of ['entries', 'others'])
      model[list] = model[list].filter(({ atMs }) => atMs > clock.now - DAY_MS / 2);
    const ring = rung.at(-1);
    const matches = expected.filter(({ id, atMs }) => id === ring.prompt.sourceId && atMs === ring.atMs);
    lastRing = matches.length === 1 && clock.now - ring.atMs < HOUR_MS ? { ring, ...matches[0] } : undefined;
    return rung;
  }

  async function log(values, atMs) {
    const entry = valuesAt(atMs, values);
    const [id] = await phone.act(addEntries, [entry]);
    model.entries.push({ ...entry, id });
    return model.entries.at(-1);
  }

  async function snooze({ ring, ...expected }) {
    await phone.act(snoozeRing, ring);
    const atMs = clock.now + minutes(15);
    if (ring.prompt.kind === 'recheck') model.recheck.atMs = atMs;
    else model.snoozes.set(expected.id, { ...expected, atMs });
    counts.snoozes++;
  }

  async function change(index, reminder) {
    const isChanged = JSON.stringify(reminder) !== JSON.stringify(model.reminders[index]);
    if (isChanged && model.snoozes.get(reminder.id)?.atMs > clock.now) counts.endedSnoozes++;
    if (isChanged) model.snoozes.delete(reminder.id);
    model.reminders[index] = reminder;
    expect(await phone.act(saveReminder, reminder)).toBeNull();
  }

  const moves = {
    save: () => log(pickValues(), clock.now - random.pick([0, 0, steps(1, 24)])),
    async edit() {
      const entry = random.pick(model.entries);
      if (!entry) return;
      Object.assign(entry, valuesAt(clock.now - steps(0, 24), pickValues()));
      await phone.act(({ db }) =>
        db.write(['entries'], (sql) => updateEntry(sql, entry.id, entry, clock.now)),
      );
    },
    async remove() {
      if (model.entries.length > 0) await phone.act(deleteEntry, model.entries.pop().id);
    },
    async changeReminder() {
      // Half of the time it is the one that rang last, which may be snoozed.
      const rung = usual.findIndex(({ id }) => id === lastRing?.id);
      const index = rung >= 0 && random() < 0.5 ? rung : random.between(0, usual.length - 1);
      const { minuteOfDay, weekdays } = usual[index];
      const timing = minuteOfDay
        ? { minuteOfDay: minuteOfDay + 5 * random.between(-12, 12) }
        : { offsetMinutes: random.pick([60, 90, 120]) };
      const days = weekdays.filter((day) => day === 3 || random() < 0.85);
      await change(index, { ...usual[index], ...timing, weekdays: days, enabled: random() < 0.9 });
    },
    async keepNote() {
      const note = valuesAt(clock.now - random.pick([0, steps(1, 24)]), { note: random.pick(NOTES) });
      const id = phone.diary.newId();
      await phone.act(({ db }) => db.write(['entries'], (sql) => putDiaryNote(sql, id, note, clock.now)));
      model.others.push(note);
    },
    async eatNow() {
      await phone.act(startEating);
      if (random() < 0.2) await phone.act(cancelEating, clock.now);
      else model.others.push(valuesAt(clock.now, { isEatingNow: true }));
    },
    /** The second basal insulin gives way to a new one, which takes over its reminder. */
    async changeInsulin() {
      const form = { name: `Insulin ${++counts.newInsulins}`, kind: 'basal', rxcui: null };
      const { id } = await phone.act(saveMedication, form);
      await phone.act(removeMedication, usual[2].medicationId, { moveTo: id });
      for (const list of [usual, model.reminders]) list[2] = { ...list[2], medicationId: id };
      model.snoozes.delete(usual[2].id);
    },
    async haveLows() {
      const low = await log(LOW, clock.now);
      await phone.act(startRecheck, low);
      model.recheck = { id: low.id, lowMs: low.atMs, atMs: clock.now + minutes(15) };
      while (random() < 0.6) {
        wait(steps(1, 4));
        const { atMs } = await log(
          random.pick([LOW, LOW, { carbsGrams: 15 }, { glucoseMgdl: 70 }]),
          clock.now,
        );
        if (recheckTime(model.recheck, model.entries) === atMs + minutes(15)) counts.movedRechecks++;
      }
    },
    async cancelRecheck() {
      await phone.act(cancelRecheck);
      model.recheck = null;
    },
    restart: phone.open,
    async fly() {
      clock.zone = random.pick(ZONES);
      phone.scheduler.noticeZone();
      await phone.open();
    },
  };
  const ODDS = {
    save: 52,
    edit: 12,
    remove: 12,
    keepNote: 16,
    eatNow: 10,
    changeReminder: 9,
    changeInsulin: 2,
    haveLows: 6,
    cancelRecheck: 2,
    restart: 6,
    fly: 1,
  };
  const deck = Object.entries(ODDS).flatMap(([move, count]) => Array(count).fill(moves[move]));

  async function live(days) {
    for (const endMs = clock.now + days * DAY_MS; clock.now < endMs;) {
      counts.rings += wait(random.pick([steps(1, 6), steps(1, 36), steps(1, 100)])).length;
      if (lastRing && random() < 0.5) await snooze(lastRing);
      await random.pick(deck)();
      const dated = phone.scheduler.requests().filter(({ id }) => id.includes('/on/'));
      if (dated.length > 0) counts.silenced++;
      if (dated.some(({ prompt }) => prompt.kind === 'note')) counts.quietNotes++;
    }
    return counts;
  }

  /** Resolves to the nights on which the basal reminder rang. */
  async function silenceBasalAndLeave(days) {
    await change(0, usual[0]);
    wait(DAY_MS);
    wait((phone.momentAt('21:40').atMs - clock.now + DAY_MS) % DAY_MS);
    await log(BASAL_DOSE, clock.now);
    return wait(days * DAY_MS + 2 * HOUR_MS).filter(({ prompt }) => prompt.sourceId === usual[0].id);
  }

  return { phone, live, silenceBasalAndLeave };
}

// The long run lives a whole year, of which 90 days pass with the app closed.
const DAYS_OF_USE = process.env.EXHAUSTIVE ? 275 : 50;

test.each([
  ['ios', 1],
  ['android', 2],
])('months on %s miss nothing, double nothing and ring for nothing logged', async (system, seed) => {
  const { phone, live, silenceBasalAndLeave } = await simulation(system, seed);
  await live(10);
  expect(await silenceBasalAndLeave(90)).toHaveLength(90);
  const { rings, silenced, snoozes, endedSnoozes, movedRechecks, quietNotes, newInsulins } = await live(
    DAYS_OF_USE - 10,
  );
  expect(rings).toBeGreaterThan(3 * DAYS_OF_USE);
  expect(Math.min(silenced, snoozes, movedRechecks, quietNotes)).toBeGreaterThan(DAYS_OF_USE / 6);
  expect(Math.min(endedSnoozes, newInsulins)).toBeGreaterThan(DAYS_OF_USE / 100);
  expect(phone.scheduler.mostPending).toBeLessThanOrEqual(60);
});
