import * as z from 'zod';
import { idSchema, minutesSchema, pointSchema } from './fields';
import { lineSchema } from './lines';

/** `lat` and `lon` are checked against the line, and not stored. */
export const newFinishSchema = pointSchema.extend({
  id: idSchema.optional(),
  waitedMin: minutesSchema,
});
export type NewFinish = z.output<typeof newFinishSchema>;

export const finishedLineSchema = lineSchema.extend({
  finishId: idSchema,
  toldCount: z.int().describe('The other people who had the line open on the answering instance'),
});
export type FinishedLine = z.infer<typeof finishedLineSchema>;
