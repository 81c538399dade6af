import type { Report } from '../../core/contract/reports';
import { endingWord } from '../../core/rules/headlineWords';
import { formatWait } from './formatWait';

/** What a report says: "30 min", "Sold out" or "Line ended". */
export function formatReport(report: Pick<Report, 'waitMin' | 'ended' | 'endedReason'>): string {
  if (!report.ended) return report.waitMin === null ? 'Wait' : formatWait(report.waitMin);
  return report.endedReason ? endingWord(report) : 'Line ended';
}
