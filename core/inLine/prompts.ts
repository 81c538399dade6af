import * as z from 'zod';
import { REPORT_COOLDOWN } from '../rules/reporting';

export const PROMPTS_PER_WAIT = 3;

/** When someone in a line is asked "Still 30 min?". A prompt that they ignore is not repeated. */
export const promptPlanSchema = z.object({
  /** In order. Only the last can lie ahead, and it comes due even while the app is closed. */
  times: z.array(z.number()),
  reportedAt: z.number().nullable(),
  dismissedAt: z.number().nullable(),
});
export type PromptPlan = z.infer<typeof promptPlanSchema>;

export const NO_PROMPTS: PromptPlan = { times: [], reportedAt: null, dismissedAt: null };

const given = ({ times }: PromptPlan, now: number): number[] => times.filter((at) => at <= now);

function withNext(plan: PromptPlan, at: number, now: number): PromptPlan {
  return { ...plan, times: [...given(plan, now), at].slice(0, PROMPTS_PER_WAIT) };
}

/** Someone who joins without having reported is left in peace for as long as a cooldown. */
export function planOnJoining(reportedAt: number | null, now: number): PromptPlan {
  return withNext({ ...NO_PROMPTS, reportedAt }, (reportedAt ?? now) + REPORT_COOLDOWN, now);
}

export function planAfterReport(plan: PromptPlan, now: number): PromptPlan {
  return withNext({ ...plan, reportedAt: now }, now + REPORT_COOLDOWN, now);
}

/** Prompts as soon as an answer would be accepted. Returns the same plan if the ask adds nothing. */
export function planAfterAsk(plan: PromptPlan, askedAt: number, now: number): PromptPlan {
  const earlier = given(plan, now);
  const lastTroubledAt = Math.max(plan.reportedAt ?? -Infinity, ...earlier);
  const at = Math.max(now, askedAt, lastTroubledAt + REPORT_COOLDOWN);
  const isCovered = lastTroubledAt >= askedAt || plan.times.at(-1) === at;
  return isCovered || earlier.length >= PROMPTS_PER_WAIT ? plan : withNext(plan, at, now);
}

/** Whether a prompt has come due, and has been neither answered nor dismissed. */
export function isPromptOpen(plan: PromptPlan, now: number): boolean {
  const settledAt = Math.max(plan.reportedAt ?? -Infinity, plan.dismissedAt ?? -Infinity);
  return given(plan, now).some((at) => at > settledAt);
}
