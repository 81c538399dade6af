import * as z from 'zod';
import {
  idSchema,
  latSchema,
  lonSchema,
  optionalText,
  queryNumber,
  singleLineText,
} from './fields';
import { LIMITS } from './limits';

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  lat: latSchema,
  lon: lonSchema,
  kind: z.string().describe('What the place is, such as "bakery"; empty when unknown'),
});
export type Place = z.infer<typeof placeSchema>;

/** A known place, or a dropped pin with a name. Exactly one is given. */
export const whereSchema = z.object({
  placeId: idSchema.optional(),
  place: z
    .object({
      name: singleLineText(LIMITS.placeName),
      address: optionalText(LIMITS.address),
      lat: latSchema,
      lon: lonSchema,
    })
    .optional(),
});
export type Where = z.output<typeof whereSchema>;

export const searchQuerySchema = z.object({
  q: z.string('Type something to search for').max(LIMITS.searchChars, 'That search is too long'),
  lat: z.string().transform(queryNumber).pipe(latSchema).optional(),
  lon: z.string().transform(queryNumber).pipe(lonSchema).optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

export const placeListSchema = z.object({ places: z.array(placeSchema) });
export type PlaceList = z.infer<typeof placeListSchema>;
