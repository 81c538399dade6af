import { catchUp } from '../api/api';
import { openSocket } from '../api/socket';
import { isForeground, onForegroundChange } from '../utils/foreground';
import { network } from '../utils/platform/network';
import { networkChanged } from './connection';
import type { Service } from './store';

/** Holds a socket open, as the current user, while the app is in front and has a network. */
export const stayConnected: Service = (store) => {
  let open: { identity: string; close: () => void } | undefined;

  function reconcile(): void {
    const { connection, session } = store.getState();
    const identity =
      connection.deviceOnline && isForeground() ? (session.user?.id ?? 'guest') : undefined;
    if (identity === open?.identity) return;
    open?.close();
    open = identity
      ? { identity, close: openSocket(() => void store.dispatch(catchUp())) }
      : undefined;
  }

  const stops = [
    network.subscribe((online) => store.dispatch(networkChanged(online))),
    store.subscribe(reconcile),
    onForegroundChange(reconcile),
  ];
  reconcile();
  return () => {
    stops.forEach((stop) => stop());
    open?.close();
  };
};
