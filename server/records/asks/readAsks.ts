import type { SelectQueryBuilder } from 'kysely';
import type { Ask } from '../../../core/contract/asks';
import type { Place } from '../../../core/contract/places';
import { ASK_LIFETIME, isAboutSpot } from '../../../core/rules/asks';
import { toIso } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { fetchInBulk } from '../../db/sql';
import type { Db, Row, Tables } from '../../db/tables';

type AskQuery = SelectQueryBuilder<Tables, 'asks', Row<'asks'>>;

export interface StoredAsk extends Ask {
  /** False while it is hidden, or its line or place is. */
  isShown: boolean;
}

/** The asks that someone still waits on, hidden ones too. */
export function unansweredAsks(db: Db, now: number): AskQuery {
  return db
    .selectFrom('asks')
    .selectAll()
    .where('createdAt', '>', now - ASK_LIFETIME)
    .where('answerLineId', 'is', null)
    .where('askerCount', '>', 0);
}

/** An ask is read through its line or place, so that it is moved, merged and hidden with that. */
export async function readAsks(
  { places }: Pick<AppContext, 'places'>,
  db: Db,
  asks: AskQuery,
): Promise<StoredAsk[]> {
  const rows = await fetchInBulk(
    db,
    db
      .selectFrom(asks.as('ask'))
      .leftJoin('lines', (join) =>
        join
          .onRef('lines.id', '=', 'ask.lineId')
          .on('lines.hidden', '=', false)
          .on('lines.deleted', '=', false),
      )
      .selectAll('ask')
      .select('lines.place'),
  );
  return rows.map(({ place: placeOfLine, ...row }) => {
    const place = row.placeId && !row.lineId ? places.resolve(row.placeId) : placeOfLine;
    return {
      ...row,
      ...(place && siteOf(place)),
      placeKind: place ? place.kind : null,
      createdAt: toIso(row.createdAt),
      closesAt: toIso(row.createdAt + ASK_LIFETIME),
      isShown: !row.hidden && (isAboutSpot(row) || !!place),
    };
  });
}

export type Site = Pick<Ask, 'placeId' | 'placeName' | 'address' | 'lat' | 'lon'>;

export function siteOf({ id, name, address, lat, lon }: Place): Site {
  return { placeId: id, placeName: name, address, lat, lon };
}

export function toAsk(stored: StoredAsk): Ask {
  return {
    id: stored.id,
    lat: stored.lat,
    lon: stored.lon,
    peopleCount: stored.peopleCount,
    lineId: stored.lineId,
    placeId: stored.placeId,
    placeName: stored.placeName,
    placeKind: stored.placeKind,
    address: stored.address,
    askerCount: stored.askerCount,
    createdAt: stored.createdAt,
    closesAt: stored.closesAt,
  };
}
