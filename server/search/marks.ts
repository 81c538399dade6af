export const MAX_TERMS = 10;

/**
 * A word's mark says which terms of the running query it stands for, so that judging a candidate
 * compares no strings. It holds three sets of terms, at these shifts, and the filler bit.
 */
export const WHOLE = 0;
export const BEGUN = MAX_TERMS;
export const SLIPPED = 2 * MAX_TERMS;
export const FILLER_BIT = 1 << (3 * MAX_TERMS);
