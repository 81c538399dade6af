import * as z from 'zod';
import { bboxQuerySchema, idSchema, latSchema, lonSchema, pointSchema, timeSchema } from './fields';
import { peopleCountSchema } from './reports';

/** With a place it asks "How long is it now?", and without one "What's that line?". It names nobody. */
export const askSchema = z.object({
  id: idSchema,
  lat: latSchema,
  lon: lonSchema,
  peopleCount: z.int().nullable().describe('The rough size of the crowd that was seen'),
  lineId: idSchema.nullable(),
  placeId: idSchema.nullable(),
  placeName: z.string().nullable(),
  placeKind: z.string().nullable(),
  address: z.string().describe("The place's, or else the nearest corner. It may be empty"),
  askerCount: z.int(),
  createdAt: timeSchema,
  closesAt: timeSchema.describe('When it expires. Equal to createdAt if it has closed already'),
});
export type Ask = z.infer<typeof askSchema>;

/** Names exactly one of a spot (`lat` and `lon`), a line and a place. */
export const newAskSchema = z.object({
  id: idSchema.optional().describe('Makes a retry safe. An ask that is joined keeps its own id'),
  lat: latSchema.optional(),
  lon: lonSchema.optional(),
  peopleCount: peopleCountSchema,
  lineId: idSchema.optional(),
  placeId: idSchema.optional(),
});
export type NewAsk = z.output<typeof newAskSchema>;

/** "That line is this one." `lat` and `lon` are the answerer's, and are not kept. */
export const askAnswerSchema = pointSchema.extend({ lineId: idSchema });
export type AskAnswer = z.output<typeof askAnswerSchema>;

export const askQuerySchema = z.object({ bbox: bboxQuerySchema });

export const askListSchema = z.object({ asks: z.array(askSchema) });
export type AskList = z.infer<typeof askListSchema>;

/** Asks that are open, and the ids of those that no longer are. */
export interface AskNews extends AskList {
  closedIds: string[];
}
