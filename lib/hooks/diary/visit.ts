import { useState } from 'react';
import type { Day } from '../../domain/time';
import { useDiary } from '../core/contexts';
import { useToday } from '../core/now';
import { useLatestReadings } from './summary';

/** One trip to a place in the diary. Going to the same day twice is two visits. */
export interface Visit {
  number: number;
  /** Null for the top. */
  day: Day | null;
}

interface Place {
  visit: Visit;
  goTo(day: Day | null): void;
  /** Null while the hero is in view. */
  dayOnScreen: Day | null;
  setDayOnScreen(day: Day | null): void;
}

/** Where the Diary is. It follows a day that another screen asks for, and a reading just saved. */
export function useVisit(askedDay: Day | null): Place {
  const today = useToday();
  const { clock } = useDiary();
  const [visit, setVisit] = useState<Visit>({ number: 0, day: null });
  const [dayOnScreen, setDayOnScreen] = useState<Day | null>(null);

  function goTo(day: Day | null): void {
    const soughtDay = day === today ? null : day;
    setVisit(({ number }) => ({ number: number + 1, day: soughtDay }));
    setDayOnScreen(soughtDay);
  }

  const [lastAskedDay, setLastAskedDay] = useState<Day | null>(null);
  if (askedDay !== lastAskedDay) {
    setLastAskedDay(askedDay);
    if (askedDay !== null) goTo(askedDay);
  }

  // The hero holds what to do after a low, so a new reading must not land out of sight.
  const latest = useLatestReadings().data?.[0];
  const [seenUntilMs, setSeenUntilMs] = useState(() => clock.nowMs());
  if (latest?.source === 'manual' && latest.createdAt > seenUntilMs) {
    setSeenUntilMs(latest.createdAt);
    if (dayOnScreen !== null) goTo(null);
  }

  return { visit, goTo, dayOnScreen, setDayOnScreen };
}
