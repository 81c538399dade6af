import type { Ask } from '../../../core/contract/asks';
import { isAboutSpot, isSameCrowd, SAME_CROWD_M, wordAnswer } from '../../../core/rules/asks';
import { bboxAround, isNearEnoughToReport, type Point } from '../../../core/rules/geo';
import { nameLine } from '../../../core/rules/lineName';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk } from '../../db/sql';
import type { Tx } from '../../db/transact';
import { toPin, type LineRow } from '../lines/pin';
import { storeNotifications, type NewNotification } from '../notifications/storeNotifications';

/** A report answers the asks about its line, and those at its place that have no other live line. */
export function asksAnsweredByReport({ openAsks, liveMap }: AppContext, line: LineRow): Ask[] {
  return openAsks
    .about(line.place.id)
    .filter(({ lineId }) => lineId === null || lineId === line.id || !liveMap.pin(lineId));
}

/**
 * A new line also explains a crowd at its door, and the ask that it names. One that has closed or is
 * too far away is passed over, since the line is worth having anyway.
 */
export function asksAnsweredByNewLine(
  context: AppContext,
  line: LineRow,
  { askId, ...creator }: Point & { askId?: string },
): Ask[] {
  const { openAsks } = context;
  const atItsDoor = openAsks
    .within(bboxAround(line.place, SAME_CROWD_M))
    .filter((ask) => isAboutSpot(ask) && isSameCrowd(ask, line.place));
  const named = askId ? openAsks.get(askId) : undefined;
  const isNear = named && [creator, line.place].every((at) => isNearEnoughToReport(at, named));
  return [...asksAnsweredByReport(context, line), ...atItsDoor, ...(isNear ? [named] : [])];
}

/**
 * Closes asks with a line as their answer. It shares the answer's commit, so each asker is told
 * exactly once. Those who answered are not told.
 */
export async function answerAsks(
  { clock }: AppContext,
  tx: Tx,
  asks: readonly Ask[],
  line: LineRow,
  answererIds: readonly (string | null)[],
): Promise<void> {
  if (asks.length === 0) return;
  const answered = await tx.db
    .updateTable('asks')
    .set({ answerLineId: line.id })
    .where('id', '=', anyOf(asks.map(({ id }) => id)))
    .where((eb) => eb.and({ answerLineId: null, hidden: false }))
    .returning(['id', 'placeId'])
    .execute();

  const now = clock.now();
  const pin = toPin(line, now);
  const byUser = new Map<string | null, NewNotification>();
  for (const ask of answered) {
    const text = wordAnswer(ask, pin, now);
    for (const { userId } of await lockAskers(tx, ask.id))
      byUser.set(userId, { userId, kind: 'ask_answered', text, waitMin: pin.headlineMin });
    tx.announce({ kind: 'ask', id: ask.id });
  }
  for (const userId of answererIds) byUser.delete(userId);
  await storeNotifications(tx, { id: line.id, title: nameLine(pin) }, [...byUser.values()], now);
}

/** The lock leaves out an account that is being deleted, which would make the answer fail. */
function lockAskers({ db }: Tx, askId: string): Promise<{ userId: string }[]> {
  return fetchInBulk(
    db,
    db
      .selectFrom('askers')
      .innerJoin('users', 'users.id', 'askers.userId')
      .select('userId')
      .where('askId', '=', askId)
      .forKeyShare('users'),
  );
}
