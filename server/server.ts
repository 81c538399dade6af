import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import type { AppContext } from './context';
import { followAccounts } from './features/auth/sessions';
import { followLines } from './features/lines/lineStore';
import { followPlaces } from './features/places/placeStore';
import { followSavedLines } from './features/saved/alerts';
import type { Api } from './http/api';
import { startJobs, type Jobs } from './jobs/schedule';
import { errorCode, OperatorError } from './operatorError';
import { attachRealtime } from './realtime/realtime';

export interface RunningServer {
  url: string;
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
  options: ServerOptions,
): Promise<RunningServer> {
  const { config, changes, database } = context;
  const app = await buildApp(context, options.webRoot);
  options.extend?.(app);

  followAccounts(context);
  followPlaces(context);
  followLines(context);
  followSavedLines(context);
  attachRealtime(app, context);
  const jobs = startJobs(context);

  const close = async (): Promise<void> => {
    await app.close();
    await jobs.stop();
    await context.alerts.stop();
    await changes.stop();
    await database.close();
  };
  try {
    await changes.start();
    await app.listen({ port: config.PORT, host: config.HOST });
  } catch (error) {
    await close();
    throw explainListenFailure(error, `${config.HOST}:${config.PORT}`);
  }
  const host = config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST;
  return { url: `http://${host}:${(app.server.address() as AddressInfo).port}`, jobs, close };
}

const LISTEN_FAILURES: Record<string, string> = {
  EADDRINUSE: 'is already in use: choose another port with --port',
  EACCES: 'needs more privileges: choose a port above 1023 with --port',
  EADDRNOTAVAIL: 'is not an address of this machine: check --host',
  ENOTFOUND: 'is not an address of this machine: check --host',
};

function explainListenFailure(error: unknown, address: string): unknown {
  const explanation = LISTEN_FAILURES[errorCode(error) ?? ''];
  return explanation ? new OperatorError(`${address} ${explanation}.`) : error;
}
