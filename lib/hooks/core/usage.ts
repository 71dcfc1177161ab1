import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { countUse } from '../../actions/sideEffects';
import type { UsageEvent } from '../../domain/usage';
import { useDiary } from './contexts';

/** Counts each time the calling screen comes to the front. */
export function useCountScreenView(event: UsageEvent): void {
  const diary = useDiary();
  useFocusEffect(useCallback(() => countUse(diary, event), [diary, event]));
}
