import {
  type FinishedLine,
  finishedLineSchema,
  type NewFinish,
} from '../../core/contract/finishes';
import type { Line } from '../../core/contract/lines';
import { answersWithLine, linesApi, lineTag } from './lines';

/** A finish changes whether its author may review the line. */
const invalidatesTags = (line?: Line): ReturnType<typeof lineTag>[] =>
  line ? [lineTag(line.id)] : [];

export const finishesApi = linesApi.injectEndpoints({
  endpoints: (build) => ({
    postFinish: build.mutation<FinishedLine, NewFinish & { lineId: string }>({
      query: ({ lineId, ...body }) => ({ url: `/lines/${lineId}/finishes`, method: 'POST', body }),
      rawResponseSchema: finishedLineSchema,
      transformResponse: ({ finishId, toldCount, ...line }: FinishedLine, exchange) => ({
        ...answersWithLine.transformResponse(line, exchange),
        finishId,
        toldCount,
      }),
      invalidatesTags,
    }),
    withdrawFinish: build.mutation<Line, string>({
      query: (finishId) => ({ url: `/finishes/${finishId}`, method: 'DELETE' }),
      ...answersWithLine,
      invalidatesTags,
    }),
  }),
});
