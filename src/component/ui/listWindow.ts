/**
 * For a virtualised list of tall rows: a screenful first, then a few at a time up to three screens
 * each way. The defaults build ten screens each way, in batches long enough to delay a tap.
 */
export const LIST_WINDOW = { initialNumToRender: 6, maxToRenderPerBatch: 3, windowSize: 7 };
