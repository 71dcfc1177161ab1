import { expect, test } from 'vitest';
import { backupOf, restoreBytes } from '@/tests/support/backup';
import { openTestDiary } from '@/tests/support/diary';
import { under } from '../../domain/targets';
import { readSettings } from '../../storage/settings';
import { changeSettings } from '../settings';
import { setCustomTarget } from './targets';

const NARROW = { lowMgdl: 90, highMgdl: 120 };
const WIDE = { lowMgdl: 70, highMgdl: 600 };
const targetsIn = async ({ sql }) => (await readSettings(sql)).customTargets;

test('each context’s target is set, changed and removed on its own', async () => {
  const diary = await openTestDiary();
  await setCustomTarget(diary, 'fasting', NARROW);
  await setCustomTarget(diary, 'night', NARROW);
  await setCustomTarget(diary, 'night', WIDE);
  expect(await targetsIn(diary)).toEqual({ fasting: NARROW, night: WIDE });
  await setCustomTarget(diary, 'fasting', null);
  expect(await targetsIn(diary)).toEqual({ night: WIDE });
});

test('a refused target leaves the old one', async () => {
  const diary = await openTestDiary();
  await setCustomTarget(diary, 'night', NARROW);
  await expect(setCustomTarget(diary, 'night', { lowMgdl: 69, highMgdl: 120 })).rejects.toThrow('CHECK');
  expect(await targetsIn(diary)).toEqual({ night: NARROW });
});

test('the Russian set cannot be stored without its A1c target', async () => {
  await expect(changeSettings(await openTestDiary(), { targetSet: 'ru' })).rejects.toThrow('CHECK');
});

test('an upper limit alone survives a backup and a restore', async () => {
  const [diary, newPhone] = [await openTestDiary(), await openTestDiary()];
  await setCustomTarget(diary, 'fasting', under(95));
  await setCustomTarget(diary, 'night', { lowMgdl: 70, highMgdl: 95 });
  await restoreBytes(newPhone, await backupOf(diary));
  expect(await targetsIn(newPhone)).toEqual({ fasting: under(95), night: { lowMgdl: 70, highMgdl: 95 } });
});
