import { SAME_READING } from '../domain/csv/days';
import { type Held, sortRows } from '../domain/csv/duplicates';
import { type EarlierName, insulinMatcher, type TimedDose } from '../domain/csv/insulins';
import type { EntryValues } from '../domain/entry';
import { type Day, dayOf } from '../domain/time';
import type { Sql } from './database';
import { allMedications } from './medications';

/** Entries inserted from now on have a higher `seq`. It is 0 for an empty diary. */
export async function newestSeq(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ seq: number | null }>('SELECT max(seq) AS seq FROM entries');
  return row?.seq ?? 0;
}

export function earlierNames(sql: Sql): Promise<EarlierName[]> {
  return sql.all('SELECT medication_id AS medicationId, name, kind FROM earlier_names');
}

/** The doses of insulins that version 1 may have renamed without a record. */
export function dosesFromVersion1(sql: Sql): Promise<TimedDose[]> {
  return sql.all(
    `SELECT at_ms AS atMs, glucose_mgdl AS glucoseMgdl, insulin_units AS insulinUnits, medication_id AS medicationId
     FROM entries INDEXED BY doses_by_medication
     WHERE medication_id IN (SELECT medication_id FROM earlier_names WHERE name IS NULL)
       AND medication_id IS NOT NULL AND deleted_at IS NULL`,
  );
}

/** Keeps dismissed readings, which have no `seq`, clear of entries and diary notes. */
const DISMISSED_SEQ = 1e12;

const HELD_ON_DAYS = `
  SELECT '[' || coalesce(group_concat(cells), '') || ']' AS held FROM (
    SELECT json_array(seq, iif(is_duplicate, 'copy', source), at_ms, offset_min, note,
      glucose_mgdl, context, carbs_g, insulin_units, medication_id) AS cells
    FROM json_each(?1) CROSS JOIN entries INDEXED BY entries_by_day
    WHERE deleted_at IS NULL AND local_day = value AND seq <= ?2
    UNION ALL
    SELECT json_array(seq, 'earlier', was.at_ms, offset_min, note,
      was.glucose_mgdl, context, was.carbs_g, was.insulin_units, was.medication_id)
    FROM json_each(?1) CROSS JOIN earlier_values AS was CROSS JOIN entries ON seq = entry_seq
    WHERE deleted_at IS NULL AND was.at_ms BETWEEN value * 86400000 AND value * 86400000 + 86399999 AND seq <= ?2
    UNION ALL
    SELECT json_array(-seq, iif(updated_at > created_at, 'editedNote', 'note'), at_ms, offset_min, note)
    FROM json_each(?1) CROSS JOIN diary_notes WHERE deleted_at IS NULL AND local_day = value
    UNION ALL
    SELECT json_array(at_second + ${DISMISSED_SEQ}, 'dismissed', at_second * 1000, 0, '')
    FROM json_each(?1) CROSS JOIN dismissed_readings WHERE at_second BETWEEN value * 86400 AND value * 86400 + 86399
  )`;

/** All that rows of these days may stand for, in any zone. Entries above `upToSeq` are left out. */
export async function heldAround(sql: Sql, days: Day[], upToSeq: number): Promise<Held[]> {
  const around = [...new Set(days.flatMap((day) => [day - 1, day, day + 1]))];
  const [row] = await sql.all<{ held: string }>(HELD_ON_DAYS, [JSON.stringify(around), upToSeq]);
  return (JSON.parse(row!.held) as never[][]).map((cells) => ({
    seq: cells[0]!,
    origin: cells[1]!,
    atMs: cells[2]!,
    offsetMin: cells[3]!,
    note: cells[4]!,
    glucoseMgdl: cells[5] ?? null,
    context: cells[6] ?? null,
    carbsGrams: cells[7] ?? null,
    insulinUnits: cells[8] ?? null,
    medicationId: cells[9] ?? null,
  }));
}

/**
 * Those that the diary had at `upToSeq` by the rules for the app's own CSV, each with the `seq` of the entry that
 * stands for it. One job shares one `claimed`.
 */
export async function heldTwins<Values extends EntryValues>(
  sql: Sql,
  entries: Values[],
  upToSeq: number,
  claimed: Set<number>,
): Promise<Map<Values, number>> {
  const held = await heldAround(sql, [...new Set(entries.map(dayOf))], upToSeq);
  const insulins = insulinMatcher(await allMedications(sql), [], await earlierNames(sql));
  const rows = entries.map((original) => ({ ...original, original }));
  const twins = new Map<Values, number>();
  sortRows(rows, held, { isOwn: true, insulins, claimed }, ({ original }, { seq }) =>
    twins.set(original, seq),
  );
  return twins;
}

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
