import type { Place } from '../../../../core/contract/places';
import type { AppContext } from '../../../context';
import { Twins } from '../../../data/twins';
import { fetchInBulk } from '../../../db/sql';
import type { Tx } from '../../../db/transact';
import { inBatches } from '../../../inBatches';
import { mergePlace } from '../placeWrites';

const PLACES_PER_TURN = 500;

/** Users may have named a place before any file listed it. Theirs gives way to the imported one. */
export async function foldNamedPlaces(
  context: AppContext,
  tx: Tx,
  imported: readonly Place[],
): Promise<void> {
  const named = await fetchInBulk(
    tx.db,
    tx.db
      .selectFrom('places')
      .select(['id', 'name', 'address', 'lat', 'lon', 'kind'])
      .where((eb) => eb.and({ source: 'pin', hidden: false, mergedInto: null })),
  );
  if (named.length === 0) return;
  const twins = new Twins([]);
  await inBatches(imported, PLACES_PER_TURN, (batch) => batch.forEach((each) => twins.add(each)));
  await inBatches(named, PLACES_PER_TURN, async (batch) => {
    for (const place of batch) {
      const twin = twins.find(place);
      if (twin) await mergePlace(context, tx, place.id, twin.id);
    }
  });
}
