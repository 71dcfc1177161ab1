import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { type HealthProblem, switchHealth } from '../../actions/health/access';
import { keepInSync } from '../../actions/health/keepInSync';
import type { HealthAccess } from '../../domain/health';
import { onReturnToApp } from '../../platform/foreground';
import { healthStore } from '../../platform/health/healthStore';
import type { HealthAvailability } from '../../platform/health/healthStore.types';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { translator } from '../core/device';
import { showNotice } from '../core/notices';

/** What went wrong with each switch the last time it was used. */
export const useHealthProblems = create<Record<HealthAccess, HealthProblem | null>>(() => ({
  write: null,
  read: null,
}));

function onSynced(access: HealthAccess, problem: HealthProblem | null): void {
  useHealthProblems.setState({ [access]: problem });
  // The switch has turned itself off, most likely out of sight.
  if (problem === 'denied') showNotice({ text: translator.t(`health.stopped.${access}`), isFailure: true });
}

/** While `isOn` is false, the health store is not touched. */
export function useHealthSync(access: HealthAccess, isOn: boolean): void {
  const diary = useDiary();
  useEffect(() => {
    if (healthStore && isOn) return keepInSync(diary, healthStore, access, { onReturnToApp, onSynced });
  }, [diary, access, isOn]);
}

/** Null until known. It is asked again on return to the app, as after installing Health Connect. */
export function useHealthAvailability(): HealthAvailability | null {
  const [availability, setAvailability] = useState<HealthAvailability | null>(healthStore ? null : 'absent');
  useEffect(() => {
    const check = (): void =>
      void healthStore?.availability().then(setAvailability, () => setAvailability('absent'));
    check();
    return onReturnToApp(check);
  }, []);
  return availability;
}

export function useSwitchHealth(): (access: HealthAccess, isOn: boolean) => void {
  const diary = useDiary();
  return (access, isOn) => {
    if (!healthStore) return;
    const switched = switchHealth(diary, healthStore, access, isOn);
    void attempt(switched.then((problem) => useHealthProblems.setState({ [access]: problem })));
  };
}
