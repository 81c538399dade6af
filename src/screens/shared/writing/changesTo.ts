import type { Place, Where } from '../../../../core/contract/places';
import { changedFields } from '../../../utils/changedFields';

function isAt({ id, name, lat, lon }: Place, { placeId, place: pin }: Where): boolean {
  return pin ? pin.name === name && pin.lat === lat && pin.lon === lon : placeId === id;
}

/** The edit that gives a stored line or event this content, and leaves alone what is the same. */
export function changesTo<Content extends Where>(
  stored: { place: Place },
  content: Content,
): Partial<Omit<Content, keyof Where>> & Where {
  const { placeId, place, ...fields } = content;
  return {
    ...changedFields(stored as object, fields),
    ...(!isAt(stored.place, content) && { placeId, place }),
  };
}
