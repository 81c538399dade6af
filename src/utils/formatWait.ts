import type { Pin } from '../../core/contract/lines';
import { describeDoubt, describeEnding, endingWord } from '../../core/rules/headlineWords';
import { type PinBand, pinBand } from '../../core/rules/waitBand';
import { formatWait, IN_HOURS_FROM_MIN } from '../../core/rules/waitWords';
import { formatCount } from './formatCount';
import { formatFacts } from './formatFacts';
import { formatAge, formatSpokenAge } from './formatTime';

export type Wait = Pick<Pin, 'status' | 'headlineMin' | 'doubt' | 'endedReason' | 'rough'>;
export type DatedWait = Wait &
  Pick<Pin, 'otherMin' | 'reportCount' | 'estimateAt' | 'lastReportAt'>;

export { formatWait };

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
  maybe_ended: 'May have ended',
  ended: 'Ended',
};

/** The minutes that a line's bullet shows. A stale or ended line shows none. */
export function shownWait({ status, headlineMin }: Wait): number | null {
  return status === 'active' ? headlineMin : null;
}

/** The trend of an active line, unless it is steady. */
export function shownTrend({ status, trend }: Pick<Pin, 'status' | 'trend'>): Pin['trend'] {
  return status === 'active' && trend !== 'steady' ? trend : null;
}

/** A wait that fits a bullet: 90 "min", and from two hours on the nearest half, as "2½" "hr". */
export function waitFigure(minutes: number): { figure: string; unit: 'min' | 'hr' } {
  if (minutes < IN_HOURS_FROM_MIN) return { figure: String(minutes), unit: 'min' };
  const halves = Math.round(minutes / 30);
  return { figure: `${Math.floor(halves / 2)}${halves % 2 ? '½' : ''}`, unit: 'hr' };
}

/** "10–45 min", "5m–3h", or null for no waits. */
export function formatWaitSpan(waits: readonly number[]): string | null {
  if (waits.length === 0) return null;
  const [low, high] = [waitFigure(Math.min(...waits)), waitFigure(Math.max(...waits))];
  const longest = `${high.figure} ${high.unit}`;
  if (low.unit !== high.unit) return `${low.figure}m–${high.figure}h`;
  return low.figure === high.figure ? longest : `${low.figure}–${longest}`;
}

export function formatLastReport({ lastReportAt }: DatedWait, now: number): string {
  return `Last report ${formatAge(lastReportAt, now)}`;
}

/** A doubt in the few words that fit beside a pin or in a row. */
export function formatShortDoubt(wait: DatedWait): string | null {
  if (wait.doubt === 'maybe_ended') {
    // A stale bullet says "stale", which leaves the question to be asked here.
    return wait.status === 'stale' ? `${endingWord(wait)}?` : 'Not confirmed';
  }
  if (wait.doubt === null || wait.otherMin === null || shownWait(wait) === null) return null;
  const other = formatWait(wait.otherMin);
  return {
    one_person: 'Reports disagree',
    changed: `Was ${other}`,
    disagree: `Could be ${other}`,
    unusual: `Usually ${other}`,
  }[wait.doubt];
}

/** The doubt as a sentence, unless it is about a wait that is no longer shown. */
export function formatDoubt(wait: DatedWait): string | null {
  return formatShortDoubt(wait) && describeDoubt(wait);
}

/** When the wait that is shown was reported, or null where none is. */
const shownAt = (wait: DatedWait): string | null =>
  shownWait(wait) === null ? null : wait.estimateAt;

/** How old the bullet's news is: "4 min ago", "Rough · 1 h ago" or "Sold out at 11:20 am". */
export function formatFreshness(wait: DatedWait, now: number): string {
  if (wait.status === 'ended' && wait.endedReason) return describeEnding(wait, now);
  const at = shownAt(wait);
  return formatFacts(at && wait.rough && 'Rough', formatAge(at ?? wait.lastReportAt, now));
}

/** The same where there is room: "3 reports · 4 min ago", or "Last report 2 h ago". */
export function formatEvidence(wait: DatedWait, now: number): string {
  if (wait.status === 'ended' && wait.endedReason) return describeEnding(wait, now);
  const at = shownAt(wait);
  if (at === null) return formatLastReport(wait, now);
  const reports = formatCount(wait.reportCount, 'report');
  return formatFacts(wait.rough ? `Rough guess from ${reports}` : reports, formatAge(at, now));
}

/** "Croissant drop, medium wait, 40 minutes, updated 4 minutes ago", and then any doubt. */
export function formatSpokenLine(line: DatedWait & Pick<Pin, 'title'>, now: number): string {
  const [minutes, at] = [shownWait(line), shownAt(line)];
  const band = pinBand(line);
  const state = band === 'ended' ? describeEnding(line, now) : waitLabels[band];
  const news =
    minutes === null || at === null
      ? `last report ${formatSpokenAge(line.lastReportAt, now)}`
      : `${line.rough ? 'roughly ' : ''}${formatCount(minutes, 'minute')}, updated ${formatSpokenAge(at, now)}`;
  return [line.title, state.toLowerCase(), news, formatDoubt(line)].filter(Boolean).join(', ');
}
