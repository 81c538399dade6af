import type { Pin } from '../../core/contract/lines';
import { type PinBand, pinBand } from '../../core/rules/waitBand';
import { formatCount } from './formatCount';
import { formatFacts } from './formatFacts';
import { formatAge, formatSpokenAge } from './formatTime';

export type Wait = Pick<Pin, 'status' | 'estimateMin' | 'rough'>;
type DatedWait = Wait & Pick<Pin, 'estimateAt' | 'lastReportAt'>;

export const statusLabels: Record<Pin['status'], string> = {
  active: 'Active',
  stale: 'Stale',
  ended: 'Ended',
  hidden: 'Hidden',
};

export const waitLabels: Record<PinBand, string> = {
  short: 'Short wait',
  medium: 'Medium wait',
  long: 'Long wait',
  stale: 'Stale',
  unknown: 'No recent reports',
  ended: 'Ended',
};

export function formatLastReport({ lastReportAt }: DatedWait, now: number): string {
  return `Last report ${formatAge(lastReportAt, now)}`;
}

/** What stands behind the bullet: "3 reports · 4 min ago", or "Last report 2 h ago". */
export function formatEvidence(wait: DatedWait & Pick<Pin, 'reportCount'>, now: number): string {
  if (wait.status !== 'active' || wait.estimateAt === null) {
    return formatLastReport(wait, now);
  }
  return formatFacts(
    wait.rough && 'Rough',
    formatCount(wait.reportCount, 'report'),
    formatAge(wait.estimateAt, now),
  );
}

/** "Croissant drop, medium wait, 40 minutes, updated 4 minutes ago". */
export function formatSpokenLine(line: DatedWait & Pick<Pin, 'title'>, now: number): string {
  const lead = `${line.title}, ${waitLabels[pinBand(line)].toLowerCase()}`;
  if (line.status !== 'active' || line.estimateMin === null || line.estimateAt === null) {
    return `${lead}, last report ${formatSpokenAge(line.lastReportAt, now)}`;
  }
  const minutes = `${line.rough ? 'roughly ' : ''}${formatCount(line.estimateMin, 'minute')}`;
  return `${lead}, ${minutes}, updated ${formatSpokenAge(line.estimateAt, now)}`;
}
