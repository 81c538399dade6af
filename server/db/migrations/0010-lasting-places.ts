import { sql, type Kysely } from 'kysely';
import type { Place } from '../../../core/contract/places';
import { bundledPlaces } from '../../data/bundledPlaces';
import { withId } from '../../data/placeId';
import { Twins } from '../../data/twins';

const SCHEMA = `
alter table places
  add hidden boolean not null default false,
  add "mergedInto" uuid,
  add version int not null default 0;
create index on places ("mergedInto") where "mergedInto" is not null;
`;

/** Dropped pins with a line become places, so those that name one place are folded into it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql.raw(SCHEMA).execute(db);
  const folds = await findFolds(db);
  await sql`
    with folds as (
      select * from unnest(${[...folds.keys()]}::uuid[], ${[...folds.values()]}::uuid[]) pairs (pin, twin)
    ),
    folded as (update places set "mergedInto" = twin, version = 1 from folds where id = pin)
    update lines set place = jsonb_set(place, '{id}', to_jsonb(twin)), version = version + 1
    from folds where place ->> 'id' = pin::text
  `.execute(db);
}

/** Each pin's twin, by id. Of several pins for one place, the first that had a line stays. */
async function findFolds(db: Kysely<unknown>): Promise<Map<string, string>> {
  const folds = new Map<string, string>();
  const { rows: pins } = await sql<Place>`
    select places.id, name, address, lat, lon, kind
    from places join lines on place ->> 'id' = places.id::text
    where source = 'pin' and not lines.hidden and not deleted and lines."mergedInto" is null
    group by places.id order by min("createdAt"), places.id
  `.execute(db);
  if (pins.length === 0) return folds;

  const { rows: imported } = await sql<Place>`
    select id, name, address, lat, lon, kind from places where source = 'import' and not retired order by id
  `.execute(db);
  const known = new Twins([...bundledPlaces.map(withId), ...imported]);
  for (const pin of pins) {
    const twin = known.find(pin);
    if (twin) folds.set(pin.id, twin.id);
    else known.add(pin);
  }
  return folds;
}
