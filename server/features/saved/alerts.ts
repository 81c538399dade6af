import { isDeepStrictEqual } from 'node:util';
import { estimateWait, ROUGH_WINDOW } from '../../../core/rules/estimate';
import { waitsOf } from '../../../core/rules/lineState';
import { lineStatus } from '../../../core/rules/lineStatus';
import { decideAlert, type LineReading } from '../../../core/rules/savedAlerts';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';
import { readLines } from '../../records/lines/lineStore';
import { updateLine } from '../../records/lines/lineWrites';
import { isListed, type LineRow } from '../../records/lines/pin';
import {
  storeNotifications,
  type NewNotification,
} from '../../records/notifications/storeNotifications';

type AlertState = Row<'lineAlerts'>;

const SAVES_PER_UPDATE = 1000;

export function followSavedLines({ liveMap, changes, alerts, db, clock }: AppContext): void {
  liveMap.onChange(({ line }) => line.wasSaved && changes.isInStep && alerts.add(line.id));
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
      const isBehind = !line || !isDeepStrictEqual(alerted, alertStateOf(line, clock.now()).state);
      if (isBehind) alerts.add(alerted.lineId);
    }
  });
}

/** Starts alerts for a locked line, from how it stands now. */
export async function trackLine(context: AppContext, tx: Tx, line: LineRow): Promise<void> {
  if (line.wasSaved) return;
  await tx.db
    .insertInto('lineAlerts')
    .values(alertStateOf(line, context.clock.now()).state)
    .execute();
  await updateLine(context, tx, line.id, { wasSaved: true });
}

/** Alerts and the state they were raised for commit together, so each is stored once. */
export function alertSavers(context: AppContext, lineId: string): Promise<void> {
  return transact(context, async (tx) => {
    const alerted = await tx.db
      .selectFrom('lineAlerts')
      .selectAll()
      .where('lineId', '=', lineId)
      .forUpdate()
      .executeTakeFirst();
    const [line] = await readLines(tx.db, [lineId]);
    if (!alerted || !line || !isListed(line)) return;
    const now = context.clock.now();
    const { state, isRough } = alertStateOf(line, now);
    // A rough estimate is old news, and nobody should set out on the strength of it.
    if (isRough) return;

    // The gap with no estimate may have passed while nothing was watching.
    const hasLapsed = alerted.estimateAt !== null && now - alerted.estimateAt > ROUGH_WINDOW;
    const before = { ended: alerted.ended, estimateMin: hasLapsed ? null : alerted.estimateMin };
    const isWritten = line.version !== alerted.version;
    if (before.ended !== state.ended || before.estimateMin !== state.estimateMin) {
      await raiseAlerts(
        tx,
        { ...line, changedBy: isWritten ? line.changedBy : null },
        before,
        state,
        now,
      );
    } else if (!isWritten) {
      return;
    }
    await tx.db.updateTable('lineAlerts').set(state).where('lineId', '=', lineId).execute();
  });
}

export function alertStateOf(line: LineRow, now: number): { state: AlertState; isRough: boolean } {
  const ended = lineStatus(line, now) === 'ended';
  const estimate = ended ? null : estimateWait(waitsOf(line.recentReports), now);
  return {
    state: {
      lineId: line.id,
      version: line.version,
      ended,
      estimateMin: estimate?.minutes ?? null,
      estimateAt: estimate?.at ?? null,
    },
    isRough: estimate?.rough ?? false,
  };
}

async function raiseAlerts(
  tx: Tx,
  line: LineRow,
  before: LineReading,
  after: LineReading,
  now: number,
): Promise<void> {
  const saves = await fetchInBulk(
    tx.db,
    tx.db
      .selectFrom('saves')
      .innerJoin('users', 'users.id', 'saves.userId')
      .select(['userId', 'baselineMin', 'alertUnderMin', 'muted', 'notifySaved'])
      .where((eb) => eb.and({ targetId: line.id, targetType: 'line' })),
  );

  const notifications: NewNotification[] = [];
  const rebased = new Map<number | null, string[]>();
  for (const save of saves) {
    const { userId } = save;
    const { alert, baselineMin } = decideAlert(save, before, after);
    if (baselineMin !== save.baselineMin) {
      const userIds = rebased.get(baselineMin) ?? [];
      userIds.push(userId);
      rebased.set(baselineMin, userIds);
    }
    if (alert && save.notifySaved && !save.muted && userId !== line.changedBy) {
      notifications.push({ userId, ...alert, waitMin: after.estimateMin });
    }
  }

  for (const [baselineMin, userIds] of rebased) {
    await inBatches(userIds, SAVES_PER_UPDATE, (batch) =>
      tx.db
        .updateTable('saves')
        .set({ baselineMin })
        .where('targetId', '=', line.id)
        .where('userId', '=', anyOf(batch))
        .execute(),
    );
  }
  await storeNotifications(tx, line, notifications, now);
}
