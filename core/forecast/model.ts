import { MINUTES_PER_DAY } from './wallClock';
import type { Factor } from './kalman';

interface Temperament {
  /** How far a new line is assumed to be of this kind. The shares add up to 1. */
  share: number;
  factors: [moment: Factor, today: Factor, season: Factor, daily: Factor, weekly: Factor];
}

export const TODAY_FACTOR = 1;

const departure = (sd: number, lastsMin: number): Factor => ({ sd, lastsMin });
/** How strongly the line follows one part of its shape. */
const strength = (guess: number, sd: number): Factor => ({ guess, sd, lastsMin: Infinity });

const steady: Temperament = {
  share: 0.08,
  factors: [
    departure(0.16, 43),
    departure(0.05, 220),
    departure(0.8, 200 * MINUTES_PER_DAY),
    strength(0.93, 0.2),
    strength(0.43, 0.1),
  ],
};

const jumpy: Temperament = {
  share: 0.87,
  factors: [
    departure(0.04, 270),
    departure(0.79, 1400),
    departure(0.36, 60 * MINUTES_PER_DAY),
    strength(1.24, 0.21),
    strength(0.7, 0.22),
  ],
};

const drifting: Temperament = {
  share: 0.05,
  factors: [
    departure(0.15, 400),
    departure(0.25, 410),
    departure(0.82, 135 * MINUTES_PER_DAY),
    strength(1.3, 0.28),
    strength(0.44, 0.39),
  ],
};

/** Fitted to real queues as docs/forecast.md describes. Each sd is in levels unless it says otherwise. */
export const MODEL = {
  scale: { offsetMin: 42, typicalMin: 45, emptyMargin: 0.13 },
  reports: { relativeSd: 0.235, leastSd: 0.1, falseZeros: 0.017, otherLiesPerMin: 0.0002 },
  shape: {
    daily: { reachMin: 85, halfLifeDays: 27, priorReports: 0.6 },
    weekly: { reachMin: 315, halfLifeDays: 40, priorReports: 3.7 },
    dayLevel: { halfLifeDays: 6, priorReports: 1.4, oneOffShare: 0.21 },
  },
  temperaments: { steady, jumpy, drifting },
  /** The chance, at each report, that the line has changed its temperament. */
  temperamentChange: 0.0017,
  rangeSds: 1,
};
