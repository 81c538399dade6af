import type { Line, Pin } from '../../../core/contract/lines';
import { FRESH_WINDOW } from '../../../core/rules/estimate';
import { countEndVotes, type RecentReport } from '../../../core/rules/lineState';
import { lineEndsAt, lineStatus, needsRestart } from '../../../core/rules/lineStatus';
import { nextReportAt } from '../../../core/rules/reporting';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import type { Viewer } from '../people/viewer';
import type { LineRow } from './pin';
import { presentReports } from './presentReports';
import type { LoggedReport, ReportLog } from './reportLog';

/** A line and what is known of it at one moment. */
export interface LineView {
  line: LineRow;
  pin: Pin;
  log: ReportLog;
  now: number;
}

/** Call outside a transaction: it may read the line's reports. */
export async function viewLine(context: AppContext, line: LineRow): Promise<LineView> {
  const now = context.clock.now();
  const log = await context.reportLogs.load(line, now);
  return { line, pin: context.liveMap.pinOf(line, now), log, now };
}

/** Call outside a transaction. */
export async function presentLine(
  context: AppContext,
  line: LineRow,
  viewer: Viewer | null,
): Promise<Line> {
  return toLine(await viewLine(context, line), viewer);
}

/** `listed` narrows the answer's reports to some of the log's. */
export function toLine(
  { line, pin, log, now }: LineView,
  viewer: Viewer | null,
  listed: readonly LoggedReport[] = log.reports,
): Line {
  const hasEnded = lineStatus(line, now) === 'ended';
  const waits = line.recentReports.filter(([, , said]) => typeof said === 'number');
  return {
    place: line.place,
    description: line.description,
    reportCount1h: waits.filter(([at]) => now - at <= FRESH_WINDOW).length,
    reporterCount: countReporters(pin, waits),
    endedVotes: hasEnded ? 0 : countEndVotes(line.recentReports, now),
    endedAt: hasEnded ? toIso(lineEndsAt(line)) : null,
    needsRestart: needsRestart(line, now),
    ratingAvg: line.ratingCount === 0 ? null : line.starTotal / line.ratingCount,
    reviewsVersion: line.reviewsVersion,
    reports: presentReports(listed, viewer, now),
    nextReportAt: toIsoOrNull(viewer && nextReportAt(log.reports, viewer.personId, now)),
    now: toIso(now),
    // V8 is several times slower to add fields after a spread than before it.
    ...pin,
  };
}

/** A crowd is shown the same pin, so the thousands of people behind it are counted once. */
const reporterCounts = new WeakMap<Pin, number>();

function countReporters(pin: Pin, waits: readonly RecentReport[]): number {
  const count =
    reporterCounts.get(pin) ??
    new Set(waits.slice(waits.length - pin.reportCount).map(([, voice]) => voice)).size;
  reporterCounts.set(pin, count);
  return count;
}
