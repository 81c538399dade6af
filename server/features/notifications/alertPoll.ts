import { sql } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import { LIMITS } from '../../../core/contract/limits';
import type { AlertPoll, AlertsToken, AppNotification } from '../../../core/contract/notifications';
import { MINUTE } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import { hashToken, newToken, SESSION_LIFETIME } from '../../records/people/sessions';
import type { Viewer } from '../../records/people/viewer';
import { presenterFor, selectNotifications } from './inbox';

/** Transactions commit out of order, so for a while an alert can appear before a newer one. */
const COMMIT_SLACK = MINUTE;

interface Inbox {
  userId: string;
  readUpToSeq: number;
  newestSeq: number;
}

/** A session has one such token, so a new one replaces the last. */
export async function issueAlertsToken({ db }: AppContext, viewer: Viewer): Promise<AlertsToken> {
  const token = newToken();
  await db
    .updateTable('sessions')
    .set({ alertsTokenHash: hashToken(token) })
    .where('tokenHash', '=', viewer.tokenHash)
    .execute();
  return { token };
}

/** With nothing new it is one query. It never writes, and so does not keep the session alive. */
export async function pollAlerts(
  context: AppContext,
  token: string | undefined,
  after: number,
): Promise<AlertPoll> {
  const inbox = token && (await findInbox(context, token));
  if (!inbox) throw new Refusal('UNAUTHENTICATED');
  // A marker from beyond the newest alert was given out before a backup was restored.
  const from = Math.max(inbox.readUpToSeq, after > inbox.newestSeq ? 0 : after);
  if (inbox.newestSeq <= from) return { notifications: [], nextAfter: from };

  const rows = await selectNotifications(context.db)
    .where('userId', '=', inbox.userId)
    .where('seq', '>', from)
    .orderBy('seq', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  const notifications = rows.map(await presenterFor(context, rows));
  const oldestUnsettled = notifications.findLastIndex((each) => !isSettled(context, each));
  return {
    notifications: notifications.filter(({ current }) => current),
    nextAfter: rows[oldestUnsettled + 1]?.seq ?? from,
  };
}

async function findInbox({ db, clock }: AppContext, token: string): Promise<Inbox | undefined> {
  const { rows } = await prepared(sql<Inbox>`
    select users.id as "userId", "readUpToSeq",
      (select coalesce(max(seq), 0) from notifications where "userId" = users.id) as "newestSeq"
    from sessions join users on users.id = sessions."userId"
    where "alertsTokenHash" = ${hashToken(token)} and "lastUsedAt" >= ${clock.now() - SESSION_LIFETIME}
  `).execute(db);
  return rows[0];
}

/** Whether later polls can skip this alert and all before it. */
function isSettled(
  { clock, liveMap }: AppContext,
  { kind, targetId, current, createdAt }: AppNotification,
): boolean {
  // A wait that hovers at the limit raises one alert, which may hold again by the next poll.
  const mayHoldAgain =
    kind === 'wait_under' && !current && liveMap.pin(targetId)?.status === 'active';
  return !mayHoldAgain && clock.now() - Date.parse(createdAt) >= COMMIT_SLACK;
}
