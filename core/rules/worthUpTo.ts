const MIN_REVIEWS = 5;
/** More than this share must say yes up to the limit, or opinion is merely split. */
const CLEAR_MAJORITY = 0.6;
/** How far one reviewer alone can carry the limit past everyone else who said yes. */
const LONE_STRETCH_MIN = 30;
const STEP_MIN = 5;

/** One entry for each wait that reviewers had, shortest first. */
export type VotesByWait = [waitMin: number, count: number, worthItCount: number][];

export interface Votes {
  count: number;
  worthItCount: number;
}

export function sumVotes(byWait: VotesByWait): Votes {
  const votes = { count: 0, worthItCount: 0 };
  for (const [, count, worthItCount] of byWait) {
    votes.count += count;
    votes.worthItCount += worthItCount;
  }
  return votes;
}

/**
 * The wait at which reviewers' yes turns to no, in steps of five minutes. If it never turns, this
 * is the longest wait that they vouch for. Null when they are too few, or show no such wait.
 */
export function worthUpTo(byWait: VotesByWait): number | null {
  if (sumVotes(byWait).count < MIN_REVIEWS) return null;
  const within = byWait.slice(0, bestSplit(byWait));
  const { count, worthItCount } = sumVotes(within);
  const [longestYes, secondYes] = longestYeses(within);
  if (longestYes === undefined || secondYes === undefined) return null;
  if (worthItCount / count <= CLEAR_MAJORITY) return null;

  const vouched = Math.min(longestYes, secondYes + LONE_STRETCH_MIN);
  // Rounding up is safe only inside the gap before the next wait that someone had.
  const roundedUp = Math.ceil(vouched / STEP_MIN) * STEP_MIN;
  const [nextWaitMin = 0] = byWait.find(([waitMin]) => waitMin > vouched) ?? [];
  const limit = roundedUp < nextWaitMin ? roundedUp : vouched - (vouched % STEP_MIN);
  return limit > 0 ? limit : null;
}

/** How many waits lie before the split that the fewest reviewers contradict. A tie takes the shorter. */
function bestSplit(byWait: VotesByWait): number {
  let best = { length: 0, lead: 0 };
  let lead = 0;
  for (const [index, [, count, worthItCount]] of byWait.entries()) {
    lead += worthItCount - (count - worthItCount);
    if (lead > best.lead) best = { length: index + 1, lead };
  }
  return best.length;
}

/** The waits of the two who waited longest and said yes, the longer first. */
function longestYeses(byWait: VotesByWait): number[] {
  return byWait
    .flatMap(([waitMin, , worthItCount]) => [waitMin, waitMin].slice(0, worthItCount))
    .slice(-2)
    .reverse();
}
