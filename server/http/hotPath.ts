import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { JSON_TYPE } from './api';

let turnEnd: Promise<void> | undefined;

/**
 * Waits until every request that arrived with this one has been read. Doing each step for all of
 * them in a row keeps that step's code and data in the processor's cache.
 */
export function gatherRequests(): Promise<void> {
  return (turnEnd ??= nextTurn().then(() => (turnEnd = undefined)));
}

/** Lets a handler return an answer that is encoded as JSON already. */
export function asJson<Answer>(reply: FastifyReply, json: string | Buffer): Answer {
  reply.type(JSON_TYPE);
  return json as Answer;
}
