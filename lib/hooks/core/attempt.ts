import { failureCause } from '../../domain/failure';
import { haptics } from '../../platform/haptics';
import { translator } from './device';
import { showNotice } from './notices';

type Outcome = 'notSaved' | 'notDeleted' | 'notRestored';

/** Resolves to whether a write went through, and tells the user why if it did not. */
export async function attempt(write: Promise<unknown>, outcome: Outcome = 'notSaved'): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    const cause = translator.t(`common.failure.${failureCause(error)}`);
    haptics.refused();
    showNotice({ text: translator.t(`common.${outcome}`, { cause }), isFailure: true });
    return false;
  }
}
