import { setImmediate as nextTurn } from 'node:timers/promises';
import { isKnownToRun } from '../../../core/forecast/knownHours';
import { toWallMinute } from '../../../core/forecast/wallClock';
import { DAY } from '../../../core/time/durations';
import type { Clock } from '../../adapters/clock';
import type { LineRow } from '../lines/pin';
import type { LiveMap } from '../liveMap/liveMap';
import type { Forecasts } from './forecasts';

/** Each run leaves the rest of its second to the map and to reports. */
const RUN_LENGTH_MS = 50;

/**
 * Gives the map each line's forecast for now, by which a pin is marked as unusual. A report never
 * waits for it: a job follows the pins that change, and a line that is being looked at goes first.
 */
export class SecondOpinions {
  private readonly due = new Set<string>();

  constructor(
    private readonly forecasts: Forecasts,
    private readonly liveMap: LiveMap,
    private readonly clock: Clock,
  ) {
    liveMap.onChange(({ line }) => {
      this.due.delete(line.id);
      this.due.add(line.id);
    });
  }

  /** Call outside a transaction. Null unless the line shows a wait and has history at this hour. */
  async renew(line: LineRow): Promise<number | null> {
    const forecastMin = await this.forecastForNow(line, this.clock.now());
    this.liveMap.setForecast(line, forecastMin);
    return forecastMin;
  }

  /** Works through the changed pins for a moment, the latest first. */
  async catchUp(): Promise<void> {
    const runEnds = performance.now() + RUN_LENGTH_MS;
    for (const id of [...this.due].reverse()) {
      if (performance.now() > runEnds) return;
      this.due.delete(id);
      const line = this.liveMap.line(id);
      if (line) await this.renew(line);
      // The embedded database answers without ever letting a request in.
      await nextTurn();
    }
  }

  private async forecastForNow(line: LineRow, now: number): Promise<number | null> {
    // A merge, which can bring older reports, raises the history's version.
    const isNew = now - line.createdAt < DAY && line.historyVersion === 1;
    if (isNew || this.liveMap.pinOf(line, now).headlineMin === null) return null;
    const habits = await this.forecasts.habitsOf(line, now);
    const minute = toWallMinute(now);
    // A forecast from today's reports alone would only repeat them.
    if (!isKnownToRun(habits.hours, minute)) return null;
    const outlook = await this.forecasts.outlookOf(line, habits, now);
    return outlook(minute)?.waitMin ?? null;
  }
}
