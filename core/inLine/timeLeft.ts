import { LIMITS } from '../contract/limits';
import { MINUTE } from '../time/durations';
import type { HeadCount } from './headCounts';

// These were tuned on simulated queues: see bench/timeLeft.

/** How many times longer or shorter than expected a wait may turn out. */
const SPREAD = 1.6;
/** Added to the long end, for someone who just misses a batch. */
const OVERRUN_MIN = 8;
/** A pace is trusted as much as the headline once this share of the people ahead has gone. */
const EVEN_TRUST_SHARE = 0.25;
/** Keeps the range around a short wait from closing to nothing. */
const SLACK_MIN = 5;

export interface WaitSoFar {
  startedAt: number;
  /** The wait on show at joining. Later ones are for people who join later. */
  headlineMin: number | null;
  counts: readonly HeadCount[];
}

export interface TimeLeft {
  basis: 'headline' | 'pace';
  /** When the user should reach the front. None of the three is in the past. */
  earliestAt: number;
  likelyAt: number;
  latestAt: number;
  /** `slow` once the expected time has passed, and `overtaken` once the whole range has. */
  progress: 'on_time' | 'slow' | 'overtaken';
}

/** The minutes that were left at one moment. */
interface Expectation {
  basis: TimeLeft['basis'];
  at: number;
  minutes: number;
}

/** Needs only what the phone holds. Null with neither a headline nor a line that has moved. */
export function timeLeft(wait: WaitSoFar, now: number): TimeLeft | null {
  const expected = fromPace(wait) ?? fromHeadline(wait);
  if (!expected) return null;
  const { basis, at, minutes } = expected;
  const passed = (now - at) / MINUTE;
  const low = Math.max(0, passed, (minutes + SLACK_MIN) / SPREAD - SLACK_MIN);
  const high = (minutes + SLACK_MIN) * SPREAD - SLACK_MIN;
  // This is the expected wait until the clock eats into the range, and then the middle of the rest.
  const likely = Math.sqrt((low + SLACK_MIN) * (high + SLACK_MIN)) - SLACK_MIN;
  const after = (min: number): number => Math.max(now, Math.round(at + min * MINUTE));
  return {
    basis,
    earliestAt: after(low),
    likelyAt: after(likely),
    latestAt: after(high + OVERRUN_MIN),
    progress:
      passed >= high + OVERRUN_MIN
        ? 'overtaken'
        : passed > Math.max(1, minutes)
          ? 'slow'
          : 'on_time',
  };
}

function fromHeadline({ startedAt, headlineMin }: WaitSoFar): Expectation | null {
  if (headlineMin === null) return null;
  return { basis: 'headline', at: startedAt, minutes: headlineMin };
}

/** A small drop may be a miscount or a single batch, so the headline has a say until it runs out. */
function fromPace({ startedAt, headlineMin, counts }: WaitSoFar): Expectation | null {
  const [first, latest] = [counts[0], counts.at(-1)];
  if (latest?.ahead === 0) return { basis: 'pace', at: latest.at, minutes: 0 };
  if (!first || !latest || latest.ahead === first.ahead) return null;

  const shareLeft = latest.ahead / first.ahead;
  const shareGone = 1 - shareLeft;
  const byPace = ((latest.at - first.at) / shareGone) * shareLeft;
  const promisedAt = startedAt + (headlineMin ?? 0) * MINUTE;
  const byHeadline = promisedAt > latest.at ? (promisedAt - first.at) * shareLeft : byPace;
  const trust = shareGone ** 2 / (shareGone ** 2 + EVEN_TRUST_SHARE ** 2);
  const blended = byPace ** trust * byHeadline ** (1 - trust);
  return { basis: 'pace', at: latest.at, minutes: Math.min(LIMITS.waitMin, blended / MINUTE) };
}
