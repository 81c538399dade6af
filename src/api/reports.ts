import type { Line } from '../../core/contract/lines';
import {
  type NewReport,
  type Pace,
  paceSchema,
  type ReportCorrection,
} from '../../core/contract/reports';
import { answersWithLine, linesApi } from './lines';

export const reportsApi = linesApi.injectEndpoints({
  endpoints: (build) => ({
    getPace: build.query<Pace, string>({
      query: (lineId) => `/lines/${lineId}/pace`,
      responseSchema: paceSchema,
    }),
    reportWait: build.mutation<Line, NewReport & { lineId: string }>({
      query: ({ lineId, ...body }) => ({ url: `/lines/${lineId}/reports`, method: 'POST', body }),
      ...answersWithLine,
    }),
    correctReport: build.mutation<Line, ReportCorrection & { reportId: string }>({
      query: ({ reportId, ...body }) => ({ url: `/reports/${reportId}`, method: 'PATCH', body }),
      ...answersWithLine,
    }),
    withdrawReport: build.mutation<Line, string>({
      query: (reportId) => ({ url: `/reports/${reportId}`, method: 'DELETE' }),
      ...answersWithLine,
    }),
  }),
});

export const { useGetPaceQuery, useCorrectReportMutation, useWithdrawReportMutation } = reportsApi;
