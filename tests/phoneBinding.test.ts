import { expect, test } from 'vitest';
import { openTestDiary } from '@/tests/support/diary';

test('the storage tests bind numbers as their phone does', async () => {
  const { sql } = await openTestDiary();
  const whole = process.env.PHONE === 'ios' ? 'real' : 'integer';
  expect(
    await sql.all("SELECT typeof(?) AS small, '?' AS text, typeof(?) AS large, typeof(?3) AS half", [
      7,
      2 ** 40,
      0.5,
    ]),
  ).toEqual([{ small: whole, text: '?', large: whole, half: 'real' }]);
});
