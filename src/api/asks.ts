import {
  type Ask,
  type AskAnswer,
  type AskList,
  askListSchema,
  askSchema,
  type NewAsk,
} from '../../core/contract/asks';
import type { Bbox } from '../../core/rules/geo';
import { api } from './api';

// The answers go to the store's open asks, and are read from there.

export const asksApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Only for a device without a socket, which otherwise brings them. */
    getAsks: build.query<AskList, Bbox>({
      query: (bbox) => ({ url: '/asks', params: { bbox: bbox.join() } }),
      responseSchema: askListSchema,
      keepUnusedDataFor: 0,
    }),
    createAsk: build.mutation<Ask, NewAsk>({
      query: (body) => ({ url: '/asks', method: 'POST', body }),
      responseSchema: askSchema,
    }),
    answerAsk: build.mutation<void, AskAnswer & { askId: string }>({
      query: ({ askId, ...body }) => ({ url: `/asks/${askId}/answer`, method: 'POST', body }),
    }),
    withdrawAsk: build.mutation<void, string>({
      query: (id) => ({ url: `/asks/${id}`, method: 'DELETE' }),
    }),
  }),
});

export const {
  useLazyGetAsksQuery,
  useCreateAskMutation,
  useAnswerAskMutation,
  useWithdrawAskMutation,
} = asksApi;
