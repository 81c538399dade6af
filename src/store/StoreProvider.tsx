import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { type Persistor, persistStore } from 'redux-persist';
import { api } from '../api/api';
import { onForegroundChange } from '../utils/foreground';
import { stopAll } from '../utils/stopAll';
import { services } from './services';
import { type AppStore, createStore } from './store';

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
    const created = createStore();
    let stopped = false;
    let stopServices: (() => void) | undefined;
    const persistor = persistStore(created, null, () => {
      if (stopped) return;
      stopServices = stopAll(services.map((start) => start(created)));
      setStore(created);
    });
    const stopFlushing = flushWhenDue(created, persistor);
    return () => {
      stopped = true;
      stopFlushing();
      stopServices?.();
      // Clears the cache's timers.
      created.dispatch(api.util.resetApiState());
      persistor.pause();
      void persistor.flush();
    };
  }, []);

  return store && <Provider store={store}>{children}</Provider>;
}
