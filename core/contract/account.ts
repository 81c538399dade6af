import * as z from 'zod';
import { idSchema, pointSchema, singleLineText, timeSchema } from './fields';
import { providerSchema } from './identity';
import { LIMITS } from './limits';

export const FORMER_USER = 'Former user';
export const CODE_DIGITS = 6;
export const CODE_RESEND_SEC = 60;

const EMAIL_MESSAGE = 'Enter an e-mail address, like name@example.com';

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  provider: providerSchema.nullable().describe('Set on an account that has no e-mail address'),
  displayName: z.string(),
  role: z.enum(['user', 'moderator']),
  suspended: z.boolean(),
  createdAt: timeSchema,
  notifySaved: z.boolean(),
  notifyReplies: z.boolean(),
  notifyNearby: z.boolean(),
  homeArea: pointSchema.nullable(),
  counts: z.object({ reports: z.int(), reviews: z.int(), lines: z.int() }),
});
export type User = z.infer<typeof userSchema>;

export const userEditSchema = userSchema
  .pick({ notifySaved: true, notifyReplies: true, notifyNearby: true, homeArea: true })
  .extend({
    displayName: singleLineText(LIMITS.displayName),
  })
  .partial();
export type UserEdit = z.output<typeof userEditSchema>;

export const accountDeletionQuerySchema = z.object({
  messages: z.enum(['keep', 'delete']).default('keep'),
});

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeCheckSchema = codeRequestSchema.extend({
  code: z
    .string(`Enter the ${CODE_DIGITS}-digit code`)
    .trim()
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`)),
});

/** `GET /accounts/:id`. Only an account's own devices ever learn its id. */
export const accountStandingSchema = z.object({ exists: z.boolean() });
export type AccountStanding = z.infer<typeof accountStandingSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;
