import type { Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';

/** Loads what the device holds into a new store, lets `use` change it, and writes it back as the app would. */
export async function openStore<State>(store: Store<State>, use?: () => void): Promise<State> {
  const persistor = await new Promise<Persistor>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });
  use?.();
  await persistor.flush();
  return store.getState();
}
