import { buildApp } from './app';
import type { AppContext } from './context';
import { HeartbeatLost } from './db/changeBus';
import { followAsks } from './records/asks/openAsks';
import { followLines } from './records/liveMap/followLines';
import { followAccounts } from './records/people/sessions';
import { createMetrics } from './features/meta/metrics';
import { followInboxes } from './features/notifications/polledInboxes';
import { followPlaces } from './features/places/placeStore';
import { followSavedLines } from './features/saved/alerts';
import { AddressLimits } from './http/addressLimits';
import type { Api } from './http/api';
import { listen, type Listener } from './http/listener';
import type { RequestObserver } from './http/observeRequests';
import { startJobs, type Jobs } from './jobs/schedule';
import { createRealtime } from './realtime/realtime';

export interface RunningServer {
  url: string;
  metricsUrl?: string;
  jobs: Jobs;
  /** Finishes the requests under way, then closes the database. */
  close(): Promise<void>;
}

export interface ServerOptions {
  webRoot: string;
  /** Adds routes that `serve` must never have. */
  extend?(api: Api): void;
}

/** Serves the API, the sockets and the browser app on one port. It takes over the context's database. */
export async function startServer(
  context: AppContext,
  { webRoot, extend }: ServerOptions,
): Promise<RunningServer> {
  const { config, changes, database, log } = context;
  followAccounts(context);
  followInboxes(context);
  followPlaces(context);
  followLines(context);
  followAsks(context);
  followSavedLines(context);
  changes.onBehind((cause) => cause instanceof HeartbeatLost && database.dropConnections());

  const limits = new AddressLimits(context);
  const realtime = createRealtime(context, limits);
  const metrics = await createMetrics(context, realtime.countSockets);
  const observers: RequestObserver[] = metrics ? [metrics.observeRequest] : [];
  if (log.isLevelEnabled('debug')) observers.push((request) => log.debug(request, 'Answered'));

  const app = await buildApp(context, { webRoot, limits, observers });
  extend?.(app);
  await app.ready();
  realtime.attach(app.server);
  const jobs = startJobs(context);

  const listeners: Listener[] = [];
  const close = async (): Promise<void> => {
    realtime.close();
    await Promise.all(listeners.map((listener) => listener.close()));
    await jobs.stop();
    await context.alerts.stop();
    await changes.stop();
    await database.close();
  };
  try {
    await changes.start();
    const main = await listen(app.server, config.HOST, config.PORT);
    listeners.push(main);
    const aside = await metrics?.listen();
    if (aside) listeners.push(aside);
    return { url: main.url, metricsUrl: aside && `${aside.url}/metrics`, jobs, close };
  } catch (error) {
    await close();
    throw error;
  }
}
