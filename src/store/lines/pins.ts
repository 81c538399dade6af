import { createSlice, current } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import { LIMITS } from '../../../core/contract/limits';
import { type Pin, pinSchema } from '../../../core/contract/lines';
import { bboxContains } from '../../../core/rules/geo';
import { isOlderPin } from '../../../core/rules/pinAge';
import { configApi } from '../../api/config';
import { lineChanged, lineGone } from '../../api/lines';
import { lineRemoved, pinReceived, viewportLoaded } from '../../api/signals';
import { onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import { persisted } from '../persistence/persisted';
import type { RootState, Service } from '../store';

const CAPACITY = 2 * LIMITS.pinsPerViewport;

const cacheSchema = z.object({
  /** Ended lines stay, so that a late answer cannot bring them back. */
  byId: z.record(z.string(), pinSchema),
  /** The server's time at the last viewport it answered. */
  loadedAt: z.string().nullable(),
  demo: z.boolean(),
});

interface PinsState {
  // One key, because redux-persist's throttle never writes while several keys keep changing.
  cache: z.infer<typeof cacheSchema>;
  /** When this run last learned of each line, or of its removal, by the device's clock. */
  heardAt: Record<string, number>;
}

const initialState: PinsState = { cache: { byId: {}, loadedAt: null, demo: false }, heardAt: {} };

/** Leaves an unchanged pin alone, so that its marker does not render again. */
function put({ cache }: PinsState, pin: Pin): void {
  if (!shallowEqual(cache.byId[pin.id], pin)) cache.byId[pin.id] = pin;
}

function drop({ cache }: PinsState, id: string): void {
  Reflect.deleteProperty(cache.byId, id);
}

function latestFirst(ids: string[], { heardAt }: PinsState): string[] {
  return ids.sort((a, b) => (heardAt[b] ?? 0) - (heardAt[a] ?? 0));
}

function forgetOldest(state: PinsState): void {
  const ids = Object.keys({ ...state.cache.byId, ...state.heardAt });
  if (ids.length <= CAPACITY) return;
  for (const id of latestFirst(ids, state).slice(CAPACITY)) {
    drop(state, id);
    Reflect.deleteProperty(state.heardAt, id);
  }
}

/** A launch waits for every stored pin, and can show no more than a viewport's worth. */
function lastViewportsWorth(state: PinsState): PinsState {
  const { byId } = state.cache;
  const ids = latestFirst(Object.keys(byId), state).slice(0, LIMITS.pinsPerViewport);
  const kept = Object.fromEntries(ids.map((id) => [id, byId[id] as Pin]));
  return { ...state, cache: { ...state.cache, byId: kept } };
}

/** The answer settles every line in the box, except those heard of since it was asked for. */
function applyViewport(state: PinsState, { payload }: ReturnType<typeof viewportLoaded>): void {
  const { lines, bbox, category, askedAt, now } = payload;
  const isOvertaken = (id: string): boolean => (state.heardAt[id] ?? 0) >= askedAt;
  const answered = new Set(lines.map(({ id }) => id));

  for (const pin of Object.values(state.cache.byId)) {
    const wasAskedFor = bboxContains(bbox, pin) && (!category || pin.category === category);
    if (!wasAskedFor || answered.has(pin.id) || isOvertaken(pin.id)) continue;
    drop(state, pin.id);
    state.heardAt[pin.id] = askedAt;
  }
  for (const pin of lines) {
    const known = state.cache.byId[pin.id];
    if (!isOvertaken(pin.id)) {
      put(state, pin);
      state.heardAt[pin.id] = askedAt;
    } else if (known && !isOlderPin(pin, known)) {
      put(state, pin);
    }
  }
  state.cache.loadedAt = now;
  forgetOldest(state);
}

const slice = createSlice({
  name: 'pins',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(viewportLoaded, (draft, action) => {
        // On a plain copy, because a draft would wrap each of a thousand pins in a proxy.
        const { cache, heardAt } = current(draft);
        const state = { cache: { ...cache, byId: { ...cache.byId } }, heardAt: { ...heardAt } };
        applyViewport(state, action);
        return state;
      })
      .addCase(pinReceived, (state, { payload: { pin, heardAt } }) => {
        const known = state.cache.byId[pin.id];
        if (known && isOlderPin(pin, known)) return;
        put(state, pin);
        state.heardAt[pin.id] = heardAt;
      })
      .addCase(lineRemoved, (state, { payload: { id, heardAt } }) => {
        drop(state, id);
        state.heardAt[id] = heardAt;
      })
      // Sample and real lines never mix, though a demo and a real server can share an address.
      .addMatcher(configApi.endpoints.getConfig.matchFulfilled, (state, { payload: { demo } }) => {
        if (demo === state.cache.demo) return;
        state.cache.demo = demo;
        for (const id of Object.keys(state.cache.byId)) if (!state.heardAt[id]) drop(state, id);
      }),
});

export const pinsReducer = persisted(slice, {
  version: 1,
  schema: z.object({ cache: cacheSchema }),
  trim: lastViewportsWorth,
  // That is nearly a quarter of a megabyte. It is also written when the app leaves the foreground.
  throttleMs: 3000,
});

/** As last heard: pass them through `agePin` before showing them. */
export const selectPinsById = (state: RootState): Record<string, Pin> => state.pins.cache.byId;
export const selectPinsLoadedAt = (state: RootState): string | null => state.pins.cache.loadedAt;

export const followPins: Service = ({ dispatch }) => {
  return stopAll([
    onServerEvent('line', (pin) => dispatch(lineChanged(pin))),
    onServerEvent('removed', ({ targetType, targetId }) => {
      if (targetType === 'line') dispatch(lineGone(targetId));
    }),
  ]);
};
