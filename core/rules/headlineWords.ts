import type { Pin } from '../contract/lines';
import { inNewYork, newYorkDay } from '../time/newYork';
import { formatWait, IN_HOURS_FROM_MIN } from './waitWords';

const ENDINGS = { sold_out: 'Sold out', closed: 'Closed' };

/** "Sold out", "Closed" or "Ended". With a question mark, it stands for a `maybe_ended` wait. */
export function endingWord({ endedReason }: Pick<Pin, 'endedReason'>): string {
  return endedReason ? ENDINGS[endedReason] : 'Ended';
}

/** "Sold out at 11:20 am" or "Closed on Jan 15" for an ended line. With no reason, "Ended". */
export function describeEnding(
  pin: Pick<Pin, 'endedReason' | 'lastReportAt'>,
  now: number,
): string {
  if (!pin.endedReason) return endingWord(pin);
  // A line has a reason only while its last report says that it has ended.
  const at = Date.parse(pin.lastReportAt);
  const format = newYorkDay(at) < newYorkDay(now) ? '[on] MMM D' : '[at] h:mm a';
  return `${endingWord(pin)} ${inNewYork(at).format(format)}`;
}

export type DoubtedPin = Pick<
  Pin,
  'headlineMin' | 'doubt' | 'otherMin' | 'endedReason' | 'reportCount' | 'rough'
>;

/** Bare minutes, unless one of the waits is long enough to be given in hours. */
function inLikeUnits(waits: (number | null)[]): (string | null)[] {
  const format = waits.some((wait) => (wait ?? 0) >= IN_HOURS_FROM_MIN) ? formatWait : String;
  return waits.map((wait) => (wait === null ? null : format(wait)));
}

/** The doubt as one sentence with no full stop, or null where there is none. */
export function describeDoubt(pin: DoubtedPin): string | null {
  const [headline, other] = inLikeUnits([pin.headlineMin, pin.otherMin]);
  const [says, say] = pin.rough ? ['said', 'said'] : ['says', 'say'];
  switch (pin.doubt) {
    case null:
      return null;
    case 'one_person':
      return `Counting each person once gives ${headline}; repeated reports make it ${other}`;
    case 'changed':
      return `Two people ${pin.rough ? 'last said' : 'now say'} ${headline}; it was ${other}`;
    case 'disagree':
      return `Reports disagree: it may be ${headline} or ${other}`;
    case 'unusual': {
      const whoSays = pin.reportCount === 1 ? `One report ${says}` : `Reports ${say}`;
      return `${whoSays} ${headline}; usually ${other} at this hour`;
    }
    case 'maybe_ended': {
      const claim = `One person ${says} this has ${endingWord(pin).toLowerCase()}`;
      return `${claim}; ${other === null ? 'nobody has confirmed it' : `the wait was ${other}`}`;
    }
  }
}
