import { expect, test } from 'vitest';
import { openTestDiary } from '@/tests/support/diary';
import { readCustomTargets } from '../../storage/targets';
import { changeSettings } from '../settings';
import { setCustomTarget } from './targets';

const NARROW = { lowMgdl: 90, highMgdl: 120 };
const WIDE = { lowMgdl: 70, highMgdl: 600 };

test('each context’s target is set, changed and removed on its own', async () => {
  const diary = await openTestDiary();
  await setCustomTarget(diary, 'fasting', NARROW);
  await setCustomTarget(diary, 'night', NARROW);
  await setCustomTarget(diary, 'night', WIDE);
  expect(await diary.db.read(readCustomTargets)).toEqual({ fasting: NARROW, night: WIDE });
  await setCustomTarget(diary, 'fasting', null);
  expect(await diary.db.read(readCustomTargets)).toEqual({ night: WIDE });
});

test('a refused target leaves the old one', async () => {
  const diary = await openTestDiary();
  await setCustomTarget(diary, 'night', NARROW);
  await expect(setCustomTarget(diary, 'night', { lowMgdl: 69, highMgdl: 120 })).rejects.toThrow('CHECK');
  expect(await diary.db.read(readCustomTargets)).toEqual({ night: NARROW });
});

test('the Russian set cannot be stored without its A1c target', async () => {
  await expect(changeSettings(await openTestDiary(), { targetSet: 'ru' })).rejects.toThrow('CHECK');
});
