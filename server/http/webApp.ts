import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../../core/contract/errors';
import { type Preview, withPreview } from './previewTags';

/** Serves the built browser app under /app/. A path that is not a file is one of its screens. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string,
  previewFor: (request: FastifyRequest) => Promise<Preview | null>,
): Promise<void> {
  for (const path of ['/', '/app']) {
    app.get(path, { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  }
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        suppressWarning: true,
        cacheControl: false,
        preCompressed: true,
        setHeaders(reply, file) {
          // Files under assets/ carry their content's hash in their name.
          const isHashed = file.startsWith(join(root, 'assets') + sep);
          reply.header(
            'cache-control',
            isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      scope.setNotFoundHandler(async (request, reply) => {
        const isScreen = request.method === 'GET' && !/^[^?]*\.\w+(\?|$)/.test(request.url);
        if (!isScreen) throw new Refusal('NOT_FOUND');
        const page = join(root, 'index.html');
        if (!existsSync(page)) {
          throw new Refusal('UNAVAILABLE', {
            message: 'The browser app is not built. Run "npm run build"',
          });
        }
        const preview = await previewFor(request);
        if (!preview) return reply.sendFile('index.html');
        reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
        return withPreview(await readFile(page, 'utf8'), preview);
      });
    },
    { prefix: '/app/' },
  );
}
