import type { Pin } from '../../core/contract/lines';
import type { Verdict } from '../../core/contract/reviews';
import { worthItShare } from '../../core/rules/reviewTally';
import type { Votes } from '../../core/rules/worthUpTo';
import { DAY } from '../../core/time/durations';
import { inNewYork } from '../../core/time/newYork';
import { formatCount, formatFigure } from './formatCount';
import { formatAge } from './formatTime';
import { formatWait, shownWait, type Wait } from './formatWait';

type Rated = Pick<Pin, 'ratingCount' | 'worthItCount'>;
type Judged = Rated & Pick<Pin, 'worthUpToMin'>;

/** "14 of 17 say yes". Nobody speaks of "0 of 2" or "1 of 1", so those read "2 people say no". */
function formatSaying({ count, worthItCount }: Votes, yes: string, no: string): string {
  if (worthItCount === 0 || count === 1) {
    return `${formatCount(count, 'person says', 'people say')} ${worthItCount ? yes : no}`;
  }
  const verb = worthItCount === 1 ? 'says' : 'say';
  return `${formatFigure(worthItCount)} of ${formatFigure(count)} ${verb} ${yes}`;
}

export const formatYeses = (votes: Votes): string => formatSaying(votes, 'yes', 'no');

/** "Worth it up to about 40 min", or else "2 of 3 say it's worth it". Null with no reviews. */
export function formatVerdict({ ratingCount, worthItCount, worthUpToMin }: Judged): string | null {
  if (worthUpToMin !== null) return `Worth it up to about ${formatWait(worthUpToMin)}`;
  if (ratingCount === 0) return null;
  return formatSaying({ count: ratingCount, worthItCount }, "it's worth it", "it's not worth it");
}

/** A line that may have ended shows no minutes, so there is no wait to judge. */
const waitToJudge = (wait: Wait): number | null =>
  wait.doubt === 'maybe_ended' ? null : shownWait(wait);

/** "Today's 60 min is past that", to follow "Worth it up to". Null unless it is. */
export function formatPastWorth(line: Judged & Wait): string | null {
  const waitMin = waitToJudge(line);
  if (waitMin === null || line.worthUpToMin === null || waitMin <= line.worthUpToMin) return null;
  return `Today's ${line.rough ? 'rough ' : ''}${formatWait(waitMin)} is past that`;
}

/** The verdict and any warning on one line, for a card or a screen reader. */
export function formatWholeVerdict(line: Judged & Wait): string | null {
  return [formatVerdict(line), formatPastWorth(line)].filter(Boolean).join('. ') || null;
}

/** For a row, after a thumb: "82%", or "too long" when today's wait is past what they said yes to. */
export function formatBriefVerdict(line: Judged & Wait): string | null {
  if (formatPastWorth(line) !== null) return 'too long';
  const share = worthItShare(line);
  return share === null ? null : `${share}%`;
}

/** Whether reviewers would join the line as it is now. */
export function verdictIcon(line: Judged & Wait): 'thumbs-up-outline' | 'thumbs-down-outline' {
  const isAgainst = line.worthUpToMin === null ? isPanned(line) : formatPastWorth(line) !== null;
  return isAgainst ? 'thumbs-down-outline' : 'thumbs-up-outline';
}

const isPanned = ({ ratingCount, worthItCount }: Rated): boolean => 2 * worthItCount < ratingCount;

/** "4.4" for 4.35, which `toFixed` alone rounds down. Null with no reviews. */
export function formatAverageStars({ starCounts }: Pick<Verdict, 'starCounts'>): string | null {
  const count = starCounts.reduce((sum, reviews) => sum + reviews, 0);
  const stars = starCounts.reduce((sum, reviews, index) => sum + reviews * (index + 1), 0);
  return count === 0 ? null : (Math.round((10 * stars) / count) / 10).toFixed(1);
}

function rank(line: Rated): number[] {
  const { ratingCount, worthItCount } = line;
  if (ratingCount === 0) return [0];
  const share = worthItCount / ratingCount;
  if (isPanned(line)) return [-1, share, -ratingCount];
  return [worthItShare(line) === null ? 1 : 2, share, ratingCount];
}

/**
 * Lines that at least half say are worth it come first, those with a percentage before those with
 * too few reviews for one. Unrated lines follow, and last come those that most say are not.
 */
export function compareByVerdict(first: Rated, second: Rated): number {
  const rival = rank(first);
  const gaps = rank(second).map((value, index) => value - (rival[index] ?? 0));
  return gaps.find((gap) => gap !== 0) ?? 0;
}

/** How today's wait stands with the reviewers. Null when there is nothing to add to the verdict. */
export function formatVerdictNow(
  line: Judged & Wait & { verdict: Pick<Verdict, 'atCurrentWait'> },
): string | null {
  const waitMin = waitToJudge(line);
  if (!waitMin || line.ratingCount === 0) return null;
  if (line.worthUpToMin !== null) return formatPastWorth(line);
  const peers = line.verdict.atCurrentWait;
  if (!peers) return `No reviewer waited as long as ${formatWait(waitMin)}`;
  const people = formatCount(peers.count, 'person', 'people');
  const waited = `${people} waited at least ${formatWait(peers.minWaitMin)}`;
  if (peers.worthItCount === 0) return `${waited} and said no`;
  if (peers.worthItCount === peers.count) return `${waited} and said yes`;
  return `${waited}, and ${formatFigure(peers.worthItCount)} said yes`;
}

/** "3 days ago" for a week, then "Mar 4, 2027". */
export function formatReviewDate(time: string, now: number): string {
  const isRecent = now - Date.parse(time) < 7 * DAY;
  return isRecent ? formatAge(time, now) : inNewYork(time).format('MMM D, YYYY');
}
