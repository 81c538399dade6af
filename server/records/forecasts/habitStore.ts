import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { UsualHour } from '../../../core/contract/forecast';
import {
  HABITS_VERSION,
  learnInSteps,
  MEMORY_MIN,
  type Habits,
} from '../../../core/forecast/habits';
import { splitReports } from '../../../core/forecast/pastReports';
import { dayStart, noLaterThan, toWallMinute } from '../../../core/forecast/wallClock';
import { DAY } from '../../../core/time/durations';
import type { Db } from '../../db/tables';
import type { LineRow } from '../lines/pin';
import { readHistory } from './readHistory';

// Stored habits count only for the day, the model and the `historyVersion` they were learned from.
// Nothing ever has to clear them, and a new report, which is part of today, leaves them valid.

export type LineHistory = Pick<LineRow, 'id' | 'historyVersion'>;

type HourOfWeek = Pick<UsualHour, 'weekday' | 'hour'>;

/** A few days change eight weeks' usual waits very little, so a list need not learn them anew. */
export const USUAL_GOOD_FOR = 3 * DAY;
const HOURS_PER_WEEK = 7 * 24;
const LONGEST_TURN_MS = 5;

function today(now: number): number {
  return dayStart(toWallMinute(now));
}

export function editionAt(now: number): string {
  return `${HABITS_VERSION}/${today(now)}`;
}

/** Reports from before this moment play no part in today's habits. */
export function memoryStart(now: number): number {
  return noLaterThan(today(now) - MEMORY_MIN);
}

export async function loadHabits(db: Db, line: LineHistory, now: number): Promise<Habits> {
  const stored = await db
    .selectFrom('lineHabits')
    .select('habits')
    .where((eb) =>
      eb.and({ lineId: line.id, historyVersion: line.historyVersion, edition: editionAt(now) }),
    )
    .executeTakeFirst();
  return stored?.habits ?? relearnHabits(db, line, now);
}

/** `line` must have been read before this call, so that a change meanwhile outdates the result. */
export async function relearnHabits(db: Db, line: LineHistory, now: number): Promise<Habits> {
  const reports = await readHistory(db, line.id, { from: memoryStart(now), to: now });
  const { waits, endings } = splitReports(reports);
  const habits = await takeTurns(learnInSteps(waits, today(now), endings));
  await db
    .insertInto('lineHabits')
    .values({
      lineId: line.id,
      historyVersion: line.historyVersion,
      edition: editionAt(now),
      learnedAt: now,
      usualByHour: packUsual(habits.usual),
      habits: JSON.stringify(habits),
    })
    .onConflict((conflict) =>
      conflict.column('lineId').doUpdateSet(({ ref }) => ({
        historyVersion: ref('excluded.historyVersion'),
        edition: ref('excluded.edition'),
        learnedAt: ref('excluded.learnedAt'),
        usualByHour: ref('excluded.usualByHour'),
        habits: ref('excluded.habits'),
      })),
    )
    .execute();
  return habits;
}

async function takeTurns<Result>(steps: Generator<void, Result>): Promise<Result> {
  let turnEnds = performance.now() + LONGEST_TURN_MS;
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < turnEnds) continue;
    await nextTurn();
    turnEnds = performance.now() + LONGEST_TURN_MS;
  }
}

/** One entry for each hour of the week, Monday first. An array in SQL must be rectangular. */
function packUsual(usual: readonly UsualHour[]): (number | null)[][] {
  const byHour = Array<(number | null)[]>(HOURS_PER_WEEK).fill([null, null, null, null]);
  for (const one of usual)
    byHour[slotOf(one)] = [one.waitMin, one.lowMin, one.highMin, one.reportCount];
  return byHour;
}

/** Picks one usual hour out of `lineHabits`. */
export function usualHourSql(when: HourOfWeek): RawBuilder<UsualHour | null> {
  const hour = sql`"usualByHour"[${sql.lit(slotOf(when) + 1)}]`;
  return sql`case when ${hour}[1] is not null then json_build_object(
    'weekday', ${sql.lit(when.weekday)}, 'hour', ${sql.lit(when.hour)}, 'waitMin', ${hour}[1],
    'lowMin', ${hour}[2], 'highMin', ${hour}[3], 'reportCount', ${hour}[4]
  ) end`;
}

function slotOf({ weekday, hour }: HourOfWeek): number {
  return (weekday - 1) * 24 + hour;
}
