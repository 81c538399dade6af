import type { Pin } from '../../core/contract/lines';
import type { TimeLeft } from '../../core/inLine/timeLeft';
import { isAhead } from '../../core/rules/clockSkew';
import { HOUR, MINUTE } from '../../core/time/durations';
import { formatAge } from './formatTime';
import { formatWait, formatWaitSpan } from './formatWait';

const FINISH_SHOWN_FOR = 2 * HOUR;
const STEP_MIN = 5;
const STEPS_FROM_MIN = 15;

/** Of a longer wait, single minutes would claim more than is known. */
function inSteps(minutes: number, round: (value: number) => number): number {
  return minutes < STEPS_FROM_MIN ? round(minutes) : round(minutes / STEP_MIN) * STEP_MIN;
}

/** "Got through in 47 min, 5 min ago", or null once that is old news. */
export function formatLastThrough(
  { lastThrough }: Pick<Pin, 'lastThrough'>,
  now: number,
): string | null {
  if (!lastThrough) return null;
  const at = Date.parse(lastThrough.at);
  if (isAhead(at, now) || now - at > FINISH_SHOWN_FOR) return null;
  return `Got through in ${formatWait(lastThrough.waitedMin)}, ${formatAge(lastThrough.at, now)}`;
}

/** "15–40 min left", rounded outwards. */
export function formatTimeLeft({ earliestAt, latestAt, progress }: TimeLeft, now: number): string {
  if (progress === 'overtaken') return 'Running over';
  const low = inSteps((earliestAt - now) / MINUTE, Math.floor);
  const high = inSteps((latestAt - now) / MINUTE, Math.ceil);
  return low === 0 ? `Up to ${formatWait(high)} left` : `${formatWaitSpan([low, high])} left`;
}

/** "Moving about 2 a minute", or "Moving about 1 every 3 min". */
export function formatPace(peoplePerMinute: number): string {
  if (peoplePerMinute === 0) return "It hasn't moved yet";
  const minutesEach = Math.round(1 / peoplePerMinute);
  return minutesEach > 1
    ? `Moving about 1 every ${formatWait(minutesEach)}`
    : `Moving about ${Math.round(peoplePerMinute)} a minute`;
}
