import * as z from 'zod';

/** Who wrote a message, review or report, as anyone may see it. */
export const bylineSchema = z.object({
  authorName: z.string(),
  authorIsModerator: z.boolean(),
});
export type Byline = z.infer<typeof bylineSchema>;
