import { idParamsSchema } from '../../../core/contract/fields';
import { finishedLineSchema, newFinishSchema } from '../../../core/contract/finishes';
import { lineSchema } from '../../../core/contract/lines';
import type { AppContext } from '../../context';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, type Api } from '../../http/api';
import { fileFinish, withdrawFinish } from './writeFinishes';

export function finishRoutes(api: Api, context: AppContext): void {
  api.post(
    '/lines/:id/finishes',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Say how long it took you to get through; the estimate is not affected',
        params: idParamsSchema,
        body: newFinishSchema,
        response: createdResponse(finishedLineSchema),
      },
    },
    async (request, reply) =>
      answerCreated(
        reply,
        await fileFinish(context, caller(request), request.params.id, request.body),
      ),
  );

  api.delete(
    '/finishes/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Withdraw your finish within an hour',
        params: idParamsSchema,
        response: { 200: lineSchema },
      },
    },
    (request) => withdrawFinish(context, caller(request), request.params.id),
  );
}
