import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { Period } from '../../domain/charts/period';
import { dayParam } from '../../domain/diary/params';
import type { PeriodLength } from '../../domain/settings';
import type { Day } from '../../domain/time';
import { useChangeSettings } from '../profile/settings';
import { useSettings } from '../core/contexts';

/** A write holds up the reads behind it, so the length is saved once the new period has been asked for. */
const SAVE_AFTER_MS = 400;

interface Choice {
  period: Period;
  /** The period from which a day was opened. */
  origin?: Period;
}

export interface PeriodChoice extends Choice {
  show(period: Period): void;
  /** Moves on from an opened day without forgetting where it was opened from. */
  step(period: Period): void;
  chooseLength(length: PeriodLength): void;
  openDay(day: Day): void;
}

export function usePeriodChoice(): PeriodChoice {
  const { chartPeriod } = useSettings();
  const changeSettings = useChangeSettings();
  const [choice, setChoice] = useState<Choice>({ period: { length: chartPeriod, lastDay: null } });
  const { period, origin } = choice;

  const { day: sentDay } = useLocalSearchParams<{ day?: string }>();
  const [takenDay, setTakenDay] = useState<string>();
  if (sentDay !== takenDay) {
    setTakenDay(sentDay);
    const lastDay = dayParam(sentDay);
    if (lastDay !== null) setChoice({ period: { length: 1, lastDay } });
  }
  useEffect(() => {
    // Cleared once taken, so that the same day can be sent again.
    if (sentDay !== undefined) router.setParams({ day: undefined });
  }, [sentDay]);

  return {
    period,
    origin,
    show: (next) => setChoice({ period: next }),
    step: (next) => setChoice({ period: next, origin }),
    openDay: (day) => setChoice({ period: { length: 1, lastDay: day }, origin: period }),
    chooseLength(length) {
      // "24 h" means the last 24 hours. The other lengths stay where the user has stepped to.
      setChoice({ period: { length, lastDay: length === 1 ? null : (origin ?? period).lastDay } });
      setTimeout(() => void changeSettings({ chartPeriod: length }), SAVE_AFTER_MS);
    },
  };
}
