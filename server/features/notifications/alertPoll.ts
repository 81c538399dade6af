import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import type { AlertPoll, AlertsToken, AppNotification } from '../../../core/contract/notifications';
import { MINUTE } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { transact } from '../../db/transact';
import { hashToken, newToken } from '../../records/people/sessions';
import type { Viewer } from '../../records/people/viewer';
import { presenterFor, selectNotifications } from './inbox';

/** Transactions commit out of order, so for a while an alert can appear before a newer one. */
const COMMIT_SLACK = MINUTE;

/** A session has one such token, so a new one replaces the last. */
export function issueAlertsToken(context: AppContext, viewer: Viewer): Promise<AlertsToken> {
  const token = newToken();
  return transact(context, async (tx) => {
    await tx.db
      .updateTable('sessions')
      .set({ alertsTokenHash: hashToken(token) })
      .where('tokenHash', '=', viewer.tokenHash)
      .execute();
    tx.announce({ kind: 'account', userId: viewer.id });
    return { token };
  });
}

/** It never writes, and so does not keep the session alive. */
export async function pollAlerts(
  context: AppContext,
  token: string | undefined,
  after: number,
): Promise<AlertPoll> {
  const inbox = token && (await context.polledInboxes.find(token));
  if (!inbox) throw new Refusal('UNAUTHENTICATED');
  // A marker from beyond the newest alert was given out before a backup was restored.
  const from = after > inbox.newestSeq ? 0 : after;
  if (inbox.newestSeq === from) return { notifications: [], nextAfter: from };

  const rows = await selectNotifications(context.db)
    .where('userId', '=', inbox.userId)
    .where('seq', '>', from)
    .orderBy('seq', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  const notifications = rows.map(await presenterFor(context, rows));
  const oldestUnsettled = notifications.findLastIndex((each) => !isSettled(context, each));
  return {
    notifications: notifications.filter(({ current, read }) => current && !read),
    nextAfter: rows[oldestUnsettled + 1]?.seq ?? from,
  };
}

/** Whether later polls can skip this alert and all before it. */
function isSettled(
  { clock, liveMap }: AppContext,
  { kind, targetId, current, read, createdAt }: AppNotification,
): boolean {
  if (read) return true;
  // A wait that hovers at the limit raises one alert, which may hold again by the next poll.
  const mayHoldAgain =
    kind === 'wait_under' && !current && liveMap.pin(targetId)?.status === 'active';
  return !mayHoldAgain && clock.now() - Date.parse(createdAt) >= COMMIT_SLACK;
}
