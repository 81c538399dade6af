import { randomUUID } from 'node:crypto';
import { sql, type Updateable } from 'kysely';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import type { EventDetail, EventEdit, NewEvent } from '../../../core/contract/events';
import { eventStatus, eventTimeErrors, type EventTimes } from '../../../core/rules/eventStatus';
import type { AppContext } from '../../context';
import { lockKey } from '../../db/sql';
import type { Tables } from '../../db/tables';
import { transact, type Tx } from '../../db/transact';
import type { Created } from '../../http/api';
import { requireAuthor, type Viewer } from '../../records/people/viewer';
import { namesPlace, resolvePlace } from '../../records/places/resolvePlace';
import { allowFlagsAgain, dropFlags } from '../../records/cases/cases';
import { screenWords } from '../../records/cases/screenWords';
import { type Write, WriteLedger } from '../../records/people/writeLedger';
import { keepFormerName } from '../../records/destinations/formerNames';
import { notifyNeighbors, notifyOfDeletion } from './eventAlerts';
import { findEvent, toEventDetail, type EventRow } from '../../records/events/readEvents';

export function createEvent(
  context: AppContext,
  viewer: Viewer,
  input: NewEvent,
): Promise<Created<EventDetail>> {
  const { id = randomUUID(), ...content } = input;
  const write: Write = { id, userId: viewer.id, kind: 'event', content };
  return transact(context, async (tx) => {
    const now = context.clock.now();
    const ledger = await WriteLedger.open(tx.db, context.clock, [write]);
    if (ledger.isReplay(write)) {
      return {
        value: toEventDetail(await findEvent(tx.db, id, viewer), viewer, now),
        isNew: false,
      };
    }
    const times = { startAt: Date.parse(content.startAt), endAt: Date.parse(content.endAt) };
    requireValidTimes(times, now);
    const place = await resolvePlace(context, tx, content);
    await ledger.record(write).store();

    const { title, type, description, expectedLine = false } = content;
    const event = await tx.db
      .insertInto('events')
      .values({
        id,
        title,
        type,
        description,
        ...times,
        place: JSON.stringify(place),
        expectedLine: expectedLine || type === 'forecast',
        announcedLive: times.startAt <= now,
        createdBy: viewer.id,
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await screenWords(tx.db, { targetType: 'event', targetId: id }, content, now);
    await notifyNeighbors(tx, event);
    tx.announce({ kind: 'event', id });
    return { value: toEventDetail(event, viewer, now), isNew: true };
  });
}

export function editEvent(
  context: AppContext,
  viewer: Viewer,
  id: string,
  edit: EventEdit,
): Promise<EventDetail> {
  return transact(context, async (tx) => {
    const event = await lockEvent(tx, id, viewer);
    requireAuthor(viewer, event.createdBy);
    if ((edit.version ?? event.version) !== event.version) {
      throw new Refusal('CONFLICT', { message: 'This event was changed somewhere else' });
    }
    const now = context.clock.now();
    const startAt = edit.startAt ? Date.parse(edit.startAt) : event.startAt;
    const endAt = edit.endAt ? Date.parse(edit.endAt) : event.endAt;
    requireValidTimes({ startAt, endAt }, now, event);

    const { title, description, type = event.type, expectedLine = event.expectedLine } = edit;
    const edited = await updateEvent(tx, id, {
      title,
      description,
      type,
      startAt,
      endAt,
      place: namesPlace(edit) ? JSON.stringify(await resolvePlace(context, tx, edit)) : undefined,
      expectedLine: expectedLine || type === 'forecast',
      announcedLive: event.announcedLive && startAt <= now,
    });
    await screenWords(tx.db, { targetType: 'event', targetId: id }, edit, now);
    await allowFlagsAgain(tx.db, id);
    return toEventDetail(edited, viewer, now);
  });
}

export function deleteEvent(context: AppContext, viewer: Viewer, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const event = await lockEvent(tx, id, viewer);
    requireAuthor(viewer, event.createdBy);
    await tx.db.deleteFrom('events').where('id', '=', id).execute();
    await dropFlags(tx.db, [event]);
    await keepFormerName(context, tx.db, 'event', event);
    await notifyOfDeletion(context, tx, event);
    tx.announce({ kind: 'removed', targetType: 'event', targetId: id, lineId: null });
  });
}

export async function endEvent(tx: Tx, id: string, moderator: Viewer, now: number): Promise<void> {
  if (eventStatus(await lockEvent(tx, id, moderator), now) !== 'live') {
    throw new Refusal('CONFLICT', { message: 'Only a live event can be ended' });
  }
  await updateEvent(tx, id, { endAt: now });
}

export function updateEvent(
  tx: Tx,
  id: string,
  changes: Updateable<Tables['events']>,
): Promise<EventRow> {
  tx.announce({ kind: 'event', id });
  return tx.db
    .updateTable('events')
    .set({ ...changes, version: sql`version + 1` })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function lockEvent(tx: Tx, id: string, viewer: Viewer): Promise<EventRow> {
  await lockKey(tx.db, id);
  return findEvent(tx.db, id, viewer);
}

function requireValidTimes(times: EventTimes, now: number, before?: EventTimes): void {
  const errors = eventTimeErrors(times, now, before);
  if (errors) throw invalidFields(errors);
}
