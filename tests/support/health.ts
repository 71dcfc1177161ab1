import { switchHealth, syncHealth } from '@/lib/actions/health/access';
import { fakeHealthStore } from '../fakes/healthStore';
import { BASAL, openTestDiary, RAPID } from './diary';

/** A diary with both health switches on, and `sync`, which writes and then reads. */
export async function openSyncedDiary(store = fakeHealthStore()) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await switchHealth(diary, store, 'write', true);
  await switchHealth(diary, store, 'read', true);
  const sync = async () => ({
    write: await syncHealth(diary, store, 'write'),
    read: await syncHealth(diary, store, 'read'),
  });
  return { diary, store, sync };
}
