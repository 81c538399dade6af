import { io, type Socket } from 'socket.io-client';
import type { ClientEvents, ServerEvents } from '../../core/contract/socket';
import type { Bbox } from '../../core/rules/geo';
import { secureToken } from '../utils/platform/secureToken';
import { serverUrl } from '../utils/platform/serverUrl';

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const RETRY_MAX_MS = 10_000;
const ACK_TIMEOUT_MS = 5000;

let current: AppSocket | undefined;
let watchedBox: Bbox | undefined;
/** How many screens follow each line. */
const joinedLines = new Map<string, number>();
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

const ignoreAck = (): void => undefined;

export function watchBox(bbox: Bbox): void {
  watchedBox = bbox;
  connectedSocket()?.emit('watch', { bbox }, ignoreAck);
}

/**
 * Receives a line's changes and chat until the returned function is called. `onJoined` is called
 * if this call is what joins the line: until then, its events were missed.
 */
export function joinLine(lineId: string, onJoined: () => void = ignoreAck): () => void {
  const followers = joinedLines.get(lineId) ?? 0;
  joinedLines.set(lineId, followers + 1);
  if (followers === 0) connectedSocket()?.emit('join line', { lineId }, onJoined);
  return () => {
    const remaining = (joinedLines.get(lineId) ?? 1) - 1;
    if (remaining > 0) return void joinedLines.set(lineId, remaining);
    joinedLines.delete(lineId);
    connectedSocket()?.emit('leave line', { lineId }, ignoreAck);
  };
}

function rejoin(socket: AppSocket): Promise<unknown> {
  const ask = (): ReturnType<AppSocket['timeout']> => socket.timeout(ACK_TIMEOUT_MS);
  return Promise.allSettled([
    watchedBox && ask().emitWithAck('watch', { bbox: watchedBox }),
    ...[...joinedLines.keys()].map((lineId) => ask().emitWithAck('join line', { lineId })),
  ]);
}

/**
 * Connects, and keeps reconnecting until the returned function is called. `onGap` is called
 * whenever events may have been missed: after each connection, and after each failed attempt, so
 * that the app still updates on a network that blocks WebSockets.
 */
export function openSocket(onGap: () => void): () => void {
  const socket: AppSocket = io(serverUrl(), {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: RETRY_MAX_MS,
    auth: (answer) => void secureToken.get().then((token) => answer(token ? { token } : {})),
  });
  current = socket;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onLost(): void {
    onGap();
    // Socket.IO gives up when the server itself turns it away.
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_MAX_MS);
  }

  socket.on('connect', () => void rejoin(socket).then(() => socket.connected && onGap()));
  socket.on('connect_error', onLost);
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && onLost());
  socket.onAny((name, payload) =>
    listeners.forEach((entry) => entry.name === name && entry.listener(payload as never)),
  );

  return () => {
    clearTimeout(retry);
    socket.disconnect();
    current = undefined;
  };
}
