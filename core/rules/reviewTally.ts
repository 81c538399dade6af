import type { Verdict } from '../contract/reviews';
import { median } from './median';

/** A percentage of fewer reviews than this would mislead. */
export const MIN_REVIEWS_FOR_SHARE = 3;

export interface Rating {
  stars: number;
  worthIt: boolean;
  actualWaitMin: number;
}

/** All that a verdict needs of a line's reviews, in a size that does not grow with their number. */
export interface ReviewTally {
  starCounts: number[];
  /** Shortest wait first. */
  byWait: [waitMin: number, count: number, worthItCount: number][];
}

export interface RatingTotals {
  ratingCount: number;
  starTotal: number;
  worthItCount: number;
}

export const EMPTY_TALLY: ReviewTally = { starCounts: [0, 0, 0, 0, 0], byWait: [] };

export function adjustTally(
  tally: ReviewTally,
  added: readonly Rating[],
  removed: readonly Rating[],
): ReviewTally {
  const starCounts = [...tally.starCounts];
  const byWait = new Map(tally.byWait.map((entry) => [entry[0], entry]));
  const count = ({ stars, worthIt, actualWaitMin }: Rating, step: number): void => {
    starCounts[stars - 1] = (starCounts[stars - 1] ?? 0) + step;
    const [, total, yes] = byWait.get(actualWaitMin) ?? [0, 0, 0];
    byWait.set(actualWaitMin, [actualWaitMin, total + step, yes + (worthIt ? step : 0)]);
  };
  for (const rating of added) count(rating, 1);
  for (const rating of removed) count(rating, -1);
  return {
    starCounts,
    byWait: [...byWait.values()].filter(([, total]) => total > 0).sort((a, b) => a[0] - b[0]),
  };
}

export function ratingTotals(tally: ReviewTally): RatingTotals {
  const { count, worthItCount } = countFrom(tally, 0);
  const starTotal = tally.starCounts.reduce(
    (sum, reviews, index) => sum + reviews * (index + 1),
    0,
  );
  return { ratingCount: count, starTotal, worthItCount };
}

/** `currentWaitMin` is null when there is no live estimate to judge. */
export function toVerdict(tally: ReviewTally, currentWaitMin: number | null): Verdict {
  const peers = currentWaitMin === null ? null : countFrom(tally, currentWaitMin);
  return {
    starCounts: tally.starCounts,
    medianWaitMin: medianWait(tally),
    atCurrentWait: peers?.count ? peers : null,
  };
}

/** The whole percentage who say worth it; null while there are too few reviews for one. */
export function worthItShare({
  ratingCount,
  worthItCount,
}: Omit<RatingTotals, 'starTotal'>): number | null {
  return ratingCount < MIN_REVIEWS_FOR_SHARE
    ? null
    : Math.round((100 * worthItCount) / ratingCount);
}

function medianWait(tally: ReviewTally): number | null {
  const { count: total } = countFrom(tally, 0);
  const waitAt = (rank: number): number[] => {
    let passed = 0;
    return tally.byWait.find(([, count]) => (passed += count) > rank)?.slice(0, 1) ?? [];
  };
  return median([...waitAt((total - 1) >> 1), ...waitAt(total >> 1)]);
}

function countFrom(tally: ReviewTally, minWaitMin: number): NonNullable<Verdict['atCurrentWait']> {
  const totals = { minWaitMin, count: 0, worthItCount: 0 };
  for (const [waitMin, count, worthItCount] of tally.byWait) {
    if (waitMin < minWaitMin) continue;
    totals.count += count;
    totals.worthItCount += worthItCount;
  }
  return totals;
}
