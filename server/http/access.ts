import type { FastifyRequest } from 'fastify';
import { Refusal } from '../../core/contract/errors';
import type { AppContext } from '../context';
import { requireAccess, type Access, type Viewer } from '../records/people/viewer';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Left out on routes that answer everyone alike and so never look at the token. */
    access?: Access;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
  }
}

export function bearerToken({ headers }: Pick<FastifyRequest, 'headers'>): string | undefined {
  return /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
}

/** Checks each route's `config.access` before its body is read. */
export function enforceAccess(api: Api, context: AppContext): void {
  api.decorateRequest('viewer', null);
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) return;
    const identify = async (request: FastifyRequest): Promise<void> => {
      const token = bearerToken(request);
      request.viewer = token ? await context.sessions.viewerFor(token) : null;
      if (access !== 'anyone') requireAccess(request.viewer, access);
    };
    route.onRequest = [route.onRequest ?? [], identify].flat();
  });
}

/** The caller of a route that is closed to guests. */
export function caller({ viewer }: Pick<FastifyRequest, 'viewer'>): Viewer {
  if (!viewer) throw new Refusal('UNAUTHENTICATED');
  return viewer;
}
