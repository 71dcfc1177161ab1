// Makes sql.js bind numbers as the phone that PHONE names does: iOS binds them all as REAL, and Android binds
// whole ones as INTEGER. Left alone, sql.js does each for some numbers, and hides the faults of both.
import initSqlJs from 'sql.js';

const TEXT_OR_PARAMETER = /'[^']*'|--.*|\?(\d*)/g;

function typeOf(value) {
  return process.env.PHONE === 'android' && Number.isInteger(value) ? 'INTEGER' : 'REAL';
}

function withCasts(query, params) {
  let highest = 0;
  return query.replace(TEXT_OR_PARAMETER, (token, number) => {
    if (number === undefined) return token;
    const place = Number(number) || highest + 1;
    highest = Math.max(highest, place);
    const value = params[place - 1];
    // The plus takes away the cast's affinity, which a bound value does not have.
    return typeof value === 'number' ? `(+CAST(?${place} AS ${typeOf(value)}))` : `?${place}`;
  });
}

const opened = new Set();

const { prototype } = (await initSqlJs()).Database;
const { prepare } = prototype;
prototype.prepare = function (query, params) {
  opened.add(this);
  return prepare.call(this, params ? withCasts(query, params) : query, params);
};

/** A run opens more databases than SQLite's memory holds, unless each is closed. */
export function closeDatabases() {
  for (const database of opened) database.close();
  opened.clear();
}
