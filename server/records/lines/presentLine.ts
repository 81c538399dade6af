import type { Line } from '../../../core/contract/lines';
import { FRESH_WINDOW } from '../../../core/rules/estimate';
import { lineEndsAt, lineStatus, needsRestart } from '../../../core/rules/lineStatus';
import { endVoters, nextReportAt } from '../../../core/rules/reporting';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import type { Viewer } from '../people/viewer';
import { presentReports } from './presentReports';
import type { ReportLog } from './reportLog';
import { toPin, type LineRow } from './pin';

export function toLine(line: LineRow, log: ReportLog, viewer: Viewer | null, now: number): Line {
  const pin = toPin(line, now);
  const hasEnded = lineStatus(line, now) === 'ended';
  const waits = log.filter((report) => !report.ended && !report.hidden);
  const behindEstimate = waits.slice(waits.length - pin.reportCount);
  return Object.assign(pin, {
    place: line.place,
    description: line.description,
    reportCount1h: waits.filter((report) => now - report.createdAt <= FRESH_WINDOW).length,
    // Former users cannot be told apart, so each of their reports counts as a person.
    reporterCount: new Set(behindEstimate.map((report) => report.userId ?? report.id)).size,
    endedVotes: hasEnded ? 0 : endVoters(log, now).length,
    endedAt: hasEnded ? toIso(lineEndsAt(line)) : null,
    needsRestart: needsRestart(line, now),
    ratingAvg: line.ratingCount === 0 ? null : line.starTotal / line.ratingCount,
    reviewsVersion: line.version,
    reports: presentReports(log, viewer, now),
    nextReportAt: toIsoOrNull(viewer && nextReportAt(log, viewer.id, now)),
    now: toIso(now),
  });
}

/** Call outside a transaction: it may read the line's reports. */
export async function presentLine(
  context: AppContext,
  line: LineRow,
  viewer: Viewer | null,
): Promise<Line> {
  const now = context.clock.now();
  const logs = await context.reportLogs.load(context.db, [line], now);
  return toLine(line, logs.get(line.id) ?? [], viewer, now);
}
