// What a phone does outside its JavaScript engine: SQLite, files, hashing and time zones. The scenarios' imports
// of these lead here. Under Node `askHost` is the real thing; under Hermes it repeats the answers that Node got.
import { Buffer } from 'buffer';

const ask = (...question) => {
  const { value, error } = JSON.parse(globalThis.askHost(JSON.stringify(question)));
  if (error) throw new Error(error);
  return value;
};
const toBytes = (base64) => Buffer.from(base64, 'base64');
const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');

export const resolve = (...parts) => ask('resolve', ...parts);
export const existsSync = (path) => ask('exists', path);

export function readFileSync(path, encoding) {
  const bytes = toBytes(ask('read', path));
  return encoding ? bytes.toString(encoding) : bytes;
}

export const createHash = (algorithm) => ({
  update: (bytes) => ({ digest: () => toBytes(ask('hash', algorithm, toBase64(bytes))) }),
});

export function HostDateTimeFormat(locale, options) {
  return { format: (atMs) => ask('formatTime', locale, options, atMs) };
}

const toCell = (value) => (value instanceof Uint8Array ? { base64: toBase64(value) } : value);
const fromCell = (cell) => (cell?.base64 === undefined ? cell : new Uint8Array(toBytes(cell.base64)));

export async function openMemorySqlite(file) {
  const id = ask('open', file && toBase64(file));
  return {
    async all(query, params = []) {
      const rows = ask('all', id, query, params.map(toCell));
      for (const row of rows) for (const name in row) row[name] = fromCell(row[name]);
      return rows;
    },
    run: async (query, params = []) => ask('run', id, query, params.map(toCell)),
    exec: async (script) => void ask('exec', id, script),
    bytes: () => new Uint8Array(toBytes(ask('bytes', id))),
  };
}

/** Time stands still, so that no delayed side effect lands at a different step on each engine. */
export function setTimeout(work, delayMs = 0) {
  if (delayMs === 0) Promise.resolve().then(work);
}

export { Buffer };
