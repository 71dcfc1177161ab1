import { SAME_READING } from '../domain/csv/duplicates';

/**
 * A condition: the diary has this reading already, by any route. The arguments are SQL expressions. Readings of
 * the health store may be one sensor's own, a minute apart, so between those the limit is shorter.
 */
export function isReadingHeld(atMs: string, mgdl: string): string {
  const { underMs, underMsInHealthStore, withinMgdl } = SAME_READING;
  return `EXISTS (
    SELECT 1 FROM entries AS held INDEXED BY readings_by_time
    WHERE held.deleted_at IS NULL AND held.glucose_mgdl IS NOT NULL AND held.is_duplicate = 0
      AND held.at_ms > (${atMs}) - ${underMs} AND held.at_ms < (${atMs}) + ${underMs}
      AND abs(held.glucose_mgdl - (${mgdl})) <= ${withinMgdl}
      AND (held.source <> 'health' OR abs(held.at_ms - (${atMs})) < ${underMsInHealthStore})
  )`;
}
