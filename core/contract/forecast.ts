import * as z from 'zod';
import { idSchema, timeInputSchema, timeSchema } from './fields';

/** A likely wait, and a range that holds the real one about four times in five. */
const waitRangeSchema = z.object({ waitMin: z.int(), lowMin: z.int(), highMin: z.int() });
export type WaitRange = z.infer<typeof waitRangeSchema>;

export const forecastPointSchema = waitRangeSchema.extend({ at: timeSchema });
export type ForecastPoint = z.infer<typeof forecastPointSchema>;

export const adviceSchema = z.object({
  kind: z.enum(['shorter', 'longer']),
  at: timeSchema,
  text: z.string().describe('For example "Usually shorter after 2 pm: 10 to 20 min"'),
});
export type Advice = z.infer<typeof adviceSchema>;

export const usualHourSchema = waitRangeSchema.extend({
  weekday: z.int().describe('From 1, Monday, to 7, Sunday'),
  hour: z.int().describe("From 0 to 23, on New York's clocks"),
  reportCount: z.int().describe('Reports made in this hour of the week, over eight weeks'),
});
export type UsualHour = z.infer<typeof usualHourSchema>;

const clockSchema = z.string().describe("HH:mm on New York's clocks");

export const sellOutSchema = z.object({
  by: clockSchema,
  joinBy: clockSchema,
  dayCount: z.int().describe('The sold-out days that this rests on'),
  text: z.string().describe('For example "Usually sells out by 11:30 am. Join by 10:45 am"'),
});
export type SellOut = z.infer<typeof sellOutSchema>;

/** `GET /lines/:id/forecast`. */
export const forecastSchema = z.object({
  points: z
    .array(forecastPointSchema)
    .describe('Now, then each half hour for a day, without the times at which too little is known'),
  advice: adviceSchema.nullable(),
  sellOut: sellOutSchema.nullable().describe('Null unless it sells out on most days like today'),
  usual: z.array(usualHourSchema).describe('The hours of the week that have enough reports'),
  now: timeSchema,
});
export type Forecast = z.infer<typeof forecastSchema>;

export const savedUsualQuerySchema = z.object({ at: timeInputSchema });

/** `GET /saved/usual`. */
export const savedUsualSchema = z.object({
  items: z
    .array(z.object({ lineId: idSchema, usual: usualHourSchema.nullable() }))
    .describe('Shortest first, then the lines with no usual wait at that hour'),
});
export type SavedUsual = z.infer<typeof savedUsualSchema>;
