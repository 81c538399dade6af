import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { UsualHour } from '../../../core/contract/forecast';
import { MEMORY_MIN } from '../../../core/forecast/habits';
import { LEAST_REPORTS, usualHourAt } from '../../../core/forecast/usualWaits';
import { MINUTES_PER_WEEK, toWallMinute } from '../../../core/forecast/wallClock';
import { HOUR } from '../../../core/time/durations';
import { inNewYork } from '../../../core/time/newYork';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import {
  type LineHistory,
  relearnHabits,
  USUAL_GOOD_FOR,
  usualHourSql,
} from './habitStore';

const LINES_IN_MEMORY = 20_000;
/** An answer that has learned for this long leaves the other lines to the next one. */
const LONGEST_WAIT_MS = 100;

interface Reading extends LineHistory {
  usual: UsualHour | null;
  /** Its habits are outdated, and it has enough reports at this hour to be worth learning. */
  mustLearn: boolean;
}

interface Remembered extends Pick<Reading, 'historyVersion' | 'usual'> {
  hourStart: number;
}

/** The usual waits of many lines at the present hour. Call it outside a transaction. */
export class UsualNow {
  private readonly remembered = new LRUCache<string, Remembered>({ max: LINES_IN_MEMORY });

  constructor(private readonly context: Pick<AppContext, 'db' | 'clock'>) {}

  /** By line, for those that have one. Give the lines that matter most first. */
  async of(lines: readonly LineHistory[]): Promise<Map<string, UsualHour>> {
    const hourStart = Math.floor(this.context.clock.now() / HOUR) * HOUR;
    const recall = ({ id, historyVersion }: LineHistory): Remembered | undefined => {
      const last = this.remembered.get(id);
      return last?.hourStart === hourStart && last.historyVersion === historyVersion
        ? last
        : undefined;
    };
    const unknown = lines.filter((line) => !recall(line));
    if (unknown.length > 0) await this.workOut(unknown, hourStart);

    const found = new Map<string, UsualHour>();
    for (const line of lines) {
      const usual = recall(line)?.usual;
      if (usual) found.set(line.id, usual);
    }
    return found;
  }

  private async workOut(lines: readonly LineHistory[], hourStart: number): Promise<void> {
    const { db, clock } = this.context;
    const { weekday, hour } = usualHourAt(toWallMinute(hourStart));
    const readings = await this.read(lines, hourStart);
    const now = clock.now();
    for (const line of readings) {
      if (line.mustLearn) {
        if (clock.now() - now > LONGEST_WAIT_MS) continue;
        const { usual } = await relearnHabits(db, line, now);
        line.usual = usual.find((one) => one.weekday === weekday && one.hour === hour) ?? null;
      }
      const { id, historyVersion, usual } = line;
      this.remembered.set(id, { hourStart, historyVersion, usual });
    }
  }

  private read(lines: readonly LineHistory[], hourStart: number): Promise<Reading[]> {
    const sameHours = Array.from({ length: MEMORY_MIN / MINUTES_PER_WEEK }, (_, week) =>
      inNewYork(hourStart)
        .subtract(week + 1, 'weeks')
        .valueOf(),
    );
    return fetchInBulk(
      this.context.db,
      sql<Reading>`(
        select asked.id, asked."historyVersion", habits.usual,
          habits."lineId" is null and ${LEAST_REPORTS} <= (
            select count(*) from unnest(${sameHours}::bigint[]) start, lateral (
              select from reports
              where "lineId" = asked.id and "createdAt" >= start and "createdAt" < start + ${HOUR}
              limit ${LEAST_REPORTS}
            ) few
          ) as "mustLearn"
        from unnest(
          ${lines.map(({ id }) => id)}::uuid[], ${lines.map((line) => line.historyVersion)}::int[]
        ) with ordinality asked (id, "historyVersion", position)
        left join lateral (
          select "lineId", ${usualHourSql(usualHourAt(toWallMinute(hourStart)))} as usual from "lineHabits"
          where "lineId" = asked.id and "historyVersion" = asked."historyVersion"
            and "learnedAt" > ${hourStart - USUAL_GOOD_FOR}
        ) habits on true
        order by position
      )`,
    );
  }
}
