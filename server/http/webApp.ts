import { existsSync } from 'node:fs';
import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../../core/contract/errors';

/** Serves the built browser app under /app/. A path that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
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
      scope.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !/^[^?]*\.\w+(\?|$)/.test(request.url);
        if (!isScreen) throw new Refusal('NOT_FOUND');
        if (existsSync(join(root, 'index.html'))) return reply.sendFile('index.html');
        throw new Refusal('UNAVAILABLE', {
          message: 'The browser app is not built. Run "npm run build"',
        });
      });
    },
    { prefix: '/app/' },
  );
}
