// Polyfills for what phones have and a desktop Hermes lacks. Add nothing that phones lack too.
import { Buffer } from 'buffer';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

function define(target, name, value) {
  if (!target[name]) Object.defineProperty(target, name, { value, writable: true, configurable: true });
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

function findLastIndex(fits) {
  let index = this.length - 1;
  while (index >= 0 && !fits(this[index], index, this)) index--;
  return index;
}

function findLast(fits) {
  return this[findLastIndex.call(this, fits)];
}

function outcomeOf(promise) {
  return Promise.resolve(promise).then(
    (value) => ({ status: 'fulfilled', value }),
    (reason) => ({ status: 'rejected', reason }),
  );
}

for (const { prototype } of [Array, Object.getPrototypeOf(Uint8Array)]) {
  for (const method of [at, findLast, findLastIndex]) define(prototype, method.name, method);
}
define(String.prototype, 'at', at);
define(Promise, 'allSettled', (promises) => Promise.all(Array.from(promises, outcomeOf)));
define(globalThis, 'Intl', { getCanonicalLocales: (locales) => [].concat(locales ?? []) });
define(globalThis, 'TextDecoder', TextDecoder);
define(globalThis, 'TextEncoder', function () {
  return { encode: (text) => new Uint8Array(Buffer.from(text)) };
});
