import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type QueryResult } from 'kysely';
import { NIL } from 'uuid';
import { type Place, PLACE_DETAILS, type PlaceDetails } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { anyOf, rowsOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import type { Tx } from '../../db/transact';
import { inBatches } from '../../inBatches';

export interface ImportedPlace {
  place: Place;
  /** No export lists it any more. Search leaves it out, but its id still works. */
  retired: boolean;
}

interface Page {
  places: (Place & { details: PlaceDetails | null; retired: boolean })[] | null;
  lastId: string | null;
}

/** Small enough that the embedded database, which runs on the event loop, holds it only briefly. */
const BATCH_SIZE = 500;

/** Keeps the directory in step with imports, whichever process makes them, and with the map. */
export function followPlaces({ liveMap, changes, db, places }: AppContext): void {
  const load = async (): Promise<void> => {
    const isNews = ({ place, retired }: ImportedPlace): boolean =>
      retired ? !!places.get(place.id) : !hasSameDetails(place, places.get(place.id));
    await inBatches(await groupedByBeginning(importedPlaces(db), isNews), BATCH_SIZE, (batch) => {
      for (const { place, retired } of batch) {
        if (retired) places.remove(place.id);
        else places.put(place);
      }
    });
  };
  changes.onResync(load);
  changes.on('places', load);
  liveMap.onChange((entry, previous = entry) => {
    for (const { id } of [entry.line.place, previous.line.place])
      places.setHasLiveLine(id, liveMap.hasLiveLineAt(id));
  });
}

/**
 * Names that begin alike then lie side by side in the index, where one search reads them all.
 * Sorting would do the same, but not without holding the event loop.
 */
async function groupedByBeginning(
  batches: AsyncIterable<ImportedPlace[]>,
  isWanted: (imported: ImportedPlace) => boolean,
): Promise<ImportedPlace[]> {
  const groups = new Map<string, ImportedPlace[]>();
  for await (const batch of batches) {
    for (const imported of batch.filter(isWanted)) {
      const beginning = imported.place.name.slice(0, 3).toLowerCase();
      const group = groups.get(beginning) ?? [];
      group.push(imported);
      groups.set(beginning, group);
    }
  }
  return [...groups.keys()].sort().flatMap((beginning) => groups.get(beginning) ?? []);
}

/**
 * Pages by id alone: with `source` in the condition, a table without statistics is sorted anew for
 * each page. A page comes as one JSON value, which halves the embedded database's time.
 */
export async function* importedPlaces(db: Db): AsyncGenerator<ImportedPlace[]> {
  let after: string | null | undefined = NIL;
  while (after) {
    const { rows }: QueryResult<Page> = await sql<Page>`
      select json_agg(place) filter (where source = 'import') as places,
        max(page.id::text collate "C") as "lastId"
      from (select * from places where id > ${after} order by id limit ${BATCH_SIZE}) page,
        lateral (select id, name, address, lat, lon, kind, details, retired) place`.execute(db);
    yield (rows[0]?.places ?? []).map(
      ({ id, name, address, lat, lon, kind, details, retired }) => ({
        place: { id, name, address, lat, lon, kind, ...details },
        retired,
      }),
    );
    after = rows[0]?.lastId;
    await nextTurn();
  }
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
