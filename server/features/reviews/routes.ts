import { cursorQuerySchema, idParamsSchema } from '../../../core/contract/fields';
import { ownReviewPageSchema, waitedLinePageSchema } from '../../../core/contract/history';
import {
  newReviewSchema,
  reviewEditSchema,
  type ReviewPage,
  reviewPageSchema,
  reviewQuerySchema,
  reviewSchema,
} from '../../../core/contract/reviews';
import type { AppContext } from '../../context';
import { SharedReads } from '../../db/sharedReads';
import { caller } from '../../http/access';
import { answerCreated, createdResponse, NO_CONTENT, noContent, type Api } from '../../http/api';
import { findLine } from '../../records/lines/lineStore';
import { listOwnReviews, listWaitedLines } from './history';
import { listReviews } from './readReviews';
import { createReview, deleteReview, editReview } from './writeReviews';

export function reviewRoutes(api: Api, context: AppContext): void {
  const params = idParamsSchema;
  const pages = new SharedReads<ReviewPage>();

  api.get(
    '/lines/:id/reviews',
    {
      config: { access: 'anyone' },
      schema: {
        summary: "A line's reviews, your own first",
        params,
        querystring: reviewQuerySchema,
        response: { 200: reviewPageSchema },
      },
    },
    ({ url, params: { id }, query, viewer }) =>
      pages.get(`${viewer?.id} ${url}`, async () =>
        listReviews(context.db, (await findLine(context, id, viewer)).id, viewer, query),
      ),
  );

  api.post(
    '/reviews',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Review a line you reported on, got through or checked in at',
        body: newReviewSchema,
        response: createdResponse(reviewSchema),
      },
    },
    async (request, reply) =>
      answerCreated(reply, await createReview(context, caller(request), request.body)),
  );

  api.patch(
    '/reviews/:id',
    {
      config: { access: 'contributor' },
      schema: {
        summary: 'Edit your review',
        params,
        body: reviewEditSchema,
        response: { 200: reviewSchema },
      },
    },
    (request) => editReview(context, caller(request), request.params.id, request.body),
  );

  api.delete(
    '/reviews/:id',
    {
      config: { access: 'contributor' },
      schema: { summary: 'Delete your review', params, response: NO_CONTENT },
    },
    (request, reply) => noContent(reply, deleteReview(context, caller(request), request.params.id)),
  );

  api.get(
    '/me/lines',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Lines you waited in, unreviewed first',
        querystring: cursorQuerySchema,
        response: { 200: waitedLinePageSchema },
      },
    },
    (request) => listWaitedLines(context, caller(request), request.query.cursor),
  );

  api.get(
    '/me/reviews',
    {
      config: { access: 'member' },
      schema: {
        summary: 'Your reviews, newest first',
        querystring: cursorQuerySchema,
        response: { 200: ownReviewPageSchema },
      },
    },
    (request) => listOwnReviews(context, caller(request), request.query.cursor),
  );
}
