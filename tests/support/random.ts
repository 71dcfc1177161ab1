/** Repeatable numbers in [0, 1), from a linear congruential generator. */
export function seededRandom(seed) {
  let state = Math.imul(seed, 2654435761) >>> 0;
  const next = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  next.between = (min, max) => min + Math.floor(next() * (max - min + 1));
  next.pick = (items) => items[next.between(0, items.length - 1)];
  return next;
}
