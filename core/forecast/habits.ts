import type { SellOut, UsualHour } from '../contract/forecast';
import { groupBy } from './groupBy';
import { type KnownHours, learnKnownHours } from './knownHours';
import { type EndedReport, learnSellOut } from './sellOut';
import { type Shape, ShapeLearner } from './shape';
import { type HeardReport, hearReports, newTracker, type Tracker } from './tracker';
import { learnUsualWaits } from './usualWaits';
import { type WaitReport, weighVoices } from './voices';
import { dayStart, HALF_HOUR_MIN, MINUTES_PER_WEEK, toWallMinute } from './wallClock';

export const MEMORY_MIN = 8 * MINUTES_PER_WEEK;

/** Raise this with any change to what `learnHabits` returns, so that stored habits are relearned. */
export const HABITS_VERSION = 3;

/** More would teach nothing new, and this way no crowd makes a day slow to learn. */
const MOST_PER_HALF_HOUR = 10;

/** All that a forecast needs from the days before today. Plain data, good for the whole day. */
export interface Habits {
  /** The wall minute at which today began. */
  until: number;
  shape: Shape;
  tracker: Tracker;
  hours: KnownHours;
  usual: UsualHour[];
  sellOut: SellOut | null;
}

/** Today's reports are not, so correcting one needs no learning. The day may turn during the write. */
export function mayBeInHabits(reportedAt: number, now: number): boolean {
  return toWallMinute(reportedAt) < dayStart(toWallMinute(now) + 1);
}

export function learnHabits(reports: readonly WaitReport[], until: number): Habits {
  const steps = learnInSteps(reports, until);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/**
 * Replays the weeks before `until`, hearing each day against what the days before it taught. It
 * pauses after each short step, where a server can turn to other work.
 */
export function* learnInSteps(
  reports: readonly WaitReport[],
  until: number,
  endings: readonly EndedReport[] = [],
): Generator<void, Habits> {
  const past = thinOut(
    reports.filter(({ minute }) => minute >= until - MEMORY_MIN && minute < until),
  );
  yield;
  const hours = learnKnownHours(past, until);
  yield;
  const days = groupBy(weighVoices(past), (voice) => dayStart(voice.minute));
  yield;
  const learner = new ShapeLearner();
  const tracker = newTracker();
  const heard: HeardReport[] = [];
  for (const voices of days.values()) {
    const day = hearReports(tracker, learner.shape, voices);
    learner.addDay(day);
    heard.push(...day);
    yield;
  }
  const usual = learnUsualWaits(heard, hours, until);
  const sellOut = learnSellOut(past, endings, until);
  return { until, shape: learner.shape, tracker, hours, usual, sellOut };
}

/** Keeps the last reports of each half hour. */
function thinOut(reports: readonly WaitReport[]): WaitReport[] {
  const halfHourOf = ({ minute }: WaitReport): number => Math.floor(minute / HALF_HOUR_MIN);
  return reports.filter((report, index) => {
    const later = reports[index + MOST_PER_HALF_HOUR];
    return !later || halfHourOf(later) !== halfHourOf(report);
  });
}
