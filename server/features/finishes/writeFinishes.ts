import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../core/contract/errors';
import type { FinishedLine, NewFinish } from '../../../core/contract/finishes';
import type { Line } from '../../../core/contract/lines';
import { judgeFinish } from '../../../core/inLine/finishing';
import {
  canWithdrawReport,
  type LimitedWrite,
  REPORT_COOLDOWN,
} from '../../../core/rules/reporting';
import type { AppContext } from '../../context';
import type { Db, Row } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import type { Created } from '../../http/api';
import { lockAnyLine, lockLine } from '../../records/lines/lineStore';
import { presentLine } from '../../records/lines/presentLine';
import { lockUser } from '../../records/people/lockUser';
import { reusedId } from '../../records/people/writeLedger';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { publishFinishes } from './lastThrough';

export async function fileFinish(
  context: AppContext,
  viewer: Viewer,
  lineId: string,
  { id = randomUUID(), waitedMin, ...position }: NewFinish,
): Promise<Created<FinishedLine>> {
  const { id: userId, personId } = viewer;
  const { isNew, line, toldCount } = await transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    const line = await lockLine(context, tx, lineId);
    const first = await readFinish(tx.db, id);
    if (first) {
      const isSame =
        first.userId === userId && first.lineId === line.id && first.waitedMin === waitedMin;
      if (!isSame) throw reusedId();
      return { isNew: false, line, toldCount: first.toldCount };
    }

    const createdAt = context.clock.now();
    const earlier = await recentFinishes(tx.db, { lineId: line.id, personId }, createdAt);
    judgeFinish(line, earlier, { ...position, personId }, createdAt);
    const toldCount = context.audience.countOthers(line.id, viewer);
    await tx.db
      .insertInto('finishes')
      .values({ id, lineId: line.id, userId, personId, waitedMin, toldCount, createdAt })
      .execute();
    return {
      isNew: true,
      line: await publishFinishes(context, tx, line.id, [viewer.id]),
      toldCount,
    };
  });
  return {
    isNew,
    value: { finishId: id, toldCount, ...(await presentLine(context, line, viewer)) },
  };
}

/** The row stays, hidden, as the cooldown lets only one replacement through. */
export async function withdrawFinish(
  context: AppContext,
  viewer: Viewer,
  id: string,
): Promise<Line> {
  const withdrawn = await transact(context, async (tx) => {
    const finish = await readFinish(tx.db, id);
    if (!finish) throw new Refusal('NOT_FOUND');
    requireAuthor(viewer, finish.userId);
    const line = await lockLine(context, tx, finish.lineId);
    if (finish.hidden) return line;
    if (!canWithdrawReport(finish.createdAt, context.clock.now()))
      throw new Refusal('FORBIDDEN', { message: 'A finish can be withdrawn for an hour only' });

    await tx.db
      .updateTable('finishes')
      .set({ hidden: true, withdrawn: true })
      .where('id', '=', id)
      .execute();
    return publishFinishes(context, tx, line.id, [viewer.id]);
  });
  return presentLine(context, withdrawn, viewer);
}

export async function hideFinishesBy(context: AppContext, tx: Tx, personId: string): Promise<void> {
  const lines = await tx.db
    .selectFrom('finishes')
    .select('lineId')
    .distinct()
    .where((eb) => eb.and({ personId, hidden: false }))
    .orderBy('lineId')
    .execute();
  for (const named of lines) {
    const { id: lineId } = await lockAnyLine(context, tx, named.lineId);
    const hidden = await tx.db
      .updateTable('finishes')
      .set({ hidden: true })
      .where((eb) => eb.and({ personId, lineId }))
      .returning('userId')
      .execute();
    const userIds = hidden.map(({ userId }) => userId);
    await publishFinishes(context, tx, lineId, userIds);
  }
}

function readFinish(db: Db, id: string): Promise<Row<'finishes'> | undefined> {
  return db.selectFrom('finishes').selectAll().where('id', '=', id).executeTakeFirst();
}

function recentFinishes(
  db: Db,
  whose: { lineId: string; personId: string },
  now: number,
): Promise<LimitedWrite[]> {
  return db
    .selectFrom('finishes')
    .select(['personId', 'createdAt', 'withdrawn'])
    .where((eb) => eb.and(whose))
    .where('createdAt', '>', now - REPORT_COOLDOWN)
    .orderBy('createdAt')
    .orderBy('seq')
    .execute();
}
