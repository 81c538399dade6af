import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const JSON_TYPE = 'application/json; charset=utf-8';

/** The response schema of a call that answers 204. */
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

/** The result of a create, which a retry may have done already. */
export interface Created<T> {
  value: T;
  isNew: boolean;
}

export function createdResponse<Schema extends z.ZodType>(
  schema: Schema,
): { 200: Schema; 201: Schema } {
  return { 200: schema, 201: schema };
}

export function answerCreated<T>(
  reply: Pick<FastifyReply, 'statusCode'>,
  { value, isNew }: Created<T>,
): T {
  reply.statusCode = isNew ? 201 : 200;
  return value;
}

export async function noContent(
  reply: Pick<FastifyReply, 'statusCode'>,
  work: Promise<void>,
): Promise<undefined> {
  await work;
  reply.statusCode = 204;
}
