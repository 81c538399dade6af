import { isDeepStrictEqual } from 'node:util';
import type { Pin } from '../../../core/contract/lines';
import { groupBy } from '../../../core/forecast/groupBy';
import { checkAgainstForecast } from '../../../core/rules/headline';
import { describeEnding } from '../../../core/rules/headlineWords';
import { isCrowded } from '../../../core/rules/lineState';
import { decidePlaceAlert, wordStart } from '../../../core/rules/placeAlerts';
import {
  decideAlert,
  hasMoved,
  isFitToAlert,
  wordAlert,
  type AlertDecision,
} from '../../../core/rules/savedAlerts';
import { MINUTE } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { transact } from '../../db/transact';
import { inBatches } from '../../inBatches';
import { readLines } from '../../records/lines/lineStore';
import { isListed, toPin, type LineRow } from '../../records/lines/pin';
import { type AlertState, alertStateOf } from '../../records/lines/trackedLines';
import {
  storeNotifications,
  type NewNotification,
} from '../../records/notifications/storeNotifications';
import { leadingPinAt } from '../../records/places/findPlace';

const SAVE_COLUMNS = [
  'userId',
  'targetType',
  'baselineMin',
  'limitMet',
  'alertUnderMin',
  'muted',
] as const;
type Saver = Pick<Row<'saves'>, (typeof SAVE_COLUMNS)[number]> & Pick<Row<'users'>, 'notifySaved'>;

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
    const savers = await saversConcerned(tx.db, line, before, after);
    const standsForPlace = (leadingPinAt(context, line.place.id) ?? pin).id === lineId;
    const decided = savers.map((save) => ({
      save,
      ...(save.targetType === 'place'
        ? decidePlaceAlert(standsForPlace, save, before, evidence)
        : decideAlert(save, before, evidence)),
    }));
    const cause = line.version === before.version ? null : line.changedBy;
    const notifications = decided.flatMap(({ save: { userId, notifySaved, muted }, alert }) =>
      alert && notifySaved && !muted && userId !== cause
        ? { userId, ...word(alert, pin, now) }
        : [],
    );

    await rememberDecisions(tx.db, line, decided);
    const news = await withoutAnswered(tx.db, pin, onceEach(notifications), now);
    await storeNotifications(tx, line, news, now);
    if (isDeepStrictEqual(before, after)) return;
    await tx.db.updateTable('lineAlerts').set(after).where('lineId', '=', lineId).execute();
  });
}

/** Those who saved the line or its place. */
function saversConcerned(
  db: Db,
  line: LineRow,
  before: AlertState,
  after: AlertState,
): Promise<Saver[]> {
  return fetchInBulk(
    db,
    db
      .selectFrom('saves')
      .innerJoin('users', 'users.id', 'saves.userId')
      .select([...SAVE_COLUMNS, 'notifySaved'])
      .where((eb) =>
        eb.or([
          eb.and({ targetId: line.id, targetType: 'line' }),
          eb.and({ targetId: line.place.id, targetType: 'place' }),
        ]),
      )
      .$if(!hasMoved(before, after), (savers) =>
        savers.where('limitMet', '=', false).where('alertUnderMin', '>', after.headlineMin),
      ),
  );
}

/** Someone who saved both the line and its place is not told the same thing twice. */
function onceEach(notifications: NewNotification[]): NewNotification[] {
  return [...new Map(notifications.map((each) => [each.userId + each.kind, each])).values()];
}

/** Nor is someone who asked about the line, and has just been given this very wait as the answer. */
async function withoutAnswered(
  db: Db,
  pin: Pin,
  notifications: NewNotification[],
  now: number,
): Promise<NewNotification[]> {
  if (notifications.length === 0 || pin.headlineMin === null) return notifications;
  const answers = db
    .selectFrom('notifications')
    .select('userId')
    .where('userId', '=', anyOf(notifications.map(({ userId }) => userId)))
    .where((eb) => eb.and({ kind: 'ask_answered', targetId: pin.id, waitMin: pin.headlineMin }))
    .where('createdAt', '>', now - MINUTE);
  const answered = new Set((await fetchInBulk(db, answers)).map(({ userId }) => userId));
  return notifications.filter(({ userId }) => !answered.has(userId));
}

function word(
  alert: NonNullable<AlertDecision['alert']>,
  pin: Pin,
  now: number,
): Omit<NewNotification, 'userId'> {
  if (alert.kind === 'line_started') return { ...alert, text: wordStart(pin) };
  if (alert.kind !== 'line_ended') {
    return { ...alert, text: wordAlert(alert, pin), waitMin: pin.headlineMin };
  }
  return { ...alert, text: pin.endedReason ? describeEnding(pin, now) : 'This line has ended' };
}

/** Most savers of a line come to remember the same thing, so they are written together. */
async function rememberDecisions(
  db: Db,
  line: LineRow,
  decided: (AlertDecision & { save: Saver })[],
): Promise<void> {
  const changed = decided.filter(
    ({ save, baselineMin, limitMet }) =>
      baselineMin !== save.baselineMin || limitMet !== save.limitMet,
  );
  const groups = groupBy(changed, (one) =>
    [one.save.targetType, one.baselineMin, one.limitMet].join(),
  );
  for (const alike of groups.values()) {
    const [{ baselineMin, limitMet, save: first }] = alike;
    await inBatches(alike, SAVES_PER_UPDATE, (batch) =>
      db
        .updateTable('saves')
        .set({ baselineMin, limitMet })
        .where('targetId', '=', first.targetType === 'place' ? line.place.id : line.id)
        .where('userId', '=', anyOf(batch.map(({ save }) => save.userId)))
        .execute(),
    );
  }
}
