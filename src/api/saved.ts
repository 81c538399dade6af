import { type SavedUsual, savedUsualSchema } from '../../core/contract/forecast';
import {
  type Save,
  type SavedList,
  savedListSchema,
  type SaveResult,
  saveResultSchema,
} from '../../core/contract/saved';
import { api } from './api';

export const savedApi = api.enhanceEndpoints({ addTagTypes: ['Saved'] }).injectEndpoints({
  endpoints: (build) => ({
    /** The saves themselves are read from the store, where live news and the offline copy meet. */
    getSaved: build.query<SavedList, void>({
      query: () => '/saved',
      responseSchema: savedListSchema,
      providesTags: ['Saved'],
      structuralSharing: false,
    }),
    getSavedUsual: build.query<SavedUsual, string>({
      query: (at) => ({ url: '/saved/usual', params: { at } }),
      responseSchema: savedUsualSchema,
      providesTags: ['Saved'],
    }),
    putSaved: build.mutation<SaveResult, Save>({
      query: (body) => ({ url: '/saved', method: 'PUT', body }),
      responseSchema: saveResultSchema,
    }),
  }),
});

export const { useGetSavedQuery, useGetSavedUsualQuery, usePutSavedMutation } = savedApi;
