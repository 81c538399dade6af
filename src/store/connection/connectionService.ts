import { RECONNECTION } from '../../../core/contract/reconnection';
import { SECOND } from '../../../core/time/durations';
import { refetchEverything } from '../../api/api';
import { configApi } from '../../api/config';
import { meApi } from '../../api/me';
import { serverAnswered } from '../../api/signals';
import { connectedSocket, openSocket } from '../../api/socket';
import { isForeground, onForegroundChange } from '../../utils/foreground';
import { network } from '../../utils/platform/network';
import { steadyNow } from '../../utils/steadyNow';
import { stopAll } from '../../utils/stopAll';
import type { Service } from '../store';
import { gapFound, networkChanged } from './connection';

const RETRY_EVERY_MS = 5 * SECOND;
/** Without a socket, the app asks over HTTP at most this often, however many attempts fail. */
const POLL_EVERY_MS = 15 * SECOND;

const AFRESH = { subscribe: false, forceRefetch: true };

/** Opens the socket, and tells the screens whenever they may have missed something. */
const connect: Service = ({ dispatch, getState }) => {
  let jitter: ReturnType<typeof setTimeout> | undefined;
  let isFirstAttempt = true;
  let lastPollAt = -Infinity;

  /** One small request shows whether the server is there, before any screen asks it. */
  async function poll(): Promise<void> {
    lastPollAt = steadyNow();
    const { isSuccess } = await dispatch(configApi.endpoints.getConfig.initiate(undefined, AFRESH));
    if (isSuccess) dispatch(gapFound());
  }

  function onConnected(): void {
    clearTimeout(jitter);
    jitter = setTimeout(
      () => [serverAnswered(), gapFound()].forEach((action) => dispatch(action)),
      isFirstAttempt ? 0 : Math.random() * RECONNECTION.fetchWithin,
    );
    isFirstAttempt = false;
    lastPollAt = -Infinity;
  }

  function onFailed(isRefused: boolean): void {
    isFirstAttempt = false;
    if (steadyNow() - lastPollAt < POLL_EVERY_MS) return;
    void poll();
    // The session may have ended, which only a request can tell.
    if (isRefused && getState().session.user) {
      void dispatch(meApi.endpoints.getMe.initiate(undefined, AFRESH));
    }
  }

  let wasConnected = true;
  const retry = setInterval(() => {
    const isConnected = connectedSocket() !== undefined;
    // A request can fail in a short outage that the socket survives, so no reconnection would retry it.
    if (isConnected && !getState().connection.serverReachable) void poll();
    // An attempt can hang for 20 s before it fails, while the screen passes for live.
    if (!isConnected && !wasConnected) onFailed(false);
    wasConnected = isConnected;
  }, RETRY_EVERY_MS);
  return stopAll([
    openSocket({ onConnected, onFailed }),
    () => clearInterval(retry),
    () => clearTimeout(jitter),
  ]);
};

/** Holds a socket open, as the current user, while the app is in front and has a network. */
export const stayConnected: Service = (store) => {
  const currentUserId = (): string | undefined => store.getState().session.user?.id;
  let userId = currentUserId();
  let close: (() => void) | undefined;

  function disconnect(): void {
    close?.();
    close = undefined;
  }

  function reconcile(): void {
    if (userId !== currentUserId()) {
      userId = currentUserId();
      disconnect();
      // Almost every answer depends on who asks.
      void store.dispatch(refetchEverything());
    }
    if (store.getState().connection.deviceOnline && isForeground()) close ??= connect(store);
    else disconnect();
  }

  const stop = stopAll([
    network.subscribe((online) => store.dispatch(networkChanged(online))),
    store.subscribe(reconcile),
    onForegroundChange(reconcile),
    disconnect,
  ]);
  reconcile();
  return stop;
};
