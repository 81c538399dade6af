import { LIMITS } from '../../core/contract/limits';

/** "Shorter" and "Longer" move this far from the wait, and never less than one step. */
const NUDGE_SHARE = 1 / 3;

/** The nearest wait that can be reported. */
export function reportableWait(minutes: number): number {
  const step = LIMITS.waitStepMin;
  return Math.min(LIMITS.waitMin, Math.max(0, Math.round(minutes / step) * step));
}

/** Where each answer to "Still 30 min?" sets the dial. */
export function answersTo(minutes: number): Record<'shorter' | 'yes' | 'longer', number> {
  const yes = reportableWait(minutes);
  const nudge = reportableWait(Math.max(LIMITS.waitStepMin, yes * NUDGE_SHARE));
  return { shorter: reportableWait(yes - nudge), yes, longer: reportableWait(yes + nudge) };
}
