import type { FastifyInstance } from 'fastify';

export interface AnsweredRequest {
  method: string;
  /** The route's pattern. The address itself may hold a position or a search. */
  route: string;
  status: number;
  ms: number;
}

export type RequestObserver = (request: AnsweredRequest) => void;

/** Adds nothing to a request unless someone is listening. */
export function observeRequests(app: FastifyInstance, observers: RequestObserver[]): void {
  if (observers.length === 0) return;
  app.addHook('onResponse', (request, reply, done) => {
    const answered = {
      method: request.method,
      route: request.routeOptions.url ?? 'none',
      status: reply.statusCode,
      ms: reply.elapsedTime,
    };
    for (const observe of observers) observe(answered);
    done();
  });
}
