import type { UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import { timeSchema } from '../../core/contract/fields';
import { itinerarySchema } from '../../core/contract/itineraries';
import { pinSchema } from '../../core/contract/lines';
import { secureToken } from '../utils/platform/secureToken';
import { type HttpRequest, send } from './http';
import { knownPart } from './knownValues';
import { type ApiRefusal, isRefusal, NO_CONNECTION, OUTDATED, UNEXPECTED } from './refusal';
import {
  clockCompared,
  type Moment,
  nextMoment,
  serverAnswered,
  serverUnreachable,
  sessionExpired,
} from './signals';

const timedSchema = z.object({ now: timeSchema });
/** What a refusal can carry besides words. */
const enclosedSchema = z.object({ candidates: z.array(pinSchema), current: itinerarySchema });
/** A slower round trip says too little about when the server read its clock. */
const TRUSTED_ROUND_TRIP_MS = 2000;
const GATEWAY_FAILURES = [502, 503, 504];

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
> = async (request, { dispatch }) => {
  const token = await secureToken.get();
  const meta: Exchange = { askedAt: nextMoment(), dispatch };
  const sentAt = Date.now();
  const response = await send(typeof request === 'string' ? { url: request } : request, token);
  if (!response || (GATEWAY_FAILURES.includes(response.status) && !isRefusal(response.data))) {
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
  if (!isRefusal(data)) return { error: UNEXPECTED };
  const refusal = knownPart(enclosedSchema, data);
  return { error: isRefusal(refusal) ? refusal : OUTDATED, meta };
};
