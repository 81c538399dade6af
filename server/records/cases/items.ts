import { sql, type RawBuilder } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { Target, TargetType } from '../../../core/contract/targets';
import { anyOf } from '../../db/sql';
import type { Db } from '../../db/tables';
import { isSuspended } from '../people/people';

/** Anything a user wrote, seen the same way whatever its type. */
export interface Item extends Target {
  authorId: string | null;
  authorName: string | null;
  authorSuspended: boolean;
  /** Null once the account is deleted, except on a report. */
  personId: string | null;
  lineId: string | null;
  hidden: boolean;
  excerpt: string;
}

const ITEM_QUERIES: Record<TargetType, RawBuilder<unknown>> = {
  line: sql`select id, "createdBy", id, hidden, concat_ws(' · ', title, place ->> 'name', nullif(place ->> 'address', ''), description)
    from lines where not deleted and "mergedInto" is null`,
  event: sql`select id, "createdBy", null::uuid, hidden, concat_ws(' · ', title, place ->> 'name', nullif(place ->> 'address', ''), description) from events`,
  message: sql`select id, "userId", "lineId", hidden, text from messages`,
  review: sql`select id, "userId", "lineId", hidden, concat_ws(' · ', stars || ' of 5 stars', text)
    from reviews where not superseded`,
  report: sql`select id, "userId", "lineId", hidden,
    concat_ws(' · ', case when ended then 'Line ended' else "waitMin" || ' min' end, note)
    from reports where not withdrawn`,
  place: sql`select id, null::uuid, null::uuid, hidden, concat_ws(' · ', name, nullif(address, ''))
    from places where "mergedInto" is null`,
  ask: sql`select id, "createdBy", "lineId", hidden, concat_ws(' · ',
    coalesce('How long is it now at ' || "placeName" || '?', 'What''s that line?'),
    'About ' || "peopleCount" || ' people', nullif(address, '')) from asks`,
  name: sql`select id, id, null::uuid, false, "displayName" from users`,
};

/** The first release's deleted accounts left their reports under one empty id, which is nobody's. */
const PERSON_ID = sql`coalesce(users."personId", (
  select nullif("personId", '00000000-0000-0000-0000-000000000000') from reports where id = "targetId"
))`;

/** By id. Those that no longer exist are left out. */
export async function readItems(db: Db, targets: readonly Target[]): Promise<Map<string, Item>> {
  const items = new Map<string, Item>();
  for (const type of new Set(targets.map(({ targetType }) => targetType))) {
    const ids = targets
      .filter(({ targetType }) => targetType === type)
      .map(({ targetId }) => targetId);
    const { rows } = await sql<Item>`
      select item.*, ${type}::text as "targetType", "displayName" as "authorName",
        ${PERSON_ID} as "personId", ${isSuspended(PERSON_ID)} as "authorSuspended"
      from (${ITEM_QUERIES[type]}) item ("targetId", "authorId", "lineId", hidden, excerpt)
      left join users on users.id = "authorId"
      where "targetId" = ${anyOf(ids)}
    `.execute(db);
    for (const item of rows) items.set(item.targetId, item);
  }
  return items;
}

export async function findItem(db: Db, target: Target): Promise<Item> {
  const item = (await readItems(db, [target])).get(target.targetId);
  if (!item) throw new Refusal('NOT_FOUND');
  return item;
}
