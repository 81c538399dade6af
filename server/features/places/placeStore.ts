import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { NIL } from 'uuid';
import type { Place } from '../../../core/contract/places';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Db } from '../../db/tables';
import { transact } from '../../db/transact';

/** Small enough that the embedded database, which runs on the event loop, holds it only briefly. */
const BATCH_SIZE = 1000;

/** Keeps the directory in step with imports, whichever process makes them, and with the map. */
export function followPlaces({ board, changes, db, places }: AppContext): void {
  const load = async (): Promise<void> => {
    for await (const batch of importedPlaces(db)) places.add(batch);
  };
  changes.onResync(load);
  changes.on('places', load);
  board.onChange(({ line }) => places.noteLineAt(line.place.id));
}

export async function* importedPlaces(db: Db): AsyncGenerator<Place[]> {
  for (let after: string | undefined = NIL; after;) {
    const batch: Place[] = await db
      .selectFrom('places')
      .select(['id', 'name', 'address', 'lat', 'lon', 'kind'])
      .where('source', '=', 'import')
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    yield batch;
    after = batch[BATCH_SIZE - 1]?.id;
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
