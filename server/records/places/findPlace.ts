import { Refusal } from '../../../core/contract/errors';
import type { Pin } from '../../../core/contract/lines';
import type { Place } from '../../../core/contract/places';
import type { AppContext } from '../../context';

/** The place that the public finds under an id, following a merge. It needs no query. */
export function findPlace({ places }: AppContext, id: string): Place {
  const place = places.resolve(id);
  if (!place) throw placeNotFound();
  return place;
}

export function placeNotFound(): Refusal {
  return new Refusal('NOT_FOUND', { message: 'This place is no longer available' });
}

/** The live line that stands for a place: an active one before a stale one, and then the oldest. */
export function leadingPinAt({ liveMap }: AppContext, placeId: string): Pin | undefined {
  const isStale = ({ status }: Pin): number => Number(status === 'stale');
  return liveMap
    .entriesAt(placeId)
    .sort((a, b) => isStale(a.pin) - isStale(b.pin) || a.line.createdAt - b.line.createdAt)[0]?.pin;
}
