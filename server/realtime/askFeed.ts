import type { Ask } from '../../core/contract/asks';
import { SECOND } from '../../core/time/durations';
import type { AppContext } from '../context';
import type { FanOut } from './fanOut';
import { Gatherer } from './gatherer';
import type { ClientSocket, Io } from './types';

/** Reached with 20,000 sockets. An ask is less urgent than a wait, and goes to more people. */
const LONGEST_PAUSE = 10 * SECOND;

/**
 * Every socket hears of every change, because only the app knows whether its user is near. All the
 * city's changes are gathered together, so the cost does not grow with the number of people asking.
 */
export function feedAsks(io: Io, { openAsks, changes }: AppContext, fanOut: FanOut): void {
  const changed = new Gatherer<Set<string>>(
    (earlier, later) => [...later].reduce((ids, id) => ids.add(id), earlier),
    async (ids) => {
      const asks = [...ids].flatMap((id) => openAsks.get(id) ?? []);
      const closedIds = [...ids].filter((id) => !openAsks.get(id));
      await fanOut
        .toEveryone((to) => to.emit('asks', { asks, closedIds }))
        .catch((error: unknown) => changes.fallBehind(error));
      return io.sockets.sockets.size;
    },
    LONGEST_PAUSE,
  );
  openAsks.onChange((ids) => changed.add('city', new Set(ids)));
}

/** Tells a socket of the asks that were already open where it has turned to look. */
export function sendOpenAsks(socket: ClientSocket, asks: Ask[]): void {
  if (asks.length > 0) socket.emit('asks', { asks, closedIds: [] });
}
