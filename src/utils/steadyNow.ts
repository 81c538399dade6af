// React Native has this global, but its types leave it out.
declare const performance: { now: () => number };

/** Milliseconds on a clock that runs on steadily when the device's own is set. */
export const steadyNow = (): number => performance.now();
