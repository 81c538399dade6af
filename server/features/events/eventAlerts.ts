import { eventStatus, NEARBY_EVENT_RADIUS_M } from '../../../core/rules/eventStatus';
import { bboxAround, distanceMeters } from '../../../core/rules/geo';
import { inNewYork } from '../../../core/time/newYork';
import type { AppContext } from '../../context';
import { pointWithin } from '../../db/sql';
import { transact, type Tx } from '../../db/transact';
import { formerNameOf } from '../../records/destinations/formerNames';
import { storeNotifications } from '../../records/notifications/storeNotifications';
import type { EventRow } from '../../records/events/readEvents';

export async function notifyNeighbors(tx: Tx, event: EventRow): Promise<void> {
  const candidates = await tx.db
    .selectFrom('users')
    .select(['id', 'homeArea'])
    .where('notifyNearby', '=', true)
    .where(pointWithin('homeArea', bboxAround(event.place, NEARBY_EVENT_RADIUS_M)))
    .execute();
  const neighbors = candidates.filter(
    ({ id, homeArea }) =>
      id !== event.createdBy &&
      homeArea &&
      distanceMeters(homeArea, event.place) <= NEARBY_EVENT_RADIUS_M,
  );
  const text = `New near you: ${formatStart(event)} at ${event.place.name}`;
  await storeNotifications(
    tx,
    event,
    neighbors.map(({ id }) => ({ userId: id, kind: 'event_nearby', text })),
    event.createdAt,
  );
}

/** Tells savers and open screens of each event that has started, once. */
export function announceLiveEvents(context: AppContext): Promise<void> {
  return transact(context, async (tx) => {
    const now = context.clock.now();
    const started = await tx.db
      .updateTable('events')
      .set({ announcedLive: true })
      .where('announcedLive', '=', false)
      .where('startAt', '<=', now)
      .returningAll()
      .execute();

    for (const event of started) {
      if (event.hidden || eventStatus(event, now) !== 'live') continue;
      const savers = await listeningSavers(tx, event.id);
      const text = `Happening now at ${event.place.name}`;
      await storeNotifications(
        tx,
        event,
        savers.map((userId) => ({ userId, kind: 'event_live', text })),
        now,
      );
      tx.announce({ kind: 'event', id: event.id });
    }
  });
}

/** Spares those who saved an event a trip to it. */
export async function notifyOfDeletion(
  context: AppContext,
  tx: Tx,
  event: EventRow,
): Promise<void> {
  const now = context.clock.now();
  if (eventStatus(event, now) === 'past') return;
  const savers = await listeningSavers(tx, event.id);
  const text = `Taken off the calendar. It was set for ${formatStart(event)}`;
  await storeNotifications(
    tx,
    { id: event.id, title: formerNameOf(context, 'event', event) },
    savers
      .filter((userId) => userId !== event.createdBy)
      .map((userId) => ({ userId, kind: 'event_deleted', text })),
    now,
  );
}

async function listeningSavers(tx: Tx, eventId: string): Promise<string[]> {
  const savers = await tx.db
    .selectFrom('saves')
    .innerJoin('users', 'users.id', 'saves.userId')
    .select('userId')
    .where((eb) =>
      eb.and({ targetId: eventId, targetType: 'event', muted: false, notifySaved: true }),
    )
    .execute();
  return savers.map(({ userId }) => userId);
}

function formatStart({ startAt }: EventRow): string {
  return inNewYork(startAt).format('ddd, MMM D, h:mm a');
}
