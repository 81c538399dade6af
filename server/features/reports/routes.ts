import { idParamsSchema } from '../../../core/contract/fields';
import { lineSchema } from '../../../core/contract/lines';
import { newReportSchema, reportCorrectionSchema } from '../../../core/contract/reports';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, type Api } from '../../http/api';
import { correctReport } from './reviseReports';

export function reportRoutes(api: Api, context: AppContext): void {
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
      const submission = {
        viewer: caller(request),
        lineId: request.params.id,
        report: request.body,
      };
      return answerCreated(reply, await context.reportQueue.submit(submission));
    },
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
    (request) => correctReport(context, caller(request), request.params.id, request.body.waitMin),
  );
}
