import {
  type Category,
  type Line,
  type LineDetail,
  lineDetailSchema,
  type LineEdit,
  lineSchema,
  type NewLine,
  type Viewport,
  viewportSchema,
} from '../../core/contract/lines';
import { type FoundLines, foundLinesSchema } from '../../core/contract/search';
import type { Bbox } from '../../core/rules/geo';
import { afterAnswer, api, type ApiThunk } from './api';
import type { Exchange } from './baseQuery';
import { keepLines } from './lineIds';
import type { Search } from './places';
import { isGone } from './refusal';
import { lineAnswered, lineRemoved, viewportLoaded } from './signals';

// The lines themselves are read from the store's table. What is cached here only names them.

export const lineTag = (id: string): { type: 'Line'; id: string } => ({ type: 'Line', id });

/** The line that was asked for, or the one it was merged into, and what the user may do with it. */
export type Standing = Pick<LineDetail, 'id' | 'viewer'>;

/** For a write that answers with its line. The caller gets the line too. */
export const answersWithLine = {
  rawResponseSchema: lineSchema,
  transformResponse(line: Line, exchange?: Exchange): Line {
    exchange?.dispatch(lineAnswered({ line, askedAt: exchange.askedAt }));
    return line;
  },
  invalidatesTags: (line?: Line): { type: 'Forecast'; id: string }[] =>
    line ? [{ type: 'Forecast', id: line.id }] : [],
};

export const linesApi = api
  .enhanceEndpoints({ addTagTypes: ['Line', 'Forecast'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getPins: build.query<Pick<Viewport, 'truncated'>, { bbox: Bbox; category?: Category }>({
        query: ({ bbox, category }) => ({ url: '/lines', params: { bbox: bbox.join(), category } }),
        rawResponseSchema: viewportSchema,
        transformResponse(viewport: Viewport, exchange, asked) {
          exchange?.dispatch(viewportLoaded({ ...viewport, ...asked, askedAt: exchange.askedAt }));
          return { truncated: viewport.truncated };
        },
        keepUnusedDataFor: 0,
      }),
      getLine: build.query<Standing, string>({
        query: (id) => `/lines/${encodeURIComponent(id)}`,
        rawResponseSchema: lineDetailSchema,
        transformResponse({ viewer, ...line }: LineDetail, exchange, id) {
          exchange?.dispatch(lineAnswered({ line, askedAt: exchange.askedAt }));
          if (line.id !== id) exchange?.dispatch(lineRemoved({ id, intoId: line.id }));
          return { id: line.id, viewer };
        },
        transformErrorResponse(refusal, exchange, id) {
          if (isGone(refusal)) keepLines([], exchange, [id]);
          return refusal;
        },
        providesTags: (standing, _error, id) => [lineTag(id), lineTag(standing?.id ?? id)],
      }),
      searchLines: build.query<{ ids: string[]; weak: boolean }, Search>({
        query: (params) => ({ url: '/lines/search', params }),
        rawResponseSchema: foundLinesSchema,
        transformResponse: ({ lines, weak = false }: FoundLines, exchange) => ({
          ids: keepLines(lines, exchange),
          weak,
        }),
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

/** Fetches the line again wherever it is open, and the itineraries that stop at it. */
export const refetchLine =
  (id: string): ApiThunk =>
  (dispatch) =>
    void dispatch(linesApi.util.invalidateTags([lineTag(id)]));

/** The line was deleted, hidden or merged. It is fetched again, since an owner sees a hidden line. */
export function lineGone(id: string, intoId?: string): ApiThunk {
  return (dispatch) => {
    dispatch(lineRemoved({ id, intoId }));
    dispatch(refetchLine(id));
  };
}

export const {
  useGetPinsQuery,
  useGetLineQuery,
  useSearchLinesQuery,
  useCreateLineMutation,
  useEditLineMutation,
  useEndLineMutation,
  useDeleteLineMutation,
} = linesApi;
