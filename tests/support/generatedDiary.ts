import { DAY_MS, dayOf, HOUR_MS, MINUTE_MS } from '@/lib/domain/time';
import { momentIn, momentOfWallTime } from '@/lib/domain/zone';
import { addEntries, BASAL, RAPID, valuesAt } from './diary';
import { seededRandom } from './random';

const MEALS = [
  {
    hour: 7.5,
    context: 'fasting',
    dishes: [
      ['Porridge', 45],
      ['Toast and eggs', 30],
      ['Café au lait', 15],
    ],
  },
  {
    hour: 12.2,
    context: 'beforeMeal',
    dishes: [
      ['Lentil soup', 45],
      ['Sandwich', 38],
      ['Salad #work', 20],
    ],
  },
  {
    hour: 19,
    context: 'beforeMeal',
    dishes: [
      ['Pasta', 70],
      ['#pizza with friends', 95],
      ['', 55],
    ],
  },
];

/** A made-up glucose curve with a rise after each meal, slow drift and the odd low. */
function curve(random) {
  const phase = random() * 100;
  return (atMs) => {
    const hours = atMs / HOUR_MS + phase * 24;
    const hourOfDay = (atMs / HOUR_MS + 1) % 24;
    const meals = MEALS.reduce(
      (sum, { hour }) => sum + Math.exp(-(((hourOfDay - hour - 1.3) / 1.1) ** 2)),
      0,
    );
    const drift = 30 * Math.sin(hours / 4.7) + 22 * Math.sin(hours / 1.7) + 14 * Math.sin(hours / 37);
    return Math.max(40, Math.round(118 + meals * (70 + 40 * Math.sin(hours / 9)) + drift + random() * 8));
  };
}

/**
 * Fills a diary that has RAPID and BASAL with `count` entries, ending at its clock's time: four a day by
 * hand, and with `sensor` an imported reading every five minutes as well.
 */
export async function fillDiary(diary, { count, sensor = false, seed = 1 }) {
  const random = seededRandom(seed);
  const glucoseAt = curve(random);
  const [nowMs, zone] = [diary.clock.nowMs(), diary.clock.timeZone()];
  const entryAt = (moment, values) => ({
    ...valuesAt(0),
    ...moment,
    glucoseMgdl: glucoseAt(moment.atMs),
    ...values,
  });

  const logged = [];
  const loggedCount = sensor ? Math.ceil((count * 4) / 292) : count;
  for (let day = dayOf(momentIn(zone, nowMs)); logged.length < loggedCount; day--) {
    const around = (hour) =>
      momentOfWallTime(zone, day * DAY_MS + (hour * 60 + random.between(-40, 40)) * MINUTE_MS);
    const meals = MEALS.map(({ hour, context, dishes }) => {
      const [note, carbsGrams] = random.pick(dishes);
      const insulinUnits = random.between(6, 16) / 2;
      return entryAt(around(hour), { context, note, carbsGrams, insulinUnits, medicationId: RAPID.id });
    });
    const bedtime = entryAt(around(22), { context: 'bedtime', insulinUnits: 14, medicationId: BASAL.id });
    logged.push(...[...meals, bedtime].filter(({ atMs }) => atMs <= nowMs - 10 * MINUTE_MS).reverse());
  }
  await addEntries(diary, logged.slice(0, loggedCount).reverse());

  for (let left = count - loggedCount; left > 0; left -= 50_000) {
    const times = Array.from(
      { length: Math.min(left, 50_000) },
      (_, index) => nowMs - (left - index) * 5 * MINUTE_MS,
    );
    await addEntries(
      diary,
      times.map((atMs) => entryAt(momentIn(zone, atMs))),
      'csv',
    );
  }
}
