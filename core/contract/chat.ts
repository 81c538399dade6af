import * as z from 'zod';
import { bylineSchema } from './byline';
import { idSchema, timeSchema, userText } from './fields';
import { LIMITS } from './limits';

export const messageSchema = z.object({
  id: idSchema,
  lineId: idSchema,
  seq: z.int().describe("The message's place in the server's order"),
  ...bylineSchema.shape,
  text: z.string(),
  createdAt: timeSchema,
  editedAt: timeSchema.nullable(),
  mine: z.boolean(),
  hidden: z.boolean().describe("Only ever true on the caller's own message"),
});
export type Message = z.infer<typeof messageSchema>;

/** How many of a chat's newest messages come with joining its line. */
export const LATEST_MESSAGES = 6;

export const messageEditSchema = z.object({ text: userText(LIMITS.message) });

export const newMessageSchema = messageEditSchema.extend({ id: idSchema, lineId: idSchema });
export type NewMessage = z.output<typeof newMessageSchema>;

/** With neither id, the latest page. */
export const messageQuerySchema = z.object({
  after: idSchema.optional(),
  before: idSchema.optional(),
});
export type MessageQuery = z.output<typeof messageQuerySchema>;

/** Oldest first. `hasMore` looks forward for `after`, otherwise back. */
export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  hasMore: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;
