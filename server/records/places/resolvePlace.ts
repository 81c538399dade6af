import { randomUUID } from 'node:crypto';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import type { Place, Where } from '../../../core/contract/places';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';

/** Gives the known place that a dropped pin names, if there is one. */
export type FindTwin = (pin: Place) => Promise<Place | undefined>;

export function namesPlace({ placeId, place }: Where): boolean {
  return placeId !== undefined || place !== undefined;
}

/**
 * The place that a line or an event is at. A dropped pin keeps the name and spot that its author
 * gave it. It takes its twin's id, or else is stored, so that its own can be used again.
 */
export async function resolvePlace(
  context: AppContext,
  { db, announce }: Tx,
  { placeId, place: pin }: Where,
  findTwin?: FindTwin,
): Promise<Place> {
  if (pin && !placeId) {
    requireInsideCity(pin);
    const { name, lat, lon } = pin;
    const place = {
      id: randomUUID(),
      name,
      address: pin.address ?? context.places.addressNear(pin),
      lat,
      lon,
      kind: '',
    };
    const twin = await findTwin?.(place);
    if (twin) return { ...place, id: twin.id, kind: twin.kind };
    await db
      .insertInto('places')
      .values({ ...place, source: 'pin' })
      .execute();
    announce({ kind: 'place', id: place.id });
    return place;
  }
  if (pin || !placeId) throw invalidFields({ place: 'Choose one place' });

  const { id, name, address, lat, lon, kind } =
    context.places.resolve(placeId) ??
    (await db
      .selectFrom('places')
      .selectAll()
      .where((eb) => eb.and({ id: placeId, hidden: false, mergedInto: null }))
      .executeTakeFirstOrThrow(() =>
        invalidFields({ placeId: 'That place is not known. Search for it again' }),
      ));
  requireInsideCity({ lat, lon });
  return { id, name, address, lat, lon, kind };
}

function requireInsideCity(point: Point): void {
  if (!isInsideCity(point)) throw new Refusal('OUTSIDE_CITY');
}
