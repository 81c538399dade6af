import type { UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import { timeSchema } from '../../core/contract/fields';
import { pinSchema } from '../../core/contract/lines';
import { secureToken } from '../utils/platform/secureToken';
import { type HttpRequest, send } from './http';
import { knownPart } from './knownValues';
import { type ApiRefusal, isRefusal, NO_CONNECTION, UNEXPECTED } from './refusal';
import {
  clockCompared,
  type Moment,
  nextMoment,
  serverAnswered,
  serverUnreachable,
  sessionExpired,
} from './signals';

const timedSchema = z.object({ now: timeSchema });
/** What the app shows of a refusal, besides its words. */
const enclosedSchema = z.object({ candidates: z.array(pinSchema) });
/** A slower round trip says too little about when the server read its clock. */
const TRUSTED_ROUND_TRIP_MS = 2000;
const GATEWAY_FAILURES = [502, 503, 504];

/** Null if the server itself gave no answer. */
async function answerTo(request: HttpRequest, token: string | null): ReturnType<typeof send> {
  const response = await send(request, token);
  const isGateway =
    response && GATEWAY_FAILURES.includes(response.status) && !isRefusal(response.data);
  return isGateway ? null : response;
}

/**
 * An unanswered write may have been stored, and sending it again finds out: a create carries its own
 * id and the rest set a state, so the server does nothing twice. Signing in is not safe to repeat.
 */
const isRepeatableWrite = ({ method = 'GET', url }: HttpRequest): boolean =>
  method !== 'GET' && !url.startsWith('/auth/');

/** Lets an endpoint's `transformResponse` pass part of its answer to the store. */
export interface Exchange {
  askedAt: Moment;
  dispatch: (action: UnknownAction) => void;
}

export const baseQuery: BaseQueryFn<
  string | HttpRequest,
  unknown,
  ApiRefusal,
  object,
  Exchange
> = async (asked, { dispatch }) => {
  const request: HttpRequest = typeof asked === 'string' ? { url: asked } : asked;
  const token = await secureToken.get();
  const meta: Exchange = { askedAt: nextMoment(), dispatch };
  const sentAt = Date.now();
  let response = await answerTo(request, token);
  if (!response && isRepeatableWrite(request)) response = await answerTo(request, token);
  if (!response) {
    dispatch(serverUnreachable());
    return { error: NO_CONNECTION };
  }
  dispatch(serverAnswered());

  const { status, data } = response;
  const roundTripMs = Date.now() - sentAt;
  const serverNow = timedSchema.safeParse(data).data?.now;
  if (serverNow && roundTripMs < TRUSTED_ROUND_TRIP_MS) {
    dispatch(clockCompared(Date.parse(serverNow) - (sentAt + roundTripMs / 2)));
  }
  // A late 401 for an old token must not end the session that has replaced it.
  if (status === 401 && token === (await secureToken.get())) {
    if (token) await secureToken.clear();
    dispatch(sessionExpired());
  }
  if (status < 400) return { data, meta };
  const refusal = knownPart(enclosedSchema, data);
  if (!isRefusal(refusal)) return { error: UNEXPECTED };
  // What is already gone, perhaps by a try whose answer was lost, has been deleted.
  if (request.method === 'DELETE' && refusal.code === 'NOT_FOUND') return { data: null, meta };
  return { error: refusal, meta };
};
