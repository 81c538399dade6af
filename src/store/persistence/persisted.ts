import type { Reducer } from '@reduxjs/toolkit';
import { createTransform, getStoredState, persistReducer } from 'redux-persist';
import * as z from 'zod';
import { storage } from '../../utils/platform/storage';

export type Stored = Record<string, unknown>;

interface Options<State> {
  /** Raise it, and add an upgrade, when stored values change their shape or meaning. */
  version: number;
  /** Under each version number, the function that converts the previous version's data to it. */
  upgrades?: Record<number, (older: Stored) => Stored | Promise<Stored>>;
  /** Only these keys are stored. One that is missing or damaged starts afresh, and the rest load. */
  schema: z.ZodObject & z.ZodType<Partial<State>>;
  /** For state that changes often: the least time between writes. */
  throttleMs?: number;
  /** For state that is too large to load at every launch: the part of it to store. */
  trim?: (state: State) => State;
}

function soundKeys(stored: Stored, { shape }: z.ZodObject): Stored {
  return Object.fromEntries(
    Object.entries(shape).flatMap(([key, schema]) => {
      const { data } = z.safeParse(schema, stored[key]);
      return data === undefined ? [] : [[key, data]];
    }),
  );
}

/** Reads another slice's stored data in its old format, for an upgrade that moves data between slices. */
export const readStored = (sliceName: string): Promise<unknown> =>
  getStoredState({ key: sliceName, storage }).catch(() => undefined);

/** Makes part of a slice outlive a restart, and every later release. */
export function persisted<State>(
  slice: { name: string; reducer: Reducer<State> },
  { version, upgrades = {}, schema, throttleMs, trim = (state) => state }: Options<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      storage,
      version,
      whitelist: Object.keys(schema.shape),
      throttle: throttleMs,
      transforms: [createTransform((_, key, state: State) => trim(state)[key as keyof State])],
      // By default a slow read gives up after 5 s and the empty state overwrites the stored one.
      timeout: 0,
      async migrate(stored) {
        if (!stored?._persist) return undefined;
        let upgraded: Stored = stored;
        for (const [to, upgrade] of Object.entries(upgrades)) {
          if (Number(to) > stored._persist.version) upgraded = await upgrade(upgraded);
        }
        return { ...soundKeys(upgraded, schema), _persist: stored._persist };
      },
    },
    slice.reducer,
  );
  // The cast hides the `_persist` key, which only redux-persist reads.
  return reducer as unknown as Reducer<State>;
}
