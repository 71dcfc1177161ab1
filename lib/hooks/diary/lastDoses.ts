import { type Dose, lastDoseOfEachKind } from '../../domain/doses';
import { newestDoses } from '../../storage/doses';
import { type Live, useLiveQuery } from '../core/live';

export function useLastDoses(): Live<Dose[]> {
  return useLiveQuery({
    key: ['lastDoses'],
    topics: ['entries', 'medications'],
    read: async (sql) => lastDoseOfEachKind(await newestDoses(sql)),
  });
}
