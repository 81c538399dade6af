import type { Factor } from './kalman';

/** One way in which a line can depart from its shape. */
interface Temperament {
  /** How far a new line is assumed to be of this kind. The shares add up to 1. */
  share: number;
  factors: Factor[];
}

/** A departure's spread, and the minutes in which it fades to 1/e. */
type Departure = [sd: number, lastsMin: number];
/** How strongly a line follows one of its curves: a first guess, and how far off that may be. */
type Strength = [guess: number, sd: number];

const SEASON: Departure = [0.5, 300_000];

/** Where `today` stands among the factors. */
export const TODAY_FACTOR = 1;

function temperament(
  share: number,
  { moment, today, week }: Record<'moment' | 'today' | 'week', Departure>,
  { daily, weekly }: Record<'daily' | 'weekly', Strength>,
): Temperament {
  const departures = [moment, today, week, SEASON].map(([sd, lastsMin]) => ({ sd, lastsMin }));
  const strengths = [daily, weekly].map(([guess, sd]) => ({ guess, sd, lastsMin: Infinity }));
  return { share, factors: [...departures, ...strengths] };
}

/** Keeps to its shape. Without this kind, one lie at dawn would move a line that never varies. */
const calm = temperament(
  0.01,
  { moment: [0.03, 60], today: [0.04, 600], week: [0.03, 5000] },
  { daily: [1, 0.01], weekly: [0.9, 0.3] },
);

/** Wobbles from minute to minute, but each day is like the last. */
const steady = temperament(
  0.14,
  { moment: [0.146, 43], today: [0.057, 210], week: [0.116, 3300] },
  { daily: [0.96, 0.16], weekly: [0.54, 0.08] },
);

/** Builds up or clears over hours. */
const drifting = temperament(
  0.08,
  { moment: [0.143, 360], today: [0.2, 340], week: [0.127, 6600] },
  { daily: [1.12, 0.3], weekly: [0.56, 0.2] },
);

/** Holds a level for hours, and may start any day at another. */
const jumpy = temperament(
  0.77,
  { moment: [0.04, 280], today: [0.7, 1300], week: [0.167, 5800] },
  { daily: [1.37, 0.15], weekly: [0.72, 0.2] },
);

/** Fitted to real queues, as docs/forecast.md describes. Spreads are in levels: see scale.ts. */
export const MODEL = {
  scale: { offsetMin: 44, typicalMin: 45, emptyMargin: 0.15 },
  reports: { relativeSd: 0.225, leastSd: 0.106, falseZeros: 0.03, otherLiesPerMin: 0.00038 },
  shape: {
    daily: { reachMin: 105, halfLifeDays: 25, priorReports: 0.4 },
    weekly: { reachMin: 400, halfLifeDays: 45, priorReports: 3.6 },
    dayLevel: { halfLifeDays: 7, priorReports: 1, oneOffShare: 0.2 },
  },
  temperaments: { calm, steady, drifting, jumpy },
  /** The chance, at each report, that the line has changed its temperament. */
  temperamentChange: 0.0022,
  /** It reaches this many standard deviations to each side. No wait is surer than `leastSd`. */
  range: { sds: 1.1, leastSd: 0.09 },
};
