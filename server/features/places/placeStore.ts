import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type QueryResult } from 'kysely';
import { NIL } from 'uuid';
import type { Place } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';

interface Page {
  places: Place[] | null;
  lastId: string | null;
}

/** Small enough that the embedded database, which runs on the event loop, holds it only briefly. */
const BATCH_SIZE = 1000;

/** Keeps the directory in step with imports, whichever process makes them, and with the map. */
export function followPlaces({ board, changes, db, places }: AppContext): void {
  const load = async (): Promise<void> => {
    for await (const batch of importedPlaces(db)) places.add(batch);
  };
  changes.onResync(load);
  changes.on('places', load);
  board.onChange((entry, previous = entry) => {
    for (const { id } of [entry.line.place, previous.line.place])
      places.setHasLiveLine(id, board.hasLiveLineAt(id));
  });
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
    for (let start = 0; start < places.length; start += BATCH_SIZE) {
      const batch = JSON.stringify(places.slice(start, start + BATCH_SIZE));
      await sql`
        insert into places (id, name, address, lat, lon, kind, source)
        select id, name, address, lat, lon, kind, 'import'
        from json_populate_recordset(null::places, ${batch}::text::json)
        on conflict (id) do nothing`.execute(tx.db);
      await nextTurn();
    }
    tx.announce({ kind: 'places' });
  });
}
