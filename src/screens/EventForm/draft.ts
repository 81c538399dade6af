import { shallowEqual } from 'react-redux';
import { ERRORS, fieldErrors, invalidFields } from '../../../core/contract/errors';
import {
  type EventDetail,
  type EventType,
  type NewEvent,
  newEventSchema,
} from '../../../core/contract/events';
import { isInsideCity } from '../../../core/rules/cityLimit';
import { eventTimeErrors } from '../../../core/rules/eventStatus';
import { HOUR, toIso } from '../../../core/time/durations';
import { fromNewYorkClock, newYorkDay } from '../../../core/time/newYork';
import { changedFields } from '../../utils/changedFields';
import { SKIPPED_TIME, toWallTime, type WallTime } from '../../utils/wallTime';
import { type PlaceChoice, pointOf, toWhere } from '../shared/places/placeChoice';

export interface EventDraft {
  title: string;
  type: EventType | undefined;
  where: PlaceChoice | null;
  start: WallTime;
  end: WallTime;
  description: string;
  expectedLine: boolean;
  /** The event being edited. */
  original?: EventDetail;
}

const untimedSchema = newEventSchema.omit({ startAt: true, endAt: true });

/** Two hours from noon on a later day, or from the next full hour today. */
export function newDraft(day: string | undefined, now: number): EventDraft {
  const noon = day && day > newYorkDay(now) ? fromNewYorkClock(day, '12:00') : null;
  const startAt = noon ?? Math.ceil(now / HOUR) * HOUR;
  return {
    title: '',
    type: undefined,
    where: null,
    start: toWallTime(startAt),
    end: toWallTime(startAt + 2 * HOUR),
    description: '',
    expectedLine: false,
  };
}

export function draftOf(event: EventDetail): EventDraft {
  return {
    title: event.title,
    type: event.type,
    where: { place: event.place },
    start: toWallTime(event.startAt),
    end: toWallTime(event.endAt),
    description: event.description ?? '',
    expectedLine: event.expectedLine,
    original: event,
  };
}

function changesMade({ original, ...fields }: EventDraft): Partial<EventDraft> {
  return changedFields(original ? draftOf(original) : {}, fields);
}

/** The user's changes, made to a newer copy of the event. */
export function rebaseDraft(draft: EventDraft, newer: EventDetail): EventDraft {
  return { ...draftOf(newer), ...changesMade(draft) };
}

/** Whether the newer copy changes, in another way, a field that the user has changed too. */
export function clashesWith(draft: EventDraft, newer: EventDetail): boolean {
  const theirs = changesMade({ ...draftOf(newer), original: draft.original });
  return Object.keys(changedFields(theirs, changesMade(draft))).some((name) => name in theirs);
}

/** An untouched time keeps its exact moment, which the clocks don't tell in the hour they repeat. */
function momentOf(time: WallTime, original: string | undefined): number | null {
  if (original && shallowEqual(time, toWallTime(original))) return Date.parse(original);
  return fromNewYorkClock(time.day, time.clock);
}

function timesOf({ start, end, original }: EventDraft): Record<'startAt' | 'endAt', number | null> {
  return { startAt: momentOf(start, original?.startAt), endAt: momentOf(end, original?.endAt) };
}

/** What is wrong with the times and the place, which can be said as soon as they are chosen. */
export function choiceErrors(draft: EventDraft, now: number): Record<string, string> {
  const { where } = draft;
  const isOutside = where && !isInsideCity(pointOf(where));
  return { ...(isOutside && { place: ERRORS.OUTSIDE_CITY[1] }), ...timeErrors(draft, now) };
}

function timeErrors(draft: EventDraft, now: number): Record<string, string> | null {
  const { startAt, endAt } = timesOf(draft);
  if (startAt === null) return { startAt: SKIPPED_TIME };
  if (endAt === null) return { endAt: SKIPPED_TIME };
  const { original } = draft;
  const before = original && {
    startAt: Date.parse(original.startAt),
    endAt: Date.parse(original.endAt),
  };
  return eventTimeErrors({ startAt, endAt }, now, before);
}

export function draftErrors(draft: EventDraft, now: number): Record<string, string> {
  const { error } = untimedSchema.safeParse({ ...draft, ...(draft.where && toWhere(draft.where)) });
  return {
    ...(error && fieldErrors(error)),
    ...(!draft.where && { place: 'Choose a place, or drop a pin' }),
    ...choiceErrors(draft, now),
  };
}

/** Throws if the server would refuse it. */
export function parseDraft(draft: EventDraft, now: number): NewEvent {
  const { where } = draft;
  const { startAt, endAt } = timesOf(draft);
  const errors = draftErrors(draft, now);
  if (!where || startAt === null || endAt === null || Object.keys(errors).length > 0) {
    throw invalidFields(errors);
  }
  return {
    ...untimedSchema.parse({ ...draft, ...toWhere(where) }),
    startAt: toIso(startAt),
    endAt: toIso(endAt),
  };
}
