import { changeSettings } from '../../actions/settings';
import type { Settings } from '../../domain/settings';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';

/** Resolves to false, having told the user, if the change could not be saved. */
export function useChangeSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const diary = useDiary();
  return (changes) => attempt(changeSettings(diary, changes));
}
