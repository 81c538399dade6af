import * as z from 'zod';
import { idSchema } from './fields';
import { targetSchema } from './targets';

export const FLAG_REASONS = ['spam', 'wrong', 'offensive', 'duplicate'] as const;
export const flagReasonSchema = z.enum(FLAG_REASONS, 'Choose a reason');
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const newFlagSchema = targetSchema.extend({ reason: flagReasonSchema });
export type NewFlag = z.output<typeof newFlagSchema>;

export const flaggedItemSchema = targetSchema.extend({
  count: z.int(),
  reasons: z.array(flagReasonSchema).describe('Each reason given, most frequent first'),
  reasonCounts: z.partialRecord(flagReasonSchema, z.int()),
  excerpt: z.string(),
  authorName: z.string(),
  authorSuspended: z.boolean(),
  lineId: idSchema.nullable().describe('The line that the item is or belongs to'),
  hidden: z.boolean(),
});
export type FlaggedItem = z.infer<typeof flaggedItemSchema>;

/** `pending` items await a decision; `hidden` ones were hidden by a moderator and can be restored. */
export const moderationQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  view: z.enum(['pending', 'hidden']).default('pending'),
});
export type ModerationQuery = z.output<typeof moderationQuerySchema>;

export const moderationPageSchema = z.object({
  items: z.array(flaggedItemSchema),
  nextCursor: z.string().nullable(),
});
export type ModerationPage = z.infer<typeof moderationPageSchema>;

/** `restore` on a visible item dismisses its flags. `suspend` and `reinstate` act on its author. */
export const moderationActionSchema = targetSchema.extend({
  action: z.enum(['hide', 'restore', 'end', 'merge', 'suspend', 'reinstate']),
  intoId: idSchema.optional(),
});
export type ModerationAction = z.output<typeof moderationActionSchema>;

/** `POST /blocks` names something the person wrote, as user ids are never public. */
export const newBlockSchema = targetSchema.extend({
  targetType: z.enum(['message', 'review', 'report']),
});

export const blockSchema = z.object({ id: idSchema, displayName: z.string() });
export type Block = z.infer<typeof blockSchema>;

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
