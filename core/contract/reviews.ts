import * as z from 'zod';
import { bylineSchema } from './byline';
import { cursorQuerySchema, idSchema, minutesSchema, optionalText, timeSchema } from './fields';
import { LIMITS } from './limits';

export const reviewSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  ...bylineSchema.shape,
  stars: z.int(),
  worthIt: z.boolean(),
  actualWaitMin: z.int(),
  text: z.string().nullable(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
  reportedFromLine: z.boolean().describe('Its author was within 300 m of the line'),
  mine: z.boolean(),
  hidden: z.boolean().describe("Only ever true on the caller's own review"),
});
export type Review = z.infer<typeof reviewSchema>;

const votesSchema = z.object({ count: z.int(), worthItCount: z.int() });

export const verdictSchema = z.object({
  starCounts: z.array(z.int()).length(5).describe('Reviews with one to five stars'),
  medianWaitMin: z.int().nullable(),
  worthUpToMin: z
    .int()
    .nullable()
    .describe(
      'The wait at which yes turns to no, from five or more reviewers who were at the line',
    ),
  worthUpToVotes: z
    .object({ within: votesSchema, beyond: votesSchema })
    .nullable()
    .describe('Those reviewers, on each side of worthUpToMin'),
  atCurrentWait: votesSchema
    .extend({ minWaitMin: z.int() })
    .nullable()
    .describe('Reviewers who waited at least as long as the wait is now'),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const reviewFieldsSchema = z.object({
  worthIt: z.boolean('Say whether it was worth it'),
  stars: z.int('Choose 1 to 5 stars').min(1).max(5),
  actualWaitMin: minutesSchema,
  text: optionalText(LIMITS.reviewText),
});

export const newReviewSchema = reviewFieldsSchema.extend({
  id: idSchema.optional(),
  lineId: idSchema,
});
export type NewReview = z.output<typeof newReviewSchema>;

export const reviewEditSchema = reviewFieldsSchema.partial();
export type ReviewEdit = z.output<typeof reviewEditSchema>;

export const REVIEW_SORTS = ['newest', 'highest', 'lowest'] as const;
export type ReviewSort = (typeof REVIEW_SORTS)[number];

export const reviewQuerySchema = cursorQuerySchema.extend({
  sort: z.enum(REVIEW_SORTS).default('newest'),
  worthIt: z.stringbool().optional(),
});
export type ReviewQuery = z.output<typeof reviewQuerySchema>;

/** The caller's own review leads the first page. */
export const reviewPageSchema = z.object({
  reviews: z.array(reviewSchema),
  nextCursor: z.string().nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;
