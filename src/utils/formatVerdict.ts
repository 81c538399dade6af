import type { LineDetail, Pin } from '../../core/contract/lines';
import type { Verdict } from '../../core/contract/reviews';
import { worthItShare } from '../../core/rules/reviewTally';
import { DAY } from '../../core/time/durations';
import { inNewYork } from '../../core/time/newYork';
import { formatAge } from './formatTime';
import { formatWait } from './formatWait';

type Votes = Pick<Pin, 'ratingCount' | 'worthItCount'>;

export const sayOrSays = (voters: number): string => (voters === 1 ? 'says' : 'say');

/** "14 of 17", "900 of 1,200". */
export function formatVotes({ ratingCount, worthItCount }: Votes): string {
  return [worthItCount, ratingCount].map((count) => count.toLocaleString('en-US')).join(' of ');
}

/** "82% say worth it", or "1 of 2 say worth it" while a percentage would mislead. */
export function formatShortVerdict(votes: Votes): string | null {
  if (votes.ratingCount === 0) return null;
  const share = worthItShare(votes);
  return `${share === null ? formatVotes(votes) : `${share}%`} ${sayOrSays(votes.ratingCount)} worth it`;
}

/** "4.4" for 4.35, which `toFixed` alone rounds down. Null with no reviews. */
export function formatAverageStars({ starCounts }: Verdict): string | null {
  const count = starCounts.reduce((sum, reviews) => sum + reviews, 0);
  const stars = starCounts.reduce((sum, reviews, index) => sum + reviews * (index + 1), 0);
  return count === 0 ? null : (Math.round((10 * stars) / count) / 10).toFixed(1);
}

function rank(votes: Votes): number[] {
  const { ratingCount, worthItCount } = votes;
  return [worthItShare(votes) ?? -1, ratingCount ? worthItCount / ratingCount : -1, ratingCount];
}

/** Highest percentage first, then lines with too few reviews for one, then those with none. */
export function compareByVerdict(first: Votes, second: Votes): number {
  const rival = rank(first);
  const gaps = rank(second).map((value, index) => value - (rival[index] ?? 0));
  return gaps.find((gap) => gap !== 0) ?? 0;
}

/** "After waiting 40 min or more, 8 of 10 said yes". Null with no live wait or no review to go by. */
export function formatVerdictNow(line: LineDetail): string | null {
  if (line.status !== 'active' || !line.estimateMin || line.ratingCount === 0) return null;
  const peers = line.verdict.atCurrentWait;
  if (!peers) return `No reviewer has waited as long as ${formatWait(line.estimateMin)}`;
  const after = `After waiting ${formatWait(peers.minWaitMin)} or more`;
  if (peers.count === 1) return `${after}, one person said ${peers.worthItCount ? 'yes' : 'no'}`;
  const votes = formatVotes({ ratingCount: peers.count, worthItCount: peers.worthItCount });
  return `${after}, ${votes} said yes`;
}

/** "3 days ago" for a week, then "Mar 4, 2027". */
export function formatReviewDate(time: string, now: number): string {
  const isRecent = now - Date.parse(time) < 7 * DAY;
  return isRecent ? formatAge(time, now) : inNewYork(time).format('MMM D, YYYY');
}
