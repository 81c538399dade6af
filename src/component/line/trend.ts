import type { Report } from '../../../core/contract/reports';
import { formatRange, formatWait } from '../../../core/rules/waitWords';
import { HOUR } from '../../../core/time/durations';
import { formatAge } from '../../utils/formatTime';

export const TREND_HOURS = 6;
const TREND_MS = TREND_HOURS * HOUR;

export interface TrendPoint {
  at: number;
  waitMin: number;
}

export type TrendReport = Pick<Report, 'createdAt' | 'waitMin' | 'ended'>;

/** The waits of the last six hours, oldest first. A report that the line has ended is not a wait. */
export function trendPoints(reports: readonly TrendReport[], now: number): TrendPoint[] {
  return reports
    .flatMap(({ createdAt, waitMin, ended }) =>
      ended || waitMin === null ? [] : [{ at: Math.min(now, Date.parse(createdAt)), waitMin }],
    )
    .filter(({ at }) => now - at <= TREND_MS)
    .sort((first, second) => first.at - second.at);
}

/** Splits the points wherever nobody reported for over an hour, so the chart invents nothing. */
export function unbrokenRuns(points: readonly TrendPoint[]): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  let previousAt = -Infinity;
  for (const point of points) {
    if (point.at - previousAt > HOUR) runs.push([]);
    runs.at(-1)?.push(point);
    previousAt = point.at;
  }
  return runs;
}

/** The chart in one sentence. */
export function summarizeTrend(points: readonly TrendPoint[], now: number): string {
  const latest = points.at(-1);
  if (!latest) return `No waits reported in the last ${TREND_HOURS} hours.`;
  if (points.length === 1)
    return `One report so far: ${formatWait(latest.waitMin)}, ${formatAge(latest.at, now)}.`;
  const waits = points.map(({ waitMin }) => waitMin);
  const [low, high] = [Math.min(...waits), Math.max(...waits)];
  if (low === high) return `Steady at ${formatWait(low)}.`;
  return `From ${formatRange({ lowMin: low, highMin: high })}, most recently ${formatWait(latest.waitMin)}.`;
}

/** Where a time and a wait fall on the chart. */
export interface TrendScale {
  x: (at: number) => number;
  y: (minutes: number) => number;
  topMin: number;
}
