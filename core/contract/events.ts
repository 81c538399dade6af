import * as z from 'zod';
import {
  bboxQuerySchema,
  cursorQuerySchema,
  daySchema,
  editedVersionSchema,
  idSchema,
  optionalText,
  singleLineText,
  timeInputSchema,
  timeSchema,
} from './fields';
import { LIMITS } from './limits';
import { placeSchema, whereSchema } from './places';

export const EVENT_TYPES = ['popup', 'event', 'forecast'] as const;
export const eventTypeSchema = z.enum(EVENT_TYPES, 'Choose a type');
export type EventType = z.infer<typeof eventTypeSchema>;

export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  type: eventTypeSchema,
  place: placeSchema,
  startAt: timeSchema,
  endAt: timeSchema,
  description: z.string().nullable(),
  expectedLine: z.boolean(),
  status: z.enum(['upcoming', 'live', 'past', 'hidden']),
});
export type CityEvent = z.infer<typeof eventSchema>;

/** `GET /events/:id`, and the answer to every write. */
export const eventDetailSchema = eventSchema.extend({ isOwner: z.boolean(), version: z.int() });
export type EventDetail = z.infer<typeof eventDetailSchema>;

const eventFieldsSchema = whereSchema.extend({
  title: singleLineText(LIMITS.title),
  type: eventTypeSchema,
  startAt: timeInputSchema,
  endAt: timeInputSchema,
  description: optionalText(LIMITS.description),
  expectedLine: z.boolean().optional(),
});

/** The times are also checked against each other and the clock, by `eventTimeErrors`. */
export const newEventSchema = eventFieldsSchema.extend({ id: idSchema.optional() });
export type NewEvent = z.output<typeof newEventSchema>;

export const eventEditSchema = eventFieldsSchema.extend({ version: editedVersionSchema }).partial();
export type EventEdit = z.output<typeof eventEditSchema>;

export const eventQuerySchema = cursorQuerySchema.extend({
  day: daySchema,
  type: eventTypeSchema.optional(),
});
export type EventQuery = z.output<typeof eventQuerySchema>;

export const eventPageSchema = z.object({
  events: z.array(eventSchema),
  nextCursor: z.string().nullable(),
});
export type EventPage = z.infer<typeof eventPageSchema>;

/** `GET /events/live`: the forecast events under way in a box, for the map's dashed pins. */
export const liveEventQuerySchema = z.object({ bbox: bboxQuerySchema });
export const eventListSchema = z.object({ events: z.array(eventSchema) });
export type EventList = z.infer<typeof eventListSchema>;
