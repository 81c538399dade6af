import { io, type Socket } from 'socket.io-client';
import { RECONNECTION } from '../../core/contract/reconnection';
import type { ClientEvents, ServerEvents } from '../../core/contract/socket';
import type { Bbox } from '../../core/rules/geo';
import { secureToken } from '../utils/platform/secureToken';
import { serverUrl } from '../utils/platform/serverUrl';
import { knownEvent } from './knownEvents';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_AFTER_REFUSAL_MS = 10_000;
const ACK_TIMEOUT_MS = 5000;

let current: AppSocket | undefined;
let watchedBox: Bbox | undefined;
const listeners = new Set<{ name: keyof ServerEvents; listener: (payload: never) => void }>();

/** The socket while it is connected. Nothing should be emitted otherwise: it would be queued. */
export const connectedSocket = (): AppSocket | undefined =>
  current?.connected ? current : undefined;

/** Listens across reconnections and changes of user. */
export function onServerEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: ServerEvents[Name],
): () => void {
  const entry = { name, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

export const ignoreAck = (): void => undefined;

export function watchBox(bbox: Bbox): void {
  watchedBox = bbox;
  connectedSocket()?.emit('watch', { bbox }, ignoreAck);
}

/** Widens the watched box to take in another, until the map next sets its own. */
export function alsoWatch(box: Bbox): void {
  const [west, south, east, north] = watchedBox ?? box;
  const { min, max } = Math;
  watchBox([min(west, box[0]), min(south, box[1]), max(east, box[2]), max(north, box[3])]);
}

interface SocketHandlers {
  /** The socket has connected, and watches the map's box again. */
  onConnected: () => void;
  /** An attempt to connect failed. `isRefused` if the server itself turned the socket away. */
  onFailed: (isRefused: boolean) => void;
}

/** Connects, and keeps reconnecting until the returned function is called. */
export function openSocket({ onConnected, onFailed }: SocketHandlers): () => void {
  const socket: AppSocket = io(serverUrl(), {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RECONNECTION.firstDelay,
    reconnectionDelayMax: RECONNECTION.longestDelay,
    auth: (answer) => void secureToken.get().then((token) => answer(token ? { token } : {})),
  });
  current = socket;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onLost(): void {
    // Socket.IO gives up when the server itself turns it away.
    const isRefused = !socket.active;
    if (isRefused) retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
    onFailed(isRefused);
  }

  socket.on('connect', () => {
    if (!watchedBox) return onConnected();
    socket
      .timeout(ACK_TIMEOUT_MS)
      .emit('watch', { bbox: watchedBox }, () => socket.connected && onConnected());
  });
  socket.on('connect_error', onLost);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && onLost());
  socket.onAny((name, sent) => {
    const payload = knownEvent(name, sent);
    if (payload === undefined) return;
    listeners.forEach((entry) => entry.name === name && entry.listener(payload as never));
  });

  return () => {
    clearTimeout(retry);
    socket.disconnect();
    current = undefined;
  };
}
