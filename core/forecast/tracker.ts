import { LIMITS } from '../contract/limits';
import type { WaitRange } from '../contract/forecast';
import * as kalman from './kalman';
import { MODEL, TODAY_FACTOR } from './model';
import { levelsPerMinute, toLevel, toMinutes } from './scale';
import { curveAt, type Shape } from './shape';
import type { Voice } from './voices';

/** How a line stands against its shape, as of its last report. */
export interface Tracker {
  minute: number;
  /** One for each temperament, with how well it has explained this line. The fits add up to 1. */
  filters: Filter[];
  /** How many people in a row were doubted: positive if they said longer, negative if shorter. */
  doubted: number;
}

interface Filter {
  temperament: keyof typeof MODEL.temperaments;
  belief: kalman.Belief;
  fit: number;
}

export interface HeardReport extends Omit<Voice, 'say'> {
  /** Its share, times the chance that it was honest. */
  weight: number;
}

/** When this many people in a row say the same unlikely thing, the line has changed. */
const PEOPLE_TO_OVERRULE = 3;

export function newTracker(): Tracker {
  const filters = (['calm', 'steady', 'drifting', 'jumpy'] as const).map((temperament) => {
    const { factors, share } = MODEL.temperaments[temperament];
    return { temperament, belief: kalman.priorBelief(factors), fit: share };
  });
  return { minute: 0, filters, doubted: 0 };
}

export function copyTracker(tracker: Tracker): Tracker {
  const filters = tracker.filters.map((one) => ({ ...one, belief: kalman.copyBelief(one.belief) }));
  return { ...tracker, filters };
}

/** Moves the tracker, in place, through one day's reports. */
export function hearReports(
  tracker: Tracker,
  shape: Shape,
  voices: readonly Voice[],
): HeardReport[] {
  const doubters = new Set<Voice['reporter']>();
  return voices.map((voice) => {
    const { minute, waitMin, reporter, say, share } = voice;
    passTime(tracker, minute);
    let comparisons = compare(tracker, shape, voice);
    let asLie = lieDensity(waitMin);

    if (say > 0) {
      const unlikely = blend(comparisons, (one) => one.asHonest) < asLie;
      const side = unlikely ? Math.sign(blend(comparisons, (one) => one.error)) : 0;
      if (side * tracker.doubted <= 0) {
        tracker.doubted = 0;
        doubters.clear();
      }
      if (!doubters.has(reporter)) tracker.doubted += side;
      doubters.add(reporter);
    }
    if (Math.abs(tracker.doubted) >= PEOPLE_TO_OVERRULE) {
      for (const { filter, error } of comparisons) {
        kalman.widen(filter.belief, TODAY_FACTOR, error * error);
      }
      comparisons = compare(tracker, shape, voice);
      asLie = 0;
      tracker.doubted = 0;
    }

    const honesty = blend(comparisons, ({ asHonest }) => asHonest / (asHonest + asLie));
    learnFrom(comparisons, asLie, say);
    return { minute, waitMin, reporter, share, weight: share * honesty };
  });
}

/** The wait at a minute from the last report on, with its 80% range. */
export function expectWait(tracker: Tracker, shape: Shape, minute: number): WaitRange {
  const then = copyTracker(tracker);
  passTime(then, minute);
  const weights = factorWeights(shape, minute);
  const views = then.filters.map((filter) => ({
    filter,
    projection: kalman.project(filter.belief, weights),
  }));
  const level = blend(views, ({ projection }) => projection.mean);
  const variance = blend(views, ({ projection: one }) => one.variance + (one.mean - level) ** 2);
  const reach = MODEL.range.sds * Math.sqrt(variance + MODEL.range.leastSd ** 2);
  return {
    waitMin: Math.round(toMinutes(level)),
    lowMin: Math.round(toMinutes(level - reach)),
    highMin: Math.round(toMinutes(level + reach)),
  };
}

function passTime(tracker: Tracker, minute: number): void {
  // Wall minutes run backwards for an hour each autumn.
  const minutes = Math.max(0, minute - tracker.minute);
  for (const { temperament, belief } of tracker.filters) {
    kalman.drift(belief, MODEL.temperaments[temperament].factors, minutes);
  }
  tracker.minute += minutes;
}

/** In the order of a temperament's factors: four departures, then the strength of each curve. */
function factorWeights(shape: Shape, minute: number): number[] {
  return [1, 1, 1, 1, curveAt(shape.daily, minute), curveAt(shape.weekly, minute)];
}

interface Comparison {
  filter: Filter;
  projection: kalman.Projection;
  error: number;
  variance: number;
  /** How likely an honest person is to make this report, as a density over levels. */
  asHonest: number;
}

function compare({ filters }: Tracker, shape: Shape, { minute, waitMin }: Voice): Comparison[] {
  const weights = factorWeights(shape, minute);
  const level = toLevel(waitMin);
  return filters.map((filter) => {
    const projection = kalman.project(filter.belief, weights);
    const about = (toMinutes(projection.mean) + waitMin) / 2;
    const noise = MODEL.reports.relativeSd * about * levelsPerMinute(about);
    const variance = projection.variance + noise ** 2 + MODEL.reports.leastSd ** 2;
    const error = level - projection.mean;
    const asHonest = Math.exp(-(error ** 2) / (2 * variance)) / Math.sqrt(2 * Math.PI * variance);
    return { filter, projection, error, variance, asHonest };
  });
}

function lieDensity(waitMin: number): number {
  const { falseZeros, otherLiesPerMin } = MODEL.reports;
  const perMinute = waitMin === 0 ? falseZeros / LIMITS.waitStepMin : otherLiesPerMin;
  return perMinute / levelsPerMinute(waitMin);
}

function learnFrom(comparisons: readonly Comparison[], asLie: number, say: number): void {
  const evidence = blend(comparisons, ({ asHonest }) => asHonest + asLie);
  for (const { filter, projection, error, variance, asHonest } of comparisons) {
    const chance = (say * asHonest) / (asHonest + asLie);
    kalman.update(filter.belief, projection, { error, variance, chance });

    filter.fit *= 1 - say + (say * (asHonest + asLie)) / evidence;
    const { share } = MODEL.temperaments[filter.temperament];
    filter.fit += say * MODEL.temperamentChange * (share - filter.fit);
  }
}

function blend<View extends { filter: Filter }>(
  views: readonly View[],
  valueOf: (view: View) => number,
): number {
  return views.reduce((sum, view) => sum + view.filter.fit * valueOf(view), 0);
}
