import { SECOND } from '../../../core/time/durations';
import { catchUp } from '../../api/api';
import { connectedSocket, openSocket } from '../../api/socket';
import { isForeground, onForegroundChange } from '../../utils/foreground';
import { network } from '../../utils/platform/network';
import { stopAll } from '../../utils/stopAll';
import { networkChanged } from './connection';
import type { Service } from '../store';

const RETRY_EVERY_MS = 5 * SECOND;

/** Opens the socket, and asks again for what is on screen whenever something may have been missed. */
const connect: Service = ({ dispatch, getState }) => {
  const askAgain = (): void => void dispatch(catchUp());
  // A socket can outlast the dead spot in which a request failed, and then reports no gap.
  const retry = setInterval(() => {
    if (connectedSocket() && !getState().connection.serverReachable) askAgain();
  }, RETRY_EVERY_MS);
  const closeSocket = openSocket(askAgain);
  return () => {
    clearInterval(retry);
    closeSocket();
  };
};

/** Holds a socket open, as the current user, while the app is in front and has a network. */
export const stayConnected: Service = (store) => {
  let open: { identity: string; close: () => void } | undefined;

  function reconcile(): void {
    const { connection, session } = store.getState();
    const identity =
      connection.deviceOnline && isForeground() ? (session.user?.id ?? 'guest') : undefined;
    if (identity === open?.identity) return;
    open?.close();
    open = identity ? { identity, close: connect(store) } : undefined;
  }

  const stop = stopAll([
    network.subscribe((online) => store.dispatch(networkChanged(online))),
    store.subscribe(reconcile),
    onForegroundChange(reconcile),
    () => open?.close(),
  ]);
  reconcile();
  return stop;
};
