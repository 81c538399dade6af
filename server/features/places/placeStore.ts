import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import { NIL } from 'uuid';
import { type Place, PLACE_DETAILS, type PlaceDetails } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { anyOf, fetchInBulk, rowsOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';
import type { StoredPlace } from './placeDirectory';

type PlaceRow = Place & Omit<StoredPlace, 'place'> & { details: PlaceDetails | null };

/** Small enough that the embedded database, which runs on the event loop, holds it only briefly. */
const BATCH_SIZE = 500;

/** Keeps the directory in step with the table, whichever process writes to it, and with the map. */
export function followPlaces({ liveMap, changes, db, places }: AppContext): void {
  const take = (batch: readonly StoredPlace[]): void => batch.forEach((row) => places.take(row));
  const load = async (): Promise<void> =>
    inBatches(await groupedByBeginning(storedPlaces(db)), BATCH_SIZE, take);
  changes.onResync(load);
  changes.on('places', load);
  changes.on('place', async (changed) =>
    take(await readPlaces(db, sql`where id = ${anyOf(changed.map(({ id }) => id))}`)),
  );
  liveMap.onChange((entry, previous = entry) => {
    for (const { id } of [entry.line.place, previous.line.place])
      places.setHasLiveLine(id, liveMap.hasLiveLineAt(id));
  });
}

/**
 * Names that begin alike then lie side by side in the index, where one search reads them all.
 * Sorting would do the same, but not without holding the event loop.
 */
async function groupedByBeginning(batches: AsyncIterable<StoredPlace[]>): Promise<StoredPlace[]> {
  const groups = new Map<string, StoredPlace[]>();
  for await (const batch of batches) {
    for (const stored of batch) {
      const beginning = stored.place.name.slice(0, 3).toLowerCase();
      const group = groups.get(beginning) ?? [];
      group.push(stored);
      groups.set(beginning, group);
    }
  }
  return [...groups.keys()].sort().flatMap((beginning) => groups.get(beginning) ?? []);
}

export async function* storedPlaces(db: Db): AsyncGenerator<StoredPlace[]> {
  for (let after: string | undefined = NIL; after; await nextTurn()) {
    const page: StoredPlace[] = await readPlaces(
      db,
      sql`where id > ${after} order by id limit ${BATCH_SIZE}`,
    );
    yield page;
    after = page.at(-1)?.place.id;
  }
}

async function readPlaces(db: Db, which: RawBuilder<unknown>): Promise<StoredPlace[]> {
  const rows = await fetchInBulk(
    db,
    sql<PlaceRow>`(
      select id, name, address, lat, lon, kind, details,
        source = 'pin' as "isNamed", retired, hidden, "mergedInto", version
      from places ${which}
    )`,
  );
  return rows.map((row) => {
    const { id, name, address, lat, lon, kind, isNamed, retired, hidden, mergedInto, version } =
      row;
    const place = { id, name, address, lat, lon, kind, ...row.details };
    return { place, isNamed, retired, hidden, mergedInto, version };
  });
}

/** Adds places to search. One that is stored already keeps its name and position, and takes the new details. */
export async function storePlaces(tx: Tx, places: readonly Place[]): Promise<void> {
  await inBatches(places, BATCH_SIZE, (batch) => {
    const rows = batch.map((place) => ({ ...place, details: detailsOf(place) }));
    return sql`
      insert into places (id, name, address, lat, lon, kind, details, source)
      select id, name, address, lat, lon, kind, details, 'import' from ${rowsOf('places', rows)}
      on conflict (id) do update set details = excluded.details, retired = false`.execute(tx.db);
  });
  if (places.length > 0) tx.announce({ kind: 'places' });
}

/** Takes places out of search. Their rows stay, for the lines and saves that name them. */
export async function retirePlaces(tx: Tx, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await tx.db.updateTable('places').set({ retired: true }).where('id', '=', anyOf(ids)).execute();
  tx.announce({ kind: 'places' });
}

export function hasSameDetails(place: Place, other: Place | undefined): boolean {
  return !!other && PLACE_DETAILS.every((detail) => place[detail] === other[detail]);
}

function detailsOf(place: Place): PlaceDetails | null {
  const known = PLACE_DETAILS.filter((detail) => place[detail]);
  return known.length > 0 ? Object.fromEntries(known.map((key) => [key, place[key]])) : null;
}
