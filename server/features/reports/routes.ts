import { idParamsSchema } from '../../../core/contract/fields';
import { lineSchema } from '../../../core/contract/lines';
import {
  newReportSchema,
  paceSchema,
  reportCorrectionSchema,
} from '../../../core/contract/reports';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, type Api } from '../../http/api';
import { presentLine } from '../../records/lines/presentLine';
import { loadPace } from './loadPace';
import { correctReport, withdrawReport } from './reviseReports';
import { WritePacer } from './writePacer';

export function reportRoutes(api: Api, context: AppContext): void {
  const pacer = new WritePacer();

  api.post(
    '/lines/:id/reports',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Report a wait; it is on disk before the answer',
        params: idParamsSchema,
        body: newReportSchema,
        response: createdResponse(lineSchema),
      },
    },
    async (request, reply) => {
      const viewer = caller(request);
      const submission = { viewer, lineId: request.params.id, report: request.body };
      await pacer.waitForTurn(context.liveMap.line(submission.lineId));
      const { isNew, value: line } = await context.reportQueue.submit(submission);
      return answerCreated(reply, { isNew, value: await presentLine(context, line, viewer) });
    },
  );

  api.get(
    '/lines/:id/pace',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "The wait that each person in a line adds, from its reports' head counts",
        params: idParamsSchema,
        response: { 200: paceSchema },
      },
    },
    (request) => loadPace(context, request.params.id, request.viewer),
  );

  api.patch(
    '/reports/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Correct your report within 2 minutes',
        params: idParamsSchema,
        body: reportCorrectionSchema,
        response: { 200: lineSchema },
      },
    },
    (request) => correctReport(context, caller(request), request.params.id, request.body),
  );

  api.delete(
    '/reports/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Withdraw your report within an hour',
        params: idParamsSchema,
        response: { 200: lineSchema },
      },
    },
    (request) => withdrawReport(context, caller(request), request.params.id),
  );
}
