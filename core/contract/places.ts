import * as z from 'zod';
import type { Point } from '../rules/geo';
import {
  idSchema,
  latSchema,
  lonSchema,
  optionalText,
  queryNumber,
  singleLineText,
} from './fields';
import { LIMITS } from './limits';

/** What an imported file says of a place, in its own words. Each is absent when unknown. */
const placeDetailsSchema = z.object({
  hours: z.string().optional().describe('It may run over several lines'),
  accessibility: z.string().optional().describe('Such as "Fully Accessible"'),
  changingTable: z.string().optional().describe('Such as "Yes" or "No"'),
});
export type PlaceDetails = z.infer<typeof placeDetailsSchema>;
export const PLACE_DETAILS = placeDetailsSchema.keyof().options;

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  lat: latSchema,
  lon: lonSchema,
  kind: z.string().describe('What the place is, such as "bakery"; empty when unknown'),
  ...placeDetailsSchema.shape,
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

export const RESULT_LIMIT = 10;

export const searchQuerySchema = z.object({
  q: z.string('Type something to search for').max(LIMITS.searchChars, 'That search is too long'),
  lat: z.string().transform(queryNumber).pipe(latSchema).optional(),
  lon: z.string().transform(queryNumber).pipe(lonSchema).optional(),
});
export type SearchQuery = z.output<typeof searchQuerySchema>;

/** Half a position is no position. */
export function positionOf({ lat, lon }: SearchQuery): Point | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

export const weakMatchSchema = z
  .boolean()
  .optional()
  .describe('Nothing matched well, so the results are guesses');

export const placeListSchema = z.object({ places: z.array(placeSchema), weak: weakMatchSchema });
export type PlaceList = z.infer<typeof placeListSchema>;
