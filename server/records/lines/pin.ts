import type { Pin } from '../../../core/contract/lines';
import { estimateWait } from '../../../core/rules/estimate';
import { endedReasonOf, headlineOf, NO_HEADLINE, trendBeside } from '../../../core/rules/headline';
import { waitsOf } from '../../../core/rules/lineState';
import { lineStatus, statusChangesAt } from '../../../core/rules/lineStatus';
import { toIso, toIsoOrNull } from '../../../core/time/durations';
import type { Row } from '../../db/tables';

export type LineRow = Row<'lines'>;

/** Whether the public may see the line, live or ended. */
export function isListed(line: LineRow): boolean {
  return !line.hidden && !line.deleted && line.mergedInto === null;
}

/** The line as it stands at `now`. Status and estimate are never stored, so they cannot go stale. */
export function toPin(line: LineRow, now: number): Pin {
  const status = lineStatus(line, now);
  const estimate = status === 'ended' ? null : estimateWait(waitsOf(line.recentReports), now);
  const headline = status === 'ended' ? NO_HEADLINE : headlineOf(line.recentReports, estimate);
  const statusUntil = statusChangesAt(line, now);
  return {
    id: line.id,
    title: line.title,
    category: line.category,
    placeName: line.place.name,
    lat: line.place.lat,
    lon: line.place.lon,
    status: line.hidden ? 'hidden' : status,
    ...headline,
    endedReason: endedReasonOf(line.recentReports),
    estimateMin: estimate?.minutes ?? null,
    rough: estimate?.rough ?? false,
    reportCount: estimate?.reportCount ?? 0,
    trend: trendBeside(headline, estimate),
    lastReportAt: toIso(line.lastReportAt),
    estimateAt: toIsoOrNull(estimate?.at ?? null),
    validUntil: toIsoOrNull(statusUntil && Math.min(statusUntil, estimate?.changesAt ?? Infinity)),
    lastThrough: line.lastThrough && {
      waitedMin: line.lastThrough.waitedMin,
      at: toIso(line.lastThrough.at),
    },
    ratingCount: line.ratingCount,
    worthItCount: line.worthItCount,
    worthUpToMin: line.worthUpToMin,
    version: line.version,
  };
}
