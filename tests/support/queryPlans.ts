/**
 * Runs `work` on a connection and resolves to each step of its queries that walks all of `entries`, or all of
 * one of its indexes with no LIMIT to stop it.
 */
export async function entryScans(sql, work) {
  const scans = [];
  const explained = (send) => async (query, params) => {
    for (const { detail } of await sql.all(`EXPLAIN QUERY PLAN ${query}`, params)) {
      const stopsEarly = detail.includes('INDEX') && /\bLIMIT\b/.test(query);
      if (/^SCAN entries\b/.test(detail) && !stopsEarly) scans.push(`${detail} in ${query}`);
    }
    return send(query, params);
  };
  await work({ ...sql, all: explained(sql.all), run: explained(sql.run) });
  return scans;
}
