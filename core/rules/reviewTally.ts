import type { Verdict } from '../contract/reviews';
import { median } from './median';
import { sumVotes, worthUpTo, type VotesByWait } from './worthUpTo';

/** A percentage of fewer reviews than this would mislead. */
export const MIN_REVIEWS_FOR_SHARE = 3;

export interface Rating {
  stars: number;
  worthIt: boolean;
  actualWaitMin: number;
  reportedFromLine: boolean;
  /** The same person had already reviewed the line from another account. */
  isRepeat: boolean;
}

/** All that a verdict needs of a line's reviews, in a size that does not grow with their number. */
export interface ReviewTally {
  starCounts: number[];
  byWait: VotesByWait;
  /** Only the reviewers who were at the line, each person once. */
  fromLine: VotesByWait;
}

export interface RatingTotals {
  ratingCount: number;
  starTotal: number;
  worthItCount: number;
  worthUpToMin: number | null;
  /** Reviews that have no say in `worthUpToMin`. */
  leftOutReviewCount: number;
}

export const EMPTY_TALLY: ReviewTally = { starCounts: [0, 0, 0, 0, 0], byWait: [], fromLine: [] };

export function adjustTally(
  tally: ReviewTally,
  added: readonly Rating[],
  removed: readonly Rating[],
): ReviewTally {
  const starCounts = [...tally.starCounts];
  for (const { stars } of added) starCounts[stars - 1] = (starCounts[stars - 1] ?? 0) + 1;
  for (const { stars } of removed) starCounts[stars - 1] = (starCounts[stars - 1] ?? 0) - 1;
  const hasSay = ({ reportedFromLine, isRepeat }: Rating): boolean => reportedFromLine && !isRepeat;
  return {
    starCounts,
    byWait: adjustVotes(tally.byWait, added, removed),
    fromLine: adjustVotes(tally.fromLine, added.filter(hasSay), removed.filter(hasSay)),
  };
}

function adjustVotes(
  votes: VotesByWait,
  added: readonly Rating[],
  removed: readonly Rating[],
): VotesByWait {
  const byWait = new Map(votes.map((entry) => [entry[0], entry]));
  const count = ({ worthIt, actualWaitMin }: Rating, step: number): void => {
    const [, total, yes] = byWait.get(actualWaitMin) ?? [0, 0, 0];
    byWait.set(actualWaitMin, [actualWaitMin, total + step, yes + (worthIt ? step : 0)]);
  };
  for (const rating of added) count(rating, 1);
  for (const rating of removed) count(rating, -1);
  return [...byWait.values()].filter(([, total]) => total > 0).sort((a, b) => a[0] - b[0]);
}

export function ratingTotals({ starCounts, byWait, fromLine }: ReviewTally): RatingTotals {
  const { count, worthItCount } = sumVotes(byWait);
  return {
    ratingCount: count,
    starTotal: starCounts.reduce((sum, reviews, index) => sum + reviews * (index + 1), 0),
    worthItCount,
    worthUpToMin: worthUpTo(fromLine),
    leftOutReviewCount: count - sumVotes(fromLine).count,
  };
}

/** `currentWaitMin` is null when there is no live wait to judge. */
export function toVerdict(
  tally: ReviewTally,
  worthUpToMin: number | null,
  currentWaitMin: number | null,
): Verdict {
  return {
    starCounts: tally.starCounts,
    medianWaitMin: medianWait(tally),
    worthUpToMin,
    worthUpToVotes: worthUpToMin === null ? null : votesAround(tally.fromLine, worthUpToMin),
    atCurrentWait: currentWaitMin === null ? null : votesFrom(tally.byWait, currentWaitMin),
  };
}

/** The whole percentage who say worth it; null while there are too few reviews for one. */
export function worthItShare({
  ratingCount,
  worthItCount,
}: Pick<RatingTotals, 'ratingCount' | 'worthItCount'>): number | null {
  return ratingCount < MIN_REVIEWS_FOR_SHARE
    ? null
    : Math.round((100 * worthItCount) / ratingCount);
}

function medianWait(tally: ReviewTally): number | null {
  const { count: total } = sumVotes(tally.byWait);
  const waitAt = (rank: number): number[] => {
    let passed = 0;
    return tally.byWait.find(([, count]) => (passed += count) > rank)?.slice(0, 1) ?? [];
  };
  return median([...waitAt((total - 1) >> 1), ...waitAt(total >> 1)]);
}

function votesAround(byWait: VotesByWait, limitMin: number): Verdict['worthUpToVotes'] {
  return {
    within: sumVotes(byWait.filter(([waitMin]) => waitMin <= limitMin)),
    beyond: sumVotes(byWait.filter(([waitMin]) => waitMin > limitMin)),
  };
}

function votesFrom(byWait: VotesByWait, minWaitMin: number): Verdict['atCurrentWait'] {
  const votes = sumVotes(byWait.filter(([waitMin]) => waitMin >= minWaitMin));
  return votes.count > 0 ? { minWaitMin, ...votes } : null;
}
