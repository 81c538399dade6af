import type { Factor } from './kalman';

/** One way in which a line can depart from its shape. */
interface Temperament {
  /** How far a new line is assumed to be of this kind. The shares add up to 1. */
  share: number;
  factors: [moment: Factor, today: Factor, week: Factor, season: Factor, weekdays: Factor];
}

export const TODAY_FACTOR = 1;

const departure = (sd: number, lastsMin: number): Factor => ({ sd, lastsMin });
const week = (sd: number): Factor => departure(sd, 5500);
const season = departure(0.5, 300_000);
/** How much of the weekly curve is a real habit and not chance. */
const weekdays = (guess: number, sd: number): Factor => ({ guess, sd, lastsMin: Infinity });

/** Keeps to its shape. Without this kind, one lie at dawn would move a line that never varies. */
const calm: Temperament = {
  share: 0.01,
  factors: [departure(0.03, 60), departure(0.04, 600), week(0.03), season, weekdays(0.9, 0.3)],
};

/** Wobbles from minute to minute, but each day is like the last. */
const steady: Temperament = {
  share: 0.14,
  factors: [departure(0.146, 43), departure(0.057, 210), week(0.116), season, weekdays(0.54, 0.08)],
};

/** Builds up or clears over hours. */
const drifting: Temperament = {
  share: 0.08,
  factors: [departure(0.143, 360), departure(0.2, 340), week(0.127), season, weekdays(0.56, 0.2)],
};

/** Holds a level for hours, and may start any day at another. */
const jumpy: Temperament = {
  share: 0.77,
  factors: [departure(0.04, 280), departure(0.7, 1300), week(0.167), season, weekdays(0.72, 0.2)],
};

/** Fitted to real queues, as docs/forecast.md describes. Spreads are in levels: see scale.ts. */
export const MODEL = {
  scale: { offsetMin: 44, typicalMin: 45, emptyMargin: 0.15 },
  reports: { relativeSd: 0.225, leastSd: 0.106, falseZeros: 0.035, otherLiesPerMin: 0.00033 },
  shape: {
    daily: { reachMin: 80, halfLifeDays: 25, priorReports: 0.4 },
    weekly: { reachMin: 400, halfLifeDays: 45, priorReports: 3.6 },
    dayLevel: { halfLifeDays: 7, priorReports: 1, oneOffShare: 0.2 },
  },
  temperaments: { calm, steady, drifting, jumpy },
  /** The chance, at each report, that the line has changed its temperament. */
  temperamentChange: 0.0022,
  /** How many standard deviations the range reaches to each side. */
  rangeSds: 1.05,
};
