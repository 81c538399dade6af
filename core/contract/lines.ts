import * as z from 'zod';
import { TRENDS } from '../rules/estimate';
import { DOUBTS } from '../rules/headline';
import {
  bboxQuerySchema,
  idSchema,
  latSchema,
  lonSchema,
  optionalText,
  singleLineText,
  timeSchema,
} from './fields';
import { LIMITS } from './limits';
import { placeSchema, whereSchema } from './places';
import { endedReasonSchema, peopleCountSchema, reportedWaitSchema, reportSchema } from './reports';
import { reviewSchema, verdictSchema } from './reviews';

export const CATEGORIES = [
  'food',
  'popup',
  'sample_sale',
  'restroom',
  'attraction',
  'other',
] as const;
export const categorySchema = z.enum(CATEGORIES, 'Choose a category');
export type Category = z.infer<typeof categorySchema>;

export const pinSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: categorySchema,
  placeName: z.string(),
  lat: latSchema,
  lon: lonSchema,
  status: z.enum(['active', 'stale', 'ended', 'hidden']),
  headlineMin: z
    .int()
    .nullable()
    .describe('The wait to show: estimateMin, unless the reports contradict it'),
  doubt: z.enum(DOUBTS).nullable().describe('Why not to trust headlineMin'),
  otherMin: z.int().nullable().describe('The other wait that the doubt is about'),
  endedReason: endedReasonSchema
    .nullable()
    .describe('Given at lastReportAt, and not yet contradicted'),
  estimateMin: z.int().nullable().describe('The median of the recent reports'),
  rough: z.boolean(),
  reportCount: z.int().describe('Reports behind estimateMin'),
  trend: z.enum(TRENDS).nullable(),
  lastReportAt: timeSchema,
  estimateAt: timeSchema.nullable().describe('The newest report behind estimateMin'),
  validUntil: timeSchema.nullable().describe('When the clock alone will change this pin'),
  lastThrough: z
    .object({ waitedMin: z.int(), at: timeSchema })
    .nullable()
    .describe('The last person to get through, however long ago. It never feeds the estimate'),
  ratingCount: z.int(),
  worthItCount: z.int(),
  worthUpToMin: verdictSchema.shape.worthUpToMin,
  version: z.int().describe('Rises with every write to the line'),
});
export type Pin = z.infer<typeof pinSchema>;

export const lineSchema = pinSchema.extend({
  place: placeSchema,
  description: z.string().nullable(),
  reportCount1h: z.int(),
  reporterCount: z.int().describe('People behind estimateMin'),
  endedVotes: z.int().describe('People who say a live line has ended'),
  endedAt: timeSchema.nullable(),
  needsRestart: z.boolean().describe('A report is refused unless it sets restart'),
  ratingAvg: z.number().nullable(),
  reviewsVersion: z.int().describe('Rises when a review is posted, edited or removed'),
  reports: z
    .array(reportSchema)
    .describe('The last six hours, newest first; past the newest 50, one in each five minutes'),
  nextReportAt: timeSchema.nullable().describe("The end of the caller's cooldown"),
  now: timeSchema,
});
export type Line = z.infer<typeof lineSchema>;

/**
 * What a socket that joined a line is sent: the line as it now stands, with only the reports that
 * changed. It applies to a copy of version `since` or later; an older copy has missed something.
 */
export const lineUpdateSchema = lineSchema.extend({
  verdict: verdictSchema,
  since: z.int().describe('With 0, `reports` is the whole list and replaces the one held'),
  reports: z.array(reportSchema).describe('Those made or changed after version `since`'),
  removedReportIds: z.array(idSchema),
  nextReportAt: lineSchema.shape.nextReportAt
    .optional()
    .describe('Left out of what a crowd is sent, when it has not changed'),
});
export type LineUpdate = z.infer<typeof lineUpdateSchema>;

/** `GET /lines/:id`: everything Line detail shows, in one request. */
export const lineDetailSchema = lineSchema.extend({
  verdict: verdictSchema,
  viewer: z
    .object({
      isOwner: z.boolean(),
      canMove: z.boolean().describe('Nobody else has reported'),
      canDelete: z.boolean().describe("It holds nobody else's words, and no open case"),
      saved: z.boolean(),
      canReview: z.boolean(),
      review: reviewSchema.nullable(),
    })
    .nullable()
    .describe('Null for a guest'),
});
export type LineDetail = z.infer<typeof lineDetailSchema>;

export const viewportQuerySchema = z.object({
  bbox: bboxQuerySchema,
  category: categorySchema.optional(),
});

/** `GET /lines/search` and `GET /places/:id/lines`. */
export const pinListSchema = z.object({ lines: z.array(pinSchema) });
export type PinList = z.infer<typeof pinListSchema>;

export const viewportSchema = pinListSchema.extend({ truncated: z.boolean(), now: timeSchema });
export type Viewport = z.infer<typeof viewportSchema>;

const lineFieldsSchema = whereSchema.extend({
  title: singleLineText(LIMITS.title),
  category: categorySchema,
  description: optionalText(LIMITS.description),
});

/** `lat` and `lon` are the reporter's. */
export const newLineSchema = lineFieldsSchema.extend({
  id: idSchema.optional(),
  waitMin: reportedWaitSchema,
  peopleCount: peopleCountSchema,
  lat: latSchema,
  lon: lonSchema,
  notDuplicate: z.boolean().optional(),
  askId: idSchema.optional().describe('The ask that this line answers, if it is open and near'),
});
export type NewLine = z.output<typeof newLineSchema>;

/** A move is checked like a new line: by `lat` and `lon`, or else by where the owner last reported. */
export const lineEditSchema = newLineSchema
  .omit({ id: true, waitMin: true, peopleCount: true, askId: true })
  .partial();
export type LineEdit = z.output<typeof lineEditSchema>;
