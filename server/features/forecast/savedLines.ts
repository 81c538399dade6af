import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type Nullable, type SelectQueryBuilder } from 'kysely';
import { Refusal } from '../../../core/contract/errors';
import type { SavedUsual } from '../../../core/contract/forecast';
import { usualHourAt } from '../../../core/forecast/usualWaits';
import { toWallMinute } from '../../../core/forecast/wallClock';
import { SECOND } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import type { Db, Tables } from '../../db/tables';
import type { Viewer } from '../../records/people/viewer';
import {
  editionAt,
  memoryStart,
  relearnHabits,
  USUAL_GOOD_FOR,
  usualHourSql,
} from '../../records/forecasts/habitStore';

/** Each run leaves most of its minute to the server, and is short enough not to delay a stop. */
const RUN_LENGTH = 5 * SECOND;
const LINES_PER_RUN = 2000;
/** A ranking that has learned for this long gives up. What it learned is kept for the next. */
const LONGEST_WAIT = 3 * SECOND;

/** The caller's saved lines, ended ones too, by their usual wait in the hour of `at`. */
export async function rankSavedLines(
  { db, clock }: AppContext,
  viewer: Viewer,
  at: number,
): Promise<SavedUsual> {
  const now = clock.now();
  const when = usualHourAt(toWallMinute(at));
  const lines = await fetchInBulk(
    db,
    listedLines(db)
      .innerJoin('saves', 'saves.targetId', 'lines.id')
      .where((eb) => eb.and({ userId: viewer.id, targetType: 'line' }))
      .select(['lines.id', 'lines.historyVersion', 'lastReportAt', 'learnedAt'])
      .select(usualHourSql(when).as('usual'))
      .orderBy('saves.createdAt', 'desc')
      .orderBy('lines.id'),
  );

  const since = memoryStart(now);
  const unlearned = lines.filter(
    ({ lastReportAt, learnedAt }) =>
      lastReportAt >= since && (learnedAt === null || now - learnedAt > USUAL_GOOD_FOR),
  );
  for (const [index, line] of unlearned.entries()) {
    if (index > 0 && clock.now() - now > LONGEST_WAIT) {
      throw new Refusal('UNAVAILABLE', {
        message: `Still working out usual waits, with ${unlearned.length - index} to go. Try again`,
      });
    }
    const { usual } = await relearnHabits(db, line, now);
    line.usual =
      usual.find((one) => one.weekday === when.weekday && one.hour === when.hour) ?? null;
    await nextTurn();
  }
  const last = Number.MAX_SAFE_INTEGER;
  const items = lines
    .map(({ id, lastReportAt, usual }) => ({
      lineId: id,
      usual: lastReportAt < since ? null : usual,
    }))
    .sort((a, b) => (a.usual?.waitMin ?? last) - (b.usual?.waitMin ?? last));
  return { items };
}

/** Learns saved lines ahead of their savers, first those that a ranking would have to wait for. */
export async function learnSavedLines({ db, clock }: AppContext): Promise<void> {
  const now = clock.now();
  const due = await fetchInBulk(
    db,
    listedLines(db)
      // A row for each line that was ever saved: far fewer to go through than lines or saves.
      .innerJoin('lineAlerts', 'lineAlerts.lineId', 'lines.id')
      .where('edition', 'is distinct from', editionAt(now))
      .where('lastReportAt', '>=', memoryStart(now))
      .where(sql<boolean>`exists (select from saves where "targetId" = lines.id)`)
      .select(['lines.id', 'lines.historyVersion'])
      .orderBy('learnedAt', (order) => order.asc().nullsFirst())
      .limit(LINES_PER_RUN),
  );
  for (const line of due) {
    if (clock.now() - now > RUN_LENGTH) return;
    await relearnHabits(db, line, now);
    await nextTurn();
  }
}

type WithHabits = Omit<Tables, 'lineHabits'> & { lineHabits: Nullable<Tables['lineHabits']> };

/** The lines that the public can see, with their habits unless their history has changed since. */
function listedLines(db: Db): SelectQueryBuilder<WithHabits, 'lines' | 'lineHabits', object> {
  return db
    .selectFrom('lines')
    .leftJoin('lineHabits', (join) =>
      join
        .onRef('lineHabits.lineId', '=', 'lines.id')
        .onRef('lineHabits.historyVersion', '=', 'lines.historyVersion'),
    )
    .where((eb) => eb.and({ hidden: false, deleted: false, mergedInto: null }));
}
