import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../core/contract/errors';
import type { AppContext } from '../context';
import type { AddressLimits } from './addressLimits';
import type { Api } from './api';

const SENDS_CODES = '/auth/code';

/** What every API request passes first. It runs on the hot routes: one hook, and no promise. */
export function gateRequests(api: Api, { changes }: AppContext, limits: AddressLimits): void {
  api.addHook('onRequest', (request, reply, done) => {
    // JSON is never rendered, so it needs none of the headers that guard pages.
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    if (!changes.isInStep) return done(new Refusal('UNAVAILABLE'));
    done(limits.countRequest(limits.addressOf(request.raw)));
  });

  const countCodeRequest = (request: FastifyRequest): Promise<void> =>
    limits.countCodeRequest(limits.addressOf(request.raw));
  api.addHook('onRoute', (route) => {
    if (route.url === SENDS_CODES)
      route.preHandler = [route.preHandler ?? [], countCodeRequest].flat();
  });
}
