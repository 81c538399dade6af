import { createServer } from 'node:http';
import { SECOND } from '../../../core/time/durations';
import type { AppContext } from '../../context';
import { listen, type Listener } from '../../http/listener';
import type { RequestObserver } from '../../http/observeRequests';

export interface Metrics {
  observeRequest: RequestObserver;
  /** On a port of its own, so that no mistake in a proxy's routes can make the figures public. */
  listen(): Promise<Listener>;
}

const BUCKETS_SEC = [0.001, 0.005, 0.025, 0.1, 0.5, 2.5];

/** Null unless METRICS_PORT is set. Only then is the library loaded. */
export async function createMetrics(
  context: AppContext,
  countSockets: () => number,
): Promise<Metrics | null> {
  const { liveMap, changes, config, database } = context;
  const { METRICS_HOST, METRICS_PORT } = config;
  if (METRICS_PORT === undefined) return null;
  const { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } =
    await import('prom-client');
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name: string, help: string, read: () => number): unknown =>
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(read());
      },
    });
  gauge('nlt_in_step', '0 while changes may have been missed', () => Number(changes.isInStep));
  gauge('nlt_sockets', 'Open Socket.IO connections', countSockets);
  gauge('nlt_lines_in_memory', 'Lines on the map or just off it', () => liveMap.ids().length);
  gauge(
    'nlt_database_waiting',
    'Queries waiting for a connection',
    () => database.pool.waitingCount,
  );

  const gaps = new Counter({ name: 'nlt_gaps_total', help: 'Times fallen behind', registers });
  changes.onBehind(() => gaps.inc());

  const durations = new Histogram({
    name: 'nlt_request_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: BUCKETS_SEC,
    registers,
  });

  const server = createServer(({ url }, response) => {
    if (url !== '/metrics') return void response.writeHead(404).end();
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(500).end(),
    );
  });
  return {
    observeRequest: ({ method, route, status, ms }) =>
      durations.observe({ method, route, status }, ms / SECOND),
    listen: () => listen(server, METRICS_HOST, METRICS_PORT),
  };
}
