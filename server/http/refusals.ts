import type { FastifyError, FastifyReply } from 'fastify';
import type { Logger } from 'pino';
import { fieldErrors, invalidFields, Refusal } from '../../core/contract/errors';
import { ZodError } from 'zod';
import { errorCode } from '../operatorError';
import { JSON_TYPE } from './api';

/** PostgreSQL's unique and foreign key violations: another write got there first. */
const LOST_RACE = /^2350[35]$/;
/** Its connection, read-only, resource and shutdown codes, and Node's network errors. */
const DATABASE_DOWN = /^(08|25006|25P03|53|57|58|ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_)/;
/** Outages that come with no telling code. */
const OUTAGE_WORDING =
  /Connection terminated|timeout exceeded|not queryable|calling end|could not extend/;

/** What the client is told about any failure, over HTTP or a socket. Surprises are logged. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) {
    // An address with a malformed id names nothing.
    const isInPath = (error as Partial<FastifyError>).validationContext === 'params';
    return isInPath ? new Refusal('NOT_FOUND') : invalidFields(fieldErrors(error));
  }

  const { statusCode = 500, message = '' } = error as Partial<FastifyError>;
  if (statusCode === 413) return new Refusal('TOO_LARGE');
  if (statusCode === 404 || statusCode === 414) return new Refusal('NOT_FOUND');
  if (statusCode < 500)
    return invalidFields({ body: 'Send a valid request, with any body as JSON' });

  const code = errorCode(error) ?? '';
  if (LOST_RACE.test(code)) return new Refusal('CONFLICT');
  log.error({ err: error }, 'A request failed');
  return new Refusal(
    DATABASE_DOWN.test(code) || OUTAGE_WORDING.test(message) ? 'UNAVAILABLE' : 'INTERNAL',
  );
}

export function sendRefusal(reply: FastifyReply, { status, body }: Refusal): void {
  if (body.retryAfterSec !== undefined) reply.header('retry-after', body.retryAfterSec);
  reply.code(status).type(JSON_TYPE).send(JSON.stringify(body));
}
