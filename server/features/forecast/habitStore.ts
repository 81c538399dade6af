import { sql, type RawBuilder } from 'kysely';
import type { UsualHour } from '../../../core/contract/forecast';
import {
  HABITS_VERSION,
  learnHabits,
  MEMORY_MIN,
  type Habits,
} from '../../../core/forecast/habits';
import { dayStart, noLaterThan, toWallMinute } from '../../../core/forecast/wallClock';
import type { Db } from '../../db/tables';
import type { LineRow } from '../lines/pin';
import { readWaits } from './readWaits';

// Stored habits count only for the day, the model and the `historyVersion` they were learned from.
// Nothing ever has to clear them, and a new report, which is part of today, leaves them valid.

export type LineHistory = Pick<LineRow, 'id' | 'historyVersion'>;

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
  const habits = learnHabits(await readWaits(db, line.id, memoryStart(now), now), today(now));
  await db
    .insertInto('lineHabits')
    .values({
      lineId: line.id,
      historyVersion: line.historyVersion,
      edition: editionAt(now),
      habits: JSON.stringify(habits),
    })
    .onConflict((conflict) =>
      conflict.column('lineId').doUpdateSet(({ ref }) => ({
        historyVersion: ref('excluded.historyVersion'),
        edition: ref('excluded.edition'),
        habits: ref('excluded.habits'),
      })),
    )
    .execute();
  return habits;
}

/** Picks one usual hour out of `lineHabits`, so that a ranking need not carry whole habits. */
export function usualHourSql(
  when: Pick<UsualHour, 'weekday' | 'hour'>,
): RawBuilder<UsualHour | null> {
  return sql`jsonb_path_query_first(
    habits, '$.usual[*] ? (@.weekday == $weekday && @.hour == $hour)', ${JSON.stringify(when)}
  )`;
}
