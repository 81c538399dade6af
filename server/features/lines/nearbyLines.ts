import { sql, type SelectQueryBuilder } from 'kysely';
import { LIMITS } from '../../../core/contract/limits';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import { bboxAround, distanceMeters, type Point } from '../../../core/rules/geo';
import { areSimilarTitles, DUPLICATE_RADIUS_M } from '../../../core/rules/similarTitle';
import type { AppContext } from '../../context';
import { SAME_NUMBER_M } from '../../data/folding';
import { Twins } from '../../data/twins';
import { pointWithin } from '../../db/sql';
import type { Db, Tables } from '../../db/tables';
import { toPin, type LineRow } from '../../records/lines/pin';

const MAX_CANDIDATES = 5;
/** More places than the busiest block has. */
const MAX_NEIGHBOURS = 200;

/** The answers to "Is it this one?", ended lines included, latest first. */
export async function findSimilarLines(
  db: Db,
  at: Point,
  title: string,
  now: number,
): Promise<Pin[]> {
  const nearby = await listedLines(db)
    .where(pointWithin('place', bboxAround(at, DUPLICATE_RADIUS_M)))
    .execute();
  return nearby
    .filter(
      (line) =>
        distanceMeters(at, line.place) <= DUPLICATE_RADIUS_M && areSimilarTitles(title, line.title),
    )
    .slice(0, MAX_CANDIDATES)
    .map((line) => toPin(line, now));
}

/**
 * The place that a line's dropped pin names. Users' places are found through their lines, since
 * memory may not have heard yet of one that was named a moment ago.
 */
export async function findTwin(
  { places }: AppContext,
  db: Db,
  pin: Place,
  lineId: string,
): Promise<Place | undefined> {
  const others = await listedLines(db)
    .clearSelect()
    .select('place')
    .where(pointWithin('place', bboxAround(pin, SAME_NUMBER_M)))
    .where('id', '!=', lineId)
    .execute();
  return new Twins([
    ...places.nearest(pin, MAX_NEIGHBOURS, SAME_NUMBER_M, ({ id }) => !places.isNamed(id)),
    ...others.map(({ place }) => place).filter(({ id }) => !places.isWithdrawn(id)),
  ]).find(pin);
}

export async function findLinesAtPlace(db: Db, placeId: string, now: number): Promise<Pin[]> {
  const lines = await listedLines(db)
    .where(sql`place ->> 'id'`, '=', placeId)
    .limit(LIMITS.pageSize)
    .execute();
  return lines.map((line) => toPin(line, now));
}

function listedLines(db: Db): SelectQueryBuilder<Tables, 'lines', LineRow> {
  return db
    .selectFrom('lines')
    .selectAll()
    .where((eb) => eb.and({ hidden: false, deleted: false, mergedInto: null }))
    .orderBy('lastReportAt', 'desc');
}
