import * as z from 'zod';
import {
  daySchema,
  editedVersionSchema,
  idSchema,
  singleLineText,
  timeInputSchema,
  timeSchema,
} from './fields';
import { LIMITS } from './limits';
import { destinationSchema, shownDestinationSchema } from './targets';

export const stopSchema = shownDestinationSchema.extend({
  order: z.int(),
  plannedAt: timeSchema.nullable(),
  checkedIn: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

const headingSchema = z.object({
  id: idSchema,
  name: z.string(),
  date: daySchema,
  stopCount: z.int(),
  version: z.int(),
});

export const itinerarySchema = headingSchema.extend({ stops: z.array(stopSchema) });
export type Itinerary = z.infer<typeof itinerarySchema>;

/**
 * `PUT /itineraries/:id` replaces the whole itinerary, or with no `version` creates it. A stop's
 * position is its order.
 */
export const itineraryInputSchema = z.object({
  name: singleLineText(LIMITS.itineraryName),
  date: daySchema,
  stops: z
    .array(
      destinationSchema.extend({
        plannedAt: timeInputSchema.nullish(),
        checkedIn: z.boolean().optional(),
      }),
    )
    .max(LIMITS.stops, `An itinerary holds at most ${LIMITS.stops} stops`),
  version: editedVersionSchema.optional(),
});
export type ItineraryInput = z.output<typeof itineraryInputSchema>;

/** `GET /itineraries`, latest date first. */
export const itineraryPageSchema = z.object({
  itineraries: z.array(headingSchema),
  nextCursor: z.string().nullable(),
});
export type ItineraryPage = z.infer<typeof itineraryPageSchema>;
