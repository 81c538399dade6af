import fastifyCompress from '@fastify/compress';
import { fastify } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { Refusal } from '../core/contract/errors';
import { LIMITS } from '../core/contract/limits';
import { MINUTE, SECOND } from '../core/time/durations';
import type { AppContext } from './context';
import { describeApi, serveApiDocs } from './features/meta/openApi';
import { enforceAccess } from './http/access';
import type { AddressLimits } from './http/addressLimits';
import type { Api } from './http/api';
import { gateRequests } from './http/gate';
import { GZIP_LEVEL } from './http/gzipAside';
import { observeRequests, type RequestObserver } from './http/observeRequests';
import { securePages } from './http/pageHeaders';
import { sendRefusal, toRefusal } from './http/refusals';
import { serveWebApp } from './http/webApp';
import { ROUTES } from './routes';
import { findPreview } from './workflows/linkPreviews/linkPreviews';

export interface AppOptions {
  webRoot: string;
  limits: AddressLimits;
  observers: RequestObserver[];
}

/** Assembles the HTTP side. It does not listen. */
export async function buildApp(context: AppContext, options: AppOptions): Promise<Api> {
  const app = fastify({
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30 * SECOND,
    connectionTimeout: MINUTE,
    frameworkErrors: (error, _, reply) => sendRefusal(reply, toRefusal(error, context.log)),
  }).withTypeProvider<ZodTypeProvider>();

  app.removeContentTypeParser('text/plain');
  acceptEmptyJson(app);
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  // Response schemas type the handlers and document the API. Presenters decide what is sent.
  app.setSerializerCompiler(() => (body) => JSON.stringify(body));
  app.setErrorHandler((error, _, reply) => sendRefusal(reply, toRefusal(error, context.log)));
  app.setNotFoundHandler((_, reply) => sendRefusal(reply, new Refusal('NOT_FOUND')));
  observeRequests(app, options.observers);

  await describeApi(app);
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: GZIP_LEVEL },
    globalDecompression: false,
    // Streamed, an answer takes several turns, and the embedded database may hold any of them.
    syncThreshold: 64 * 1024,
  });
  await app.register(async (pages) => {
    await securePages(pages, context.config);
    await serveWebApp(pages, options.webRoot, async ({ raw, url }) => {
      // A preview may need the database, so an address past its limit gets the page without one.
      const isLimited = options.limits.countRequest(options.limits.addressOf(raw));
      return isLimited ? null : findPreview(context, url);
    });
    await serveApiDocs(pages);
  });
  await app.register(async (api: Api) => {
    gateRequests(api, context, options.limits);
    enforceAccess(api, context);
    for (const addRoutes of ROUTES) addRoutes(api, context);
  });
  return app;
}

/** Many clients name JSON as the content type of every call, even of a DELETE with no body. */
function acceptEmptyJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}
