import { LIMITS } from '../../../core/contract/limits';
import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';
import { withdrawAsks } from '../../features/asks/reviseAsks';
import { hideFinishesBy } from '../../features/finishes/writeFinishes';
import { closeCase, openCase, settleCases } from '../../records/cases/cases';
import { findItem, readItems } from '../../records/cases/items';
import { lockAnyLine } from '../../records/lines/lineStore';
import { reviseReports } from '../../records/lines/reportWrites';
import { reportsBy } from '../../records/people/reportsBy';
import { recheckReviewers } from '../../records/reviews/tallies';
import { isHiddenByFlags, setHidden } from './visibility';

/** Dismisses a person's pending flags, hides their reports and finishes, and withdraws their asks. */
export async function undoPerson(context: AppContext, tx: Tx, personId: string): Promise<void> {
  await dismissFlagsBy(context, tx, personId);
  await hideReportsBy(context, tx, personId);
  await hideFinishesBy(context, tx, personId);
  const accounts = tx.db.selectFrom('users').select('id').where('personId', '=', personId);
  for (const { id } of await accounts.execute()) await withdrawAsks(tx, { userId: id });
}

/** A line or an ask comes back if it would not have been hidden without them. */
async function dismissFlagsBy(context: AppContext, tx: Tx, personId: string): Promise<void> {
  const now = context.clock.now();
  const dismissed = await tx.db
    .updateTable('flags')
    .set({ resolvedAt: now })
    .where((eb) => eb.and({ personId, resolvedAt: null }))
    .returning('targetId')
    .execute();
  const targetIds = dismissed.map(({ targetId }) => targetId);
  for (const held of await settleCases(tx.db, targetIds)) {
    if (!isHiddenByFlags(held.targetType) || held.state !== 'held') continue;
    if (held.flagCount >= LIMITS.flagsToHideLine) continue;
    const item = await findItem(tx.db, held);
    await setHidden(context, tx, item, false);
    const isStillInQuestion = held.flagCount > 0 || held.cause !== null;
    await (isStillInQuestion ? openCase : closeCase)(tx.db, { ...item, hidden: false }, now);
  }
}

/** Each goes on file as hidden, so that it can be restored. */
async function hideReportsBy(context: AppContext, tx: Tx, personId: string): Promise<void> {
  for (const [lineId, reportIds] of await reportsBy(tx.db, personId)) {
    const line = await lockAnyLine(context, tx, lineId);
    const targets = reportIds.map((targetId) => ({ targetType: 'report' as const, targetId }));
    const visible = [...(await readItems(tx.db, targets)).values()].filter(({ hidden }) => !hidden);
    if (visible.length === 0) continue;
    const ids = visible.map(({ targetId }) => targetId);
    const revised = await reviseReports(context, tx, line, { ids }, { hidden: true });
    const authorIds = visible.map(({ authorId }) => authorId);
    await recheckReviewers(context, tx, revised, authorIds);
    for (const report of visible) {
      await closeCase(tx.db, { ...report, hidden: true }, context.clock.now());
      tx.announce({ kind: 'removed', targetType: 'report', targetId: report.targetId, lineId });
    }
  }
}
