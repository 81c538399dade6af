import { type Persistor, persistStore } from 'redux-persist';
import { api } from '../api/api';
import { type AppStore, createStore } from './store';

interface OpenStore {
  store: AppStore;
  persistor: Persistor;
  /** Resolves once the stored state is in. */
  loaded: Promise<void>;
}

let shared: OpenStore | undefined;
let holders = 0;

function open(): OpenStore {
  const store = createStore();
  let onLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (onLoaded = resolve));
  return { store, loaded, persistor: persistStore(store, null, () => onLoaded()) };
}

/**
 * The screens and a background wake can overlap, and two stores would overwrite each other's
 * stored state. They share one, which closes when the last of them releases it.
 */
export function holdStore(): OpenStore & { release: () => Promise<void> } {
  const held = (shared ??= open());
  holders += 1;

  async function release(): Promise<void> {
    holders -= 1;
    if (holders === 0) {
      shared = undefined;
      // Clears the cache's timers.
      held.store.dispatch(api.util.resetApiState());
      held.persistor.pause();
    }
    await held.persistor.flush();
  }
  return { ...held, release };
}
