import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { onForegroundChange } from '../utils/foreground';
import { stopAll } from '../utils/stopAll';
import { holdStore } from './holdStore';
import { services } from './services';
import type { AppStore } from './store';

/** Some state is stored only every few seconds. In the two cases below it is stored at once. */
function flushWhenDue(store: AppStore, persistor: Persistor): () => void {
  let { ownerId } = store.getState().session;
  return stopAll([
    // An app in the background can be killed without notice.
    onForegroundChange((foreground) => foreground || persistor.flush()),
    // An account's private data leaves the device with the account.
    store.subscribe(() => {
      const previous = ownerId;
      ({ ownerId } = store.getState().session);
      if (previous && previous !== ownerId) void persistor.flush();
    }),
  ]);
}

/** Loads the stored state and starts the services, then shows the app. */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement | null {
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const held = holdStore();
    let stopped = false;
    let stopServices: (() => void) | undefined;
    void held.loaded.then(() => {
      if (stopped) return;
      stopServices = stopAll(services.map((start) => start(held.store)));
      setStore(held.store);
    });
    const stopFlushing = flushWhenDue(held.store, held.persistor);
    return () => {
      stopped = true;
      stopFlushing();
      stopServices?.();
      void held.release();
    };
  }, []);

  return store && <Provider store={store}>{children}</Provider>;
}
