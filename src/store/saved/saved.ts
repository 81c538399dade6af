import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import type { CityEvent } from '../../../core/contract/events';
import { type SavedItem, savedItemSchema } from '../../../core/contract/saved';
import { toIso } from '../../../core/time/durations';
import { type HeldSave, savedApi } from '../../api/saved';
import { linePushed } from '../../api/signals';
import { onServerEvent } from '../../api/socket';
import { stopAll } from '../../utils/stopAll';
import { selectServerNow } from '../connection/clock';
import { gapFound } from '../connection/connection';
import { useAppSelector } from '../hooks';
import { selectLines, withLine } from '../lines/selectLines';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { RootState, Service } from '../store';
import { whileSignedIn } from '../session/whileSignedIn';

const listSchema = z.object({
  /** What the server has confirmed, by target id. */
  byId: z.record(
    z.string(),
    savedItemSchema.omit({ line: true }).extend({ lineId: z.string().optional() }),
  ),
  /** The server's time when the list was last known to be right. */
  loadedAt: z.string().nullable(),
});

/** A save or a removal that is shown before the server has answered. */
export interface PendingSave {
  targetId: string;
  /** Null for a removal. */
  item: HeldSave | null;
}

interface SavedState {
  list: z.infer<typeof listSchema>;
  /** Nothing has been missed since the list was last fetched. */
  isCurrent: boolean;
  /** The latest unanswered change for each target. Dropping one rolls it back. */
  pending: Record<string, PendingSave>;
  /** Targets saved or removed since the list was asked for. Its answer may predate those writes. */
  writtenIds: string[];
  /** What this run has removed, so that saving it again brings back its note and settings. */
  removed: Record<string, HeldSave>;
  /** Removed since the board was last refreshed. Their rows stay, so that no other row moves. */
  lingeringIds: string[];
}

const initialState: SavedState = {
  list: { byId: {}, loadedAt: null },
  isCurrent: false,
  pending: {},
  writtenIds: [],
  removed: {},
  lingeringIds: [],
};

function put(byId: Record<string, HeldSave>, id: string, item?: HeldSave | null): void {
  if (item) byId[id] = item;
  else Reflect.deleteProperty(byId, id);
}

function applyList(
  state: SavedState,
  { payload }: PayloadAction<{ items: HeldSave[]; now: string }>,
): void {
  const known = (original(state.list) ?? state.list).byId;
  const byId = Object.fromEntries(payload.items.map((item) => [item.targetId, item]));
  for (const id of state.writtenIds) put(byId, id, known[id]);
  // An unchanged save keeps its identity, so that its row does not render again.
  state.list = { byId: copyWithStructuralSharing(known, byId), loadedAt: payload.now };
  state.isCurrent = true;
}

const { getSaved, putSaved } = savedApi.endpoints;

const slice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    saveRequested(state, { payload: change }: PayloadAction<PendingSave>) {
      const { targetId, item } = change;
      const before = state.pending[targetId]?.item ?? state.list.byId[targetId];
      if (!item && before) {
        state.removed[targetId] = before;
        state.lingeringIds.push(targetId);
      }
      state.pending[targetId] = change;
    },
    boardRefreshed(state) {
      if (state.lingeringIds.length > 0) state.lingeringIds = [];
    },
    saveSettled(state, { payload: targetId }: PayloadAction<string>) {
      Reflect.deleteProperty(state.pending, targetId);
    },
    placeLineChanged(state, { payload }: PayloadAction<{ placeId: string; lineId?: string }>) {
      const item = state.list.byId[payload.placeId];
      if (item) item.lineId = payload.lineId;
    },
    eventReceived(state, { payload: event }: PayloadAction<CityEvent>) {
      const item = state.list.byId[event.id];
      if (item) item.event = event;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(gapFound, (state) => {
        state.isCurrent = false;
      })
      .addCase(linePushed, (state, { payload: { line, at } }) => {
        if (state.isCurrent && line.id in state.list.byId) state.list.loadedAt = at;
      })
      .addMatcher(getSaved.matchPending, (state) => {
        state.writtenIds = [];
      })
      .addMatcher(getSaved.matchFulfilled, applyList)
      .addMatcher(putSaved.matchFulfilled, (state, { payload: item, meta }) => {
        // Saving a line that was merged saves its target.
        const id = item?.targetId ?? meta.arg.originalArgs.targetId;
        put(state.list.byId, id, item);
        state.writtenIds.push(id);
      }),
});

export const savedReducer = persisted(slice, {
  version: 1,
  schema: z.object({ list: listSchema }),
  // A full list is large. It is also written when the app leaves the foreground.
  throttleMs: 3000,
});
export const { saveRequested, saveSettled, boardRefreshed } = slice.actions;

/** The user's saves, with the changes that are not yet answered. A guest has none. */
const selectHeldSaves = createSelector(
  ({ saved }: RootState) => saved.list.byId,
  ({ saved }: RootState) => saved.pending,
  ({ session }: RootState) => session.user !== null,
  (confirmed, pending, isSignedIn): Record<string, HeldSave> => {
    if (!isSignedIn) return {};
    const byId = { ...confirmed };
    for (const { targetId, item } of Object.values(pending)) put(byId, targetId, item);
    return byId;
  },
);

const selectWithLines = (
  selectHeld: (state: RootState) => Record<string, HeldSave>,
): ((state: RootState) => Record<string, SavedItem>) =>
  createSelector(
    selectHeld,
    selectLines,
    (saves, lines) =>
      Object.fromEntries(
        Object.values(saves).map((save) => [save.targetId, withLine(lines, save)]),
      ),
    // News of a line that is not saved then renders nothing.
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

export const selectSavesById = selectWithLines(selectHeldSaves);

/** The board's rows: the saves, and those just removed. */
export const selectBoardById = selectWithLines(
  createSelector(
    selectHeldSaves,
    ({ saved }: RootState) => saved.removed,
    ({ saved }: RootState) => saved.lingeringIds,
    (saves, removed, lingeringIds) => {
      const byId = { ...saves };
      for (const id of lingeringIds) put(byId, id, saves[id] ?? removed[id]);
      return byId;
    },
  ),
);

/** As last heard: pass their lines through `agePin` before showing them. */
export const selectSaves = createSelector(selectSavesById, (byId) => Object.values(byId));
export const selectSavesLoadedAt = (state: RootState): string | null => state.saved.list.loadedAt;

export const useIsSaved = (targetId: string): boolean =>
  useAppSelector((state) => targetId in selectHeldSaves(state));

export const followSaves: Service = whileSignedIn(({ dispatch, getState }) => {
  const isSaved = (id: string): boolean => id in getState().saved.list.byId;
  const refetch = (): unknown => dispatch(savedApi.util.invalidateTags(['Saved']));
  return stopAll([
    dispatch(getSaved.initiate()).unsubscribe,
    onServerEvent('changed', (resource) => resource === 'saved' && refetch()),
    onServerEvent('removed', ({ targetId }) => isSaved(targetId) && refetch()),
    onServerEvent('place', ({ placeId, line, gone }) => {
      const wasGone = !getState().saved.list.byId[placeId]?.place;
      if (isSaved(placeId) && gone !== wasGone) refetch();
      if (line) dispatch(linePushed({ line, at: toIso(selectServerNow(getState())) }));
      dispatch(slice.actions.placeLineChanged({ placeId, lineId: line?.id }));
    }),
    onServerEvent('event', (event) => {
      if (isSaved(event.id)) dispatch(slice.actions.eventReceived(event));
    }),
  ]);
});
