import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { SECOND } from '../../core/time/durations';
import { errorCode, OperatorError } from '../operatorError';

/** How long requests under way may take once the server is closing. */
const GRACE = 5 * SECOND;
const IDLE_CHECK = SECOND / 20;

const LISTEN_FAILURES: Record<string, string> = {
  EADDRINUSE: 'is already in use: choose another port',
  EACCES: 'needs more privileges: choose a port above 1023',
  EADDRNOTAVAIL: 'is not an address of this machine: check the host',
  ENOTFOUND: 'is not an address of this machine: check the host',
  EAI_AGAIN: 'could not be looked up: check the host',
};

export interface Listener {
  url: string;
  /** Takes no more connections, and gives those that are open a few seconds to finish. */
  close(): Promise<void>;
}

export async function listen(server: Server, host: string, port: number): Promise<Listener> {
  // Node's own list leaves out WebSockets.
  const connections = new Set<Socket>();
  server.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });

  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    const explanation = LISTEN_FAILURES[errorCode(error) ?? ''];
    throw explanation ? new OperatorError(`${host}:${port} ${explanation}.`) : error;
  });

  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // A keep-alive connection stays open after its last answer, so keep looking for idle ones.
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK);
      const cutOff = setTimeout(() => connections.forEach((socket) => socket.destroy()), GRACE);
      await new Promise((resolve) => server.close(resolve));
      clearInterval(idleCheck);
      clearTimeout(cutOff);
    },
  };
}
