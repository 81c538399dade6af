import fastifyCompress from '@fastify/compress';
import { fastify } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { Refusal } from '../core/contract/errors';
import { LIMITS } from '../core/contract/limits';
import type { AppContext } from './context';
import { enforceAccess } from './http/access';
import type { Api } from './http/api';
import { sendRefusal, toRefusal } from './http/refusals';
import { serveWebApp } from './http/webApp';
import { ROUTES } from './routes';

/** Assembles the HTTP side. It does not listen. */
export async function buildApp(context: AppContext, webRoot: string): Promise<Api> {
  const app = fastify({
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: (error, _, reply) => sendRefusal(reply, toRefusal(error, context.log)),
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Response schemas type the handlers and document the API. Presenters decide what is sent.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler((error, _, reply) => sendRefusal(reply, toRefusal(error, context.log)));
  app.setNotFoundHandler((_, reply) => sendRefusal(reply, new Refusal('NOT_FOUND')));

  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: 2 },
    globalDecompression: false,
  });
  await serveWebApp(app, webRoot);
  await app.register(async (api: Api) => {
    api.addHook('onRequest', (_, reply, done) => {
      reply.header('cache-control', 'no-store');
      done(context.changes.isInStep ? undefined : new Refusal('UNAVAILABLE'));
    });
    enforceAccess(api, context);
    for (const addRoutes of ROUTES) addRoutes(api, context);
  });
  return app;
}
