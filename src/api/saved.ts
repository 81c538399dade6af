import { type SavedUsual, savedUsualSchema } from '../../core/contract/forecast';
import {
  type Save,
  type SavedItem,
  type SavedList,
  savedListSchema,
  type SaveResult,
  saveResultSchema,
} from '../../core/contract/saved';
import { api } from './api';
import { keepLinesOf, type WithoutLine } from './lineIds';

export type HeldSave = WithoutLine<SavedItem>;

export const savedApi = api.enhanceEndpoints({ addTagTypes: ['Saved'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Screens read saves from the store, which copies this answer and keeps it for offline use. */
    getSaved: build.query<{ items: HeldSave[]; now: string }, void>({
      query: () => '/saved',
      rawResponseSchema: savedListSchema,
      transformResponse: ({ items, now }: SavedList, exchange) => ({
        items: keepLinesOf(items, exchange),
        now,
      }),
      providesTags: ['Saved'],
      structuralSharing: false,
    }),
    getSavedUsual: build.query<SavedUsual, string>({
      query: (at) => ({ url: '/saved/usual', params: { at } }),
      responseSchema: savedUsualSchema,
      providesTags: ['Saved'],
    }),
    putSaved: build.mutation<HeldSave | null, Save>({
      query: (body) => ({ url: '/saved', method: 'PUT', body }),
      rawResponseSchema: saveResultSchema,
      transformResponse: ({ item }: SaveResult, exchange) =>
        keepLinesOf(item ? [item] : [], exchange)[0] ?? null,
    }),
  }),
});

export const { useGetSavedQuery, useGetSavedUsualQuery, usePutSavedMutation } = savedApi;
