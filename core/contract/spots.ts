import * as z from 'zod';
import { idSchema, latSchema, lonSchema, queryNumber } from './fields';
import { usualHourSchema } from './forecast';
import { categorySchema, pinSchema } from './lines';
import { placeSchema } from './places';

/** A place that is known for lines. */
const spotSchema = z.object({
  place: placeSchema,
  category: categorySchema,
  usualMin: z.int().nullable().describe('Its usual wait at this hour of the week, if it has one'),
  line: pinSchema.nullable().describe('Its live line, or else the one last reported on'),
});
export type Spot = z.infer<typeof spotSchema>;

export const spotsQuerySchema = z.object({
  lat: z.string('Give a latitude').transform(queryNumber).pipe(latSchema),
  lon: z.string('Give a longitude').transform(queryNumber).pipe(lonSchema),
  category: categorySchema.optional(),
});
export type SpotsQuery = z.output<typeof spotsQuerySchema>;

/** `GET /spots`, nearest first. */
export const spotListSchema = z.object({
  spots: z.array(spotSchema),
  restrooms: z.array(placeSchema),
});
export type SpotList = z.infer<typeof spotListSchema>;

/** `GET /places/:id`. A merged place's id answers with its target. */
export const placePageSchema = placeSchema.extend({
  hours: z.string().nullable().describe('As its source writes them'),
  retired: z.boolean().describe('Its source no longer lists it, so it may have closed'),
  lines: z.array(pinSchema).describe('Ended ones too, the last reported on first'),
  usual: z
    .array(usualHourSchema.extend({ lineId: idSchema }))
    .describe('For those of its lines that have a usual wait at this hour of the week'),
});
export type PlacePage = z.infer<typeof placePageSchema>;
