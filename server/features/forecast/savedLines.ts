import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { SavedUsual } from '../../../core/contract/forecast';
import { usualHourAt } from '../../../core/forecast/usualWaits';
import { toWallMinute } from '../../../core/forecast/wallClock';
import type { AppContext } from '../../context';
import type { Db, Tables } from '../../db/tables';
import type { Viewer } from '../auth/viewer';
import { editionAt, memoryStart, relearnHabits, usualHourSql } from './habitStore';

const LINES_PER_RUN = 200;

/** The caller's saved lines, ended ones too, by their usual wait in the hour of `at`. */
export async function rankSavedLines(
  { db, clock }: AppContext,
  viewer: Viewer,
  at: number,
): Promise<SavedUsual> {
  const now = clock.now();
  const when = usualHourAt(toWallMinute(at));
  const lines = await savedLines(db, now)
    .where('saves.userId', '=', viewer.id)
    .select(['lines.id', 'lines.historyVersion', 'edition', usualHourSql(when).as('usual')])
    .orderBy('saves.createdAt', 'desc')
    .orderBy('lines.id')
    .execute();

  for (const line of lines.filter(({ edition }) => edition === null)) {
    const { usual } = await relearnHabits(db, line, now);
    line.usual =
      usual.find((one) => one.weekday === when.weekday && one.hour === when.hour) ?? null;
    await nextTurn();
  }
  const last = Number.MAX_SAFE_INTEGER;
  const items = lines
    .map(({ id, usual }) => ({ lineId: id, usual }))
    .sort((a, b) => (a.usual?.waitMin ?? last) - (b.usual?.waitMin ?? last));
  return { items };
}

/** Learns saved lines ahead of their savers, so that the day's first ranking is as quick as any. */
export async function learnSavedLines({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const unlearned = await savedLines(db, now)
    .where('edition', 'is', null)
    .where('lastReportAt', '>=', memoryStart(now))
    .select(['lines.id', 'lines.historyVersion'])
    .distinct()
    .limit(LINES_PER_RUN)
    .execute();
  for (const line of unlearned) {
    await relearnHabits(db, line, now);
    await nextTurn();
  }
}

type WithHabits = Omit<Tables, 'lineHabits'> & { lineHabits: Nullable<Tables['lineHabits']> };

/** Saves of lines that the public can see, with their habits if those are up to date. */
function savedLines(
  db: Db,
  now: number,
): SelectQueryBuilder<WithHabits, 'saves' | 'lines' | 'lineHabits', object> {
  return db
    .selectFrom('saves')
    .innerJoin('lines', 'lines.id', 'saves.targetId')
    .leftJoin('lineHabits', (join) =>
      join
        .onRef('lineHabits.lineId', '=', 'lines.id')
        .onRef('lineHabits.historyVersion', '=', 'lines.historyVersion')
        .on('lineHabits.edition', '=', editionAt(now)),
    )
    .where((eb) => eb.and({ targetType: 'line', hidden: false, deleted: false, mergedInto: null }));
}
