import { sql, type SelectQueryBuilder } from 'kysely';
import { LIMITS } from '../../../core/contract/limits';
import type { Pin } from '../../../core/contract/lines';
import { bboxAround, distanceMeters, type Point } from '../../../core/rules/geo';
import { areSimilarTitles, DUPLICATE_RADIUS_M } from '../../../core/rules/similarTitle';
import type { Db, Tables } from '../../db/tables';
import { toPin, type LineRow } from './pin';

const MAX_CANDIDATES = 5;

/** The answers to "Is it this one?", ended lines included, latest first. */
export async function findSimilarLines(
  db: Db,
  at: Point,
  title: string,
  now: number,
): Promise<Pin[]> {
  const [west, south, east, north] = bboxAround(at, DUPLICATE_RADIUS_M);
  const nearby = await listedLines(db)
    .where(sql<boolean>`(place ->> 'lat')::float8 between ${south} and ${north}`)
    .where(sql<boolean>`(place ->> 'lon')::float8 between ${west} and ${east}`)
    .execute();
  return nearby
    .filter(
      (line) =>
        distanceMeters(at, line.place) <= DUPLICATE_RADIUS_M && areSimilarTitles(title, line.title),
    )
    .slice(0, MAX_CANDIDATES)
    .map((line) => toPin(line, now));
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
