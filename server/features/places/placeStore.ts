import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type QueryResult } from 'kysely';
import { NIL } from 'uuid';
import type { Place } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { lockKey, rowsOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';
import { inBatches } from '../../inBatches';

interface Page {
  places: Place[] | null;
  lastId: string | null;
}

/** Small enough that the embedded database, which runs on the event loop, holds it only briefly. */
const BATCH_SIZE = 500;

/** Keeps the directory in step with imports, whichever process makes them, and with the map. */
export function followPlaces({ liveMap, changes, db, places }: AppContext): void {
  const load = async (): Promise<void> => {
    const added = await groupedByBeginning(importedPlaces(db), ({ id }) => !places.get(id));
    await inBatches(added, BATCH_SIZE, (batch) => places.add(batch));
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
  batches: AsyncIterable<Place[]>,
  isWanted: (place: Place) => boolean,
): Promise<Place[]> {
  const groups = new Map<string, Place[]>();
  for await (const batch of batches) {
    for (const place of batch.filter(isWanted)) {
      const beginning = place.name.slice(0, 3).toLowerCase();
      const group = groups.get(beginning) ?? [];
      group.push(place);
      groups.set(beginning, group);
    }
  }
  return [...groups.keys()].sort().flatMap((beginning) => groups.get(beginning) ?? []);
}

/**
 * Pages by id alone: with `source` in the condition, a table without statistics is sorted anew for
 * each page. A page comes as one JSON value, which halves the embedded database's time.
 */
export async function* importedPlaces(db: Db): AsyncGenerator<Place[]> {
  let after: string | null | undefined = NIL;
  while (after) {
    const { rows }: QueryResult<Page> = await sql<Page>`
      select json_agg(place) filter (where source = 'import') as places,
        max(page.id::text collate "C") as "lastId"
      from (select * from places where id > ${after} order by id limit ${BATCH_SIZE}) page,
        lateral (select id, name, address, lat, lon, kind) place`.execute(db);
    yield rows[0]?.places ?? [];
    after = rows[0]?.lastId;
    await nextTurn();
  }
}

/** Stores all of the places or none. Rows are only ever added, so no line loses its place. */
export async function storePlaces(context: AppContext, places: readonly Place[]): Promise<void> {
  if (places.length === 0) return;
  await transact(context, async (tx) => {
    await lockKey(tx.db, 'places');
    await inBatches(places, BATCH_SIZE, (batch) =>
      sql`
        insert into places (id, name, address, lat, lon, kind, source)
        select id, name, address, lat, lon, kind, 'import' from ${rowsOf('places', batch)}
        on conflict (id) do nothing`.execute(tx.db),
    );
    tx.announce({ kind: 'places' });
  });
}
