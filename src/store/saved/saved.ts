import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import * as z from 'zod';
import type { CityEvent } from '../../../core/contract/events';
import { type SavedItem, savedItemSchema, type SavedList } from '../../../core/contract/saved';
import { isOlderPin } from '../../../core/rules/pinAge';
import { savedApi } from '../../api/saved';
import { pinReceived } from '../../api/signals';
import { onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import { useAppSelector } from '../hooks';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { RootState, Service } from '../store';
import { whileSignedIn } from '../session/whileSignedIn';

const listSchema = z.object({
  /** What the server has confirmed, by target id. */
  byId: z.record(z.string(), savedItemSchema),
  /** The server's time at the last list it answered. */
  loadedAt: z.string().nullable(),
});

/** A save or a removal that is shown before the server has answered. */
export interface Wish {
  targetId: string;
  /** Null for a removal. */
  item: SavedItem | null;
}

interface SavedState {
  list: z.infer<typeof listSchema>;
  /** The latest wish for each target. Dropping one rolls it back. */
  wishes: Record<string, Wish>;
  /** Targets written since the list was asked for, of which its answer may not know. */
  writtenIds: string[];
  /** Kept so that a stray second tap on a bookmark costs no note. */
  lastRemoved: SavedItem | null;
}

const initialState: SavedState = {
  list: { byId: {}, loadedAt: null },
  wishes: {},
  writtenIds: [],
  lastRemoved: null,
};

function put(byId: Record<string, SavedItem>, id: string, item?: SavedItem | null): void {
  if (item) byId[id] = item;
  else Reflect.deleteProperty(byId, id);
}

/** A socket event can overtake the answer that carries the same line. */
function withNewerPin(item: SavedItem, known?: SavedItem): SavedItem {
  const isOvertaken = item.line && known?.line && isOlderPin(item.line, known.line);
  return isOvertaken ? { ...item, line: known.line } : item;
}

function applyList(state: SavedState, { payload }: PayloadAction<SavedList>): void {
  const known = (original(state.list) ?? state.list).byId;
  const byId = Object.fromEntries(
    payload.items.map((item) => [item.targetId, withNewerPin(item, known[item.targetId])]),
  );
  for (const id of state.writtenIds) put(byId, id, known[id]);
  // An unchanged save keeps its identity, so that its row does not render again.
  state.list = { byId: copyWithStructuralSharing(known, byId), loadedAt: payload.now };
}

const { getSaved, putSaved } = savedApi.endpoints;

const slice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    wishMade(state, { payload: wish }: PayloadAction<Wish>) {
      if (!wish.item) state.lastRemoved = state.list.byId[wish.targetId] ?? state.lastRemoved;
      state.wishes[wish.targetId] = wish;
    },
    wishSettled(state, { payload: targetId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.wishes, targetId);
    },
    eventReceived(state, { payload: event }: PayloadAction<CityEvent>) {
      const item = state.list.byId[event.id];
      if (item) item.event = event;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(pinReceived, (state, { payload: { pin } }) => {
        const item = state.list.byId[pin.id];
        if (!item || pin.status === 'hidden') return;
        if (!item.line || !isOlderPin(pin, item.line)) item.line = pin;
      })
      .addMatcher(getSaved.matchPending, (state) => {
        state.writtenIds = [];
      })
      .addMatcher(getSaved.matchFulfilled, applyList)
      .addMatcher(putSaved.matchFulfilled, (state, { payload: { item }, meta }) => {
        // Saving a line that was merged saves its target.
        const id = item?.targetId ?? meta.arg.originalArgs.targetId;
        put(state.list.byId, id, item && withNewerPin(item, state.list.byId[id]));
        state.writtenIds.push(id);
      }),
});

export const savedReducer = persisted(slice, {
  version: 1,
  schema: z.object({ list: listSchema }),
  // A full list is over half a megabyte. It is also written when the app leaves the foreground.
  throttleMs: 3000,
});
export const { wishMade, wishSettled } = slice.actions;

/** The user's saves as they were last asked for. A guest has none. */
export const selectSavesById = createSelector(
  ({ saved }: RootState) => saved.list.byId,
  ({ saved }: RootState) => saved.wishes,
  ({ session }: RootState) => session.user !== null,
  (confirmed, wishes, isSignedIn): Record<string, SavedItem> => {
    if (!isSignedIn) return {};
    const byId = { ...confirmed };
    for (const { targetId, item } of Object.values(wishes)) put(byId, targetId, item);
    return byId;
  },
);

/** As last heard: pass their lines through `agePin` before showing them. */
export const selectSaves = createSelector(selectSavesById, (byId) => Object.values(byId));
export const selectSavesLoadedAt = (state: RootState): string | null => state.saved.list.loadedAt;

export const useIsSaved = (targetId: string): boolean =>
  useAppSelector((state) => targetId in selectSavesById(state));

export const followSaves: Service = whileSignedIn(({ dispatch, getState }) => {
  const isSaved = (id: string): boolean => id in getState().saved.list.byId;
  const refetch = (): unknown => dispatch(savedApi.util.invalidateTags(['Saved']));
  return stopAll([
    dispatch(getSaved.initiate()).unsubscribe,
    onServerEvent('changed', (resource) => resource === 'saved' && refetch()),
    onServerEvent('removed', ({ targetId }) => isSaved(targetId) && refetch()),
    onServerEvent('event', (event) => {
      if (isSaved(event.id)) dispatch(slice.actions.eventReceived(event));
    }),
  ]);
});
