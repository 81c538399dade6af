import { randomUUID } from 'node:crypto';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import type { Place, Where } from '../../../core/contract/places';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { Point } from '../../../core/rules/geo';
import type { AppContext } from '../../context';
import type { Db } from '../../db/tables';

export function namesPlace({ placeId, place }: Where): boolean {
  return placeId !== undefined || place !== undefined;
}

/** The place that a line or an event is at. A dropped pin is stored, so its id can be used again. */
export async function resolvePlace(
  context: AppContext,
  db: Db,
  { placeId, place: pin }: Where,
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
    await db
      .insertInto('places')
      .values({ ...place, source: 'pin' })
      .execute();
    return place;
  }
  if (pin || !placeId) throw invalidFields({ place: 'Choose one place' });

  const { id, name, address, lat, lon, kind } =
    context.places.get(placeId) ??
    (await db
      .selectFrom('places')
      .selectAll()
      .where('id', '=', placeId)
      .executeTakeFirstOrThrow(() =>
        invalidFields({ placeId: 'That place is not known. Search for it again' }),
      ));
  requireInsideCity({ lat, lon });
  return { id, name, address, lat, lon, kind };
}

function requireInsideCity(point: Point): void {
  if (!isInsideCity(point)) throw new Refusal('OUTSIDE_CITY');
}
