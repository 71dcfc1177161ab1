import { useDeferredValue } from 'react';

/** FlashList fills its first screen two rows at a time unless told otherwise, with a layout after each pair. */
export const FEW_FIRST_PASSES = { initialDrawBatchSize: 12 };

export const DRAW_DISTANCE = 200;

/** Whenever `content` changes, the rows on screen are drawn first, and those just beyond a moment later. */
export function useDrawDistance(content: number | null): number {
  return useDeferredValue(content, null) === content ? DRAW_DISTANCE : 0;
}
