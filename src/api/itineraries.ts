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

/** A slow answer must not undo a save that overtook it. */
const newerOf = (shown: Itinerary, answer: Itinerary): Itinerary =>
  answer.version < shown.version ? shown : answer;

/** The stops' lines go to the store's table, where `useItinerary` finds them. */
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
        merge: newerOf,
        providesTags: (itinerary) => [
          'Itinerary',
          ...(itinerary?.stops ?? []).map(({ targetType, targetId }) =>
            targetType === 'line' ? lineTag(targetId) : eventTag(targetId),
          ),
        ],
      }),
      /** Version 0 creates one. To change one, use `editItinerary` from the store. */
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

export function cachedItinerary(id: string): ApiThunk<Itinerary | undefined> {
  return (_dispatch, getState) => getItinerary.select(id)(getState()).data;
}

export function fetchItinerary(id: string): ApiThunk<Promise<Itinerary>> {
  return (dispatch) =>
    dispatch(getItinerary.initiate(id, { subscribe: false, forceRefetch: true })).unwrap();
}

export function itinerarySaved(saved: Itinerary): ApiThunk {
  const { updateQueryData } = itinerariesApi.util;
  return (dispatch) =>
    void dispatch(updateQueryData('getItinerary', saved.id, (shown) => newerOf(shown, saved)));
}

export const {
  useGetItinerariesInfiniteQuery,
  useGetItineraryQuery,
  usePutItineraryMutation,
  useDeleteItineraryMutation,
} = itinerariesApi;
