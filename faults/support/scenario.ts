import { MINUTE, SECOND } from '../../core/time/durations';
import type { Lab } from './lab';
import type { Random } from './random';

export const SIZES = {
  full: { users: 2000, lines: 200, kills: 100, outages: 5, malformed: 10_000, soak: 20 * MINUTE },
  short: { users: 200, lines: 40, kills: 2, outages: 1, malformed: 1000, soak: 4 * SECOND },
};

export interface Run {
  lab: Lab;
  size: typeof SIZES.full;
  isShort: boolean;
  random: Random;
}

/** Throws if the product fails it; otherwise says what was done. */
export type Scenario = (run: Run) => Promise<string>;
