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

/** A week's timetable is left to the place's page. */
export function formatBriefHours({ hours }: Place): string | undefined {
  return hours?.includes('\n') ? 'See hours' : hours;
}

/** "Fully Accessible · Changing table", or empty. */
export function formatAmenities({ accessibility, changingTable }: Place): string {
  return formatFacts(accessibility, /^yes/i.test(changingTable ?? '') && 'Changing table');
}
