import { sql } from 'kysely';
import * as z from 'zod';
import { Refusal } from '../../../core/contract/errors';
import type {
  CityEvent,
  EventDetail,
  EventList,
  EventPage,
  EventQuery,
} from '../../../core/contract/events';
import { idSchema } from '../../../core/contract/fields';
import { LIMITS } from '../../../core/contract/limits';
import { eventStatus } from '../../../core/rules/eventStatus';
import type { Bbox } from '../../../core/rules/geo';
import { toIso } from '../../../core/time/durations';
import { newYorkDayBounds } from '../../../core/time/newYork';
import type { AppContext } from '../../context';
import { orderByKey, readCursor, toPage } from '../../db/paging';
import { anyOf, pointWithin } from '../../db/sql';
import type { Db, Row } from '../../db/tables';
import { isAuthor, seesHidden, type Viewer } from '../people/viewer';

export type EventRow = Row<'events'>;

const cursorSchema = z.tuple([z.int(), idSchema]);

/** An event is on every New York day that it overlaps; ending at midnight adds no day. */
export async function listEvents(
  { db, clock }: AppContext,
  { day, type, cursor }: EventQuery,
): Promise<EventPage> {
  const { start, end } = newYorkDayBounds(day);
  const fetched = await db
    .selectFrom('events')
    .selectAll()
    .where((eb) => eb.and({ hidden: false, type }))
    .where('endAt', '>', start)
    .where('startAt', '<', end)
    .$call(orderByKey([sql`"startAt"`, sql`id`], 'asc', readCursor(cursor, cursorSchema)))
    .execute();
  const { rows, nextCursor } = toPage(fetched, ({ startAt, id }) => [startAt, id]);
  return { events: rows.map((event) => toEvent(event, clock.now())), nextCursor };
}

export async function listLiveForecasts({ db, clock }: AppContext, box: Bbox): Promise<EventList> {
  const now = clock.now();
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where((eb) => eb.and({ hidden: false, type: 'forecast' }))
    .where('endAt', '>=', now)
    .where('startAt', '<=', now)
    .where(pointWithin('place', box))
    .orderBy('endAt')
    .limit(LIMITS.pageSize)
    .execute();
  return { events: events.map((event) => toEvent(event, now)) };
}

export async function readEvents(db: Db, ids: readonly string[]): Promise<Map<string, EventRow>> {
  const events =
    ids.length === 0
      ? []
      : await db.selectFrom('events').selectAll().where('id', '=', anyOf(ids)).execute();
  return new Map(events.map((event) => [event.id, event]));
}

export async function findEvent(db: Db, id: string, viewer: Viewer | null): Promise<EventRow> {
  const event = (await readEvents(db, [id])).get(id);
  if (!event || (event.hidden && !seesHidden(viewer, event.createdBy))) {
    throw new Refusal('NOT_FOUND', { message: 'This event is no longer available' });
  }
  return event;
}

export function toEvent(event: EventRow, now: number): CityEvent {
  const { id, title, type, place, description, expectedLine } = event;
  return {
    id,
    title,
    type,
    place,
    description,
    expectedLine,
    startAt: toIso(event.startAt),
    endAt: toIso(event.endAt),
    status: event.hidden ? 'hidden' : eventStatus(event, now),
  };
}

export function toEventDetail(event: EventRow, viewer: Viewer | null, now: number): EventDetail {
  return {
    ...toEvent(event, now),
    isOwner: isAuthor(viewer, event.createdBy),
    version: event.version,
  };
}
