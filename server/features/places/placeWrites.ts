import { sql, type Updateable } from 'kysely';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import type { Target } from '../../../core/contract/targets';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db, Tables } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { updateLine } from '../../records/lines/lineWrites';
import { findPlace, placeNotFound } from '../../records/places/findPlace';
import { lockLinesAt, trackLinesAt } from '../../records/places/savedPlaces';
import { moveSaves } from '../../records/saves/moveSaves';
import { BUNDLED_PLACES, NEAR } from './placeDirectory';

/** A bundled place has no row until a flag or a moderator needs one. */
export async function storeIfBundled(db: Db, { targetType, targetId }: Target): Promise<void> {
  const place = targetType === 'place' && BUNDLED_PLACES.find(({ id }) => id === targetId);
  if (!place) return;
  await db
    .insertInto('places')
    .values({ ...place, source: 'bundle' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updatePlace(
  tx: Tx,
  id: string,
  changes: Omit<Updateable<Tables['places']>, 'version'>,
): Promise<void> {
  await tx.db
    .updateTable('places')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', id)
    .execute();
  tx.announce({ kind: 'place', id });
}

/** Its lines move too: a wrong position refuses the reports of those who stand at the right one. */
export async function movePlace(context: AppContext, tx: Tx, id: string, to: Point): Promise<void> {
  if (!isInsideCity(to)) throw new Refusal('OUTSIDE_CITY');
  const { address } = findPlace(context, id);
  const site = { ...to, address: NEAR.test(address) ? context.places.addressNear(to) : address };
  await updatePlace(tx, id, site);
  for (const line of await lockLinesAt(context, tx, id))
    await updateLine(context, tx, line.id, { place: JSON.stringify({ ...line.place, ...site }) });
}

/** Gives one place's lines and saves to another, and leaves the first as a redirect. */
export async function mergePlace(
  context: AppContext,
  tx: Tx,
  fromId: string,
  intoId: string,
): Promise<void> {
  const { db } = tx;
  if (intoId === fromId) throw invalidFields({ intoId: 'A place cannot be merged into itself' });
  // Two merges in opposite directions would otherwise make a circle.
  await lockKey(db, intoId);
  const target = db.selectFrom('places').select('mergedInto').where('id', '=', intoId);
  if ((await target.executeTakeFirst())?.mergedInto) throw placeNotFound();

  for (const { id, place } of await lockLinesAt(context, tx, fromId))
    await updateLine(context, tx, id, { place: JSON.stringify({ ...place, id: intoId }) });

  // Earlier redirects are pointed straight at the new target, so no chain ever forms.
  const redirects = db.selectFrom('places').select('id').where('mergedInto', '=', fromId);
  for (const { id } of [...(await redirects.execute()), { id: fromId }])
    await updatePlace(tx, id, { mergedInto: intoId });

  await moveSaves(db, 'place', fromId, intoId);
  await trackLinesAt(context, tx, intoId);
  tx.announce({ kind: 'removed', targetType: 'place', targetId: fromId, lineId: null });
}
