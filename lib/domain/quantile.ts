import { quantileSorted } from 'd3-array';

// d3's own `quantile` and `median` give undefined on Hermes, whose `TypedArray.from` ignores iterables.

/** Interpolates linearly (R's type 7). Undefined if there are no values. */
export function quantile(values: readonly number[], share: number): number | undefined {
  return quantileSorted(
    values.slice().sort((a, b) => a - b),
    share,
  );
}

export function median(values: readonly number[]): number | undefined {
  return quantile(values, 0.5);
}
