import { type PlaceList, placeListSchema } from '../../core/contract/places';
import type { Point } from '../../core/rules/geo';
import { api } from './api';

/** Matches nearer to the point come first. */
export type Search = { q: string } & Partial<Point>;

const placesApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query<PlaceList, Search>({
      query: (params) => ({ url: '/places', params }),
      responseSchema: placeListSchema,
    }),
  }),
});

export const { useSearchPlacesQuery } = placesApi;
