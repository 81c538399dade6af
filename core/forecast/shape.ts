import { MODEL } from './model';
import { toLevel } from './scale';
import type { HeardReport } from './tracker';
import { HALF_HOUR_MIN, MINUTES_PER_DAY, MINUTES_PER_WEEK } from './wallClock';

/** How far above its average level a line runs, at each half hour. */
export interface Shape {
  /** Over any day. */
  daily: number[];
  /** What each weekday adds to that. */
  weekly: number[];
}

/** Reads a curve that repeats, straight between its half hours. */
export function curveAt(curve: readonly number[], minute: number): number {
  const mark = Math.floor(minute / HALF_HOUR_MIN);
  const before = curve[mark % curve.length] ?? 0;
  const after = curve[(mark + 1) % curve.length] ?? 0;
  return before + (after - before) * (minute / HALF_HOUR_MIN - mark);
}

/** Builds a line's shape one day at a time, oldest day first. */
export class ShapeLearner {
  private readonly daily = new CurveLearner(MINUTES_PER_DAY, MODEL.shape.daily);
  private readonly weekly = new CurveLearner(MINUTES_PER_WEEK, MODEL.shape.weekly);
  private recentLevel = 0;
  private recentDays = 0;

  readonly shape: Shape = { daily: this.daily.curve, weekly: this.weekly.curve };

  /** Takes the day's own level out first, so that one busy day does not pass for a busy hour. */
  addDay(reports: readonly HeardReport[]): void {
    const aboveDaily = ({ waitMin, minute }: HeardReport): number =>
      toLevel(waitMin) - curveAt(this.shape.daily, minute);
    const weight = reports.reduce((sum, report) => sum + report.weight, 0);
    if (weight === 0) return;
    const level = reports.reduce((sum, one) => sum + one.weight * aboveDaily(one), 0) / weight;

    const { halfLifeDays, priorReports, oneOffShare } = MODEL.shape.dayLevel;
    const sureness = weight / (weight + priorReports);
    const recent = this.recentDays === 0 ? level : this.recentLevel;
    const excess = sureness * (level - recent);
    this.daily.addDay(reports, (report) => toLevel(report.waitMin) - recent - excess);
    this.weekly.addDay(reports, (report) => aboveDaily(report) - recent - oneOffShare * excess);

    this.recentDays = this.recentDays * 0.5 ** (1 / halfLifeDays) + sureness;
    this.recentLevel = recent + excess / this.recentDays;
  }
}

interface Smoothing {
  reachMin: number;
  /** Counted in days that had reports. */
  halfLifeDays: number;
  /** The curve stays near zero until it rests on more reports than this. */
  priorReports: number;
}

/** A fading, kernel-weighted mean at each half hour of a period. */
class CurveLearner {
  readonly curve: number[];
  private readonly marks: { sum: number; weight: number }[];

  constructor(
    periodMin: number,
    private readonly smoothing: Smoothing,
  ) {
    this.marks = Array.from({ length: periodMin / HALF_HOUR_MIN }, () => ({ sum: 0, weight: 0 }));
    this.curve = this.marks.map(() => 0);
  }

  addDay(reports: readonly HeardReport[], valueOf: (report: HeardReport) => number): void {
    for (const report of reports) this.spread(report, valueOf(report));

    const kept = 0.5 ** (1 / this.smoothing.halfLifeDays);
    this.marks.forEach((mark, index) => {
      this.curve[index] = mark.sum / (mark.weight + this.smoothing.priorReports);
      mark.sum *= kept;
      mark.weight *= kept;
    });
  }

  private spread({ minute, weight }: HeardReport, value: number): void {
    const { reachMin } = this.smoothing;
    const first = Math.ceil((minute - reachMin) / HALF_HOUR_MIN);
    for (let index = first; index * HALF_HOUR_MIN < minute + reachMin; index++) {
      const mark = this.marks[index % this.marks.length];
      if (!mark) continue;
      const distance = (index * HALF_HOUR_MIN - minute) / reachMin;
      const nearness = 1 - distance * distance;
      mark.weight += weight * nearness * nearness;
      mark.sum += weight * nearness * nearness * value;
    }
  }
}
