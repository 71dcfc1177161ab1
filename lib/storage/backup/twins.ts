import type { EntryValues } from '../../domain/entry';
import type { Sql } from '../database';
import { incoming, type IncomingPage } from './addPages';

// A twin is what the diary holds of a backup's entry under another id, because a CSV file or the health store
// brought it first.

/** A row's place in its page, and the `seq` of its twin. */
export type Twin = [place: number, seq: number];

/** A condition: the backup's row was edited after an import had brought its twin. */
const editedSince = (row: string, twin: string): string =>
  `${row}.updated_at > max(${row}.created_at, ${twin}.created_at)`;

export interface EntriesById {
  heldSeqs: number[];
  /** Readings with the same id in the health store. */
  twins: Twin[];
  /** Hidden copies are not among these: one that stood for a twin would let the reading itself in beside that. */
  unknown: (EntryValues & { place: number })[];
}

/** Tells the page's entries that the diary has by their ids from the others. */
export async function sortEntriesById(sql: Sql, page: IncomingPage): Promise<EntriesById> {
  const { table, params } = incoming(page);
  const isOpen = 'seq IS NULL AND NOT is_duplicate';
  const [row] = await sql.all<Record<keyof EntriesById, string>>(
    `${table}, found AS MATERIALIZED (
       SELECT *, (SELECT seq FROM entries WHERE entries.id = incoming.id) AS seq,
         (SELECT seq FROM entries WHERE entries.external_id = incoming.external_id) AS twin
       FROM incoming
     )
     SELECT json_group_array(seq) FILTER (WHERE seq IS NOT NULL) AS heldSeqs,
       json_group_array(json_array(place, twin)) FILTER (WHERE ${isOpen} AND twin IS NOT NULL) AS twins,
       json_group_array(json_object(
         'place', place, 'atMs', at_ms, 'offsetMin', offset_min, 'glucoseMgdl', glucose_mgdl, 'context', context,
         'carbsGrams', carbs_g, 'insulinUnits', insulin_units, 'medicationId', medication_id, 'note', note
       )) FILTER (WHERE ${isOpen} AND twin IS NULL) AS unknown
     FROM found`,
    params,
  );
  return {
    heldSeqs: JSON.parse(row!.heldSeqs),
    twins: JSON.parse(row!.twins),
    unknown: JSON.parse(row!.unknown),
  };
}

/**
 * Gives each twin what the backup knows of its entry, and puts it beyond Undo import, which would otherwise take
 * away what was restored. One that was edited here stays as it is.
 */
export async function mergeIntoTwins(sql: Sql, page: IncomingPage, twins: Twin[]): Promise<void> {
  if (twins.length === 0) return;
  const { names, table, params } = incoming(page);
  const update = (values: string[], condition: string): Promise<number> =>
    sql.run(
      `${table}, twin (place, seq) AS MATERIALIZED (SELECT value ->> 0, value ->> 1 FROM json_each(?5))
       UPDATE OR IGNORE entries AS held SET ${values.join()} FROM twin JOIN incoming USING (place)
       WHERE held.seq = twin.seq AND held.id <> incoming.id AND held.updated_at = held.created_at
         AND held.deleted_at IS NULL AND NOT held.is_duplicate AND ${condition}`,
      [...params, JSON.stringify(twins)],
    );

  const keeps = (name: string): string => `(held.${name} IS NULL OR incoming.${name} IS NOT NULL)`;
  const isEdited = editedSince('incoming', 'held');
  // Two entries share a time only if it was picked, so at any other a missing amount was taken out on purpose.
  const isSameEntry = 'held.at_ms = incoming.at_ms AND held.at_ms % 60000 > 0';
  const losesNothing = `held.source <> 'manual'
    AND (${['glucose_mgdl', 'carbs_g', 'insulin_units'].map(keeps).join(' AND ')} OR ${isEdited} AND ${isSameEntry})
    AND (${keeps('context')} AND held.note IN ('', incoming.note) OR ${isEdited})`;
  const isAsImported = "incoming.source <> 'manual' AND incoming.updated_at = incoming.created_at";
  const isBare = `held.is_bare AND ${isAsImported}
    AND coalesce(incoming.context, incoming.carbs_g, incoming.insulin_units, incoming.note) = ''`;
  await update(['id = incoming.id'], `${isBare} AND held.source = 'csv'`);
  // Writing these two counts as dismissing the reading, which would keep its neighbours from the health import.
  const reading = ['at_ms', 'glucose_mgdl'];
  const take = (name: string): string => `${name} = incoming.${name}`;
  const isReplaced = `${losesNothing} AND NOT (${isBare})`;
  await update(
    reading.map(take),
    `${isReplaced} AND (held.at_ms, held.glucose_mgdl) IS NOT (incoming.at_ms, incoming.glucose_mgdl)`,
  );
  await update(names.filter((name) => !reading.includes(name)).map(take), isReplaced);
  await update(
    [
      'context = coalesce(held.context, incoming.context)',
      ...['note', 'note_folded', 'note_tags'].map(
        (name) => `${name} = iif(held.note = '', incoming.${name}, held.${name})`,
      ),
      'updated_at = held.updated_at + 1',
    ],
    `(held.source = 'csv' OR held.note = '' AND incoming.note <> '')`,
  );
}

/**
 * For a page of `earlier_values`. A CSV file from before an entry's last edit brought what it held then, and the
 * restore has just added it as it is now. Removes those outdated twins, and resolves to how many.
 */
export function dropOutdatedTwins(sql: Sql, page: IncomingPage, heldSeq: number): Promise<number> {
  const { table, params } = incoming(page);
  const valuesOf = (row: string): string =>
    ['glucose_mgdl', 'carbs_g', 'insulin_units', 'medication_id'].map((name) => `${row}.${name}`).join();
  return sql.run(
    `${table} DELETE FROM entries WHERE seq IN (
       SELECT min(twin.seq) FROM incoming AS was
         CROSS JOIN entries AS added ON added.seq = was.entry_seq
         CROSS JOIN entries AS twin INDEXED BY entries_by_day
       WHERE added.seq > ?5 AND twin.seq <= ?5 AND twin.deleted_at IS NULL AND twin.at_ms = was.at_ms
         AND twin.local_day IN (was.at_ms / 86400000 - 1, was.at_ms / 86400000, was.at_ms / 86400000 + 1)
         AND (${valuesOf('twin')}) IS (${valuesOf('was')})
         AND (twin.note IN ('', added.note) OR ${editedSince('added', 'twin')})
         AND twin.source = 'csv' AND twin.updated_at = twin.created_at AND twin.created_at > added.created_at
       GROUP BY added.seq
     )`,
    [...params, heldSeq],
  );
}

/** Resolves to the places of diary notes that have a twin. As with entries, those are put beyond Undo import. */
export async function mergeIntoNoteTwins(sql: Sql, page: IncomingPage): Promise<number[]> {
  const { table, params } = incoming(page);
  const isOutdated = `held.at_ms = incoming.at_ms AND instr(held.id, '.') AND held.updated_at = held.created_at
    AND ${editedSince('incoming', 'held')} AND held.note NOT IN (SELECT note FROM incoming)`;
  const isTwin = `held.deleted_at IS NULL AND held.at_ms BETWEEN incoming.at_ms - 59999 AND incoming.at_ms + 59999
    AND (held.note = incoming.note OR ${isOutdated}) AND held.id NOT IN (SELECT id FROM incoming)`;
  const rows = await sql.all<{ place: number }>(
    `${table} SELECT place FROM incoming WHERE EXISTS (SELECT 1 FROM diary_notes AS held WHERE ${isTwin})`,
    params,
  );
  await sql.run(
    `${table} UPDATE OR IGNORE diary_notes AS held SET id = incoming.id FROM incoming WHERE ${isTwin}`,
    params,
  );
  return rows.map(({ place }) => place);
}

/** A CSV file does not say that an insulin was archived, so one that only an import has used follows the backup. */
export async function archiveTwinInsulin(sql: Sql, id: string): Promise<void> {
  await sql.run(
    `UPDATE medications SET archived = 1 WHERE id = ?1 AND instr(id, '.')
       AND NOT EXISTS (SELECT 1 FROM entries WHERE medication_id = ?1 AND source = 'manual')
       AND NOT EXISTS (SELECT 1 FROM reminders WHERE medication_id = ?1)`,
    [id],
  );
}
