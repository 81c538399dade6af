import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import type { Itinerary, ItineraryInput } from '../../../core/contract/itineraries';
import { LIMITS } from '../../../core/contract/limits';
import { canCheckIn } from '../../../core/rules/checkIn';
import type { AppContext } from '../../context';
import type { StoredStop } from '../../db/rows/plans';
import type { Db } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import type { Created } from '../../http/api';
import { idsOfType } from '../../records/destinations/destinations';
import { readEvents } from '../../records/events/readEvents';
import { lockLines } from '../../records/lines/lineStore';
import { isListed, type LineRow } from '../../records/lines/pin';
import { lockUser } from '../../records/people/lockUser';
import { itineraryNotFound, readItinerary, toItinerary } from './readItineraries';

export function putItinerary(
  context: AppContext,
  userId: string,
  id: string,
  input: ItineraryInput,
): Promise<Created<Itinerary>> {
  return transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    // Held so that a merge cannot leave a stop on the line that it empties.
    const lines = await lockLines(context, tx, idsOfType(input.stops, 'line'));
    const stored = await readItinerary(tx.db, id, userId);
    if (!stored && input.version) throw itineraryNotFound();
    if (!stored) await requireRoom(tx.db, userId);

    const { name, date } = input;
    const known = stored ? [...stored.stops, ...stored.removedStops] : [];
    const stops = await toStops(context, tx, input, lines, known);
    // Asking for what is already there is a retry, whatever version it names.
    if (stored && isDeepStrictEqual({ ...stored, name, date, stops }, stored)) {
      return { value: await toItinerary(context, tx.db, stored), isNew: false };
    }
    if (stored && input.version !== stored.version) {
      const current = await toItinerary(context, tx.db, stored);
      throw new Refusal('CONFLICT', {
        message: input.version
          ? 'This itinerary was changed somewhere else'
          : 'This itinerary exists already. Send its version to change it',
        current,
      });
    }

    const removedStops = known
      .filter((stop) => !stops.some(({ targetId }) => targetId === stop.targetId))
      .slice(0, LIMITS.stops);
    const row = { id, userId, name, date, removedStops, version: (stored?.version ?? 0) + 1 };
    // Replacing the row takes its stops with it.
    await tx.db
      .deleteFrom('itineraries')
      .where((eb) => eb.and({ id, userId }))
      .execute();
    await tx.db
      .insertInto('itineraries')
      .values({ ...row, removedStops: JSON.stringify(removedStops) })
      .execute();
    if (stops.length > 0) {
      await tx.db
        .insertInto('stops')
        .values(stops.map((stop, position) => ({ ...stop, itineraryId: id, position })))
        .execute();
    }
    tx.announce({ kind: 'own', userId, resource: 'itineraries' });
    return { value: await toItinerary(context, tx.db, { ...row, stops }), isNew: !stored };
  });
}

export function deleteItinerary(context: AppContext, userId: string, id: string): Promise<void> {
  return transact(context, async (tx) => {
    await lockUser(tx.db, userId);
    await tx.db
      .deleteFrom('itineraries')
      .where((eb) => eb.and({ id, userId }))
      .returning('id')
      .executeTakeFirstOrThrow(itineraryNotFound);
    tx.announce({ kind: 'own', userId, resource: 'itineraries' });
  });
}

/** For a merge. An itinerary with both lines keeps the earlier place, and any check-in. */
export async function moveStops(tx: Tx, fromId: string, intoId: string): Promise<void> {
  const { rows } = await sql<{ userId: string }>`
    with moved as (delete from stops where "targetId" = ${fromId} and "targetType" = 'line' returning *),
    placed as (
      insert into stops ("itineraryId", "targetType", "targetId", position, "plannedAt", "checkedInAt")
      select "itineraryId", 'line', ${intoId}, position, "plannedAt", "checkedInAt" from moved
      on conflict ("itineraryId", "targetId", "targetType") do update set
        position = least(stops.position, excluded.position),
        "plannedAt" = least(stops."plannedAt", excluded."plannedAt"),
        "checkedInAt" = least(stops."checkedInAt", excluded."checkedInAt")
    )
    update itineraries set version = version + 1
    where id in (select "itineraryId" from moved)
    returning "userId"
  `.execute(tx.db);
  for (const { userId } of rows) tx.announce({ kind: 'own', userId, resource: 'itineraries' });
}

async function requireRoom(db: Db, userId: string): Promise<void> {
  const { count } = await db
    .selectFrom('itineraries')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (count >= LIMITS.itineraries) {
    throw new Refusal('LIMIT_REACHED', {
      message: `You can keep ${LIMITS.itineraries} itineraries. Delete one first`,
    });
  }
}

/** A stop that the itinerary holds, or held until lately, keeps its check-in whatever the date. */
async function toStops(
  context: AppContext,
  tx: Tx,
  input: ItineraryInput,
  lines: Map<string, LineRow>,
  known: StoredStop[],
): Promise<StoredStop[]> {
  if (new Set(input.stops.map(({ targetId }) => targetId)).size < input.stops.length) {
    throw invalidFields({ stops: 'That is already on this itinerary' });
  }
  const events = await readEvents(tx.db, idsOfType(input.stops, 'event'));
  const now = context.clock.now();

  const stops = new Map<string, StoredStop>();
  for (const { targetType, targetId: givenId, plannedAt, checkedIn } of input.stops) {
    const line = targetType === 'line' ? lines.get(givenId) : undefined;
    const targetId = line?.id ?? givenId;
    const stored = known.find(
      (stop) => stop.targetId === targetId && stop.targetType === targetType,
    );
    const isAvailable = line
      ? isListed(line)
      : targetType === 'event' && events.get(targetId)?.hidden === false;
    // A stop that has gone since it was added may stay, or nothing else could be edited.
    if (!stored && !isAvailable)
      throw new Refusal('NOT_FOUND', { message: `That ${targetType} is no longer available` });
    if (checkedIn && !stored?.checkedInAt && !canCheckIn(input.date, now)) {
      throw invalidFields({ stops: "You can check in from the itinerary's date on" });
    }
    // Two of the given lines may have been merged into one.
    if (stops.has(targetId)) continue;
    stops.set(targetId, {
      targetType,
      targetId,
      formerName: stored?.formerName ?? null,
      plannedAt: plannedAt ? Date.parse(plannedAt) : null,
      checkedInAt: checkedIn ? (stored?.checkedInAt ?? now) : null,
    });
  }
  return [...stops.values()];
}
