import * as z from 'zod';
import { eventSchema } from './events';
import { idSchema } from './fields';
import { pinSchema } from './lines';
import { placeSchema } from './places';

/** Something one can go to, and so save or add to an itinerary. */
export const destinationSchema = z.object({
  targetType: z.enum(['line', 'event']),
  targetId: idSchema,
});
export type Destination = z.infer<typeof destinationSchema>;

/** With neither `line` nor `event`, the target was hidden or deleted: "No longer available". */
export const shownDestinationSchema = destinationSchema.extend({
  line: pinSchema.optional(),
  event: eventSchema.optional(),
  formerName: z
    .string()
    .optional()
    .describe('What a target that is gone was. For a hidden one, only its kind and whereabouts'),
});
export type ShownDestination = z.infer<typeof shownDestinationSchema>;

/** Something that can be saved: a destination, or a place with whatever lines start there. */
export const savableSchema = destinationSchema.extend({
  targetType: z.enum([...destinationSchema.shape.targetType.options, 'place']),
});
export type Savable = z.infer<typeof savableSchema>;

/** A place has a `line` only while one is running there. */
export const shownSavableSchema = shownDestinationSchema.extend({
  ...savableSchema.shape,
  place: placeSchema.optional(),
});
export type ShownSavable = z.infer<typeof shownSavableSchema>;

export function isDestination<Item extends Savable>(item: Item): item is Item & Destination {
  return item.targetType !== 'place';
}

/** A place or anything a user wrote, and so anything that can be flagged or hidden. A `name` is a display name. */
export const targetSchema = z.object({
  targetType: z.enum(['line', 'event', 'message', 'review', 'report', 'ask', 'name', 'place']),
  targetId: idSchema,
});
export type Target = z.infer<typeof targetSchema>;
export type TargetType = Target['targetType'];
