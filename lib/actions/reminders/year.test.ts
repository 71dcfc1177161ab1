import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';
import { momentIn } from '@/lib/domain/zone';
import { updateEntry } from '@/lib/storage/entries';
import { addEntries, RAPID, valuesAt } from '@/tests/support/diary';
import { seededRandom } from '@/tests/support/random';
import { afterMeals, BASAL_DOSE, basalAt, checkAt, phoneWith } from '@/tests/support/reminders';
import { deleteEntry } from '../deleteEntry';
import { saveReminder } from './edit';
import { snoozeRing } from './followUps';

const STEP_MS = 5 * MINUTE_MS;
const ZONES = ['Europe/Berlin', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Auckland'];
const VALUES = [
  BASAL_DOSE,
  { glucoseMgdl: 120 },
  { glucoseMgdl: 100, context: 'beforeMeal' },
  { carbsGrams: 40 },
  { carbsGrams: 0 },
  { insulinUnits: 4, medicationId: RAPID.id },
];

/** The rules once more, plainly: walks the clock in steps and says which reminders are due at each. */
function expectedRings({ reminders, entries, snoozes }, fromMs, toMs, zone) {
  const isLogged = ({ type }, sinceMs) =>
    entries.some(
      ({ atMs, medicationId, glucoseMgdl }) =>
        atMs >= sinceMs && (type === 'basal' ? medicationId === 'basal' : glucoseMgdl),
    );
  const meals = [];
  for (const entry of entries.toSorted((a, b) => a.atMs - b.atMs)) {
    if (!entry.carbsGrams && entry.context !== 'beforeMeal') continue;
    if (!(entry.atMs - meals.at(-1)?.startMs <= 30 * MINUTE_MS)) meals.push({ startMs: entry.atMs });
    if (entry.carbsGrams) meals.at(-1).carbsMs ??= entry.atMs;
  }

  const rings = [];
  for (let atMs = fromMs + STEP_MS; atMs <= toMs; atMs += STEP_MS) {
    const wall = new Date(atMs + momentIn(zone, atMs).offsetMin * MINUTE_MS);
    for (const reminder of reminders.filter(({ enabled }) => enabled)) {
      const isDue =
        reminder.type === 'postMeal'
          ? meals.some(
              ({ startMs, carbsMs = startMs }) => carbsMs + reminder.offsetMinutes * MINUTE_MS === atMs,
            )
          : reminder.minuteOfDay === wall.getUTCHours() * 60 + wall.getUTCMinutes();
      const sinceMs = atMs - quietMs(reminder);
      if (isDue && reminder.weekdays.includes(wall.getUTCDay() || 7) && !isLogged(reminder, sinceMs)) {
        rings.push({ id: reminder.id, atMs, sinceMs });
      }
      const snooze = snoozes.get(reminder.id);
      if (snooze?.atMs === atMs && !isLogged(reminder, snooze.sinceMs)) rings.push(snooze);
    }
  }
  return rings;
}

const quietMs = ({ type }) => (type === 'basal' ? 3 * HOUR_MS : 20 * MINUTE_MS);
const listed = (rings) => rings.map(({ id, atMs }) => `${new Date(atMs).toISOString()} ${id}`).sort();

async function simulation(system, seed) {
  const random = seededRandom(seed);
  const usual = [basalAt('22:00'), basalAt('09:00'), checkAt('07:30'), checkAt('17:00'), afterMeals(90)];
  const phone = await phoneWith(usual, { system, now: '2027-01-06T12:00+01:00' });
  const { clock } = phone.diary;
  const model = { reminders: [...usual], entries: [], snoozes: new Map() };
  const steps = (min, max) => random.between(min, max) * STEP_MS;
  let lastRing;

  function wait(ms) {
    const expected = expectedRings(model, clock.now, clock.now + ms, clock.zone);
    const rung = phone.scheduler.deliverUntil((clock.now += ms));
    expect(listed(rung.map(({ prompt, atMs }) => ({ id: prompt.sourceId, atMs })))).toEqual(listed(expected));
    model.entries = model.entries.filter(({ atMs }) => atMs > clock.now - DAY_MS / 2);
    const ring = rung.at(-1);
    const twins = expected.filter(({ id, atMs }) => id === ring.prompt.sourceId && atMs === ring.atMs);
    lastRing = twins.length === 1 && clock.now - ring.atMs < HOUR_MS ? { ring, ...twins[0] } : undefined;
    return rung;
  }

  async function log(values, atMs) {
    const entry = valuesAt(atMs, values);
    const [id] = await phone.act(addEntries, [entry]);
    model.entries.push({ ...entry, id });
  }

  const moves = {
    save: () => log(random.pick(VALUES), clock.now - random.pick([0, 0, steps(1, 24)])),
    async edit() {
      const entry = random.pick(model.entries);
      if (!entry) return;
      Object.assign(entry, valuesAt(clock.now - steps(0, 24), random.pick(VALUES)));
      await phone.act(({ db }) =>
        db.write(['entries'], (sql) => updateEntry(sql, entry.id, entry, clock.now)),
      );
    },
    async remove() {
      if (model.entries.length > 0) await phone.act(deleteEntry, model.entries.pop().id);
    },
    async changeReminder() {
      const index = random.between(0, usual.length - 1);
      const { minuteOfDay, weekdays } = usual[index];
      const timing = minuteOfDay
        ? { minuteOfDay: minuteOfDay + 5 * random.between(-12, 12) }
        : { offsetMinutes: random.pick([60, 90, 120]) };
      const days = weekdays.filter((day) => day === 3 || random() < 0.85);
      model.reminders[index] = { ...usual[index], ...timing, weekdays: days, enabled: random() < 0.9 };
      expect(await phone.act(saveReminder, model.reminders[index])).toBeNull();
    },
    restart: phone.open,
    async fly() {
      clock.zone = random.pick(ZONES);
      phone.scheduler.noticeZone();
      await phone.open();
    },
  };
  const ODDS = { save: 60, edit: 12, remove: 12, changeReminder: 6, restart: 9, fly: 1 };
  const deck = Object.entries(ODDS).flatMap(([move, count]) => Array(count).fill(moves[move]));

  async function live(days) {
    const counts = { rings: 0, silenced: 0 };
    for (const endMs = clock.now + days * DAY_MS; clock.now < endMs;) {
      counts.rings += wait(random.pick([steps(1, 6), steps(1, 36), steps(1, 100)])).length;
      if (lastRing && random() < 0.3) {
        await phone.act(snoozeRing, lastRing.ring);
        model.snoozes.set(lastRing.id, { ...lastRing, atMs: clock.now + 15 * MINUTE_MS });
      }
      await random.pick(deck)();
      if (phone.scheduler.requests().some(({ id }) => id.includes('/on/'))) counts.silenced++;
    }
    return counts;
  }

  /** Resolves to the nights on which the basal reminder rang. */
  async function silenceBasalAndLeave(days) {
    await phone.act(saveReminder, (model.reminders[0] = usual[0]));
    wait(DAY_MS);
    wait((phone.momentAt('21:40').atMs - clock.now + DAY_MS) % DAY_MS);
    await log(BASAL_DOSE, clock.now);
    return wait(days * DAY_MS + 2 * HOUR_MS).filter(({ prompt }) => prompt.sourceId === usual[0].id);
  }

  return { phone, live, silenceBasalAndLeave };
}

test.each([
  ['ios', 1],
  ['android', 2],
])('a year on %s misses nothing, doubles nothing and rings for nothing logged', async (system, seed) => {
  const { phone, live, silenceBasalAndLeave } = await simulation(system, seed);
  await live(30);
  expect(await silenceBasalAndLeave(90)).toHaveLength(90);
  const { rings, silenced } = await live(245);
  expect(rings).toBeGreaterThan(700);
  expect(silenced).toBeGreaterThan(50);
  expect(phone.scheduler.mostPending).toBeLessThanOrEqual(60);
});
