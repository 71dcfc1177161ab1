import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallMsOf } from './time';
import { momentIn, momentOfWallTime } from './zone';

const ZONES = [
  'Europe/Berlin',
  'America/St_Johns',
  'Pacific/Auckland',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'UTC',
];
const instants = fc.integer({ min: Date.UTC(1990, 0), max: Date.UTC(2035, 0) });

function namedOffset(timeZone, atMs) {
  const name = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(atMs);
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)/.exec(name) ?? [, '+', 0, 0];
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
}

test('the offset is the one that the zone database names, and its wall time reads back', () => {
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), instants, (zone, atMs) => {
      const moment = momentIn(zone, atMs);
      expect(moment.offsetMin).toBe(namedOffset(zone, atMs));
      expect(wallMsOf(momentOfWallTime(zone, wallMsOf(moment)))).toBe(wallMsOf(moment));
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['just before clocks go forward', '2027-03-28T01:59', '2027-03-28T01:59+01:00'],
  ['skipped when they go forward', '2027-03-28T02:30', '2027-03-28T03:30+02:00'],
  ['repeated when they go back', '2027-10-31T02:30', '2027-10-31T02:30+02:00'],
  ['just after they go back', '2027-10-31T03:00', '2027-10-31T03:00+01:00'],
])('a wall time %s', (_, wall, instant) => {
  expect(momentOfWallTime('Europe/Berlin', Date.parse(`${wall}Z`)).atMs).toBe(Date.parse(instant));
});

test.each([
  ['GMT+03:00', 180],
  ['GMT-03:30', -210],
  ['GMT+5', 300],
  ['GMT-00:00', 0],
  ['Etc/GMT+3', -180],
])('a phone in the zone %s is %i minutes from UTC', (zone, offsetMin) => {
  expect(momentIn(zone, 1_800_000_000_000).offsetMin).toBe(offsetMin);
});
