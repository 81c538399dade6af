import * as z from 'zod';
import { bylineSchema } from './byline';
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

export const endedReasonSchema = z.enum(['sold_out', 'closed']);
export type EndedReason = z.infer<typeof endedReasonSchema>;

export const peopleCountSchema = wholeNumber(0, LIMITS.peopleCount).nullish();

/** A report as anyone may see it: never a user id or a position. */
export const reportSchema = z.object({
  id: idSchema,
  ...bylineSchema.shape,
  waitMin: z.int().nullable(),
  peopleCount: z.int().nullable(),
  ended: z.boolean(),
  endedReason: endedReasonSchema.nullable(),
  note: z.string().nullable(),
  createdAt: timeSchema,
  mine: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

/** Fields that are left out stay as they are. */
export const reportCorrectionSchema = z.object({
  waitMin: reportedWaitSchema.nullish(),
  peopleCount: peopleCountSchema,
  ended: z.boolean().optional(),
  endedReason: endedReasonSchema.nullish(),
  note: optionalText(LIMITS.note),
});
export type ReportCorrection = z.output<typeof reportCorrectionSchema>;

/** What a report says, once it is whole. */
export const reportContentSchema = reportCorrectionSchema
  .refine(({ ended, waitMin }) => ended || typeof waitMin === 'number', {
    path: ['waitMin'],
    error: 'Choose a wait',
  })
  .refine(({ ended, endedReason }) => ended || !endedReason, {
    path: ['endedReason'],
    error: 'Only a report that the line has ended has a reason',
  });

export const newReportSchema = reportContentSchema.safeExtend({
  ...pointSchema.shape,
  id: idSchema.optional(),
  restart: z.boolean().optional(),
});
export type NewReport = z.output<typeof newReportSchema>;

/** `GET /lines/:id/pace`. */
export const paceSchema = z.object({
  minutesPerPerson: z.number().nullable().describe('Null unless past head counts agree on it'),
});
export type Pace = z.infer<typeof paceSchema>;
