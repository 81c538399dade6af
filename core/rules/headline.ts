import type { EndedReason } from '../contract/reports';
import type { Estimate, Trend } from './estimate';
import type { RecentReport } from './lineState';
import { median } from './median';

export const DOUBTS = ['one_person', 'changed', 'disagree', 'unusual', 'maybe_ended'] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The wait to lead with, and why not to trust it. */
export interface Headline {
  headlineMin: number | null;
  doubt: Doubt | null;
  /** The wait that speaks against the headline. For `maybe_ended`, the one that it replaces. */
  otherMin: number | null;
}

export const NO_HEADLINE = { headlineMin: null, doubt: null, otherMin: null } as const;

type WaitReport = [at: number, voice: number, waitMin: number];

export function areFar(a: number, b: number): boolean {
  return Math.abs(a - b) > Math.max(20, Math.min(a, b) / 2);
}

export function areOff(a: number, b: number): boolean {
  return Math.abs(a - b) > Math.max(10, Math.min(a, b) / 4);
}

/**
 * What a live line leads with: its estimate, unless the reports behind that contradict it. The
 * clock changes the answer only when it changes the estimate.
 */
export function headlineOf(reports: readonly RecentReport[], estimate: Estimate | null): Headline {
  const waits = reports.filter(givesWait);
  const headline = estimate
    ? questionEstimate(estimate.minutes, waits.slice(-estimate.reportCount))
    : NO_HEADLINE;
  const newest = reports.at(-1);
  return newest && !givesWait(newest)
    ? { headlineMin: null, doubt: 'maybe_ended', otherMin: headline.headlineMin }
    : headline;
}

/**
 * Lets the line's forecast for now have its say. It marks a wait that it is off as unusual, and
 * picks the likelier of two reports that disagree.
 */
export function checkAgainstForecast<T extends Headline & { reportCount: number }>(
  line: T,
  forecastMin: number | null,
): T {
  const { headlineMin, doubt, otherMin, reportCount } = line;
  if (headlineMin === null || forecastMin === null) return line;
  if (doubt === null && areOff(headlineMin, forecastMin)) {
    return { ...line, doubt: 'unusual', otherMin: forecastMin };
  }
  if (doubt !== 'disagree' || otherMin === null || reportCount > 2) return line;
  const isOtherLikelier = Math.abs(otherMin - forecastMin) < Math.abs(headlineMin - forecastMin);
  return isOtherLikelier ? { ...line, headlineMin: otherMin, otherMin: headlineMin } : line;
}

/** Reports that are in doubt show no trend, unless the doubt is that the wait has changed. */
export function trendBeside(
  { doubt, headlineMin }: Headline,
  estimate: Estimate | null,
): Trend | null {
  if (!estimate || estimate.rough || headlineMin === null) return null;
  if (doubt === 'changed') return headlineMin > estimate.minutes ? 'rising' : 'falling';
  return doubt === null ? estimate.trend : null;
}

/** The latest reason given by the "ended" reports that no wait has followed. */
export function endedReasonOf(reports: readonly RecentReport[]): EndedReason | null {
  let reason: EndedReason | null = null;
  for (const [, , said] of reports) {
    if (said !== 'ended') reason = typeof said === 'number' ? null : said;
  }
  return reason;
}

function givesWait(report: RecentReport): report is WaitReport {
  return typeof report[2] === 'number';
}

function questionEstimate(estimateMin: number, basis: readonly WaitReport[]): Headline {
  const people = latestOfEachPerson(basis);
  const eachOnce = median(people);
  if (people.length > 1 && eachOnce !== null && areFar(eachOnce, estimateMin)) {
    return { headlineMin: eachOnce, doubt: 'one_person', otherMin: estimateMin };
  }
  const changedTo = changeFrom(estimateMin, people);
  if (changedTo !== null) {
    return { headlineMin: changedTo, doubt: 'changed', otherMin: estimateMin };
  }
  return disagreementAround(estimateMin, basis) ?? { ...NO_HEADLINE, headlineMin: estimateMin };
}

/** Each person's latest wait, newest first. */
function latestOfEachPerson(reports: readonly WaitReport[]): number[] {
  const byVoice = new Map<number, number>();
  for (const [, voice, waitMin] of [...reports].reverse()) {
    if (!byVoice.has(voice)) byVoice.set(voice, waitMin);
  }
  return [...byVoice.values()];
}

/** What the two newest people say, if both have left the estimate behind. */
function changeFrom(estimateMin: number, [newest, next]: readonly number[]): number | null {
  if (newest === undefined || next === undefined) return null;
  const together = Math.round((newest + next) / 2);
  const hasRisen = newest > estimateMin;
  const nearer = hasRisen ? Math.min(newest, next) : Math.max(newest, next);
  const bothMoved = hasRisen === next > estimateMin && areOff(nearer, estimateMin);
  if (!bothMoved || !areFar(together, estimateMin)) return null;
  // Averaging two who differ widely would let one of them carry the headline anywhere.
  return areFar(newest, next) ? nearer : together;
}

/** The two sides of an estimate that falls between the reports, the likelier one leading. */
function disagreementAround(estimateMin: number, basis: readonly WaitReport[]): Headline | null {
  const isSplit =
    basis.every(([, , waitMin]) => areOff(waitMin, estimateMin)) &&
    basis.some(([, , waitMin]) => areFar(waitMin, estimateMin));
  if (!isSplit) return null;

  const shorter = latestOfEachPerson(basis.filter(([, , waitMin]) => waitMin < estimateMin));
  const longer = latestOfEachPerson(basis.filter(([, , waitMin]) => waitMin > estimateMin));
  // Between equal numbers of people the shorter wait is right more often, unless it is a sudden 0.
  const isSuddenZero = median(shorter) === 0 && basis[0]?.[2] !== 0;
  const isShorterLikelier =
    shorter.length === longer.length ? !isSuddenZero : shorter.length > longer.length;
  const [likelier, other] = isShorterLikelier ? [shorter, longer] : [longer, shorter];
  return { headlineMin: median(likelier), doubt: 'disagree', otherMin: median(other) };
}
