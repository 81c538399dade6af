import * as z from 'zod';
import { MINUTE } from '../time/durations';

const CORRECTION_WINDOW = MINUTE;

/** How many people were ahead of the user at one moment. */
export const headCountSchema = z.object({ at: z.number(), ahead: z.int().min(0) });
export type HeadCount = z.infer<typeof headCountSchema>;

/** Keeps the first count and the latest, which are all that a pace needs. */
export function addCount([first]: readonly HeadCount[], count: HeadCount): HeadCount[] {
  // A line cannot grow in front of someone, so the first count was wrong or no longer applies.
  if (!first || count.ahead > first.ahead) return [count];
  const isCorrection = count.at - first.at < CORRECTION_WINDOW;
  return isCorrection ? [{ at: first.at, ahead: count.ahead }] : [first, count];
}

/** People served in a minute; null until there are two counts. */
export function countedPace([first, latest]: readonly HeadCount[]): number | null {
  if (!first || !latest) return null;
  return ((first.ahead - latest.ahead) * MINUTE) / (latest.at - first.at);
}
