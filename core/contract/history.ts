import * as z from 'zod';
import { timeSchema } from './fields';
import { pinSchema } from './lines';
import { reviewSchema } from './reviews';

/** `GET /me/lines`: the lines the caller may review, unreviewed first, then latest first. */
export const waitedLinePageSchema = z.object({
  items: z.array(z.object({ line: pinSchema, waitedAt: timeSchema, reviewed: z.boolean() })),
  nextCursor: z.string().nullable(),
});
export type WaitedLinePage = z.infer<typeof waitedLinePageSchema>;

/** `GET /me/reviews`, newest first. `lineTitle` is null when the line is no longer available. */
export const ownReviewPageSchema = z.object({
  reviews: z.array(
    reviewSchema.extend({
      lineTitle: z.string().nullable(),
      superseded: z
        .boolean()
        .describe('Two lines were merged, and your review of the other one stands'),
    }),
  ),
  nextCursor: z.string().nullable(),
});
export type OwnReviewPage = z.infer<typeof ownReviewPageSchema>;
