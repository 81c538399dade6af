import type { Itinerary, ItineraryInput } from '../../../../core/contract/itineraries';
import { fetchItinerary, usePutItineraryMutation } from '../../../api/itineraries';
import { useAppDispatch } from '../../../store/hooks';
import { useCreateOnce } from '../writing/useCreateOnce';

export function useCreateItinerary(): (draft: ItineraryInput) => Promise<Itinerary> {
  const dispatch = useAppDispatch();
  const [putItinerary] = usePutItineraryMutation();
  const createOnce = useCreateOnce();
  return (draft) =>
    createOnce({
      create: (id) => putItinerary({ ...draft, id }).unwrap(),
      async amend(id) {
        const { version } = await dispatch(fetchItinerary(id));
        return putItinerary({ ...draft, id, version }).unwrap();
      },
    });
}
