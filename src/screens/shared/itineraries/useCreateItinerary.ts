import type { Itinerary, ItineraryInput } from '../../../../core/contract/itineraries';
import { usePutItineraryMutation } from '../../../api/itineraries';
import { useDraftId } from '../../../utils/useDraftId';

export function useCreateItinerary(): (draft: ItineraryInput) => Promise<Itinerary> {
  const [putItinerary] = usePutItineraryMutation();
  const idFor = useDraftId();
  return (draft) => putItinerary({ ...draft, id: idFor(draft), version: 0 }).unwrap();
}
