import { Refusal } from '../contract/errors';
import { isNearEnoughToReport, type Point } from '../rules/geo';
import { type LineTimes, needsRestart } from '../rules/lineStatus';
import { type LimitedWrite, nextReportAt } from '../rules/reporting';
import { SECOND } from '../time/durations';

/** Throws the refusal, unless the line takes this finish now. Finishes have a cooldown of their own. */
export function judgeFinish(
  line: LineTimes & { place: Point },
  earlierFinishes: readonly LimitedWrite[],
  attempt: Point & { personId: string },
  now: number,
): void {
  if (!isNearEnoughToReport(attempt, line.place)) throw new Refusal('TOO_FAR');
  if (needsRestart(line, now)) throw new Refusal('LINE_CLOSED');

  const allowedAt = nextReportAt(earlierFinishes, attempt.personId, now);
  if (allowedAt === null) return;
  throw new Refusal('RATE_LIMITED', {
    message: 'You got through this line only minutes ago',
    retryAfterSec: Math.ceil((allowedAt - now) / SECOND),
  });
}
