import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { FLUSH, PERSIST, REHYDRATE } from 'redux-persist';
import { api } from '../api/api';
import { rootReducer } from './rootReducer';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- AppStore is inferred from it
export function createStore() {
  return configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({
        // Immer already freezes the state, and walking every pin on each action is slow.
        immutableCheck: false,
        serializableCheck: { ignoreState: true, ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }).concat(api.middleware),
    // By default, batched updates render in an animation frame, which delays the map's drawing.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, undefined, UnknownAction>;

/** Work that runs for as long as the app does. It returns what stops it. */
export type Service = (store: AppStore) => () => void;
