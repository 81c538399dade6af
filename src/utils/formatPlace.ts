import type { Place } from '../../core/contract/places';
import { formatFacts } from './formatFacts';
import { type DatedWait, formatEvidence, formatWait } from './formatWait';

/** What is known of a place while nobody reports: its usual wait, or else its last news. */
export function formatQuietNews(
  usualMin: number | null,
  lastLine: DatedWait | undefined,
  now: number,
): string {
  if (usualMin !== null) return `Usually ${formatWait(usualMin)} about now`;
  return lastLine ? formatEvidence(lastLine, now) : 'No reports yet';
}

/** A restroom in one line. A week's timetable is left to its page. */
export function formatRestroom({ hours, accessibility, changingTable, address }: Place): string {
  const facts = formatFacts(
    hours?.includes('\n') ? 'Hours vary by day' : hours,
    accessibility,
    /^yes/i.test(changingTable ?? '') && 'Changing table',
  );
  return facts || address;
}
