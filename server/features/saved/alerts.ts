import { isDeepStrictEqual } from 'node:util';
import type { Pin } from '../../../core/contract/lines';
import { groupBy } from '../../../core/forecast/groupBy';
import { checkAgainstForecast } from '../../../core/rules/headline';
import { describeEnding } from '../../../core/rules/headlineWords';
import { isCrowded } from '../../../core/rules/lineState';
import {
  decideAlert,
  hasMoved,
  isFitToAlert,
  wordAlert,
  type AlertDecision,
} from '../../../core/rules/savedAlerts';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';
import { readLines } from '../../records/lines/lineStore';
import { updateLine } from '../../records/lines/lineWrites';
import { isListed, toPin, type LineRow } from '../../records/lines/pin';
import {
  storeNotifications,
  type NewNotification,
} from '../../records/notifications/storeNotifications';

type AlertState = Row<'lineAlerts'>;
type Saver = Pick<Row<'saves'>, 'userId' | 'baselineMin' | 'limitMet' | 'alertUnderMin' | 'muted'> &
  Pick<Row<'users'>, 'notifySaved'>;

const SAVES_PER_UPDATE = 1000;

export function followSavedLines({ liveMap, changes, alerts, db, clock }: AppContext): void {
  liveMap.onChange(({ line }) => {
    if (!line.wasSaved || !changes.isInStep) return;
    if (isCrowded(line)) alerts.addForLater(line.id);
    else alerts.add(line.id);
  });
  // After a start or a gap, one read finds the few lines that are behind. They include those that
  // ended meanwhile, which never reach the live map.
  changes.onResync(async () => {
    const onMap = liveMap.ids().filter((id) => liveMap.line(id)?.wasSaved);
    const states = await db
      .selectFrom('lineAlerts')
      .selectAll()
      .where((eb) => eb('ended', '=', false).or('lineId', '=', anyOf(onMap)))
      .execute();
    for (const alerted of states) {
      const line = liveMap.line(alerted.lineId);
      const isBehind =
        !line || !isDeepStrictEqual(alerted, alertStateOf(liveMap.pinOf(line, clock.now())));
      if (isBehind) alerts.add(alerted.lineId);
    }
  });
}

/** Starts alerts for a locked line, from how it stands now. */
export async function trackLine(context: AppContext, tx: Tx, line: LineRow): Promise<void> {
  if (line.wasSaved) return;
  await tx.db
    .insertInto('lineAlerts')
    .values(alertStateOf(context.liveMap.pinOf(line, context.clock.now())))
    .execute();
  await updateLine(context, tx, line.id, { wasSaved: true });
}

/** Alerts and the state they were raised for commit together, so each is stored once. */
export async function alertSavers(context: AppContext, lineId: string): Promise<void> {
  const onMap = context.liveMap.line(lineId);
  const forecastMin = onMap ? await context.secondOpinions.renew(onMap) : null;
  await transact(context, async (tx) => {
    const before = await tx.db
      .selectFrom('lineAlerts')
      .selectAll()
      .where('lineId', '=', lineId)
      .forUpdate()
      .executeTakeFirst();
    const [line] = await readLines(tx.db, [lineId]);
    if (!before || !line || !isListed(line)) return;
    const now = context.clock.now();
    const pin = checkAgainstForecast(toPin(line, now), forecastMin);
    if (!isFitToAlert(pin)) return;

    const after = alertStateOf(pin);
    const evidence = { ...after, doubt: pin.doubt, forecastMin };
    const savers = await saversConcerned(tx.db, before, after);
    const decided = savers.map((save) => ({ save, ...decideAlert(save, before, evidence) }));
    const cause = line.version === before.version ? null : line.changedBy;
    const notifications = decided.flatMap(({ save: { userId, notifySaved, muted }, alert }) =>
      alert && notifySaved && !muted && userId !== cause
        ? { userId, ...word(alert, pin, now) }
        : [],
    );

    await rememberDecisions(tx.db, lineId, decided);
    await storeNotifications(tx, line, notifications, now);
    if (isDeepStrictEqual(before, after)) return;
    await tx.db.updateTable('lineAlerts').set(after).where('lineId', '=', lineId).execute();
  });
}

export function alertStateOf(pin: Pin): AlertState {
  return {
    lineId: pin.id,
    version: pin.version,
    ended: pin.status === 'ended',
    headlineMin: pin.headlineMin,
    estimateAt: pin.estimateAt === null ? null : Date.parse(pin.estimateAt),
  };
}

function saversConcerned(db: Db, before: AlertState, after: AlertState): Promise<Saver[]> {
  return fetchInBulk(
    db,
    db
      .selectFrom('saves')
      .innerJoin('users', 'users.id', 'saves.userId')
      .select(['userId', 'baselineMin', 'limitMet', 'alertUnderMin', 'muted', 'notifySaved'])
      .where((eb) => eb.and({ targetId: after.lineId, targetType: 'line' }))
      .$if(!hasMoved(before, after), (savers) =>
        savers.where('limitMet', '=', false).where('alertUnderMin', '>', after.headlineMin),
      ),
  );
}

function word(
  alert: NonNullable<AlertDecision['alert']>,
  pin: Pin,
  now: number,
): Omit<NewNotification, 'userId'> {
  if (alert.kind !== 'line_ended') {
    return { ...alert, text: wordAlert(alert, pin), waitMin: pin.headlineMin };
  }
  return { ...alert, text: pin.endedReason ? describeEnding(pin, now) : 'This line has ended' };
}

/** Most savers of a line come to remember the same thing, so they are written together. */
async function rememberDecisions(
  db: Db,
  lineId: string,
  decided: (AlertDecision & { save: Saver })[],
): Promise<void> {
  const changed = decided.filter(
    ({ save, baselineMin, limitMet }) =>
      baselineMin !== save.baselineMin || limitMet !== save.limitMet,
  );
  for (const alike of groupBy(changed, (one) => `${one.baselineMin} ${one.limitMet}`).values()) {
    const [{ baselineMin, limitMet }] = alike;
    await inBatches(alike, SAVES_PER_UPDATE, (batch) =>
      db
        .updateTable('saves')
        .set({ baselineMin, limitMet })
        .where('targetId', '=', lineId)
        .where('userId', '=', anyOf(batch.map(({ save }) => save.userId)))
        .execute(),
    );
  }
}
