import * as z from 'zod';
import { idSchema, pointSchema, timeSchema } from './fields';
import { targetSchema } from './targets';

export const FLAG_REASONS = ['spam', 'wrong', 'offensive', 'duplicate'] as const;
export const PLACE_ONLY_REASONS = ['closed', 'misplaced'] as const;
export const flagReasonSchema = z.enum([...FLAG_REASONS, ...PLACE_ONLY_REASONS], 'Choose a reason');
export type FlagReason = z.infer<typeof flagReasonSchema>;

export const newFlagSchema = targetSchema
  .extend({ reason: flagReasonSchema })
  .refine(
    ({ targetType, reason }) =>
      targetType === 'place' || FLAG_REASONS.some((each) => each === reason),
    { path: ['reason'], error: 'That reason is only for a place' },
  );
export type NewFlag = z.output<typeof newFlagSchema>;

export const flagResultSchema = z.object({
  ok: z.literal(true),
  alreadyDecided: z
    .literal(true)
    .optional()
    .describe('A moderator has dealt with your earlier flag, so this one was not counted'),
});
export type FlagResult = z.infer<typeof flagResultSchema>;

/** Why an item is in the queue besides flags: the word filter, or it replaces a hidden review. */
export const caseCauseSchema = z.enum(['words', 'reposted']);
export type CaseCause = z.infer<typeof caseCauseSchema>;

export const flaggedItemSchema = targetSchema.extend({
  count: z.int(),
  reasons: z.array(flagReasonSchema).describe('Each reason given, most frequent first'),
  reasonCounts: z.partialRecord(flagReasonSchema, z.int()),
  cause: caseCauseSchema.nullable(),
  excerpt: z.string().describe('As it read when it was first flagged'),
  edits: z
    .array(z.string())
    .describe('Later wordings that were flagged, ending with the present one'),
  authorName: z.string(),
  authorSuspended: z.boolean(),
  lineId: idSchema.nullable().describe('The line that the item is or belongs to'),
  hidden: z.boolean(),
});
export type FlaggedItem = z.infer<typeof flaggedItemSchema>;

/** `pending` items await a decision, and `hidden` ones can be restored. A line hidden by flags is both. */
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

const actionNameSchema = z.enum([
  'hide',
  'restore',
  'end',
  'merge',
  'move',
  'suspend',
  'reinstate',
  'undo',
]);
export type ActionName = z.infer<typeof actionNameSchema>;

const pendingFlagSchema = z.object({
  id: idSchema,
  reason: flagReasonSchema,
  otherFlags: z.int().describe('How many more flags of the same person are pending'),
  actions: z.array(actionNameSchema).describe('Those that apply to that person'),
});
export type PendingFlag = z.infer<typeof pendingFlagSchema>;

export const itemStandingSchema = flaggedItemSchema
  .pick({ authorName: true, hidden: true })
  .extend({
    actions: z.array(actionNameSchema).describe('Those that apply to the item as it is now'),
    flags: z.array(pendingFlagSchema).describe('Up to ten, from the people who flag most'),
  });
export type ItemStanding = z.infer<typeof itemStandingSchema>;

/**
 * `restore` on a visible item dismisses its flags. `suspend`, `reinstate` and `undo` act on its author,
 * or with `flagId` on whoever raised that flag. `undo` dismisses all their flags and hides all their reports.
 */
export const moderationActionSchema = targetSchema.extend({
  action: actionNameSchema,
  intoId: idSchema.optional(),
  to: pointSchema.optional().describe('Where `move` puts a place'),
  flagId: idSchema.optional(),
});
export type ModerationAction = z.output<typeof moderationActionSchema>;

const suspensionSchema = z.object({
  id: idSchema,
  names: z.array(z.string()).describe("Of the person's first accounts; none if all are deleted"),
  since: timeSchema.nullable(),
});
export type Suspension = z.infer<typeof suspensionSchema>;

export const suspensionPageSchema = z.object({
  suspensions: z.array(suspensionSchema),
  nextCursor: z.string().nullable(),
});
export type SuspensionPage = z.infer<typeof suspensionPageSchema>;

/** `POST /blocks` names something the person wrote, as user ids are never public. */
export const newBlockSchema = targetSchema.extend({
  targetType: z.enum(['message', 'review', 'report']),
});

export const blockSchema = z.object({ id: idSchema, displayName: z.string() });
export type Block = z.infer<typeof blockSchema>;

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
