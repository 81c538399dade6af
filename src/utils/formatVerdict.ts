import type { Pin } from '../../core/contract/lines';
import { worthItShare } from '../../core/rules/reviewTally';

type Votes = Pick<Pin, 'ratingCount' | 'worthItCount'>;

/** "14 of 17", "900 of 1,200". */
export function formatVotes({ ratingCount, worthItCount }: Votes): string {
  return [worthItCount, ratingCount].map((count) => count.toLocaleString('en-US')).join(' of ');
}

/** "82% say worth it", or "1 of 2 say worth it" while a percentage would mislead. */
export function formatShortVerdict(votes: Votes): string | null {
  if (votes.ratingCount === 0) return null;
  const share = worthItShare(votes);
  const verb = votes.ratingCount === 1 ? 'says' : 'say';
  return `${share === null ? formatVotes(votes) : `${share}%`} ${verb} worth it`;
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
