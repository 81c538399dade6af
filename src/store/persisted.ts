import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type * as z from 'zod';
import { storage } from '../utils/platform/storage';

interface Options<State> {
  /** Raise it when stored values change their meaning. Older state is then dropped. */
  version: number;
  /** Only these keys are stored. State that fails the schema is dropped, never loaded. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** For state that changes often: the least time between writes. */
  throttleMs?: number;
}

/** Makes part of a slice outlive a restart. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  { version, schema, throttleMs }: Options<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      storage,
      version,
      whitelist: Object.keys(schema.shape),
      throttle: throttleMs,
      // By default a slow read gives up after 5 s and the empty state overwrites the stored one.
      timeout: 0,
      async migrate(stored) {
        if (stored?._persist?.version !== version) return undefined;
        const { data } = schema.safeParse(stored);
        return data && { ...data, _persist: stored._persist };
      },
    },
    slice.reducer,
  );
  // The `_persist` key that redux-persist adds is its own business.
  return reducer as unknown as Reducer<State>;
}
