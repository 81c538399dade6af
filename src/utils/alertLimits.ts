import type { Pin } from '../../core/contract/lines';

/** The waits that an alert is usually set under, in minutes. */
const USUAL_LIMITS = [5, 10, 15, 30, 45, 60];

/**
 * The limit to offer someone who finds this wait too long: the wait that reviewers say the line is
 * worth, or else the highest usual limit that is clearly shorter.
 */
export function shorterLimit(
  waitMin: number,
  worthUpToMin: Pin['worthUpToMin'],
): number | undefined {
  if (worthUpToMin !== null && worthUpToMin < waitMin) return worthUpToMin;
  return USUAL_LIMITS.filter((limit) => limit <= (2 * waitMin) / 3).at(-1);
}

/** The usual limits, with each wanted one in place of the nearest, so that they still fit one row. */
export function limitChoices(...wanted: (number | null)[]): number[] {
  const choices = new Set(USUAL_LIMITS);
  for (const limit of wanted) {
    if (limit === null || choices.has(limit)) continue;
    const nearest = [...choices]
      .filter((choice) => !wanted.includes(choice))
      .reduce((a, b) => (Math.abs(b - limit) < Math.abs(a - limit) ? b : a));
    choices.delete(nearest);
    choices.add(limit);
  }
  return [...choices].sort((a, b) => a - b);
}
