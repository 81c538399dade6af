import fastifySwagger, { type SwaggerTransform } from '@fastify/swagger';
import fastifySwaggerUi from '@fastify/swagger-ui';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { newMessageSchema } from '../../../core/contract/chat';
import { ERRORS } from '../../../core/contract/errors';
import { newFlagSchema } from '../../../core/contract/moderation';
import { lineRoomSchema, watchSchema, type ClientEvents } from '../../../core/contract/socket';
import { version } from '../../../package.json';
import type { Access } from '../../records/people/viewer';

const TITLE = 'Nyc Line Tracker API';

const DESCRIPTION = `Times are ISO 8601. A create may carry a client UUID as \`id\`; repeating it answers 200 with the first result.

Live updates use Socket.IO on the same port, over WebSocket only, with \`auth: {token}\` when signed in. \`x-socket-events\` in /openapi.json gives the body of each event that a client sends.`;

const SOCKET_EVENTS: Record<keyof ClientEvents, z.ZodType> = {
  watch: watchSchema,
  'join line': lineRoomSchema,
  'leave line': lineRoomSchema,
  message: newMessageSchema,
  flag: newFlagSchema,
};

const BEARER = { type: 'http', scheme: 'bearer' } as const;

const ACCESS_NOTES: Record<Access, string> = {
  anyone: 'Open to guests. With a token, the answer includes what is particular to the caller.',
  member: 'Needs a session.',
  contributor: 'Needs a session whose account is not suspended.',
  moderator: 'Needs a moderator.',
};

const refusalSchema = z
  .looseObject({
    code: z.enum(Object.keys(ERRORS)),
    message: z.string().describe('A sentence that can be shown as it is'),
    fields: z.record(z.string(), z.string()).optional().describe('For VALIDATION'),
    retryAfterSec: z.int().optional().describe('For RATE_LIMITED'),
  })
  .describe('A refusal');

/** Notes the routes added from here on. The document is not made until it is first asked for. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: TITLE, version, description: DESCRIPTION },
      components: { securitySchemes: { session: BEARER, alerts: BEARER } },
    },
    transform: describeRoute,
  });
}

export async function serveApiDocs(pages: FastifyInstance): Promise<void> {
  pages.get('/openapi.json', { schema: { hide: true } }, () => ({
    ...pages.swagger(),
    'x-socket-events': Object.fromEntries(
      Object.entries(SOCKET_EVENTS).map(([name, body]) => [
        name,
        z.toJSONSchema(body, { io: 'input' }),
      ]),
    ),
  }));
  await pages.register(fastifySwaggerUi, {
    routePrefix: '/docs',
    uiConfig: { layout: 'BaseLayout' },
    theme: { title: TITLE },
  });
}

const describeRoute: SwaggerTransform = (input) => {
  const { schema = {}, url, route } = input;
  const access = route.config?.access;
  return jsonSchemaTransform({
    ...input,
    schema: {
      tags: url.split('/').slice(1, 2),
      ...(access && {
        description: ACCESS_NOTES[access],
        security: access === 'anyone' ? [{}, { session: [] }] : [{ session: [] }],
      }),
      ...schema,
      response: { ...(schema.response as object), default: refusalSchema },
    },
  });
};
