import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { UsualHour } from '../../../core/contract/forecast';
import { MEMORY_MIN } from '../../../core/forecast/habits';
import { LEAST_REPORTS, usualHourAt } from '../../../core/forecast/usualWaits';
import { MINUTES_PER_WEEK, toWallMinute } from '../../../core/forecast/wallClock';
import { HOUR } from '../../../core/time/durations';
import { inNewYork } from '../../../core/time/newYork';
import type { AppContext } from '../../context';
import { prepared } from '../../db/prepared';
import type { LineRow } from '../lines/pin';
import { type LineHistory, relearnHabits, USUAL_GOOD_FOR, usualHourSql } from './habitStore';

const LINES_IN_MEMORY = 20_000;
/** An answer that has learned for this long leaves the other lines to the next one. */
const LONGEST_WAIT_MS = 100;

interface Reading extends LineHistory {
  usual: UsualHour | null;
  /** Its habits are outdated, and it has enough reports at this hour to be worth learning. */
  mustLearn: boolean;
}

export type DatedLine = LineHistory & Pick<LineRow, 'createdAt' | 'lastReportAt'>;

type Context = Pick<AppContext, 'db' | 'clock'>;

/** The usual waits of many lines at the present hour. Call it outside a transaction. */
export class UsualNow {
  private hour: UsualInHour | undefined;

  constructor(private readonly context: Context) {}

  /** By line, for those that have one. Give the lines that matter most first. */
  of(lines: readonly DatedLine[]): Promise<Map<string, UsualHour>> {
    const start = Math.floor(this.context.clock.now() / HOUR) * HOUR;
    if (this.hour?.start !== start) this.hour = new UsualInHour(this.context, start);
    return this.hour.of(lines);
  }
}

/** Works out each line once. */
class UsualInHour {
  private readonly readings = new LRUCache<string, Reading>({ max: LINES_IN_MEMORY });
  private readonly when: Pick<UsualHour, 'weekday' | 'hour'>;
  /** When the clocks showed this hour in each week that habits remember. */
  private readonly earlierStarts: number[];

  constructor(
    private readonly context: Context,
    readonly start: number,
  ) {
    this.when = usualHourAt(toWallMinute(start));
    this.earlierStarts = Array.from({ length: MEMORY_MIN / MINUTES_PER_WEEK }, (_, week) =>
      inNewYork(start)
        .subtract(week + 1, 'weeks')
        .valueOf(),
    );
  }

  async of(lines: readonly DatedLine[]): Promise<Map<string, UsualHour>> {
    const unread = lines.filter((line) => !this.recall(line) && this.startsDuring(line).length > 0);
    if (unread.length > 0) await this.workOut(unread);

    const found = new Map<string, UsualHour>();
    for (const line of lines) {
      const usual = this.recall(line)?.usual;
      if (usual) found.set(line.id, usual);
    }
    return found;
  }

  private recall({ id, historyVersion }: LineHistory): Reading | undefined {
    const reading = this.readings.get(id);
    return reading?.historyVersion === historyVersion ? reading : undefined;
  }

  /** Most lines ran once, at some other hour, and so need no query. A merge can bring older reports. */
  private startsDuring({ createdAt, lastReportAt, historyVersion }: DatedLine): number[] {
    return this.earlierStarts.filter(
      (start) => start <= lastReportAt && (historyVersion > 1 || start + HOUR > createdAt),
    );
  }

  private async workOut(lines: readonly DatedLine[]): Promise<void> {
    const { db, clock } = this.context;
    const { weekday, hour } = this.when;
    const readings = await this.read(lines);
    const now = clock.now();
    for (const line of readings) {
      if (line.mustLearn) {
        if (clock.now() - now > LONGEST_WAIT_MS) continue;
        const { usual } = await relearnHabits(db, line, now);
        line.usual = usual.find((one) => one.weekday === weekday && one.hour === hour) ?? null;
      }
      this.readings.set(line.id, line);
    }
  }

  /** The `limit 1` keeps the planner on the index, whatever the table's statistics say. */
  private async read(lines: readonly DatedLine[]): Promise<Reading[]> {
    const asked = lines.map((line, position) => ({
      id: line.id,
      version: line.historyVersion,
      starts: this.startsDuring(line),
      position,
    }));
    const { rows } = await prepared(sql<{ all: Reading[] }>`
      select json_agg(json_build_object(
        'id', id, 'historyVersion', version, 'usual', habits.usual,
        'mustLearn', habits."lineId" is null and ${sql.lit(LEAST_REPORTS)} <= (
          select count(*) from unnest(starts) start, lateral (
            select from reports
            where "lineId" = asked.id and "createdAt" >= start and "createdAt" < start + ${sql.lit(HOUR)}
            limit ${sql.lit(LEAST_REPORTS)}
          ) few
        )
      ) order by position) as all
      from json_to_recordset(${JSON.stringify(asked)}) asked (id uuid, version int, starts bigint[], position int)
      left join lateral (
        select "lineId", ${usualHourSql(this.when)} as usual from "lineHabits"
        where "lineId" = asked.id and "historyVersion" = asked.version
          and "learnedAt" > ${this.start - USUAL_GOOD_FOR}
        limit 1
      ) habits on true
    `).execute(this.context.db);
    return rows[0]?.all ?? [];
  }
}
