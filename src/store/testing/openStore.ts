import type { Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

/** Loads what the device holds into a new store, runs `meanwhile`, and writes it back as the app would. */
export async function openStore<State>(
  store: Store<State>,
  meanwhile?: () => void,
): Promise<State> {
  const persistor = await new Promise<Persistor>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });
  meanwhile?.();
  await persistor.flush();
  return store.getState();
}
