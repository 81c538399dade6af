import type * as z from 'zod';
import { pinListSchema } from './lines';
import { weakMatchSchema } from './places';

/** `GET /lines/search`. */
export const foundLinesSchema = pinListSchema.extend({ weak: weakMatchSchema });
export type FoundLines = z.infer<typeof foundLinesSchema>;
