import * as z from 'zod';
import {
  daySchema,
  idSchema,
  singleLineText,
  timeInputSchema,
  timeSchema,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';
import { destinationSchema, shownDestinationSchema } from './targets';

export const stopSchema = shownDestinationSchema.extend({
  order: z.int(),
  plannedAt: timeSchema.nullable(),
  checkedIn: z.boolean(),
});
export type Stop = z.infer<typeof stopSchema>;

const headingSchema = z.object({ id: idSchema, name: z.string(), date: daySchema });

export const itinerarySchema = headingSchema.extend({
  version: z.int(),
  stops: z.array(stopSchema),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

/** `PUT /itineraries/:id` replaces the whole itinerary. A stop's position is its order. */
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
  version: wholeNumber(0, 2 ** 31 - 1)
    .optional()
    .describe('The version this edit was made from'),
});
export type ItineraryInput = z.output<typeof itineraryInputSchema>;

/** `GET /itineraries`, latest date first. */
export const itineraryPageSchema = z.object({
  itineraries: z.array(headingSchema.extend({ stopCount: z.int() })),
  nextCursor: z.string().nullable(),
});
export type ItineraryPage = z.infer<typeof itineraryPageSchema>;
