import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { type Day, dayOf, MINUTE_MS, type Moment, startOfMinute } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { onReturnToApp } from '../../platform/foreground';
import { deviceClock, refreshDevice } from './device';

function thisMinute(): Moment {
  return momentIn(deviceClock.timeZone(), startOfMinute(deviceClock.nowMs()));
}

/** The start of the current minute. It moves on by itself, after each write and on return to the app. */
export const useNow = create<Moment>(thisMinute);

export function useToday(): Day {
  return useNow(dayOf);
}

export function refreshNow(): void {
  const now = thisMinute();
  if (!shallow(now, useNow.getState())) useNow.setState(now);
}

/** Updates `useNow` each minute. Returns a function that stops it. */
export function keepNowMoving(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function tick(): void {
    clearTimeout(timer);
    refreshNow();
    timer = setTimeout(
      () => {
        // The zone can change while the app stays open, as when a plane lands.
        refreshDevice();
        tick();
      },
      MINUTE_MS - (deviceClock.nowMs() % MINUTE_MS),
    );
  }
  tick();
  const stopListening = onReturnToApp(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
