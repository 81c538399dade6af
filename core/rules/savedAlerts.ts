export const ALERT_CHANGE_MIN = 20;

export interface LineReading {
  estimateMin: number | null;
  ended: boolean;
}

export interface SaveSettings {
  /** The estimate when the line was saved, or at its last alert. */
  baselineMin: number | null;
  alertUnderMin: number | null;
}

export interface AlertDecision {
  alert: { kind: 'wait_changed' | 'wait_under' | 'line_ended'; text: string } | null;
  baselineMin: number | null;
}

/** What one saver is told when a line goes from one reading to the next. */
export function decideAlert(
  save: SaveSettings,
  before: LineReading,
  after: LineReading,
): AlertDecision {
  const wait = after.estimateMin;
  if (after.ended || wait === null) {
    const hasJustEnded = after.ended && !before.ended;
    return {
      alert: hasJustEnded ? { kind: 'line_ended', text: 'This line has ended' } : null,
      baselineMin: null,
    };
  }

  const limit = save.alertUnderMin;
  if (limit !== null && wait < limit && (before.estimateMin ?? Infinity) >= limit) {
    return {
      alert: { kind: 'wait_under', text: `The wait is ${wait} min, under your ${limit}` },
      baselineMin: wait,
    };
  }
  if (before.estimateMin === null) return { alert: null, baselineMin: wait };

  // The baseline catches a slow drift; the previous estimate catches a jump across the baseline.
  const baselineMin = save.baselineMin ?? before.estimateMin;
  const from = [before.estimateMin, baselineMin].find(
    (was) => Math.abs(wait - was) >= ALERT_CHANGE_MIN,
  );
  if (from === undefined) return { alert: null, baselineMin };
  const text = `The wait is ${wait < from ? 'down' : 'up'} to ${wait} min, from ${from}`;
  return { alert: { kind: 'wait_changed', text }, baselineMin: wait };
}
