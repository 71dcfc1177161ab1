import { expect, test } from 'vitest';
import { DAY_MS } from '../time';
import { monthOf, weeksOf } from './calendar';

const day = (date) => Date.parse(date) / DAY_MS;

test.each([
  ['2024-03-31', -1, '2024-02-01', '2024-02-29'],
  ['2027-01-06', -1, '2026-12-01', '2026-12-31'],
  ['2024-02-29', 12, '2025-02-01', '2025-02-28'],
])('from %s, %i months on runs from %s to %s', (date, shift, first, last) => {
  expect(monthOf(day(date), shift)).toEqual({ firstDay: day(first), lastDay: day(last) });
});

test('a month that starts on a Sunday fits in the six weeks from the Monday before', () => {
  const weeks = weeksOf(monthOf(day('2026-03-15')));
  expect([weeks[0][0], weeks[5][1]]).toEqual([day('2026-02-23'), day('2026-03-31')]);
});
