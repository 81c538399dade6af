import { createSlice } from '@reduxjs/toolkit';
import * as z from 'zod';
import { type Itinerary, itinerarySchema } from '../../../core/contract/itineraries';
import { itinerariesApi } from '../../api/itineraries';
import { isGone, refusalOf } from '../../api/refusal';
import { persisted } from '../persistence/persisted';
import { signedOut } from '../session/session';
import type { RootState } from '../store';

/** A launch waits for every stored itinerary and its lines. */
export const COPIES_KEPT = 20;

interface CopiesState {
  /** As the server last gave them, the latest first. They outlive a restart, to be read offline. */
  copies: Itinerary[];
  /** Saved since they were last asked for. That answer may predate the save. */
  writtenIds: string[];
}

const initialState: CopiesState = { copies: [], writtenIds: [] };

function drop(state: CopiesState, id: string): void {
  state.copies = state.copies.filter((copy) => copy.id !== id);
}

function keep(state: CopiesState, itinerary: Itinerary): void {
  drop(state, itinerary.id);
  state.copies = [itinerary, ...state.copies].slice(0, COPIES_KEPT);
}

const { getItinerary, putItinerary, deleteItinerary } = itinerariesApi.endpoints;

const slice = createSlice({
  name: 'itineraryCopies',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addMatcher(getItinerary.matchPending, (state, { meta }) => {
        state.writtenIds = state.writtenIds.filter((id) => id !== meta.arg.originalArgs);
      })
      .addMatcher(getItinerary.matchFulfilled, (state, { payload: answer }) => {
        const held = state.copies.find(({ id }) => id === answer.id);
        const isOvertaken =
          state.writtenIds.includes(answer.id) && held && held.version > answer.version;
        if (!isOvertaken) keep(state, answer);
      })
      .addMatcher(getItinerary.matchRejected, (state, { payload, meta }) => {
        if (isGone(refusalOf(payload))) drop(state, meta.arg.originalArgs);
      })
      .addMatcher(putItinerary.matchFulfilled, (state, { payload: saved }) => {
        keep(state, saved);
        state.writtenIds.push(saved.id);
      })
      .addMatcher(deleteItinerary.matchFulfilled, (state, { meta }) => {
        drop(state, meta.arg.originalArgs);
      }),
});

export const itineraryCopiesReducer = persisted(slice, {
  version: 1,
  schema: z.object({ copies: z.array(itinerarySchema) }),
});

export const selectItineraries = (state: RootState): Itinerary[] => state.itineraryCopies.copies;

export const selectItinerary = (state: RootState, id: string): Itinerary | undefined =>
  selectItineraries(state).find((copy) => copy.id === id);
