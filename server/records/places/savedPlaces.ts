import { sql } from 'kysely';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Tx } from '../../db/transact';
import { lockLines } from '../lines/lineStore';
import type { LineRow } from '../lines/pin';
import { trackFromStart, trackLine } from '../lines/trackedLines';

// Every line at a saved place is tracked for alerts. Saving a place and adding a line there take
// turns, so that whichever comes second sees the first.

/** Locks a place against new lines, and those that it has, hidden ones too. */
export async function lockLinesAt(
  context: AppContext,
  tx: Tx,
  placeId: string,
): Promise<LineRow[]> {
  await lockKey(tx.db, placeId);
  const lines = await tx.db
    .selectFrom('lines')
    .select('id')
    .where(sql`place ->> 'id'`, '=', placeId)
    .where((eb) => eb.and({ deleted: false, mergedInto: null }))
    .execute();
  const ids = lines.map(({ id }) => id);
  const locked = await lockLines(context, tx, ids);
  return [...locked].flatMap(([id, line]) =>
    line.id === id && line.place.id === placeId ? line : [],
  );
}

/** For a place that has gained a saver. */
export async function trackLinesAt(context: AppContext, tx: Tx, placeId: string): Promise<void> {
  for (const line of await lockLinesAt(context, tx, placeId)) await trackLine(context, tx, line);
}

/** For a locked line that has just come to its place. Gives the line as it then stands. */
export async function tellPlaceSavers(
  context: AppContext,
  tx: Tx,
  line: LineRow,
): Promise<LineRow> {
  await lockKey(tx.db, line.place.id);
  const save = await tx.db
    .selectFrom('saves')
    .select('userId')
    .where((eb) => eb.and({ targetId: line.place.id, targetType: 'place' }))
    .limit(1)
    .executeTakeFirst();
  return save ? trackFromStart(context, tx, line) : line;
}
