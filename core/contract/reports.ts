import * as z from 'zod';
import {
  idSchema,
  minutesSchema,
  optionalText,
  pointSchema,
  timeSchema,
  wholeNumber,
} from './fields';
import { LIMITS } from './limits';

export const reportedWaitSchema = minutesSchema.multipleOf(
  LIMITS.waitStepMin,
  `Give the wait in steps of ${LIMITS.waitStepMin} minutes`,
);

/** A report as anyone may see it: never a user id or a position. */
export const reportSchema = z.object({
  id: idSchema,
  authorName: z.string(),
  waitMin: z.int().nullable(),
  peopleCount: z.int().nullable(),
  ended: z.boolean(),
  note: z.string().nullable(),
  createdAt: timeSchema,
  mine: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

export const newReportSchema = pointSchema
  .extend({
    id: idSchema.optional(),
    waitMin: reportedWaitSchema.nullish(),
    peopleCount: wholeNumber(0, LIMITS.peopleCount).nullish(),
    ended: z.boolean().optional(),
    note: optionalText(LIMITS.note),
    restart: z.boolean().optional(),
  })
  .refine((report) => report.ended || typeof report.waitMin === 'number', {
    path: ['waitMin'],
    error: 'Choose a wait',
  });
export type NewReport = z.output<typeof newReportSchema>;

export const reportCorrectionSchema = z.object({ waitMin: reportedWaitSchema });
