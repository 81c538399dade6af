import type { Ask, NewAsk } from '../../../core/contract/asks';
import { invalidFields, Refusal } from '../../../core/contract/errors';
import { isInsideCity } from '../../../core/rules/cityLimit';
import type { AppContext } from '../../context';
import type { Tx } from '../../db/transact';
import { siteOf, type Site } from '../../records/asks/readAsks';
import { lockLine } from '../../records/lines/lineStore';
import { findPlace, leadingPinAt } from '../../records/places/findPlace';

export type Question = Site & Pick<Ask, 'lineId' | 'peopleCount'>;

/** What a request asks about. Asking about a place that has a live line is asking about that line. */
export async function resolveQuestion(
  context: AppContext,
  tx: Tx,
  { lat, lon, peopleCount = null, lineId, placeId }: NewAsk,
): Promise<Question> {
  if ([lat ?? lon, lineId, placeId].filter((given) => given !== undefined).length !== 1)
    throw invalidFields({ body: 'Ask about one spot, line or place' });

  if (lineId) {
    const line = await lockLine(context, tx, lineId);
    return { ...siteOf(line.place), lineId: line.id, peopleCount: null };
  }
  if (placeId) {
    const place = findPlace(context, placeId);
    const liveId = leadingPinAt(context, place.id)?.id;
    if (liveId) return resolveQuestion(context, tx, { lineId: liveId });
    return { ...siteOf(place), lineId: null, peopleCount: null };
  }

  if (lat === undefined || lon === undefined)
    throw invalidFields({ [lat === undefined ? 'lat' : 'lon']: 'Give both lat and lon' });
  if (!isInsideCity({ lat, lon })) throw new Refusal('OUTSIDE_CITY');
  const address = context.places.addressNear({ lat, lon });
  return { lat, lon, address, peopleCount, lineId: null, placeId: null, placeName: null };
}
