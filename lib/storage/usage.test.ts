import { expect, test } from 'vitest';
import { openTestDiary } from '@/tests/support/diary';
import { writeSettings } from './settings';
import { incrementCounter, readCounters } from './usage';

test('counters hold only a name and a number, and stop when the switch is off', async () => {
  const { sql } = await openTestDiary();
  for (const event of ['chartsOpened', 'entrySaved', 'entrySaved']) await incrementCounter(sql, event);
  await writeSettings(sql, { analyticsOn: false });
  for (const event of ['entrySaved', 'csvExported']) await incrementCounter(sql, event);

  const counted = [
    { name: 'entrySaved', count: 2 },
    { name: 'chartsOpened', count: 1 },
  ];
  expect(await readCounters(sql)).toEqual(counted);
  expect(await sql.all('SELECT * FROM usage_counters ORDER BY count DESC')).toEqual(counted);
});
