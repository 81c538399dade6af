import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { JSON_TYPE } from './api';

let turnEnd: Promise<void> | undefined;
let spare: Buffer | undefined;

/**
 * Waits until every request that arrived with this one has been read. Doing each step for all of
 * them in a row keeps that step's code and data in the processor's cache.
 */
export function gatherRequests(): Promise<void> {
  return (turnEnd ??= nextTurn().then(() => (turnEnd = undefined)));
}

/** Lets a handler return an answer that is JSON text already. */
export function asJson<Answer>(reply: FastifyReply, text: string): Answer {
  reply.type(JSON_TYPE);
  return text as Answer;
}

/** Joins the parts in a buffer that is used again, unless a slow client leaves it still in use. */
export function sendJsonParts(reply: FastifyReply, parts: readonly Uint8Array[]): void {
  const size = parts.reduce((sum, part) => sum + part.length, 0);
  const buffer = spare && spare.length >= size ? spare : Buffer.allocUnsafeSlow(size);
  spare = undefined;

  let end = 0;
  for (const part of parts) {
    buffer.set(part, end);
    end += part.length;
  }
  reply.type(JSON_TYPE).send(buffer.subarray(0, size));
  if (reply.raw.writableFinished) spare = buffer;
}
