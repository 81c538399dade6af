import type { Line } from '../../core/contract/lines';
import type { NewReport } from '../../core/contract/reports';
import { api } from './api';
import { answersWithLine } from './lines';

export const reportsApi = api.injectEndpoints({
  endpoints: (build) => ({
    reportWait: build.mutation<Line, NewReport & { lineId: string }>({
      query: ({ lineId, ...body }) => ({ url: `/lines/${lineId}/reports`, method: 'POST', body }),
      ...answersWithLine,
    }),
    correctReport: build.mutation<Line, { reportId: string; waitMin: number }>({
      query: ({ reportId, ...body }) => ({ url: `/reports/${reportId}`, method: 'PATCH', body }),
      ...answersWithLine,
    }),
  }),
});

export const { useReportWaitMutation, useCorrectReportMutation } = reportsApi;
