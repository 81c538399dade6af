import type { UsualHour } from '../contract/forecast';
import { groupBy } from './groupBy';
import { type KnownHours, learnKnownHours } from './knownHours';
import { type Shape, ShapeLearner } from './shape';
import { type HeardReport, hearReports, newTracker, type Tracker } from './tracker';
import { learnUsualWaits } from './usualWaits';
import { type WaitReport, weighVoices } from './voices';
import { dayStart, MINUTES_PER_WEEK } from './wallClock';

export const MEMORY_MIN = 8 * MINUTES_PER_WEEK;

/** Raise this with any change to what `learnHabits` returns, so that stored habits are relearned. */
export const HABITS_VERSION = 1;

/** All that a forecast needs from the days before today. Plain data, good for the whole day. */
export interface Habits {
  /** The wall minute at which today began. */
  until: number;
  shape: Shape;
  tracker: Tracker;
  hours: KnownHours;
  usual: UsualHour[];
}

/** Replays the weeks before `until`, hearing each day against what the days before it taught. */
export function learnHabits(reports: readonly WaitReport[], until: number): Habits {
  const past = reports.filter(({ minute }) => minute >= until - MEMORY_MIN && minute < until);
  const learner = new ShapeLearner();
  const tracker = newTracker();
  const heard: HeardReport[] = [];
  for (const voices of groupBy(weighVoices(past), (voice) => dayStart(voice.minute)).values()) {
    const day = hearReports(tracker, learner.shape, voices);
    learner.addDay(day);
    for (const report of day) heard.push(report);
  }
  const hours = learnKnownHours(past, until);
  const usual = learnUsualWaits(heard, hours, until);
  return { until, shape: learner.shape, tracker, hours, usual };
}
