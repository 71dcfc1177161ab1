/** FlashList fills its first screen two rows at a time unless told otherwise, with a layout after each pair. */
export const FEW_FIRST_PASSES = { initialDrawBatchSize: 12 };

export const DRAW_DISTANCE = 200;
