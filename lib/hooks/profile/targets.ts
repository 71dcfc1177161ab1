import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { setCustomTarget } from '../../actions/profile/targets';
import type { Context } from '../../domain/entry';
import { lacksA1c, type Target, type TargetChoice, type TargetSet } from '../../domain/targets';
import { useDiary, useSettings } from '../core/contexts';
import { useChangeSettings } from './settings';

export interface TargetChooser {
  choice: TargetChoice;
  choose(change: Partial<TargetChoice>): Promise<void>;
}

/** Saves each choice at once, except the Russian set, which waits on screen for its A1c target. */
export function useTargetChooser(suggested?: TargetSet): TargetChooser {
  const { targetSet, individualA1c } = useSettings();
  const changeSettings = useChangeSettings();
  const [picked, setPicked] = useState(suggested ? { targetSet: suggested, individualA1c } : null);
  const choice = picked ?? { targetSet, individualA1c };

  async function choose(change: Partial<TargetChoice>): Promise<void> {
    const next = { ...choice, ...change };
    setPicked(next);
    if (!lacksA1c(next) && !(await changeSettings(next))) setPicked(null);
  }
  return { choice, choose };
}

export function useSetCustomTarget(context: Context): UseMutationResult<void, Error, Target | null> {
  const diary = useDiary();
  return useMutation({
    networkMode: 'always',
    mutationFn: (target) => setCustomTarget(diary, context, target),
  });
}
