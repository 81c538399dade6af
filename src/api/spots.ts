import type { Place } from '../../core/contract/places';
import {
  type PlacePage,
  placePageSchema,
  type Spot,
  type SpotList,
  spotListSchema,
  type SpotsQuery,
} from '../../core/contract/spots';
import { HOUR } from '../../core/time/durations';
import { api } from './api';
import { keepLines } from './lineIds';

/** A usual wait holds for one hour of the clock, so each hour asks anew. */
export const hourOf = (now: number): number => Math.floor(now / HOUR);

export interface HeldSpot extends Omit<Spot, 'line'> {
  lineId: string | undefined;
}

export interface HeldSpots {
  spots: HeldSpot[];
  restrooms: Place[];
  hour: number;
}

export interface HeldPlace extends Pick<PlacePage, 'retired' | 'usual'> {
  place: Place;
  lineIds: string[];
  hour: number;
}

const spotsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSpots: build.query<HeldSpots, SpotsQuery & { hour: number }>({
      query: ({ lat, lon, category }) => ({ url: '/spots', params: { lat, lon, category } }),
      rawResponseSchema: spotListSchema,
      transformResponse({ spots, restrooms }: SpotList, exchange, { hour }) {
        keepLines(
          spots.flatMap(({ line }) => line ?? []),
          exchange,
        );
        const held = spots.map(({ line, ...spot }) => ({ ...spot, lineId: line?.id }));
        return { spots: held, restrooms, hour };
      },
    }),
    getPlace: build.query<HeldPlace, { placeId: string; hour: number }>({
      query: ({ placeId }) => `/places/${encodeURIComponent(placeId)}`,
      rawResponseSchema: placePageSchema,
      transformResponse: (
        { lines, usual, retired, hours, ...place }: PlacePage,
        exchange,
        { hour },
      ) => ({
        place: { ...place, hours: hours ?? undefined },
        lineIds: keepLines(lines, exchange),
        usual,
        retired,
        hour,
      }),
    }),
  }),
});

export const { useGetSpotsQuery, useGetPlaceQuery } = spotsApi;
