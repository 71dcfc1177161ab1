import fc from 'fast-check';
import { expect, test } from 'vitest';
import { valuesAt, ZONE } from '@/tests/support/diary';
import { clockText, momentOn, readTimestamp } from './timestamp';

function read(text, order = 'dayFirst') {
  const time = readTimestamp(text);
  return time && time.date[order] !== null ? momentOn(time.date[order], time, ZONE) : null;
}

function moment(iso) {
  const { atMs, offsetMin } = valuesAt(iso);
  return { atMs, offsetMin };
}

test.each([
  '2024-05-31T20:30:00+02:00',
  '2024-05-31T20:30+0200',
  '2024-05-31 20:30:00 GMT+2',
  '2024-05-31 20:30',
  '2024/5/31 20:30',
  '31.05.2024, 20:30',
  '31/5/24 8:30 PM',
  '31-05-2024 8:30\u202fp.m.',
  '31 May 2024 20:30',
  '31-May-24 20:30',
  'Friday, May 31st, 2024 at 8:30 pm',
  '31 мая 2024 г., 20:30',
  '31. maj 2024 20:30',
  '31 de mai. de 2024 20:30',
  '2024. 05. 31. 20:30',
])('%s is half past eight on the last evening of May', (text) => {
  expect(read(text)).toEqual(moment('2024-05-31T20:30:00+02:00'));
});

test.each([
  ['2024-01-31T08:30:00Z', '2024-01-31T08:30:00+00:00'],
  ['2024-01-31T08:30:00.25-03:30', '2024-01-31T08:30:00.250-03:30'],
  ['2024-01-31 12:05 AM', '2024-01-31T00:05:00+01:00'],
  ['2024-01-31 12:05 PM', '2024-01-31T12:05:00+01:00'],
  ['2024-02-29 08:30', '2024-02-29T08:30:00+01:00'],
  ['12.05.91 08:30 -05', '1991-05-12T08:30:00-05:00'],
])('%s is %s', (text, iso) => {
  expect(read(text)).toEqual(moment(iso));
});

test.each([
  '1991-06-31T07:50:00-05:00',
  '2023-02-29 08:30',
  '2024-13-01 08:30',
  '2024-01-00 08:30',
  '2024-01-31 24:00',
  '2024-01-31 08:60',
  '2024-01-31 13:00 PM',
  '2024-01-31T08:30:00+25:00',
  '2024-01-31 08:30 EST',
  '0024-01-31 08:30',
  '24-01-06 08:30',
  '2024-01-31',
  '45321.35',
  '',
])('"%s" is not read, rather than rolled over or guessed', (text) => {
  expect([read(text), read(text, 'monthFirst')]).toEqual([null, null]);
});

test('a date in numbers is read both ways, for the file to settle', () => {
  expect(read('01/02/2024 08:30', 'dayFirst')).toEqual(moment('2024-02-01T08:30:00+01:00'));
  expect(read('01/02/2024 08:30', 'monthFirst')).toEqual(moment('2024-01-02T08:30:00+01:00'));
});

test('any ISO time reads as the same instant', () => {
  const dates = fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true });
  fc.assert(fc.property(dates, (date) => read(date.toISOString()).atMs === date.getTime()));
});

test('a mangled time gives a whole instant or nothing', () => {
  const sample = fc.constantFrom(
    '2024-05-31T20:30:00.5+02:00',
    '31/5/24 8:30 PM',
    'Fri, 31 May 2024 20:30 UTC',
  );
  const piece = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.stringMatching(/^[\d:./ +TZ-]{0,6}$/),
  );
  fc.assert(
    fc.property(sample, fc.nat(30), fc.nat(3), piece, (text, place, cut, inserted) => {
      const result = read(text.slice(0, place) + inserted + text.slice(place + cut));
      return result === null || (Number.isSafeInteger(result.atMs) && Math.abs(result.offsetMin) <= 1080);
    }),
    { numRuns: 5000 },
  );
});

test.each([
  '20:30',
  '20.30',
  '20.30.00',
  '2030',
  '20h30',
  '8.30 pm',
  '1899-12-30 20:30:00',
  '8:30:00 p.\u00a0m.',
  'PM 8:30',
  'p.m. 8:30',
  '오후 8:30:00',
  '下午8:30',
  '8:30 μ.μ.',
  '20 h 30 min 00 s',
  '8:30 PM +02:00',
])('a time column’s %s is half past eight in the evening', (cell) =>
  expect(read(`2024-05-31 ${clockText(cell)}`)).toEqual(moment('2024-05-31T20:30:00+02:00')),
);

test.each(['0.25', '8.5', '8', '20:3', 'noon', '8:00-9:00'])(
  'a time column’s %s is not guessed at',
  (cell) => {
    expect(read(`2024-05-31 ${clockText(cell)}`)).toBeNull();
  },
);

test.each(['14 lis 2023', '14 Kas 2023', '14. marrask. 2023', '2023年11月14日'])(
  '%s is in November',
  (date) => {
    expect(read(`${date} 08:30`)).toEqual(moment('2023-11-14T08:30:00+01:00'));
  },
);

test('Croatian October is not taken for Polish November', () => {
  expect(read('14. lis 2023. 08:30')).toEqual(moment('2023-10-14T08:30:00+02:00'));
  expect(read('14. lis 2023 08:30')).toBeNull();
});

const LOCALES =
  `af ar-AE bg bs ca cs da de de-AT el en-CA en-GB en-US es es-CO et fi fr fr-CA he hr hu id is it ja ko
  lt lv mk ms nb nl pl pt-BR pt-PT ro ru sk sl sr sv tr uk vi zh zh-TW`.split(/\s+/);

test.each(LOCALES)('every month is read as a phone in %s writes it, and no hour is misread', (locale) => {
  for (let month = 0; month < 12; month++) {
    const atMs = Date.UTC(2024, month, 23, month * 2, 5);
    const written = (style) => new Intl.DateTimeFormat(locale, { ...style, timeZone: ZONE }).format(atMs);
    const readWith = (hourCycle) =>
      read(`${written({ dateStyle: 'medium' })} ${clockText(written({ timeStyle: 'medium', hourCycle }))}`)
        ?.atMs;
    expect(readWith(undefined)).toBe(atMs);
    expect([atMs, undefined]).toContain(readWith('h12'));
  }
});
