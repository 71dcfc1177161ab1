import type { Entry } from '../domain/entry';
import { foldText } from '../domain/folding';
import { type GlucoseUnit, RANGE_LIMITS_MGDL, rangeOf } from '../domain/glucose';
import type { Medication } from '../domain/medication';
import { asksForLogged, type Found, MOST_COUNTED, type Search, termsOf } from '../domain/search/search';
import { ALL_TIME } from '../domain/time';
import type { SqlValue } from '../platform/sqlConnection';
import type { Sql } from './database';
import { ENTRY_COLUMNS } from './entries';
import { IN_SPAN, spanParams } from './span';

export interface SearchScope {
  medications: Medication[];
  /** 181 mg/dL is high, but shown as 10.0 mmol/L it is in range. */
  unit: GlucoseUnit;
  /** How many of the entries to fetch. */
  limit: number;
}

/** The search must not be blank. */
export async function findEntries(sql: Sql, search: Search, scope: SearchScope): Promise<Found> {
  const { text, tag, level, context, hasCarbs, hasInsulin, hasNote, span } = search;
  const { medications, unit, limit } = scope;
  const { low, high } = RANGE_LIMITS_MGDL;
  const params: SqlValue[] = spanParams(span ?? ALL_TIME);
  const bound = (value: SqlValue): string => `?${params.push(value)}`;

  // `instr` has no wildcards, so % and _ are plain text.
  function hasTerm(term: string): string {
    const ids = medications.filter(({ name }) => foldText(name).includes(term)).map(({ id }) => bound(id));
    return `(instr(note_folded, ${bound(term)}) OR medication_id IN (${ids.join()}))`;
  }
  const conditions = [
    IN_SPAN,
    asksForLogged(search) && 'is_bare = 0',
    level === 'lows' && `glucose_mgdl < ${low}`,
    level === 'highs' && `glucose_mgdl > ${high}`,
    level === 'highs' && rangeOf(high + 1, unit) === 'inRange' && `glucose_mgdl > ${high + 1}`,
    context !== null && `context = ${bound(context)}`,
    hasCarbs && 'carbs_g IS NOT NULL',
    hasInsulin && 'medication_id IS NOT NULL',
    hasNote && "note_folded <> ''",
    tag !== null && `instr(note_tags, ${bound(` ${foldText(tag)} `)})`,
    ...termsOf(text).map(hasTerm),
  ];

  const rows = await sql.all<Entry & { count: number }>(
    `WITH found AS MATERIALIZED (
       SELECT seq FROM entries INDEXED BY ${asksForLogged(search) ? 'logged_for_search' : `${level}_by_time`}
       WHERE ${conditions.filter(Boolean).join(' AND ')}
       ORDER BY at_ms DESC, seq DESC LIMIT ${bound(Math.max(limit, MOST_COUNTED) + 1)}
     )
     SELECT ${ENTRY_COLUMNS}, (SELECT count(*) FROM found) AS count
     FROM entries WHERE seq IN (SELECT seq FROM found LIMIT ${bound(limit)}) ORDER BY at_ms DESC, seq DESC`,
    params,
  );
  return { search, count: rows[0]?.count ?? 0, entries: rows.map(({ count, ...entry }) => entry) };
}
