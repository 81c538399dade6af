import {
  type Itinerary,
  type ItineraryInput,
  type ItineraryPage,
  itineraryPageSchema,
  itinerarySchema,
} from '../../core/contract/itineraries';
import { api, type ApiThunk } from './api';
import type { Exchange } from './baseQuery';
import { eventTag } from './events';
import { keepLinesOf } from './lineIds';
import { lineTag } from './lines';
import { byCursor, type Cursor } from './paging';

/** The store keeps the answer, and its stops' lines go to the store's table. Read it with `useItinerary`. */
const answersWithItinerary = {
  rawResponseSchema: itinerarySchema,
  transformResponse: (itinerary: Itinerary, exchange?: Exchange): Itinerary => ({
    ...itinerary,
    stops: keepLinesOf(itinerary.stops, exchange),
  }),
};

export const itinerariesApi = api
  .enhanceEndpoints({ addTagTypes: ['Itinerary', 'ItineraryList', 'Line', 'Event'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getItineraries: build.infiniteQuery<ItineraryPage, void, Cursor>({
        infiniteQueryOptions: byCursor,
        query: ({ pageParam }) => ({ url: '/itineraries', params: { cursor: pageParam } }),
        responseSchema: itineraryPageSchema,
        providesTags: ['ItineraryList'],
      }),
      getItinerary: build.query<Itinerary, string>({
        query: (id) => `/itineraries/${encodeURIComponent(id)}`,
        ...answersWithItinerary,
        providesTags: (itinerary) => [
          'Itinerary',
          ...(itinerary?.stops ?? []).map(({ targetType, targetId }) =>
            targetType === 'line' ? lineTag(targetId) : eventTag(targetId),
          ),
        ],
      }),
      /** With no version it creates one. To change one, use `editItinerary` from the store. */
      putItinerary: build.mutation<Itinerary, ItineraryInput & { id: string }>({
        query: ({ id, ...body }) => ({ url: `/itineraries/${id}`, method: 'PUT', body }),
        ...answersWithItinerary,
        invalidatesTags: (saved) => (saved ? ['ItineraryList'] : []),
      }),
      deleteItinerary: build.mutation<void, string>({
        query: (id) => ({ url: `/itineraries/${id}`, method: 'DELETE' }),
        invalidatesTags: ['ItineraryList'],
      }),
    }),
  });

const { getItinerary } = itinerariesApi.endpoints;

export function fetchItinerary(id: string): ApiThunk<Promise<Itinerary>> {
  return (dispatch) =>
    dispatch(getItinerary.initiate(id, { subscribe: false, forceRefetch: true })).unwrap();
}

export const {
  useGetItinerariesInfiniteQuery,
  useGetItineraryQuery,
  usePutItineraryMutation,
  useDeleteItineraryMutation,
} = itinerariesApi;
