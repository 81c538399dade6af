import { type Viewport, viewportSchema } from '../../core/contract/lines';
import {
  type FlagResult,
  flagResultSchema,
  type ItemStanding,
  itemStandingSchema,
  type ModerationAction,
  type ModerationPage,
  moderationPageSchema,
  type ModerationQuery,
  type NewFlag,
  type SuspensionPage,
  suspensionPageSchema,
} from '../../core/contract/moderation';
import type { Target } from '../../core/contract/targets';
import type { Bbox } from '../../core/rules/geo';
import { api, type ApiThunk } from './api';
import { changesWhatIsVisible } from './blocks';
import { byCursor, type Cursor } from './paging';
import { isRefusal } from './refusal';
import { askSocket } from './socketRequest';

const moderationApi = api.enhanceEndpoints({ addTagTypes: ['Moderation'] }).injectEndpoints({
  endpoints: (build) => ({
    flag: build.mutation<FlagResult, NewFlag>({
      // Chat's flags use its socket. One that gets no answer there is safe to repeat over HTTP.
      async queryFn(body, _api, _options, baseQuery) {
        const answer =
          body.targetType === 'message' &&
          (await askSocket((socket) => socket.emitWithAck('flag', body)));
        if (answer) return isRefusal(answer) ? { error: answer } : { data: answer };
        const { data, error } = await baseQuery({ url: '/flags', method: 'POST', body });
        return error ? { error } : { data: data as FlagResult };
      },
      responseSchema: flagResultSchema,
    }),
    getQueue: build.infiniteQuery<ModerationPage, ModerationQuery['view'], Cursor>({
      query: ({ queryArg: view, pageParam: cursor }) => ({
        url: '/moderation',
        params: { view, cursor },
      }),
      responseSchema: moderationPageSchema,
      providesTags: ['Moderation'],
      infiniteQueryOptions: byCursor,
    }),
    getSuspensions: build.infiniteQuery<SuspensionPage, void, Cursor>({
      query: ({ pageParam: cursor }) => ({ url: '/suspensions', params: { cursor } }),
      responseSchema: suspensionPageSchema,
      providesTags: ['Moderation'],
      infiniteQueryOptions: byCursor,
    }),
    reinstate: build.mutation<void, string>({
      query: (id) => ({ url: `/suspensions/${id}`, method: 'DELETE' }),
      ...changesWhatIsVisible,
    }),
    getStanding: build.query<ItemStanding, Target>({
      query: (params) => ({ url: '/moderation/item', params }),
      responseSchema: itemStandingSchema,
      keepUnusedDataFor: 0,
    }),
    /** Unlike `getPins`, this leaves the map's offline copy and its time alone. */
    getMergeTargets: build.query<Viewport, Bbox>({
      query: (bbox) => ({ url: '/lines', params: { bbox: bbox.join() } }),
      responseSchema: viewportSchema,
    }),
    moderate: build.mutation<unknown, ModerationAction>({
      query: (body) => ({ url: '/moderation', method: 'POST', body }),
      ...changesWhatIsVisible,
    }),
  }),
});

export const refetchModeration = (): ApiThunk => (dispatch) =>
  void dispatch(moderationApi.util.invalidateTags(['Moderation']));

export const {
  useFlagMutation,
  useGetQueueInfiniteQuery,
  useGetSuspensionsInfiniteQuery,
  useReinstateMutation,
  useGetStandingQuery,
  useGetMergeTargetsQuery,
  useModerateMutation,
} = moderationApi;
