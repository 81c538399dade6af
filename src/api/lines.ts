import {
  type Category,
  type Line,
  type LineDetail,
  lineDetailSchema,
  type LineEdit,
  lineSchema,
  type NewLine,
  type Pin,
  type PinList,
  pinListSchema,
  pinSchema,
  type Viewport,
  viewportSchema,
} from '../../core/contract/lines';
import type { Bbox } from '../../core/rules/geo';
import { isOlderPin } from '../../core/rules/pinAge';
import { afterAnswer, answerOf, api, type ApiThunk } from './api';
import type { Search } from './places';
import { lineRemoved, pinReceived, viewportLoaded } from './signals';

export const lineTag = (id: string): { type: 'Line'; id: string } => ({ type: 'Line', id });

const tagsOfList = (list?: PinList): ReturnType<typeof lineTag>[] =>
  list?.lines.map(({ id }) => lineTag(id)) ?? [];

/** For an endpoint that answers with a line: the map and Line detail show the answer at once. */
export const answersWithLine = {
  responseSchema: lineSchema,
  onQueryStarted: afterAnswer(lineChanged),
};

export const linesApi = api.enhanceEndpoints({ addTagTypes: ['Line'] }).injectEndpoints({
  endpoints: (build) => ({
    /** The pins themselves are read from the store, where socket events and the offline copy meet. */
    getPins: build.query<Viewport, { bbox: Bbox; category?: Category }>({
      query: ({ bbox, category }) => ({ url: '/lines', params: { bbox: bbox.join(), category } }),
      responseSchema: viewportSchema,
      keepUnusedDataFor: 0,
      async onQueryStarted(asked, { dispatch, queryFulfilled }) {
        const askedAt = Date.now();
        const answer = await answerOf(queryFulfilled);
        if (answer) dispatch(viewportLoaded({ ...answer.data, ...asked, askedAt }));
      },
    }),
    getLine: build.query<LineDetail, string>({
      query: (id) => `/lines/${encodeURIComponent(id)}`,
      responseSchema: lineDetailSchema,
      // A merged line answers with its target, so the two ids can differ.
      providesTags: (line, _error, id) => [lineTag(id), lineTag(line?.id ?? id)],
      merge: (shown, line) => (line.id === shown.id && isOlderPin(line, shown) ? shown : line),
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        const answer = await answerOf(queryFulfilled);
        if (!answer) return;
        if (answer.data.id !== id) dispatch(lineRemoved(id));
        dispatch(pinReceived(pinSchema.parse(answer.data)));
      },
    }),
    searchLines: build.query<PinList, Search>({
      query: (params) => ({ url: '/lines/search', params }),
      responseSchema: pinListSchema,
      providesTags: tagsOfList,
    }),
    getPlaceLines: build.query<PinList, string>({
      query: (placeId) => `/places/${placeId}/lines`,
      responseSchema: pinListSchema,
      providesTags: tagsOfList,
    }),
    createLine: build.mutation<Line, NewLine>({
      query: (body) => ({ url: '/lines', method: 'POST', body }),
      ...answersWithLine,
    }),
    editLine: build.mutation<Line, LineEdit & { lineId: string }>({
      query: ({ lineId, ...body }) => ({ url: `/lines/${lineId}`, method: 'PATCH', body }),
      ...answersWithLine,
    }),
    endLine: build.mutation<Line, string>({
      query: (id) => ({ url: `/lines/${id}/end`, method: 'POST' }),
      ...answersWithLine,
    }),
    deleteLine: build.mutation<void, string>({
      query: (id) => ({ url: `/lines/${id}`, method: 'DELETE' }),
      onQueryStarted: afterAnswer((_answer, id) => lineGone(id)),
    }),
  }),
});

/** Shows the news at once, then fetches what it does not carry for whatever has the line open. */
export function lineChanged(line: Pin | Line): ApiThunk {
  return (dispatch) => {
    dispatch(pinReceived(pinSchema.parse(line)));
    dispatch(
      linesApi.util.updateQueryData('getLine', line.id, (shown) => {
        if (!isOlderPin(line, shown)) Object.assign(shown, line);
      }),
    );
    dispatch(linesApi.util.invalidateTags([lineTag(line.id)]));
  };
}

/** The line was deleted, hidden or merged. */
export function lineGone(id: string): ApiThunk {
  return (dispatch) => {
    dispatch(lineRemoved(id));
    dispatch(linesApi.util.invalidateTags([lineTag(id)]));
  };
}

export const {
  useGetPinsQuery,
  useGetLineQuery,
  useSearchLinesQuery,
  useGetPlaceLinesQuery,
  useCreateLineMutation,
  useEditLineMutation,
  useEndLineMutation,
  useDeleteLineMutation,
} = linesApi;
