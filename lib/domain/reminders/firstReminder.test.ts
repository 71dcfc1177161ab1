import { expect, test } from 'vitest';
import { valuesAt } from '@/tests/support/diary';
import { usualCheck } from './firstReminder';

/** Each is a day of January, a time and perhaps a context. */
function offerAfter(readings) {
  const check = usualCheck(
    readings.map((reading) => {
      const [day, time, context = null] = reading.split(' ');
      return valuesAt(`2027-01-0${day}T${time}+01:00`, { glucoseMgdl: 110, context });
    }),
  );
  return check && [new Date(check.minuteOfDay * 60_000).toISOString().slice(11, 16), check.context];
}

// prettier-ignore
test.each([
  [['1 07:22 fasting', '2 07:41 fasting', '3 07:33 other'], ['07:30', 'fasting']],
  [['1 07:00', '3 07:30', '6 08:00'], ['07:30', undefined]],
  [['1 07:00', '2 07:30', '3 08:01'], null],
  [['1 07:30', '2 07:30'], null],
  [['1 07:30', '2 07:20', '2 07:40'], null],
  [['1 23:50', '3 00:05', '3 23:58'], ['00:00', undefined]],
  [['1 23:50', '2 00:05', '3 00:10'], null],
  [['1 07:30', '1 22:00', '2 07:30', '2 22:00', '3 07:30', '3 22:00'], ['07:30', undefined]],
  [['1 07:30', '1 22:00', '2 07:30', '2 22:00', '3 07:30', '3 22:00', '4 22:00'], ['22:00', undefined]],
  [[], null],
])('after readings at %j the offer is %j', (readings, offer) => {
  expect(offerAfter(readings)).toEqual(offer);
});
