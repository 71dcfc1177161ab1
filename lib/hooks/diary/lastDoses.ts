import { keepPreviousData } from '@tanstack/react-query';
import { aheadAfterMs } from '../../domain/diary/latest';
import { type Dose, lastDoseOfEachKind } from '../../domain/doses';
import { newestDoses } from '../../storage/doses';
import { type Live, useLiveQuery } from '../core/live';
import { useNow } from '../core/now';

export function useLastDoses(): Live<Dose[]> {
  const untilMs = useNow(({ atMs }) => aheadAfterMs(atMs));
  return useLiveQuery({
    key: ['lastDoses', untilMs],
    topics: ['entries', 'medications'],
    read: async (sql) => lastDoseOfEachKind(await newestDoses(sql, untilMs)),
    placeholderData: keepPreviousData,
  });
}
