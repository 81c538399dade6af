import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import { daySchema, idSchema } from '../../../core/contract/fields';
import type { Itinerary, ItineraryPage } from '../../../core/contract/itineraries';
import { toIsoOrNull } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import type { StoredStop } from '../../db/rows/plans';
import type { Db, Row } from '../../db/tables';
import { loadDestinations } from '../../records/destinations/destinations';

export type StoredItinerary = Row<'itineraries'> & { stops: StoredStop[] };

const cursorSchema = z.tuple([daySchema, idSchema]);

export async function listItineraries(
  db: Db,
  userId: string,
  cursor?: string,
): Promise<ItineraryPage> {
  const fetched = await db
    .selectFrom('itineraries')
    .select(['id', 'name', 'date', 'version'])
    .select(
      sql<number>`(select count(*) from stops where "itineraryId" = itineraries.id)`.as(
        'stopCount',
      ),
    )
    .where('userId', '=', userId)
    .$call(orderByKey([sql`date`, sql`id`], 'desc', readCursor(cursor, cursorSchema)))
    .execute();
  const { rows, nextCursor } = toPage(fetched, ({ date, id }) => [date, id]);
  return { itineraries: rows, nextCursor };
}

/** Null if the id is free. Someone else's itinerary is refused as if it did not exist. */
export async function readItinerary(
  db: Db,
  id: string,
  userId: string,
): Promise<StoredItinerary | null> {
  const itinerary = await db
    .selectFrom('itineraries')
    .selectAll()
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('stops')
          .select(['targetType', 'targetId', 'formerName', 'plannedAt', 'checkedInAt'])
          .where('itineraryId', '=', id)
          .orderBy('position'),
      ).as('stops'),
    )
    .where('id', '=', id)
    .executeTakeFirst();
  if (itinerary && itinerary.userId !== userId) throw itineraryNotFound();
  return itinerary ?? null;
}

export async function showItinerary(
  context: AppContext,
  id: string,
  userId: string,
): Promise<Itinerary> {
  const itinerary = await readItinerary(context.db, id, userId);
  if (!itinerary) throw itineraryNotFound();
  return toItinerary(context, context.db, itinerary);
}

export async function toItinerary(
  context: AppContext,
  db: Db,
  { id, name, date, version, stops }: StoredItinerary,
): Promise<Itinerary> {
  const show = await loadDestinations(context, db, stops);
  return {
    id,
    name,
    date,
    version,
    stopCount: stops.length,
    stops: stops.map((stop, order) => ({
      ...show(stop),
      order,
      plannedAt: toIsoOrNull(stop.plannedAt),
      checkedIn: stop.checkedInAt !== null,
    })),
  };
}

export function itineraryNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This itinerary is no longer available' });
}
