import * as z from 'zod';
import { optionalText, timeInputSchema, timeSchema, wholeNumber } from './fields';
import { LIMITS } from './limits';
import { savableSchema, shownSavableSchema } from './targets';

export const savedItemSchema = shownSavableSchema.extend({
  createdAt: timeSchema,
  note: z.string().nullable(),
  muted: z.boolean(),
  alertUnderMin: z.int().nullable(),
  awaitsReview: z.boolean().describe('The caller may review this line and has not'),
});
export type SavedItem = z.infer<typeof savedItemSchema>;

/** Sets a state, never toggles. Settings that are left out stay as they are. */
export const saveSchema = savableSchema.extend({
  saved: z.boolean(),
  note: optionalText(LIMITS.mergedNote).describe(
    `At most ${LIMITS.note.max} characters, unless a merge has already made it longer`,
  ),
  muted: z.boolean().optional(),
  alertUnderMin: wholeNumber(1, LIMITS.waitMin).nullish(),
  createdAt: timeInputSchema.optional().describe('Lets Undo bring a save back with its date'),
  restoredNote: optionalText(LIMITS.mergedNote).describe(
    'Lets Undo bring back a note that merges have lengthened. `note` overrules it',
  ),
  formerName: optionalText(LIMITS.description).describe(
    'Lets Undo bring back a save whose target is no longer available',
  ),
});
export type Save = z.output<typeof saveSchema>;

export const saveResultSchema = z.object({ item: savedItemSchema.nullable() });
export type SaveResult = z.infer<typeof saveResultSchema>;

export const savedListSchema = z.object({ items: z.array(savedItemSchema), now: timeSchema });
export type SavedList = z.infer<typeof savedListSchema>;
