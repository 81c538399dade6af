import * as z from 'zod';
import { LIMITS } from '../../core/contract/limits';
import type { Pin } from '../../core/contract/lines';
import { headCountSchema } from '../../core/inLine/headCounts';
import { NO_PROMPTS, planOnJoining, promptPlanSchema } from '../../core/inLine/prompts';
import { MINUTE } from '../../core/time/durations';

const SLACK_MIN = 90;
const UNKNOWN_WAIT_MIN = 45;

/** Times are the server's, in milliseconds. The defaults are for a timer of the first release. */
export const lineTimerSchema = z.object({
  lineId: z.string(),
  title: z.string(),
  startedAt: z.number(),
  /** After this time the timer counts as forgotten, since so long a wait is unlikely. */
  trustedUntil: z.number(),
  /** The wait on show when the user joined. */
  headlineMin: z.number().nullable().default(null),
  counts: z.array(headCountSchema).default([]),
  prompts: promptPlanSchema.default(NO_PROMPTS),
});
export type LineTimer = z.infer<typeof lineTimerSchema>;

export function startTimer(
  line: Pick<Pin, 'id' | 'title'>,
  { headlineMin, reportedAt }: { headlineMin: number | null; reportedAt: number | null },
  now: number,
): LineTimer {
  const timer = {
    lineId: line.id,
    title: line.title,
    startedAt: now,
    trustedUntil: now,
    headlineMin,
    counts: [],
    prompts: planOnJoining(reportedAt, now),
  };
  return confirmTimer(timer, headlineMin ?? UNKNOWN_WAIT_MIN, now);
}

/** A report or a count shows that the user is still in line. It cannot revive a forgotten timer. */
export function confirmTimer(timer: LineTimer, waitMin: number, now: number): LineTimer {
  if (isForgotten(timer, now)) return timer;
  const plausible = Math.max(timer.trustedUntil, now + (2 * waitMin + SLACK_MIN) * MINUTE);
  return { ...timer, trustedUntil: Math.min(plausible, timer.startedAt + LIMITS.waitMin * MINUTE) };
}

export function isForgotten({ trustedUntil }: LineTimer, now: number): boolean {
  return now > trustedUntil;
}

export function elapsedMs({ startedAt }: LineTimer, now: number): number {
  return Math.max(0, now - startedAt);
}

/** Whole minutes; undefined if the timer ran too briefly or too long to be a measure of the wait. */
export function measuredWait(timer: LineTimer, now: number): number | undefined {
  const elapsed = elapsedMs(timer, now);
  return elapsed < MINUTE || isForgotten(timer, now) ? undefined : Math.round(elapsed / MINUTE);
}
