import { expect, test } from 'vitest';
import { DAY_MS } from '../time';
import { monthInYear, monthOf, weeksOf } from './calendar';

const day = (date) => Date.parse(date) / DAY_MS;

test.each([
  ['2024-03-31', -1, '2024-02-01', '2024-02-29'],
  ['2027-01-06', -1, '2026-12-01', '2026-12-31'],
  ['2024-02-29', 12, '2025-02-01', '2025-02-28'],
])('from %s, %i months on runs from %s to %s', (date, shift, first, last) => {
  expect(monthOf(day(date), shift)).toEqual({ firstDay: day(first), lastDay: day(last) });
});

test.each([
  ['Monday', 1, '2026-02-23'],
  ['Saturday', 6, '2026-02-28'],
  ['Sunday', 7, '2026-03-01'],
])('where weeks start on %s, March 2026 fits in six of them', (_, firstWeekday, start) => {
  const days = weeksOf(monthOf(day('2026-03-15')), firstWeekday).flat();
  expect(days[0]).toBe(day(start));
  expect(days).toContain(day('2026-03-31'));
});

test.each([
  ['2019-01-01', '2019-12-31', '2019-06-01'],
  ['2019-10-20', '2019-12-31', '2019-10-01'],
  ['2019-01-01', '2019-02-03', '2019-02-01'],
])('from June, a year logged from %s to %s opens on %s', (first, last, shown) => {
  const logged = { firstDay: day(first), lastDay: day(last) };
  expect(monthInYear(monthOf(day('2026-06-15')), logged).firstDay).toBe(day(shown));
});
