import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { escape } from 'node:querystring';
import { text } from 'node:stream/consumers';
import { LIMITS } from '../../core/contract/limits';
import type { Random } from '../support/random';
import type { Inputs, Schema } from './inputs';

interface OpenApiOperation {
  parameters?: { name: string; in: string; required?: boolean; schema: Schema }[];
  requestBody?: { content: { 'application/json': { schema: Schema } } };
}

export interface Contract {
  paths: Record<string, Record<string, OpenApiOperation>>;
  'x-socket-events': Record<string, Schema>;
}

export interface Operation extends OpenApiOperation {
  method: string;
  path: string;
}

export interface RawRequest {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: string;
}

export function operationsOf({ paths }: Contract): Operation[] {
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, rest]) => ({
      path,
      method: method.toUpperCase(),
      ...rest,
    })),
  );
}

/** Faults in the envelope rather than in a field. */
const MANGLES: ((raw: RawRequest) => Partial<RawRequest>)[] = [
  ({ body }) => ({ body: body.slice(0, -3) }),
  ({ body }) => ({ body: body.padEnd(LIMITS.bodyBytes + 1) }),
  () => ({ body: '['.repeat(30_000) + ']'.repeat(30_000) }),
  () => ({ body: '{"__proto__":{"role":"moderator"}}' }),
  ({ path }) => ({ path: `${path}%zz%00` }),
  ({ path }) => ({ path: `${path}&${path.split('?')[1]}` }),
  ({ headers }) => ({ headers: { ...headers, 'content-type': 'text/plain' } }),
  ({ headers }) => ({ headers: { ...headers, 'content-type': ';' } }),
  ({ headers }) => ({ headers: { ...headers, authorization: 'Bearer ÿ' } }),
  ({ headers }) => ({ headers: { ...headers, 'accept-encoding': ';q=,*;q=0' } }),
];

export function malformedRequest(
  operation: Operation,
  token: string | undefined,
  inputs: Inputs,
  random: Random,
): RawRequest {
  const topic = operation.path.split('/')[1] ?? '';
  const bodySchema = operation.requestBody?.content['application/json'].schema;
  const queried = (operation.parameters ?? []).filter(
    (parameter) => parameter.in === 'query' && (parameter.required || random.oneIn(2)),
  );
  const parts: Record<string, unknown> = {
    id: inputs.plausible({}, topic, ':id'),
    query: Object.fromEntries(
      queried.map(({ name, schema }) => [name, inputs.plausible(schema, topic, name)]),
    ),
    body: bodySchema && inputs.plausible(bodySchema, topic),
  };
  const isMangled = random.oneIn(6);
  if (!isMangled) {
    const part = random.oneIn(6) ? random.pick(['id', 'query']) : bodySchema ? 'body' : 'query';
    parts[part] = inputs.spoil(parts[part]);
  }

  const query = Object.entries(Object(parts.query) as object)
    .slice(0, 20)
    .map((pair) => pair.map(inUrl).join('='));
  const raw = {
    method: operation.method,
    path: `${operation.path.replace(/{\w+}/, inUrl(parts.id))}?${query.join('&')}`,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(parts.body) ?? '',
  };
  return isMangled ? { ...raw, ...random.pick(MANGLES)(raw) } : raw;
}

/** Sends the bytes as they are, which `fetch` would tidy or refuse. */
export async function sendRaw(
  url: string,
  { body, headers, ...target }: RawRequest,
): Promise<{ status: number; body: string }> {
  const sent = request(url, {
    ...target,
    headers: { ...headers, 'content-length': Buffer.byteLength(body) },
  });
  const [response] = (await once(sent.end(body), 'response')) as [IncomingMessage];
  return { status: response.statusCode ?? 0, body: await text(response) };
}

function inUrl(value: unknown): string {
  const plain = typeof value === 'string' ? value : JSON.stringify(value);
  // The trip through bytes replaces lone surrogates, which a URL cannot hold.
  return escape(Buffer.from(plain ?? '').toString());
}
