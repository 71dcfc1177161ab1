import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { openSqliteSync } from '@/scripts/memorySqlite';

const toBytes = (base64) => Buffer.from(base64, 'base64');
const toBase64 = (bytes) => Buffer.from(bytes).toString('base64');
const toValues = (cells) => cells.map((cell) => (cell?.base64 === undefined ? cell : toBytes(cell.base64)));
const bytesAsCells = (_, value) => (value instanceof Uint8Array ? { base64: toBase64(value) } : value);

/** Answers the questions of services.ts with the real services. `answers` keeps each question's, in order. */
export function recordingHost(engine) {
  const [databases, answers] = [[], {}];
  const services = {
    resolve,
    exists: existsSync,
    read: (path) => readFileSync(path, 'base64'),
    hash: (algorithm, base64) => createHash(algorithm).update(toBytes(base64)).digest('base64'),
    formatTime: (locale, options, atMs) => new Intl.DateTimeFormat(locale, options).format(atMs),
    open: (file) => databases.push(openSqliteSync(engine, file ? toBytes(file) : undefined)) - 1,
    all: (id, query, params) => databases[id].all(query, toValues(params)),
    run: (id, query, params) => databases[id].run(query, toValues(params)),
    exec: (id, script) => databases[id].exec(script),
    bytes: (id) => toBase64(databases[id].bytes()),
  };

  function askHost(question) {
    const [service, ...args] = JSON.parse(question);
    let answer;
    try {
      answer = JSON.stringify({ value: services[service](...args) }, bytesAsCells);
    } catch (error) {
      answer = JSON.stringify({ error: error.message });
    }
    (answers[question] ??= []).push(answer);
    return answer;
  }
  return { askHost, answers };
}
